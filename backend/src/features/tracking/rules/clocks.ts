import { DAY } from '@ambufleet/core/time';
import { CLOCK_TOLERANCE, type Report } from '../fix';
import type { Tracker } from '../fleet/types';
import { lastHeardAt } from './parked';

/** GPS counts weeks in ten bits, and old firmware starts again from its first. */
const GPS_ERA = 1024 * 7 * DAY;
const LONGEST_BACKLOG = 30 * DAY;

/** Corrects a report dated 1,024 weeks back. */
export function inPresentEra(report: Report, now: number): Report {
  const correct = (time: number) =>
    Math.abs(now - GPS_ERA - time) < LONGEST_BACKLOG ? time + GPS_ERA : time;
  const at = correct(report.at);
  return at === report.at ? report : { ...report, at, signalsAt: correct(report.signalsAt) };
}

/** Once the server's clock is put back, remembered times lie ahead: every fix would be history, and no silence seen. */
export function followClockBack(tracker: Tracker, now: number): void {
  const { fix, memory } = tracker;
  // Both the tracker's clock and another server's may be ahead of this one.
  if (Math.max(lastHeardAt(tracker), memory.signalsAt ?? 0) <= now + 2 * CLOCK_TOLERANCE) return;
  if (fix && fix.at > now) {
    tracker.fix = { ...fix, at: now };
    memory.redated = true;
  }
  for (const time of ['aliveAt', 'stirredAt', 'acOffSince', 'trackerAt'] as const)
    memory[time] &&= Math.min(memory[time], now);
  memory.signalsAt &&= Math.min(memory.signalsAt, now - CLOCK_TOLERANCE);
  memory.phone &&= { driverId: memory.phone.driverId, heardAt: now };
  memory.suspect = undefined;
  memory.parked = undefined;
}
