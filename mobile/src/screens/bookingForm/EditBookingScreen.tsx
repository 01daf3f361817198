import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { reachOf, type Reach } from '@ambufleet/core/series';
import { QueryView } from '../../components/QueryView';
import { useBooking, useSeries } from '../../data/queries/bookings';
import { goBack, goInstead, useParams } from '../../navigation/go';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { toast } from '../../ui/toast';
import { BookingForm } from './BookingForm';
import { useDraftSlot, type DraftSlot } from './draft';
import { DraftNotice } from './DraftNotice';
import { DraftTaken } from './DraftTaken';
import { useSaving } from './saving/useSaving';
import { SeriesNotice } from './SeriesNotice';
import { useBookingForm } from './useBookingForm';
import { valuesOf } from './values';

interface EditProps {
  booking: Booking;
  slot: DraftSlot;
  reach: Reach<Booking>;
}

function EditBooking({ booking, slot, reach }: EditProps) {
  const latest = { id: booking.id, version: booking.version, values: valuesOf(booking) };
  const draft = useBookingForm(slot, latest.values, latest);
  const otherTrips = reach.trips.slice(1);
  function onDone({ number }: Booking, isStored: boolean): void {
    if (isStored) toast(`${otherTrips.length > 0 ? `${reach.trips.length} trips` : number} updated`);
    goBack();
  }
  const saving = useSaving(draft, onDone, otherTrips);
  const isUnsaved = draft.isRestored && !draft.notes.base?.isOwnSave;
  return (
    <BookingForm
      title={`Edit ${booking.number}`}
      draft={draft}
      saving={saving}
      isNew={false}
      above={booking.seriesId !== null && <SeriesNotice booking={booking} reach={reach} />}
      notices={isUnsaved && <DraftNotice onDiscard={() => draft.rebase(latest, latest.values)} />}
    />
  );
}

export function EditBookingScreen() {
  const [{ id, scope = 'this' }] = useParams('EditBooking');
  const query = useBooking(id);
  const series = useSeries(scope === 'this' ? null : id);
  const slot = useDraftSlot({ editOf: id });
  if (slot === 'taken')
    return <DraftTaken title="Edit booking" onReopen={() => goInstead('EditBooking', { id, scope })} />;
  if (query.data && (scope === 'this' || series.data)) {
    const reach = reachOf(series.data?.items ?? [], query.data, scope);
    return slot ? <EditBooking key={id} booking={query.data} slot={slot} reach={reach} /> : <Loading />;
  }
  return (
    <Screen title="Edit booking">
      {query.data ? (
        <QueryView query={series}>{() => null}</QueryView>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
