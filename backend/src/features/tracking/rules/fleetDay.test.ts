import { HOUR, MINUTE } from '@ambufleet/core/time';
import { expect, it } from 'vitest';
import { FLEET_SIZE, playFleetDay } from '../../../testing/fleetDay/fleetDay';

// The whole day is `npm run bench -- alerts`. These are its first two hours, made busier.
it(
  'alerts every planted incident in time, and nothing else but a few first silences',
  async () => {
    const { incidents, missed, falseAlerts } = await playFleetDay({ seed: 1, hours: 2, longestRest: HOUR });
    expect(new Set(incidents.map(({ kind }) => kind))).toEqual(
      new Set(['route_deviation', 'ac_off', 'stale_position', 'sos', 'running_late']),
    );
    expect(missed).toEqual([]);
    expect(falseAlerts.filter(({ kind }) => kind !== 'stale_position')).toEqual([]);
    expect(falseAlerts.length / FLEET_SIZE).toBeLessThanOrEqual(0.2);
  },
  3 * MINUTE,
);
