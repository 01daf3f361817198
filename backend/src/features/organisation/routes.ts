import { randomUUID } from 'node:crypto';
import { organisationApi, type Organisation } from '@ambufleet/core/api/organisation';
import type { Point } from '@ambufleet/core/geo';
import { and, eq, isNull } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations';
import { users } from '../../db/schema/users';
import type { Call, Feature } from '../../http/host';
import { conflict, forbidden, invalid } from '../../http/refusals';
import { edited } from '../audit/auditedEdit';
import { recordAudit } from '../audit/record';
import { refreshServedCities } from './cities';
import { retireLetterhead } from './letterheads';
import { lockOrganisation, readOrganisation, readOrganisationAs } from './organisation';

export const organisationRoutes: Feature = async (host) => {
  const { db, places } = host.context;
  await refreshServedCities(host.context);

  async function afterSave(_call: unknown, id: string): Promise<Organisation> {
    await refreshServedCities(host.context);
    return readOrganisation(db, id);
  }

  async function centreOf(city: string): Promise<Point | null> {
    const place = await places.findCity(city);
    return place && { lat: place.lat, lon: place.lon };
  }

  host.write(
    organisationApi.setUp,
    async ({ actor, body: { name, city, phone, ownerName }, now }, commit) => {
      if (actor.role !== 'admin') throw forbidden('Only an owner sets up an organisation.');
      const centre = await centreOf(city);
      return commit(async (tx) => {
        const orgId = randomUUID();
        await tx.insert(organisations).values({ id: orgId, name, city, phone, centre, createdAt: now });
        const [owner] = await tx
          .update(users)
          .set({ orgId, name: ownerName ?? undefined })
          .where(and(eq(users.id, actor.id), isNull(users.orgId)))
          .returning({ id: users.id });
        if (!owner) throw conflict('already_set_up', 'Your organisation is already set up.');
        await recordAudit(tx, { id: actor.id, orgId }, { action: 'organisation_created', at: now });
        return orgId;
      });
    },
    afterSave,
  );

  host.route(organisationApi.read, ({ actor }) => readOrganisationAs(db, actor.orgId, actor.role));

  host.write(
    organisationApi.update,
    async (call, commit) => {
      const { actor, body } = call;
      const { textsLinks, publicAddress } = { ...(await readOrganisation(db, actor.orgId)), ...body };
      if (textsLinks && !publicAddress) throw invalid('publicAddress', 'is needed to text links');
      const centre = body.city ? await centreOf(body.city) : null;
      return edited<Call<typeof organisationApi.update>, Organisation>('settings_changed', {
        lock: (_call, tx) => lockOrganisation(tx, actor.orgId).then(() => readOrganisation(tx, actor.orgId)),
        async save(_call, tx, before) {
          await tx
            .update(organisations)
            .set({ ...body, centre: body.city && body.city !== before.city ? centre : before.centre })
            .where(eq(organisations.id, actor.orgId));
          await retireLetterhead(tx, before, await readOrganisation(tx, actor.orgId));
        },
      })(call, commit);
    },
    afterSave,
  );
};
