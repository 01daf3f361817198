import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useUndoOffer } from '../../components/assign/useUndoOffer';
import { HospitalOffNotice } from '../../components/bookings/HospitalOffNotice';
import { QueryView } from '../../components/QueryView';
import { useBooking } from '../../data/queries/bookings';
import { useProfile } from '../../data/session/useProfile';
import { goInstead, useParams } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { toast } from '../../ui/toast';
import { useShortcut } from '../../ui/useShortcut';
import { BookingForm } from './BookingForm';
import { isKept, useDraftSlot, type DraftSlot } from './draft';
import { DraftNotice } from './DraftNotice';
import { DraftTaken } from './DraftTaken';
import { HeldCalls } from './HeldCalls';
import { changesBetween } from './saving/changes';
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
  const offerUndo = useUndoOffer();
  const saving = useSaving(draft, (saved, isStored) => {
    goInstead('BookingSaved', { id: saved.id });
    if (isStored && saved.status === 'dispatched') offerUndo(saved);
  });
  const fillFrom = useEarlierPatient(draft.form, initial);

  function discard(): void {
    draft.rebase(undefined, initial);
    setTimeout(() => draft.form.setFocus('patientPhone'));
  }

  async function hold(): Promise<void> {
    if (saving.isSending) return;
    if (!isCopy && changesBetween(initial, draft.form.getValues()).length === 0)
      return toast('There is nothing to hold yet.');
    await draft.hold();
    if (await isKept(slot)) goInstead('NewBooking');
    else toast('This device cannot keep the call. Save it instead.', { trouble: true });
  }
  useShortcut('alt+h', hold);

  return (
    <BookingForm
      title={title}
      draft={draft}
      saving={saving}
      isNew
      actions={<Button size="small" kind="secondary" icon={Pause} label="Hold" onPress={hold} />}
      above={
        <>
          <HospitalOffNotice />
          <HeldCalls slot={slot} />
        </>
      }
      notices={draft.isRestored && !draft.notes.base && <DraftNotice onDiscard={discard} />}
      onPatient={isCopy || draft.notes.base ? undefined : fillFrom}
    />
  );
}

export function NewBookingScreen() {
  const [{ hospitalId, copyOf, returnOf, draft }, setParams] = useParams('NewBooking');
  const { user } = useProfile();
  const earlierId = returnOf ?? copyOf;
  const earlier = useBooking(earlierId);
  const title = returnOf ? 'Return trip' : copyOf ? 'Book again' : 'New booking';
  // The address names the draft, so that a reload brings back this call and no other.
  const slot = useDraftSlot({ id: draft, onKept: (id) => setParams({ draft: id }) });

  if (!slot) return <Loading />;
  if (slot === 'taken') return <DraftTaken title={title} onReopen={() => goInstead('NewBooking')} />;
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
  return <NewBooking title={title} start={start} slot={slot} isCopy={!!earlierId} />;
}
