import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import { conflict } from '../../http/refusals';

/** Written out rather than bound, so that the planner can match the partial indexes. */
export function holdsCrew(status: PgColumn = bookings.status): SQL {
  return sql`${status} in ('dispatched', 'picked_up')`;
}

/** The caller holds the lock on the vehicle or driver, which assignment takes too. */
export async function refuseIfOnTrip(tx: Db, holder: 'vehicle' | 'driver', id: string): Promise<void> {
  const [trip] = await tx
    .select({ number: bookings.number })
    .from(bookings)
    .where(and(eq(bookings[`${holder}Id`], id), holdsCrew()));
  if (trip) {
    throw conflict(
      'on_trip',
      `This ${holder} is on an active trip, ${trip.number}. Finish or reassign it first.`,
    );
  }
}
