import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { QueryView } from '../../components/QueryView';
import { useBooking } from '../../data/queries/bookings';
import { goBack, goInstead, useParams } from '../../navigation/go';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { toast } from '../../ui/toast';
import { BookingForm } from './BookingForm';
import { useDraftSlot, type DraftSlot } from './draft';
import { DraftNotice } from './DraftNotice';
import { DraftTaken } from './DraftTaken';
import { useSaving } from './saving/useSaving';
import { useBookingForm } from './useBookingForm';
import { valuesOf } from './values';

function EditBooking({ booking, slot }: { booking: Booking; slot: DraftSlot }) {
  const latest = { id: booking.id, version: booking.version, values: valuesOf(booking) };
  const draft = useBookingForm(slot, latest.values, latest);
  const saving = useSaving(draft, ({ number }, isStored) => {
    if (isStored) toast(`${number} updated`);
    goBack();
  });
  const isUnsaved = draft.isRestored && !draft.notes.base?.isOwnSave;
  return (
    <BookingForm
      title={`Edit ${booking.number}`}
      draft={draft}
      saving={saving}
      isNew={false}
      notices={isUnsaved && <DraftNotice onDiscard={() => draft.rebase(latest, latest.values)} />}
    />
  );
}

export function EditBookingScreen() {
  const [{ id }] = useParams('EditBooking');
  const query = useBooking(id);
  const slot = useDraftSlot({ editOf: id });
  if (slot === 'taken')
    return <DraftTaken title="Edit booking" onReopen={() => goInstead('EditBooking', { id })} />;
  if (query.data) return slot ? <EditBooking key={id} booking={query.data} slot={slot} /> : <Loading />;
  return (
    <Screen title="Edit booking">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
