import type { ReportRange } from '@ambufleet/core/api/reports';
import { sql, type SQL } from 'drizzle-orm';

export interface ReportScope extends ReportRange {
  orgId: string;
  now: string;
}

/** The organisation's rows of `table` whose `column` lies in the range. */
export function within({ orgId, from, to }: ReportScope, table: string, column: string): SQL {
  const time = sql`${sql.identifier(table)}.${sql.identifier(column)}`;
  return sql`${sql.identifier(table)}.org_id = ${orgId} and ${time} >= ${from} and ${time} < ${to}`;
}

export function total(expression: SQL, condition: SQL = sql`true`): SQL {
  return sql`coalesce(sum(${expression}) filter (where ${condition}), 0)::float8`;
}

export function percent(part: SQL, whole: SQL): SQL {
  return sql`round((100.0 * ${part} / nullif(${whole}, 0))::numeric, 1)::float8`;
}
