import { alertsApi } from '@ambufleet/core/api/alerts';
import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { MAX_PAGE_SIZE } from '@ambufleet/core/api/fields';
import { fleetApi, type TripTrack } from '@ambufleet/core/api/fleet';
import Download from 'lucide-react-native/icons/download';
import { QueryView } from '../../../components/QueryView';
import { api } from '../../../data/api';
import { useTripTrack } from '../../../data/queries/fleet';
import { useWrite } from '../../../data/queries/hooks';
import { saveFile } from '../../../platform/saveFile';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { toastError } from '../../../ui/toast';
import { PartList } from './PartList';
import { Player } from './Player';
import { tripLogCsv } from './tripLog';

function ExportButton({ booking: { id, number } }: { booking: Booking }) {
  async function save(track: TripTrack) {
    const [trail, alerts] = await Promise.all([
      api(bookingsApi.audit, { params: { id } }),
      api(alertsApi.list, { query: { bookingId: id, limit: MAX_PAGE_SIZE } }),
    ]);
    await saveFile(`${number}-trip-log.csv`, tripLogCsv(number, track, trail.items, alerts.items));
  }
  const write = useWrite(fleetApi.exportTrack, {
    onSuccess: (track) => void save(track).catch(toastError),
    onError: toastError,
  });
  return (
    <Button
      kind="secondary"
      size="small"
      icon={Download}
      label="Export log"
      busy={write.isPending}
      onPress={() => write.mutate({ params: { id } })}
    />
  );
}

/** A trip that has ended, played back from its GPS fixes. For admins and dispatchers. */
export function TripReplay({ booking }: { booking: Booking }) {
  return (
    <QueryView quiet query={useTripTrack(booking.id)}>
      {(track) => (
        <>
          <Row wrap align="flex-start" justify="space-between">
            <PartList parts={track.parts} />
            <ExportButton booking={booking} />
          </Row>
          {track.points.length < 2 ? (
            <Text tone="muted">No GPS track was recorded for this trip.</Text>
          ) : (
            <Player track={track} booking={booking} />
          )}
        </>
      )}
    </QueryView>
  );
}
