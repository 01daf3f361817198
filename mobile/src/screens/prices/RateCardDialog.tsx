import { cardName, rateCardInput, rateCardsApi, type RateCard } from '@ambufleet/core/api/rateCards';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { RecordDialog } from '../../components/records/RecordDialog';
import type { EditorProps } from '../../components/records/useEditor';
import { useHospitalOptions } from '../../data/queries/hospitals';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { Grid } from '../../ui/Grid';
import { NumberField } from '../../ui/NumberField';
import { optionsOf } from '../../ui/option';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { Row } from '../../ui/Stack';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { useZodForm } from '../../ui/useZodForm';
import { SampleTrips } from './SampleTrips';

type CardControl = Control<z.input<typeof rateCardInput>, unknown, z.output<typeof rateCardInput>>;

interface RateCardDialogProps extends EditorProps<RateCard> {
  /** The other cards for a type and customer: the default, then by name. */
  rivalsOf: (card: Pick<Partial<RateCard>, 'id' | 'vehicleType' | 'hospitalId'>) => RateCard[];
}

const KEPT = 'Bookings already made keep their fare.';
const USUAL_NIGHT = { from: '22:00', to: '06:00', percent: 20 };

function FurtherRules({ control }: { control: CardControl }) {
  const { field: night } = useController({ control, name: 'night' });
  return (
    <>
      <Grid least={160}>
        <NumberField
          control={control}
          name="returnPercent"
          label="Return km"
          unit="%"
          hint="Of the further km. 100 counts them both ways."
        />
        <NumberField
          control={control}
          name="freeWaitingMinutes"
          label="Free waiting"
          unit="min"
          inputMode="numeric"
          hint="For the whole trip."
        />
      </Grid>
      <Toggle
        label="Night charge"
        hint="On the base fare and distance, by the booked time."
        value={!!night.value}
        onChange={(isOn) => night.onChange(isOn ? { ...USUAL_NIGHT } : null)}
      />
      {!!night.value && (
        <Grid least={130}>
          <DateTimeField control={control} name="night.from" label="Night starts" mode="time" />
          <DateTimeField control={control} name="night.to" label="Night ends" mode="time" />
          <NumberField control={control} name="night.percent" label="Night adds" unit="%" />
        </Grid>
      )}
    </>
  );
}

export function RateCardDialog({ record, rivalsOf, onClose }: RateCardDialogProps) {
  const form = useZodForm(
    rateCardInput,
    record ?? { vehicleType: 'BLS', hospitalId: null, waitingPerMin: 0, isDefault: false },
  );
  const { control } = form;
  const typed = useWatch({ control });
  const hospitals = useHospitalOptions(record?.hospitalId);
  const [hasRules, setHasRules] = useState(
    !!(record?.returnPercent || record?.night || record?.freeWaitingMinutes),
  );
  const [rival] = rivalsOf({ id: record?.id, vehicleType: typed.vehicleType, hospitalId: typed.hospitalId });
  const [heir] = record?.isDefault ? rivalsOf(record) : [];
  return (
    <RecordDialog
      noun="rate card"
      description={record && KEPT}
      calls={rateCardsApi}
      record={record}
      form={form}
      onClose={onClose}
      ifDeleted={heir ? `${KEPT} “${cardName(heir)}” becomes the default.` : KEPT}
    >
      <SelectField
        pills
        control={control}
        name="vehicleType"
        label="Vehicle type"
        options={optionsOf(VEHICLE_TYPE_NAMES)}
      />
      <Grid least={160}>
        <SelectField
          control={control}
          name="hospitalId"
          label="Applies to"
          none="Everyone"
          options={hospitals}
        />
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder={rival ? 'Outstation, State cap…' : 'Standard'}
        />
      </Grid>
      {rival?.isDefault && !record?.isDefault && (
        <SwitchField
          control={control}
          name="isDefault"
          label="Make it the default"
          hint={`In place of “${cardName(rival)}”. Any other card is chosen on the booking form.`}
        />
      )}
      <Grid least={160}>
        <RupeeField control={control} name="baseFare" label="Base fare" />
        <NumberField control={control} name="includedKm" label="Included distance" unit="km" />
        <RupeeField control={control} name="perKm" label="Each further km" />
        <RupeeField control={control} name="waitingPerMin" label="Each minute’s wait" />
      </Grid>
      {hasRules ? (
        <FurtherRules control={control} />
      ) : (
        <Row>
          <Button
            size="small"
            kind="secondary"
            icon={Plus}
            label="Return km, night, free waiting"
            onPress={() => setHasRules(true)}
          />
        </Row>
      )}
      <SampleTrips typed={typed} />
    </RecordDialog>
  );
}
