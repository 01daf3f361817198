import { setImmediate } from 'node:timers/promises';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { DAY, MINUTE } from '@ambufleet/core/time';
import { LRUCache } from 'lru-cache';
import { DETOUR_FACTOR, drivingKm, drivingMinutes } from '../../maps/routing/estimate';
import { RoutingUnavailable, type Maps } from '../../maps/types';
import type { Drive, Spot } from './rules';

/** Metres from each source to each target, in a form that can be sent to the solver's process. */
export interface RoadTable {
  sources: Spot[];
  targets: Spot[];
  metres: Int32Array;
  citySpeedKmh: number;
}

/** Allowed for the drive of a vehicle of which no position is known. */
export const UNKNOWN_DRIVE = 20 * MINUTE;

/** So that no one answer holds up the main thread. */
const DRIVES_A_CALL = 250_000;

/** Metres by map and source, then by target. It holds a day of some 3,000 runs. */
const measured = new LRUCache<string, Map<string, number>>({
  maxSize: 3_000_000,
  sizeCalculation: ({ size }) => size + 10,
  ttl: DAY,
});

function driveBy(metresOf: (from: Spot, to: Spot) => number, citySpeedKmh: number): Drive {
  return (from, to) => {
    // It is never called late, but at 0 km it would be chosen before a vehicle that is known to be near.
    if (from === null) return { km: drivingKm(UNKNOWN_DRIVE / MINUTE, citySpeedKmh), millis: 0 };
    const km = from === to ? 0 : metresOf(from, to) / 1000;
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

  pointOf(spot: Spot): Point {
    return this.points[spot]!;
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
    for (const [source, found] of legs?.entries() ?? []) {
      const from = sources[source]!;
      // A new object, or the cache would keep the old one's size.
      const row = (this.rows[from] = new Map(measured.get(this.rowKey(from)) ?? this.rowOf(from)));
      targets.forEach((to, target) => {
        const [{ key }, leg] = [this.points[to]!, found[target]];
        if (!row.has(key)) row.set(key, leg ? Math.round(1000 * leg.km) : this.estimate(from, to));
      });
      measured.set(this.rowKey(from), row);
      await setImmediate();
    }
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

  /** Measures from each source to each target. */
  async measureAll(from: Spot[], to: Spot[]): Promise<void> {
    if (!this.mapId) return;
    const targets = [...new Set(to)];
    // After a new booking, its drop lacks every target and each other source lacks only its pickup: a search apiece.
    const [fresh, known] = [new Map<Spot, Spot[]>(), new Map<Spot, Spot[]>()];
    for (const source of new Set(from)) {
      const lacked = targets.filter((target) => this.known(source, target) === undefined);
      if (lacked.length > 0) (2 * lacked.length > targets.length ? fresh : known).set(source, lacked);
      await setImmediate();
    }
    for (const group of [fresh, known]) {
      const sources = [...group.keys()];
      const wanted = group === fresh ? targets : [...new Set([...group.values()].flat())];
      const batch = Math.ceil(DRIVES_A_CALL / wanted.length);
      while (sources.length > 0) await this.measure(sources.splice(0, batch), wanted);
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
