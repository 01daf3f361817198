import { FEWEST_PICKUPS_FOR_ADVICE } from '@ambufleet/core/api/demand';
import { VEHICLE_TYPE_NAMES, VEHICLE_TYPES, type VehicleType } from '@ambufleet/core/api/vehicles';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { go } from '../../navigation/go';
import type { MapProps } from '../../platform/map/types';
import { Select } from '../../platform/Select';
import { EmptyState } from '../../ui/EmptyState';
import { tooFew } from './wording';

/** What one of the layer's views puts on the map and in the panel. */
export interface DemandView {
  map: Pick<MapProps, 'areas' | 'lines' | 'pins' | 'camera' | 'onAreaPress' | 'onPinPress'>;
  panel: ReactNode;
  legend?: ReactNode;
}

export interface ViewInput {
  active: boolean;
  vehicleType: VehicleType | undefined;
  /** The choice of vehicle type, which all the views share. */
  typeSelect: ReactNode;
  grid: { resolution: number; drawnAround: string };
}

export const IMPORT_ACTION = { label: 'Import history', onPress: () => go('Demand') };

const ALL = 'all';

interface FilterSelectProps<V extends string> {
  label: string;
  all: string;
  options: readonly { value: V; label: string }[];
  value: V | undefined;
  onChange: (value: V | undefined) => void;
}

export function FilterSelect<V extends string>({
  label,
  all,
  options,
  value,
  onChange,
}: FilterSelectProps<V>) {
  return (
    <Select<V | typeof ALL>
      label={label}
      value={value ?? ALL}
      options={[{ value: ALL, label: all }, ...options]}
      onChange={(chosen) => onChange(options.find((option) => option.value === chosen)?.value)}
    />
  );
}

export const TYPE_OPTIONS = VEHICLE_TYPES.map((value) => ({ value, label: VEHICLE_TYPE_NAMES[value] }));

export function isEnough(answer: { pickups: number } | undefined): boolean {
  return (answer?.pickups ?? 0) >= FEWEST_PICKUPS_FOR_ADVICE;
}

export function TooFew({ pickups }: { pickups: number }) {
  return (
    <EmptyState
      icon={Flame}
      title="Too few pickups to advise on"
      message={tooFew(pickups)}
      action={IMPORT_ACTION}
    />
  );
}
