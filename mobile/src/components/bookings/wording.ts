import type { Booking, CancelReason, Stop } from '@ambufleet/core/api/bookingRecord';
import type { Payment } from '@ambufleet/core/api/payments';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { fareSoFar } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { dropOf, pickupsOf } from '@ambufleet/core/stops';
import { dotted } from '../../text/format';
import { t } from '../../text/i18n';

export const CANCEL_REASON_NAMES: Record<CancelReason, string> = {
  caller_cancelled: 'Caller cancelled',
  no_vehicle: 'No vehicle',
  duplicate: 'Duplicate',
  test: 'Test',
  other: 'Other',
};

export function patientOf({ patientName, anonymisedAt }: Booking): string {
  return patientName ?? t(anonymisedAt ? 'patient.anonymised' : 'patient.unknown');
}

/** `B-000123 · Asha Verma` */
export function nameBooking(booking: Booking): string {
  return dotted(booking.number, patientOf(booking));
}

export function nameStop({ stops }: Booking, { kind, seq }: Stop): string {
  if (kind === 'drop') return t('stop.drop');
  const total = pickupsOf(stops).length;
  return total > 1 ? t('stop.pickupOf', { seq, total }) : t('stop.pickup');
}

/** `ALS at the BLS fare`, where another type than the booked one was sent. */
export function upgradeOf({ assignedType, vehicleType }: Booking): string | null {
  if (!assignedType || assignedType === vehicleType) return null;
  return `${VEHICLE_TYPE_NAMES[assignedType]} at the ${VEHICLE_TYPE_NAMES[vehicleType]} fare`;
}

export function fareOf(booking: Booking): string {
  const fare = fareSoFar(booking);
  return fare === null ? 'Fare pending' : formatRupees(fare);
}

export function whoTook(payment: Payment): string {
  const { collectedBy, collectedByName, recordedBy, recordedByName, reversesId, method } = payment;
  if (reversesId || method === 'billed') return recordedByName;
  return `${payment.kind === 'refund' ? 'Paid' : 'Taken'} by ${collectedByName}${recordedBy === collectedBy ? '' : `, recorded by ${recordedByName}`}`;
}

/** Up to the first comma that follows a word, so that a house number keeps its street. */
function leadingWords(address: string): string {
  return /^.*?[\p{L}\p{M}]{3}[^,]*/u.exec(address)?.[0] ?? address;
}

/** The first words of each end: `Vaishali Nagar +1 → City Hospital`. */
export function journeyOf({ stops }: { stops: Pick<Stop, 'kind' | 'address'>[] }): string {
  const [from, to] = [stops[0], dropOf(stops)].map((stop) => stop && leadingWords(stop.address));
  const more = pickupsOf(stops).length - 1;
  return from ? `${from}${more > 0 ? ` +${more}` : ''} → ${to ?? 'drop to come'}` : '';
}
