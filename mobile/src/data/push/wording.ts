import type { Notification } from '@ambufleet/core/api/notifications';
import { formatRupees } from '@ambufleet/core/money';
import { t } from '../../text/i18n';

function describeNews({ kind, place, relief, undone, money }: Notification): string {
  if (relief) return t('message.relief', { regNumber: relief });
  if (undone) return t('message.undone');
  return t(`message.${kind}`, {
    place: place?.name ?? '',
    amount: formatRupees(money?.amount ?? 0),
    number: money?.bookingNumber ?? '',
  });
}

/** News of money names its booking by itself. */
export function describeMessage(message: Notification): string {
  const { bookingNumber: number, money } = message;
  const news = describeNews(message);
  return number && !money ? t('message.about', { number, news }) : news;
}
