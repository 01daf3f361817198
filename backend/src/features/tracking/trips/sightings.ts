import { toMillis } from '@ambufleet/core/time';
import type { Db } from '../../../db/types';
import type { BookingRecord, Sighting } from '../../../http/host';
import { readHistory } from '../history';
import { readTripFixes } from './track';

/** A trip's own fixes begin when it is assigned, and the vehicle may have reported just before. */
export async function readSightings(db: Db, booking: BookingRecord, since: number): Promise<Sighting[]> {
  const { id, vehicleId, dispatchedAt } = booking;
  const assignedAt = toMillis(dispatchedAt ?? since);
  const earlier = vehicleId && since < assignedAt ? await readHistory(db, vehicleId, since, assignedAt) : [];
  return [...earlier, ...(await readTripFixes(db, id))].sort((one, other) => one.at - other.at);
}
