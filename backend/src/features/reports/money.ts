import { istDay, toMillis } from '@ambufleet/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { balance, owing } from '../../db/schema/bookings';
import { total, within, type ReportScope } from './scope';

export function revenueByHospital(scope: ReportScope): SQL {
  return sql`with sums as (
    select hospital_id as id, count(*)::int as trips, ${total(sql`fare_final`)} as revenue,
      ${total(sql`paid - billed`)} as collected, ${total(sql`billed`)} as billed, ${total(sql`written_off`)} as "writtenOff",
      ${total(balance)} as owed
    from bookings where ${within(scope, 'bookings', 'completed_at')} group by 1
  )
  select coalesce(id::text, 'direct') as key, coalesce(name, 'Direct callers') as name,
    trips, revenue, collected, billed, "writtenOff", owed
  from sums left join hospitals using (id) order by revenue desc, name`;
}

/** As things stand now. An old debt is still a debt, so the start of the range leaves none out. */
export function owedByCallers({ orgId, to, now }: ReportScope): SQL {
  return sql`select id as key, concat_ws(' · ', number, patient_name) as name,
    ${balance}::float8 as owed, fare_final::float8 as fare,
    ${istDay(now)}::date - (dropped_at at time zone 'Asia/Kolkata')::date as days
  from bookings where org_id = ${orgId} and ${owing} and dropped_at < ${to} order by owed desc, serial`;
}

/** As things stood at the end of the range, or now if that is sooner. An overpaid invoice lowers no other's debt. */
export function outstandingByHospital({ orgId, from, to, now }: ReportScope): SQL {
  const lastDay = istDay(Math.min(toMillis(to) - 1, toMillis(now)));
  const inRange = (column: SQL): SQL => total(column, sql`at >= ${from}`);
  return sql`with ledger as (
    select id, issued_at as at, total as charged, 0 as credited, 0 as received from invoices where org_id = ${orgId}
    union all
    select invoice_id, issued_at, 0, amount, 0 from credit_notes where org_id = ${orgId}
    union all
    select invoice_id, recorded_at, 0, 0, amount from invoice_payments where org_id = ${orgId}
  ), sums as (
    select id, ${inRange(sql`charged`)} as charged, ${inRange(sql`credited`)} as credited,
      ${inRange(sql`received`)} as received, sum(charged - credited - received) as due
    from ledger where at < ${to} group by id
  )
  select hospitals.id as key, name, ${total(sql`charged`)} as invoiced, ${total(sql`sums.credited`)} as credited,
    ${total(sql`received`)} as received, ${total(sql`due`, sql`due > 0`)} as outstanding,
    ${total(sql`due`, sql`due > 0 and due_date < ${lastDay}`)} as overdue, ${total(sql`-due`, sql`due < 0`)} as "inCredit"
  from sums join invoices using (id) join hospitals on hospitals.id = hospital_id
  group by hospitals.id order by outstanding desc, name`;
}

/** Sources that differ only in letter case, spaces or full stops are one. */
export function referrals(scope: ReportScope): SQL {
  return sql`with spellings as (
    select referral_source, count(*) as trips, sum(fare_final) as revenue
    from bookings where ${within(scope, 'bookings', 'completed_at')} group by 1
  )
  select coalesce(translate(lower(referral_source), ' .', ''), '') as key,
    coalesce((array_agg(referral_source order by trips desc, referral_source))[1], 'No referral') as name,
    sum(trips)::int as trips, ${total(sql`revenue`)} as revenue
  from spellings group by 1 order by revenue desc, name`;
}

export function collections(scope: ReportScope): SQL {
  const taken = (condition: SQL): SQL => total(sql`amount`, sql`state = 'applied' and ${condition}`);
  return sql`with takings as (
    select collected_by as id, method, state, sum(amount) as amount from payments
    where ${within(scope, 'payments', 'recorded_at')} and method <> 'billed' and state in ('applied', 'review')
    group by 1, 2, 3
    union all
    select null, method, 'applied', sum(amount) from invoice_payments
    where ${within(scope, 'invoice_payments', 'recorded_at')} and method <> 'credit' group by method
  )
  select coalesce(id::text, 'invoices') as key, coalesce(name, 'Hospital invoices') as name,
    ${taken(sql`method = 'cash'`)} as cash, ${taken(sql`method = 'upi'`)} as upi, ${taken(sql`method = 'card'`)} as card,
    ${taken(sql`method in ('bank', 'cheque')`)} as bank, ${taken(sql`true`)} as total,
    ${total(sql`amount`, sql`state = 'review'`)} as "inReview"
  from takings left join users using (id) group by 1, 2 order by total desc, name`;
}
