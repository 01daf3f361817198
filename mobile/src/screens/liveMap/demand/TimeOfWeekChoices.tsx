import { WEEKDAY_NAMES } from '@ambufleet/core/api/demand';
import { Grid } from '../../../ui/Grid';
import { Select } from '../../../ui/Select';
import type { Controls, TimeOfWeek } from './settings';
import { clockHour } from './wording';

type Choices = [label: string, values: number[]][];

function span(name: string, from: number, length: number): Choices[number] {
  const hours = Array.from({ length }, (_, step) => (from + step) % 24);
  return [`${name}${clockHour(from)}–${clockHour((from + length) % 24)}`, hours];
}

const DAYS: Choices = [
  ['Every day', []],
  ['Monday to Friday', [1, 2, 3, 4, 5]],
  ['Weekends', [0, 6]],
  ...WEEKDAY_NAMES.map((name, day): Choices[number] => [name, [day]]),
];
const HOURS: Choices = [
  ['All hours', []],
  span('Day ', 7, 12),
  span('Night ', 19, 12),
  ...[0, 4, 8, 12, 16, 20].map((from) => span('', from, 4)),
  ...Array.from({ length: 24 }, (_, from) => span('', from, 1)),
];

function keyOf(values: readonly number[]): string {
  return [...values].sort((a, b) => a - b).join();
}

/** Empty for any time. */
export function describeTimeOfWeek({ weekdays, hours }: TimeOfWeek): string {
  const nameOf = (choices: Choices, chosen: number[]) =>
    choices.flatMap(([name, values]) => (chosen.length > 0 && keyOf(values) === keyOf(chosen) ? name : []));
  return [...nameOf(DAYS, weekdays), ...nameOf(HOURS, hours)].join(', ');
}

function Choice({
  label,
  choices,
  chosen,
  onChange,
}: {
  label: string;
  choices: Choices;
  chosen: number[];
  onChange: (values: number[]) => void;
}) {
  const isListed = choices.some(([, values]) => keyOf(values) === keyOf(chosen));
  const listed: Choices = isListed
    ? choices
    : [...choices, [`${chosen.length} ${label.toLowerCase()}`, chosen]];
  return (
    <Select
      label={label}
      value={keyOf(chosen)}
      options={listed.map(([name, values]) => ({ value: keyOf(values), label: name }))}
      onChange={(key) => onChange(key ? key.split(',').map(Number) : [])}
    />
  );
}

export function TimeOfWeekChoices({ settings, change }: Pick<Controls, 'change'> & { settings: TimeOfWeek }) {
  return (
    <Grid least={150}>
      <Choice
        label="Days"
        choices={DAYS}
        chosen={settings.weekdays}
        onChange={(weekdays) => change({ weekdays })}
      />
      <Choice
        label="Hours"
        choices={HOURS}
        chosen={settings.hours}
        onChange={(hours) => change({ hours, playing: false })}
      />
    </Grid>
  );
}
