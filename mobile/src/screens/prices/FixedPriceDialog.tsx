import { placeInput } from '@ambufleet/core/api/bookingRecord';
import {
  fixedPriceInput,
  fixedPricesApi,
  routeEnd,
  type FixedPrice,
  type RouteEnd,
} from '@ambufleet/core/api/fixedPrices';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { distanceKm } from '@ambufleet/core/geo';
import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { PlaceField } from '../../components/place/PlaceField';
import { RecordDialog } from '../../components/records/RecordDialog';
import type { EditorProps } from '../../components/records/useEditor';
import { Notice } from '../../ui/Notice';
import { NumberField } from '../../ui/NumberField';
import { optionsOf } from '../../ui/option';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { SwitchField } from '../../ui/SwitchField';
import { useZodForm } from '../../ui/useZodForm';

/** About a large city. */
const USUAL_RADIUS_KM = 25;
const KEPT = 'Bookings already made keep their fare.';

const typedEnd = z
  .object({ place: placeInput, radiusKm: routeEnd.shape.radiusKm })
  .transform(({ place: { address, lat, lon }, radiusKm }): RouteEnd => {
    return { lat, lon, name: (/^.*?\p{L}[^,]*/u.exec(address)?.[0] ?? address).slice(0, 100), radiusKm };
  });
const typedPrice = fixedPriceInput.extend({ origin: typedEnd, destination: typedEnd });

function asTyped(end?: RouteEnd) {
  return {
    place: end && { address: end.name, lat: end.lat, lon: end.lon },
    radiusKm: end?.radiusKm ?? USUAL_RADIUS_KM,
  };
}

const ENDS = [
  { name: 'origin', label: 'From', radius: 'Pickups within' },
  { name: 'destination', label: 'To', radius: 'Drop within' },
] as const;

export function FixedPriceDialog({ record, onClose }: EditorProps<FixedPrice>) {
  const form = useZodForm(typedPrice, {
    ...(record ?? { vehicleType: 'BLS', bothWays: true }),
    origin: asTyped(record?.origin),
    destination: asTyped(record?.destination),
  });
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['origin', 'destination'] }).map(
    (end) => typedEnd.safeParse(end).data,
  );
  return (
    <RecordDialog
      noun="fixed price"
      description={record ? KEPT : 'It is offered when a booking’s stops match. It needs no map.'}
      calls={fixedPricesApi}
      record={record}
      form={form}
      onClose={onClose}
      ifDeleted={KEPT}
    >
      {ENDS.map(({ name, label, radius }) => (
        <Fragment key={name}>
          <PlaceField control={control} name={`${name}.place`} label={label} />
          <NumberField control={control} name={`${name}.radiusKm`} label={radius} unit="km" />
        </Fragment>
      ))}
      {from && to && distanceKm(from, to) < from.radiusKm + to.radiusKm && (
        <Notice
          tone="amber"
          message="The two areas overlap, so very short trips would match too. Make them smaller."
        />
      )}
      <SwitchField control={control} name="bothWays" label="The same in the other direction" />
      <SelectField
        pills
        control={control}
        name="vehicleType"
        label="Vehicle type"
        options={optionsOf(VEHICLE_TYPE_NAMES)}
      />
      <RupeeField
        control={control}
        name="price"
        label="Price"
        hint="By day or night. Extras, waiting, tolls and parking come on top."
      />
    </RecordDialog>
  );
}
