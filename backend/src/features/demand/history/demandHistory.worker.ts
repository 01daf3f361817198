import { randomUUID } from 'node:crypto';
import type { Point } from '@ambufleet/core/geo';
import { LRUCache } from 'lru-cache';
import type { Snapshot } from '../../../db/snapshot';
import { serve } from '../../../workers/serve';
import { describeCell } from '../cells';
import { sum } from '../model/shrink';
import { areasOf, busiestAreas, drawable, heatOf, type Filter } from './counts';
import { History, type BookedRow } from './history';
import type { Block } from './importedRows';
import { outlookOf, type OutlookRequest } from './outlook';

/** Names one copy of a history, so that an update meant for a copy that was lost is not applied to a new one. */
export interface Copy {
  orgId: string;
  copyId: string;
}

const copies = new LRUCache<string, { copyId: string; history: History }>({
  max: 50,
  memoMethod: () => ({ copyId: randomUUID(), history: new History() }),
});

function historyOf({ orgId, copyId }: Copy): History {
  const held = copies.get(orgId);
  if (held?.copyId !== copyId) throw new Error('That copy of the history is gone.');
  return held.history;
}

const methods = {
  open(orgId: string) {
    const { copyId, history } = copies.memo(orgId);
    return { copy: { orgId, copyId }, seen: history.seen, importIds: history.importIds };
  },
  putBookings(copy: Copy, rows: BookedRow[], seen: Snapshot | null) {
    historyOf(copy).putBookings(rows);
    historyOf(copy).seen = seen;
  },
  putFile: (copy: Copy, id: string, blocks: Block[]) => historyOf(copy).putFile(id, blocks),
  countFiles: (copy: Copy, ids: string[]) => historyOf(copy).countFiles(ids),
  countNew: (copy: Copy, blocks: Block[]) => historyOf(copy).countNew(blocks),
  areas: (copy: Copy, filter: Filter, ids: string[]) => areasOf(historyOf(copy), filter, ids),
  busiestAreas: (copy: Copy, filter: Filter, resolution: number, limit: number) =>
    busiestAreas(historyOf(copy), filter, resolution, limit),
  outlook: (copy: Copy, request: OutlookRequest) => outlookOf(historyOf(copy), request),

  // These answers can be long, so they are turned into JSON here and not on the server's own thread.
  heatJson: (copy: Copy, filter: Filter, resolution: number, now: number, drawnAround?: Point) =>
    JSON.stringify(heatOf(historyOf(copy), filter, resolution, now, drawnAround)),
  forecastJson(copy: Copy, request: OutlookRequest, drawnAround?: Point) {
    const { cells: ids, expected, pickups } = outlookOf(historyOf(copy), request);
    const cells = ids.map((id, cell) => ({
      ...describeCell(id),
      expected: Number(expected[cell]!.toPrecision(5)),
    }));
    return JSON.stringify({
      total: sum(expected),
      cells: drawnAround ? drawable(cells, drawnAround) : cells,
      pickups,
    });
  },
};

export type HistoryMethods = typeof methods;
serve(methods);
