import type { EarlierPatient } from '@ambufleet/core/api/intake';
import { and, desc, eq } from 'drizzle-orm';
import { isRemembered } from '../../db/erasers';
import { bookings } from '../../db/schema/bookings';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { visibleTo } from '../../http/scope';

const BOOKINGS_READ = 200;
const MOST_PATIENTS = 4;

/** One family shares a phone, so patients are told apart by name. */
export async function findEarlierPatients(db: Db, actor: Actor, phone: string): Promise<EarlierPatient[]> {
  const { patientName, patientAge, patientSex, patientPhone, condition, vehicleType } = bookings;
  const { id: bookingId, hospitalId, referralSource, stops, scheduledAt } = bookings;
  const rows = await db
    .select({
      ...{ bookingId, patientName, patientAge, patientSex, patientPhone, condition, vehicleType },
      ...{ hospitalId, referralSource, stops, scheduledAt },
    })
    .from(bookings)
    .where(and(visibleTo(actor, bookings), eq(patientPhone, phone), isRemembered))
    .orderBy(desc(bookings.serial))
    .limit(BOOKINGS_READ);

  const patients = new Map<string, EarlierPatient>();
  for (const row of rows) {
    const name = (row.patientName ?? '').toLowerCase().replace(/[\s.]/g, '');
    const latest = patients.get(name) ?? { ...row, trips: 0 };
    patients.set(name, { ...latest, trips: latest.trips + 1 });
  }
  // Someone who was taken in a mortuary van is not calling again.
  return [...patients.values()]
    .filter((patient) => patient.vehicleType !== 'mortuary')
    .slice(0, MOST_PATIENTS);
}
