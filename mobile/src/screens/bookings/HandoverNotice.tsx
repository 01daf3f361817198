import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { hasDeclinedHandover, openHandover } from '@ambufleet/core/handover';
import { formatPhone } from '@ambufleet/core/phone';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { dotted } from '../../text/format';
import { nameCarriageway } from '../../text/road';
import { callPhone } from '../../ui/callPhone';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';

/** While a patient waits in the vehicle that was relieved. `correct` is the desk's button for the place. */
export function HandoverNotice({ booking, correct }: { booking: Booking; correct: ReactNode }) {
  const handover = openHandover(booking);
  if (!handover) return null;
  const { place, regNumber, driverName, driverPhone } = handover;
  const declined = hasDeclinedHandover(booking);
  return (
    <Notice
      tone={place && !declined ? 'amber' : 'red'}
      title={`The patient is waiting in ${regNumber}${declined ? ', and the relief has declined' : ''}`}
      message={dotted(
        place?.address ?? 'Position not known',
        place?.carriageway && nameCarriageway(place.carriageway),
        place?.directions,
        driverName,
        driverPhone && formatPhone(driverPhone),
      )}
      action={
        <Row>
          {correct}
          {driverPhone && (
            <IconButton icon={Phone} label={`Call ${driverName}`} onPress={() => callPhone(driverPhone)} />
          )}
        </Row>
      }
    />
  );
}
