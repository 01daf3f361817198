import type { Milestone } from '@ambufleet/core/api/trips';
import { canMove, STATUS_NAMES, type BookingStatus } from '@ambufleet/core/bookingStatus';
import { computeFare } from '@ambufleet/core/fare';
import { withoutAgreement } from '@ambufleet/core/fareLimits';
import { formatRupees } from '@ambufleet/core/money';
import { clampMoment, toIso } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Actor, BookingRecord, Commit, Context } from '../../http/host';
import { conflict, found, Refusal } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { recordAudit, type AuditEvent } from '../audit/record';

export interface Caller {
  actor: Actor;
  now: string;
}

/** For a job, which has no session, and acts now in the name of the user whose doing led to it. */
export function inNameOf({ clock }: Context, user: Pick<Actor, 'id' | 'orgId' | 'role'>): Caller {
  return { actor: { ...user, hospitalId: null, tokenHash: '' }, now: toIso(clock.now()) };
}

type Event = Omit<AuditEvent, 'at' | 'bookingId'> & { at?: string };

/** From the fare that the rates give, where they give one. */
function agreementOf(booking: BookingRecord): Event {
  if (booking.agreedFare === null) return { action: 'agreed_fare_removed' };
  const computed = computeFare(withoutAgreement(booking));
  return {
    action: 'fare_agreed',
    from: computed && formatRupees(computed.fare),
    to: formatRupees(booking.agreedFare),
  };
}

/** A booking held for one transaction. Every change goes through it, so none lacks its audit entry. */
export class LockedBooking {
  constructor(
    readonly context: Context,
    readonly tx: Db,
    readonly caller: Caller,
    public record: BookingRecord,
  ) {}

  async audit(event: Event): Promise<void> {
    const { actor, now } = this.caller;
    // Nothing would ever erase a note written after anonymising.
    const note = this.record.anonymisedAt ? null : event.note;
    await recordAudit(this.tx, actor, { ...event, note, at: event.at ?? now, bookingId: this.record.id });
  }

  async change(fields: Partial<BookingRecord>, event: Event): Promise<void> {
    const { tx, record: before } = this;
    const changed = { ...fields, changedAt: this.caller.now };
    await tx.update(bookings).set(changed).where(eq(bookings.id, before.id));
    this.record = { ...before, ...changed };
    await this.announce(before, event);
  }

  /** Audits what was just stored, a typed distance and an agreed fare included, and tells the listeners. `before` is null for a new booking. */
  async announce(before: BookingRecord | null, event: Event, linkId?: string | null): Promise<void> {
    const { context, tx, record: after } = this;
    await this.audit(event);
    if (after.source === 'manual' && (before?.source !== 'manual' || before.routeKm !== after.routeKm))
      await this.audit({ action: 'distance_set', to: `${after.routeKm} km` });
    if (after.agreedFare !== (before?.agreedFare ?? null)) await this.audit(agreementOf(after));
    for (const listener of context.bookingListeners) await listener({ context, tx, before, after, linkId });
  }

  async move(to: BookingStatus, fields: Partial<BookingRecord>, event: Event): Promise<void> {
    this.expectMove(to);
    await this.change(
      { ...fields, status: to, lastMilestoneAt: event.at ?? this.caller.now },
      { ...event, from: this.record.status, to },
    );
  }

  expectMove(to: BookingStatus): void {
    if (!canMove(this.record.status, to)) throw wrongStatus(this.record, `moved to ${STATUS_NAMES[to]}`);
  }

  /** `done` completes "It cannot be …". */
  expectStatus(allowed: readonly BookingStatus[], done: string): void {
    if (!allowed.includes(this.record.status)) throw wrongStatus(this.record, done);
  }

  /** When a step happened. Refuses one that was queued for an assignment which has since ended. */
  timeOf({ at, assignmentId }: Milestone): string {
    if (assignmentId && assignmentId !== this.record.assignmentId) {
      throw conflict('reassigned', `${this.record.number} has been reassigned since this was recorded.`, {
        number: this.record.number,
      });
    }
    return clampMoment(at ?? undefined, this.record.lastMilestoneAt, this.caller.now);
  }
}

export function wrongStatus(
  { number, status }: Pick<BookingRecord, 'number' | 'status'>,
  done: string,
): Refusal {
  return conflict('wrong_status', `${number} is ${STATUS_NAMES[status]}, so it cannot be ${done}.`, {
    number,
    status,
  });
}

export async function readBookingRecord(db: Db, actor: Actor, id: string): Promise<BookingRecord> {
  return found(
    await db
      .select()
      .from(bookings)
      .where(visibleRow(actor, bookings, id)),
    'booking',
  );
}

export async function lockBooking(
  context: Context,
  tx: Db,
  caller: Caller,
  id: string,
): Promise<LockedBooking> {
  const rows = await tx
    .select()
    .from(bookings)
    .where(visibleRow(caller.actor, bookings, id))
    .for('no key update');
  if (rows.length === 0 && caller.actor.role === 'driver') {
    throw new Refusal(404, 'not_found', 'This trip is not assigned to you any more.', {
      reason: 'not_yours',
    });
  }
  return new LockedBooking(context, tx, caller, found(rows, 'booking'));
}

/** The `act` of a write on the booking in the path. */
export function onBooking<C extends Caller & { params: { id: string } }>(
  context: Context,
  work: (booking: LockedBooking, call: NoInfer<C>) => Promise<void>,
): (call: C, commit: Commit) => Promise<string> {
  return (call, commit) =>
    commit(async (tx) => {
      await work(await lockBooking(context, tx, call, call.params.id), call);
      return call.params.id;
    });
}
