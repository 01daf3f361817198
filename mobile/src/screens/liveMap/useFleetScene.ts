import type { Point } from '@ambufleet/core/geo';
import { useMemo } from 'react';
import { approachOf, handoverOnMap, lineOnMap, stopsOnMap } from '../../components/tracking/tripDrawing';
import { isRefusal } from '../../data/api';
import { useBooking, useCallersBookings } from '../../data/queries/bookings';
import { useFleet, useVehicleCard, useWaitingBookings } from '../../data/queries/fleet';
import { useDriversByPhone } from '../../data/queries/users';
import type { MapLine, MapStop } from '../../map/types';
import { useNow } from '../../platform/clock';
import { countFleet, narrowFleet, searchFor, toMapVehicles, type FleetFilter } from './fleetView';
import { nearest } from './framing';
import { asWaiting, waitingPin } from './waiting';

const NONE = [] as const;
const CANDIDATES_IN_FRAME = 3;

interface Choices {
  filter: FleetFilter | undefined;
  search: string;
  vehicleId: string | undefined;
  bookingId: string | undefined;
}

export type FleetScene = ReturnType<typeof useFleetScene>;

/** Everything that the live map shows for the dispatcher's choices. */
export function useFleetScene({ filter, search, vehicleId, bookingId }: Choices) {
  const fleet = useFleet();
  const allWaiting = useWaitingBookings().data?.items;
  const card = useVehicleCard(vehicleId);
  const booking = useBooking(bookingId);
  const called = useCallersBookings(search);
  const callers = called.data?.items;
  const drivers = useDriversByPhone(search).data;
  const now = useNow();

  const all = fleet.data?.vehicles ?? NONE;
  const counts = useMemo(() => ({ ...countFleet(all), waiting: allWaiting?.length ?? 0 }), [all, allWaiting]);
  const shown = useMemo(
    () => narrowFleet(all, filter, search, [...(callers ?? NONE), ...(drivers ?? NONE)]),
    [all, filter, search, callers, drivers],
  );
  const waiting = useMemo(() => {
    const matches = searchFor(search);
    const byWords = (allWaiting ?? NONE).filter(({ number, address }) => matches(number, address));
    const byPhone = (callers ?? NONE)
      .filter((booking) => !byWords.some(({ id }) => id === booking.id))
      .flatMap((booking) => allWaiting?.find(({ id }) => id === booking.id) ?? asWaiting(booking));
    return [...byWords, ...byPhone];
  }, [allWaiting, search, callers]);

  // A refused read keeps its last answer, which would leave a deleted vehicle on the map.
  const isGone = isRefusal(card.error);
  // The card and the fleet are polled apart, and the marker must agree with the card's trail.
  const carded = isGone ? undefined : card.data?.vehicle;
  const selected = useMemo(() => {
    const listed = all.find(({ id }) => id === vehicleId);
    return listed && (listed.lastFixAt ?? '') > (carded?.lastFixAt ?? '') ? listed : (carded ?? listed);
  }, [all, carded, vehicleId]);
  const others = useMemo(() => toMapVehicles(shown).filter(({ id }) => id !== vehicleId), [shown, vehicleId]);
  const [marker] = useMemo(() => toMapVehicles(selected ? [selected] : NONE), [selected]);
  const vehicles = useMemo(() => (marker ? [...others, marker] : others), [others, marker]);
  // No search or filter hides a pin, so a new call always shows.
  const pins = useMemo(
    () => (allWaiting ?? NONE).map((one) => waitingPin(one, now, one.id === bookingId)),
    [allWaiting, now, bookingId],
  );

  const trip = isGone ? undefined : card.data?.trip;
  const chosen = booking.data;
  const pinned = pins.some(({ selected }) => selected);
  const drawing = useMemo((): { lines: MapLine[]; stops: MapStop[] } => {
    if (chosen) {
      const lines = lineOnMap(chosen.source === 'road' ? 'route' : 'estimate', chosen.routePolyline);
      // A waiting booking's pin stands on its first stop.
      return { lines, stops: stopsOnMap(chosen.stops.slice(pinned ? 1 : 0)) };
    }
    const lines = [
      ...lineOnMap('approach', trip && approachOf(trip)),
      ...lineOnMap('route', trip?.routePolyline),
      ...lineOnMap('trail', trip?.trailPolyline),
    ];
    return { lines, stops: [...stopsOnMap(trip?.stops ?? NONE), ...handoverOnMap(trip?.handover)] };
  }, [trip, chosen, pinned]);

  /** Empty until what is chosen has loaded. */
  function selectionPoints(): readonly Point[] {
    const pickup = chosen?.stops[0];
    if (!pickup) return marker && card.isFetched ? [marker, ...drawing.stops] : NONE;
    const able = toMapVehicles(all.filter(({ free, type }) => free && type === chosen.vehicleType));
    return [pickup, ...nearest(able, pickup, CANDIDATES_IN_FRAME)];
  }

  const loaded = fleet.data !== undefined && allWaiting !== undefined;
  return {
    fleet,
    card,
    booking,
    now,
    loaded,
    counts,
    shown,
    waiting,
    called,
    selected,
    marker,
    vehicles,
    pins,
    drawing,
    selectionPoints,
  };
}
