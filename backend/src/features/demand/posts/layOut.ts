import type { DemandGrid } from '../advice/demandGrid';
import type { Destinations } from '../advice/destinations';
import { Cover } from '../model/cover';
import { choosePosts, rankPosts } from '../model/posts';
import { sum } from '../model/shrink';
import { balancePosts } from './balancePosts';
import type { Load } from './workloads';

/** Among posts that cover the same calls, the search prefers the one nearer to them. */
const PREFERENCE_FOR_NEARNESS = 0.01;
/** A vehicle is away from its post for longer than its trip, since it must drive back. */
const AWAY_OVER_BUSY = 1.2;
const MOST_AWAY = 0.9;

export function loadOf(callsByHour: readonly number[], tripMinutes: number): Load {
  return { callsAnHour: sum(callsByHour.map((calls) => calls ** 2)) / (sum(callsByHour) || 1), tripMinutes };
}

/** The share of the time for which a post stands empty. */
export function shareAway({ callsAnHour, tripMinutes }: Load, vehicles: number): number {
  return Math.min(MOST_AWAY, (AWAY_OVER_BUSY * callsAnHour * tripMinutes) / 60 / vehicles);
}

/** A post for each vehicle: expected covering, then corrected for how busy each post makes its own vehicle. */
export function layOut(grid: DemandGrid, destinations: Destinations, load: Load, count: number): string[] {
  const away = shareAway(load, count);
  const allowed = [...destinations.allowed];
  const sites = away > 0 || destinations.areStands ? allowed : grid.refined(allowed);
  const reaches = sites.map((site) => grid.reachFrom(site, PREFERENCE_FOR_NEARNESS));
  const posts = choosePosts(grid.demand, reaches, count, away).map((place) => sites[place]!);
  return away > 0 && posts.length > 0 ? balancePosts(grid, destinations, load, posts) : posts;
}

/** Keeps the present posts. Further vehicles go where they add most; with fewer, the least useful are given up. */
export function resize(
  grid: DemandGrid,
  destinations: Destinations,
  load: Load,
  present: readonly string[],
  count: number,
): string[] {
  const away = shareAway(load, count);
  const sites = [...present, ...(count > present.length ? destinations.allowed : [])];
  const reaches = sites.map((site) => grid.reachFrom(site, PREFERENCE_FOR_NEARNESS));
  if (count <= present.length)
    return rankPosts(grid.demand, reaches, [], away)
      .ranked.slice(0, count)
      .map(({ place }) => present[place]!);
  const cover = new Cover(grid.demand, reaches, away);
  const posts = Array.from({ length: count }, (_, vehicle) => {
    const place = vehicle < present.length ? vehicle : cover.best();
    cover.add(place);
    return sites[place]!;
  });
  return balancePosts(grid, destinations, load, posts, present.length);
}
