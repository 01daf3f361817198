import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { isActive, STATUS_NAMES, type BookingStatus } from '@ambufleet/core/bookingStatus';
import { useContext, useState } from 'react';
import { useBooking } from '../../data/queries/bookings';
import { dotted } from '../../text/format';
import { Dialog } from '../../ui/Dialog';
import { DialogSubject } from '../../ui/dialogSubject';
import { Notice } from '../../ui/Notice';
import { PencilFirst } from '../plan/PencilFirst';
import { QueryView } from '../QueryView';
import { CandidateList } from './CandidateList';
import { CrewChange } from './CrewChange';

interface AssignSheetProps {
  /** Closed while null. */
  bookingId: string | null;
  onClose: () => void;
  onAssigned?: (booking: Booking) => void;
}

/** Assigns a Pending booking, or changes the crew of one that is under way. */
export function AssignSheet({ bookingId, ...rest }: AssignSheetProps) {
  return bookingId === null ? null : <OpenSheet key={bookingId} bookingId={bookingId} {...rest} />;
}

function OpenSheet({ bookingId, onClose, onAssigned }: AssignSheetProps) {
  const query = useBooking(bookingId);
  const booking = query.data;
  const isNamed = useContext(DialogSubject) !== undefined;
  // A tap meant to assign must never become a change of crew because a colleague was quicker.
  const [openedAt, setOpenedAt] = useState<BookingStatus>();
  if (booking && !openedAt) setOpenedAt(booking.status);
  const changing = openedAt !== undefined && isActive(openedAt);

  function finish(assigned: Booking) {
    onClose();
    onAssigned?.(assigned);
  }

  return (
    <Dialog
      title={changing ? 'Change crew' : 'Assign a vehicle'}
      description={
        booking &&
        dotted(
          !isNamed && booking.number,
          booking.priority === 'emergency' && 'Emergency',
          VEHICLE_TYPE_NAMES[booking.vehicleType],
          booking.stops[0]?.address,
        )
      }
      onClose={onClose}
    >
      <QueryView quiet query={query}>
        {(current) => {
          if (changing && isActive(current.status))
            return <CrewChange booking={current} onChanged={finish} />;
          if (!changing && current.status === 'pending')
            return (
              <PencilFirst booking={current} onPencilled={onClose}>
                <CandidateList booking={current} onAssigned={finish} />
              </PencilFirst>
            );
          return <AlreadyMoved booking={current} />;
        }}
      </QueryView>
    </Dialog>
  );
}

export function AlreadyMoved({ booking }: { booking: Booking }) {
  const crew = isActive(booking.status) ? ` ${booking.regNumber} with ${booking.driverName} has it.` : '';
  return <Notice tone="amber" message={`${booking.number} is now ${STATUS_NAMES[booking.status]}.${crew}`} />;
}
