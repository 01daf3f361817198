import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { QueryView } from '../../components/QueryView';
import { useBooking } from '../../data/queries/bookings';
import { useWrite } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { goBack, useParams } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/Loading';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { toast } from '../../ui/toast';
import { BookingForm } from './BookingForm';
import { useDraftSlot, type DraftSlot } from './draft';
import { DraftNotice } from './DraftNotice';
import type { BookingFormState, Submission } from './formSchema';
import { compareEdits } from './otherEdits';
import { useBookingForm } from './useBookingForm';
import { valuesOf, type FormValues } from './values';

interface OtherEditProps {
  form: BookingFormState;
  base: FormValues;
  theirs: FormValues;
  onSettled: (merged: FormValues) => void;
}

function OtherEdit({ form, base, theirs, onSettled }: OtherEditProps) {
  const mine = useWatch({ control: form.control }) as FormValues;
  const { lines, clashes, merge } = compareEdits(base, mine, theirs);
  const choice = (label: string, onClash: 'mine' | 'theirs') => (
    <Button size="small" kind="secondary" label={label} onPress={() => onSettled(merge(onClash))} />
  );
  return (
    <Notice
      tone="amber"
      title="Someone else has changed this booking"
      message={
        [...lines, ...(clashes.length > 0 ? [`You both changed: ${clashes.join(', ')}.`] : [])].join('\n') ||
        'Nothing in this form is affected.'
      }
      action={
        <Row wrap>
          {choice(clashes.length > 0 ? 'Take theirs' : 'Take their changes', 'theirs')}
          {clashes.length > 0 && choice('Keep mine', 'mine')}
        </Row>
      }
    />
  );
}

function EditBooking({ booking, slot }: { booking: Booking; slot: DraftSlot }) {
  const latest = { version: booking.version, values: valuesOf(booking) };
  const [base, setBase] = useState(slot.found?.base ?? latest);
  const state = useBookingForm(base.values, slot, { base });
  const update = useWrite(bookingsApi.update);
  const isCoordinator = useProfile().user.role === 'hospital';

  function rebase(values: FormValues): void {
    setBase(latest);
    state.startOver(latest.values, { base: latest });
    state.form.reset(values);
  }

  async function save({ booking: fields }: Submission): Promise<void> {
    // "Now" for a booking that was always for now is the time that it was made, not the time of this edit.
    const keepsTime = fields.scheduledAt === null && base.values.when === 'now';
    const body = {
      ...fields,
      ...(keepsTime && { scheduledAt: undefined }),
      ...(isCoordinator && { manualKm: undefined }),
      version: base.version,
    };
    await update.mutateAsync({ params: { id: booking.id }, body });
    state.finish();
    toast(`${booking.number} updated`);
    goBack();
  }

  let notice = state.isRestored && <DraftNotice onDiscard={() => rebase(latest.values)} />;
  if (booking.status !== 'pending') {
    const message = `${booking.number} is now ${STATUS_NAMES[booking.status]}. Only a Pending booking can be edited.`;
    notice = <Notice tone="amber" message={message} />;
  } else if (booking.version > base.version && !update.isPending && !update.isSuccess) {
    notice = <OtherEdit form={state.form} base={base.values} theirs={latest.values} onSettled={rebase} />;
  }

  return (
    <BookingForm
      title={`Edit ${booking.number}`}
      form={state.form}
      booking={booking}
      saveLabel="Save changes"
      notices={notice}
      onSave={save}
    />
  );
}

export function EditBookingScreen() {
  const [{ id }] = useParams('EditBooking');
  const query = useBooking(id);
  const slot = useDraftSlot(`Edit ${id}`);
  if (query.data) return slot ? <EditBooking key={id} booking={query.data} slot={slot} /> : <Loading />;
  return (
    <Screen title="Edit booking">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
