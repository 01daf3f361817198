import { z } from 'zod';
import { EXTRA_UNITS } from './api/extras';
import { formatRupees } from './money';

/** `label` is the English for the rest, from which another language can word the line. */
export const fareLine = z.object({
  kind: z.enum([
    'base',
    'distance',
    'return',
    'night',
    'fixed',
    'agreed',
    'included',
    'extra',
    'waiting',
    'toll',
    'parking',
    'rounding',
    'adjustment',
    'cancellation',
  ]),
  label: z.string(),
  amount: z.number(),
  /** Of an extra, or of a fixed price's route. */
  name: z.string().optional(),
  /** Km for base, distance and return; minutes for waiting; an extra's count of its `unit`. */
  quantity: z.number().optional(),
  unit: z.enum(EXTRA_UNITS).optional(),
  /** Paise for each of `quantity`. */
  rate: z.number().optional(),
  percent: z.number().optional(),
  freeMinutes: z.number().optional(),
});
export type FareLine = z.output<typeof fareLine>;
export type LineFacts = Omit<FareLine, 'label' | 'amount'>;

/** `Oxygen, 2.5 h`. One for the trip is only its name. */
export function describeExtra({ name = '', quantity, unit }: Omit<LineFacts, 'kind'>): string {
  if (quantity === undefined || (unit === 'trip' && quantity === 1)) return name;
  return `${name}, ${quantity}${{ trip: '', hour: ' h', km: ' km' }[unit ?? 'trip']}`;
}

function labelOf(line: LineFacts): string {
  const { quantity = 0, percent = 0, freeMinutes } = line;
  const rate = formatRupees(line.rate ?? 0);
  switch (line.kind) {
    case 'base':
      return `Base fare, ${quantity} km included`;
    case 'distance':
      return `${quantity} extra km × ${rate}`;
    case 'return':
      return `Return, ${percent === 100 ? '' : `${percent}% of `}${quantity} km × ${rate}`;
    case 'night':
      return `Night charge, ${percent}%`;
    case 'fixed':
      return `Fixed price, ${line.name ?? ''}`;
    case 'agreed':
      return 'Agreed fare';
    case 'included':
      return `${describeExtra(line)}, included`;
    case 'extra':
      return line.unit === 'trip' && quantity === 1
        ? describeExtra(line)
        : `${describeExtra(line)} × ${rate}`;
    case 'waiting':
      return `Waiting, ${quantity} min × ${rate}${freeMinutes ? `, after ${freeMinutes} free` : ''}`;
    case 'toll':
      return 'Tolls, at cost';
    case 'parking':
      return 'Parking, at cost';
    case 'rounding':
      return 'Rounded to the rupee';
    case 'adjustment':
      return 'Adjustment';
    case 'cancellation':
      return 'Cancellation charge';
  }
}

export function toLine(facts: LineFacts, amount: number): FareLine {
  return { ...facts, label: labelOf(facts), amount };
}
