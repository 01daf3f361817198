import { randomUUID } from 'node:crypto';
import { organisationApi } from '@ambufleet/core/api/organisation';
import type { Point } from '@ambufleet/core/geo';
import { and, eq, isNull } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations';
import { users } from '../../db/schema/users';
import type { Feature } from '../../http/host';
import { conflict, forbidden } from '../../http/refusals';
import { recordAudit } from '../audit/record';
import { readOrganisation } from './organisation';

export const organisationRoutes: Feature = (host) => {
  const { db, places } = host.context;

  async function centreOf(city: string): Promise<Point | null> {
    const place = await places.findCity(city);
    return place && { lat: place.lat, lon: place.lon };
  }

  host.write(
    organisationApi.setUp,
    async ({ actor, body: { name, city, ownerName }, now }, commit) => {
      if (actor.role !== 'admin') throw forbidden('Only an owner sets up an organisation.');
      const centre = await centreOf(city);
      return commit(async (tx) => {
        const orgId = randomUUID();
        await tx.insert(organisations).values({ id: orgId, name, city, centre, createdAt: now });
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
    (_call, id) => readOrganisation(db, id),
  );

  host.route(organisationApi.read, ({ actor }) => readOrganisation(db, actor.orgId));

  host.write(
    organisationApi.update,
    async ({ actor, body, now }, commit) => {
      const before = await readOrganisation(db, actor.orgId);
      const centre = body.city && body.city !== before.city ? await centreOf(body.city) : before.centre;
      return commit(async (tx) => {
        await tx
          .update(organisations)
          .set({ ...body, centre })
          .where(eq(organisations.id, actor.orgId));
        await recordAudit(tx, actor, { action: 'settings_changed', at: now });
        return actor.orgId;
      });
    },
    (_call, id) => readOrganisation(db, id),
  );
};
