import { demandApi } from '@ambufleet/core/api/demand';
import { DAY, SECOND } from '@ambufleet/core/time';
import type { Host } from '../../../http/host';
import { recordAudit } from '../../audit/record';
import { readOrganisation } from '../../organisation/organisation';
import { centreOf } from '../cells';
import type { Histories } from '../history/histories';
import { sum } from '../model/shrink';
import { landmarkName } from '../names';
import { comingPeriod } from '../periods';
import { takingTurns } from '../turns';
import { openAdviser } from './adviser';
import { coverageReader } from './coverage';
import { dismissMove, findMove, sendMove } from './standingMoves';
import { driving, straightLine } from './travel';

const PATIENCE_FOR_ROADS = 12 * SECOND;

export function attachAdvice(host: Host, histories: Histories): void {
  const { db, maps, places } = host.context;
  const adviser = openAdviser(host.context);
  host.app.addHook('onClose', () => adviser.close());
  const readCoverage = coverageReader(host.context, histories, adviser);
  const inTurn = takingTurns();
  const done = async () => ({ ok: true as const });

  host.route(demandApi.posts, async ({ actor, query, now }) => {
    const { targetMinutes, citySpeedKmh } = await readOrganisation(db, actor.orgId);
    const travel = query.withinKm
      ? straightLine(query.withinKm)
      : driving(query.withinMinutes ?? targetMinutes, citySpeedKmh, maps.current());
    const request = { ...query, ...comingPeriod(query, now, 7 * DAY), resolution: travel.resolution };
    const outlook = await histories.ask(actor.orgId, 'outlook', request);
    await adviser.measureRoads(travel, outlook.cells, [], PATIENCE_FOR_ROADS);
    const { items, ...found } = await adviser.call('posts', travel, outlook, query.count);
    return {
      ...found,
      items: await Promise.all(
        items.map(async (post) => ({ ...post, name: await landmarkName(places, post) })),
      ),
      coverage: Math.min(1, sum(items.map(({ adds }) => adds))),
      pickups: outlook.pickups,
    };
  });

  host.route(demandApi.coverage, ({ actor: { orgId }, query, now }) =>
    inTurn(orgId, () => readCoverage({ orgId, now, ...query })),
  );

  host.write(
    demandApi.sendMove,
    async ({ actor, params, now }, commit) => {
      const move = await findMove(db, actor, params.id);
      const name = await landmarkName(places, centreOf(move.cell));
      return commit(async (tx) => {
        if (await sendMove(tx, move, name, now)) {
          const action = 'standby_move_sent';
          await recordAudit(tx, actor, { action, subjectId: move.vehicleId, to: name, at: now });
        }
        return move.id;
      });
    },
    done,
  );

  host.write(
    demandApi.dismissMove,
    async ({ actor, params, now }, commit) => {
      const move = await findMove(db, actor, params.id);
      return commit((tx) => dismissMove(tx, move, now).then(() => move.id));
    },
    done,
  );
}
