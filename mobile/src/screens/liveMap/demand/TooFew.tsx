import { FEWEST_PICKUPS_FOR_ADVICE } from '@ambufleet/core/api/demand';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import Flame from 'lucide-react-native/icons/flame';
import { go } from '../../../navigation/go';
import { EmptyState } from '../../../ui/EmptyState';
import type { Controls } from './settings';

/** Give it the controls where `pickups` counts only the chosen vehicle type. */
export function TooFew({ pickups, settings, change }: Partial<Controls> & { pickups: number }) {
  const needs = `Advice needs ${FEWEST_PICKUPS_FOR_ADVICE} pickups, and there ${pickups === 1 ? 'is' : 'are'} ${pickups}`;
  return settings?.vehicleType ? (
    <EmptyState
      icon={Flame}
      title={`Too few ${VEHICLE_TYPE_NAMES[settings.vehicleType]} pickups`}
      message={`${needs} of this type. Imported pickups with no type count only under All vehicles.`}
      action={{ label: 'Show all vehicles', onPress: () => change?.({ vehicleType: undefined }) }}
    />
  ) : (
    <EmptyState
      icon={Flame}
      title={pickups === 0 ? 'No pickups yet' : 'Too few pickups to advise on'}
      message={`${needs}. Import past trips from a spreadsheet, or let bookings build up.`}
      action={{ label: 'Import history', onPress: () => go('DemandHistory') }}
    />
  );
}
