import { sql } from 'drizzle-orm';
import { knownMigrations } from '../db/migrations';
import { type Db, queryRows } from '../db/types';
import { OperatorError } from '../operatorError';
import type { BackupRecord } from './format';

const ROWS_A_FETCH = 2000;
const CHARACTERS_A_RECORD = 4_000_000;

type Step = () => Promise<void>;

interface Table {
  name: string;
  /** Those that can be written, which leaves out generated ones. */
  columns: string[];
}

/** Every table that a migration names, so a new one needs no line here and other programs' are left alone. */
async function listTables(db: Db): Promise<Table[]> {
  const schemaText = knownMigrations()
    .flatMap((migration) => migration.sql)
    .join('\n');
  const ours = new Set(
    Array.from(
      schemaText.matchAll(/\b(?:table|rename to)\s+(?:if not exists\s+)?"?(\w+)/gi),
      (match) => match[1],
    ),
  );
  const tables = await queryRows<Table>(
    db,
    sql`
      select relname::text as name,
        array(select attname::text from pg_attribute
          where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum) as columns
      from pg_class c
      where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p') and not relispartition
      order by relname`,
  );
  return tables.filter((table) => ours.has(table.name));
}

/** Every row and sequence, as one transaction sees them. */
export async function* dumpTables(tx: Db): AsyncGenerator<BackupRecord> {
  for (const { name } of await listTables(tx)) {
    await tx.execute(
      sql`declare dump no scroll cursor for select (t.*)::text as line from ${sql.identifier(name)} t`,
    );
    let rows: string[] = [];
    let size = 0;
    for (let more = true; more;) {
      const fetched = await queryRows<{ line: string }>(tx, sql.raw(`fetch ${ROWS_A_FETCH} from dump`));
      more = fetched.length === ROWS_A_FETCH;
      for (const { line } of fetched) {
        rows.push(line);
        size += line.length;
        if (size < CHARACTERS_A_RECORD) continue;
        yield { kind: 'rows', table: name, rows };
        [rows, size] = [[], 0];
      }
    }
    if (rows.length > 0) yield { kind: 'rows', table: name, rows };
    await tx.execute(sql`close dump`);
  }
  const sequences = await queryRows<{ name: string; value: string }>(
    tx,
    sql`select sequencename as name, last_value::text as value from pg_sequences
      where schemaname = current_schema() and last_value is not null`,
  );
  for (const sequence of sequences) yield { kind: 'sequence', ...sequence };
}

/** Triggers have already had their effects, and foreign keys and indexes are quicker made once, at the end. */
async function withBareTables(tx: Db, tables: Table[], afterStep: Step, work: Step): Promise<void> {
  const names = sql.param(tables.map((table) => table.name));
  const ours = sql`(select quote_ident(name)::regclass from unnest(${names}::text[]) as name)`;
  const steps = await queryRows<{ undo: string; redo: string }>(
    tx,
    sql`
      select 1 as turn, format('alter table %s drop constraint %I', conrelid::regclass, conname) as undo,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as redo
      from pg_constraint where contype = 'f' and conparentid = 0 and conrelid in ${ours}
      union all
      select 2, format('drop index %s', indexrelid::regclass), replace(pg_get_indexdef(indexrelid), ' ON ONLY ', ' ON ')
      from pg_index where indrelid in ${ours}
        and not exists (select from pg_constraint where conindid = indexrelid and contype <> 'f')
      union all
      select 3, format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
        format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
      from pg_trigger where not tgisinternal and tgrelid in ${ours}
      order by turn`,
  );
  for (const { undo } of steps) await tx.execute(sql.raw(undo));
  await work();
  for (const { redo } of steps.toReversed()) {
    await tx.execute(sql.raw(redo));
    await afterStep();
  }
}

/** Replaces the contents of every table with the backup's. `afterStep` runs after each batch and each index. */
export async function loadTables(
  tx: Db,
  records: AsyncIterable<BackupRecord>,
  afterStep: Step,
): Promise<void> {
  const tables = await listTables(tx);
  await withBareTables(tx, tables, afterStep, async () => {
    for (const { name } of tables) await tx.execute(sql`delete from ${sql.identifier(name)}`);
    for await (const record of records) {
      if (record.kind === 'sequence')
        await tx.execute(sql`select setval(to_regclass(quote_ident(${record.name})), ${record.value})`);
      if (record.kind !== 'rows') continue;
      const table = tables.find(({ name }) => name === record.table);
      if (!table)
        throw new OperatorError(`The backup holds a table that is not Ambufleet's: ${record.table}.`);
      const name = sql.identifier(table.name);
      const columns = sql.join(
        table.columns.map((column) => sql.identifier(column)),
        sql`, `,
      );
      await tx.execute(sql`
        insert into ${name} (${columns}) overriding system value
        select ${columns} from unnest(${sql.param(record.rows)}::${name}[])`);
      await afterStep();
    }
  });
}
