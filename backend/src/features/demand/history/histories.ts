import { isDeepStrictEqual } from 'node:util';
import { DAY, MINUTE } from '@ambufleet/core/time';
import { and, asc, eq, sql } from 'drizzle-orm';
import { bookedPickups, historyBlocks } from '../../../db/schema/demand';
import { currentSnapshot, parseSnapshot, writtenSince } from '../../../db/snapshot';
import { queryRows, type Db } from '../../../db/types';
import type { Context } from '../../../http/host';
import { when } from '../../../http/scope';
import { openService, type Service } from '../../../workers/service';
import { takingTurns } from '../turns';
import type { MirrorRef, HistoryMethods } from './demandHistory.worker';
import type { Block } from './importedRows';

const BOOKINGS_A_STATEMENT = 2000;
/** Reading 300,000 bookings again takes many seconds, so a long history outlasts a quiet spell. */
const KEPT_A_STATEMENT = 5 * MINUTE;
const NO_BOOKING = '00000000-0000-0000-0000-000000000000';

type Question = Exclude<keyof HistoryMethods, 'open' | 'putBookings' | 'putFile' | 'countFiles'>;
type InputOf<Name extends Question> =
  Parameters<HistoryMethods[Name]> extends [MirrorRef, ...infer Rest] ? Rest : never;

export interface Histories {
  /** Answers from a mirror in another process, which is first brought up to date with the database. */
  ask<Name extends Question>(
    orgId: string,
    question: Name,
    ...input: InputOf<Name>
  ): Promise<ReturnType<HistoryMethods[Name]>>;
  close(): Promise<void>;
}

async function readBlocks(db: Db, importId: string): Promise<Block[]> {
  const blocks: Block[] = [];
  for (;;) {
    const [block] = await db
      .select({ places: historyBlocks.places, packed: historyBlocks.packed })
      .from(historyBlocks)
      .where(and(eq(historyBlocks.importId, importId), eq(historyBlocks.position, blocks.length)));
    if (!block) return blocks;
    blocks.push(block);
  }
}

async function catchUp(db: Db, worker: Service<HistoryMethods>, orgId: string): Promise<MirrorRef> {
  const { mirror, seen, importIds } = await worker.call('open', orgId);
  const [stored] = await queryRows<{ snapshot: string; ids: string[] }>(
    db,
    sql`select ${currentSnapshot} as snapshot,
          array(select id::text from history_imports where org_id = ${orgId} and complete order by position) as ids`,
  );
  const { snapshot, ids: storedIds } = stored!;
  const { changedIn, bookingId } = bookedPickups;

  for (let after = { changedIn: 0, bookingId: NO_BOOKING }, statements = 1; ; statements++) {
    worker.keepFor(Math.min(DAY, statements * KEPT_A_STATEMENT));
    const rows = await db
      .select()
      .from(bookedPickups)
      .where(
        and(
          eq(bookedPickups.orgId, orgId),
          sql`(${changedIn}, ${bookingId}) > (${after.changedIn}, ${after.bookingId})`,
          when(seen, (since) => writtenSince(changedIn, since)),
        ),
      )
      .orderBy(asc(changedIn), asc(bookingId))
      .limit(BOOKINGS_A_STATEMENT);
    const isLast = rows.length < BOOKINGS_A_STATEMENT;
    await worker.call('putBookings', mirror, rows, isLast ? parseSnapshot(snapshot) : seen);
    if (isLast) break;
    after = rows.at(-1)!;
  }

  if (!isDeepStrictEqual(importIds, storedIds)) {
    for (const id of storedIds.filter((storedId) => !importIds.includes(storedId))) {
      await worker.call('putFile', mirror, id, await readBlocks(db, id));
    }
    await worker.call('countFiles', mirror, storedIds);
  }
  return mirror;
}

function openHistories(db: Db): Histories {
  const worker = openService<HistoryMethods>('demandHistory', {
    timeoutMs: 2 * MINUTE,
    idleMs: KEPT_A_STATEMENT,
  });
  const inTurn = takingTurns();
  return {
    ask(orgId, question, ...input) {
      const attempt = async () => {
        const mirror = await inTurn(orgId, () => catchUp(db, worker, orgId));
        return worker.call(
          question,
          ...([mirror, ...input] as unknown as Parameters<HistoryMethods[typeof question]>),
        );
      };
      // A mirror that was lost half-way is built again.
      return attempt().catch(attempt);
    },
    close: () => worker.close(),
  };
}

const opened = new WeakMap<Context, Histories>();

/** The server's one mirror, which the demand routes close. */
export function historiesOf(context: Context): Histories {
  if (!opened.has(context)) opened.set(context, openHistories(context.db));
  return opened.get(context)!;
}
