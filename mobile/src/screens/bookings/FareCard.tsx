import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { PAYMENT_METHOD_NAMES, paymentsApi, type Payment } from '@ambufleet/core/api/payments';
import { formatRupees } from '@ambufleet/core/money';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { fareOf } from '../../components/bookings/wording';
import { QueryView } from '../../components/QueryView';
import { ReceiptButton } from '../../components/ReceiptButton';
import { POLL, useAll } from '../../data/queries/hooks';
import { useMay } from '../../data/session/useProfile';
import { dotted, formatWhen } from '../../text/format';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ReverseDialog } from './dialogs/moneyDialogs';

export function FareCard({ booking, now }: { booking: Booking; now: number }) {
  const { fareLines, fareFinal, writtenOff, balance, status } = booking;
  return (
    <>
      {status !== 'cancelled' && (
        <Card title="Fare">
          {fareLines.map(({ kind, label, amount }) => (
            <Fact key={kind} label={label}>
              {formatRupees(amount)}
            </Fact>
          ))}
          <Fact strong label={fareFinal === null ? 'Quoted' : 'Final fare'}>
            {fareOf(booking)}
          </Fact>
          {writtenOff > 0 && <Fact label="Written off">{formatRupees(writtenOff)}</Fact>}
          {!!balance && (
            <Fact strong label="Left to pay">
              {formatRupees(balance)}
            </Fact>
          )}
        </Card>
      )}
      <PaymentsCard booking={booking} now={now} />
    </>
  );
}

function standingOf({ state, reversed, reversesId, receiptNumber }: Payment): string | null {
  if (state !== 'applied') return state === 'review' ? 'Held for review' : 'Handed back';
  return reversesId ? 'Reversal' : dotted(receiptNumber, reversed && 'reversed');
}

function PaymentsCard({ booking, now }: { booking: Booking; now: number }) {
  const payments = useAll(paymentsApi.list, { query: { bookingId: booking.id } }, { poll: POLL });
  const mayReverse = useMay()(paymentsApi.reverse);
  const [reversing, setReversing] = useState<Payment | null>(null);
  if (booking.paid === 0 && !payments.data?.length) return null;
  return (
    <Card title="Payments">
      <QueryView quiet query={payments}>
        {(items) =>
          items.map((payment) => {
            const name = `${formatRupees(payment.amount)} · ${PAYMENT_METHOD_NAMES[payment.method]}`;
            const reversible = payment.state === 'applied' && !payment.reversed && !payment.reversesId;
            return (
              <Row key={payment.id}>
                <Column grow gap="none">
                  <Text variant="strong">{name}</Text>
                  <Text variant="caption">{dotted(standingOf(payment), payment.reference)}</Text>
                  <Text variant="caption">
                    {dotted(payment.recordedByName, formatWhen(payment.recordedAt, now))}
                  </Text>
                </Column>
                {mayReverse && reversible && (
                  <IconButton icon={Undo} label={`Reverse ${name}`} onPress={() => setReversing(payment)} />
                )}
              </Row>
            );
          })
        }
      </QueryView>
      {booking.paid > 0 && <ReceiptButton bookingId={booking.id} kind="secondary" size="small" />}
      {reversing && <ReverseDialog payment={reversing} onClose={() => setReversing(null)} />}
    </Card>
  );
}
