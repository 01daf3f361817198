import { countOf } from '../../text/format';
import { confirm } from '../../ui/confirm';

export const WHAT_GOES =
  'Names, phones, notes, addresses, pins, routes, tracks and signatures are erased. Fares, payments and demand counts stay.';

export function confirmAnonymising(bookings: number): Promise<boolean> {
  return confirm({
    title: `Anonymise ${countOf(bookings, 'booking')}?`,
    message: `${WHAT_GOES} This cannot be undone.`,
    action: 'Anonymise for good',
  });
}
