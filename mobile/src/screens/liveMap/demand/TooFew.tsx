import { FEWEST_PICKUPS_FOR_ADVICE } from '@ambufleet/core/api/demand';
import Flame from 'lucide-react-native/icons/flame';
import { go } from '../../../navigation/go';
import { EmptyState } from '../../../ui/EmptyState';

export function TooFew({ pickups }: { pickups: number }) {
  return (
    <EmptyState
      icon={Flame}
      title={pickups === 0 ? 'No pickups yet' : 'Too few pickups to advise on'}
      message={`Advice needs ${FEWEST_PICKUPS_FOR_ADVICE} pickups, and there ${pickups === 1 ? 'is' : 'are'} ${pickups}. Import past trips from a spreadsheet, or let bookings build up.`}
      action={{ label: 'Import history', onPress: () => go('DemandHistory') }}
    />
  );
}
