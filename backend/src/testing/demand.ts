import type { Sent } from '@ambufleet/core/api/endpoint';
import { historyImportsApi } from '@ambufleet/core/api/historyImports';
import type { Point } from '@ambufleet/core/geo';
import { DAY, formatIst } from '@ambufleet/core/time';
import { seededRandom } from '../random';
import type { Client } from './client';

export function importCsv(
  client: Pick<Client, 'api'>,
  data: string | Buffer,
  query?: Sent<typeof historyImportsApi.create>['query'],
) {
  return client.api(historyImportsApi.create, { query, upload: { contentType: 'text/csv', data } });
}

export interface HotSpot extends Point {
  pickups: number;
  /** Standard deviation; 300 m unless given. */
  spreadKm?: number;
}

/** A history file of invented pickups around the spots, spread evenly over the days before `until`. */
export function historyAround(spots: readonly HotSpot[], until: number, days = 28, seed = 1): string {
  const random = seededRandom(seed);
  const degreesOff = (km: number) =>
    (km / 111) * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const rows = spots.flatMap(({ lat, lon, pickups, spreadKm = 0.3 }) =>
    Array.from({ length: pickups }, () => {
      const time = formatIst(until - random() * days * DAY, 'YYYY-MM-DD HH:mm:ss');
      return `${time},${(lat + degreesOff(spreadKm)).toFixed(5)},${(lon + degreesOff(spreadKm)).toFixed(5)}`;
    }),
  );
  return `time,lat,lon\n${rows.join('\n')}\n`;
}
