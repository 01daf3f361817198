import { applyChanges } from '../../data/queries/fleetSnapshot';
import { arrivals } from '../alerts/arrivals';
import { exceptionsFirst, narrowFleet } from './fleetView';

const vehicle = (id, more = {}) => ({
  id,
  regNumber: `RJ 14 PA ${id}`,
  type: 'BLS',
  state: 'available',
  free: true,
  stale: false,
  alerts: [],
  driverName: null,
  bookingNumber: null,
  ...more,
});
const ids = (items) => items.map(({ id }) => id);

test('changes replace, add and remove vehicles, and a full answer replaces everything', () => {
  const held = { vehicles: [vehicle('1'), vehicle('2'), vehicle('3')], cursor: 'a' };
  const answer = {
    items: [vehicle('2', { stale: true }), vehicle('4')],
    removedIds: ['3'],
    moved: [],
    full: false,
    cursor: 'b',
  };
  expect(applyChanges(held, answer)).toEqual({ vehicles: [held.vehicles[0], ...answer.items], cursor: 'b' });
  expect(ids(applyChanges(held, { ...answer, full: true }).vehicles)).toEqual(['2', '4']);
});

test.each([
  ['rj14pa-4521', ['4521']],
  ['meena', ['7788']],
  ['मीना', ['9000']],
  ['b-123', ['7788']],
  ['B-000123', ['7788']],
  ['(4521', ['4521']],
  ['nobody', []],
])('searching for %s', (typed, found) => {
  const fleet = [
    vehicle('4521'),
    vehicle('7788', { driverName: 'Ram Meena', bookingNumber: 'B-000123' }),
    vehicle('9000', { driverName: 'राम मीना' }),
  ];
  expect(ids(narrowFleet(fleet, undefined, typed))).toEqual(found);
});

test('trouble is listed first, by harm', () => {
  const busy = { state: 'on_trip', free: false };
  const fleet = [
    vehicle('free'),
    vehicle('busy', busy),
    vehicle('lost', { alerts: ['stale_position'] }),
    vehicle('hot', { ...busy, alerts: ['ac_off'] }),
    vehicle('aboard', { ...busy, onBoard: true, alerts: ['stale_position'] }),
    vehicle('sos', { alerts: ['sos'] }),
  ];
  expect(ids(exceptionsFirst(fleet))).toEqual(['sos', 'aboard', 'hot', 'lost', 'busy', 'free']);
});

test('an old alert that moves up from the next page is not announced', () => {
  const alert = (id) => ({ id, raisedAt: `2027-01-06T0${id}:00:00.000Z` });
  const before = { items: [alert(5), alert(4)], nextCursor: 'more' };
  expect(ids(arrivals(before, { items: [alert(6), alert(3)], nextCursor: 'more' }))).toEqual([6]);
});
