import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { useBooking } from '../../data/queries/bookings';
import { useProfile } from '../../data/session/useProfile';
import { goInstead, useParams } from '../../navigation/go';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BookingForm } from './BookingForm';
import { useDraftSlot, type DraftSlot } from './draft';
import { DraftNotice } from './DraftNotice';
import { useSaving } from './saving/useSaving';
import { useBookingForm } from './useBookingForm';
import { useEarlierPatient } from './useEarlierPatient';
import { blankValues, bookingAgain, returnTrip, type FormValues } from './values';

interface NewBookingProps {
  title: string;
  start: FormValues;
  slot: DraftSlot;
  /** The patient comes from an earlier booking. */
  isCopy: boolean;
}

function NewBooking({ title, start, slot, isCopy }: NewBookingProps) {
  const [initial] = useState(start);
  const draft = useBookingForm(slot, initial);
  const saving = useSaving(draft, ({ id }) => goInstead('BookingSaved', { id }));
  const fillFrom = useEarlierPatient(draft.form, initial);

  function discard(): void {
    draft.rebase(undefined, initial);
    setTimeout(() => draft.form.setFocus('patientPhone'));
  }

  return (
    <BookingForm
      title={title}
      draft={draft}
      saving={saving}
      isNew
      notices={draft.isRestored && !draft.notes.base && <DraftNotice onDiscard={discard} />}
      onPatient={isCopy || draft.notes.base ? undefined : fillFrom}
    />
  );
}

export function NewBookingScreen() {
  const [{ hospitalId, copyOf, returnOf }] = useParams('NewBooking');
  const { user } = useProfile();
  const earlierId = returnOf ?? copyOf;
  const earlier = useBooking(earlierId);
  const title = returnOf ? 'Return trip' : copyOf ? 'Book again' : 'New booking';
  const purpose = `${title} ${earlierId ?? hospitalId ?? ''}`;
  const slot = useDraftSlot(purpose);

  if (!slot) return <Loading />;
  if (earlierId && !earlier.data) {
    return (
      <Screen title={title}>
        <QueryView query={earlier}>{() => null}</QueryView>
      </Screen>
    );
  }
  const start = earlier.data
    ? (returnOf ? returnTrip : bookingAgain)(earlier.data)
    : blankValues(user.hospitalId ?? hospitalId ?? null);
  return <NewBooking key={purpose} title={title} start={start} slot={slot} isCopy={!!earlierId} />;
}
