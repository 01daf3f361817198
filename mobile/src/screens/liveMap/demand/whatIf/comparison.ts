import { MAX_POSTS, type Parking, type WhatIf } from '@ambufleet/core/api/parking';
import { colorOn, GAP_SHADES, hexagon, scaleOf } from '../scale';

export const PARKING_NAMES: Record<Parking, string> = {
  home: 'At today’s home stands',
  best: 'At the best posts',
  stands: 'At the best real stands',
  moves: 'Moving as advised',
  drop: 'At their last drop',
};

/** The fleet asked about and one more come first, since they answer the question; the rest are a tenth apart. */
export function sizesAround(vehicles: number): number[] {
  const step = Math.ceil(vehicles / 10);
  return [0, 1, -step, 1 + step, 1 + 2 * step]
    .map((more) => vehicles + more)
    .filter((size) => size >= 1 && size <= MAX_POSTS);
}

export function haveSameCalls(one: WhatIf, other: WhatIf): boolean {
  return one.from === other.from && one.to === other.to && one.replayed.calls === other.replayed.calls;
}

/** The posts that get more vehicles, where all the others stay as they were. */
export function addedPosts(base: WhatIf, chosen: WhatIf): WhatIf['posts'] {
  const vehiclesAt = ({ posts }: WhatIf, { lat, lon }: WhatIf['posts'][number]): number =>
    posts.find((post) => post.lat === lat && post.lon === lon)?.vehicles ?? 0;
  if (base.posts.some((post) => vehiclesAt(chosen, post) < post.vehicles)) return [];
  return chosen.posts.filter((post) => post.vehicles > vehiclesAt(base, post));
}

/** Areas that gain calls reached in time are purple. Those that lose are orange, and outlined. */
export function whoGains(base: WhatIf, chosen: WhatIf) {
  const before = new Map(base.areas.map(({ id, inTime }) => [id, inTime]));
  const changes = chosen.areas
    .map((area) => ({ area, gain: area.inTime - (before.get(area.id) ?? area.inTime) }))
    .filter(({ gain }) => gain !== 0);
  const gains = changes.map(({ gain }) => gain).filter((gain) => gain > 0);
  const scale = scaleOf(gains);
  const loss = { outline: GAP_SHADES[3], outlineWidth: 1.5 };
  const areas = changes.map(({ area, gain }) =>
    gain > 0 ? hexagon(area, colorOn(scale, gain)) : hexagon(area, GAP_SHADES[1]!, loss),
  );
  return { areas, cells: changes.map(({ area }) => area), scale: gains.length > 0 ? scale : null };
}
