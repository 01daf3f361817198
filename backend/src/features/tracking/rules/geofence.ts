import type { GeofenceState } from '@ambufleet/core/api/fleet';
import type { Point } from '@ambufleet/core/geo';
import type { Draft, EditedVehicle } from '../fleet/draft';
import type { ActiveTrip, FenceMemory, Memory } from '../fleet/types';

const FIXES_FOR_DEVIATION = 3;
const MOST_UNJUDGED = 20;

function fenceOf({ fence }: Memory, { assignmentId }: ActiveTrip): FenceMemory {
  return fence?.assignmentId === assignmentId ? fence : { assignmentId, reachedRoute: false, offRoute: 0 };
}

export function geofenceState(trip: ActiveTrip, memory: Memory): GeofenceState {
  if (!trip.corridor) return 'off';
  const { reachedRoute, adrift } = fenceOf(memory, trip);
  return (trip.approach !== 'none' || reachedRoute) && !(adrift && memory.byPhone) ? 'armed' : 'waiting';
}

/** Has the geofence pass over the phone's fixes until one is on the route. */
export function waitForRoute({ unit: { trip }, tracker: { memory } }: EditedVehicle): void {
  if (trip) memory.fence = { ...fenceOf(memory, trip), adrift: true };
}

/** Route deviation: over 500 m from the trip's lines for three fixes in a row. `fix` is the newest, if any. */
export function checkGeofence(draft: Draft, edited: EditedVehicle, fix?: Point): void {
  const { trip } = edited.unit;
  const { memory } = edited.tracker;
  if (memory.fence?.assignmentId !== trip?.assignmentId || !trip?.corridor) {
    memory.fence = undefined;
    draft.clear(edited, 'route_deviation');
  }
  if (!trip?.corridor) return;

  const { assignmentId, unjudged = [], ...fence } = fenceOf(memory, trip);
  const points = fix ? [...unjudged, { lat: fix.lat, lon: fix.lon }] : unjudged;
  if (points.length === 0) return;
  if (trip.approach === 'routing' || draft.redraws.has(edited.unit.vehicle.id)) {
    if (fix) memory.fence = { assignmentId, ...fence, unjudged: points.slice(-MOST_UNJUDGED) };
    return;
  }
  let { reachedRoute, offRoute } = fence;
  let adrift = memory.byPhone && fence.adrift;
  for (const point of points) {
    if (trip.corridor.contains(point)) {
      reachedRoute = true;
      offRoute = 0;
      adrift = undefined;
      draft.clear(edited, 'route_deviation');
    } else if (!adrift && (reachedRoute || trip.approach === 'found')) {
      offRoute += 1;
      if (offRoute >= FIXES_FOR_DEVIATION) draft.raise(edited, 'route_deviation');
    }
  }
  memory.fence = { assignmentId, reachedRoute, offRoute, adrift };
}
