import { placeInput, type Booking } from '@ambufleet/core/api/bookingRecord';
import type { Spare } from '@ambufleet/core/api/candidates';
import type { Whereabouts } from '@ambufleet/core/api/mishaps';
import { tripsApi } from '@ambufleet/core/api/trips';
import { boardedAt, openHandover } from '@ambufleet/core/handover';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '../../data/queries/hooks';
import { usePatientWhereabouts } from '../../data/queries/mishaps';
import { useNow } from '../../platform/clock';
import { formatAgo } from '../../text/format';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { useZodForm } from '../../ui/useZodForm';
import { PlaceField } from '../place/PlaceField';
import { Candidates } from './Candidates';
import { useUndoOffer } from './useUndoOffer';

const changeInput = tripsApi.changeCrew.body
  .pick({ reason: true, offRoad: true })
  .extend({ handoverAt: placeInput.nullish() });

function PatientNotice({ booking, whereabouts }: { booking: Booking; whereabouts: Whereabouts }) {
  const now = useNow();
  const { place, fixAt, stale } = whereabouts;
  const { regNumber, driverName } = openHandover(booking) ?? booking;
  const age = fixAt && stale ? `, by its last fix ${formatAgo(fixAt, now)}` : '';
  return (
    <Notice
      tone={place && !stale ? 'blue' : 'amber'}
      title={`The patient is in ${regNumber}`}
      message={
        place
          ? `The relief is sent to ${place.address}${age}.`
          : `Its position is not known. Ask ${driverName} and enter it below, or the relief must call to find out.`
      }
    />
  );
}

/** Hands a trip that is under way to another crew. One tap on a vehicle does it. */
export function CrewChange({
  booking,
  onChanged,
}: {
  booking: Booking;
  onChanged: (booking: Booking) => void;
}) {
  const { id, regNumber } = booking;
  const aboard = boardedAt(booking) !== null;
  // A patient is moved out of a vehicle because it has broken down. Otherwise a silent phone is as likely.
  const { control, getValues, handleSubmit } = useZodForm(changeInput, {
    reason: '',
    offRoad: aboard && !openHandover(booking),
  });
  const handoverAt = useWatch({ control, name: 'handoverAt' });
  const whereabouts = usePatientWhereabouts(id, aboard).data;
  const [{ assignmentId, vehicleId: relieved }] = useState(booking);
  const offerUndo = useUndoOffer();
  const write = useWrite(tripsApi.changeCrew, {
    onSuccess(changed) {
      offerUndo(changed, { former: { formerVehicleId: relieved, backOnRoad: getValues('offRoad') } });
      onChanged(changed);
    },
  });
  if (assignmentId !== booking.assignmentId || relieved !== booking.vehicleId) {
    const message = `The crew has just been changed. ${regNumber} with ${booking.driverName} has the trip.`;
    return <Notice tone="amber" message={message} />;
  }

  function choose({ vehicleId, type }: Spare, driverId: string | null) {
    const upgrade = type !== booking.vehicleType;
    void handleSubmit((change) =>
      write.mutate({ params: { id }, body: { ...change, vehicleId, driverId, upgrade, assignmentId } }),
    )();
  }

  return (
    <Column>
      <TextField
        control={control}
        name="reason"
        label="Reason for the change"
        placeholder="Breakdown, no answer…"
      />
      <SwitchField
        control={control}
        name="offRoad"
        label={`Take ${regNumber} off the road`}
        hint="It gets no calls until it is put back, from its card on the live map."
      />
      {aboard && whereabouts && !handoverAt && <PatientNotice booking={booking} whereabouts={whereabouts} />}
      {aboard && (
        <PlaceField
          control={control}
          name="handoverAt"
          withDirections
          withCarriageway
          label={whereabouts?.place ? 'Another handover place (optional)' : 'Handover place'}
          hint={handoverAt ? undefined : 'It counts once you choose it from the list.'}
          near={whereabouts?.place ?? booking.stops[0]}
        />
      )}
      <Candidates
        booking={booking}
        near={handoverAt}
        write={write}
        onChoose={(candidate) => choose(candidate, candidate.driverId)}
        onChooseSpare={choose}
      />
    </Column>
  );
}
