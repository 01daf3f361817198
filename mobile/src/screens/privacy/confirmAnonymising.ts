import { countOf } from '../../text/format';
import { confirm } from '../../ui/confirm';

export const WHAT_GOES =
  'Names, phones, notes, addresses, pins, routes, tracks and signatures are erased. Fares, payments and demand counts stay.';

export function confirmAnonymising(bookings: number, later?: string): Promise<boolean> {
  return confirm({
    title: `Anonymise ${countOf(bookings, 'booking')}?`,
    message: [WHAT_GOES, later, 'This cannot be undone.'].filter(Boolean).join(' '),
    action: 'Anonymise for good',
  });
}
