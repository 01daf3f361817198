import { formatPosition } from '@ambufleet/core/api/places';
import type { Point } from '@ambufleet/core/geo';
import { PAISE_PER_RUPEE } from '@ambufleet/core/money';

export interface Destination extends Point {
  address: string;
  /** The pin is only the middle of a locality. */
  approximate?: boolean;
  /** A point to pass on the way, which keeps the map app on the road that was priced. */
  through?: Point;
}

/** Links that start turn-by-turn directions, best first. The last is a web page, which always opens. */
export function directionsLinks(to: Destination, system: string, locationRefused: boolean): string[] {
  const target = encodeURIComponent(locationRefused || to.approximate ? to.address : `${to.lat},${to.lon}`);
  const page = `https://www.google.com/maps/dir/?api=1&destination=${target}&travelmode=driving&dir_action=navigate`;
  // Only this link takes a waypoint everywhere. Google Maps opens it, where it is installed.
  if (to.through) return [`${page}&waypoints=${encodeURIComponent(formatPosition(to.through))}`];
  if (system === 'android') return [`google.navigation:q=${target}&mode=d`, `geo:0,0?q=${target}`, page];
  if (system === 'ios') {
    return [
      `comgooglemaps://?daddr=${target}&directionsmode=driving`,
      `maps://?daddr=${target}&dirflg=d`,
      page,
    ];
  }
  return [page];
}

/** What a UPI app reads from the QR code. The ID keeps its bare "@", as in the codes that banks print. */
export function upiLink(payee: { upiId: string; name: string }, paise: number, note: string): string {
  const amount = (paise / PAISE_PER_RUPEE).toFixed(2);
  return `upi://pay?pa=${payee.upiId}&pn=${encodeURIComponent(payee.name)}&am=${amount}&cu=INR&tn=${encodeURIComponent(note)}`;
}
