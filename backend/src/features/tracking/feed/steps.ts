import { DAY } from '@ambufleet/core/time';
import { CLOCK_TOLERANCE, type Fix, type Report } from '../fix';
import type { Draft, EditedVehicle } from '../fleet/draft';
import type { FiledFix } from '../fleet/types';
import { doubtApproach, settleApproach } from '../rules/approach';
import { followClockBack } from '../rules/clocks';
import { checkCooling } from '../rules/cooling';
import { checkGeofence } from '../rules/geofence';
import { confirmsJump, isJump, noteDriving, refusesAsImpossible } from '../rules/jump';
import { checkPanic } from '../rules/panic';
import { followParking } from '../rules/parked';
import { endSilence, noteSignOfLife } from '../rules/silence';
import { trackerFixAt } from '../rules/source';
import { readAc } from './acSource';
import type { Step, Verdict } from './arrival';
import { noteAttributes } from './attributes';
import { momentKey, type Past } from './past';
import { changeSource, excusePhone, lapseSignals, yieldToTracker } from './sourceSteps';

/** Older than any backlog or recording: the tracker's clock was never set. */
const OLDEST_FIX = 5 * 365 * DAY;

const takePanic: Step = ({ draft, edited, report }) => {
  if (!report.byPhone) checkPanic(draft, edited, report);
};

const refuseFuture: Step = ({ draft, fix }) => (fix.at > draft.now + CLOCK_TOLERANCE ? 'future' : undefined);

/** Ignition and AC count even from a message whose position does not. */
const takeSignals: Step = ({ draft, edited, report, fix }) => {
  const { tracker } = edited;
  const { memory } = tracker;
  if (fix.byPhone || report.signalsAt < (memory.signalsAt ?? 0)) return;
  const isRepeat = report.signalsAt === memory.signalsAt;
  const isNewFix = report.located && !isRepeat && fix.at > (trackerFixAt(tracker) ?? 0);
  if (!isNewFix && fix.ignition === null && fix.acOn === null) return;
  memory.signalsAt = report.signalsAt;
  tracker.ignition = fix.ignition ?? (isNewFix ? null : tracker.ignition);
  tracker.acOn = fix.acOn ?? (isNewFix ? null : tracker.acOn);
  if (fix.acOn === true) memory.acOffSince = undefined;
  // A repeat does not say when its new value was read.
  if (fix.acOn === false) memory.acOffSince ??= isRepeat ? draft.now : report.signalsAt;
  checkCooling(draft, edited, report.signalsAt);
};

/** Traccar passes on a heartbeat as the last fix again, with a newer device time. */
const takeHeartbeat: Step = ({ draft, edited, report }) => {
  const { fix: marker, memory } = edited.tracker;
  const bringsNoPosition = !report.located || report.vague || report.at === marker?.at;
  if (bringsNoPosition && report.byPhone === memory.byPhone) noteSignOfLife(draft, edited, report);
};

const requirePosition: Step = ({ draft, report }) => {
  if (!report.located) return 'no_position';
  if (report.vague) return 'vague';
  if (draft.now - report.at > OLDEST_FIX) return 'too_old';
};

/** A phone is not held against a tracker's marker, which it may be there to put right. */
const refuseImpossible: Step = ({ edited: { tracker }, fix }) =>
  (!fix.byPhone || tracker.memory.byPhone) && refusesAsImpossible(tracker, fix) ? 'impossible' : undefined;

const noteStart: Step = ({ edited }) => doubtApproach(edited);

/** The marker's true time is lost, so the first live fix is neither older than it nor a jump. */
const dropRedatedMarker: Step = ({ draft, edited: { tracker }, fix }) => {
  if (tracker.memory.redated && draft.now - fix.at <= CLOCK_TOLERANCE) tracker.fix = null;
};

/** A tracker that sends a trip again, or late, must not rebuild a track that was erased. */
const dropErased: Step = ({ past, edited, fix }) =>
  past.size > 0 && past.get(momentKey(edited.unit.vehicle.id, fix.at))?.erased ? 'erased' : undefined;

const dropRepeat: Step = ({ edited: { tracker }, fix }) =>
  fix.byPhone === tracker.memory.byPhone &&
  !tracker.memory.redated &&
  (fix.at === tracker.fix?.at || fix.at === tracker.memory.suspect?.at)
    ? 'duplicate'
    : undefined;

/** A fix older than the marker is history, and sets off no rule. */
const fileBacklog: Step = ({ draft, past, edited, fix }) => {
  if (fix.at > (edited.tracker.fix?.at ?? -1)) return;
  const key = momentKey(edited.unit.vehicle.id, fix.at);
  if (past.get(key)?.stored) return 'duplicate';
  past.set(key, { stored: true, bookingId: fix.bookingId });
  file(draft, edited, fix);
  return 'stored';
};

/** The fix after a jump says whether the jump was real. */
const settleSuspect: Step = ({ draft, edited, report, fix }) => {
  const { fix: last, memory } = edited.tracker;
  const { suspect } = memory;
  if (!suspect || !last) return;
  if (confirmsJump(last, suspect, fix)) {
    memory.suspect = undefined;
    for (const real of suspect.at < fix.at ? [suspect, fix] : [fix, suspect]) advance(draft, edited, real);
    return 'stored';
  }
  if (fix.at < suspect.at) return isJump(last, fix) ? 'jump' : undefined;
  memory.suspect = undefined;
  if (report.deviceId) draft.noteDiscard(report.deviceId, 'jump');
};

const holdJump: Step = ({ edited: { tracker }, fix }) => {
  if (!tracker.fix || !isJump(tracker.fix, fix)) return;
  tracker.memory.suspect = fix;
  return 'stored';
};

const moveMarker: Step = ({ draft, edited, fix }) => advance(draft, edited, fix);

const STEPS = [
  takePanic,
  refuseFuture,
  noteAttributes,
  takeSignals,
  takeHeartbeat,
  requirePosition,
  refuseImpossible,
  dropRepeat,
  dropErased,
  noteStart,
  dropRedatedMarker,
  yieldToTracker,
  lapseSignals,
  excusePhone,
  changeSource,
  fileBacklog,
  settleSuspect,
  holdJump,
  moveMarker,
];

function file(draft: Draft, edited: EditedVehicle, fix: FiledFix): void {
  draft.history.push({ vehicleId: edited.unit.vehicle.id, bookingId: fix.bookingId, fix });
}

function advance(draft: Draft, edited: EditedVehicle, fix: FiledFix): void {
  const { tracker } = edited;
  followParking(tracker, fix);
  noteDriving(tracker, fix);
  tracker.fix = fix;
  tracker.memory.redated &&= undefined;
  file(draft, edited, fix);
  endSilence(draft, edited);
  if (fix.bookingId === edited.unit.trip?.bookingId && settleApproach(draft, edited, fix))
    checkGeofence(draft, edited, fix);
}

function tripOf(
  { unit, tracker }: EditedVehicle,
  past: Past,
  { at }: Pick<Fix, 'at'>,
  now: number,
): string | null {
  const recorded = past.size > 0 ? past.get(momentKey(unit.vehicle.id, at))?.bookingId : null;
  const isLive = at >= (tracker.fix?.at ?? 0);
  const { trip } = unit;
  return (
    recorded ??
    (isLive && trip && at >= Math.min(trip.startedAt, now) - CLOCK_TOLERANCE ? trip.bookingId : null)
  );
}

/** Takes one report of a known vehicle through the filters and rules. */
export function takeReport(draft: Draft, past: Past, edited: EditedVehicle, report: Report): Verdict {
  const { at, lat, lon, speedKmh, heading, ignition, byPhone } = report;
  followClockBack(edited.tracker, draft.now);
  const acOn = readAc(report, edited.unit);
  const fix = {
    at,
    lat,
    lon,
    speedKmh,
    heading,
    ignition,
    acOn,
    byPhone,
    bookingId: tripOf(edited, past, report, draft.now),
  };
  const arrival = { draft, past, edited, report, fix };
  for (const step of STEPS) {
    const verdict = step(arrival);
    if (verdict) return verdict;
  }
  return 'stored';
}
