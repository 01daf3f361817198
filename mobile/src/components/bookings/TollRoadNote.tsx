import { hasToll, type Leg } from '@ambufleet/core/api/routing';
import Ticket from 'lucide-react-native/icons/ticket';
import { Notice } from '../../ui/Notice';

export function TollRoadNote({ route }: { route: { legs: readonly Leg[] } }) {
  return (
    hasToll(route) && (
      <Notice icon={Ticket} message="This route has a toll road. Tolls come on top, at cost." />
    )
  );
}
