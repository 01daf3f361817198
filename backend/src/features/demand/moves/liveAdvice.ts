import type { Organisation } from '@ambufleet/core/api/organisation';
import type { Point } from '@ambufleet/core/geo';
import { HOUR, toMillis } from '@ambufleet/core/time';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../../http/host';
import { readOrganisation } from '../../organisation/organisation';
import { PATIENCE_FOR_ROADS, type Adviser } from '../advice/adviser';
import { readOwnTrips, tripsOfLength } from '../advice/ownTrips';
import { readStands, type Stands } from '../advice/stands';
import { driving, type Travel } from '../advice/travel';
import { cellAt, centreOf } from '../cells';
import { historiesOf } from '../history/histories';
import type { Trips } from '../replay/drawCalls';
import { takingTurns } from '../turns';
import type { Situation } from './adviseMoves';
import { readLiveFleet } from './liveFleet';
import { endFinishedMoves } from './sentMoves';
import { callsAhead } from './situation';
import { keepMoves, readMoves } from './standingMoves';

/** As many as a dispatcher can weigh at a glance. */
const MOST_SUGGESTIONS = 3;

/** Advice on moves: for any fleet that is described, and for an organisation's own. */
export class LiveAdvice {
  private readonly inTurn = takingTurns();
  private readonly recentTrips = new LRUCache<string, Trips>({ max: 50 });

  constructor(
    private readonly context: Context,
    private readonly adviser: Adviser,
  ) {}

  /** Up to the last whole hour, so that they are read once an hour. */
  private async tripsBefore(orgId: string, at: number): Promise<Trips> {
    const before = at - (at % HOUR);
    const trips =
      this.recentTrips.get(`${orgId} ${before}`) ?? (await readOwnTrips(this.context.db, orgId, before));
    this.recentTrips.set(`${orgId} ${before}`, trips);
    return trips;
  }

  travelOf({ targetMinutes, citySpeedKmh }: Organisation): Travel {
    return driving(targetMinutes, citySpeedKmh, this.context.maps.current());
  }

  async standsOf({ id, standsOnly }: Organisation, resolution: number): Promise<Stands | undefined> {
    return standsOnly ? readStands(this.context.db, id, resolution) : undefined;
  }

  async situationOf(
    organisation: Organisation,
    at: number,
    fleet: readonly Point[],
    travel: Travel,
    tripMinutes?: number,
  ) {
    const { resolution } = travel;
    const histories = historiesOf(this.context);
    const ahead = await callsAhead(
      (request) => histories.ask(organisation.id, 'expectation', request),
      at,
      resolution,
    );
    const trips =
      tripMinutes === undefined ? await this.tripsBefore(organisation.id, at) : tripsOfLength(tripMinutes);
    const stands = await this.standsOf(organisation, resolution);
    const situation: Situation = {
      ...ahead,
      travel,
      tripMinutes: trips.minutes,
      stands: stands && [...stands.keys()],
    };
    if (ahead.callsAnHour > 0) {
      const sites = [...fleet.map((vehicle) => cellAt(vehicle, resolution)), ...(situation.stands ?? [])];
      await this.adviser.measureRoads(travel, ahead.expectation.cells, sites, PATIENCE_FOR_ROADS.polled);
    }
    return { situation, trips, stands };
  }

  /** Brings the stored suggestions up to date, and gives them with what they rest on. */
  refresh(orgId: string, now: string) {
    return this.inTurn(orgId, async () => {
      const { stored, planned, ...grounds } = await this.plan(orgId, now);
      return { ...grounds, moves: await keepMoves(this.context.db, { orgId, now }, stored, planned) };
    });
  }

  /** With `only`, the other free vehicles are taken to stay, since nobody may send their moves. */
  async plan(orgId: string, now: string, only?: readonly string[]) {
    const { context } = this;
    const organisation = await readOrganisation(context.db, orgId);
    await endFinishedMoves(context, orgId);
    const stored = await readMoves(context.db, orgId);
    const { free, fleet } = await readLiveFleet(context, orgId, toMillis(now), organisation.citySpeedKmh);
    // A booking made this instant counts.
    const grounds = await this.situationOf(
      organisation,
      toMillis(now) + 1,
      fleet,
      this.travelOf(organisation),
    );

    const suggested = [];
    const leftAlone = [];
    for (const [index, vehicle] of fleet.entries()) {
      const isFree = vehicle.freeAt <= 0;
      const move = stored.find((other) => isFree && other.vehicleId === vehicle.id);
      if (move?.state === 'sent') vehicle.headingTo = centreOf(move.cell);
      const staysPut = !vehicle.isMovable || (isFree && only && !only.includes(vehicle.id));
      if (staysPut || (move && move.state !== 'suggested')) leftAlone.push(index);
      else if (move && (grounds.stands?.has(move.cell) ?? true))
        suggested.push({ vehicle: index, cell: move.cell });
    }
    const moves = await this.adviser.call('moves', grounds.situation, {
      fleet,
      suggested,
      leftAlone,
      most: only?.length ?? MOST_SUGGESTIONS,
    });
    const planned = moves.map(({ vehicle, cell }) => ({ vehicleId: fleet[vehicle]!.id, cell }));
    return { ...grounds, organisation, free, fleet, stored, planned };
  }
}
