import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { id } from '@ambufleet/core/api/fields';
import { PAYMENT_METHOD_NAMES, paymentInput, paymentsApi, refundInput } from '@ambufleet/core/api/payments';
import { expectedBalance, leftToCollect, refundOwed } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { useWatch } from 'react-hook-form';
import { useRead, useWrite } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { FormDialog } from '../../ui/FormDialog';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/option';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';

interface Props {
  booking: Booking;
  onClose: () => void;
}

const METHODS = optionsOf(PAYMENT_METHOD_NAMES);
const MONEY_METHODS = METHODS.filter(({ value }) => value !== 'billed');
const REFERENCE = {
  name: 'reference',
  label: 'Reference (optional)',
  hint: 'A UPI or card transaction number.',
} as const;

/** Where there is a choice, nobody is chosen beforehand: whoever is named must account for the money. */
const deskPayment = paymentInput
  .extend({ collectedBy: id.nullish() })
  .refine(({ method, collectedBy }) => method === 'billed' || !!collectedBy, {
    path: ['collectedBy'],
    error: 'is required',
  });

/** The trip's drivers, and last the user. */
function useCollectors({ id, driverId, driverName }: Booking) {
  const { user } = useProfile();
  const drivers =
    useRead(paymentsApi.collectors, { params: { id } }).data?.items ??
    (driverId && driverName ? [{ id: driverId, name: driverName }] : []);
  return [...drivers, { id: user.id, name: 'Me' }].map(({ id, name }) => ({ value: id, label: name }));
}

function describeAdvance(booking: Booking, amount = 0): string {
  const before = expectedBalance(booking);
  if (before === null) return 'It comes off the fare once the trip is priced.';
  const rest = before - (amount || 0);
  return rest < 0
    ? `That is ${formatRupees(-rest)} more than the fare so far. Whatever is left over will be owed back.`
    : `${formatRupees(rest)} will be left for the driver to collect.`;
}

export function PaymentDialog({ booking, advance, onClose }: Props & { advance?: boolean }) {
  const { id: bookingId, inReview, hospitalId, driverId, paid } = booking;
  const { user } = useProfile();
  const form = useZodForm(
    deskPayment,
    advance
      ? { bookingId, method: 'upi', collectedBy: driverId ? undefined : user.id }
      : { bookingId, method: 'cash', amount: leftToCollect(booking) || undefined },
  );
  const { control } = form;
  const [method, amount] = useWatch({ control, name: ['method', 'amount'] });
  const create = useWrite(paymentsApi.create, {
    onSuccess: ({ receiptNumber }) =>
      toast(advance ? `Advance recorded: ${receiptNumber}` : 'Payment recorded'),
  });
  const collectors = useCollectors(booking);
  const earlier = paid > 0 ? `${formatRupees(paid)} has been paid already.` : 'It gets a numbered receipt.';

  return (
    <FormDialog
      title={advance ? 'Take an advance' : 'Record a payment'}
      description={
        advance
          ? earlier
          : `${formatRupees(Math.max(0, booking.balance ?? 0))} is left to pay. It can be split.`
      }
      saveLabel={advance ? 'Record advance' : 'Record payment'}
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
      <RupeeField
        control={control}
        name="amount"
        label="Amount"
        autoFocus={advance}
        hint={advance ? describeAdvance(booking, amount) : undefined}
      />
      <SelectField
        pills
        control={control}
        name="method"
        label="Method"
        options={hospitalId && !advance ? METHODS : MONEY_METHODS}
      />
      {method !== 'billed' && (!advance || collectors.length > 1) && (
        <SelectField
          pills
          control={control}
          name="collectedBy"
          label="Taken by"
          hint="Collections counts it under this name."
          options={collectors}
        />
      )}
      <TextField control={control} {...REFERENCE} />
    </FormDialog>
  );
}

export function AdvanceDialog(props: Props) {
  return <PaymentDialog advance {...props} />;
}

export function RefundDialog({ booking, onClose }: Props) {
  const { user } = useProfile();
  const owed = refundOwed(booking);
  const form = useZodForm(refundInput, { amount: owed, collectedBy: user.id });
  const { control } = form;
  const refund = useWrite(paymentsApi.refund, {
    onSuccess: ({ receiptNumber }) => toast(`Refund recorded: ${receiptNumber}`),
  });
  const collectors = useCollectors(booking);
  return (
    <FormDialog
      title="Record a refund"
      description={`${formatRupees(owed)} is owed back. Pay it first: this only records it.`}
      saveLabel="Record refund"
      form={form}
      onSave={(body) => refund.mutateAsync({ params: { id: booking.id }, body })}
      onClose={onClose}
    >
      <RupeeField control={control} name="amount" label="Amount" />
      <SelectField pills control={control} name="method" label="Method" options={MONEY_METHODS} />
      {collectors.length > 1 && (
        <SelectField
          pills
          control={control}
          name="collectedBy"
          label="Paid by"
          hint="Collections takes it off this name."
          options={collectors}
        />
      )}
      <TextField control={control} {...REFERENCE} />
    </FormDialog>
  );
}
