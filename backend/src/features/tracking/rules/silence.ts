import { STALE_AFTER } from '@ambufleet/core/api/fleet';
import { distanceKm } from '@ambufleet/core/geo';
import { MINUTE, toIso } from '@ambufleet/core/time';
import type { Report } from '../fix';
import type { Draft, EditedVehicle } from '../fleet/draft';
import type { Tracked, Tracker } from '../fleet/types';
import { isNapping, lastHeardAt, sleepsWhenParked } from './parked';
import { MOVING_KMH, phoneOf } from './source';

/** For how long after its last position a vehicle that may be driving is excused by mere signs of life. */
const BLIND_AT_MOST = 10 * MINUTE;
/** An engine switched off this soon after the last position has stopped under a roof nearby. */
const PARKS_WITHIN = 2 * MINUTE;
/** A tower fix further than this from the marker shows that the vehicle has left it. */
const TOWER_REACH_KM = 5;

/** When the marker was last known to be right: the heartbeats of one parked beside it vouch for it, until it stirs. */
export function placedAt(tracker: Pick<Tracker, 'fix' | 'memory'>): number {
  const { parked, stirredAt = Infinity } = tracker.memory;
  const fixAt = tracker.fix?.at ?? 0;
  return parked && parked.since - fixAt <= PARKS_WITHIN ? Math.min(stirredAt, lastHeardAt(tracker)) : fixAt;
}

export function isStale(tracker: Pick<Tracker, 'fix' | 'memory'>, now: number): boolean {
  return tracker.fix !== null && now - placedAt(tracker) > STALE_AFTER;
}

/** A phone stops with its driver's duty, and a tracker when it is detached. Neither is a lost signal. */
function hasSignedOff(tracked: Tracked): boolean {
  return tracked.tracker.memory.byPhone ? phoneOf(tracked) === null : !tracked.unit.vehicle.gpsDeviceId;
}

/** A fix ends a silence only if it is fresh itself, so that a slow backlog brings no second alert. */
export function endSilence(draft: Draft, edited: EditedVehicle): void {
  if (draft.now - lastHeardAt(edited.tracker) > STALE_AFTER) return;
  edited.tracker.memory.silenceAlerted = undefined;
  edited.tracker.memory.lostOn = undefined;
  draft.clear(edited, 'stale_position');
}

/** A tracker whose aerial is cut or jammed goes on talking while the vehicle is driven away. */
function followStirring({ fix: marker, memory, ignition }: Tracker, report: Report): void {
  const isFar = report.vague && report.located && marker && distanceKm(marker, report) > TOWER_REACH_KM;
  const isMoving = ignition !== false && (report.speedKmh ?? 0) >= MOVING_KMH;
  if (isFar || isMoving || report.ignition) memory.stirredAt ??= report.signalsAt;
  const hasStirredLong = report.signalsAt - (memory.stirredAt ?? Infinity) > PARKS_WITHIN;
  if (isFar || isMoving || ignition === false) memory.parked &&= { ...memory.parked, idling: undefined };
  if (hasStirredLong && !memory.parked?.idling) memory.parked = undefined;
  if (report.ignition === false && !isFar) memory.stirredAt = undefined;
}

/** Takes a tower fix, or a standing vehicle's heartbeat. Neither may hide a vehicle that is being driven untracked. */
export function noteSignOfLife(draft: Draft, edited: EditedVehicle, report: Report): void {
  const { vague, signalsAt } = report;
  const { fix: marker, memory, ignition } = edited.tracker;
  const { trip } = edited.unit;
  if (!marker || memory.lostOn || signalsAt <= lastHeardAt(edited.tracker)) return;
  followStirring(edited.tracker, report);
  // One that lost the sky on its way in, and has since stopped, is not being driven untracked. A repeat does not say that.
  const parksWithin = report.located && !vague ? PARKS_WITHIN : STALE_AFTER;
  if (ignition === false && !memory.stirredAt && signalsAt - marker.at <= parksWithin)
    memory.parked ??= { lat: marker.lat, lon: marker.lon, since: signalsAt };
  if (!vague && !memory.parked) return;
  // The heartbeat that tells of the engine's start counts, which gives the tracker five minutes to find the sky.
  const stirredFor = memory.parked?.idling ? 0 : signalsAt - (memory.stirredAt ?? signalsAt);
  if (stirredFor > (vague ? BLIND_AT_MOST : 0)) return;
  const mayBeDriving = trip && (trip.boardedAt || !memory.parked || ignition !== false);
  if (mayBeDriving && signalsAt - Math.max(marker.at, trip.startedAt) > BLIND_AT_MOST) return;
  memory.aliveAt = signalsAt;
  endSilence(draft, edited);
}

/**
 * A source that is quiet by habit gets five minutes from the dispatch, and from the pickup, to wake. Among sleepers,
 * one whose silence began with its engine off, and has had its first alert, gets those from the dispatch.
 */
function silentSince(tracked: Tracked, now: number, amongSleepers: boolean): number {
  const { trip } = tracked.unit;
  const { memory, ignition } = tracked.tracker;
  const heardAt = Math.max(lastHeardAt(tracked.tracker), phoneOf(tracked)?.fixAt ?? 0);
  if (!trip) return heardAt;
  const isSleeper = memory.parked && sleepsWhenParked(memory);
  const wasOff = memory.byPhone
    ? isStale(tracked.tracker, trip.startedAt)
    : amongSleepers && memory.parked?.alerted && ignition === false && !trip.boardedAt;
  const wakeAt = isSleeper ? (trip.boardedAt ?? trip.startedAt) : wasOff ? trip.startedAt : 0;
  return wakeAt > now ? heardAt : Math.max(heardAt, wakeAt);
}

/**
 * Stale position: nothing from tracker or phone for over five minutes. One alert a silence, and none in maintenance.
 * A parked spell is one silence, and a trip that starts in a silence raises its own.
 */
export function checkSilence(draft: Draft, edited: EditedVehicle, amongSleepers: boolean): void {
  const { fix, memory, ignition } = edited.tracker;
  const { trip, vehicle } = edited.unit;
  if (!fix) return draft.clear(edited, 'stale_position');
  endSilence(draft, edited);
  if (vehicle.maintenance) return draft.clear(edited, 'stale_position');
  if (
    draft.now - silentSince(edited, draft.now, amongSleepers) <= STALE_AFTER ||
    isNapping(edited, draft.now)
  )
    return;

  if (trip) {
    if (memory.lostOn === trip.assignmentId) return;
    memory.lostOn = trip.assignmentId;
    if (ignition === false) memory.parked &&= { ...memory.parked, alerted: true, engineOff: true };
    memory.silenceAlerted = true;
    draft.clear(edited, 'stale_position');
    draft.raise(edited, 'stale_position');
  } else if (hasSignedOff(edited)) {
    // Nor is the wait for the first fix of the next duty.
    memory.silenceAlerted = true;
    memory.parked = undefined;
    draft.clear(edited, 'stale_position');
  } else if (!memory.silenceAlerted && !memory.parked?.alerted) {
    memory.silenceAlerted = true;
    memory.parked &&= { ...memory.parked, alerted: true, engineOff: ignition === false };
    draft.raise(edited, 'stale_position');
  }
}

/** The last fix of any vehicle, if several should be reporting and none is. */
export function feedSilentSince(vehicles: Iterable<Tracked>, now: number): string | null {
  let silent = 0;
  let last = 0;
  for (const tracked of vehicles) {
    if (!tracked.tracker.fix || hasSignedOff(tracked)) continue;
    last = Math.max(last, lastHeardAt(tracked.tracker));
    if (now - last <= STALE_AFTER) return null;
    if (!isNapping(tracked, now)) silent += 1;
  }
  return silent > 1 ? toIso(last) : null;
}
