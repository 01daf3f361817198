import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { advanceOn, expectedBalance, leftToCollect } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { useDispatch } from 'react-redux';
import { reviewDismissed } from '../../data/offline/slices';
import { useDevice } from '../../data/queries/driver';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function ReviewEndings() {
  const t = useT();
  const reviews = useDevice(({ snapshot }) => snapshot.reviews);
  const dispatch = useDispatch();
  return reviews?.map(({ id, money }) => {
    if (!money?.outcome) return null;

    return (
      <Notice
        key={id}
        title={t(`review.${money.outcome}`, {
          amount: formatRupees(money.amount),
          number: money.bookingNumber,
        })}
        message={t(`review.${money.outcome}Note`)}
        action={
          <Button
            kind="secondary"
            size="small"
            label={t('common.gotIt')}
            onPress={() => dispatch(reviewDismissed(id))}
          />
        }
      />
    );
  });
}

/** So that nobody is asked twice for money which the office has yet to count. */
export function AlreadyPaidNotice({ trip }: { trip: Booking }) {
  const t = useT();
  if (!trip.inReview || (trip.balance ?? 1) <= 0) return null;
  const rest = leftToCollect(trip);
  return (
    <Notice
      tone="amber"
      title={t('payment.alreadyPaid', { amount: formatRupees(trip.inReview) })}
      message={
        rest > 0 ? t('payment.collectOnly', { amount: formatRupees(rest) }) : t('payment.collectNothing')
      }
    />
  );
}

/** Before there is a final fare, so that nobody is asked for the whole of it. */
export function AdvanceNotice({ trip }: { trip: Booking }) {
  const t = useT();
  if (advanceOn(trip) === 0) return null;
  const rest = expectedBalance(trip);
  return (
    <Notice
      title={t('fare.advancePaid')}
      message={
        rest === null
          ? t('fare.balanceLater')
          : rest > 0
            ? t('fare.balanceSoFar', { amount: formatRupees(rest) })
            : t('fare.noBalanceSoFar')
      }
    />
  );
}
