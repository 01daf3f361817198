import { randomUUID } from 'node:crypto';
import type { Shift, ShiftPattern } from '@ambufleet/core/api/shifts';
import { within, type Interval } from '@ambufleet/core/intervals';
import { faultOfLastDay, shiftsOf } from '@ambufleet/core/shiftPattern';
import { DAY, toIso, toMillis } from '@ambufleet/core/time';
import { and, eq, gt } from 'drizzle-orm';
import { shifts } from '../../db/schema/shifts';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { invalid } from '../../http/refusals';
import { recordAudit } from '../audit/record';
import { deleteHours } from './rosterHours';
import { changeShift, lockCrew, refuseClash, type ShiftPlan, type ShiftRecord } from './shifts';

interface Caller {
  actor: Actor;
  now: string;
}

/** Gives the pattern's id. Days that have this very shift are passed over, and their pattern grows. */
export async function addPattern(tx: Db, { actor, now }: Caller, pattern: ShiftPattern): Promise<string> {
  const fault = faultOfLastDay(pattern);
  if (fault) throw invalid('lastDay', fault);
  const { driverId, vehicleId } = pattern;
  const wanted = shiftsOf(pattern);
  const held = await lockCrew(tx, actor, pattern, { start: wanted[0]!.start, end: wanted.at(-1)!.end });
  const twinOf = ({ start, end }: Interval): Shift | undefined =>
    held.find(
      (shift) =>
        shift.start === start &&
        shift.end === end &&
        shift.driverId === driverId &&
        shift.vehicleId === vehicleId,
    );
  const missing = wanted.filter((hours) => !twinOf(hours));
  refuseClash(held.find((shift) => missing.some((hours) => within(shift, hours))));
  const patternId = wanted.map(twinOf).findLast((twin) => twin?.patternId)?.patternId ?? randomUUID();
  if (missing.length === 0) return patternId;
  const crew = { orgId: actor.orgId, driverId, vehicleId, patternId };
  await tx.insert(shifts).values(missing.map((hours) => ({ ...hours, ...crew })));
  await recordAudit(tx, actor, {
    action: 'shift_pattern_added',
    subjectId: vehicleId,
    to: `${missing.length} shifts`,
    changes: [{ field: 'driverId', from: null, to: driverId }],
    at: now,
  });
  return patternId;
}

async function lockFollowing(
  tx: Db,
  { orgId, patternId, start }: ShiftRecord,
  now: string,
): Promise<ShiftRecord[]> {
  if (!patternId) return [];
  return tx
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.orgId, orgId),
        eq(shifts.patternId, patternId),
        gt(shifts.start, start),
        gt(shifts.end, now),
      ),
    )
    .orderBy(shifts.start)
    .for('update');
}

function auditFollowing(tx: Db, { actor, now }: Caller, deed: 'changed' | 'deleted', later: ShiftRecord[]) {
  const event = { action: `shift_pattern_${deed}`, to: `${later.length} later shifts`, at: now } as const;
  return later[0] && recordAudit(tx, actor, { ...event, subjectId: later[0].vehicleId });
}

/** Only what differs in the edited shift passes to the later ones, so a day's own exceptions stay. */
export async function changeWithFollowing(
  tx: Db,
  caller: Caller,
  first: ShiftRecord,
  change: Partial<ShiftPlan>,
): Promise<void> {
  const later = await lockFollowing(tx, first, caller.now);
  const isChanged = (field: keyof ShiftPlan): boolean => (change[field] ?? first[field]) !== first[field];
  // Shifts that meet end to end must each make way for the one before.
  const movesLater = (change.end ?? first.end) > first.end;
  for (const shift of movesLater ? [first, ...later].reverse() : [first, ...later]) {
    // By their ends, since a night shift that was handed over may start after midnight.
    const daysOn = Math.round((toMillis(shift.end) - toMillis(first.end)) / DAY) * DAY;
    const own: Partial<ShiftPlan> = {};
    for (const field of (['driverId', 'vehicleId'] as const).filter(isChanged)) own[field] = change[field];
    for (const field of (['start', 'end'] as const).filter(isChanged))
      own[field] = toIso(toMillis(change[field]!) + daysOn);
    await changeShift(tx, caller, shift, own);
  }
  await auditFollowing(tx, caller, 'changed', later);
}

export async function deleteFollowing(tx: Db, caller: Caller, first: ShiftRecord): Promise<void> {
  const later = await lockFollowing(tx, first, caller.now);
  for (const shift of later) await deleteHours(tx, shifts, shift, {}, caller.now);
  await auditFollowing(tx, caller, 'deleted', later);
}
