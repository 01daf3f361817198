import type { FareLine } from '@ambufleet/core/fareLines';
import { formatRupees } from '@ambufleet/core/money';
import { inEnglish, t } from '../../text/i18n';

/** In English it is the line's own label, as the receipt prints it. */
export function describeFareLine(line: FareLine): string {
  const { kind, label, name = '', quantity, unit = 'trip', percent = 0 } = line;
  if (inEnglish()) return label;
  const rate = formatRupees(line.rate ?? 0);
  switch (kind) {
    case 'base':
    case 'distance':
    case 'return':
    case 'waiting':
      // A line that the phone stored before lines had figures has only its label.
      return quantity === undefined ? label : t(`fareLine.${kind}`, { quantity, rate, percent });
    case 'extra':
      return t(`fareLine.${unit}`, { name, quantity: quantity ?? 1, rate });
    case 'toll':
    case 'parking':
      return t(`cost.${kind}`);
    case 'night':
      return t('fareLine.night', { percent });
    case 'fixed':
    case 'included':
      return t(`fareLine.${kind}`, { name });
    default:
      return t(`fareLine.${kind}`);
  }
}
