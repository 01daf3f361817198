import { useMutation } from '@tanstack/react-query';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { readReceipt } from '../data/queries/driver';
import { PRINT_VERB, printDocument } from '../platform/print';
import { receiptDocument } from '../text/print/receipt';
import { Button, type ButtonProps } from '../ui/Button';
import { toastError } from '../ui/toast';

/** For any role, once the trip has a numbered payment. */
export function ReceiptButton({
  bookingId,
  ...look
}: { bookingId: string } & Pick<ButtonProps, 'kind' | 'size'>) {
  const print = useMutation({
    mutationFn: async () => printDocument(receiptDocument(await readReceipt(bookingId))),
    onError: toastError,
  });
  return (
    <Button
      kind="secondary"
      icon={ReceiptIndianRupee}
      label={`${PRINT_VERB} receipt`}
      busy={print.isPending}
      onPress={() => print.mutate()}
      {...look}
    />
  );
}
