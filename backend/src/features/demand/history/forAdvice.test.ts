import { fromIst, HOUR, MINUTE, SECOND } from '@ambufleet/core/time';
import { expect, test } from 'vitest';
import { cellAt } from '../cells';
import { expectationOf } from './forAdvice';
import { History } from './history';
import { toBlocks } from './importedRows';
import { placeKey } from './places';

test('as time passes, the forecast is made again only once another pickup is known', () => {
  const from = fromIst('2027-01-06');
  const history = new History();
  const rows = [-600, -10, 10].flatMap((minutes) => [(from + minutes * MINUTE) / SECOND, 0, 0]);
  history.putFile('file', toBlocks(Uint32Array.from(rows), [placeKey(cellAt({ lat: 26.9, lon: 75.8 }))]));
  history.countFiles(['file']);
  const answers = [20, 11, 10, 0, -9, -10, -20].map((minutes) =>
    expectationOf(history, { from, to: from + HOUR, resolution: 8, knownUntil: from + minutes * MINUTE }),
  );
  expect(answers.map(({ pickups }) => pickups)).toEqual([3, 3, 2, 2, 2, 1, 1]);
  expect(new Set(answers.map(({ stamp }) => stamp)).size).toBe(3);
});

test('a later booking and a trip’s progress leave the forecast as it was, and a corrected pickup does not', () => {
  const from = fromIst('2027-01-06');
  const history = new History();
  const earlier = {
    bookingId: 'a',
    at: from - HOUR,
    cells: [cellAt({ lat: 26.9, lon: 75.8 })],
    vehicleType: 'BLS',
  };
  const stamps = [
    earlier,
    { ...earlier, secondsToArrive: 400 },
    { ...earlier, bookingId: 'b', at: from + MINUTE },
    { ...earlier, cells: [cellAt({ lat: 26.8, lon: 75.8 })] },
    { ...earlier, cells: [] },
    { ...earlier, at: from + HOUR },
  ].map((row) => {
    history.putBookings([row]);
    return expectationOf(history, { from, to: from + HOUR, resolution: 8 }).stamp;
  });
  expect(stamps.map((stamp) => stamps.indexOf(stamp))).toEqual([0, 0, 0, 3, 4, 5]);
});

test('one pickup put off and another coming due do not cancel out', () => {
  const history = new History();
  const booking = (bookingId, at) => ({ bookingId, at, cells: [cellAt({ lat: 26.9, lon: 75.8 })] });
  history.putBookings([booking('a', HOUR), booking('b', 3 * HOUR), booking('c', HOUR)]);
  const before = history.revisionBefore(2 * HOUR);
  history.putBookings([booking('a', 5 * HOUR)]);
  expect(history.revisionBefore(4 * HOUR)).not.toBe(before);
});
