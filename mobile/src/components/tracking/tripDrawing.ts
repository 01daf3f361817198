import type { Stop } from '@ambufleet/core/api/bookingRecord';
import { decodePolyline } from '@ambufleet/core/polyline';
import type { MapLine, MapStop } from '../../map/types';

export function stopsOnMap(stops: readonly Stop[]): MapStop[] {
  return stops.map(({ seq, kind, address, lat, lon }) => ({
    id: String(seq),
    number: seq,
    kind,
    lat,
    lon,
    name: `${kind === 'drop' ? 'Drop' : 'Pickup'}: ${address}`,
  }));
}

/** No line where there is no polyline, or only its first point. */
export function lineOnMap(
  kind: MapLine['kind'],
  polyline: string | null | undefined,
  id: string = kind,
): MapLine[] {
  const points = decodePolyline(polyline ?? '');
  return points.length < 2 ? [] : [{ id, kind, points }];
}
