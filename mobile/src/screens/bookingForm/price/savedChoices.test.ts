import { ID, sampleBooking } from '../../../testing/samples';
import { formSchema } from '../formSchema';
import { blankStop, valuesOf } from '../values';

test.each([
  [2, [{ extraId: ID, quantity: 2 }]],
  [0, []],
])('an edit keeps an extra that was added on the way at the %i hours used', (used, extras) => {
  const oxygen = { extraId: ID, name: 'Oxygen', price: 30_000, unit: 'hour', quantity: 0, used };
  expect(formSchema.parse(valuesOf(sampleBooking({ extras: [oxygen] }))).booking.extras).toEqual(extras);
});

test('an emergency whose drop is cleared gives up its fixed price', () => {
  const values = valuesOf(sampleBooking({ priority: 'emergency', fixedPrice: { id: ID } }));
  expect(formSchema.parse(values).booking.fixedPriceId).toBe(ID);
  const stops = [values.stops[0], blankStop()];
  expect(formSchema.parse({ ...values, stops }).booking.fixedPriceId).toBeNull();
});
