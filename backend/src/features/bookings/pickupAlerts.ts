import type { AlertKind } from '@ambufleet/core/api/alerts';
import { toIso } from '@ambufleet/core/time';
import { hasLeftWithoutCode, waitsToConfirm } from '@ambufleet/core/waiting';
import type { BookingChange, BookingRecord } from '../../http/host';
import { endAlerts, raiseAlerts } from '../alerts/alerts';

const stopsToConfirm = (booking: BookingRecord) => waitsToConfirm(booking).map(({ stop }) => stop.seq);

/** Tells the desk of what only it can settle: a wait to confirm, and a patient who left without the code. */
export async function followPickups({ context, tx, before, after }: BookingChange): Promise<void> {
  if (!before?.vehicleId) return;
  const { orgId, id: bookingId, vehicleId, driverId } = before;
  const now = toIso(context.clock.now());
  const raise = (kind: AlertKind, clearedAt?: string) =>
    raiseAlerts(tx, orgId, [{ kind, vehicleId, bookingId, driverId, clearedAt }], now);

  if (stopsToConfirm(after).some((seq) => !stopsToConfirm(before).includes(seq)))
    await raise('waiting_to_confirm', now);
  if (hasLeftWithoutCode(before) === hasLeftWithoutCode(after)) return;
  if (hasLeftWithoutCode(after)) await raise('code_missing');
  else await endAlerts(tx, [{ vehicleId, kind: 'code_missing' }], now);
}
