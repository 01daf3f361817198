import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { seriesApi } from '@ambufleet/core/api/series';
import { canBeReady, isPaused } from '@ambufleet/core/series';
import { useState } from 'react';
import { openBooking } from '../../../components/bookings/newBooking';
import { formatDay } from '../../../components/bookings/seriesWording';
import { StatusBadge } from '../../../components/StatusBadge';
import { useSeries } from '../../../data/queries/bookings';
import { useWrite } from '../../../data/queries/hooks';
import { go } from '../../../navigation/go';
import { dotted, formatTime } from '../../../text/format';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Dialog } from '../../../ui/Dialog';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { toast, toastError } from '../../../ui/toast';
import type { BookingDialogProps } from '../dialogs/props';
import { PauseDialog, ResumeDialog } from './pauseDialogs';

interface TripProps {
  booking: Booking;
  now: number;
}

function AllTripsDialog({ booking, series, onClose }: BookingDialogProps & { series: Booking[] }) {
  function leaveFor(open: () => void) {
    onClose();
    open();
  }
  return (
    <Dialog
      title="Trips of this series"
      onClose={onClose}
      footer={
        <Button
          kind="secondary"
          label="Message with the codes"
          onPress={() => leaveFor(() => go('BookingSaved', { id: booking.id }))}
        />
      }
    >
      <Card flush>
        {series.map((trip) => (
          <ListRow
            key={trip.id}
            title={`${formatDay(trip.scheduledAt)}, ${trip.whenReady ? 'when ready' : formatTime(trip.scheduledAt)}`}
            detail={dotted(trip.number, trip.returnOf && 'return', trip.id === booking.id && 'this trip')}
            trailing={
              isPaused(trip) ? <Badge tone="amber" label="Paused" /> : <StatusBadge status={trip.status} />
            }
            onPress={() => leaveFor(() => openBooking(trip.id))}
          />
        ))}
      </Card>
    </Dialog>
  );
}

/** Shown on the return and on its outward trip, whichever the ward's call finds open. */
function ReadyNotice({ booking: trip, now }: TripProps) {
  const ready = useWrite(seriesApi.ready, {
    onSuccess: ({ number }) => toast(`${number} is due now`),
    onError: toastError,
  });
  return (
    <Notice
      title={`${trip.number} returns when the patient is ready`}
      message={`It is not due until someone says so.${trip.paid > 0 ? '' : ' If nobody has by the end of the next day, it is cancelled.'}`}
      action={
        canBeReady(trip, now) && (
          <Button
            size="small"
            kind="dark"
            label="Patient is ready"
            busy={ready.isPending}
            onPress={() => ready.mutate({ params: { id: trip.id } })}
          />
        )
      }
    />
  );
}

function describePlace(series: readonly Booking[], { id, returnOf }: Booking): string {
  const outward = series.filter((trip) => !trip.returnOf);
  const place = outward.findIndex((trip) => trip.id === (returnOf ?? id)) + 1;
  if (place === 0) return 'A return trip of a series';
  return `${returnOf ? 'Return from trip' : 'Trip'} ${place} of ${outward.length} in a series`;
}

function describeStanding(series: readonly Booking[]): string {
  const say = (words: string, is: (trip: Booking) => boolean) => {
    const count = series.filter(is).length;
    return count > 0 && `${count} ${words}`;
  };
  const counts = dotted(
    say('made', ({ droppedAt }) => droppedAt !== null),
    say('under way', ({ status }) => status === 'dispatched' || status === 'picked_up'),
    say('to come', (trip) => trip.status === 'pending' && !trip.paused),
    say('paused', isPaused),
    say('cancelled', ({ status }) => status === 'cancelled'),
  );
  return series.some(({ returnOf }) => returnOf) ? `With returns: ${counts}` : counts;
}

const DIALOGS = { all: AllTripsDialog, pause: PauseDialog, resume: ResumeDialog };

/** Where a trip stands in its series, and what can be done to the series from here. */
export function SeriesCard({ booking, now }: TripProps) {
  const series = useSeries(booking.id).data?.items;
  const [open, setOpen] = useState<keyof typeof DIALOGS | null>(null);
  if (!series) return null;
  const Open = open && DIALOGS[open];
  const back = booking.returnOf
    ? booking
    : booking.pickedUpAt && series.find((trip) => trip.returnOf === booking.id);
  const button = (label: string, dialog: keyof typeof DIALOGS) => (
    <Button size="small" kind="secondary" label={label} onPress={() => setOpen(dialog)} />
  );
  return (
    <>
      {isPaused(booking) && (
        <Notice
          tone="amber"
          title="Paused"
          message="It is not due, and cannot be assigned. If its day passes while paused, it is cancelled."
        />
      )}
      {!!back && back.status === 'pending' && back.whenReady && !back.paused && (
        <ReadyNotice booking={back} now={now} />
      )}
      <Card aria-label="Series">
        <Row wrap justify="space-between">
          <Column gap="none" style={{ flexShrink: 1 }}>
            <Text variant="strong">{describePlace(series, booking)}</Text>
            <Text variant="caption">{describeStanding(series)}</Text>
          </Column>
          <Row wrap style={{ flexShrink: 1 }}>
            {button('All trips', 'all')}
            {booking.status === 'pending' && !booking.paused && button('Pause', 'pause')}
            {series.some(isPaused) && button('Resume', 'resume')}
          </Row>
        </Row>
      </Card>
      {Open && <Open booking={booking} series={series} onClose={() => setOpen(null)} />}
    </>
  );
}
