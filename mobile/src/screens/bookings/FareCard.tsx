import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { PAYMENT_METHOD_NAMES, paymentsApi, type Payment } from '@ambufleet/core/api/payments';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { expectedBalance } from '@ambufleet/core/balance';
import { stands } from '@ambufleet/core/duplicatePayment';
import { computeFare } from '@ambufleet/core/fare';
import { estimateFare, withoutAgreement } from '@ambufleet/core/fareLimits';
import { formatRupees } from '@ambufleet/core/money';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { CostRow } from '../../components/bookings/CostRow';
import { FareLines } from '../../components/bookings/FareLines';
import { TollRoadNote } from '../../components/bookings/TollRoadNote';
import { fareOf, whoTook } from '../../components/bookings/wording';
import { QueryView } from '../../components/QueryView';
import { PaymentReceiptButton, ReceiptButton } from '../../components/ReceiptButton';
import { POLL, useAll, useWrite } from '../../data/queries/hooks';
import { useMay } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { describeDifference, formatRange } from '../../text/fare';
import { dotted, formatWhen } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { ReverseDialog } from './dialogs/moneyDialogs';
import { FareActions } from './FareActions';

/** What the lines leave unsaid: a likely range, how far an agreed fare is from the rates, or a named card. */
function describeBasis(booking: Booking): string | null {
  const { agreedFare, fixedPrice, rateCard } = booking;
  const range = estimateFare(booking);
  if (range) return `Likely ${formatRange(range)}. This is not a quote: the distance is only an estimate.`;
  if (agreedFare === null) return rateCard?.name && !fixedPrice ? `${rateCard.name} rate card.` : null;
  const computed = computeFare(withoutAgreement(booking));
  return computed && `Agreed fare: ${describeDifference(agreedFare, computed.fare)}`;
}

export function FareCard({ booking, now }: { booking: Booking; now: number }) {
  const { fareLines, fareFinal, costs, paid, billed, writtenOff, status } = booking;
  const [isFinal, balance] = [fareFinal !== null, expectedBalance(booking)];
  const basis = describeBasis(booking);
  return (
    <>
      {status !== 'cancelled' && (
        <Card title="Fare">
          <FareLines lines={fareLines} />
          <Fact strong label={isFinal ? 'Final fare' : costs.length > 0 ? 'Fare so far' : 'Quoted'}>
            {fareOf(booking)}
          </Fact>
          {paid > billed && (
            <Fact label={isFinal ? 'Collected' : 'Advance'}>{formatRupees(paid - billed)}</Fact>
          )}
          {billed > 0 && <Fact label="Billed">{formatRupees(billed)}</Fact>}
          {writtenOff > 0 && <Fact label="Written off">{formatRupees(writtenOff)}</Fact>}
          {!!balance && (isFinal || paid > 0) && (
            <Fact strong label={balance > 0 ? 'Left to pay' : isFinal ? 'To refund' : 'In credit'}>
              {formatRupees(Math.abs(balance))}
            </Fact>
          )}
          {!isFinal && costs.length === 0 && <TollRoadNote route={booking} />}
          {basis && <Text variant="caption">{basis}</Text>}
          <FareActions booking={booking} />
        </Card>
      )}
      {status === 'cancelled' && !!fareFinal && (
        <Card title="Fare">
          <FareLines lines={fareLines} />
        </Card>
      )}
      <CostsCard booking={booking} />
      <PaymentsCard booking={booking} now={now} />
    </>
  );
}

function CostsCard({ booking: { id, costs, status } }: { booking: Booking }) {
  const mayRemove = useMay()(costsApi.remove);
  const remove = useWrite(costsApi.remove, {
    onSuccess: () => toast(status === 'cancelled' ? 'Taken off' : 'Taken off the fare'),
    onError: toastError,
  });
  if (costs.length === 0) return null;
  return (
    <Card title="Tolls and parking">
      {costs.map((cost) => (
        <CostRow
          key={cost.id}
          cost={cost}
          onRemove={mayRemove && (() => remove.mutate({ params: { id, costId: cost.id } }))}
        />
      ))}
      {status === 'cancelled' && (
        <Text variant="caption">Paid on the road, and not charged to the caller.</Text>
      )}
    </Card>
  );
}

const NOT_APPLIED = {
  review: 'Held for review',
  returned: 'Handed back',
  duplicate: 'Duplicate, not counted',
};

function standingOf({
  kind,
  state,
  reversed,
  reversesId,
  receiptNumber,
  creditNoteNumber,
}: Payment): string | null {
  if (state !== 'applied') return NOT_APPLIED[state];
  if (reversesId) return dotted('Reversal', creditNoteNumber && `credit note ${creditNoteNumber}`);
  return dotted(
    kind === 'advance' && 'Advance',
    kind === 'refund' && 'Refund',
    receiptNumber,
    reversed && 'reversed',
  );
}

function PaymentsCard({ booking, now }: { booking: Booking; now: number }) {
  const payments = useAll(paymentsApi.list, { query: { bookingId: booking.id } }, { poll: POLL });
  const mayReverse = useMay()(paymentsApi.reverse);
  const [reversing, setReversing] = useState<Payment | null>(null);
  const hasPaper = booking.paid > 0 || booking.writtenOff > 0;
  // A bill outlives the reversal of its payment.
  const isOnPaper = (payment: Payment) => (booking.fareFinal ? payment.receiptNumber : stands(payment));
  if (!hasPaper && !payments.data?.length) return null;
  return (
    <Card title="Payments">
      <QueryView quiet query={payments}>
        {(items) =>
          items.map((payment) => {
            const name = `${formatRupees(payment.amount)} · ${PAYMENT_METHOD_NAMES[payment.method]}`;
            return (
              <Row key={payment.id}>
                <Column grow gap="none">
                  <Text variant="strong">{name}</Text>
                  <Text variant="caption">{dotted(standingOf(payment), payment.reference)}</Text>
                  <Text variant="caption">
                    {dotted(whoTook(payment), formatWhen(payment.recordedAt, now))}
                  </Text>
                </Column>
                {mayReverse && payment.state === 'review' && (
                  <Button kind="secondary" size="small" label="Review" onPress={() => go('PaymentReview')} />
                )}
                {stands(payment) && payment.method !== 'billed' && <PaymentReceiptButton payment={payment} />}
                {mayReverse && stands(payment) && (
                  <IconButton icon={Undo} label={`Reverse ${name}`} onPress={() => setReversing(payment)} />
                )}
              </Row>
            );
          })
        }
      </QueryView>
      {(hasPaper || payments.data?.some(isOnPaper)) && (
        <ReceiptButton bookingId={booking.id} kind="secondary" size="small" />
      )}
      {reversing && <ReverseDialog payment={reversing} onClose={() => setReversing(null)} />}
    </Card>
  );
}
