import { id } from '@ambufleet/core/api/fields';
import { PAYMENT_METHOD_NAMES, paymentInput, paymentsApi } from '@ambufleet/core/api/payments';
import { leftToCollect } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { useWatch } from 'react-hook-form';
import { useRead, useWrite } from '../../../data/queries/hooks';
import { useProfile } from '../../../data/session/useProfile';
import { FormDialog } from '../../../ui/FormDialog';
import { Notice } from '../../../ui/Notice';
import { optionsOf } from '../../../ui/option';
import { RupeeField } from '../../../ui/RupeeField';
import { SelectField } from '../../../ui/SelectField';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { useZodForm } from '../../../ui/useZodForm';
import type { BookingDialogProps } from './props';

/** Nobody is chosen beforehand: whoever is named must account for the money. */
const deskPayment = paymentInput
  .extend({ collectedBy: id.nullish() })
  .refine(({ method, collectedBy }) => method === 'billed' || !!collectedBy, {
    path: ['collectedBy'],
    error: 'is required',
  });

export function PaymentDialog({ booking, onClose }: BookingDialogProps) {
  const { id: bookingId, balance, inReview, hospitalId, driverId, driverName } = booking;
  const { user } = useProfile();
  const form = useZodForm(deskPayment, {
    bookingId,
    amount: leftToCollect(booking) || undefined,
    method: 'cash',
  });
  const { control } = form;
  const billed = useWatch({ control, name: 'method' }) === 'billed';
  const create = useWrite(paymentsApi.create, { onSuccess: () => toast('Payment recorded') });
  const drivers =
    useRead(paymentsApi.collectors, { params: { id: bookingId } }).data?.items ??
    (driverId && driverName ? [{ id: driverId, name: driverName }] : []);
  const collectors = [...drivers, { id: user.id, name: 'Me' }].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const methods = optionsOf(PAYMENT_METHOD_NAMES).filter(({ value }) => value !== 'billed' || hospitalId);

  return (
    <FormDialog
      title="Record a payment"
      description={`${formatRupees(balance ?? 0)} is left to pay. It can be split.`}
      saveLabel="Record payment"
      form={form}
      onSave={(body) => create.mutateAsync({ body })}
      onClose={onClose}
    >
      {inReview > 0 && (
        <Notice
          tone="amber"
          message={`A driver’s ${formatRupees(inReview)} is waiting for review. If this is that money, apply it there instead.`}
        />
      )}
      <RupeeField control={control} name="amount" label="Amount" />
      <SelectField pills control={control} name="method" label="Method" options={methods} />
      {!billed && (
        <SelectField
          pills
          control={control}
          name="collectedBy"
          label="Taken by"
          hint="Collections counts it under this name."
          options={collectors}
        />
      )}
      <TextField
        control={control}
        name="reference"
        label="Reference (optional)"
        hint="A UPI or card transaction number."
      />
    </FormDialog>
  );
}
