import { bookingsApi } from '@ambufleet/core/api/bookings';
import { MINUTE } from '@ambufleet/core/time';
import { createOperator } from '../backend/src/testing/operator';
import { dropPatient, passTime, recordPayment } from './harness/driver';
import { expectAccessible, press, saveDialog, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const world = useWorld();

test('a driver with no signal carries on after a long wait; the desk enters the code and confirms the wait', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const booking = await operator.drive(await operator.book(), crew, 'dispatched');
  const phone = await open(crew.driver, '', { viewport: PHONE });
  const desk = await open(operator.dispatcher, `bookings/${booking.id}`);

  await press(phone, 'Accept');
  await phone.getByRole('button', { name: 'Arrived' }).click({ trial: true });
  await phone.context().setOffline(true);
  await press(phone, 'Arrived');
  await passTime(world(), phone, 75.2 * MINUTE);
  await press(phone, 'Enter patient code');
  await expect(shown(phone, 'The code needs a connection')).toBeVisible();
  await press(phone, 'Dispatcher entered it: carry on');
  await dropPatient(phone);
  await expect(shown(phone, 'Waiting, 60 min × ₹5')).toBeVisible();
  await expect(shown(phone, 'Some waiting is not in this fare')).toBeVisible();
  await recordPayment(phone);

  await phone.context().setOffline(false);
  await expect(shown(phone, `The code for ${booking.number} has not been entered`)).toBeVisible();
  await expectAccessible(phone);
  await expect(shown(desk, 'The driver left without the code')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Record pickup');
  await saveDialog(desk, 'Record', { Reason: 'No signal at the pickup' });
  await expect(phone.getByRole('button', { name: 'Print or save receipt' })).toBeVisible();

  await expect(shown(desk, 'Pickup: 75 min of waiting, 60 billed')).toBeVisible();
  await press(desk, 'Confirm waiting');
  await saveDialog(desk, 'Confirm', { 'Minutes to bill': '70' });
  await expect(shown(desk, 'Waiting, 70 min × ₹5')).toBeVisible();
  const confirmed = await operator.dispatcher.api(bookingsApi.read, { params: { id: booking.id } });
  expect(confirmed).toMatchObject({ fareFinal: 165_000, paid: 160_000, balance: 5000 });
});
