import type { LikelyDuplicate } from '@ambufleet/core/api/intake';
import { STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import { normalisePhone } from '@ambufleet/core/phone';
import Copy from 'lucide-react-native/icons/copy';
import { useWatch } from 'react-hook-form';
import { useLikelyDuplicates } from '../../data/queries/intake';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { dotted, formatWhen } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { scheduledTime, type BookingFormState } from './formSchema';
import { positionsOf } from './values';

interface DuplicateWarningsProps {
  form: BookingFormState;
  /** Each kind shows under the part of the form that gave rise to it. */
  reason: LikelyDuplicate['reason'];
  exceptId?: string;
}

const REASONS = { same_phone: 'same phone', nearby_pickup: 'pickup close by' };

/** A warning only: two ambulances may well be needed at one place. */
export function DuplicateWarnings({ form: { control }, reason, exceptId }: DuplicateWarningsProps) {
  const now = useNow();
  const [phone, stops, when, scheduledAt] = useWatch({
    control,
    name: ['patientPhone', 'stops', 'when', 'scheduledAt'],
  });
  const duplicates = useLikelyDuplicates({
    phone: normalisePhone(phone),
    pickups: positionsOf(stops.slice(0, -1)),
    scheduledAt: scheduledTime({ when, scheduledAt }),
    exceptId,
  });
  return duplicates
    .filter((other) => other.reason === reason)
    .map(({ bookingId, number, status, patientName, pickup, scheduledAt: due }) => (
      <Notice
        key={bookingId}
        tone="amber"
        icon={Copy}
        title={`Possible duplicate: ${REASONS[reason]}`}
        message={dotted(
          number,
          STATUS_NAMES[status],
          formatWhen(due, now),
          patientName,
          pickup.split(', ')[0],
        )}
        action={
          <Button
            size="small"
            kind="secondary"
            label="Open"
            aria-label={`Open ${number}`}
            onPress={() => go('Booking', { id: bookingId })}
          />
        }
      />
    ));
}
