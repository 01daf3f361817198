import type { Notification } from '@ambufleet/core/api/notifications';
import { formatRupees } from '@ambufleet/core/money';
import { t } from '../../text/i18n';

export function describeMessage({ kind, place, relief, money }: Notification): string {
  if (relief) return t('message.relief', { regNumber: relief });
  return t(`message.${kind}`, {
    place: place?.name ?? '',
    amount: formatRupees(money?.amount ?? 0),
    number: money?.bookingNumber ?? '',
  });
}
