import { istDay, toMillis } from '@ambufleet/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { balance, holdingAdvance, owing, owingRefund } from '../../db/schema/bookings';
import { isMoney, receivedAt } from '../../db/schema/invoices';
import { total, within, type ReportScope } from './scope';

/** Trips that completed in the range, and cancellations in it whose advance has not all gone back. */
function earning(scope: ReportScope): SQL {
  return sql`((${within(scope, 'bookings', 'completed_at')})
    or (${within(scope, 'bookings', 'cancelled_at')} and paid > 0))`;
}

export function revenueByHospital(scope: ReportScope): SQL {
  return sql`with sums as (
    select hospital_id as id, count(completed_at)::int as trips, ${total(sql`fare_final`)} as revenue,
      ${total(sql`fare_final`, sql`status = 'cancelled'`)} as "cancellationCharges",
      ${total(sql`paid - billed`)} as collected, ${total(sql`billed`)} as billed, ${total(sql`written_off`)} as "writtenOff",
      ${total(balance, owing)} as owed, ${total(sql`-${balance}`, owingRefund)} as "refundsOwed"
    from bookings where ${earning(scope)} group by 1
  )
  select coalesce(id::text, 'direct') as key, coalesce(name, 'Direct callers') as name,
    trips, revenue, "cancellationCharges", collected, billed, "writtenOff", owed, "refundsOwed"
  from sums left join hospitals using (id) order by revenue desc, name`;
}

/** As things stand now. An old debt is still a debt, so the start of the range leaves none out. */
export function owedByCallers({ orgId, to, now }: ReportScope): SQL {
  return sql`select id as key, concat_ws(' · ', number, patient_name) as name,
    ${balance}::float8 as owed, fare_final::float8 as fare,
    ${istDay(now)}::date - (dropped_at at time zone 'Asia/Kolkata')::date as days
  from bookings where org_id = ${orgId} and ${owing} and dropped_at < ${to} order by owed desc, serial`;
}

export function refundsOwed({ orgId, now }: ReportScope): SQL {
  return sql`select id as key, concat_ws(' · ', number, patient_name) as name,
    -${balance}::float8 as "refundOwed", paid::float8, fare_final::float8 as charged,
    ${istDay(now)}::date - (coalesce(dropped_at, cancelled_at) at time zone 'Asia/Kolkata')::date as days
  from bookings where org_id = ${orgId} and ${owingRefund} order by days desc, serial`;
}

export function advancesHeld({ orgId }: ReportScope): SQL {
  return sql`select id as key, concat_ws(' · ', number, patient_name) as name,
    paid::float8 as advance, fare_quoted::float8 as quoted
  from bookings where org_id = ${orgId} and ${holdingAdvance} order by scheduled_at, serial`;
}

/** As things stood at the end of the range, or now if that is sooner. An overpaid invoice lowers no other's debt. */
export function outstandingByHospital({ orgId, from, to, now }: ReportScope): SQL {
  const lastDay = istDay(Math.min(toMillis(to) - 1, toMillis(now)));
  const inRange = (column: SQL, which = sql`true`): SQL => total(column, sql`at >= ${from} and ${which}`);
  return sql`with ledger as (
    select id, issued_at as at, total as charged, 0 as credited, 0 as received, '' as method
    from invoices where org_id = ${orgId}
    union all
    select invoice_id, issued_at, 0, amount, 0, '' from credit_notes where org_id = ${orgId}
    union all
    select invoice_id, ${receivedAt}, 0, 0, amount, method from invoice_payments where org_id = ${orgId}
  ), sums as (
    select id, ${inRange(sql`charged`)} as charged, ${inRange(sql`credited`)} as credited,
      ${inRange(sql`received`, sql`method not in ('tds', 'write_off')`)} as received,
      ${inRange(sql`received`, sql`method = 'tds'`)} as tds, ${inRange(sql`received`, sql`method = 'write_off'`)} as written_off,
      sum(charged - credited - received) as due
    from ledger where at < ${to} group by id
  )
  select hospitals.id as key, name, ${total(sql`charged`)} as invoiced, ${total(sql`sums.credited`)} as credited,
    ${total(sql`received`)} as received, ${total(sql`sums.tds`)} as tds, ${total(sql`sums.written_off`)} as "writtenOff",
    ${total(sql`due`, sql`due > 0`)} as outstanding,
    ${total(sql`due`, sql`due > 0 and due_date < ${lastDay}`)} as overdue, ${total(sql`-due`, sql`due < 0`)} as "inCredit"
  from sums join invoices using (id) join hospitals on hospitals.id = hospital_id
  group by hospitals.id order by outstanding desc, name`;
}

/** Sources that differ only in letter case, spaces or full stops are one. */
export function referrals(scope: ReportScope): SQL {
  return sql`with spellings as (
    select referral_source, count(completed_at) as trips, sum(fare_final) as revenue
    from bookings where ${earning(scope)} group by 1
  )
  select coalesce(translate(lower(referral_source), ' .', ''), '') as key,
    coalesce((array_agg(referral_source order by trips desc, referral_source))[1], 'No referral') as name,
    sum(trips)::int as trips, ${total(sql`revenue`)} as revenue
  from spellings group by 1 order by revenue desc, name`;
}

export function collections(scope: ReportScope): SQL {
  const taken = (condition: SQL): SQL => total(sql`amount`, sql`state = 'applied' and ${condition}`);
  return sql`with takings as (
    select collected_by as id, method, state, kind, sum(amount) as amount from payments
    where ${within(scope, 'payments', 'recorded_at')} and method <> 'billed' and state in ('applied', 'review')
    group by 1, 2, 3, 4
    union all
    select null, method, 'applied', kind, sum(amount) from invoice_payments
    where org_id = ${scope.orgId} and ${receivedAt} >= ${scope.from} and ${receivedAt} < ${scope.to} and ${isMoney}
    group by method, kind
  )
  select coalesce(id::text, 'invoices') as key, coalesce(name, 'Hospital invoices') as name,
    ${taken(sql`method = 'cash'`)} as cash, ${taken(sql`method = 'upi'`)} as upi, ${taken(sql`method = 'card'`)} as card,
    ${taken(sql`method in ('bank', 'cheque')`)} as bank, ${taken(sql`true`)} as total,
    ${total(sql`-amount`, sql`kind = 'refund'`)} as refunded, ${total(sql`amount`, sql`state = 'review'`)} as "inReview"
  from takings left join users using (id) group by 1, 2 order by total desc, name`;
}
