import { formatRupees } from '@ambufleet/core/money';
import { formatIst, HOUR } from '@ambufleet/core/time';
import { nameOwners } from '../backend/src/features/auth/owners';
import { installMapFile, installTown } from '../backend/src/testing/maps';
import { realData } from '../bench/harness';
import { chooseStops, savedBooking } from './harness/bookingForm';
import {
  acceptAndArrive,
  completeTrip,
  dropPatient,
  enterCode,
  passPickup,
  recordPayment,
} from './harness/driver';
import { fill, openFromMenu, press, saveDialog, settled, shown, signInByCode } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const OWNER = '9811100001';
const DISPATCHER = '9811100002';
const DRIVER = '9811100003';
const PLATE = 'RJ 14 PA 1234';

/** `npm run screenshots` keeps pictures of this journey for docs/first-day.md. */
async function picture(page, name) {
  if (process.env.npm_lifecycle_event !== 'screenshots') return;
  await settled(page);
  // Long enough for the map's tiles to draw and for a toast to go.
  await page.waitForTimeout(4500);
  await page.screenshot({ path: `docs/first-day/${name}.jpg`, quality: 80 });
}

async function setUp(page, world, city) {
  await nameOwners(world.context.db, [`+91${OWNER}`], world.clock.now());
  await signInByCode(page, world, OWNER);
  await fill(page, { 'Organisation name': 'Lifeline Ambulance', City: city, 'Your name': 'Meera Rao' });
  await press(page, 'Create organisation');

  await shown(page, 'Add a rate card').waitFor();
  await picture(page, 'checklist');

  /** Follows the dashboard's checklist to a page, and adds one record there. */
  async function add(step, button, save, values) {
    await press(page, new RegExp(`^${step}`));
    await press(page, button);
    await saveDialog(page, save, values);
    await openFromMenu(page, 'Dashboard');
  }
  const hoursFromNow = (hours) => formatIst(world.clock.now() + hours * HOUR, 'YYYY-MM-DDTHH:mm');
  await add('Add a rate card', 'Add rate card', 'Save', {
    'Base fare': '1,000',
    'Included distance': '1',
    'Each further km': '20',
  });
  await add('Add a vehicle', 'Add vehicle', 'Save', { Registration: PLATE.toLowerCase() });
  await add('Invite a driver', 'Invite driver', 'Invite', { Name: 'Ravi Kumar', 'Mobile number': DRIVER });
  await add('Put a driver on a shift', 'Add shift', 'Save', {
    Driver: 'Ravi Kumar',
    Vehicle: PLATE,
    Start: hoursFromNow(-1),
    End: hoursFromNow(8),
  });
  await expect(page.getByRole('button', { name: /Available 1/i })).toBeVisible();

  await openFromMenu(page, 'Users');
  await press(page, 'Invite user');
  await saveDialog(page, 'Invite', { Name: 'Farah Khan', 'Mobile number': DISPATCHER });
}

/** A new owner sets up; a dispatcher books and assigns; a driver carries and collects; the server restarts. */
async function runMainJob(open, world, { city, stops, leastKm, mostKm }) {
  const owner = await open(null);
  await setUp(owner, world, city);
  await owner.close();

  const phone = await open(null, '', { viewport: PHONE });
  await signInByCode(phone, world, DRIVER);
  await expect(shown(phone, 'No trip assigned')).toBeVisible();

  const desk = await open(null);
  await signInByCode(desk, world, DISPATCHER);
  await press(desk, 'New booking');
  await chooseStops(desk, stops);
  await fill(desk, { 'Patient name': 'Asha Verma', Phone: '98290 12345' });
  const quote = desk.getByRole('region', { name: 'Fare' });
  await expect(quote).toContainText('₹');
  await expect(quote).not.toHaveAttribute('aria-busy', 'true');
  const quoted = await quote.innerText();
  await picture(desk, 'booking');
  await press(desk, 'Save booking');
  const { code } = await savedBooking(desk);
  await press(desk, 'Assign');
  await press(desk, new RegExp(`^Assign ${PLATE}`));
  await press(desk, 'Open booking');

  const km = Number.parseFloat(await shown(desk, /^[\d.]+ km by road$/).innerText());
  expect(km).toBeGreaterThan(leastKm);
  expect(km).toBeLessThan(mostKm);
  const fare = formatRupees(Math.round(1000 + (km - 1) * 20) * 100);
  expect(quoted).toContain(`${km}`);
  expect(quoted).toContain(fare);

  await acceptAndArrive(phone);
  await picture(phone, 'driver');
  await enterCode(phone, code);
  await passPickup(phone);
  await dropPatient(phone);
  await recordPayment(phone, 'Cash');
  await completeTrip(phone);

  async function expectCompleted() {
    await expect(desk.getByRole('list', { name: 'Timeline' })).toContainText(/Completed\s*\d\d:\d\d/);
    await expect(shown(desk, `${fare} · Cash`)).toBeVisible();
    await expect(desk.getByRole('list', { name: 'Audit trail' }).getByRole('listitem')).toContainText([
      /Created.*Farah Khan/,
      new RegExp(`Assigned.*${PLATE}`),
      /Trip accepted.*Ravi Kumar/,
      'Patient picked up',
      'Patient dropped',
      `Payment recorded: ${fare} cash`,
      'Completed',
    ]);
  }
  await expectCompleted();
  await picture(desk, 'paid');
  await world.restart();
  await desk.reload();
  await expectCompleted();
}

test.describe('on the invented town', () => {
  let town;
  const world = useWorld({ prepareDataDir: async (dataDir) => (town = await installTown(dataDir)) });

  test('the main job runs from a fresh install to a paid trip, and survives a restart', async ({ open }) => {
    const stops = [town.localities[0].name, town.localities[1].name, town.hospitals[0].name];
    await runMainJob(open, world(), { city: town.name, stops, leastKm: 1, mostKm: 8 * town.radiusKm });
  });
});

test.describe('on the roads of Jaipur', () => {
  const map = realData('jaipur.osm.pbf');
  test.skip(!map, 'AMBUFLEET_TEST_DATA is not set');
  const world = useWorld({ prepareDataDir: (dataDir) => installMapFile(dataDir, map) });

  test('the main job runs from a fresh install to a paid trip, and survives a restart', async ({ open }) => {
    const stops = ['Vaishali Nagar', 'Bani Park', 'Sawai Man Singh Hospital'];
    await runMainJob(open, world(), { city: 'Jaipur', stops, leastKm: 8, mostKm: 16 });
  });
});
