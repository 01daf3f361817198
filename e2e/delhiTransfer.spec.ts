import { paymentsApi } from '@ambufleet/core/api/payments';
import { installSketch } from '../backend/src/testing/maps';
import { createOperator } from '../backend/src/testing/operator';
import { chooseStops, savedBooking } from './harness/bookingForm';
import { completeTrip, dropPatient, printed, recordPayment } from './harness/driver';
import { actOnBooking, expectAccessible, fill, press, saveDialog, shown } from './harness/steps';
import { DESKTOP, expect, PHONE, test, useWorld } from './harness/test';

const TOLL_ROAD = {
  drawing: `a${' '.repeat(249)}b`,
  ways: { ab: { highway: 'trunk', toll: 'yes' } },
  nodes: {
    a: { name: 'Jaipur Gate', place: 'suburb' },
    b: { name: 'Delhi Heart Hospital', amenity: 'hospital' },
  },
};
const world = useWorld({ prepareDataDir: (dataDir) => installSketch(dataDir, TOLL_ROAD) });

async function addToll(phone, rupees) {
  await press(phone, 'Add toll or parking');
  await saveDialog(phone, 'Add to fare', { Amount: rupees });
}

for (const viewport of [DESKTOP, PHONE]) {
  test(`a transfer agreed at ₹18,000 with ₹5,000 down, at ${viewport.width} px`, async ({ open }) => {
    const operator = await createOperator(world(), 'Nagpur');
    const crew = await operator.addCrew();
    const desk = await open(operator.dispatcher, 'bookings/new', { viewport });
    await chooseStops(desk, ['Jaipur Gate', 'Delhi Heart Hospital']);
    await expect(desk.getByRole('region', { name: 'Fare' })).toContainText('This route has a toll road');
    await press(desk, /^Price:/);
    await desk.getByRole('textbox', { name: /^Agreed fare/ }).fill('18,000');
    await press(desk, 'Save booking');
    const booking = await savedBooking(desk);
    await press(desk, 'Take advance');
    await fill(desk, { Amount: '5,000' });
    await expect(shown(desk, '₹13,000 will be left')).toBeVisible();
    await saveDialog(desk, 'Record advance');
    await expect(shown(desk, /Agreed fare ₹18,000\. On top: any tolls and parking/)).toContainText(
      'Advance received: ₹5,000. Balance ₹13,000',
    );
    await press(desk, 'Print or save receipt');
    await expect(printed(desk)).toContainText(
      /Advance receipt.*₹18,000.*R\/.*Advance · UPI\s*₹5,000.*Balance so far\s*₹13,000/s,
    );

    await operator.drive(booking, crew, 'picked_up');
    const phone = await open(crew.driver, '', { viewport: PHONE });
    await press(phone, 'Continue trip');
    await expect(shown(phone, 'The balance so far is ₹13,000')).toBeVisible();
    await phone.context().setOffline(true);
    await addToll(phone, '3350');
    await press(phone, 'Take off Toll ₹3,350');
    await press(phone, 'Yes, take it off');
    await addToll(phone, '335');
    await dropPatient(phone);
    await expect(shown(phone, /^₹13,335$/)).toBeVisible();
    await expect(phone.getByText('₹18,').filter({ visible: true })).toHaveCount(0);
    await recordPayment(phone);
    await phone.context().setOffline(false);
    await press(phone, 'Print or save receipt');
    await expect(printed(phone)).toContainText(
      /Bill of supply.*Agreed fare\s*₹18,000.*Tolls, at cost\s*₹335.*Total\s*₹18,335.*₹5,000.*Cash\s*₹13,335.*Balance due\s*₹0/s,
    );
    await completeTrip(phone);

    await press(desk, 'Open booking');
    await press(desk, 'Add toll or parking');
    await desk.getByRole('radio', { name: 'Parking' }).click();
    await saveDialog(desk, 'Add to fare', { Amount: '50' });
    await expect(shown(phone, 'Money to collect')).toBeVisible();
    await expect(shown(desk, 'Left to pay')).toBeVisible();
    await expectAccessible(desk);
  });
}

test('a cancellation keeps a charge, and the owner sees the rest owed until it is refunded', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const { id } = await operator.book({ agreedFare: 1_800_000 });
  await operator.dispatcher.api(paymentsApi.create, {
    body: { bookingId: id, amount: 500_000, method: 'upi' },
  });
  const desk = await open(operator.dispatcher, `bookings/${id}`, { viewport: PHONE });
  await actOnBooking(desk, 'Cancel booking');
  await desk.getByRole('radio', { name: 'Caller cancelled' }).click();
  await fill(desk, { 'Charge to keep (optional)': '1000' });
  await expect(shown(desk, '₹4,000 will be owed back')).toBeVisible();
  await saveDialog(desk, 'Cancel booking');

  const owner = await open(operator.admin);
  await press(owner, 'See refunds');
  await expect(owner.getByRole('region', { name: 'Selected booking' })).toContainText('₹4,000 to refund');
  await press(owner, 'Record refund');
  await owner.getByRole('radio', { name: 'UPI' }).click();
  await saveDialog(owner, 'Record refund');
  await expect(desk.getByText('₹4,000 to refund')).toHaveCount(0);
  await press(desk, 'Print or save receipt');
  await expect(printed(desk)).toContainText(
    /Cancellation charge\s*₹1,000.*V\/.*Refund · UPI.*4,000.*Balance due\s*₹0/s,
  );
});
