import { STANDBY_LASTS } from '@ambufleet/core/api/notifications';
import { toMillis } from '@ambufleet/core/time';
import { useDispatch } from 'react-redux';
import { noticeChanged } from '../../data/offline/slices';
import { describeMessage } from '../../data/push/wording';
import { useDevice } from '../../data/queries/driver';
import { useNow } from '../../platform/clock';
import { dotted, formatWhen } from '../../text/format';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { NavigateButton } from './NavigateButton';

/** The dispatcher's last word, which stays until it is dismissed or a new trip replaces it. */
export function LatestMessage() {
  const t = useT();
  const message = useDevice(({ snapshot }) => snapshot.notice);
  const dispatch = useDispatch();
  const now = useNow();
  if (!message) return null;
  // A phone with no signal is not told that the move is over.
  if (message.kind.startsWith('standby') && now - toMillis(message.at) > STANDBY_LASTS) return null;
  const { place } = message;
  return (
    <Notice
      tone={place ? 'blue' : 'amber'}
      title={describeMessage(message)}
      message={dotted(t('message.from'), formatWhen(message.at, now))}
      action={
        <Row>
          {place && <NavigateButton size="small" to={{ ...place, address: place.name }} />}
          <Button
            kind="secondary"
            size="small"
            label={t('common.gotIt')}
            onPress={() => dispatch(noticeChanged(null))}
          />
        </Row>
      }
    />
  );
}
