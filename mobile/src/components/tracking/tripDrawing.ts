import type { Handover, Stop } from '@ambufleet/core/api/bookingRecord';
import type { CurrentTrip } from '@ambufleet/core/api/fleet';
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

export function handoverOnMap(handover: Handover | null | undefined): MapStop[] {
  if (!handover?.place) return [];
  const { address, lat, lon } = handover.place;
  return [{ id: 'handover', number: 'H', kind: 'pickup', lat, lon, name: `Handover: ${address}` }];
}

/** The road to the patient matters until they are in this vehicle. Off the route, the new road takes its place. */
export function approachOf({
  status,
  handover,
  approachPolyline,
  detourPolyline,
}: CurrentTrip): string | null {
  return detourPolyline ?? (status === 'dispatched' || handover ? approachPolyline : null);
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
