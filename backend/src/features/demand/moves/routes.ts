import { parkingApi } from '@ambufleet/core/api/parking';
import { VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { MINUTE, SECOND, toMillis } from '@ambufleet/core/time';
import { eq } from 'drizzle-orm';
import { getResolution } from 'h3-js';
import { standbyMoves } from '../../../db/schema/demand';
import { organisations } from '../../../db/schema/organisations';
import type { Host } from '../../../http/host';
import { recordAudit } from '../../audit/record';
import { readOrganisation } from '../../organisation/organisation';
import type { Adviser } from '../advice/adviser';
import { spotIn } from '../advice/stands';
import { straightLine } from '../advice/travel';
import { centreOf } from '../cells';
import { vehicleAt } from '../replay/simulator';
import { sendFreedVehicles } from './autoStandby';
import { describeCoverage } from './coverage';
import { typesServedBy } from './fleetCover';
import { LiveAdvice } from './liveAdvice';
import { auditedPlace, dismissMove, endFinishedMoves, sendMove } from './sentMoves';
import { findMove } from './standingMoves';

const EVERY_CALL = [...new Set(VEHICLE_TYPES.flatMap(typesServedBy))];

export function attachMoves(host: Host, adviser: Adviser): void {
  const { context } = host;
  const { db, places } = context;
  const advice = new LiveAdvice(context, adviser);
  const done = async () => ({ ok: true as const });

  host.route(parkingApi.advice, async ({ actor, body, now }) => {
    const organisation = await readOrganisation(db, actor.orgId);
    const { withinKm, speedKmh: citySpeedKmh = organisation.citySpeedKmh, tripMinutes } = body;
    const travel = withinKm
      ? straightLine(withinKm, citySpeedKmh)
      : advice.travelOf({ ...organisation, citySpeedKmh });
    const at = toMillis(body.at ?? now);
    const minutesUntil = (time?: string | null) => (time ? (toMillis(time) - at) / MINUTE : undefined);
    const fleet = body.vehicles.map(({ type, headingTo, freeAt, leavesAt, ...place }) =>
      vehicleAt(place, {
        serves: type ? typesServedBy(type) : EVERY_CALL,
        headingTo,
        freeAt: minutesUntil(freeAt),
        leavesAt: minutesUntil(leavesAt),
      }),
    );
    const { situation, stands } = await advice.situationOf(organisation, at, fleet, travel, tripMinutes);
    const moves = await adviser.call('moves', situation, { fleet });
    return {
      moves: moves.map(({ vehicle, cell }) => ({
        id: body.vehicles[vehicle]!.id,
        ...(stands?.get(cell) ?? centreOf(cell)),
      })),
    };
  });

  host.route(parkingApi.coverage, async ({ actor, query, now }) =>
    describeCoverage(context, adviser, await advice.refresh(actor.orgId, now), query.vehicleType),
  );

  host.write(
    parkingApi.sendMove,
    async ({ actor, params, now }, commit) => {
      const move = await findMove(db, actor, params.id);
      const stands = await advice.standsOf(await readOrganisation(db, actor.orgId), getResolution(move.cell));
      const place = await spotIn(places, move.cell, stands);
      return commit(async (tx) => {
        if (await sendMove(tx, move, place, now))
          await recordAudit(tx, actor, {
            action: 'standby_move_sent',
            subjectId: move.vehicleId,
            ...auditedPlace(place, stands),
            at: now,
          });
        return move.id;
      });
    },
    done,
  );

  host.write(
    parkingApi.dismissMove,
    async ({ actor, params, now }, commit) => {
      const move = await findMove(db, actor, params.id);
      return commit(async (tx) => {
        if (await dismissMove(tx, move.id, now))
          await recordAudit(tx, actor, {
            action: 'standby_move_recalled',
            subjectId: move.vehicleId,
            at: now,
          });
        return move.id;
      });
    },
    done,
  );

  host.every(10 * SECOND, 'end and send standby moves', async () => {
    const moving = await db
      .selectDistinct({ id: standbyMoves.orgId })
      .from(standbyMoves)
      .where(eq(standbyMoves.state, 'sent'));
    for (const { id } of moving) await endFinishedMoves(context, id);
    const automatic = await db
      .select({ id: organisations.id })
      .from(organisations)
      .where(eq(organisations.autoStandby, true));
    for (const { id } of automatic) await sendFreedVehicles(context, advice, id);
  });
}
