import type { PhoneAnswer } from '@ambufleet/core/api/phone';
import { unansweredSince } from '@ambufleet/core/handover';
import { DAY, SECOND, toIso } from '@ambufleet/core/time';
import type { Clock } from '../../../clock';
import type { Db } from '../../../db/types';
import { lookUpPast, momentKey } from '../feed/past';
import { takeReport } from '../feed/steps';
import type { Report } from '../fix';
import type { Draft } from '../fleet/draft';
import type { Fleet } from '../fleet/fleet';
import type { Tracked } from '../fleet/types';
import { isSparePhone } from '../rules/source';
import { dutyAt, type Driver, type Duty, type Question, type ReadDrivers } from './drivers';

/** Most reports of a parked phone have no fix, and storing each would send its vehicle to every map again. */
const NOTE_HEARD_EVERY = 20 * SECOND;
/** Enough of a session's hash to tell one driver's phones apart. */
const DEVICE_LETTERS = 6;

/** One request. */
export interface PhoneReport extends Pick<Question, 'driverId' | 'tokenHash'> {
  reports: Report[];
  since: number | string | null;
}

interface Caller extends PhoneReport {
  driver: Driver;
  duty: Duty | null;
}

function toQuestion({ driverId, tokenHash, reports, since }: PhoneReport, now: number): Question {
  const from = toIso(Math.min(now, ...reports.map(({ at }) => at)));
  if (typeof since === 'number') return { driverId, tokenHash, from, after: since, since: null };
  return { driverId, tokenHash, from, after: null, since: since ?? toIso(now - DAY) };
}

/** The next shift's driver is not aboard while the last one finishes a trip. */
function isAwayWithAnother({ unit }: Tracked, driverId: string, moment: number): boolean {
  return unit.trip !== null && unit.vehicle.driverId !== driverId && moment >= unit.trip.startedAt;
}

function hasNews(fleet: Fleet, { driverId, duty, reports }: Caller, now: number): boolean {
  if (reports.length > 0 || !duty) return reports.length > 0;
  const phone = fleet.vehicles.get(duty.vehicleId)?.tracker.memory.phone;
  return phone?.driverId !== driverId || Math.abs(now - phone.heardAt) >= NOTE_HEARD_EVERY;
}

function noteHeard(fleet: Fleet, draft: Draft, { driverId, duty }: Caller): void {
  const tracked = duty && fleet.vehicles.get(duty.vehicleId);
  if (!tracked || isAwayWithAnother(tracked, driverId, Infinity)) return;
  const { memory } = draft.edit(tracked).tracker;
  memory.phone = { ...(memory.phone?.driverId === driverId && memory.phone), driverId, heardAt: draft.now };
}

/** Gives each fix to the vehicle that its driver had at its own time, and counts those that were accepted. */
async function takeFixes(
  fleet: Fleet,
  callers: Caller[],
  draft: Draft,
  db: Db,
): Promise<Map<Caller, number>> {
  const arrivals = callers.flatMap((caller) =>
    caller.reports.flatMap((report) => {
      const moment = Math.min(report.at, draft.now);
      const duty = dutyAt(caller.driver, moment);
      const tracked = duty && fleet.vehicles.get(duty.vehicleId);
      if (!tracked || isAwayWithAnother(tracked, caller.driverId, moment)) return [];
      return { caller, report, tracked, onTrip: duty.onTrip };
    }),
  );
  arrivals.sort((a, b) => a.report.at - b.report.at);
  const past = await lookUpPast(db, arrivals);
  for (const caller of callers) noteHeard(fleet, draft, caller);

  const accepted = new Map<Caller, number>();
  for (const { caller, report, tracked, onTrip } of arrivals) {
    const wasAwayWithAnother = !onTrip && past.get(momentKey(tracked.unit.vehicle.id, report.at))?.bookingId;
    if (wasAwayWithAnother) continue;
    const edited = draft.edit(tracked);
    const { memory } = edited.tracker;
    const device = caller.tokenHash.slice(0, DEVICE_LETTERS);
    if (isSparePhone(edited, device, report) || takeReport(draft, past, edited, report) !== 'stored')
      continue;
    if (memory.phone?.fixAt === report.at) memory.phone = { ...memory.phone, device };
    accepted.set(caller, (accepted.get(caller) ?? 0) + 1);
  }
  return accepted;
}

function toAnswer({ driver, duty }: Caller, accepted: number): PhoneAnswer {
  const { unaccepted, after } = driver;
  const notifications = driver.notifications ?? [];
  return {
    accepted,
    notifications,
    cursor: String(notifications.at(-1)?.serial ?? after),
    duty: duty ? (duty.onTrip ? 'trip' : 'on') : 'off',
    unanswered: unaccepted && unansweredSince(unaccepted) ? unaccepted.id : undefined,
  };
}

/** Answers a group of reports with one read and one write. Null is for a session that has ended. */
export async function storePhoneReports(
  { clock, readDrivers }: { clock: Clock; readDrivers: ReadDrivers },
  fleet: Fleet,
  group: PhoneReport[],
): Promise<(PhoneAnswer | null)[]> {
  const asked = clock.now();
  const drivers = await readDrivers(
    group.map((report) => toQuestion(report, asked)),
    toIso(asked),
  );
  // A trip may have been assigned while the question waited for its turn.
  const now = clock.now();
  const callers = group.map((report, index): Caller | null => {
    const driver = drivers[index]!;
    return driver.signedIn ? { ...report, driver, duty: dutyAt(driver, now) } : null;
  });
  const working = callers.filter(
    (caller): caller is Caller => caller !== null && hasNews(fleet, caller, now),
  );
  const accepted =
    working.length > 0 ? await fleet.write((draft, tx) => takeFixes(fleet, working, draft, tx)) : null;
  return callers.map((caller) => caller && toAnswer(caller, accepted?.get(caller) ?? 0));
}
