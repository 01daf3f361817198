import { placeInput, type Booking } from '@ambufleet/core/api/bookingRecord';
import { ApiError } from '@ambufleet/core/api/client';
import { requiredText } from '@ambufleet/core/api/fields';
import { diversionInput, tripsApi, type DiversionInput } from '@ambufleet/core/api/trips';
import { roundKm, type Point } from '@ambufleet/core/geo';
import { isBoundForDrop } from '@ambufleet/core/nextStop';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FareChange } from '../../../components/bookings/FareChange';
import { PlaceField } from '../../../components/place/PlaceField';
import { useWrite } from '../../../data/queries/hooks';
import { useDropPreview, usePatientWhereabouts } from '../../../data/queries/mishaps';
import { messageOf } from '../../../text/format';
import { FormDialog } from '../../../ui/FormDialog';
import { Notice } from '../../../ui/Notice';
import { NumberField } from '../../../ui/NumberField';
import { SelectField } from '../../../ui/SelectField';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { useZodForm } from '../../../ui/useZodForm';
import type { BookingDialogProps } from './props';

const changeInput = tripsApi.changeDrop.body.pick({ drop: true, manualKm: true }).extend({
  reason: requiredText(500),
  /** `asRecorded` leaves it to the tracker and the stops. */
  turn: z.enum(['asRecorded', 'pickup', 'drop', 'elsewhere']),
  elsewhere: placeInput.nullish(),
});
type Change = z.input<typeof changeInput>;

const NO_TURN = {
  code: 'invalid',
  field: 'turn',
  message: 'Say where the vehicle turned, or type the distance.',
};

function turnOf({ stops }: Booking, { turn, elsewhere }: Change): Point | null | undefined {
  return { asRecorded: null, pickup: stops.at(-2), drop: stops.at(-1), elsewhere }[turn];
}

/** Null until the form holds enough to quote. */
function toDiversion(booking: Booking, change: Change, isUntracked: boolean): DiversionInput | null {
  const turnedAt = turnOf(booking, change);
  const isTurnWanted = change.turn === 'elsewhere' || isUntracked;
  if (isTurnWanted && !turnedAt && !change.manualKm) return null;
  return diversionInput.safeParse({ ...change, turnedAt }).data ?? null;
}

export function ChangeDropDialog({ booking, onClose }: BookingDialogProps) {
  const { id, stops, status, regNumber } = booking;
  const form = useZodForm(changeInput, { reason: '', turn: 'asRecorded' });
  const { control } = form;
  const change = useWatch({ control }) as Change;
  const turns = isBoundForDrop(booking);
  const whereabouts = usePatientWhereabouts(id, turns).data;
  const isUntracked = turns && !!whereabouts && (!whereabouts.place || whereabouts.stale);
  const diversion = toDiversion(booking, change, isUntracked);
  const { data: preview, error } = useDropPreview(id, diversion);
  const write = useWrite(tripsApi.changeDrop, { onSuccess: () => toast('Drop changed') });

  const isQuoted = !!diversion && !!preview;
  useEffect(() => {
    if (isQuoted) form.clearErrors(['root', 'turn']);
  }, [form, isQuoted]);

  async function save({ reason }: z.output<typeof changeInput>) {
    if (!diversion) throw new ApiError(422, NO_TURN);
    if (!preview) throw error ?? new Error('The new fare is on its way. Check it, then save.');
    // The turn that was priced is the one stored, though the vehicle has driven on.
    const body = { ...diversion, turnedAt: preview.turnedAt, expectedFare: preview.fare, reason };
    await write.mutateAsync({ params: { id }, body });
  }

  const asRecorded = { value: 'asRecorded', label: turns ? 'Where it is now' : 'It has pickups to make' };
  const turnOptions = [
    ...(isUntracked ? [] : [asRecorded]),
    { value: 'pickup', label: 'At the pickup' },
    { value: 'drop', label: 'At the old drop' },
    { value: 'elsewhere', label: 'Somewhere else' },
  ];
  return (
    <FormDialog
      title="Change the drop"
      description={`It is ${stops.at(-1)?.address} now. The driver is told of the change.`}
      form={form}
      saveLabel="Change drop"
      onSave={save}
      onClose={onClose}
    >
      <PlaceField control={control} name="drop" label="New drop" withDirections near={stops.at(-1)} />
      {(turns || status === 'picked_up') && (
        <SelectField
          pills
          control={control}
          name="turn"
          label="Where the vehicle turns"
          hint={isUntracked ? `${regNumber} has no recent GPS position, so ask the driver.` : undefined}
          options={turnOptions}
        />
      )}
      {change.turn === 'elsewhere' && (
        <PlaceField control={control} name="elsewhere" label="Place of the turn" near={stops.at(-1)} />
      )}
      {diversion && preview && (
        <FareChange
          preview={preview}
          note={
            preview.drivenKm !== null && preview.routeKm !== null
              ? `${preview.drivenKm} km to the turn, then ${roundKm(preview.routeKm - preview.drivenKm)} km.`
              : null
          }
        />
      )}
      {diversion && !preview && !error && <Text tone="muted">Working out the new fare…</Text>}
      {diversion && !preview && error && <Notice tone="red" title="No new fare" message={messageOf(error)} />}
      <TextField control={control} name="reason" label="Reason" />
      <NumberField
        control={control}
        name="manualKm"
        label="Distance (optional)"
        unit="km"
        hint="Of the whole trip, with the part already driven. Leave it blank to measure by road."
      />
    </FormDialog>
  );
}
