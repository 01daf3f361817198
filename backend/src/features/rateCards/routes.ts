import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { desc, eq, sql } from 'drizzle-orm';
import { rateCards } from '../../db/schema/hospitals';
import { explainViolation } from '../../http/databaseFaults';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found, invalid } from '../../http/refusals';
import { visibleRow, visibleTo } from '../../http/scope';
import { changesOnDeleting, edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { readHospital } from '../hospitals/hospitals';
import { lockOrganisation } from '../organisation/organisation';
import { claimDefault, passOnDefault } from './defaults';

const explainDuplicate = explainViolation({
  rate_cards_one_name: conflict(
    'duplicate',
    'name must differ from those of the other rate cards for this type and customer',
    {
      field: 'name',
    },
  ),
});

export const rateCardsRoutes: Feature = (host) => {
  const { db } = host.context;
  const render = async ({ actor }: { actor: Actor }, id: string) =>
    found(
      await db
        .select()
        .from(rateCards)
        .where(visibleRow(actor, rateCards, id)),
      'rate card',
    );

  host.route(rateCardsApi.read, (call) => render(call, call.params.id));

  host.route(rateCardsApi.list, ({ actor, query }) =>
    pageByOffset(
      query,
      db
        .select()
        .from(rateCards)
        .where(visibleTo(actor, rateCards))
        .orderBy(
          sql`${rateCards.hospitalId} nulls first`,
          rateCards.vehicleType,
          desc(rateCards.isDefault),
          rateCards.name,
        ),
    ),
  );

  host.write(
    rateCardsApi.create,
    audited('rate_card_added', async ({ actor, body, now }, tx) => {
      if (body.hospitalId) await readHospital(tx, actor, body.hospitalId, 'hospitalId');
      await lockOrganisation(tx, actor.orgId);
      const card = { hospitalId: null, ...body, orgId: actor.orgId };
      const isDefault = await claimDefault(tx, { actor, now }, card, body.isDefault);
      const rows = await tx
        .insert(rateCards)
        .values({ ...card, isDefault })
        .returning()
        .catch(explainDuplicate);
      return found(rows, 'rate card').id;
    }),
    render,
  );

  host.write(
    rateCardsApi.update,
    edited('rate_card_changed', {
      async lock({ actor, params }, tx) {
        await lockOrganisation(tx, actor.orgId);
        return found(
          await tx
            .select()
            .from(rateCards)
            .where(visibleRow(actor, rateCards, params.id)),
          'rate card',
        );
      },
      async save(call, tx, before) {
        const { actor, body } = call;
        if (body.hospitalId) await readHospital(tx, actor, body.hospitalId, 'hospitalId');
        const card = { ...before, ...body };
        const moved = card.vehicleType !== before.vehicleType || card.hospitalId !== before.hospitalId;
        if (before.isDefault && body.isDefault === false && !moved)
          throw invalid('isDefault', 'stays on until another card is made the default');
        const isDefault = await claimDefault(tx, call, card, moved ? body.isDefault : card.isDefault);
        await tx
          .update(rateCards)
          .set({ ...body, isDefault })
          .where(eq(rateCards.id, before.id))
          .catch(explainDuplicate);
        if (moved) await passOnDefault(tx, call, before);
      },
    }),
    render,
  );

  host.write(
    rateCardsApi.remove,
    audited('rate_card_deleted', async ({ actor, params: { id }, now }, tx) => {
      await lockOrganisation(tx, actor.orgId);
      const card = found(
        await tx
          .delete(rateCards)
          .where(visibleRow(actor, rateCards, id))
          .returning(),
        'rate card',
      );
      await passOnDefault(tx, { actor, now }, card);
      return { subjectId: id, changes: changesOnDeleting(card) };
    }),
    onlyId,
  );
};
