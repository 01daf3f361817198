import { nameNeeds } from '@ambufleet/core/api/needs';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { roundKm } from '@ambufleet/core/geo';
import { formatRupees } from '@ambufleet/core/money';
import { normalisePhone } from '@ambufleet/core/phone';
import { fitRoad } from '@ambufleet/core/roadChoice';
import { formatDate, formatTime } from '../../../text/format';
import { nameRoad } from '../../../text/road';
import { returnAtOf, scheduledTime } from '../formSchema';
import { isSame, positionsOf, stopPointsOf, type FormValues } from '../values';
import { compareStops } from './stopChanges';
import { weigh, type Comparison, type Side } from './threeWay';

interface Part {
  label: string;
  /** What the server would hold, so that "98290 12345" is no change from "9829012345". */
  stored?: (values: FormValues) => unknown;
  describe?: (values: FormValues) => string;
  /** Fields that only make sense with this one, and change hands with it. */
  also?: readonly (keyof FormValues)[];
}

const WITH_WHEN = ['scheduledAt', 'weekdays', 'until', 'returnLeg', 'returnTime'] as const;

/** A field added to the form does not compile until it is here. */
const PARTS: Record<Exclude<keyof FormValues, 'stops' | (typeof WITH_WHEN)[number]>, Part> = {
  priority: { label: 'Priority' },
  needs: { label: 'Needs', describe: ({ needs }) => nameNeeds(needs) || 'none' },
  patientPhone: {
    label: 'Phone',
    stored: ({ patientPhone }) => normalisePhone(patientPhone) ?? patientPhone,
  },
  patientName: { label: 'Patient name' },
  patientAge: { label: 'Age' },
  patientSex: { label: 'Sex' },
  condition: { label: 'Condition' },
  patientReference: { label: 'Patient reference' },
  referralSource: { label: 'Referral source' },
  vehicleType: { label: 'Vehicle type', describe: ({ vehicleType }) => VEHICLE_TYPE_NAMES[vehicleType] },
  hospitalId: { label: 'Hospital', describe: ({ hospitalId }) => (hospitalId ? 'changed' : 'none') },
  manualKm: {
    label: 'Distance',
    stored: ({ manualKm }) => manualKm && roundKm(manualKm),
    describe: ({ manualKm }) => (manualKm ? `${manualKm} km` : 'from the map'),
  },
  road: {
    label: 'Road',
    stored({ road, stops }) {
      const through = fitRoad(road, positionsOf(stops))?.road.through;
      return [through?.lat, through?.lon];
    },
    describe: ({ road }) => nameRoad(road),
  },
  // It goes with the first save alone, so it is never a change.
  linkId: { label: 'Family’s link', stored: () => '' },
  rateCardId: { label: 'Rate card', describe: ({ rateCardId }) => (rateCardId ? 'changed' : 'the default') },
  fixedPriceId: { label: 'Fixed price', describe: ({ fixedPriceId }) => (fixedPriceId ? 'used' : 'none') },
  extras: { label: 'Extras', describe: ({ extras }) => (extras.length > 0 ? 'changed' : 'none') },
  agreedFare: {
    label: 'Agreed fare',
    describe: ({ agreedFare }) => (agreedFare === null ? 'none' : formatRupees(agreedFare)),
  },
  when: {
    label: 'Time',
    also: WITH_WHEN,
    stored: (values) => [
      scheduledTime(values),
      values.when === 'repeat' && [[...values.weekdays].sort(), values.until, returnAtOf(values)],
    ],
    describe(values) {
      const at = scheduledTime(values);
      return `${values.when === 'repeat' ? 'a repeat from ' : ''}${at ? `${formatDate(at)} ${formatTime(at)}` : 'now'}`;
    },
  },
};

type PartName = keyof typeof PARTS;
const PART_NAMES = Object.keys(PARTS) as PartName[];

function storedValue(name: PartName, values: FormValues): unknown {
  const value = PARTS[name].stored?.(values) ?? values[name];
  return typeof value === 'string' ? value.trim() : value;
}

export function labelOf(field: string): string {
  const name = PART_NAMES.find(
    (part) => part === field || PARTS[part].also?.some((other) => other === field),
  );
  return name ? PARTS[name].label : 'Stops';
}

export function partDiffers(name: PartName, a: FormValues, b: FormValues): boolean {
  return !isSame(storedValue(name, a), storedValue(name, b));
}

export function partOf(name: PartName, values: FormValues): Partial<FormValues> {
  return Object.fromEntries([name, ...(PARTS[name].also ?? [])].map((field) => [field, values[field]]));
}

/** What someone else changed since `base`, and how it fits with my own changes. */
export function compareEdits(base: FormValues, mine: FormValues, theirs: FormValues): Comparison<FormValues> {
  const sides = { mine, theirs };
  const stops = compareStops(base.stops, mine.stops, theirs.stops);
  const changed = PART_NAMES.map((name) => ({
    name,
    ...PARTS[name],
    ...weigh(storedValue(name, base), storedValue(name, mine), storedValue(name, theirs)),
  })).filter(({ theyChanged }) => theyChanged);

  function merge(onClash: Side): FormValues {
    const merged = { ...mine, stops: stops.merge(onClash) };
    for (const { name, winner } of changed) Object.assign(merged, partOf(name, sides[winner(onClash)]));
    // A typed distance belongs to the stops that it was typed for.
    const fitting = [mine, theirs].filter((side) =>
      isSame(stopPointsOf(side.stops), stopPointsOf(merged.stops)),
    );
    return fitting.length === 2 ? merged : { ...merged, manualKm: fitting[0]?.manualKm ?? null };
  }

  return {
    lines: [
      ...changed.map(
        ({ name, label, describe }) =>
          `${label}: ${describe?.(theirs) ?? (String(theirs[name] ?? '') || 'blank')}`,
      ),
      ...stops.lines,
    ],
    clashes: [...changed.filter(({ clashes }) => clashes).map(({ label }) => label), ...stops.clashes],
    merge,
  };
}

/** A line for each thing in `after` that is not as in `before`. */
export function changesBetween(before: FormValues, after: FormValues): string[] {
  return compareEdits(before, before, after).lines;
}
