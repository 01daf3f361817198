import { privacyApi, type RemainingBooking } from '@ambufleet/core/api/privacy';
import { StatusBadge } from '../../components/StatusBadge';
import { POLL, usePages } from '../../data/queries/hooks';
import { go } from '../../navigation/go';
import { dotted, formatDate } from '../../text/format';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ShowMore } from './ShowMore';

function waitsFor({ status, scheduledAt }: RemainingBooking): string {
  if (status === 'dropped') return 'Erased once paid, billed or written off';
  if (status === 'completed' || status === 'cancelled') return 'Erased once any refund is recorded';
  return status === 'pending'
    ? `Erased after the trip on ${formatDate(scheduledAt)}, or if cancelled`
    : 'Erased when the trip ends';
}

export function OwedErasures() {
  const owed = usePages(privacyApi.owed, {}, { poll: POLL });
  if (!owed.data?.length) return null;
  return (
    <Card flush title="Still owed to patients">
      {owed.data.map((booking) => (
        <ListRow
          key={booking.id}
          title={dotted(booking.number, booking.patientName)}
          detail={dotted(
            waitsFor(booking),
            booking.erasureRequestedAt && `asked ${formatDate(booking.erasureRequestedAt)}`,
          )}
          trailing={<StatusBadge status={booking.status} />}
          onPress={() => go('Booking', { id: booking.id })}
        />
      ))}
      <ShowMore pages={owed} />
    </Card>
  );
}
