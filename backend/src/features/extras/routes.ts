import { extrasApi } from '@ambufleet/core/api/extras';
import { and, eq } from 'drizzle-orm';
import { extras } from '../../db/schema/prices';
import type { Db } from '../../db/types';
import { explainViolation } from '../../http/databaseFaults';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { inOrganisation, visibleRow } from '../../http/scope';
import { changesOnDeleting, edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';

const explainDuplicate = explainViolation({
  extras_one_name: conflict('duplicate', 'name is that of another extra. Edit that one.', { field: 'name' }),
});

function selectExtra(db: Db, actor: Actor, id: string) {
  return db
    .select()
    .from(extras)
    .where(and(eq(extras.id, id), inOrganisation(actor, extras)));
}

export const extrasRoutes: Feature = (host) => {
  const { db } = host.context;
  const render = async ({ actor }: { actor: Actor }, id: string) =>
    found(await selectExtra(db, actor, id), 'extra');

  host.route(extrasApi.read, (call) => render(call, call.params.id));
  host.route(extrasApi.list, ({ actor, query }) =>
    pageByOffset(
      query,
      db.select().from(extras).where(inOrganisation(actor, extras)).orderBy(extras.name, extras.unit),
    ),
  );
  host.write(
    extrasApi.create,
    audited('extra_added', async ({ actor, body }, tx) => {
      const adding = tx.insert(extras).values({ ...body, orgId: actor.orgId });
      return found(await adding.returning().catch(explainDuplicate), 'extra').id;
    }),
    render,
  );
  host.write(
    extrasApi.update,
    edited('extra_changed', {
      lock: async ({ actor, params }, tx) =>
        found(await selectExtra(tx, actor, params.id).for('no key update'), 'extra'),
      save: ({ body }, tx, { id }) =>
        tx
          .update(extras)
          .set({ ...body, id })
          .where(eq(extras.id, id))
          .catch(explainDuplicate),
    }),
    render,
  );
  host.write(
    extrasApi.remove,
    audited('extra_deleted', async ({ actor, params: { id } }, tx) => {
      const deleted = await tx
        .delete(extras)
        .where(visibleRow(actor, extras, id))
        .returning();
      return { subjectId: id, changes: changesOnDeleting(found(deleted, 'extra')) };
    }),
    onlyId,
  );
};
