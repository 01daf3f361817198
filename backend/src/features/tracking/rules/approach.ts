import { STALE_AFTER } from '@ambufleet/core/api/fleet';
import { distanceKm } from '@ambufleet/core/geo';
import { MINUTE } from '@ambufleet/core/time';
import type { Fix } from '../fix';
import type { Draft, EditedVehicle } from '../fleet/draft';
import { WAKES_WITHIN_KM } from './parked';
import { measureApart, MOVING_KMH } from './source';

/** A moving vehicle is soon on another road than its last fix. */
const MOVING_FIX_HOLDS = 2 * MINUTE;

/** An approach is drawn from the marker. Before a trip's first fix moves that, this notes whether it was too old. */
export function doubtApproach({ unit: { trip }, tracker }: EditedVehicle): void {
  const { fix: marker, memory } = tracker;
  if (memory.approach?.assignmentId === trip?.assignmentId) return;
  memory.approach = trip ? { assignmentId: trip.assignmentId } : undefined;
  if (!trip || trip.approach === 'none') return;
  const holdsFor = (marker?.speedKmh ?? 0) >= MOVING_KMH ? MOVING_FIX_HOLDS : STALE_AFTER;
  // With no marker, the tracker that gave it has been replaced.
  if (!marker || trip.startedAt - marker.at > holdsFor)
    memory.approach = {
      assignmentId: trip.assignmentId,
      doubted: { start: marker && { lat: marker.lat, lon: marker.lon } },
    };
}

/** Draws a doubted approach again, from the first fix since the dispatch. False while that is still to come. */
export function settleApproach(
  draft: Draft,
  { unit, tracker: { memory } }: EditedVehicle,
  fix: Fix,
): boolean {
  if (!unit.trip || !memory.approach) return true;
  const { assignmentId, startedAt } = unit.trip;
  const { doubted, formerStart } = memory.approach;
  const redraw = (replaces: boolean) =>
    draft.redraws.set(unit.vehicle.id, { assignmentId, from: fix, replaces });
  if (formerStart) {
    memory.approach = { assignmentId };
    // A receiver's first fix on waking is its worst, and this one shows that the vehicle had never left.
    if (distanceKm(formerStart, fix) <= WAKES_WITHIN_KM) redraw(true);
  }
  if (!doubted) return true;
  if (fix.at < startedAt && startedAt <= draft.now) return false;
  const { start } = doubted;
  // One that had only slept may already be following the first road.
  const hasLeft = !start || distanceKm(start, fix) > WAKES_WITHIN_KM;
  memory.approach = { assignmentId, ...(hasLeft && start && { formerStart: start }) };
  redraw(hasLeft);
  return true;
}

/** A tracker that comes back far from the phone that stood in for it shows that the phone was not in the vehicle. */
export function restartFromTracker(draft: Draft, { unit, tracker }: EditedVehicle, fix: Fix): void {
  const { trip, vehicle } = unit;
  if (!trip?.corridor || !tracker.fix || trip.corridor.contains(fix)) return;
  const wasSeenOnTrip = (tracker.memory.trackerAt ?? 0) >= trip.startedAt;
  if (!wasSeenOnTrip && measureApart(fix, tracker.fix) !== undefined)
    draft.redraws.set(vehicle.id, { assignmentId: trip.assignmentId, from: fix, replaces: false });
}
