import { planApi, type DayPlan, type KeepFree } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES, VEHICLE_TYPES, type VehicleType } from '@ambufleet/core/api/vehicles';
import { useCallback, useEffect } from 'react';
import { useRead } from '../../data/queries/hooks';
import { countOf } from '../../text/format';
import { FormDialog } from '../../ui/FormDialog';
import { NumberField } from '../../ui/NumberField';
import { SwitchField } from '../../ui/SwitchField';
import { useZodForm } from '../../ui/useZodForm';
import type { Wish } from './useProposal';

const wishInput = planApi.suggest.body.omit({ date: true }).required();

interface SuggestDialogProps {
  plan: DayPlan;
  onAsk: (wish: Wish) => Promise<unknown>;
  onClose: () => void;
}

export function SuggestDialog({ plan: { date, vehicles }, onAsk, onClose }: SuggestDialogProps) {
  const forecast = useRead(planApi.keepFree, { query: { date } });
  const advised = forecast.data?.advised;
  const working = vehicles.filter(({ shifts, maintenance }) => shifts.length > 0 && !maintenance);
  const types = VEHICLE_TYPES.filter((type) => working.some((vehicle) => vehicle.type === type));
  const form = useZodForm(wishInput, {
    keepFree: Object.fromEntries(types.map((type) => [type, 0])),
    upgrade: false,
  });

  const followForecast = useCallback(
    (keepFree: KeepFree = {}) => {
      for (const type of VEHICLE_TYPES) {
        const { isDirty, isTouched } = form.getFieldState(`keepFree.${type}`);
        if (!isDirty && !isTouched)
          form.resetField(`keepFree.${type}`, { defaultValue: keepFree[type] ?? 0 });
      }
    },
    [form],
  );
  useEffect(() => followForecast(advised), [followForecast, advised]);

  function hintFor(type: VehicleType) {
    if (!advised) return forecast.isError ? 'The forecast could not be read.' : 'Reading the forecast…';
    if (forecast.data?.keepFree[type]) return `The forecast suggests ${advised[type]}.`;
    return advised[type]
      ? 'The forecast suggests none, but at 0 an emergency may find no vehicle.'
      : 'Too few past calls, or vehicles, to suggest any.';
  }

  async function ask() {
    // A quick tap must not plan away the vehicles that the forecast was about to keep.
    if (forecast.isPending) followForecast((await forecast.refetch({ cancelRefetch: false })).data?.advised);
    return onAsk(form.getValues());
  }

  return (
    <FormDialog
      title="Suggest a plan"
      description="The most runs, on the fewest vehicles, with the least empty driving. What is pencilled stays, and you see the result before it is stored."
      form={form}
      saveLabel="Suggest"
      onSave={ask}
      onClose={onClose}
    >
      {types.map((type) => (
        <NumberField
          key={type}
          control={form.control}
          name={`keepFree.${type}`}
          label={`${VEHICLE_TYPE_NAMES[type]} to keep free`}
          inputMode="numeric"
          unit={`of ${countOf(working.filter((vehicle) => vehicle.type === type).length, 'vehicle')}`}
          hint={hintFor(type)}
        />
      ))}
      <SwitchField
        control={form.control}
        name="upgrade"
        label="Use a bigger type for what is left over"
        hint="At the booked fare."
      />
    </FormDialog>
  );
}
