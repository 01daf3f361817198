import type { TIMINGS } from '@ambufleet/core/api/demand';
import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import type { ReactNode } from 'react';
import { useAll } from '../../../queries/hooks';
import { DateRangePicker, type DateRange } from '../../../ui/DateRangePicker';
import { Grid } from '../../../ui/Grid';
import { Column } from '../../../ui/Stack';
import { FilterSelect } from '../view';
import { clock } from '../wording';
import type { TimeOfWeek } from './RhythmGrid';

export interface PastFilter extends DateRange, TimeOfWeek {
  hospitalId?: string;
  timing?: (typeof TIMINGS)[number];
}

const TIMING_OPTIONS = [
  { value: 'immediate', label: 'Immediate' },
  { value: 'scheduled', label: 'Scheduled' },
] as const;
const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: String(hour),
  label: `${clock(hour)}–${clock(hour + 1)}`,
}));

interface PastFiltersProps {
  filter: PastFilter;
  typeSelect: ReactNode;
  onChange: (change: Partial<PastFilter>) => void;
}

export function PastFilters({ filter, typeSelect, onChange }: PastFiltersProps) {
  const hospitals = useAll(hospitalsApi.list, {}).data ?? [];
  const hours = filter.hours.join();
  const several = filter.hours.length > 1 ? [{ value: hours, label: `${filter.hours.length} hours` }] : [];
  return (
    <Column>
      <DateRangePicker value={{ from: filter.from, to: filter.to }} onChange={onChange} />
      <Grid least={150}>
        {typeSelect}
        <FilterSelect
          label="Immediate or scheduled"
          all="All calls"
          options={TIMING_OPTIONS}
          value={filter.timing}
          onChange={(timing) => onChange({ timing })}
        />
        <FilterSelect
          label="Hospital"
          all="All hospitals"
          options={hospitals.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.hospitalId}
          onChange={(hospitalId) => onChange({ hospitalId })}
        />
        <FilterSelect
          label="Hour"
          all="All hours"
          options={[...several, ...HOUR_OPTIONS]}
          value={hours || undefined}
          onChange={(chosen) => onChange({ hours: chosen?.split(',').map(Number) ?? [] })}
        />
      </Grid>
    </Column>
  );
}
