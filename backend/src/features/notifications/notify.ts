import { notifications, type Message } from '../../db/schema/notifications';
import type { Db } from '../../db/types';
import type { BookingRecord } from '../../http/host';
import { takeNumber } from '../organisation/counters';

const NOTIFICATION_COUNTER = 'notifications';
const INSERT_BATCH = 1000;

export interface Notice {
  /** A driver, or null for the dispatch desk. */
  userId: string | null;
  message: Message;
}

/** Call it late in a transaction: it holds the organisation's counter until commit, so that no poll misses one. */
export async function notify(tx: Db, orgId: string, at: string, notices: readonly Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const first = (await takeNumber(tx, orgId, NOTIFICATION_COUNTER, notices.length)) - notices.length + 1;
  const rows = notices.map((notice, index) => ({ ...notice, orgId, at, serial: first + index }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH) {
    await tx.insert(notifications).values(rows.slice(start, start + INSERT_BATCH));
  }
}

/** `driverId` null tells the dispatch desk. */
export function tellOfTrip(
  { tx, record, caller }: { tx: Db; record: BookingRecord; caller: { now: string } },
  driverId: string | null,
  kind:
    | 'assigned'
    | 'unassigned'
    | 'given_back'
    | 'cancelled'
    | 'drop_set'
    | 'drop_changed'
    | 'stops_changed'
    | 'details_changed'
    | 'handover_moved'
    | 'declined'
    | 'emergency',
): Promise<void> {
  return notify(tx, record.orgId, caller.now, [
    { userId: driverId, message: { kind, bookingId: record.id, bookingNumber: record.number } },
  ]);
}
