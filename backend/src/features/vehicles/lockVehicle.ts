import { vehicles } from '../../db/schema/vehicles';
import type { Db } from '../../db/types';
import type { Actor } from '../../http/host';
import { found } from '../../http/refusals';
import { visibleRow } from '../../http/scope';

export async function lockVehicle(tx: Db, actor: Actor, id: string): Promise<typeof vehicles.$inferSelect> {
  return found(
    await tx
      .select()
      .from(vehicles)
      .where(visibleRow(actor, vehicles, id))
      .for('no key update'),
    'vehicle',
  );
}
