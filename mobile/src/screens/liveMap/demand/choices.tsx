import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { useHospitalOptions } from '../../../data/queries/hospitals';
import { optionsOf, type Option } from '../../../ui/option';
import { Select } from '../../../ui/Select';
import type { Controls } from './settings';

const TIMING_NAMES = { immediate: 'Immediate only', scheduled: 'Scheduled only' };

interface AnyOrOneProps<V extends string> {
  label: string;
  any: string;
  options: readonly Option<V>[];
  value: V | undefined;
  onChange: (value: V | undefined) => void;
}

function AnyOrOne<V extends string>({ label, any, options, value, onChange }: AnyOrOneProps<V>) {
  return (
    <Select<V | ''>
      label={label}
      value={value ?? ''}
      options={[{ value: '', label: any }, ...options]}
      onChange={(next) => onChange(next || undefined)}
    />
  );
}

export function TypeChoice({ settings, change }: Controls) {
  return (
    <AnyOrOne
      label="Vehicle type"
      any="All vehicles"
      options={optionsOf(VEHICLE_TYPE_NAMES)}
      value={settings.vehicleType}
      onChange={(vehicleType) => change({ vehicleType })}
    />
  );
}

export function TimingChoice({ settings, change }: Controls) {
  return (
    <AnyOrOne
      label="Kind of call"
      any="All calls"
      options={optionsOf(TIMING_NAMES)}
      value={settings.timing}
      onChange={(timing) => change({ timing })}
    />
  );
}

export function HospitalChoice({ settings: { hospitalId }, change }: Controls) {
  return (
    <AnyOrOne
      label="Hospital"
      any="Any hospital"
      options={useHospitalOptions(hospitalId)}
      value={hospitalId}
      onChange={(id) => change({ hospitalId: id })}
    />
  );
}
