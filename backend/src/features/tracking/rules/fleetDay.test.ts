import { HOUR, MINUTE } from '@ambufleet/core/time';
import { expect, it } from 'vitest';
import { playFleetDay } from '../../../testing/fleetDay/fleetDay';

/** The whole day is `npm run bench -- alerts`. These hours hold about a sixth of its trips. */
const TRIPS_A_DAY = 6;

it('alerts every planted incident in time, with at most 0.5 false alerts a vehicle a day', async () => {
  const { trips, incidents, missed, falseAlerts } = await playFleetDay({ seed: 1, hours: 2, longestRest: HOUR });
  expect(new Set(incidents.map(({ kind }) => kind))).toEqual(
    new Set(['route_deviation', 'ac_off', 'stale_position', 'sos', 'running_late']),
  );
  expect(missed).toEqual([]);
  expect((falseAlerts.length / trips) * TRIPS_A_DAY, JSON.stringify(falseAlerts)).toBeLessThanOrEqual(0.5);
}, 3 * MINUTE);
