import type { intakeApi, LikelyDuplicate } from '@ambufleet/core/api/intake';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import { distanceKm } from '@ambufleet/core/geo';
import { HOUR, MINUTE, toIso, toMillis } from '@ambufleet/core/time';
import { and, between, desc, eq, inArray, ne, or } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Call } from '../../http/host';
import { visibleTo, when } from '../../http/scope';

const NEARBY = { km: 0.3, time: 30 * MINUTE };
/** The same caller's trip on another day, such as the next dialysis, is not this call. */
const SAME_CALLER_TIME = 12 * HOUR;
const MOST_WARNINGS = 3;

export async function findDuplicates(
  db: Db,
  { actor, body, now }: Call<typeof intakeApi.duplicates>,
): Promise<LikelyDuplicate[]> {
  const time = toMillis(body.scheduledAt ?? now);
  const dueWithin = (span: number) => between(bookings.scheduledAt, toIso(time - span), toIso(time + span));
  const { id: bookingId, number, status, patientName, patientPhone, stops, scheduledAt } = bookings;
  const rows = await db
    .select({ bookingId, number, status, patientName, patientPhone, stops, scheduledAt })
    .from(bookings)
    .where(
      and(
        visibleTo(actor, bookings),
        inArray(status, ['pending', ...ACTIVE_STATUSES]),
        when(body.exceptId, (id) => ne(bookingId, id)),
        or(
          dueWithin(NEARBY.time),
          when(body.phone, (phone) => and(eq(patientPhone, phone), dueWithin(SAME_CALLER_TIME))),
        ),
      ),
    )
    .orderBy(desc(bookings.serial));

  return rows
    .flatMap(({ stops: theirs, patientPhone: theirPhone, ...booking }): LikelyDuplicate[] => {
      if (body.phone && theirPhone === body.phone) {
        return [{ ...booking, pickup: theirs[0]?.address ?? '', reason: 'same_phone' }];
      }
      const close = theirs.find(
        (stop) =>
          stop.kind === 'pickup' && body.pickups.some((pickup) => distanceKm(pickup, stop) <= NEARBY.km),
      );
      return close ? [{ ...booking, pickup: close.address, reason: 'nearby_pickup' }] : [];
    })
    .sort((a, b) => Number(b.reason === 'same_phone') - Number(a.reason === 'same_phone'))
    .slice(0, MOST_WARNINGS);
}
