import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { FareLine } from '@ambufleet/core/fare';
import { roundKm } from '@ambufleet/core/geo';
import { formatRupees } from '@ambufleet/core/money';
import { inEnglish, t } from '../../text/i18n';

/** In English it is the line's own label, as the receipt prints it. */
export function describeFareLine({ rateCard }: Booking, { kind, label, amount }: FareLine): string {
  if (!inEnglish() && (kind === 'toll' || kind === 'parking')) return t(`cost.${kind}`);
  if (inEnglish() || !rateCard) return label;
  const { includedKm, perKm, waitingPerMin } = rateCard;
  switch (kind) {
    case 'base':
      return t('fareLine.base', { km: includedKm });
    case 'distance':
      return t('fareLine.distance', { km: roundKm(amount / perKm), rate: formatRupees(perKm) });
    case 'waiting':
      return t('fareLine.waiting', { minutes: amount / waitingPerMin, rate: formatRupees(waitingPerMin) });
    case 'rounding':
    case 'adjustment':
      return t(`fareLine.${kind}`);
    default:
      return label;
  }
}
