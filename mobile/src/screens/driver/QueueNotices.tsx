import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useDispatch } from 'react-redux';
import { describeStep } from '../../data/offline/actions';
import {
  selectSetbacks,
  selectUnsent,
  setbackDismissed,
  setbackRetried,
  type Setback,
} from '../../data/offline/slices';
import { useDevice, useSync } from '../../data/queries/driver';
import { useNow } from '../../platform/clock';
import { countOf, formatTime } from '../../text/format';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { MissingCodeNotices } from './MissingCodeNotices';
import { ReviewEndings } from './MoneyNotices';

/** With a good signal an action is gone within this, and a notice would only make the screen jump. */
const SLOW_AFTER = 2000;

function SetbackNotice({ action, outcome, message }: Setback) {
  const dispatch = useDispatch();
  const what = `${describeStep(action.step)} for ${action.bookingNumber} at ${formatTime(action.at)}`;
  const onlyRecordOfMoney = outcome === 'refused' && action.step.kind === 'pay';

  async function dismiss() {
    const question = {
      title: 'Has the office recorded this payment?',
      message: `This phone holds the only record of ${what}.`,
      action: 'Yes, remove it',
    };
    if (!onlyRecordOfMoney || (await confirm(question))) dispatch(setbackDismissed(action.key));
  }

  return (
    <Notice
      tone={outcome === 'review' ? 'amber' : 'red'}
      title={`${what} ${outcome === 'review' ? 'went to the office for review' : 'was refused'}`}
      message={outcome === 'review' ? `${message} Don't record it again.` : message}
      action={
        <Row>
          {onlyRecordOfMoney && (
            <Button
              kind="secondary"
              size="small"
              label="Send again"
              onPress={() => dispatch(setbackRetried(action))}
            />
          )}
          <Button kind="secondary" size="small" label="Dismiss" onPress={dismiss} />
        </Row>
      }
    />
  );
}

/** What has not reached the server, and what it would not take. */
export function QueueNotices() {
  const unsent = useDevice(selectUnsent);
  const setbacks = useDevice(selectSetbacks);
  const savingFails = useDevice((state) => state.savingFails);
  const { error } = useSync();
  const now = useNow(SLOW_AFTER);
  const heldUp = unsent.some(({ at }) => error || Math.abs(now - Date.parse(at)) > SLOW_AFTER);
  return (
    <>
      {savingFails && (
        <Notice
          tone="red"
          title="This phone cannot save"
          message="Free some storage, and keep the app open until your actions are sent."
        />
      )}
      <MissingCodeNotices />
      {heldUp && (
        <Notice
          icon={CloudUpload}
          message={`${countOf(unsent.length, 'action')} not sent yet. Sending is automatic.`}
        />
      )}
      <ReviewEndings />
      {setbacks.map((setback) => (
        <SetbackNotice key={setback.action.key} {...setback} />
      ))}
    </>
  );
}
