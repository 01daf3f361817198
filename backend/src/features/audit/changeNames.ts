import type { FieldChange, FieldValue } from '@ambufleet/core/fieldChanges';
import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../db/types';

const LINKS = ['hospitalId', 'driverId', 'vehicleId', 'staffId'];

/** The trail stores links as ids, and is read with today's names, so that an erased person stays erased. */
export async function changeNamer(
  db: Db,
  changes: readonly FieldChange[],
): Promise<(change: FieldChange) => FieldChange> {
  const ids = changes
    .filter(({ field }) => LINKS.includes(field))
    .flatMap(({ from, to }) => [from, to].filter(Boolean));
  if (ids.length === 0) return (change) => change;
  const linked = sql`id = any(${sql.param(ids)}::uuid[])`;
  const rows = await queryRows<{ id: string; name: string }>(
    db,
    sql`select id, name from users where ${linked}
      union all select id, reg_number from vehicles where ${linked}
      union all select id, name from hospitals where ${linked}
      union all select id, name from staff where ${linked}`,
  );
  const named = (value?: FieldValue) => rows.find(({ id }) => id === value)?.name ?? value;
  return ({ field, from, to }) => ({ field, from: named(from), to: named(to) });
}
