import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { formatDate, formatTime } from '../../text/format';
import { isSame, type FormValues } from './values';

type Part = { label: string; fields: (keyof FormValues)[]; describe?: (values: FormValues) => string };

/** Fields that only make sense together change hands together. */
const PARTS: Part[] = [
  { label: 'Phone', fields: ['patientPhone'] },
  { label: 'Patient name', fields: ['patientName'] },
  { label: 'Age', fields: ['patientAge'] },
  { label: 'Sex', fields: ['patientSex'] },
  { label: 'Condition', fields: ['condition'] },
  { label: 'Referral source', fields: ['referralSource'] },
  {
    label: 'Vehicle type',
    fields: ['vehicleType'],
    describe: ({ vehicleType }) => VEHICLE_TYPE_NAMES[vehicleType],
  },
  {
    label: 'Hospital',
    fields: ['hospitalId'],
    describe: ({ hospitalId }) => (hospitalId ? 'changed' : 'none'),
  },
  {
    label: 'Time',
    fields: ['when', 'scheduledAt'],
    describe: ({ scheduledAt: at }) => (at ? `${formatDate(at)} ${formatTime(at)}` : 'now'),
  },
  {
    label: 'Stops',
    fields: ['stops', 'manualKm'],
    describe: ({ stops, manualKm }) =>
      stops.map(({ text, directions }) => (directions ? `${text} (${directions})` : text)).join(' → ') +
      (manualKm ? `, ${manualKm} km` : ''),
  },
];

function differs({ fields }: Part, a: FormValues, b: FormValues): boolean {
  return fields.some((field) => !isSame(a[field], b[field]));
}

/** What someone else changed since `base`, and how it fits with my own changes. */
export function compareEdits(base: FormValues, mine: FormValues, theirs: FormValues) {
  const changed = PARTS.filter((part) => differs(part, base, theirs));
  const clashing = changed.filter((part) => differs(part, base, mine) && differs(part, mine, theirs));
  return {
    lines: changed.map(
      ({ label, fields, describe }) =>
        `${label}: ${describe?.(theirs) ?? (String(theirs[fields[0]!] ?? '') || 'blank')}`,
    ),
    clashes: clashing.map(({ label }) => label),
    merge(onClash: 'mine' | 'theirs'): FormValues {
      const taken = changed.filter((part) => onClash === 'theirs' || !clashing.includes(part));
      return {
        ...mine,
        ...Object.fromEntries(taken.flatMap(({ fields }) => fields.map((f) => [f, theirs[f]]))),
      };
    },
  };
}
