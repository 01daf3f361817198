import {
  PAYMENT_METHOD_NAMES,
  paymentsApi,
  REVIEW_OUTCOMES,
  type Payment,
  type ReviewOutcome,
} from '@ambufleet/core/api/payments';
import { formatRupees } from '@ambufleet/core/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { openBooking } from '../../components/bookings/newBooking';
import { whoTook } from '../../components/bookings/wording';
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
import { OUTCOMES, ReviewDialog } from './dialogs/ReviewDialog';

export function PaymentReviewScreen() {
  const payments = useAll(paymentsApi.list, { query: { state: 'review' } }, { poll: POLL });
  const now = useNow();
  const [deciding, setDeciding] = useState<{ payment: Payment; outcome: ReviewOutcome } | null>(null);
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
                  {dotted(whoTook(payment), formatWhen(payment.recordedAt, now), payment.reference)}
                </Text>
                <Row wrap>
                  {REVIEW_OUTCOMES.map((outcome) => (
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
      {deciding && <ReviewDialog {...deciding} onClose={() => setDeciding(null)} />}
    </Screen>
  );
}
