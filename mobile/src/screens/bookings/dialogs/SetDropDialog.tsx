import { diversionInput, tripsApi, type DiversionInput } from '@ambufleet/core/api/trips';
import { dropOf } from '@ambufleet/core/stops';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FareChange } from '../../../components/bookings/FareChange';
import { PlaceField } from '../../../components/place/PlaceField';
import { useWrite } from '../../../data/queries/hooks';
import { useDropPreview, usePatientWhereabouts } from '../../../data/queries/mishaps';
import { messageOf } from '../../../text/format';
import { FormDialog } from '../../../ui/FormDialog';
import { Notice } from '../../../ui/Notice';
import { NumberField } from '../../../ui/NumberField';
import { Text } from '../../../ui/Text';
import { toast } from '../../../ui/toast';
import { useZodForm } from '../../../ui/useZodForm';
import type { BookingDialogProps } from './props';

const dropInput = diversionInput.pick({ drop: true, manualKm: true });

/** Gives an emergency its drop. Hospitals are offered from where the patient is now. */
export function SetDropDialog({ booking, onClose }: BookingDialogProps) {
  const { id, stops, pickedUpAt, driverName } = booking;
  const form = useZodForm(dropInput, {});
  const { control } = form;
  const wanted: DiversionInput | null = dropInput.safeParse(useWatch({ control })).data ?? null;
  const { data: preview, error } = useDropPreview(id, wanted);
  const write = useWrite(tripsApi.changeDrop, { onSuccess: () => toast('Drop set') });

  // Held from the first answer, so that the list does not reorder under the hand as the vehicle drives on.
  const whereabouts = usePatientWhereabouts(id, pickedUpAt !== null);
  const [from, setFrom] = useState(pickedUpAt ? undefined : stops.at(-1));
  if (!from && whereabouts.isFetchedAfterMount) {
    const { place, stale } = whereabouts.data ?? {};
    setFrom({ ...stops.at(-1)!, ...(!stale && place) });
  }

  const isQuoted = !!wanted && !!preview;
  useEffect(() => {
    if (isQuoted) form.clearErrors('root');
  }, [form, isQuoted]);

  async function save(drop: DiversionInput) {
    const theirs = dropOf(stops);
    if (theirs) throw new Error(`It has just been set to ${theirs.address}. To alter that, use Change drop.`);
    if (!preview) throw error ?? new Error('The fare is on its way. Check it, then save.');
    await write.mutateAsync({ params: { id }, body: { ...drop, expectedFare: preview.fare } });
  }

  return (
    <FormDialog
      title="Set the drop"
      description={driverName ? `${driverName} is told at once.` : undefined}
      form={form}
      saveLabel="Set drop"
      onSave={save}
      onClose={onClose}
    >
      <PlaceField
        control={control}
        name="drop"
        label="Drop"
        near={from}
        hospitalsNear={from}
        offersUsualDrops
        withDirections
      />
      {wanted && preview && <FareChange preview={preview} />}
      {wanted && !preview && !error && <Text tone="muted">Working out the fare…</Text>}
      {wanted && !preview && error && <Notice tone="red" title="No fare" message={messageOf(error)} />}
      <NumberField
        control={control}
        name="manualKm"
        label="Distance (optional)"
        unit="km"
        hint="From the first pickup. Leave it blank to measure by road."
      />
    </FormDialog>
  );
}
