import type { ImportPlan } from '@ambufleet/core/api/maps';
import type { Actor, Context } from '../../http/host';
import { forbidden, Refusal } from '../../http/refusals';
import { needsOf } from '../../maps/import/needs';
import { withOtherCities } from '../../maps/servedCities';
import { OperatorError } from '../../operatorError';
import { managesMap } from '../auth/owners';
import { refreshServedCities } from '../organisation/cities';

/** What uploading a file of that size would keep and take. Refuses anyone who may not upload. */
export async function planUpload(
  context: Context,
  actor: Actor,
  fileBytes: number,
  otherCities: readonly string[],
): Promise<ImportPlan> {
  const { db, places, dataDir } = context;
  if (!(await managesMap(db, actor.id)))
    throw forbidden("Only this server's first owner may replace its map.");
  try {
    const served = await refreshServedCities(context);
    const cities = await withOtherCities(served, otherCities, (name) => places.findCity(name));
    return { ...needsOf({ fileBytes, cityCount: cities.length, besideServer: true }, dataDir), cities };
  } catch (error) {
    throw error instanceof OperatorError ? new Refusal(422, 'invalid', error.message) : error;
  }
}
