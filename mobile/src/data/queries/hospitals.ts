import { hospitalsApi } from '@ambufleet/core/api/hospitals';
import { useAll } from './hooks';

export function useHospitals() {
  return useAll(hospitalsApi.list, {});
}

/** The active hospitals as choices, and the one already `chosen` even if it is no longer active. */
export function useHospitalOptions(chosen?: string | null) {
  const { data = [] } = useHospitals();
  return data
    .filter(({ id, active }) => active || id === chosen)
    .map(({ id, name }) => ({ value: id, label: name }));
}
