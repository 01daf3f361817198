import { PAYMENT_METHOD_NAMES, paymentsApi, type Payment } from '@ambufleet/core/api/payments';
import { formatRupees } from '@ambufleet/core/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { openBooking } from '../../components/bookings/newBooking';
import { QueryView } from '../../components/QueryView';
import { POLL, useAll } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { dotted, formatWhen } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { EndpointDialog } from './dialogs/EndpointDialog';

const OUTCOMES = {
  applied: {
    label: 'Apply to the trip',
    description: 'It counts towards the fare and gets a receipt.',
    done: 'Payment applied',
  },
  returned: {
    label: 'Mark handed back',
    description: 'The money went back to whoever paid it.',
    done: 'Marked as handed back',
  },
};

export function PaymentReviewScreen() {
  const payments = useAll(paymentsApi.list, { query: { state: 'review' } }, { poll: POLL });
  const now = useNow();
  const [deciding, setDeciding] = useState<{ payment: Payment; outcome: keyof typeof OUTCOMES } | null>(null);
  return (
    <Screen
      title="Payments to review"
      subtitle="Money that a driver took and the trip could not accept."
      width="form"
    >
      <QueryView query={payments}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon={CircleCheck}
              tone="green"
              title="Nothing to review"
              message="Every payment is accounted for."
            />
          ) : (
            items.map((payment) => (
              <Card
                key={payment.id}
                title={`${formatRupees(payment.amount)} · ${PAYMENT_METHOD_NAMES[payment.method]}`}
                action={
                  <Button
                    kind="quiet"
                    size="small"
                    label={`Open ${payment.bookingNumber}`}
                    onPress={() => openBooking(payment.bookingId)}
                  />
                }
              >
                <Text>{payment.reviewReason}</Text>
                <Text variant="caption">
                  {dotted(
                    `Taken by ${payment.recordedByName}`,
                    formatWhen(payment.recordedAt, now),
                    payment.reference,
                  )}
                </Text>
                <Row wrap>
                  {(['applied', 'returned'] as const).map((outcome) => (
                    <Button
                      key={outcome}
                      kind="secondary"
                      size="small"
                      label={OUTCOMES[outcome].label}
                      onPress={() => setDeciding({ payment, outcome })}
                    />
                  ))}
                </Row>
              </Card>
            ))
          )
        }
      </QueryView>
      {deciding && (
        <EndpointDialog
          endpoint={paymentsApi.review}
          id={deciding.payment.id}
          defaults={{ outcome: deciding.outcome }}
          title={`${formatRupees(deciding.payment.amount)} for ${deciding.payment.bookingNumber}`}
          description={OUTCOMES[deciding.outcome].description}
          saveLabel={OUTCOMES[deciding.outcome].label}
          done={OUTCOMES[deciding.outcome].done}
          onClose={() => setDeciding(null)}
        >
          {(control) => <TextField control={control} name="reason" label="Note (optional)" />}
        </EndpointDialog>
      )}
    </Screen>
  );
}
