import type { Received } from '@ambufleet/core/api/endpoint';
import type { ImportReport, historyImportsApi } from '@ambufleet/core/api/historyImports';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { HOUR, toIso } from '@ambufleet/core/time';
import { and, eq, lt, not, sum, type SQL } from 'drizzle-orm';
import { historyBlocks, historyImports } from '../../../db/schema/demand';
import type { Commit, Context } from '../../../http/host';
import { found, Refusal } from '../../../http/refusals';
import { readInThread } from '../../../http/tableThread';
import { keyedHash } from '../../../keyedHash';
import { recordAudit } from '../../audit/record';
import { openPlaceSearch } from '../../places/placeSearch';
import type { Histories } from '../history/histories';
import { localityName } from '../names';
import type { ImportCallbacks, ImportJob, ReadFile } from './demandImport.worker';
import { findPlaces } from './findPlaces';
import type { PackedHistory } from './packHistory';
import { readPins } from './pins';

const MOST_ROWS_HELD = 5_000_000;
const SAME_REGION_KM = 300;

export interface Upload {
  orgId: string;
  userId: string;
  bytes: Uint8Array;
  query: Received<typeof historyImportsApi.create>['query'];
  report: (stage: 'reading' | 'placing' | 'storing', share: number) => void;
  /** Stores once for the request's Idempotency-Key, and gives the import's id. */
  once: (act: (commit: Commit) => Promise<string>) => Promise<string>;
}

function looksSwapped(sample: readonly Point[], city: Point | null): boolean {
  const isNear = (point: Point): boolean => city !== null && distanceKm(point, city) < SAME_REGION_KM;
  return (
    sample.length > 0 &&
    sample.every(({ lat, lon }) => !isNear({ lat, lon }) && isNear({ lat: lon, lon: lat }))
  );
}

async function refusePastCapacity({ db }: Context, orgId: string, adding: number): Promise<void> {
  const [held] = await db
    .select({ rows: sum(historyImports.rows) })
    .from(historyImports)
    .where(eq(historyImports.orgId, orgId));
  if (Number(held?.rows) + adding <= MOST_ROWS_HELD) return;
  throw new Refusal(413, 'too_large', 'Imports can hold 5,000,000 rows in all. Undo an old import first.');
}

function isReadingOf(orgId: string, fingerprint: string): SQL | undefined {
  return and(
    eq(historyImports.orgId, orgId),
    eq(historyImports.fingerprint, fingerprint),
    historyImports.complete,
  );
}

/** One short statement a block, so that dispatch is never kept waiting. The last statement makes them count. */
async function store(
  { db, clock }: Context,
  { orgId, userId, query, report }: Upload,
  history: PackedHistory & { added: number; fingerprint: string },
  commit: Commit,
): Promise<string> {
  const { rows, added, from, to, blocks, fingerprint } = history;
  const values = {
    orgId,
    name: query.name || 'History',
    rows,
    added,
    fingerprint,
    from: from!,
    to: to!,
    createdAt: toIso(clock.now()),
  };
  const { id } = found(await db.insert(historyImports).values(values).returning(), 'import');
  for (const [position, block] of blocks.entries()) {
    report('storing', position / blocks.length);
    await db.insert(historyBlocks).values({ ...block, importId: id, position });
  }
  return commit(async (tx) => {
    // Rows that were placed or timed otherwise the first time would count twice.
    await tx.delete(historyImports).where(isReadingOf(orgId, fingerprint));
    await tx.update(historyImports).set({ complete: true }).where(eq(historyImports.id, id));
    await recordAudit(
      tx,
      { id: userId, orgId },
      { action: 'history_imported', subjectId: id, to: `${rows} rows`, at: values.createdAt },
    );
    return id;
  });
}

export async function importHistory(
  context: Context,
  histories: Histories,
  upload: Upload,
): Promise<ImportReport> {
  const { orgId, bytes, query, report } = upload;
  const { places, secret, clock, db } = context;
  const search = await openPlaceSearch(context, { orgId });
  const salt = parseInt(keyedHash(secret, 'history', orgId).slice(0, 8), 16);
  const locate: ImportCallbacks['locate'] = async (names) =>
    findPlaces(search, await readPins(context, orgId), names, (share) => report('placing', share));
  const job = { ...query, bytes, salt, now: clock.now() };
  const history = await readInThread<ImportJob, ReadFile>('demandImport', job, { locate, report });
  const { rows, blocks, sample, notes, digest, ...findings } = history;
  const fingerprint = keyedHash(secret, 'history file', digest, history.table.sheet ?? '');
  const [earlier] = await db.select().from(historyImports).where(isReadingOf(orgId, fingerprint));
  const added = await histories.ask(orgId, 'countNew', blocks);
  if (added > 0) await refusePastCapacity(context, orgId, rows);
  const id = query.preview
    ? ''
    : await upload.once(async (commit) =>
        added > 0 ? store(context, upload, { ...history, added, fingerprint }, commit) : '',
      );
  const [stored] = id ? await db.select().from(historyImports).where(eq(historyImports.id, id)) : [];
  // A repeat of a call whose import has been undone since stores nothing.
  const imported = stored?.added ?? (id ? 0 : added);
  return {
    ...findings,
    id: stored?.id ?? null,
    imported,
    duplicates: rows - (stored?.added ?? added),
    replaces: query.preview ? (earlier?.name ?? null) : null,
    sample: await Promise.all(
      sample.map(async ({ lat, lon, ...row }) => ({
        ...row,
        area: await localityName(places, { lat, lon }),
      })),
    ),
    notes: looksSwapped(sample, search.home)
      ? [...notes, 'Latitude and longitude look swapped: the other way round, these rows lie near your city.']
      : notes,
  };
}

/** Clears what a server left behind by stopping in the middle of an import. */
export async function forgetUnfinishedImports({ db, clock }: Context): Promise<void> {
  const isAbandoned = and(
    not(historyImports.complete),
    lt(historyImports.createdAt, toIso(clock.now() - HOUR)),
  );
  await db.delete(historyImports).where(isAbandoned);
}
