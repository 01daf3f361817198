import type { DiscardReason } from '@ambufleet/core/api/gps';
import { CLOCK_TOLERANCE, type Fix, type Report } from '../fix';
import type { Draft, Subject } from '../fleet/draft';
import type { FiledFix } from '../fleet/types';
import { checkCooling } from '../rules/cooling';
import { checkGeofence } from '../rules/geofence';
import { confirmsJump, isJump } from '../rules/jump';
import { endSilence } from '../rules/silence';
import { readAc } from './acSource';
import { momentKey, type Past } from './past';

export interface Arrival {
  draft: Draft;
  past: Past;
  subject: Subject;
  report: Report;
  fix: FiledFix;
}

/** `stored` ends the steps with the fix kept; a reason ends them with it discarded. */
export type Verdict = DiscardReason | 'stored';
type Step = (arrival: Arrival) => Verdict | void;

const refuseFuture: Step = ({ draft, fix }) => (fix.at > draft.now + CLOCK_TOLERANCE ? 'future' : undefined);

/** Ignition and AC count even from a message whose position does not. */
const takeSignals: Step = ({ draft, subject, report, fix }) => {
  const { tracker } = subject;
  const { memory } = tracker;
  if (report.signalsAt < (memory.signalsAt ?? 0)) return;
  const isRepeat = report.signalsAt === memory.signalsAt;
  const isNewFix = report.located && !isRepeat && fix.at > (tracker.fix?.at ?? 0);
  if (!isNewFix && fix.ignition === null && fix.acOn === null) return;
  memory.signalsAt = report.signalsAt;
  tracker.ignition = fix.ignition ?? (isNewFix ? null : tracker.ignition);
  tracker.acOn = fix.acOn ?? (isNewFix ? null : tracker.acOn);
  if (fix.acOn === true) memory.acOffSince = undefined;
  // A repeat does not say when its new value was read.
  if (fix.acOn === false) memory.acOffSince ??= isRepeat ? draft.now : report.signalsAt;
  checkCooling(draft, subject, report.signalsAt);
};

const requirePosition: Step = ({ report }) => (report.located ? undefined : 'no_position');

const dropRepeat: Step = ({ subject: { tracker }, fix }) =>
  fix.at === tracker.fix?.at || fix.at === tracker.memory.suspect?.at ? 'duplicate' : undefined;

/** A fix older than the marker is history, and sets off no rule. */
const fileBacklog: Step = ({ draft, past, subject, fix }) => {
  if (fix.at > (subject.tracker.fix?.at ?? -1)) return;
  const key = momentKey(subject.posting.vehicle.id, fix.at);
  if (past.get(key)?.stored) return 'duplicate';
  past.set(key, { stored: true, bookingId: fix.bookingId });
  file(draft, subject, fix);
  return 'stored';
};

/** The fix after a jump says whether the jump was real. */
const settleSuspect: Step = ({ draft, subject, report, fix }) => {
  const { fix: last, memory } = subject.tracker;
  const { suspect } = memory;
  if (!suspect || !last) return;
  if (confirmsJump(last, suspect, fix)) {
    memory.suspect = undefined;
    for (const real of suspect.at < fix.at ? [suspect, fix] : [fix, suspect]) advance(draft, subject, real);
    return 'stored';
  }
  if (fix.at < suspect.at) return isJump(last, fix) ? 'jump' : undefined;
  memory.suspect = undefined;
  draft.noteDiscard(report.deviceId, 'jump');
};

const holdJump: Step = ({ subject: { tracker }, fix }) => {
  if (!tracker.fix || !isJump(tracker.fix, fix)) return;
  tracker.memory.suspect = fix;
  return 'stored';
};

const moveMarker: Step = ({ draft, subject, fix }) => advance(draft, subject, fix);

const STEPS = [
  refuseFuture,
  takeSignals,
  requirePosition,
  dropRepeat,
  fileBacklog,
  settleSuspect,
  holdJump,
  moveMarker,
];

function file(draft: Draft, subject: Subject, fix: FiledFix): void {
  draft.history.push({ vehicleId: subject.posting.vehicle.id, bookingId: fix.bookingId, fix });
}

function advance(draft: Draft, subject: Subject, fix: FiledFix): void {
  subject.tracker.fix = fix;
  file(draft, subject, fix);
  endSilence(draft, subject);
  if (fix.bookingId !== null && fix.bookingId === subject.posting.trip?.bookingId)
    checkGeofence(draft, subject, fix);
}

function tripOf({ posting, tracker }: Subject, past: Past, { at }: Pick<Fix, 'at'>): string | null {
  const recorded = past.size > 0 ? past.get(momentKey(posting.vehicle.id, at))?.bookingId : null;
  const isLive = at > (tracker.fix?.at ?? 0);
  const { trip } = posting;
  return recorded ?? (isLive && trip && at >= trip.startedAt - CLOCK_TOLERANCE ? trip.bookingId : null);
}

/** Takes one report of a known vehicle through the filters and rules. */
export function takeReport(draft: Draft, past: Past, subject: Subject, report: Report): Verdict {
  const { at, lat, lon, speedKmh, heading, ignition } = report;
  const acOn = readAc(report, subject.posting);
  const fix = { at, lat, lon, speedKmh, heading, ignition, acOn, bookingId: tripOf(subject, past, report) };
  const arrival = { draft, past, subject, report, fix };
  for (const step of STEPS) {
    const verdict = step(arrival);
    if (verdict) return verdict;
  }
  return 'stored';
}
