import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isActive } from '@ambufleet/core/bookingStatus';
import { useArrivals } from '../../data/queries/arrivals';
import { formatTime } from '../../text/format';
import { Text } from '../../ui/Text';
import { EtaLine } from '../tracking/EtaLine';

function Arrival({ booking }: { booking: Booking }) {
  const arrival = useArrivals([booking])(booking);
  if (!arrival) return null;
  const { to, arrivedAt, eta } = arrival;
  if (arrivedAt)
    return <Text variant="strong" tone="green">{`At the ${to} since ${formatTime(arrivedAt)}`}</Text>;
  return eta ? <EtaLine eta={eta} to={to} /> : <Text variant="caption">No ETA yet</Text>;
}

/** What the family's page says of a trip under way. */
export function ArrivalLine({ booking }: { booking: Booking }) {
  return isActive(booking.status) && <Arrival booking={booking} />;
}
