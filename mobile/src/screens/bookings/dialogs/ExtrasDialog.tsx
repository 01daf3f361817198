import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { extraQuantity, type BookedExtra, type Extra } from '@ambufleet/core/api/extras';
import { fareTermsApi } from '@ambufleet/core/api/fareTerms';
import { computeFare } from '@ambufleet/core/fare';
import { formatRupees } from '@ambufleet/core/money';
import { withUsedExtras } from '@ambufleet/core/priceTerms';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { fareOf } from '../../../components/bookings/wording';
import { useWrite } from '../../../data/queries/hooks';
import { useExtras } from '../../../data/queries/prices';
import { formatExtraPrice } from '../../../text/fare';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { FormDialog } from '../../../ui/FormDialog';
import { NumberField } from '../../../ui/NumberField';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { useZodForm } from '../../../ui/useZodForm';
import type { BookingDialogProps } from './props';

const usage = fareTermsApi.setExtras.body.pick({ reason: true }).extend({
  /** By the extra's id. Blank leaves it as it is. */
  used: z.record(z.string(), extraQuantity.nullish()),
});
type Used = z.output<typeof usage>['used'];

const UNITS = { trip: 'used', hour: 'hours', km: 'km' };

const chargedNow = ({ used, quantity }: BookedExtra) => used ?? quantity;

function describeBooked(booked: BookedExtra | undefined): string {
  if (!booked?.quantity) return booked?.quantity === null ? 'Booked for the whole route.' : 'Not booked.';
  return `Booked: ${booked.quantity}.`;
}

/** Only what was changed in the dialog, so that a colleague's figure for another extra stands. */
function changesOf(used: Used, opened: Used) {
  return Object.entries(used).flatMap(([extraId, typed]) => {
    const quantity = extraQuantity.safeParse(typed).data;
    return quantity === undefined || quantity === (opened[extraId] ?? undefined) ? [] : { extraId, quantity };
  });
}

function fareWith(
  booking: Booking,
  offered: readonly Extra[],
  changes: ReturnType<typeof changesOf>,
): string {
  const extras = withUsedExtras(offered, changes, booking.extras);
  const [before, after] = [computeFare(booking, booking), computeFare({ ...booking, extras }, booking)];
  const adjustment = booking.fareFinal !== null && before ? booking.fareFinal - before.fare : 0;
  return after ? formatRupees(Math.max(0, after.fare + adjustment)) : 'Fare pending';
}

export function ExtrasDialog({ booking, onClose }: BookingDialogProps) {
  const offered = useExtras().data;
  const [opened] = useState<Used>(() =>
    Object.fromEntries(booking.extras.map((extra) => [extra.extraId, chargedNow(extra)])),
  );
  const form = useZodForm(usage, { used: opened, reason: '' });
  const { control } = form;
  const changes = changesOf(useWatch({ control, name: 'used' }), opened);
  const write = useWrite(fareTermsApi.setExtras, { onSuccess: () => toast('Extras saved') });
  const bookedAs = (id: string) => booking.extras.find(({ extraId }) => extraId === id);
  const rows = [
    ...booking.extras.map((extra) => ({ ...extra, id: extra.extraId })),
    ...(offered ?? []).filter(({ id }) => !bookedAs(id)),
  ];

  async function save({ reason }: z.output<typeof usage>) {
    if (changes.length > 0)
      await write.mutateAsync({ params: { id: booking.id }, body: { extras: changes, reason } });
  }

  return (
    <FormDialog
      title="Extras used"
      description={`Give what was really used, or 0 for none.${booking.agreedFare === null ? '' : ' The agreed fare covers what was booked.'}`}
      form={form}
      saveLabel="Save extras"
      onSave={save}
      onClose={onClose}
    >
      {rows.map((extra) => (
        <NumberField
          key={extra.id}
          control={control}
          name={`used.${extra.id}`}
          label={extra.name}
          unit={UNITS[extra.unit]}
          hint={`${formatExtraPrice(extra)}. ${describeBooked(bookedAs(extra.id))}`}
        />
      ))}
      {offered && rows.length === 0 && (
        <Text tone="muted">There are none to charge. An admin adds them under Rate cards.</Text>
      )}
      {changes.length > 0 && (
        <Card role="status" aria-label="Fare after the change">
          <Fact label="Until now">{fareOf(booking)}</Fact>
          <Fact strong label="New fare">
            {fareWith(booking, offered ?? [], changes)}
          </Fact>
        </Card>
      )}
      <TextField control={control} name="reason" label="Note (optional)" />
    </FormDialog>
  );
}
