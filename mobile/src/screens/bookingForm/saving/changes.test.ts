import { boxHolding } from '../../../components/place/chosenPlace';
import { blankStop, blankValues } from '../values';
import { changesBetween, compareEdits } from './changes';

/** `a` is a stop, `a:gate` has directions, `a^` is on the flyover, and `a!` is where the patient boards. */
function trip(stops, fields = {}) {
  return {
    ...blankValues(null),
    stops: stops.split(' ').map((word) => ({
      ...blankStop(),
      ...boxHolding({
        address: word[0],
        lat: word.charCodeAt(0) / 10,
        lon: 75,
        carriageway: word.includes('^') ? 'flyover' : undefined,
      }),
      directions: word.split(':')[1] ?? '',
      boards: word.includes('!'),
    })),
    ...fields,
  };
}

test('two edits merge field by field, and only a clash needs a choice', () => {
  const base = trip('a b');
  const mine = { ...base, condition: 'Mine', patientName: 'Asha' };
  const { clashes, merge } = compareEdits(base, mine, { ...base, condition: 'Theirs', patientAge: 0 });
  expect(clashes).toEqual(['Condition']);
  expect(merge('mine')).toMatchObject({ condition: 'Mine', patientName: 'Asha', patientAge: 0 });
  expect(merge('theirs')).toMatchObject({ condition: 'Theirs', patientName: 'Asha', patientAge: 0 });
});

test.each([
  ['a b', 'x b', 'a y', 'x y'],
  ['a b', 'a:lift b', 'a b:gate', 'a:lift b:gate'],
  ['a b', 'a^ b', 'a y', 'a^ y'],
  ['a b', 'a c b', 'a y', 'a c y'],
  ['a b c', 'b a! c', 'x b c', 'b x! c'],
  ['a b c', 'a c', 'a b c:gate', 'a c:gate'],
  ['a b c', 'a b! c', 'a y c', 'a y! c'],
  ['a b', 'b a', 'a:lift b', 'b a:lift'],
])('from %s, the changes %s and %s both stand as %s', (base, one, other, both) => {
  for (const [mine, theirs] of [
    [one, other],
    [other, one],
  ]) {
    const { clashes, merge } = compareEdits(trip(base), trip(mine), trip(theirs));
    expect(clashes).toEqual([]);
    expect(changesBetween(trip(both), merge('theirs'))).toEqual([]);
  }
});

test.each([
  ['a b', 'a x', 'a y', 'Drop'],
  ['a b', 'x b', 'a:lift b', 'Pickup'],
  ['a b', 'x b', 'a^ b', 'Pickup'],
  ['a b c', 'a c', 'a b:lift c', 'Stops'],
  ['a b', 'a x b', 'a y b', 'Stops'],
])('from %s, the changes %s and %s clash on %s', (base, mine, theirs, clash) => {
  const { clashes, merge } = compareEdits(trip(base), trip(mine), trip(theirs));
  expect(clashes).toEqual([clash]);
  expect(changesBetween(trip(mine), merge('mine'))).toEqual([]);
  expect(changesBetween(trip(theirs), merge('theirs'))).toEqual([]);
});

test('a typed distance survives a merge only with the stops that it was typed for', () => {
  const mergedKm = (theirs) =>
    compareEdits(trip('a b'), trip('a b', { manualKm: 9 }), trip(theirs)).merge('mine').manualKm;
  expect([mergedKm('a b:gate'), mergedKm('a c'), mergedKm('a^ b')]).toEqual([9, null, null]);
});

test('what the server only tidies is no change', () => {
  const typed = { patientPhone: '098290 12345', patientName: 'Asha ', scheduledAt: '2027-01-07T05:30' };
  const held = { patientPhone: '9829012345', patientName: 'Asha', scheduledAt: '2027-01-07T00:00:00.000Z' };
  const later = (fields) => trip('a b', { when: 'later', ...fields });
  expect(changesBetween(later(typed), later(held))).toEqual([]);
});
