import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { useWrite } from '../../data/queries/hooks';
import { toast } from '../../ui/toast';
import { Candidates } from './Candidates';

interface CandidateListProps {
  booking: Booking;
  onAssigned?: (booking: Booking) => void;
}

/** Assigns a Pending booking with one tap. */
export function CandidateList({ booking, onAssigned }: CandidateListProps) {
  const write = useWrite(tripsApi.transition, {
    onSuccess(assigned) {
      toast(`${assigned.regNumber} is dispatched to ${assigned.number}`);
      onAssigned?.(assigned);
    },
  });
  return (
    <Candidates
      booking={booking}
      write={write}
      onChoose={({ vehicleId, driverId, type }) => {
        const upgrade = type !== booking.vehicleType;
        write.mutate({
          params: { id: booking.id },
          body: { to: 'dispatched', vehicleId, driverId, upgrade },
        });
      }}
    />
  );
}
