import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { PAYMENT_METHOD_NAMES, paymentInput } from '@ambufleet/core/api/payments';
import { leftToCollect } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { useWatch } from 'react-hook-form';
import { useRecordStep } from '../../data/queries/driver';
import { useProfile } from '../../data/session/useProfile';
import { FormDialog } from '../../ui/FormDialog';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/option';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useZodForm } from '../../ui/useZodForm';
import { upiLink } from './handOff';
import { AlreadyPaidNotice } from './MoneyNotices';
import { QrCode } from './QrCode';

function UpiRequest({ amount, note }: { amount: number; note: string }) {
  const { upiId, name } = useProfile().organisation;
  if (!upiId) return <Notice message="There is no QR code until your admin adds a UPI ID in Settings." />;
  return (
    <Column align="center" gap="none">
      <QrCode
        text={upiLink({ upiId, name }, amount, note)}
        label={`QR code to pay ${formatRupees(amount)} to ${upiId}`}
      />
      <Text variant="strong">{upiId}</Text>
      <Text variant="caption" align="center">
        Save only once the payer’s app says it is paid.
      </Text>
    </Column>
  );
}

export function PaymentDialog({ trip, onClose }: { trip: Booking; onClose: () => void }) {
  const record = useRecordStep();
  const balance = trip.balance ?? 0;
  const asked = leftToCollect(trip);
  const schema = paymentInput.pick({ method: true, reference: true }).extend({
    amount: paymentInput.shape.amount.max(balance, `must be at most the ${formatRupees(balance)} due`),
  });
  // No method is chosen, since Save opens under the thumb and a double tap would record it.
  const form = useZodForm(schema, { amount: asked || undefined, reference: '' });
  const [method, amount] = useWatch({ control: form.control, name: ['method', 'amount'] });
  const payable = amount > 0 && amount <= balance;
  const hasReference = method === 'upi' || method === 'card';

  return (
    <FormDialog
      title={asked > 0 ? `Collect ${formatRupees(asked)}` : 'Record a payment'}
      form={form}
      saveLabel="Save payment"
      onClose={onClose}
      onSave={({ reference = null, ...tender }) =>
        record(trip, { kind: 'pay', ...tender, reference: hasReference ? reference : null })
      }
    >
      <AlreadyPaidNotice trip={trip} />
      <SelectField
        pills
        control={form.control}
        name="method"
        label="Method"
        options={optionsOf(PAYMENT_METHOD_NAMES).filter(({ value }) => value !== 'billed' || trip.hospitalId)}
        hint={method === 'billed' ? `Goes on the invoice of ${trip.hospitalName}. Take no money.` : undefined}
      />
      <RupeeField
        control={form.control}
        name="amount"
        label="Amount"
        selectTextOnFocus
        hint={
          payable && amount < asked
            ? `${formatRupees(asked - amount)} will remain`
            : 'Enter less to split the payment'
        }
      />
      {method === 'upi' && payable && <UpiRequest amount={amount} note={trip.number} />}
      {hasReference && <TextField control={form.control} name="reference" label="Reference (optional)" />}
    </FormDialog>
  );
}
