import {
  PAYMENT_METHOD_NAMES,
  paymentsApi,
  type Payment,
  type ReviewOutcome,
} from '@ambufleet/core/api/payments';
import { possibleOriginals } from '@ambufleet/core/duplicatePayment';
import { formatRupees } from '@ambufleet/core/money';
import { nameBooking, whoTook } from '../../../components/bookings/wording';
import { EndpointDialog } from '../../../components/records/EndpointDialog';
import { useBooking } from '../../../data/queries/bookings';
import { useAll } from '../../../data/queries/hooks';
import { dotted } from '../../../text/format';
import { DialogSubject } from '../../../ui/dialogSubject';
import { Notice } from '../../../ui/Notice';
import { SelectField } from '../../../ui/SelectField';
import { TextField } from '../../../ui/TextField';

export const OUTCOMES = {
  applied: {
    label: 'Apply to the trip',
    description: 'It counts towards the fare and gets a receipt. Any more than is owed stays here.',
    done: 'Payment applied',
  },
  returned: {
    label: 'Mark handed back',
    description: 'The money went back to whoever paid it.',
    done: 'Marked as handed back',
  },
  duplicate: {
    label: 'Mark duplicate',
    description:
      'This same money is already recorded. It counts once, as taken by this driver. Any more than was recorded stays here.',
    done: 'Marked as a duplicate',
  },
};

interface ReviewDialogProps {
  payment: Payment;
  outcome: ReviewOutcome;
  onClose: () => void;
}

function describeOriginal(payment: Payment): string {
  return dotted(formatRupees(payment.amount), payment.receiptNumber, whoTook(payment));
}

export function ReviewDialog({ payment, outcome, onClose }: ReviewDialogProps) {
  const { id, bookingId, bookingNumber, amount, method, collectedByName } = payment;
  const booking = useBooking(bookingId).data;
  const others = useAll(
    paymentsApi.list,
    { query: { bookingId } },
    { enabled: outcome === 'duplicate', staleTime: 0 },
  ).data;
  const originals = outcome === 'duplicate' && others ? possibleOriginals(payment, others) : undefined;
  const [only, another] = originals ?? [];
  const { label, description, done } = OUTCOMES[outcome];
  return (
    <DialogSubject value={booking ? nameBooking(booking) : bookingNumber}>
      <EndpointDialog
        endpoint={paymentsApi.review}
        id={id}
        defaults={{ outcome }}
        title={`${formatRupees(amount)} taken by ${collectedByName}`}
        description={description}
        saveLabel={label}
        done={done}
        onClose={onClose}
      >
        {(control) => (
          <>
            {originals && !only && (
              <Notice
                tone="amber"
                message={`This trip has no other ${PAYMENT_METHOD_NAMES[method]} payment.`}
              />
            )}
            {only && !another && <Notice title="The same money as" message={describeOriginal(only)} />}
            {originals && another && (
              <SelectField
                control={control}
                name="duplicateOf"
                label="The same money as"
                none="Choose a payment"
                options={originals.map((original) => ({
                  value: original.id,
                  label: describeOriginal(original),
                }))}
              />
            )}
            <TextField control={control} name="reason" label="Note (optional)" />
          </>
        )}
      </EndpointDialog>
    </DialogSubject>
  );
}
