import { z } from 'zod';
import { choice } from './fields';

/** What a patient can need on the way, and so what a vehicle can be listed as carrying. */
export const NEEDS = [
  'oxygen',
  'ventilator',
  'monitor',
  'suction',
  'paramedic',
  'doctor',
  'wheelchair',
  'incubator',
  'freezer',
] as const;
export type Need = (typeof NEEDS)[number];

export const NEED_NAMES: Record<Need, string> = {
  oxygen: 'Oxygen',
  ventilator: 'Ventilator',
  monitor: 'Cardiac monitor',
  suction: 'Suction',
  paramedic: 'Paramedic',
  doctor: 'Doctor',
  wheelchair: 'Wheelchair',
  incubator: 'Incubator',
  freezer: 'Freezer box',
};

export const needs = z.array(z.enum(NEEDS));

/** Stored once each and in one order, so that equal lists compare equal. */
export const needsInput = z
  .array(choice(NEEDS), 'must be a list')
  .max(2 * NEEDS.length, 'is too long a list')
  .overwrite((ticked) => NEEDS.filter((need) => ticked.includes(need)));

/** A vehicle is taken to carry only what is listed for it. */
export function lacking(needed: readonly Need[], carries: readonly Need[]): Need[] {
  return needed.filter((need) => !carries.includes(need));
}

/** `Oxygen, Ventilator` */
export function nameNeeds(list: readonly Need[]): string {
  return list.map((need) => NEED_NAMES[need]).join(', ');
}
