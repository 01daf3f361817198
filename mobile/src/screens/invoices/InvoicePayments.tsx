import {
  invoicesApi,
  SETTLING_METHOD_NAMES,
  type InvoiceInFull,
  type InvoicePayment,
} from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import { fromIst } from '@ambufleet/core/time';
import { useState } from 'react';
import { useWrite } from '../../data/queries/hooks';
import { useMay } from '../../data/session/useProfile';
import { dotted, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormDialog } from '../../ui/FormDialog';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';

const KINDS = { payment: null, refund: 'Refund', reversal: 'Reversal', transfer: 'Credit moved' };

interface DialogProps {
  invoice: InvoiceInFull;
  payment: InvoicePayment;
  onClose: () => void;
}

function ReverseDialog({ invoice: { id }, payment, onClose }: DialogProps) {
  const reverse = useWrite(invoicesApi.reversePayment, { onSuccess: () => toast('Payment reversed') });
  const form = useZodForm(invoicesApi.reversePayment.body, { reason: '' });
  return (
    <FormDialog
      title={`Reverse ${formatRupees(Math.abs(payment.amount))}?`}
      saveLabel="Reverse payment"
      form={form}
      onSave={(body) => reverse.mutateAsync({ params: { id, paymentId: payment.id }, body })}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label="Reason" />
    </FormDialog>
  );
}

export function InvoicePayments({ invoice }: { invoice: InvoiceInFull }) {
  const [reversing, setReversing] = useState<InvoicePayment | null>(null);
  const mayReverse = useMay()(invoicesApi.reversePayment);
  if (invoice.payments.length === 0) return null;
  return (
    <>
      <Text variant="section">Payments</Text>
      <Card flush>
        {invoice.payments.map((payment) => (
          <ListRow
            key={payment.id}
            title={dotted(formatRupees(payment.amount), KINDS[payment.kind], payment.reversed && 'Reversed')}
            detail={dotted(
              formatDate(fromIst(payment.receivedOn)),
              payment.method !== 'credit' && SETTLING_METHOD_NAMES[payment.method],
              payment.kind === 'transfer'
                ? `${payment.amount < 0 ? 'To' : 'From'} ${payment.reference}`
                : payment.reference,
            )}
            trailing={
              mayReverse &&
              (payment.kind === 'payment' || payment.kind === 'refund') &&
              !payment.reversed && (
                <Button kind="quiet" size="small" label="Reverse" onPress={() => setReversing(payment)} />
              )
            }
          />
        ))}
      </Card>
      {reversing && (
        <ReverseDialog invoice={invoice} payment={reversing} onClose={() => setReversing(null)} />
      )}
    </>
  );
}
