import { setImmediate } from 'node:timers/promises';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { DAY, MINUTE } from '@ambufleet/core/time';
import { LRUCache } from 'lru-cache';
import { DETOUR_FACTOR, drivingMinutes } from '../../maps/routing/estimate';
import { RoutingUnavailable, type Maps } from '../../maps/types';
import type { Drive, Spot } from './rules';

/** Metres from each source to each target, in a form that can be sent to the solver's process. */
export interface RoadTable {
  sources: Spot[];
  targets: Spot[];
  metres: Int32Array;
  citySpeedKmh: number;
}

/** So that no one answer holds up the main thread. */
const SEARCHES_A_CALL = 25;

/** Metres by map and source, then by target. It holds a day of some 3,000 runs. */
const measured = new LRUCache<string, Map<string, number>>({
  maxSize: 3_000_000,
  sizeCalculation: ({ size }) => size + 10,
  ttl: DAY,
});

function driveBy(metresOf: (from: Spot, to: Spot) => number, citySpeedKmh: number): Drive {
  return (from, to) => {
    const km = from === null || from === to ? 0 : metresOf(from, to) / 1000;
    return { km, millis: Math.ceil(drivingMinutes(km, citySpeedKmh)) * MINUTE };
  };
}

export function driveByTable({ sources, targets, metres, citySpeedKmh }: RoadTable): Drive {
  const [rows, columns] = [sources, targets].map((spots) => new Map(spots.map((spot, at) => [spot, at])));
  return driveBy((from, to) => metres[rows!.get(from)! * targets.length + columns!.get(to)!]!, citySpeedKmh);
}

function addTo(groups: Map<Spot, Set<Spot>>, key: Spot, spot: Spot): void {
  groups.set(key, (groups.get(key) ?? new Set<Spot>()).add(spot));
}

/** Numbers a day's positions, and measures between them: by road, or as an estimate where the map has none. */
export class Roads {
  private readonly spots = new Map<string, Spot>();
  private readonly points: (Point & { key: string })[] = [];
  private readonly rows: Map<string, number>[] = [];
  private readonly mapId: string;

  constructor(
    private readonly maps: Maps,
    private readonly citySpeedKmh: number,
  ) {
    this.mapId = maps.current()?.id ?? '';
  }

  spotOf({ lat, lon }: Point): Spot {
    const key = `${lat},${lon}`;
    if (!this.spots.has(key)) this.spots.set(key, this.points.push({ lat, lon, key }) - 1);
    return this.spots.get(key)!;
  }

  private rowKey(from: Spot): string {
    return `${this.mapId} ${this.points[from]!.key}`;
  }

  private rowOf(from: Spot): Map<string, number> {
    return (this.rows[from] ??= measured.get(this.rowKey(from)) ?? new Map());
  }

  private known(from: Spot, to: Spot): number | undefined {
    return this.rowOf(from).get(this.points[to]!.key);
  }

  private estimate(from: Spot, to: Spot): number {
    return Math.round(1000 * DETOUR_FACTOR * distanceKm(this.points[from]!, this.points[to]!));
  }

  private readonly metres = (from: Spot, to: Spot): number => this.known(from, to) ?? this.estimate(from, to);

  private async measure(sources: Spot[], targets: Spot[]): Promise<void> {
    const [starts, ends] = [sources, targets].map((spots) => spots.map((spot) => this.points[spot]!));
    const legs = await this.maps.matrix(starts!, ends!, this.citySpeedKmh).catch((error: unknown) => {
      if (error instanceof RoutingUnavailable) return null;
      throw error;
    });
    legs?.forEach((found, source) => {
      const from = sources[source]!;
      // A new object, or the cache would keep the old one's size.
      const row = (this.rows[from] = new Map(measured.get(this.rowKey(from)) ?? this.rowOf(from)));
      targets.forEach((to, target) => {
        const [{ key }, leg] = [this.points[to]!, found[target]];
        if (!row.has(key)) row.set(key, leg ? Math.round(1000 * leg.km) : this.estimate(from, to));
      });
      measured.set(this.rowKey(from), row);
    });
  }

  /** Runs `work` once to learn which drives it asks about, and again when they have been measured. */
  async reckon<Result>(work: (drive: Drive) => Result): Promise<Result> {
    const [outward, inward] = [new Map<Spot, Set<Spot>>(), new Map<Spot, Set<Spot>>()];
    const first = work(
      driveBy((from, to) => {
        if (this.mapId && this.known(from, to) === undefined) {
          addTo(outward, from, to);
          addTo(inward, to, from);
        }
        return this.metres(from, to);
      }, this.citySpeedKmh),
    );
    if (outward.size === 0) return first;
    // One search serves every drive to a hospital, or every drive from it.
    for (const [to, sources] of inward) {
      const shared = [...sources].filter((from) => outward.get(from)!.size < sources.size);
      if (shared.length > 0) await this.measure(shared, [to]);
      for (const from of shared) outward.get(from)!.delete(to);
    }
    for (const [from, targets] of outward) if (targets.size > 0) await this.measure([from], [...targets]);
    return work(driveBy(this.metres, this.citySpeedKmh));
  }

  /** Measures from each source to each target. A search starts from each spot of the shorter list. */
  async measureAll(from: Spot[], to: Spot[]): Promise<void> {
    const [sources, targets] = [[...new Set(from)], [...new Set(to)]];
    const isOutward = sources.length <= targets.length;
    for (
      let first = 0;
      this.mapId && first < (isOutward ? sources : targets).length;
      first += SEARCHES_A_CALL
    ) {
      const batchOf = (spots: Spot[]) => spots.slice(first, first + SEARCHES_A_CALL);
      const [starts, ends] = isOutward ? [batchOf(sources), targets] : [sources, batchOf(targets)];
      const open = starts.filter((start) => ends.some((end) => this.known(start, end) === undefined));
      const wanted = ends.filter((end) => open.some((start) => this.known(start, end) === undefined));
      await (open.length > 0 ? this.measure(open, wanted) : setImmediate());
    }
  }

  async table(from: Spot[], to: Spot[]): Promise<RoadTable> {
    const [sources, targets] = [[...new Set(from)], [...new Set(to)]];
    const metres = new Int32Array(sources.length * targets.length);
    for (const [row, source] of sources.entries()) {
      metres.set(
        targets.map((target) => this.metres(source, target)),
        row * targets.length,
      );
      await setImmediate();
    }
    return { sources, targets, metres, citySpeedKmh: this.citySpeedKmh };
  }
}
