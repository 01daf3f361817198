import type { Parking, Tally } from '@ambufleet/core/api/parking';
import type { Point } from '@ambufleet/core/geo';
import { DAY, MINUTE } from '@ambufleet/core/time';
import { cellToParent } from 'h3-js';
import { serve } from '../../../workers/serve';
import { DemandGrid } from '../advice/demandGrid';
import { Destinations } from '../advice/destinations';
import { adoptRoads, type KnownRoads } from '../advice/roadCache';
import { targetMinutesOf } from '../advice/travel';
import { centreOf, describeCell, DISTRICT_RESOLUTION } from '../cells';
import type { PastCall } from '../history/forAdvice';
import { UNKNOWN_TYPE } from '../history/importedRows';
import { rateAhead } from '../moves/situation';
import type { PostsRequest } from '../posts/advisePosts';
import { layOut, loadOf, resize } from '../posts/layOut';
import { CallMaker } from '../replay/drawCalls';
import { advisedMoves } from '../replay/policies/advisedMoves';
import { fixedPosts } from '../replay/policies/fixedPosts';
import { stayAtDrop } from '../replay/policies/stayAtDrop';
import { replay, vehicleAt, type Policy } from '../replay/simulator';
import { responseTimes } from './responseTimes';

/** With fewer calls to a cell than this, the map would show chance, so it shows districts. */
const CALLS_A_CELL_DRAWN = 10;
const MOST_AREAS = 1500;

export interface Trial extends Omit<PostsRequest, 'rival'> {
  past: PastCall[];
  from: number;
  parking: Parking;
  /** The cell of each vehicle's home stand. */
  homes: string[];
  roads: KnownRoads;
}

function tallyBy<Key>(keys: readonly Key[], inTime: readonly boolean[]): Map<Key, Tally> {
  const tallies = new Map<Key, Tally>();
  keys.forEach((key, call) => {
    const before = tallies.get(key) ?? { calls: 0, inTime: 0 };
    tallies.set(key, { calls: before.calls + 1, inTime: before.inTime + Number(inTime[call]) });
  });
  return tallies;
}

function areasOf(past: readonly PastCall[], inTime: readonly boolean[]) {
  const cells = past.map(({ cell }) => cell);
  const isSparse = cells.length < CALLS_A_CELL_DRAWN * new Set(cells).size;
  return [...tallyBy(isSparse ? cells.map((cell) => cellToParent(cell, DISTRICT_RESOLUTION)) : cells, inTime)]
    .sort(([, one], [, other]) => other.calls - one.calls)
    .slice(0, MOST_AREAS)
    .map(([id, tally]) => ({ ...describeCell(id, true), ...tally }));
}

const methods = {
  run({ travel, expectation, count, trips, stands, past, from, parking, homes, roads }: Trial) {
    adoptRoads(roads);
    const grid = new DemandGrid(travel, expectation);
    const destinations = new Destinations(grid, stands);
    const load = loadOf(expectation.callsByHour, trips.minutes);
    const posts =
      parking === 'home'
        ? resize(grid, destinations, load, homes, count)
        : layOut(grid, destinations, load, count);

    function policyFor(places: Point[]): Policy {
      if (parking === 'drop') return stayAtDrop;
      if (parking !== 'moves') return fixedPosts(places);
      const ground = { grid, destinations, layers: [{ type: UNKNOWN_TYPE, demand: grid.demand }] };
      return advisedMoves((at) => ({
        ...ground,
        callsAnHour: rateAhead(expectation, at * MINUTE),
        tripMinutes: trips.minutes,
      }));
    }

    const maker = new CallMaker(grid, trips);
    const calls = past.map(({ cell, at }) => maker.callFrom(cell, at / MINUTE));
    const places = posts.map(centreOf);
    const { waits, moves, standbyKm, approachKm } = replay(
      calls,
      places.map((place) => vehicleAt(place)),
      policyFor(places),
      grid,
    );
    const inTime = Array.from(waits, (minutes) => minutes <= targetMinutesOf(travel));
    return {
      replayed: responseTimes(waits, targetMinutesOf(travel)),
      emptyKm: Math.round(standbyKm + approachKm),
      moves,
      posts,
      days: [
        ...tallyBy(
          past.map(({ at }) => Math.floor((at - from) / DAY)),
          inTime,
        ).values(),
      ],
      areas: areasOf(past, inTime),
      basis: grid.basis(grid.drivableSites()),
    };
  },
};

export type WhatIfMethods = typeof methods;
serve(methods);
