import { DemandGrid } from '../advice/demandGrid';
import { Destinations } from '../advice/destinations';
import { targetMinutesOf, type Travel } from '../advice/travel';
import { centreOf } from '../cells';
import type { Expectation } from '../history/forAdvice';
import { rankPosts } from '../model/posts';
import { sum } from '../model/shrink';
import { CallMaker, type Trips } from '../replay/drawCalls';
import { fixedPosts } from '../replay/policies/fixedPosts';
import { countInTime, replay, vehicleAt, type Call, type Replayed } from '../replay/simulator';
import { layOut, loadOf, resize, shareAway } from './layOut';

/** Enough to give a share to about half a point, though calls are late in runs. */
const CALLS_REPLAYED = 30_000;

export interface PostsRequest {
  travel: Travel;
  expectation: Expectation;
  count: number;
  trips: Trips;
  /** The only cells in which to wait. */
  stands?: string[];
  /** Another layout, to be judged on the same calls. */
  rival?: string[];
}

/** Best first, with the vehicles of one post together. */
function describe(grid: DemandGrid, destinations: Destinations, posts: readonly string[], away: number) {
  const reaches = posts.map((post) => grid.site(post).reach);
  const { ranked, oneMoreAdds } = rankPosts(
    grid.demand,
    reaches,
    destinations.starts.map(({ reach }) => reach),
    away,
  );
  const items = new Map<string, { cell: string; vehicles: number; adds: number }>();
  for (const { place, adds } of ranked) {
    const cell = posts[place]!;
    const before = items.get(cell) ?? { vehicles: 0, adds: 0 };
    items.set(cell, { cell, vehicles: before.vehicles + 1, adds: before.adds + adds });
  }
  return {
    items: [...items.values()],
    oneMoreAdds,
    coverage: Math.min(1, sum(ranked.map(({ adds }) => adds))),
  };
}

function replayFrom(posts: readonly string[], calls: readonly Call[], grid: DemandGrid): Replayed {
  const places = posts.map(centreOf);
  const fleet = places.map((place) => vehicleAt(place));
  return replay(calls, fleet, fixedPosts(places), grid);
}

/** A stated length includes the drive out, which is longer the busier the fleet, so the rest is fitted around that. */
function holdFor(minutes: number, calls: Call[], posts: readonly string[], grid: DemandGrid): void {
  const drivenOut = (60 * replayFrom(posts, calls, grid).approachKm) / grid.speedKmh;
  const rest = sum(calls.map(({ minutesToFree }) => minutesToFree));
  const scale = Math.max(0, minutes * calls.length - drivenOut) / (rest || 1);
  for (const call of calls) call.minutesToFree *= scale;
}

/** For vehicles that get busy, the shares come from a replay of the calls that the forecast expects. */
export function advisePosts({ travel, expectation, count, trips, stands, rival }: PostsRequest) {
  const grid = new DemandGrid(travel, expectation);
  const destinations = new Destinations(grid, stands);
  const basis = grid.basis([...destinations.allowed]);
  const callsByHour = expectation.hours.map((hour) => expectation.callsByHour[hour]!);
  const load = loadOf(callsByHour, trips.minutes);
  const posts = layOut(grid, destinations, load, count);
  const modelled = describe(grid, destinations, posts, shareAway(load, count));
  if (trips.minutes === 0 || modelled.coverage === 0) {
    // With more vehicles than places, the best places take the rest.
    for (let spare = posts.length; spare > 0 && spare < count; spare++)
      modelled.items[spare % posts.length]!.vehicles += 1;
    return { ...modelled, posts, basis, gainOnRival: 0 };
  }

  const calls = new CallMaker(grid, trips).draw(CALLS_REPLAYED, callsByHour);
  if (trips.isStated) holdFor(trips.minutes, calls, posts, grid);
  const shareInTime = (cells: readonly string[]): number =>
    countInTime(replayFrom(cells, calls, grid), targetMinutesOf(travel)) / calls.length;
  const coverage = shareInTime(posts);
  return {
    items: modelled.items.map((item) => ({ ...item, adds: (item.adds * coverage) / modelled.coverage })),
    oneMoreAdds: Math.max(0, shareInTime(resize(grid, destinations, load, posts, count + 1)) - coverage),
    coverage,
    posts,
    basis,
    gainOnRival: rival ? coverage - shareInTime(rival) : 0,
  };
}
