import { invalid } from './refusals';

export interface Paging {
  limit: number;
  cursor?: string;
}

export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

function readCursor(cursor: string | undefined): number | undefined {
  if (!cursor) return undefined;
  if (!/^\d{1,15}$/.test(cursor)) throw invalid('cursor', 'must be the nextCursor of an earlier page');
  return Number(cursor);
}

/** For short lists in any order. */
export async function pageByOffset<Row>(
  { limit, cursor }: Paging,
  query: { limit(count: number): { offset(count: number): PromiseLike<Row[]> } },
): Promise<Page<Row>> {
  const offset = readCursor(cursor) ?? 0;
  const rows = await query.limit(limit + 1).offset(offset);
  return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? String(offset + limit) : null };
}

/** For lists that grow: `rowsPast` continues from the last row's position, so new rows shift nothing. */
export async function pageByPosition<Row extends { position: number }>(
  { limit, cursor }: Paging,
  rowsPast: (position: number | undefined) => { limit(count: number): PromiseLike<Row[]> },
): Promise<Page<Row>> {
  const rows = await rowsPast(readCursor(cursor)).limit(limit + 1);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.position) : null };
}
