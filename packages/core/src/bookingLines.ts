import type { Booking } from './api/bookingRecord';
import { computeFare, type FareTerms, type Incurred } from './fare';
import { toLine, type FareLine } from './fareLines';

/** They add up to the final fare, once there is one. */
export function fareLinesOf(
  booking: FareTerms & Incurred & Pick<Booking, 'status' | 'fareFinal'>,
): FareLine[] {
  const { status, fareFinal } = booking;
  if (status === 'cancelled' && fareFinal !== null) return [toLine({ kind: 'cancellation' }, fareFinal)];
  const priced = computeFare(booking, booking);
  if (!priced) return [];
  const adjustment = (fareFinal ?? priced.fare) - priced.fare;
  return adjustment ? [...priced.lines, toLine({ kind: 'adjustment' }, adjustment)] : priced.lines;
}
