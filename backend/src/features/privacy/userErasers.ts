import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ErasedUser, Eraser } from '../../db/erasers';
import { alerts } from '../../db/schema/alerts';
import { auditEntries, auditNotes } from '../../db/schema/audit';
import { assignments, bookings } from '../../db/schema/bookings';
import { cashHandovers } from '../../db/schema/cash';
import { invoicePayments } from '../../db/schema/invoices';
import { payments } from '../../db/schema/payments';
import { savedPlaces } from '../../db/schema/places';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { eraseNotesAbout } from '../audit/record';

const DELETED_USER = 'Deleted user';
/** Latin letters, digits, and the scripts from Devanagari to Malayalam, whatever the database's locale. */
const IN_WORD = '[A-Za-z0-9\\u0900-\\u0963\\u0966-\\u0D7F]';

/** A PostgreSQL regular expression for these words, standing alone. */
function asWords(words: string[]): string {
  const literals = words.map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return `(?<!${IN_WORD})${literals.join('[[:space:].]*')}(?!${IN_WORD})`;
}

/** The number as people type it: with or without its prefix, spaces and hyphens. */
function asPhone(phone: string): string {
  return `(?<![0-9])((\\+91|0091|91|0)[ -]?)?${[...phone.slice(-10)].join('[ -]?')}(?![0-9])`;
}

/** A full name or a phone means this user anywhere. A first name may be anyone's, except in their own records. */
function mentionsOf({ name, phone }: ErasedUser): { anywhere: string[]; inTheirOwn: string[] } {
  const words = name.split(/[\s.]+/).filter(Boolean);
  const firstName = words.find((word) => word.length > 2);
  return {
    anywhere: [...(words.length > 1 ? [asWords(words)] : []), ...(phone ? [asPhone(phone)] : [])],
    inTheirOwn: firstName ? [asWords([firstName])] : [],
  };
}

function blanked(text: PgColumn | SQL, pattern: string): SQL {
  return sql`regexp_replace(${text}, ${pattern}, ${`[${DELETED_USER}]`}, 'gi')`;
}

type Rows = (tx: Db, user: ErasedUser) => { ofOrganisation: SQL; theirOwn?: SQL };

/** Rewrites an erased user's name and phone in a column of free text. */
function blankMentions(text: PgColumn, rows: Rows): Eraser {
  async function blank(tx: Db, patterns: string[], among: SQL | undefined): Promise<void> {
    if (patterns.length === 0) return;
    const pattern = patterns.join('|');
    await tx
      .update(text.table)
      .set({ [text.name]: blanked(text, pattern) })
      .where(and(sql`${text} ~* ${pattern}`, among));
  }
  return {
    table: text.table,
    erases: [text],
    async ofUser(tx, user) {
      const { anywhere, inTheirOwn } = mentionsOf(user);
      const { ofOrganisation, theirOwn } = rows(tx, user);
      await blank(tx, anywhere, ofOrganisation);
      if (theirOwn) await blank(tx, inTheirOwn, and(ofOrganisation, theirOwn));
    },
  };
}

function onTheirTrips(tx: Db, bookingId: PgColumn, userId: string): SQL {
  const trips = tx.select({ id: assignments.bookingId }).from(assignments);
  return inArray(bookingId, trips.where(eq(assignments.driverId, userId)));
}

function notesOf(tx: Db, entries: SQL | undefined): SQL {
  return inArray(auditNotes.entryId, tx.select({ id: auditEntries.id }).from(auditEntries).where(entries));
}

export const eraseNameAndPhone: Eraser = {
  table: users,
  erases: [users.name, users.phone, users.pushToken],
  ofUser: (tx, { id }) =>
    tx.update(users).set({ name: DELETED_USER, phone: null, pushToken: null }).where(eq(users.id, id)),
};

/** A booking's notes, and those on changes to a user, which may hold an earlier name or phone. */
export const eraseAuditNotes: Eraser = {
  table: auditNotes,
  erases: [auditNotes.note],
  ofBookings: (tx, ids) => tx.delete(auditNotes).where(notesOf(tx, inArray(auditEntries.bookingId, ids))),
  ofUser: (tx, { id }) => eraseNotesAbout(tx, id),
};

export const blankUserInAuditNotes = blankMentions(auditNotes.note, (tx, { id, orgId }) => ({
  ofOrganisation: notesOf(tx, eq(auditEntries.orgId, orgId)),
  theirOwn: notesOf(tx, or(eq(auditEntries.actorId, id), onTheirTrips(tx, auditEntries.bookingId, id))),
}));

export const blankUserInAlertNotes = blankMentions(alerts.ackNote, (tx, { id, orgId }) => ({
  ofOrganisation: eq(alerts.orgId, orgId),
  theirOwn: or(eq(alerts.driverId, id), eq(alerts.ackBy, id), onTheirTrips(tx, alerts.bookingId, id)),
}));

export const blankUserInPayments = blankMentions(payments.reference, (tx, { id, orgId }) => ({
  ofOrganisation: eq(payments.orgId, orgId),
  theirOwn: or(eq(payments.recordedBy, id), onTheirTrips(tx, payments.bookingId, id)),
}));

export const blankUserInInvoicePayments = blankMentions(invoicePayments.reference, (_tx, { id, orgId }) => ({
  ofOrganisation: eq(invoicePayments.orgId, orgId),
  theirOwn: eq(invoicePayments.recordedBy, id),
}));

export const blankUserInCashHandovers = blankMentions(cashHandovers.note, (_tx, { id, orgId }) => ({
  ofOrganisation: eq(cashHandovers.orgId, orgId),
  theirOwn: or(eq(cashHandovers.driverId, id), eq(cashHandovers.recordedBy, id)),
}));

export const blankUserInSavedPlaces = blankMentions(savedPlaces.directions, (_tx, { orgId }) => ({
  ofOrganisation: eq(savedPlaces.orgId, orgId),
}));

/** A first name alone is left, even on their own trips: a driver called Ram must not cost a crew "Ram Mandir". */
export const blankUserInBookings: Eraser = {
  table: bookings,
  erases: [bookings.condition, bookings.referralSource, bookings.stops, bookings.handover],
  async ofUser(tx, user) {
    const pattern = mentionsOf(user).anywhere.join('|');
    if (!pattern) return;
    const { orgId, version, condition, referralSource, stops, handover } = bookings;
    const blankedAt = (json: PgColumn | SQL, path: string) =>
      sql`jsonb_set_lax(${json}, ${path}, to_jsonb(${blanked(sql`${json} #>> ${path}`, pattern)}), false, 'return_target')`;
    const directions = sql`(select string_agg(stop ->> 'directions', '|') from jsonb_array_elements(${stops}) as stop)`;
    const words = sql`concat_ws('|', ${condition}, ${referralSource}, ${directions}, ${handover} #>> '{place,directions}')`;
    await tx
      .update(bookings)
      .set({
        // So that a form opened earlier cannot save the words back.
        version: sql`${version} + 1`,
        condition: blanked(condition, pattern),
        referralSource: blanked(referralSource, pattern),
        handover: blankedAt(handover, '{place,directions}'),
        stops: sql`(select coalesce(jsonb_agg(${blankedAt(sql`stop`, '{directions}')} order by place), '[]')
          from jsonb_array_elements(${stops}) with ordinality as each(stop, place))`,
      })
      .where(and(eq(orgId, user.orgId), sql`${words} ~* ${pattern}`));
  },
};
