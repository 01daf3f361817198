import { randomUUID } from 'node:crypto';
import type { Point } from '@ambufleet/core/geo';
import { LRUCache } from 'lru-cache';
import type { Snapshot } from '../../../db/snapshot';
import { serve } from '../../../workers/serve';
import { describeCell } from '../cells';
import { sum } from '../model/shrink';
import { areasOf, busiestAreas, drawable, heatOf, type Filter } from './counts';
import { callsOf, expectationOf } from './forAdvice';
import { History, type BookedRow, type Selection } from './history';
import type { Block } from './importedRows';
import { outlookOf, type OutlookRequest } from './outlook';

/** Names one mirror of a history, so that an update meant for a mirror that was lost is not applied to a new one. */
export interface MirrorRef {
  orgId: string;
  mirrorId: string;
}

const mirrors = new LRUCache<string, { mirrorId: string; history: History }>({
  max: 50,
  memoMethod: () => ({ mirrorId: randomUUID(), history: new History() }),
});

function historyOf({ orgId, mirrorId }: MirrorRef): History {
  const held = mirrors.get(orgId);
  if (held?.mirrorId !== mirrorId) throw new Error('That mirror of the history is gone.');
  return held.history;
}

const methods = {
  open(orgId: string) {
    const { mirrorId, history } = mirrors.memo(orgId);
    return { mirror: { orgId, mirrorId }, seen: history.seen, importIds: history.importIds };
  },
  putBookings(mirror: MirrorRef, rows: BookedRow[], seen: Snapshot | null) {
    historyOf(mirror).putBookings(rows);
    historyOf(mirror).seen = seen;
  },
  putFile: (mirror: MirrorRef, id: string, blocks: Block[]) => historyOf(mirror).putFile(id, blocks),
  countFiles: (mirror: MirrorRef, ids: string[]) => historyOf(mirror).countFiles(ids),
  countNew: (mirror: MirrorRef, blocks: Block[]) => historyOf(mirror).countNew(blocks),
  areas: (mirror: MirrorRef, filter: Filter, ids: string[]) => areasOf(historyOf(mirror), filter, ids),
  busiestAreas: (mirror: MirrorRef, filter: Filter, resolution: number, limit: number) =>
    busiestAreas(historyOf(mirror), filter, resolution, limit),
  outlook: (mirror: MirrorRef, request: OutlookRequest) => outlookOf(historyOf(mirror), request),
  expectation: (mirror: MirrorRef, request: OutlookRequest) => expectationOf(historyOf(mirror), request),
  span: (mirror: MirrorRef, now: number) => historyOf(mirror).span(now),
  calls: (mirror: MirrorRef, selection: Selection, resolution: number, most: number) =>
    callsOf(historyOf(mirror), selection, resolution).slice(0, most),
  heat: (mirror: MirrorRef, filter: Filter, resolution: number, now: number, drawnAround?: Point) =>
    heatOf(historyOf(mirror), filter, resolution, now, drawnAround),
  forecast(mirror: MirrorRef, request: OutlookRequest, drawnAround?: Point) {
    const { cells: ids, expected, pickups } = outlookOf(historyOf(mirror), request);
    const cells = ids.map((id, cell) => ({
      ...describeCell(id),
      expected: Number(expected[cell]!.toPrecision(5)),
    }));
    return { total: sum(expected), cells: drawnAround ? drawable(cells, drawnAround) : cells, pickups };
  },
};

export type HistoryMethods = typeof methods;
serve(methods);
