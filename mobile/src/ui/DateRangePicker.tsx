import { addIst, DAY, istDay, startOfIst } from '@ambufleet/core/time';
import { useState } from 'react';
import { serverNow } from '../platform/clock';
import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';
import { Grid } from './Grid';
import { Select } from './Select';
import { Column } from './Stack';

/** Indian days as `YYYY-MM-DD`, both included. */
export interface DateRange {
  from?: string;
  to?: string;
}

export function namedRanges(now: number) {
  const days = (from: number, to: number) => ({ from: istDay(from), to: istDay(to) });
  const monthStart = startOfIst(now, 'month');
  return {
    Today: days(now, now),
    Yesterday: days(now - DAY, now - DAY),
    'Last 7 days': days(now - 6 * DAY, now),
    'Last 30 days': days(now - 29 * DAY, now),
    'This month': days(monthStart, addIst(monthStart, 1, 'month') - DAY),
    'Last month': days(addIst(monthStart, -1, 'month'), monthStart - DAY),
  };
}

interface DateRangePickerProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** Offers "Any date". */
  optional?: boolean;
}

const CUSTOM = 'Choose dates';

export function DateRangePicker({ value, onChange, optional }: DateRangePickerProps) {
  const [choosing, setChoosing] = useState(false);
  // Kept here until it is mended, so that no screen asks the server for it.
  const [backwards, setBackwards] = useState<DateRange | null>(null);
  const [openedAt] = useState(serverNow);
  const ranges: Record<string, DateRange> = {
    ...(optional && { 'Any date': { from: undefined, to: undefined } }),
    ...namedRanges(openedAt),
  };
  const named = Object.keys(ranges).find(
    (name) => ranges[name]?.from === value.from && ranges[name]?.to === value.to,
  );
  const shown = choosing || !named ? CUSTOM : named;
  const typed = backwards ?? value;

  function type(range: DateRange): void {
    const isBackwards = !!range.from && !!range.to && range.from > range.to;
    setChoosing(true);
    setBackwards(isBackwards ? range : null);
    if (!isBackwards) onChange(range);
  }

  const end = (key: keyof DateRange, label: string, error?: string) => (
    <Field label={label} error={error}>
      <DateTimeInput
        label={label}
        mode="date"
        value={typed[key] ?? ''}
        onChange={(day) => (day || optional) && type({ ...typed, [key]: day || undefined })}
      />
    </Field>
  );

  return (
    <Column gap="sm">
      <Select
        label="Dates"
        value={shown}
        options={[...Object.keys(ranges), CUSTOM].map((name) => ({ value: name, label: name }))}
        onChange={(name) => {
          setChoosing(name === CUSTOM);
          setBackwards(null);
          if (ranges[name]) onChange(ranges[name]);
        }}
      />
      {shown === CUSTOM && (
        <Grid least={150}>
          {end('from', 'From')}
          {end('to', 'To', backwards ? 'The end is before the start.' : undefined)}
        </Grid>
      )}
    </Column>
  );
}
