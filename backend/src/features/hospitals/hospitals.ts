import type { Hospital } from '@ambufleet/core/api/hospitals';
import { hospitals } from '../../db/schema/hospitals';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';

/** A hospital's own row belongs to its coordinators. */
export const hospitalTies = { hospitalId: hospitals.id };

/** `field` names the input that pointed at the hospital, if it was not the path. */
export async function readHospital(db: Db, actor: Actor, id: string, field?: string): Promise<Hospital> {
  return found(
    await db
      .select()
      .from(hospitals)
      .where(visibleRow(actor, hospitals, id, hospitalTies)),
    'hospital',
    field,
  );
}
