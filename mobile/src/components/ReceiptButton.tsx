import type { Payment } from '@ambufleet/core/api/payments';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { Platform } from 'react-native';
import { readReceipt } from '../data/queries/driver';
import { PRINT_VERB, printDocument } from '../platform/print';
import { useT } from '../text/i18n';
import { paymentDocument, receiptDocument } from '../text/print/receipt';
import { Button, type ButtonProps } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { toast, toastError } from '../ui/toast';

/** For any role, once the trip has a numbered payment. */
export function ReceiptButton({
  bookingId,
  ...look
}: { bookingId: string } & Pick<ButtonProps, 'kind' | 'size' | 'style'>) {
  const t = useT();
  const print = useMutation({
    mutationFn: async () => printDocument(receiptDocument(await readReceipt(bookingId))),
    onError: toastError,
  });
  return (
    <Button
      kind="secondary"
      icon={ReceiptIndianRupee}
      label={t(Platform.OS === 'web' ? 'receipt.print' : 'receipt.share')}
      busy={print.isPending}
      onPress={() => print.mutate()}
      {...look}
    />
  );
}

export function PaymentReceiptButton({ payment }: { payment: Payment }) {
  async function print() {
    const receipt = await readReceipt(payment.bookingId);
    const standing = receipt.payments.find(({ id }) => id === payment.id);
    if (!standing) return toast(`${payment.receiptNumber} has just been reversed`);
    await printDocument(paymentDocument(receipt, standing));
  }
  return (
    <IconButton
      icon={Printer}
      label={`${PRINT_VERB} ${payment.receiptNumber}`}
      onPress={() => print().catch(toastError)}
    />
  );
}
