import { istDay, toMillis } from '@ambufleet/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { total, within, type ReportScope } from './scope';

export function revenueByHospital(scope: ReportScope): SQL {
  return sql`with sums as (
    select hospital_id as id, count(*)::int as trips, ${total(sql`fare_final`)} as revenue,
      ${total(sql`paid - billed`)} as collected, ${total(sql`billed`)} as billed, ${total(sql`written_off`)} as "writtenOff"
    from bookings where ${within(scope, 'bookings', 'completed_at')} group by 1
  )
  select coalesce(id::text, 'direct') as key, coalesce(name, 'Direct callers') as name,
    trips, revenue, collected, billed, "writtenOff"
  from sums left join hospitals using (id) order by revenue desc, name`;
}

/** As things stood at the end of the range, or now if that is sooner. */
export function outstandingByHospital({ orgId, from, to, now }: ReportScope): SQL {
  const lastDay = istDay(Math.min(toMillis(to) - 1, toMillis(now)));
  return sql`with ledger as (
    select hospital_id, due_date, issued_at as at, total as charged, 0 as received from invoices where org_id = ${orgId}
    union all
    select hospital_id, due_date, recorded_at, 0, amount
    from invoice_payments join invoices on invoices.id = invoice_id where invoices.org_id = ${orgId}
  )
  select hospitals.id as key, name,
    ${total(sql`charged`, sql`at >= ${from}`)} as invoiced, ${total(sql`received`, sql`at >= ${from}`)} as received,
    ${total(sql`charged - received`)} as outstanding, ${total(sql`charged - received`, sql`due_date < ${lastDay}`)} as overdue
  from ledger join hospitals on hospitals.id = hospital_id where at < ${to}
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
    where ${within(scope, 'payments', 'recorded_at')} and method <> 'billed' group by 1, 2, 3
    union all
    select null, method, 'applied', sum(amount) from invoice_payments
    where ${within(scope, 'invoice_payments', 'recorded_at')} group by method
  )
  select coalesce(id::text, 'invoices') as key, coalesce(name, 'Hospital invoices') as name,
    ${taken(sql`method = 'cash'`)} as cash, ${taken(sql`method = 'upi'`)} as upi, ${taken(sql`method = 'card'`)} as card,
    ${taken(sql`method in ('bank', 'cheque')`)} as bank, ${taken(sql`true`)} as total,
    ${total(sql`amount`, sql`state = 'review'`)} as "inReview"
  from takings left join users using (id) group by 1, 2 order by total desc, name`;
}
