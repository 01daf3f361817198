import { execFileSync } from 'node:child_process';
import { authApi } from '@ambufleet/core/api/auth';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { tripsApi } from '@ambufleet/core/api/trips';
import { HOUR, MINUTE, toIso } from '@ambufleet/core/time';
import { notify } from '../backend/src/features/notifications/notify';
import { createOperator, JAIPUR_STOPS } from '../backend/src/testing/operator';
import { isInstalled } from '../backend/src/testing/programs';
import {
  acceptAndArrive,
  completeTrip,
  dropPatient,
  passTime,
  printed,
  recordPayment,
} from './harness/driver';
import { expectAccessible, fill, openFromMenu, press, shown, signInByCode } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();
const ON_PHONE = { viewport: PHONE };

async function setUp(fields) {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const booking = await operator.book(fields);
  const params = { id: booking.id };
  return {
    operator,
    crew,
    booking,
    params,
    read: () => operator.dispatcher.api(bookingsApi.read, { params }),
  };
}

test('checks 12, 4 and 5: a driver with no trip is assigned one, hears of it, and declines', async ({
  open,
}) => {
  const { operator, crew, booking, params, read } = await setUp({
    condition: 'Fall, hip pain',
    manualKm: 25,
    stops: [{ ...JAIPUR_STOPS[0], directions: 'Blue gate behind the temple' }, JAIPUR_STOPS[1]],
  });
  const offDuty = await operator.addCrew();
  await operator.addCrew('ALS');

  const resting = await open(offDuty.driver, '', ON_PHONE);
  await press(resting, 'Go off duty');
  await expect(shown(resting, 'Go on duty')).toBeVisible();

  const phone = await open(crew.driver, '', ON_PHONE);
  await expect(shown(phone, 'No trip assigned')).toBeVisible();
  await expect
    .poll(async () => (await crew.driver.api(authApi.readProfile)).user.pushToken)
    .toMatch(/^local:/);

  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);
  await press(desk, 'Assign');
  await expect(shown(desk, 'Send an ALS at the BLS fare')).toBeVisible();
  const offered = desk.getByRole('button', { name: /^Assign RJ(?!.*ALS, not BLS)/ });
  await expect(offered).toHaveCount(1);
  await expect(offered).toHaveAccessibleName(new RegExp(crew.vehicle.regNumber));
  await offered.click();

  await expect(shown(phone, 'New trip assigned')).toBeVisible();
  await expect(shown(phone, 'Blue gate behind the temple')).toBeVisible();
  expect((await read()).status).toBe('dispatched');
  await phone.reload();
  await phone.getByRole('button', { name: 'Accept' }).click({ trial: true });
  await expect(phone.getByText('New trip assigned')).toHaveCount(0);
  await expectAccessible(phone);

  await press(phone, 'Decline');
  await press(phone, 'Vehicle problem');
  await expect(shown(phone, 'No trip assigned')).toBeVisible();
  await expect(shown(desk, 'A driver declined a trip')).toBeVisible();
  const { items } = await operator.dispatcher.api(bookingsApi.audit, { params });
  expect(items.at(-1)).toMatchObject({
    actorId: crew.driver.user.id,
    to: 'pending',
    note: 'Vehicle problem',
  });
});

test('checks 6 and 7: five wrong codes lock entry and alert the desk; the new code picks up', async ({
  open,
}) => {
  const { operator, crew, booking, params } = await setUp();
  await operator.drive(booking, crew, 'dispatched');
  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);
  const phone = await open(crew.driver, '', { ...ON_PHONE, permissions: [] });

  await acceptAndArrive(phone);
  await expect(shown(phone, 'tracking relies on the vehicle’s GPS')).toBeVisible();
  await expectAccessible(phone);
  await phone.evaluate(() => (window.open = (url) => void (window.opened = url)));
  await press(phone, 'Navigate');
  expect(await phone.evaluate(() => window.opened)).toContain('destination=Vaishali%20Nagar');
  await press(phone, 'Enter patient code');
  for (const left of [4, 3, 2, 1, 0]) {
    await fill(phone, { Code: booking.code === '0000' ? '1111' : '0000' });
    await press(phone, 'Confirm pickup');
    await expect(
      shown(phone, left ? `Wrong code. Tries left: ${left}.` : 'After 5 wrong tries'),
    ).toBeVisible();
  }
  await expect(shown(desk, /New alert: .*code/i)).toBeVisible();

  const { code } = await operator.dispatcher.api(tripsApi.reissueCode, { params });
  await fill(phone, { Code: code });
  await press(phone, 'Confirm pickup');
  await expect(desk.getByRole('list', { name: 'Timeline' })).toContainText(/Picked Up\s*\d\d:\d\d/);
  await expect(shown(phone, 'Picked Up')).toBeVisible();
});

test('check 9: with the network cut, Dropped and a split payment arrive once, and the receipt prints', async ({
  open,
}) => {
  const patientName = 'आशा <img src=x> & “Sons”';
  const second = { kind: 'pickup', address: 'Bani Park', lat: 26.93, lon: 75.79 };
  const { operator, crew, booking, read } = await setUp({
    patientName,
    manualKm: 25,
    stops: JAIPUR_STOPS.toSpliced(1, 0, second),
  });
  await operator.admin.api(organisationApi.update, { body: { upiId: 'care@okbank', phone: '01412345678' } });
  await operator.drive(booking, crew, 'dispatched');
  const phone = await open(crew.driver, '', {
    ...ON_PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: 26.9126, longitude: 75.7423 },
  });
  const network = phone.context();

  await press(phone, 'Share my location');
  await acceptAndArrive(phone);
  await press(phone, 'Enter patient code');
  await network.setOffline(true);
  await expect(shown(phone, 'The code needs a connection')).toBeVisible();
  await network.setOffline(false);
  await fill(phone, { Code: booking.code });
  await press(phone, 'Confirm pickup');
  await expect(shown(phone, '5.1 km direct')).toBeVisible();

  await network.setOffline(true);
  await press(phone, 'Arrived');
  await expect(shown(phone, 'You are 5.1 km from this stop')).toBeVisible();
  await press(phone, 'Not now');
  await network.setGeolocation({ latitude: second.lat, longitude: second.lon });
  await expect(shown(phone, '· 0 km direct')).toBeVisible();
  await passTime(world(), phone, 6 * MINUTE);
  await press(phone, 'Arrived');
  await passTime(world(), phone, 7.5 * MINUTE);
  // Half an hour on the phone's clock adds nothing.
  await phone.evaluate((now) => (Date.now = () => now), world().clock.now() + 30 * MINUTE);
  await press(phone, 'Left');
  await dropPatient(phone);
  await expect(shown(phone, 'Waiting, 7 min × ₹5')).toBeVisible();

  await press(phone, 'Take signature (optional)');
  const pad = phone.getByRole('img', { name: 'Signature pad' });
  await pad.dragTo(pad, { sourcePosition: { x: 30, y: 150 }, targetPosition: { x: 250, y: 60 } });
  await press(phone, 'Save signature');
  await recordPayment(phone, 'Cash', '1,000');
  await press(phone, 'Record payment');
  await phone.getByRole('radio', { name: 'UPI' }).click();
  await expect(phone.getByRole('img', { name: 'QR code to pay ₹335 to care@okbank' })).toBeVisible();
  if (isInstalled('zbarimg')) {
    const screenshot = test.info().outputPath('upi.png');
    await phone.screenshot({ path: screenshot, animations: 'disabled' });
    const scanned = new URL(
      execFileSync('zbarimg', ['--quiet', '--raw', '--nodbus', screenshot], { encoding: 'utf8' }),
    );
    expect([scanned.protocol, Object.fromEntries(scanned.searchParams)]).toMatchObject([
      'upi:',
      { pa: 'care@okbank', pn: 'Test Ambulance', am: '335.00', cu: 'INR' },
    ]);
  }
  await press(phone, 'Save payment');

  await expect(shown(phone, /Offline – last updated \d\d:\d\d/)).toBeVisible();
  await expect(shown(phone, '6 actions not sent yet')).toBeVisible();
  await expectAccessible(phone);
  await press(phone, 'Provisional acknowledgement');
  await expect(printed(phone)).toContainText(/Not a receipt.*Cash\s*₹1,000\s*UPI\s*₹335/s);
  expect((await read()).status).toBe('picked_up');

  await network.setOffline(false);
  await press(phone, 'Print or save receipt');
  await expect(printed(phone)).toContainText(
    /Bill of supply\s*Bill T\/\d\d-\d\d\/000001.*R\/\d\d-\d\d\/000002/s,
  );
  await expect(printed(phone)).toContainText(patientName);
  await expect(printed(phone).locator('svg path')).toHaveCount(1);
  expect(await read()).toMatchObject({ status: 'completed', fareFinal: 133_500, paid: 133_500 });
  const { items } = await operator.dispatcher.api(paymentsApi.list);
  expect(items.map(({ method, amount }) => [method, amount])).toEqual([
    ['cash', 100_000],
    ['upi', 33_500],
  ]);
  await completeTrip(phone);
});

test('the queue outlives a cold start and a 401 on a phone whose clock is wrong, and stray cash is kept', async ({
  open,
}) => {
  const { operator, crew, booking, params } = await setUp({ patientName: 'Kamla Devi' });
  const relief = await operator.addCrew();
  await operator.drive(booking, crew, 'picked_up');
  const phone = await open(crew.driver, '', ON_PHONE);
  const stored = () => phone.evaluate(() => JSON.stringify(localStorage));
  await phone.clock.setSystemTime(world().clock.now() - 30 * HOUR);
  await Promise.all([phone.waitForResponse('**/health'), phone.reload()]);
  await press(phone, 'Continue trip');

  // A phone has the app installed, so only the server's calls fail.
  await phone.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await dropPatient(phone);
  await recordPayment(phone);
  await expect(shown(phone, '2 actions not sent yet')).toBeVisible();
  await phone.reload();
  await expect(shown(phone, /Offline – last updated/)).toBeVisible();
  await expect(shown(phone, 'Nothing left to collect')).toBeVisible();
  const { waiting } = JSON.parse(JSON.parse(JSON.parse(await stored())['persist:device']).outbox);
  expect(Math.abs(Date.parse(waiting[0].at) - world().clock.now())).toBeLessThan(HOUR);

  await operator.dispatcher.api(tripsApi.changeCrew, {
    params,
    body: { vehicleId: relief.vehicle.id, reason: 'Breakdown' },
  });
  await crew.driver.api(authApi.signOut);
  await phone.unrouteAll();
  await phone.getByLabel('Mobile number').waitFor();
  await expect.poll(stored).not.toContain('Kamla');
  await signInByCode(phone, world(), crew.driver.user.phone);

  await expect(shown(phone, /Dropped for B-\d+ at .* was refused/)).toBeVisible();
  await expect(shown(phone, /₹1,300 \(Cash\) .* went to the office for review/)).toBeVisible();
  const { items } = await operator.dispatcher.api(paymentsApi.list);
  expect(items).toMatchObject([{ amount: 130_000, state: 'review' }]);

  const place = { name: 'Sindhi Camp', lat: 26.92, lon: 75.8 };
  const notice = { userId: crew.driver.user.id, message: { kind: 'standby', place } };
  await notify(world().context.db, operator.orgId, toIso(world().clock.now()), [notice]);
  await press(phone, 'Back to home');
  await expect(phone.getByRole('button', { name: 'Navigate' })).toBeVisible();
  await phone.reload();
  await expect(shown(phone, 'Move to standby: Sindhi Camp')).toBeVisible();

  await openFromMenu(phone, 'Profile');
  await press(phone, 'Request data deletion');
  await press(phone, 'Send request');
  await expect(shown(phone, 'It is waiting for your admin')).toBeVisible();
  await expectAccessible(phone);
  await press(phone, 'Sign out');
  await expect(phone.getByLabel('Mobile number')).toBeVisible();
});

test('a trip with no fare waits on the home screen until it is priced, then is billed to the hospital', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const [crew, { hospital }] = [await operator.addCrew(), await operator.addHospital()];
  const booking = await operator.book({ hospitalId: hospital.id, stops: JAIPUR_STOPS });
  const params = { id: booking.id };
  await operator.drive(booking, crew, 'dropped');
  const tablet = await open(crew.driver);

  await expect(shown(tablet, 'Money to collect')).toBeVisible();
  await press(tablet, /Fare pending/);
  await expect(shown(tablet, 'must price this trip')).toBeVisible();
  await operator.dispatcher.api(tripsApi.price, { params, body: { manualKm: 25 } });
  await press(tablet, 'Record payment');
  await fill(tablet, { Amount: '1,301' });
  await press(tablet, 'Save payment');
  await expect(shown(tablet, 'Choose how it was paid.')).toBeVisible();
  await expect(shown(tablet, 'at most the ₹1,300 due')).toBeVisible();
  await tablet.getByRole('radio', { name: 'Billed to hospital' }).click();
  await fill(tablet, { Amount: '1300' });
  await press(tablet, 'Save payment');
  await expect(shown(tablet, /000001 · Billed to hospital/)).toBeVisible();
  await expectAccessible(tablet);
});
