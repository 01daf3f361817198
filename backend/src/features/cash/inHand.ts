import type { CashInHand } from '@ambufleet/core/api/cash';
import { CASH_IN, CASH_OUT, type CashLine } from '@ambufleet/core/cash';
import { startOfIst, toIso } from '@ambufleet/core/time';
import { and, eq, inArray, isNull, max, or, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { cashHandovers } from '../../db/schema/cash';
import { payments } from '../../db/schema/payments';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { when } from '../../http/scope';

type Whose = (column: PgColumn) => SQL | undefined;

const originals = alias(payments, 'originals');
const total = (amount: SQLWrapper) => sql<number>`coalesce(sum(${amount}), 0)::float8`;
const added = (lines: readonly CashLine[]) =>
  sql.join(
    lines.map((line) => cashHandovers[line]),
    sql` + `,
  );

/** Refunds and reversals are negative payments, so they come off. */
const taken = sql<number>`(select coalesce(sum(amount), 0)::float8 from payments
  where held_by = users.id and method = 'cash' and state = 'applied')`;

/** A driver holds what is in review, unless it seems to copy a payment that already counts as theirs. */
function selectInReview(db: Db, orgId: string, whose: Whose) {
  return db
    .select({ driverId: payments.heldBy, amount: total(payments.amount) })
    .from(payments)
    .leftJoin(originals, eq(originals.id, payments.duplicateOf))
    .where(
      and(
        eq(payments.orgId, orgId),
        eq(payments.state, 'review'),
        eq(payments.method, 'cash'),
        whose(payments.heldBy),
        or(isNull(originals.id), ne(originals.collectedBy, payments.collectedBy)),
      ),
    )
    .groupBy(payments.heldBy);
}

function selectHandedOver(db: Db, orgId: string, whose: Whose, now: string) {
  const { driverId, position, shortfall, recordedAt, undoneAt } = cashHandovers;
  return db
    .select({
      driverId,
      amount: total(sql`${added(CASH_OUT)} - (${added(CASH_IN)})`),
      short: total(sql`case when ${recordedAt} >= ${toIso(startOfIst(now, 'month'))} then ${shortfall} end`),
      last: max(position),
    })
    .from(cashHandovers)
    .where(and(eq(cashHandovers.orgId, orgId), whose(driverId), isNull(undoneAt)))
    .groupBy(driverId);
}

/** Summed afresh from the books, so that no later correction can leave it behind. Most first. */
export async function readCashInHand(
  db: Db,
  orgId: string,
  now: string,
  onlyId?: string,
): Promise<CashInHand[]> {
  const whose: Whose = (column) => when(onlyId, (id) => eq(column, id));
  const people = await db
    .select({ id: users.id, name: users.name, role: users.role, archivedAt: users.archivedAt, taken })
    .from(users)
    .where(and(eq(users.orgId, orgId), whose(users.id)))
    .orderBy(users.name, users.id);
  const held = await selectInReview(db, orgId, whose);
  const handedOver = await selectHandedOver(db, orgId, whose, now);
  const positions = handedOver.flatMap(({ last }) => last ?? []);
  const latest = await db
    .select()
    .from(cashHandovers)
    .where(and(eq(cashHandovers.orgId, orgId), inArray(cashHandovers.position, positions)));

  return people
    .flatMap((person) => {
      const isTheirs = ({ driverId }: { driverId: string | null }) => driverId === person.id;
      const handed = handedOver.find(isTheirs);
      const inReview = held.find(isTheirs)?.amount ?? 0;
      const inHand = person.taken + inReview - (handed?.amount ?? 0);
      if (inHand === 0 && (person.role !== 'driver' || person.archivedAt)) return [];
      return {
        driverId: person.id,
        driverName: person.name,
        inHand,
        inReview,
        shortThisMonth: handed?.short ?? 0,
        lastHandover: latest.find(isTheirs) ?? null,
      };
    })
    .sort((a, b) => Math.abs(b.inHand) - Math.abs(a.inHand));
}
