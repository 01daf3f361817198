import type { EarlierPatient } from '@ambufleet/core/api/intake';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { QueryView } from '../../components/QueryView';
import { useBooking } from '../../data/queries/bookings';
import { useProfile } from '../../data/session/useProfile';
import { goInstead, useParams } from '../../navigation/go';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BookingForm } from './BookingForm';
import { useDraftSlot, type DraftSlot } from './draft';
import { DraftNotice } from './DraftNotice';
import { useBookingForm } from './useBookingForm';
import { useCreateBooking } from './useCreateBooking';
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
  const state = useBookingForm(initial, slot);
  const { form } = state;
  const book = useCreateBooking(state);
  const isRepeat = useWatch({ control: form.control, name: 'when' }) === 'repeat';

  /** What this call has already given wins over what the last one gave. */
  function fillFrom(patient: EarlierPatient): void {
    const { when, scheduledAt, weekdays, until, condition, hospitalId, stops } = form.getValues();
    const earlier = bookingAgain(patient);
    form.reset({
      ...{ ...earlier, when, scheduledAt, weekdays, until },
      condition: condition || earlier.condition,
      hospitalId: hospitalId ?? earlier.hospitalId,
      stops: stops.some(({ place }) => place) ? stops : earlier.stops,
    });
  }

  return (
    <BookingForm
      title={title}
      form={form}
      saveLabel={isRepeat ? 'Save bookings' : 'Save booking'}
      notices={
        state.isRestored && (
          <DraftNotice
            onDiscard={() => {
              state.startOver(initial);
              setTimeout(() => form.setFocus('patientPhone'));
            }}
          />
        )
      }
      onPatient={isCopy ? undefined : fillFrom}
      onSave={async (submission) => {
        const { id } = await book(submission);
        state.finish();
        goInstead('BookingSaved', { id });
      }}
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
