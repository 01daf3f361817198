import type { Booking, CancelReason, Stop } from '@ambufleet/core/api/bookingRecord';
import type { Payment } from '@ambufleet/core/api/payments';
import { formatRupees } from '@ambufleet/core/money';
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
  return stops.length > 2 ? t('stop.pickupOf', { seq, total: stops.length - 1 }) : t('stop.pickup');
}

export function fareOf({ fareFinal, fareQuoted }: Booking): string {
  const fare = fareFinal ?? fareQuoted;
  return fare === null ? 'Fare pending' : formatRupees(fare);
}

export function whoTook(payment: Payment): string {
  const { collectedBy, collectedByName, recordedBy, recordedByName, reversesId, method } = payment;
  if (reversesId || method === 'billed') return recordedByName;
  return `Taken by ${collectedByName}${recordedBy === collectedBy ? '' : `, recorded by ${recordedByName}`}`;
}

/** Up to the first comma that follows a word, so that a house number keeps its street. */
function leadingWords(address: string): string {
  return /^.*?[\p{L}\p{M}]{3}[^,]*/u.exec(address)?.[0] ?? address;
}

/** The first words of each end: `Vaishali Nagar +1 → City Hospital`. */
export function journeyOf({ stops }: Booking): string {
  const [from, to] = [stops[0], stops.at(-1)].map((stop) => stop && leadingWords(stop.address));
  return from ? `${from}${stops.length > 2 ? ` +${stops.length - 2}` : ''} → ${to}` : '';
}
