import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { useWrite } from '../../data/queries/hooks';
import { Candidates } from './Candidates';
import { useUndoOffer } from './useUndoOffer';

interface CandidateListProps {
  booking: Booking;
  onAssigned?: (booking: Booking) => void;
  onUndone?: (booking: Booking) => void;
}

/** Assigns a Pending booking with one tap. */
export function CandidateList({ booking, onAssigned, onUndone }: CandidateListProps) {
  const offerUndo = useUndoOffer();
  const write = useWrite(tripsApi.transition, {
    onSuccess(assigned) {
      offerUndo(assigned, { onUndone });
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
