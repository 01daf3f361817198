import { useMutation } from '@tanstack/react-query';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { Platform } from 'react-native';
import { readReceipt } from '../data/queries/driver';
import { printDocument } from '../platform/print';
import { useT } from '../text/i18n';
import { receiptDocument } from '../text/print/receipt';
import { Button, type ButtonProps } from '../ui/Button';
import { toastError } from '../ui/toast';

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
