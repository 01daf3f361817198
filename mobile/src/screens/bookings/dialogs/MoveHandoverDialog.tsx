import { placeInput } from '@ambufleet/core/api/bookingRecord';
import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { z } from 'zod';
import { directionsWith } from '../../../components/place/chosenPlace';
import { PlaceField } from '../../../components/place/PlaceField';
import { useWrite } from '../../../data/queries/hooks';
import { FormDialog } from '../../../ui/FormDialog';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { useZodForm } from '../../../ui/useZodForm';
import type { BookingDialogProps } from './props';

const moveInput = z.object({ place: placeInput, directions: placeInput.shape.directions });

export function MoveHandoverDialog({ booking: { id, handover, stops }, onClose }: BookingDialogProps) {
  const at = handover?.place ?? undefined;
  const form = useZodForm(moveInput, { place: at, directions: at?.directions ?? '' });
  const write = useWrite(mishapsApi.moveHandover, { onSuccess: () => toast('Handover place saved') });
  return (
    <FormDialog
      title="Where is the handover?"
      description="The relief is told, and Navigate leads there."
      form={form}
      onSave={({ place, directions }) =>
        write.mutateAsync({ params: { id }, body: { place: { ...place, directions } } })
      }
      onClose={onClose}
    >
      <PlaceField
        control={form.control}
        name="place"
        label="Handover place"
        near={at ?? stops[0]}
        withCarriageway
        onFound={(found) => form.setValue('directions', directionsWith(form.getValues('directions'), found))}
      />
      <TextField
        control={form.control}
        name="directions"
        label="Directions (optional)"
        placeholder="By the petrol pump, towards the city"
      />
    </FormDialog>
  );
}
