import { placeInput } from '@ambufleet/core/api/bookingRecord';
import { savedPlaceInput, savedPlacesApi, type SavedPlace } from '@ambufleet/core/api/places';
import { useWatch } from 'react-hook-form';
import { directionsWith, unnamedPin, type ChosenPlace } from '../../../components/place/chosenPlace';
import { PinMap } from '../../../components/place/PinMap';
import { PlaceField } from '../../../components/place/PlaceField';
import { useEdit } from '../../../components/records/useEdit';
import { useWrite } from '../../../data/queries/hooks';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { FormDialog } from '../../../ui/FormDialog';
import { TextField } from '../../../ui/TextField';
import { toast, toastError } from '../../../ui/toast';
import { useZodForm } from '../../../ui/useZodForm';

const schema = savedPlaceInput.pick({ name: true, directions: true }).extend({ place: placeInput });
const MAX_AREA_LENGTH = 170;

interface SavedPlaceDialogProps {
  /** The place being changed. */
  saved?: SavedPlace;
  /** What a new one starts from. */
  start?: { place: ChosenPlace; directions: string };
  onClose: () => void;
}

export function SavedPlaceDialog({ saved, start, onClose }: SavedPlaceDialogProps) {
  const form = useZodForm(schema, {
    name: saved?.name ?? start?.place.address.split(', ')[0] ?? '',
    directions: saved?.directions ?? start?.directions ?? '',
    place: saved
      ? { ...unnamedPin(saved), approximate: saved.approximate, ...(saved.area && { address: saved.area }) }
      : start?.place,
  });
  const { control } = form;
  const place = useWatch({ control, name: 'place' });
  const create = useWrite(savedPlacesApi.create);
  const update = useWrite(savedPlacesApi.update);
  const edit = useEdit(saved);
  const remove = useWrite(savedPlacesApi.remove, { onSuccess: onClose, onError: toastError });

  async function askToDelete({ id, name }: SavedPlace): Promise<void> {
    const message = 'Bookings that used it keep their address.';
    if (await confirm({ title: `Delete ${name}?`, message, action: 'Delete' }))
      remove.mutate({ params: { id } });
  }

  return (
    <FormDialog
      title={saved ? 'Edit saved place' : 'Save a place'}
      description="It comes first when anyone at the desk searches for it."
      form={form}
      onClose={onClose}
      extraAction={saved && <Button kind="danger" label="Delete" onPress={() => askToDelete(saved)} />}
      onSave={async ({ name, directions, place: { address, lat, lon, approximate = false } }) => {
        const area = address.split(', ').filter((part) => !name.includes(part));
        const values = {
          name,
          directions,
          lat,
          lon,
          approximate,
          area: area.join(', ').slice(0, MAX_AREA_LENGTH),
        };
        await (saved
          ? edit.save(values, (body) => update.mutateAsync({ params: { id: saved.id }, body }))
          : create.mutateAsync({ body: values }));
        toast(`${name} saved`);
      }}
    >
      <TextField control={control} name="name" label="Name" placeholder="City Hospital, emergency gate" />
      <PlaceField
        control={control}
        name="place"
        label="Where"
        hint="Then drag the pin to the very gate."
        onFound={(found) => form.setValue('directions', directionsWith(form.getValues('directions'), found))}
      />
      <PinMap
        place={place}
        onMove={(moved) => form.setValue('place', moved, { shouldDirty: true, shouldValidate: true })}
      />
      <TextField control={control} name="directions" label="Directions for the driver" />
    </FormDialog>
  );
}
