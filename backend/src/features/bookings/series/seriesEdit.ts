import type { StopInput } from '@ambufleet/core/api/bookingRecord';
import type { Received } from '@ambufleet/core/api/endpoint';
import type { FixedPrice } from '@ambufleet/core/api/fixedPrices';
import type { savedTripsApi } from '@ambufleet/core/api/savedTrips';
import { runsAlong } from '@ambufleet/core/priceTerms';
import { wayBack } from '@ambufleet/core/series';
import { startOfIst, toIso, toMillis } from '@ambufleet/core/time';
import type { BookingRecord } from '../../../http/host';

type Changes = Omit<Received<typeof savedTripsApi.update>['body'], 'trips'>;

/** `trip` runs the other way, so the two ends change places. Any further pickups of its own stay. */
function turnedRound(stops: readonly StopInput[], trip: BookingRecord): StopInput[] {
  const [pickup, drop] = wayBack(stops);
  if (!pickup || !drop) return trip.stops;
  return trip.stops.map((stop) => (stop.boards ? pickup : stop.kind === 'drop' ? drop : stop));
}

/**
 * What one edit, made on `first`, means for each of the named trips. A new time gives those that run the same way its
 * time of day, and each return keeps its distance in time from its outward trip. `fixedPrice` is one that the edit takes.
 */
export function changesFor(
  first: BookingRecord,
  named: readonly BookingRecord[],
  { scheduledAt: given, ...changes }: Changes,
  now: string,
  fixedPrice?: FixedPrice,
): (trip: BookingRecord) => Changes & { whenReady?: boolean } {
  const scheduledAt = given === null ? now : given;
  const runsTheSameWay = (trip: BookingRecord) => !trip.returnOf === !first.returnOf;

  function timeOf(trip: BookingRecord): number | undefined {
    if (!scheduledAt) return;
    if (trip.id === first.id) return toMillis(scheduledAt);
    if (runsTheSameWay(trip))
      return startOfIst(trip.scheduledAt, 'day') + toMillis(scheduledAt) - startOfIst(scheduledAt, 'day');
    const outward = named.find(({ id }) => id === trip.returnOf);
    const moved = outward && timeOf(outward);
    return moved && toMillis(trip.scheduledAt) + moved - toMillis(outward.scheduledAt);
  }

  return (trip) => {
    const time = timeOf(trip);
    const timed = { ...changes, ...(time !== undefined && { scheduledAt: toIso(time) }) };
    if (runsTheSameWay(trip)) return timed;
    const { stops, manualKm } = changes;
    const isSameRoad = trip.stops.length === 2 && (stops ?? first.stops).length === 2;
    const ownStops = stops && turnedRound(stops, trip);
    // A fixed price may be for one way only.
    const fits =
      fixedPrice?.vehicleType === (changes.vehicleType ?? trip.vehicleType) &&
      runsAlong(fixedPrice, ownStops ?? trip.stops);
    return {
      ...timed,
      stops: ownStops,
      manualKm: isSameRoad ? manualKm : undefined,
      fixedPriceId: fits || changes.fixedPriceId === null ? changes.fixedPriceId : undefined,
      whenReady: trip.whenReady,
    };
  };
}
