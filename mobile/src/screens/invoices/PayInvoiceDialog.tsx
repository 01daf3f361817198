import {
  INVOICE_PAYMENT_METHOD_NAMES,
  invoicePaymentInput,
  invoicesApi,
  SETTLING_METHOD_NAMES,
  type InvoiceInFull,
} from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import { istDay } from '@ambufleet/core/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '../../data/queries/hooks';
import { serverNow } from '../../platform/clock';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { FormDialog } from '../../ui/FormDialog';
import { optionsOf } from '../../ui/option';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';

interface PayInvoiceDialogProps {
  invoice: InvoiceInFull;
  onClose: () => void;
}

/** Takes a payment, TDS or a write-off, or a refund where the invoice is overpaid. */
export function PayInvoiceDialog({ invoice: { id, due }, onClose }: PayInvoiceDialogProps) {
  // Held from opening, so that a change meanwhile cannot turn one into the other.
  const [isRefund] = useState(due < 0);
  const pay = useWrite(invoicesApi.pay);
  const refund = useWrite(invoicesApi.refund, { onSuccess: () => toast('Refund recorded') });
  const form = useZodForm(invoicePaymentInput, {
    amount: Math.abs(due),
    method: 'bank',
    receivedOn: istDay(serverNow()),
    tds: null,
  });
  const { control } = form;
  const [amount, method, tds] = useWatch({ control, name: ['amount', 'method', 'tds'] });
  const isMoney = method in INVOICE_PAYMENT_METHOD_NAMES;
  const takesTds = isMoney && !isRefund;
  const rest = due - amount;

  return (
    <FormDialog
      title={isRefund ? 'Record a refund' : 'Record a payment'}
      form={form}
      onSave={async (body) => {
        const params = { id };
        if (isRefund) return refund.mutateAsync({ params, body: invoicesApi.refund.body.parse(body) });
        await pay.mutateAsync({ params, body: { ...body, tds: takesTds ? body.tds : null } });
        return toast(`${isMoney ? 'Payment' : SETTLING_METHOD_NAMES[body.method]} recorded`);
      }}
      onClose={onClose}
    >
      <RupeeField control={control} name="amount" label="Amount" />
      <SelectField
        control={control}
        name="method"
        label="Method"
        options={optionsOf(isRefund ? INVOICE_PAYMENT_METHOD_NAMES : SETTLING_METHOD_NAMES)}
        hint={isMoney ? undefined : 'It lowers what is due, and is not counted as money collected.'}
      />
      {takesTds && (
        <RupeeField
          control={control}
          name="tds"
          label="TDS deducted (optional)"
          hint="Tax that the hospital kept back from this payment."
        />
      )}
      {takesTds && !tds && amount > 0 && rest > 0 && (
        <Button
          kind="secondary"
          size="small"
          label={`The other ${formatRupees(rest)} is TDS`}
          onPress={() => form.setValue('tds', rest, { shouldDirty: true })}
        />
      )}
      <DateTimeField
        control={control}
        name="receivedOn"
        mode="date"
        label={takesTds ? 'Received on' : 'Date'}
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        hint={isMoney ? 'The cheque or transfer number.' : 'The hospital’s coordinators can read it.'}
      />
    </FormDialog>
  );
}
