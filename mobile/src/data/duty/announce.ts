import type { Notification } from '@ambufleet/core/api/notifications';
import type { Priority } from '@ambufleet/core/api/vehicles';
import { AppState } from 'react-native';
import { playChime, setRinging } from '../../platform/chime';
import { showNotice, withdrawNotice } from '../../platform/notices';
import { t } from '../../text/i18n';
import { toast } from '../../ui/toast';
import { device } from '../offline/device';
import { noticeChanged, reviewEnded, standbyEnded } from '../offline/slices';
import { isRecent } from '../push/usePush';
import { describeMessage } from '../push/wording';
import { ONE_BEAT } from './trail';

const RING = 'ring';
/** In the phone's tray, each word on a standby move takes the place of the last. */
const STANDBY = 'standby';

let rangAt: number | null = null;

export function isInFront(): boolean {
  return AppState.currentState === 'active';
}

/** Each beat renews the ring while `trip` waits, so it needs no timer and outlasts a swipe. */
export async function ringFor(trip: { number?: string; priority?: Priority } | null): Promise<void> {
  if (trip ? rangAt !== null && Math.abs(Date.now() - rangAt) < ONE_BEAT : rangAt === null) return;
  rangAt = trip && Date.now();
  const news = trip?.priority === 'emergency' ? 'emergency.newTrip' : 'home.newTrip';
  const title = trip?.number ? t(news, { number: trip.number }) : t('message.assigned');
  await Promise.all([
    setRinging(trip !== null),
    trip && !isInFront() ? showNotice({ id: RING, title, body: t('ring.answer') }) : withdrawNotice(RING),
  ]);
}

/** A new trip is left to the ring, which goes by whether it is still unanswered. */
export async function announce(message: Notification): Promise<void> {
  const { kind, money } = message;
  const id = kind.startsWith(STANDBY) ? STANDBY : message.id;
  if (kind === 'standby_ended') {
    device.store.dispatch(standbyEnded());
    return withdrawNotice(STANDBY);
  }
  // Other news of money shows on its trip, and must not push out the dispatcher's last word.
  if (kind === 'payment_reviewed') device.store.dispatch(reviewEnded(message));
  else if (!money) device.store.dispatch(noticeChanged(kind === 'assigned' ? null : message));
  if (kind === 'assigned' || !isRecent(message)) return;

  const title = describeMessage(message);
  if (isInFront()) toast(title, { trouble: kind !== 'standby' && !money });
  await Promise.all([playChime(), !isInFront() && showNotice({ id, title, body: t('message.from') })]);
}
