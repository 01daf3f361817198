import { formatRupees } from '@ambufleet/core/money';
import { REVIEW_REASONS, type ReviewReason } from '@ambufleet/core/reviewReasons';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useDispatch } from 'react-redux';
import { nameCost } from '../../components/bookings/CostRow';
import {
  selectSetbacks,
  selectUnsent,
  setbackDismissed,
  setbackRetried,
  type Setback,
} from '../../data/offline/slices';
import { useDevice, useSync } from '../../data/queries/driver';
import { useNow } from '../../platform/clock';
import { formatTime } from '../../text/format';
import { useT } from '../../text/i18n';
import { describeRefusal } from '../../text/refusals';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { MissingCodeNotices } from './MissingCodeNotices';
import { ReviewEndings } from './MoneyNotices';

/** With a good signal an action is gone within this, and a notice would only make the screen jump. */
const SLOW_AFTER = 2000;

function reviewReasonOf(message: string): ReviewReason | 'other' {
  const reasons = Object.keys(REVIEW_REASONS) as ReviewReason[];
  return reasons.find((reason) => message.startsWith(REVIEW_REASONS[reason])) ?? 'other';
}

function SetbackNotice({ action, outcome, message, problem = { code: 'unknown', message } }: Setback) {
  const t = useT();
  const dispatch = useDispatch();
  const { step } = action;
  const entry = { number: action.bookingNumber, time: formatTime(action.at) };
  const payment = step.kind === 'pay' && {
    ...entry,
    amount: formatRupees(step.amount),
    method: t(`method.${step.method}`),
  };
  const onlyRecordOfMoney = outcome === 'refused' && payment;

  async function dismiss() {
    const question = onlyRecordOfMoney && {
      title: t('queue.askRecorded'),
      message: t('queue.onlyRecord', payment),
      action: t('queue.yesRemove'),
    };
    if (!question || (await confirm(question))) dispatch(setbackDismissed(action.key));
  }

  return (
    <Notice
      tone={outcome === 'review' ? 'amber' : 'red'}
      title={
        payment
          ? t(outcome === 'review' ? 'queue.paymentInReview' : 'queue.paymentRefused', payment)
          : t('queue.stepRefused', {
              ...entry,
              step: step.kind === 'addCost' ? nameCost(step.cost) : t(`step.${step.kind}`),
            })
      }
      message={outcome === 'review' ? t(`reviewReason.${reviewReasonOf(message)}`) : describeRefusal(problem)}
      action={
        <Row>
          {onlyRecordOfMoney && (
            <Button
              kind="secondary"
              size="small"
              label={t('queue.sendAgain')}
              onPress={() => dispatch(setbackRetried(action))}
            />
          )}
          <Button kind="secondary" size="small" label={t('queue.dismiss')} onPress={dismiss} />
        </Row>
      }
    />
  );
}

/** What has not reached the server, and what it would not take. */
export function QueueNotices() {
  const t = useT();
  const unsent = useDevice(selectUnsent);
  const setbacks = useDevice(selectSetbacks);
  const savingFails = useDevice((state) => state.savingFails);
  const { error } = useSync();
  const now = useNow(SLOW_AFTER);
  const heldUp = unsent.some(({ at }) => error || Math.abs(now - Date.parse(at)) > SLOW_AFTER);
  return (
    <>
      {savingFails && <Notice tone="red" title={t('queue.cannotSave')} message={t('queue.cannotSaveNote')} />}
      <MissingCodeNotices />
      {heldUp && <Notice icon={CloudUpload} message={t('queue.unsent', { count: unsent.length })} />}
      <ReviewEndings />
      {setbacks.map((setback) => (
        <SetbackNotice key={setback.action.key} {...setback} />
      ))}
    </>
  );
}
