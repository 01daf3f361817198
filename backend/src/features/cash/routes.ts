import { cashApi } from '@ambufleet/core/api/cash';
import { describeCashLines } from '@ambufleet/core/cash';
import { formatRupees } from '@ambufleet/core/money';
import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { cashHandovers } from '../../db/schema/cash';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import type { Actor, Call, Feature } from '../../http/host';
import { pageByPosition } from '../../http/paging';
import { conflict, found } from '../../http/refusals';
import { inOrganisation, when } from '../../http/scope';
import { recordAudit } from '../audit/record';
import { readCashInHand } from './inHand';
import { selectTripCosts } from './tripCosts';

const drivers = alias(users, 'drivers');

function selectHandovers(db: Db, actor: Actor, which: SQL | undefined) {
  return db
    .select({ ...getTableColumns(cashHandovers), driverName: drivers.name, recordedByName: users.name })
    .from(cashHandovers)
    .innerJoin(drivers, eq(drivers.id, cashHandovers.driverId))
    .innerJoin(users, eq(users.id, cashHandovers.recordedBy))
    .where(and(inOrganisation(actor, cashHandovers), which))
    .orderBy(desc(cashHandovers.position));
}

async function readHandover(db: Db, actor: Actor, id: string) {
  return found(await selectHandovers(db, actor, eq(cashHandovers.id, id)), 'handover');
}

/** It reaches deleted users, who may have left with cash. */
function selectHolder(db: Db, { orgId }: Actor, id: string) {
  return db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), eq(users.orgId, orgId)));
}

async function handOver(tx: Db, { actor, body, now }: Call<typeof cashApi.handOver>): Promise<string> {
  const { expected, ...handover } = body;
  await selectHolder(tx, actor, body.driverId).for('no key update');
  const { inHand, lastHandover } = found(
    await readCashInHand(tx, actor.orgId, now, body.driverId),
    'driver',
    'driverId',
  );
  const current = { inHand, lastHandoverId: lastHandover?.id ?? null };
  const missedOne = current.lastHandoverId !== expected.lastHandoverId;
  if (missedOne || inHand !== expected.inHand) {
    const news = missedOne ? 'A handover has just been recorded or undone' : 'The figure has just changed';
    // It may be this same money, entered by a colleague.
    const last = missedOne && lastHandover ? ` Their last handover: ${describeCashLines(lastHandover)}.` : '';
    throw conflict(
      'cash_changed',
      `Not saved. ${news}: cash in hand is now ${formatRupees(inHand)}.${last} Check the amounts.`,
      { current },
    );
  }
  const row = { ...handover, orgId: actor.orgId, recordedBy: actor.id, recordedAt: now };
  const { id } = found(await tx.insert(cashHandovers).values(row).returning(), 'handover');
  await recordAudit(tx, actor, {
    action: 'cash_handover',
    subjectId: body.driverId,
    to: describeCashLines(body),
    at: now,
  });
  return id;
}

async function undo(
  tx: Db,
  { actor, params: { id }, body, now }: Call<typeof cashApi.undo>,
): Promise<string> {
  const { driverId } = await readHandover(tx, actor, id);
  await selectHolder(tx, actor, driverId).for('no key update');
  const handover = await readHandover(tx, actor, id);
  if (handover.undoneAt) throw conflict('already_undone', 'This handover has already been undone.');
  await tx.update(cashHandovers).set({ undoneAt: now }).where(eq(cashHandovers.id, id));
  await recordAudit(tx, actor, {
    action: 'cash_handover_undone',
    subjectId: driverId,
    from: describeCashLines(handover),
    note: body.reason,
    at: now,
  });
  return id;
}

export const cashRoutes: Feature = (host) => {
  const { db } = host.context;
  const render = ({ actor }: { actor: Actor }, id: string) => readHandover(db, actor, id);

  host.route(cashApi.own, async ({ actor, now }) =>
    found(await readCashInHand(db, actor.orgId, now, actor.id), 'driver'),
  );

  host.route(cashApi.list, async ({ actor, now }) => ({ items: await readCashInHand(db, actor.orgId, now) }));

  host.route(cashApi.tripCosts, async ({ actor, params, now }) => {
    const { id } = found(await selectHolder(db, actor, params.id), 'driver');
    return { items: await selectTripCosts(db, id, now) };
  });

  host.route(cashApi.handovers, ({ actor, query }) => {
    const theirs = when(query.driverId, (id) => eq(cashHandovers.driverId, id));
    return pageByPosition(query, (position) => {
      const earlier = when(position, (last) => lt(cashHandovers.position, last));
      return selectHandovers(db, actor, and(theirs, earlier));
    });
  });

  host.write(cashApi.handOver, (call, commit) => commit((tx) => handOver(tx, call)), render);
  host.write(cashApi.undo, (call, commit) => commit((tx) => undo(tx, call)), render);
};
