import { eq } from 'drizzle-orm';
import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';
import { recordAudit } from '../audit/record';

/** The one thing about a vehicle that a dispatcher may change. A trip that it holds goes on. */
export async function setMaintenance(
  tx: Db,
  { actor, now }: { actor: Actor; now: string },
  id: string,
  maintenance: boolean,
): Promise<void> {
  const rows = await tx
    .select()
    .from(vehicles)
    .where(visibleRow(actor, vehicles, id))
    .for('no key update');
  if (found(rows, 'vehicle').maintenance === maintenance) return;
  await tx.update(vehicles).set({ maintenance }).where(eq(vehicles.id, id));
  const action = maintenance ? 'taken_off_the_road' : 'back_on_the_road';
  await recordAudit(tx, actor, { action, subjectId: id, at: now });
}
