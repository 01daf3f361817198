import { placeInput } from '@ambufleet/core/api/bookingRecord';
import { historyImportsApi, isPlaced, type NamedPlace } from '@ambufleet/core/api/historyImports';
import type { Point } from '@ambufleet/core/geo';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { PinMap } from '../../components/place/PinMap';
import { PlaceField } from '../../components/place/PlaceField';
import { useWrite } from '../../data/queries/hooks';
import { countOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { FormDialog } from '../../ui/FormDialog';
import { toastError } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';

const schema = z.object({ place: placeInput });

interface PinNameDialogProps {
  named: NamedPlace;
  onPinned: () => void;
  onClose: () => void;
}

export function PinNameDialog({ named, onPinned, onClose }: PinNameDialogProps) {
  const { name, rows, state, matches } = named;
  const form = useZodForm(schema, { place: isPlaced(named) ? matches[0] : undefined });
  const place: (Point & { address: string }) | null | undefined = useWatch({
    control: form.control,
    name: 'place',
  });
  const pin = useWrite(historyImportsApi.pin, { onSuccess: onPinned });
  const save = (point: Point | null) => pin.mutateAsync({ body: { name, place: point } });

  return (
    <FormDialog
      title={`Where is “${name}”?`}
      description={`It is in ${countOf(rows, 'row')}. Later files will use the same spot, which need only be right to half a km.`}
      form={form}
      saveLabel="Pin it"
      onClose={onClose}
      onSave={({ place: { lat, lon } }) => save({ lat, lon })}
      extraAction={
        state === 'pinned' && (
          <Button kind="danger" label="Forget the pin" onPress={() => save(null).then(onClose, toastError)} />
        )
      }
    >
      {state === 'doubtful' && (
        <Card flush>
          {matches.map((match) => (
            <ChoiceRow
              key={`${match.lat} ${match.lon}`}
              icon={MapPin}
              title={match.address}
              detail=""
              highlighted={place?.lat === match.lat && place.lon === match.lon}
              onPress={() => form.setValue('place', match, { shouldValidate: true })}
            />
          ))}
        </Card>
      )}
      <PlaceField control={form.control} name="place" label="Where" hint="Or tap the map." />
      <PinMap
        place={place}
        onMove={(moved) => form.setValue('place', moved, { shouldDirty: true, shouldValidate: true })}
      />
    </FormDialog>
  );
}
