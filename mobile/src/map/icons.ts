import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { callSign } from '@ambufleet/core/plate';
import { Platform } from 'react-native';
import { color, tones } from '../theme';
import type { MapPin, MapStop, MapVehicle, VehicleLook } from './types';

/** A marker's picture: inlined on the web, turned into a bitmap on phones. */
export interface MarkerIcon {
  svg: string;
  width: number;
  height: number;
  /** How far down the picture its place on the map is. Across, it is always the middle. */
  anchorY: number;
}

export const TYPE_CODES: Record<VehicleType, string> = { BLS: 'BLS', ALS: 'ALS', PTS: 'PTS', mortuary: 'MV' };

const FACE = Platform.select({
  web: 'system-ui, Segoe UI, Roboto, Arial, sans-serif',
  ios: 'System',
  default: 'sans-serif',
});
const WHITE = color.surface;
const SHADOW = 'fill="#0B0B0F" fill-opacity="0.2"';

/** Each state has its own outline, so that colour is never the only signal. */
const LOOKS: Record<VehicleLook, { fill: string; path: string }> = {
  free: { fill: color.pickup, path: 'M0-15a15 15 0 1 0 0 30a15 15 0 1 0 0-30z' },
  busy: { fill: tones.blue.solid, path: 'M-8-14h16q6 0 6 6v16q0 6-6 6h-16q-6 0-6-6v-16q0-6 6-6z' },
  offline: { fill: color.nightRaised, path: 'M-3-16q3-3 6 0l13 13q3 3 0 6l-13 13q-3 3-6 0l-13-13q-3-3 0-6z' },
  maintenance: { fill: tones.amber.text, path: 'M-8-14h16l8 14l-8 14h-16l-8-14z' },
};

export function picture(width: number, height: number, anchorY: number, body: string): MarkerIcon {
  const box = `${-width / 2} ${-anchorY} ${width} ${height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${box}">${body}</svg>`;
  return { svg, width, height, anchorY };
}

function lettering(text: string, y: number, size: number, fill: string, x = 0): string {
  const safe = text.replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return `<text x="${x}" y="${y + size * 0.36}" font-family="${FACE}" font-size="${size}" font-weight="700" text-anchor="middle" fill="${fill}">${safe}</text>`;
}

function disc(radius: number, fill: string): string {
  return `<circle cy="1.5" r="${radius + 1.5}" ${SHADOW}/><circle r="${radius}" fill="${fill}" stroke="${WHITE}" stroke-width="2.5"/>`;
}

function halo(radius: number, fill: string): string {
  return `<circle r="${radius}" fill="${fill}" fill-opacity="0.2" stroke="${fill}" stroke-width="1.5"/>`;
}

type Symbolised = Pick<MapVehicle, 'look' | 'stale' | 'type'>;

function fillOf({ look, stale }: Omit<Symbolised, 'type'>): string {
  return stale ? tones.grey.solid : LOOKS[look].fill;
}

function shield(vehicle: Symbolised): string {
  const { path } = LOOKS[vehicle.look];
  return (
    `<path d="${path}" transform="translate(0 1.5) scale(1.08)" ${SHADOW}/>` +
    `<path d="${path}" fill="${fillOf(vehicle)}" stroke="${WHITE}" stroke-width="2" stroke-linejoin="round"/>` +
    lettering(TYPE_CODES[vehicle.type], 0, 10, WHITE)
  );
}

/** A vehicle's symbol alone, for lists. */
export function symbolIcon(vehicle: Symbolised): MarkerIcon {
  return picture(40, 40, 20, shield(vehicle));
}

export function vehicleIcon(vehicle: MapVehicle, selected: boolean): MarkerIcon {
  const tag = vehicle.alert ? tones.red.solid : selected ? color.text : WHITE;
  const body = [
    (selected || vehicle.alert) && halo(23, selected ? color.text : tones.red.solid),
    shield(vehicle),
    `<rect x="-19" y="12" width="38" height="16" rx="5" fill="${tag}" stroke="${tag === WHITE ? color.fieldLine : WHITE}"/>`,
    lettering(callSign(vehicle.regNumber), 20, 11.5, tag === WHITE ? color.text : WHITE),
    vehicle.alert &&
      `<circle cx="14" cy="-14" r="8" fill="${tones.red.solid}" stroke="${WHITE}" stroke-width="1.5"/>${lettering('!', -14, 12, WHITE, 14)}`,
  ];
  return picture(50, 55, 25, body.filter(Boolean).join(''));
}

function dart(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}" stroke="${WHITE}" stroke-width="1.5" stroke-linejoin="round"/>`;
}

/** Long enough to clear the plate's tag when it points south. */
export function headingIcon(vehicle: MapVehicle): MarkerIcon {
  return picture(24, 36, 35, dart('M0-33l9 21h-18z', fillOf(vehicle)));
}

export const ARROWHEAD = picture(24, 24, 2, dart('M0 0l9 19l-9-5l-9 5z', color.text));

export interface Tally {
  count: number;
  free: number;
  busy: number;
}

function shortCount(count: number): string {
  return count < 1000 ? String(count) : `${(count / 1000).toFixed(count < 9950 ? 1 : 0)}k`;
}

/** A ring that shows the shares of free and busy vehicles around their count. */
export function clusterIcon({ count, free, busy }: Tally): MarkerIcon {
  const radius = count < 10 ? 14 : count < 100 ? 16 : 18;
  const round = 2 * Math.PI * radius;
  const arc = (stroke: string, share: number): string =>
    share === 0
      ? ''
      : `<circle r="${radius}" fill="none" stroke="${stroke}" stroke-width="5" stroke-dasharray="${Math.ceil(share * round)} 200" transform="rotate(-90)"/>`;
  const body =
    disc(radius + 3, WHITE) +
    arc(color.fieldLine, 1) +
    arc(LOOKS.busy.fill, (free + busy) / count) +
    arc(LOOKS.free.fill, free / count) +
    lettering(shortCount(count), 0, 13, color.text);
  return picture(50, 50, 25, body);
}

export function alertGroupIcon(count: number): MarkerIcon {
  return picture(
    50,
    50,
    25,
    halo(23, tones.red.solid) + disc(18, tones.red.solid) + lettering(`${shortCount(count)}!`, 0, 12, WHITE),
  );
}

export function stopIcon({ kind, number, selected }: MapStop): MarkerIcon {
  const body =
    (selected ? halo(21, color[kind]) : '') + disc(14, color[kind]) + lettering(String(number), 0, 14, WHITE);
  return picture(44, 44, 22, body);
}

const PIN_PAINTS = {
  waiting: { fill: '#FBBF24', ink: color.text },
  overdue: { fill: tones.red.solid, ink: WHITE },
  emergency: { fill: tones.red.solid, ink: WHITE },
  post: { fill: color.text, ink: WHITE },
} as const;

/** A flag whose tip is on the spot. */
export function pinIcon({ kind, text, selected }: MapPin): MarkerIcon {
  const { fill, ink } = PIN_PAINTS[kind];
  const half = Math.max(15, Math.ceil(text.length * 3.6) + 9);
  const side = half - 8;
  const path = `M0-1l-7-8H${-side}q-8 0-8-8v-10q0-8 8-8H${side}q8 0 8 8v10q0 8-8 8H7z`;
  const body =
    (kind === 'emergency'
      ? `<path d="${path}" fill="none" stroke="${fill}" stroke-opacity="0.4" stroke-width="10" stroke-linejoin="round"/>`
      : '') +
    `<path d="${path}" transform="translate(0 2.5)" ${SHADOW}/>` +
    `<path d="${path}" fill="${fill}" stroke="${selected ? color.focus : WHITE}" stroke-width="${selected ? 3.5 : 2}" stroke-linejoin="round"/>` +
    lettering(text, -22, 12.5, ink);
  return picture(Math.max(44, 2 * half + (kind === 'emergency' ? 12 : 6)), 44, 40, body);
}
