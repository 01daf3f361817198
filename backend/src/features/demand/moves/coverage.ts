import { FEWEST_PICKUPS_FOR_ADVICE } from '@ambufleet/core/api/demand';
import type { Coverage, Move } from '@ambufleet/core/api/parking';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { DAY } from '@ambufleet/core/time';
import type { Context } from '../../../http/host';
import { timeDrive } from '../../tracking/trips/eta';
import type { Adviser } from '../advice/adviser';
import { spotIn } from '../advice/stands';
import { sum } from '../model/shrink';
import { localityName } from '../names';
import type { LiveAdvice } from './liveAdvice';
import type { Whereabouts } from './liveFleet';
import { countSentSince } from './sentMoves';

/** With a type, every figure is about that type's vehicles and calls; the moves are those of the whole fleet's plan. */
export async function describeCoverage(
  { db, clock, maps, places }: Context,
  adviser: Adviser,
  { organisation, situation, trips, stands, free, fleet, moves }: Awaited<ReturnType<LiveAdvice['refresh']>>,
  vehicleType?: VehicleType,
): Promise<Coverage> {
  const ofType = ({ type }: { type: VehicleType }): boolean => !vehicleType || type === vehicleType;
  const countFree = (kind: Whereabouts): number =>
    free.filter((one) => ofType(one) && one.whereabouts === kind).length;
  const facts = {
    targetMinutes: organisation.targetMinutes,
    freeVehicles: free.filter(ofType).length,
    withoutPosition: countFree('unknown'),
    silent: countFree('silent'),
    assumed: countFree('assumed'),
    pickups: situation.expectation.pickups,
  };
  if (facts.pickups < FEWEST_PICKUPS_FOR_ADVICE)
    return {
      ...facts,
      coverage: 0,
      byType: [],
      gaps: [],
      moves: [],
      basis: situation.travel.map ? 'road' : 'distance',
    };

  const shown = moves.flatMap((move) => {
    const vehicle = fleet.findIndex(({ id }) => id === move.vehicleId);
    return vehicle >= 0 && move.state !== 'dismissed' && ofType(fleet[vehicle]!) ? { ...move, vehicle } : [];
  });
  const sentLately = await countSentSince(db, organisation.id, clock.now() - DAY);
  const { coverageAfter, ...cover } = await adviser.call('cover', situation, {
    trips,
    fleet,
    moves: shown.filter(({ state }) => state === 'suggested'),
    movesACall: sentLately / (sum(situation.expectation.callsByHour) || 1),
    only: vehicleType,
  });
  const described = shown.map(async ({ id, vehicleId, vehicle, cell, state, at }): Promise<Move> => {
    const { lat, lon, regNumber, type } = fleet[vehicle]!;
    const from = { lat, lon, name: await localityName(places, { lat, lon }) };
    const to = await spotIn(places, cell, stands);
    const { minutes } = await timeDrive(maps, from, to, organisation.citySpeedKmh);
    const sentAt = state === 'sent' ? at : null;
    return {
      id,
      vehicleId,
      regNumber,
      vehicleType: type,
      from,
      to,
      minutes,
      coverageBefore: cover.coverage,
      coverageAfter,
      sentAt,
    };
  });
  return { ...facts, ...cover, moves: await Promise.all(described) };
}
