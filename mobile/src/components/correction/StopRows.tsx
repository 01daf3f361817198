import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { MAX_STOPS } from '@ambufleet/core/api/routing';
import { countReached, hasBoarded } from '@ambufleet/core/stopIdentity';
import { pickupsOf } from '@ambufleet/core/stops';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { directionsWith } from '../place/chosenPlace';
import { PlaceField } from '../place/PlaceField';
import type { CorrectionForm, Values } from './values';

type StopRow = Values['stops'][number];
/** The form refuses to save it until a place is chosen. */
const NEW_PICKUP = { kind: 'pickup', place: null as never, directions: '', boards: false } satisfies StopRow;

/** The trip's stops. Those that the vehicle has reached are shown, and those ahead can be changed. */
export function StopRows({ form, booking }: { form: CorrectionForm; booking: Booking }) {
  const { control } = form;
  const { fields, insert, remove, swap } = useFieldArray({ control, name: 'stops' });
  const stops = useWatch({ control, name: 'stops' });
  const reached = countReached(booking);
  const pickups = pickupsOf(fields).length;
  const choosesBoarding = pickups > 1 && !hasBoarded(booking);

  const boardAt = (at: number) =>
    fields.forEach((_, index) => form.setValue(`stops.${index}.boards`, index === at));

  return (
    <Column>
      {fields.map(({ id, kind }, index) => {
        const label = kind === 'drop' ? 'Drop' : pickups > 1 ? `Pickup ${index + 1}` : 'Pickup';
        const { place, boards = false } = stops[index] ?? {};
        const isAhead = index >= reached;
        const mayBoard = choosesBoarding && kind === 'pickup' && (isAhead || !booking.stops[index]?.leftAt);
        const mayRemove = isAhead && kind === 'pickup' && !boards;
        const mayRise = index > reached && kind === 'pickup';
        return (
          <Card key={id}>
            {isAhead ? (
              <>
                <PlaceField
                  control={control}
                  name={`stops.${index}.place`}
                  label={label}
                  near={booking.stops[0]}
                  withCarriageway={kind === 'pickup' || !!place?.carriageway}
                  onFound={(found) =>
                    form.setValue(
                      `stops.${index}.directions`,
                      directionsWith(stops[index]?.directions, found),
                    )
                  }
                />
                <TextField
                  control={control}
                  name={`stops.${index}.directions`}
                  label={`Directions to ${label.toLowerCase()}`}
                  placeholder="Optional"
                  maxLength={500}
                />
              </>
            ) : (
              <Column gap="none">
                <Text variant="caption">{`${label} · already reached`}</Text>
                <Text>{place?.address}</Text>
              </Column>
            )}
            {(mayBoard || mayRemove || mayRise) && (
              <Row>
                <Row grow>
                  {mayBoard && (
                    <Chip label="Patient boards here" selected={boards} onPress={() => boardAt(index)} />
                  )}
                </Row>
                {mayRise && (
                  <IconButton
                    icon={ArrowUp}
                    label={`Make ${label.toLowerCase()} earlier`}
                    onPress={() => swap(index, index - 1)}
                  />
                )}
                {mayRemove && (
                  <IconButton
                    icon={Trash}
                    label={`Remove ${label.toLowerCase()}`}
                    onPress={() => remove(index)}
                  />
                )}
              </Row>
            )}
          </Card>
        );
      })}
      {pickups < MAX_STOPS - 1 && reached <= pickups && (
        <Button
          size="small"
          kind="secondary"
          icon={Plus}
          label="Add a pickup"
          onPress={() => insert(pickups, NEW_PICKUP)}
        />
      )}
    </Column>
  );
}
