import { fixedPricesApi } from '@ambufleet/core/api/fixedPrices';
import { eq, sql } from 'drizzle-orm';
import { fixedPrices } from '../../db/schema/prices';
import type { Db } from '../../db/types';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { found } from '../../http/refusals';
import { visibleRow, visibleTo } from '../../http/scope';
import { changesOnDeleting, edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';

const NOUN = 'fixed price';
const BY_ROUTE = [
  sql`origin ->> 'name'`,
  sql`destination ->> 'name'`,
  fixedPrices.vehicleType,
  fixedPrices.id,
];

function selectPrice(db: Db, actor: Actor, id: string) {
  return db
    .select()
    .from(fixedPrices)
    .where(visibleRow(actor, fixedPrices, id));
}

export const fixedPricesRoutes: Feature = (host) => {
  const { db } = host.context;
  const render = async ({ actor }: { actor: Actor }, id: string) =>
    found(await selectPrice(db, actor, id), NOUN);

  host.route(fixedPricesApi.read, (call) => render(call, call.params.id));
  host.route(fixedPricesApi.list, ({ actor, query }) =>
    pageByOffset(
      query,
      db
        .select()
        .from(fixedPrices)
        .where(visibleTo(actor, fixedPrices))
        .orderBy(...BY_ROUTE),
    ),
  );
  host.write(
    fixedPricesApi.create,
    audited('fixed_price_added', async ({ actor, body }, tx) => {
      const added = await tx
        .insert(fixedPrices)
        .values({ ...body, orgId: actor.orgId })
        .returning();
      return found(added, NOUN).id;
    }),
    render,
  );
  host.write(
    fixedPricesApi.update,
    edited('fixed_price_changed', {
      lock: async ({ actor, params }, tx) =>
        found(await selectPrice(tx, actor, params.id).for('no key update'), NOUN),
      save: ({ body }, tx, { id }) =>
        tx
          .update(fixedPrices)
          .set({ ...body, id })
          .where(eq(fixedPrices.id, id)),
    }),
    render,
  );
  host.write(
    fixedPricesApi.remove,
    audited('fixed_price_deleted', async ({ actor, params: { id } }, tx) => {
      const deleted = await tx
        .delete(fixedPrices)
        .where(visibleRow(actor, fixedPrices, id))
        .returning();
      return { subjectId: id, changes: changesOnDeleting(found(deleted, NOUN)) };
    }),
    onlyId,
  );
};
