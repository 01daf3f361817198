import type { Stop } from '@ambufleet/core/api/bookingRecord';
import { pinOf } from '@ambufleet/core/stopIdentity';
import { dropOf, pickupsOf } from '@ambufleet/core/stops';
import { MINUTE, toMillis } from '@ambufleet/core/time';
import { isFarFrom } from '@ambufleet/core/waiting';
import type { FormerDrop } from '../../../db/schema/bookings';
import type { BookingRecord, Sighting } from '../../../http/host';
import { raiseAlerts } from '../../alerts/alerts';
import type { LockedBooking } from '../lockedBooking';
import { fareText, quoteTrip } from '../tripQuote';

const FORMER_DROPS_KEPT = 10;
/** Only a fix this close to Dropped says where the trip ended. */
const FIX_WITHIN = 2 * MINUTE;

/** The trip's former drops, once it gives up its present one. */
export function withDropGivenUp(booking: BookingRecord, changedAt: string): FormerDrop[] | null {
  const { diversions, routeKm, source, routePolyline, onRoads, legs, road, fixedPrice, agreedFare } = booking;
  const stop = dropOf(booking.stops);
  if (!stop) return booking.formerDrops;
  const priced = { diversions, routeKm, source, routePolyline, onRoads, legs, road, fixedPrice, agreedFare };
  return [...(booking.formerDrops ?? []), { stop, changedAt, ...priced }].slice(-FORMER_DROPS_KEPT);
}

async function positionAt({ context, tx, record }: LockedBooking, at: number): Promise<Sighting | undefined> {
  const gap = (fix: Sighting) => Math.abs(fix.at - at);
  const fixes = await context.readSightings(tx, record, at - FIX_WITHIN);
  return fixes.filter((fix) => gap(fix) <= FIX_WITHIN).sort((one, other) => gap(one) - gap(other))[0];
}

/**
 * The former drop at which the trip ended, if any. A driver with no signal may have been told of a change by phone, so
 * the drop on their screen proves nothing alone: the vehicle's position decides, and failing that the order of events.
 */
async function findEnding(
  booking: LockedBooking,
  at: string,
  pin: number | null | undefined,
): Promise<FormerDrop | undefined> {
  const { formerDrops, stops } = booking.record;
  const present = dropOf(stops);
  if (!formerDrops || !present) return;
  const seen = formerDrops.filter(
    ({ stop }) => pin === pinOf(stop) || stop.formerPins?.some((former) => former.pin === pin),
  );
  const inForce = (typeof pin === 'number' ? seen : formerDrops).find(
    ({ changedAt }) => toMillis(at) < toMillis(changedAt),
  );
  const former = inForce ?? seen.at(-1);
  if (!former) return;
  const position = await positionAt(booking, toMillis(at));
  const isAt = (stop: Stop) => position && !isFarFrom(stop, position);
  if (isAt(former.stop) === isAt(present)) return inForce;
  return isAt(former.stop) ? former : undefined;
}

/** The fields that undo changes of drop which the driver never followed. It audits that, and alerts the desk. */
export async function undoUnseenDrops(
  booking: LockedBooking,
  at: string,
  pin: number | null | undefined,
): Promise<Partial<BookingRecord>> {
  const former = await findEnding(booking, at, pin);
  if (!former) return {};
  const { tx, record, caller } = booking;
  const { orgId, id: bookingId, vehicleId, driverId } = record;
  const quote = quoteTrip({ road: null, ...former }, { ...record, ...former });
  const [from, to] = [record.fareQuoted, quote.fareQuoted].map(fareText);
  await booking.audit({ action: 'drop_restored', from, to });
  if (vehicleId) {
    const alert = { kind: 'earlier_drop' as const, vehicleId, bookingId, driverId, clearedAt: caller.now };
    await raiseAlerts(tx, orgId, [alert], caller.now);
  }
  const pickups = pickupsOf(record.stops);
  const stops = [...pickups, { ...former.stop, seq: pickups.length + 1 }];
  return { ...quote, stops, diversions: former.diversions, version: record.version + 1 };
}
