import type { MapCity } from '@ambufleet/core/api/maps';
import { organisations } from '../../db/schema/organisations';
import type { Context } from '../../http/host';
import { saveServedCities } from '../../maps/servedCities';

/** The city of every organisation on the server, of which the map's import command is also given a copy. */
export async function refreshServedCities({ db, dataDir, log }: Context): Promise<MapCity[]> {
  const rows = await db
    .select({ name: organisations.city, centre: organisations.centre })
    .from(organisations)
    .orderBy(organisations.createdAt);
  const cities = rows.flatMap(({ name, centre }) => (centre ? [{ name, ...centre }] : []));
  // The command prints the cities that it uses, so a stale copy is no reason to fail a call.
  await saveServedCities(dataDir, cities).catch((err: unknown) => log.error({ err }));
  return cities;
}
