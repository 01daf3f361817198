import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { eq, sql } from 'drizzle-orm';
import { rateCards } from '../../db/schema/hospitals';
import { explainViolation } from '../../http/databaseFaults';
import type { Actor, Feature } from '../../http/host';
import { pageByOffset } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { visibleRow, visibleTo } from '../../http/scope';
import { changesBetween, edited } from '../audit/auditedEdit';
import { audited, onlyId } from '../audit/auditedWrite';
import { readHospital } from '../hospitals/hospitals';

const explainDuplicate = explainViolation({
  rate_cards_one_each: conflict('duplicate', 'vehicleType already has this rate card. Edit that one.', {
    field: 'vehicleType',
  }),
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
        .orderBy(sql`${rateCards.hospitalId} nulls first`, rateCards.vehicleType),
    ),
  );

  host.write(
    rateCardsApi.create,
    audited('rate_card_added', async ({ actor, body }, tx) => {
      if (body.hospitalId) await readHospital(tx, actor, body.hospitalId, 'hospitalId');
      const rows = await tx
        .insert(rateCards)
        .values({ ...body, orgId: actor.orgId })
        .returning()
        .catch(explainDuplicate);
      return found(rows, 'rate card').id;
    }),
    render,
  );

  host.write(
    rateCardsApi.update,
    edited('rate_card_changed', {
      lock: async ({ actor, params }, tx) =>
        found(
          await tx
            .select()
            .from(rateCards)
            .where(visibleRow(actor, rateCards, params.id))
            .for('no key update'),
          'rate card',
        ),
      async save({ actor, body }, tx, { id }) {
        if (body.hospitalId) await readHospital(tx, actor, body.hospitalId, 'hospitalId');
        await tx
          .update(rateCards)
          .set({ ...body, id })
          .where(eq(rateCards.id, id))
          .catch(explainDuplicate);
      },
    }),
    render,
  );

  host.write(
    rateCardsApi.remove,
    audited('rate_card_deleted', async ({ actor, params: { id } }, tx) => {
      const card = found(
        await tx
          .delete(rateCards)
          .where(visibleRow(actor, rateCards, id))
          .returning(),
        'rate card',
      );
      const nothing = Object.fromEntries(Object.keys(card).map((field) => [field, null]));
      return { subjectId: id, changes: changesBetween(card, nothing) };
    }),
    onlyId,
  );
};
