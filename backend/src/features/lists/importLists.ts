import {
  LISTS,
  type List,
  type listsApi,
  type RowOutcome,
  type SheetReport,
} from '@ambufleet/core/api/lists';
import { inPlainWords } from '@ambufleet/core/plainWords';
import { TransactionRollbackError } from 'drizzle-orm';
import { DateHabits } from '../../csv/dateHabits';
import type { Db } from '../../db/types';
import type { Call, Host } from '../../http/host';
import { transact } from '../../http/idempotency';
import { Refusal } from '../../http/refusals';
import { Directory } from './directory';
import type { ReadSheet } from './readListFile';
import { recordSteps } from './recordSteps';
import { rosterSteps } from './rosterSteps';
import { BadRow, filledCells, isFiller, labelOf, type Step, type Typed } from './rowFields';

type Importing = Call<typeof listsApi.import>;
type Write = NonNullable<Step['write']>;

/** One short transaction a row, so dispatch never waits long. A preview makes the same writes, and rolls each back. */
function writerFor(host: Host, call: Importing): (write: Write) => Promise<void> {
  const { db } = host.context;
  const act = (tx: Db, { endpoint, id, body }: Write): Promise<string> =>
    host.actOf(endpoint)({ ...call, params: { id }, body }, (work) => work(tx));
  if (!call.query.preview) return async (write) => void (await transact(db, (tx) => act(tx, write)));

  const rolledBack = new Map<unknown, Write>();
  return async (write) => {
    await transact(db, async (tx) => {
      const named = Object.values(write.body).flatMap((value) => rolledBack.get(value) ?? []);
      for (const each of [...named, write]) await act(tx, each);
      throw new TransactionRollbackError();
    }).catch((error: unknown) => {
      if (!(error instanceof TransactionRollbackError)) throw error;
    });
    if (write.id) rolledBack.set(write.id, write);
  };
}

function titleOf(list: List, typed: Typed): string {
  // Several cards share a type, and a change must show whose prices it moves.
  const parts =
    list === 'rateCards'
      ? [typed.vehicleType, typed.hospitalId, typed.name]
      : Object.values(typed).slice(0, 1);
  return parts.filter(Boolean).join(', ').slice(0, 100);
}

function reasonOf(list: List, error: unknown): string {
  if (error instanceof BadRow) return error.message;
  if (!(error instanceof Refusal)) throw error;
  const { details, code, message } = error;
  return inPlainWords({ ...details, code, message }, (field) => labelOf(list, field));
}

export async function importLists(
  host: Host,
  call: Importing,
  sheets: ReadSheet[],
  report: (share: number) => void,
): Promise<SheetReport[]> {
  const directory = await Directory.open(host.context, call.actor);
  const write = writerFor(host, call);
  const outcomes = new Map(sheets.map((sheet) => [sheet, [] as RowOutcome[]]));
  const total = sheets.flatMap(({ rows }) => rows).length;
  let done = 0;

  for (const list of LISTS) {
    const stepOf =
      list === 'roster' ? rosterSteps(host.context.db, directory, call.now) : recordSteps(list, directory);
    for (const sheet of sheets.filter((each) => each.list === list)) {
      const dates = new DateHabits();
      for (const { values } of sheet.rows) Object.values(values).forEach((text = '') => dates.note(text));
      directory.dates = dates;

      for (const { number: row, values, fault } of sheet.rows) {
        report(done++ / total);
        const typed = filledCells(values);
        if (!fault && isFiller(typed)) continue;
        const title = titleOf(list, typed);
        try {
          if (fault) throw new BadRow(fault);
          const step = await stepOf(typed, row, sheet.name ?? '');
          if (step.write?.id === call.actor.id && ('role' in step.write.body || 'active' in step.write.body))
            throw new BadRow('A file cannot change your own role, or switch you off.');
          if (step.write) await write(step.write);
          step.settle?.();
          outcomes.get(sheet)!.push({ row, title, outcome: step.outcome, detail: step.detail });
        } catch (error) {
          outcomes.get(sheet)!.push({ row, title, outcome: 'refused', detail: reasonOf(list, error) });
        }
      }
    }
  }
  return sheets.map((sheet) => ({ ...sheet, rows: outcomes.get(sheet)! }));
}
