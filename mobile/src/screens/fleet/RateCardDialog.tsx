import { rateCardInput, rateCardsApi, type RateCard } from '@ambufleet/core/api/rateCards';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { computeFare } from '@ambufleet/core/fare';
import { formatRupees } from '@ambufleet/core/money';
import { useWatch } from 'react-hook-form';
import { RecordDialog } from '../../components/records/RecordDialog';
import type { EditorProps } from '../../components/records/useEditor';
import { useHospitalOptions } from '../../data/queries/hospitals';
import { Grid } from '../../ui/Grid';
import { Notice } from '../../ui/Notice';
import { NumberField } from '../../ui/NumberField';
import { optionsOf } from '../../ui/option';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { useZodForm } from '../../ui/useZodForm';

const EXAMPLE_KM = 25;

export function RateCardDialog({ record, onClose }: EditorProps<RateCard>) {
  const form = useZodForm(
    rateCardInput,
    record ?? { vehicleType: 'BLS', hospitalId: null, waitingPerMin: 0 },
  );
  const { control } = form;
  const rates = rateCardInput.safeParse(useWatch({ control })).data;
  const hospitals = useHospitalOptions(record?.hospitalId);
  return (
    <RecordDialog
      noun="rate card"
      description={record && 'Bookings already made keep their fare.'}
      calls={rateCardsApi}
      record={record}
      form={form}
      onClose={onClose}
      ifDeleted="Bookings already made keep their fare."
    >
      <SelectField
        pills
        control={control}
        name="vehicleType"
        label="Vehicle type"
        options={optionsOf(VEHICLE_TYPE_NAMES)}
      />
      <SelectField
        control={control}
        name="hospitalId"
        label="Applies to"
        none="Everyone"
        options={hospitals}
      />
      <Grid least={160}>
        <RupeeField control={control} name="baseFare" label="Base fare" />
        <NumberField control={control} name="includedKm" label="Included distance" unit="km" />
        <RupeeField control={control} name="perKm" label="Each further km" />
        <RupeeField control={control} name="waitingPerMin" label="Each minute’s wait" />
      </Grid>
      {rates && (
        <Notice
          tone="grey"
          message={`A ${EXAMPLE_KM} km trip costs ${formatRupees(computeFare({ rateCard: { ...rates, night: null }, routeKm: EXAMPLE_KM, source: 'road', scheduledAt: '' })?.fare ?? 0)}.`}
        />
      )}
    </RecordDialog>
  );
}
