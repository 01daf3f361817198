import {
  VEHICLE_TYPE_NAMES,
  vehicleInput,
  vehiclesApi,
  type Vehicle,
  type VehicleType,
} from '@ambufleet/core/api/vehicles';
import { USUALLY_CARRIED } from '@ambufleet/core/equipment';
import { isUsualPlate, plateKey } from '@ambufleet/core/plate';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { NeedsField } from '../../components/bookings/NeedsField';
import { PlaceField } from '../../components/place/PlaceField';
import { RecordDialog } from '../../components/records/RecordDialog';
import type { EditorProps } from '../../components/records/useEditor';
import { optionsOf } from '../../ui/option';
import { SelectField } from '../../ui/SelectField';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { useDebounced } from '../../ui/useDebounced';
import { useZodForm } from '../../ui/useZodForm';

export function VehicleDialog({ record, onClose }: EditorProps<Vehicle>) {
  const { regNumber = '', type = 'BLS', gpsDeviceId, homeStand = null, maintenance = false } = record ?? {};
  const form = useZodForm(vehicleInput, {
    regNumber,
    type,
    carries: record?.carries ?? USUALLY_CARRIED[type],
    gpsDeviceId: gpsDeviceId ?? '',
    homeStand,
    maintenance,
  });
  const { control } = form;
  const plate = useDebounced(useWatch({ control, name: 'regNumber' }), 800);
  const unusual = plateKey(plate) !== '' && !isUsualPlate(plate);

  // A list that nobody has changed follows the type.
  const chosenType = useWatch({ control, name: 'type' }) as VehicleType;
  const listedType = useRef(type);
  useEffect(() => {
    if (chosenType === listedType.current) return;
    if (String(form.getValues('carries')) === String(USUALLY_CARRIED[listedType.current]))
      form.setValue('carries', USUALLY_CARRIED[chosenType], { shouldDirty: true });
    listedType.current = chosenType;
  }, [chosenType, form]);

  return (
    <RecordDialog
      noun="vehicle"
      calls={vehiclesApi}
      record={record}
      form={form}
      onClose={onClose}
      ifDeleted="It leaves the fleet and the map. Its past trips stay in reports."
    >
      <TextField
        control={control}
        name="regNumber"
        label="Registration"
        hint={
          unusual
            ? 'This is not a usual Indian plate. Check it; it can still be saved.'
            : 'Such as RJ 14 PA 1234.'
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField pills control={control} name="type" label="Type" options={optionsOf(VEHICLE_TYPE_NAMES)} />
      <TextField
        control={control}
        name="gpsDeviceId"
        label="GPS device ID (optional)"
        hint="The ID that its tracker sends, often the IMEI. Without one, the driver’s phone is used."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PlaceField
        optional
        control={control}
        name="homeStand"
        label="Home stand (optional)"
        hint="Where it is assumed to wait when no tracker or phone is reporting."
      />
      <NeedsField
        control={control}
        name="carries"
        label="Carries"
        hint="It starts as what is usual for the type. It is flagged for a patient who needs anything else."
        foldedAs="List what it carries"
      />
      {record && (
        <SwitchField
          control={control}
          name="maintenance"
          label="In maintenance"
          hint="It is not offered for trips."
        />
      )}
    </RecordDialog>
  );
}
