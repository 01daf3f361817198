import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { ReviewOutcome } from '@ambufleet/core/api/payments';
import { leftToCollect } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { useDispatch } from 'react-redux';
import { reviewDismissed } from '../../data/offline/slices';
import { useDevice } from '../../data/queries/driver';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

const ENDINGS: Record<ReviewOutcome, [title: string, message: string]> = {
  applied: ['was applied to the trip', 'It has a receipt, and counts as taken by you.'],
  duplicate: ['was already recorded', 'It counts once, as taken by you.'],
  returned: ['was marked as handed back', 'If you still have it, call the office.'],
};

export function ReviewEndings() {
  const reviews = useDevice(({ snapshot }) => snapshot.reviews);
  const dispatch = useDispatch();
  return reviews?.map(({ id, money }) => {
    if (!money?.outcome) return null;
    const [title, message] = ENDINGS[money.outcome];
    return (
      <Notice
        key={id}
        title={`${formatRupees(money.amount)} for ${money.bookingNumber} ${title}`}
        message={message}
        action={
          <Button
            kind="secondary"
            size="small"
            label="Got it"
            onPress={() => dispatch(reviewDismissed(id))}
          />
        }
      />
    );
  });
}

/** So that nobody is asked twice for money which the office has yet to count. */
export function AlreadyPaidNotice({ trip }: { trip: Booking }) {
  if (!trip.inReview || trip.balance === 0) return null;
  const rest = leftToCollect(trip);
  return (
    <Notice
      tone="amber"
      title={`${formatRupees(trip.inReview)} has already been paid`}
      message={`A driver took it, and the office is reviewing it. ${
        rest > 0 ? `Collect only ${formatRupees(rest)}.` : 'Do not collect it again.'
      }`}
    />
  );
}
