import type { AcSource } from '@ambufleet/core/api/gps';
import type { Report } from '../fix';
import { asNumber, asSwitch } from './values';

export interface AcSetting {
  acSource: AcSource;
  acInverted: boolean;
}

export function readSource(attributes: Record<string, unknown>, source: AcSource): boolean | null {
  if (!source.startsWith('bit')) return asSwitch(attributes[source]);
  const mask = asNumber(attributes.input);
  return mask === null ? null : ((mask >> Number(source.slice('bit'.length))) & 1) === 1;
}

/** Our batch format says `acOn` outright; a tracker's own values are read as the admin chose. */
export function readAc({ acOn, attributes }: Report, { acSource, acInverted }: AcSetting): boolean | null {
  if (acSource === 'none') return null;
  if (!attributes) return acOn;
  const state = readSource(attributes, acSource);
  return state === null ? null : state !== acInverted;
}
