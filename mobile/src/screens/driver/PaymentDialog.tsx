import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { PAYMENT_METHODS, paymentInput } from '@ambufleet/core/api/payments';
import { leftToCollect } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { useWatch } from 'react-hook-form';
import { useRecordStep } from '../../data/queries/driver';
import { useProfile } from '../../data/session/useProfile';
import { useT } from '../../text/i18n';
import { FormDialog } from '../../ui/FormDialog';
import { Notice } from '../../ui/Notice';
import { QrCode } from '../../ui/QrCode';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useZodForm } from '../../ui/useZodForm';
import { upiLink } from './handOff';
import { AlreadyPaidNotice } from './MoneyNotices';

function UpiRequest({ amount, note }: { amount: number; note: string }) {
  const t = useT();
  const { upiId, name } = useProfile().organisation;
  if (!upiId) return <Notice message={t('payment.noUpiId')} />;
  return (
    <Column align="center" gap="none">
      <QrCode
        text={upiLink({ upiId, name }, amount, note)}
        label={t('payment.qrCode', { amount: formatRupees(amount), upiId })}
      />
      <Text variant="strong">{upiId}</Text>
      <Text variant="caption" align="center">
        {t('payment.upiHint')}
      </Text>
    </Column>
  );
}

export function PaymentDialog({ trip, onClose }: { trip: Booking; onClose: () => void }) {
  const t = useT();
  const record = useRecordStep();
  const balance = trip.balance ?? 0;
  const asked = leftToCollect(trip);
  const schema = paymentInput.pick({ method: true, reference: true }).extend({
    amount: paymentInput.shape.amount.max(balance),
  });
  // No method is chosen, since Save opens under the thumb and a double tap would record it.
  const form = useZodForm(schema, { amount: asked || undefined, reference: '' });
  const [method, amount] = useWatch({ control: form.control, name: ['method', 'amount'] });
  const payable = amount > 0 && amount <= balance;
  const methods = PAYMENT_METHODS.filter((value) => value !== 'billed' || trip.hospitalId);
  const hasReference = method === 'upi' || method === 'card';

  return (
    <FormDialog
      title={asked > 0 ? t('payment.collect', { amount: formatRupees(asked) }) : t('payment.record')}
      form={form}
      saveLabel={t('payment.save')}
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
        label={t('payment.method')}
        rule={t('payment.methodRule')}
        options={methods.map((value) => ({ value, label: t(`method.${value}`) }))}
        hint={
          method === 'billed' ? t('payment.billedHint', { hospital: trip.hospitalName ?? '' }) : undefined
        }
      />
      <RupeeField
        control={form.control}
        name="amount"
        label={t('payment.amount')}
        rule={t('payment.amountRule', { due: formatRupees(balance) })}
        selectTextOnFocus
        hint={
          payable && amount < asked
            ? t('payment.willRemain', { amount: formatRupees(asked - amount) })
            : t('payment.splitHint')
        }
      />
      {method === 'upi' && payable && <UpiRequest amount={amount} note={trip.number} />}
      {hasReference && (
        <TextField
          control={form.control}
          name="reference"
          label={t('payment.reference')}
          rule={t('payment.referenceRule')}
        />
      )}
    </FormDialog>
  );
}
