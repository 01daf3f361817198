import type { TravelBasis } from '@ambufleet/core/api/demand';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { cellToChildren, gridDisk } from 'h3-js';
import { centreOf } from '../cells';
import type { Outlook } from '../history/outlook';
import type { Reach } from '../model/cover';
import { sum } from '../model/shrink';
import { isOnMap, lacksRoads, roadRow } from './roadCache';
import { edgeKm, marginKm, type Travel } from './travel';

/** Quieter cells than these count as out of reach. */
const MOST_DEMAND_CELLS = 6000;
/** Empty cells between busy ones can be the best posts, and are tried while there are fewer than this. */
const ENOUGH_SITES = 1200;
const MOST_SITES_REFINED = 2000;

/** In kilometres from the middle of the Earth, where a straight line is nearly the distance and costs far less. */
function inSpace({ lat, lon }: Point): [number, number, number] {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  const ring = EARTH_RADIUS_KM * Math.cos(north);
  return [ring * Math.cos(east), ring * Math.sin(east), EARTH_RADIUS_KM * Math.sin(north)];
}

/** The cells where a vehicle might wait. */
export function sitesAround(travel: Travel, demandCells: readonly string[]): string[] {
  const sites = new Set(demandCells.slice(0, MOST_DEMAND_CELLS));
  const rings = travel.limitKm / travel.detour / (Math.sqrt(3) * edgeKm(travel.resolution));
  for (let ring = 0; ring < rings && sites.size < ENOUGH_SITES; ring++) {
    for (const site of [...sites]) for (const neighbour of gridDisk(site, 1)) sites.add(neighbour);
  }
  return [...sites];
}

/** Expected demand laid out on the ground, and who reaches it from where. */
export class DemandGrid {
  readonly cells: string[];
  /** Each cell's share of all expected demand. */
  readonly demand: Float64Array;
  private readonly numbers: Map<string, number>;
  private readonly onMap: boolean[];
  /** x, y, z and number of each cell, from south to north. */
  private readonly byLatitude: Float64Array;
  private readonly marginKm: number;

  constructor(
    private readonly travel: Travel,
    { cells, expected }: Pick<Outlook, 'cells' | 'expected'>,
  ) {
    const total = sum(expected);
    this.cells = cells.slice(0, MOST_DEMAND_CELLS);
    this.demand = expected.slice(0, MOST_DEMAND_CELLS).map((pickups) => pickups / total);
    this.numbers = new Map(this.cells.map((id, cell) => [id, cell]));
    this.onMap = this.cells.map((id) => isOnMap(travel, centreOf(id)));
    const located = this.cells.map((id, cell) => [...inSpace(centreOf(id)), cell] as const);
    this.byLatitude = Float64Array.from(located.sort((one, other) => one[2] - other[2]).flat());
    this.marginKm = marginKm(travel);
  }

  basis(sites: readonly string[]): TravelBasis {
    if (sum(this.demand.filter((_, cell) => this.onMap[cell])) < 0.5) return 'distance';
    return sites.some((site) => lacksRoads(this.travel, site)) ? 'measuring' : 'road';
  }

  /** Leaves out sites with no road, and empty ones past the map's edge, which straight lines would flatter. */
  drivableSites(): string[] {
    const isMapped = this.basis([]) === 'road';
    return sitesAround(this.travel, this.cells).filter((site) =>
      isOnMap(this.travel, centreOf(site))
        ? roadRow(this.travel, site)?.cells.length !== 0
        : !isMapped || this.numbers.has(site),
    );
  }

  /** Where distance is all that counts, a post can stand anywhere, so finer positions are tried. */
  refined(sites: readonly string[]): string[] {
    return sites.flatMap((site, rank) =>
      rank < MOST_SITES_REFINED && !isOnMap(this.travel, centreOf(site))
        ? cellToChildren(site, this.travel.resolution + 1)
        : site,
    );
  }

  /** `nearness` makes the edge of the reach worth that much less than its middle. */
  reachFrom(site: string, nearness = 0): Reach {
    const { limitKm, detour } = this.travel;
    const [cells, parts]: [number[], number[]] = [[], []];
    const include = (cell: number, km: number): void => {
      const part = Math.min(1, 0.5 + (limitKm - km) / (2 * this.marginKm));
      if (part <= 0) return;
      cells.push(cell);
      parts.push(part * (1 - (nearness * km) / limitKm));
    };
    const roads = roadRow(this.travel, site);
    roads?.cells.forEach((id, index) => {
      const cell = this.numbers.get(id);
      if (cell !== undefined && this.onMap[cell]) include(cell, roads.kms[index]!);
    });
    this.forEachNear(centreOf(site), (limitKm + this.marginKm) / detour, (cell, km) => {
      if (!roads?.cells.length || !this.onMap[cell]) include(cell, km * detour);
    });
    return { cells: Int32Array.from(cells), parts: Float32Array.from(parts) };
  }

  private forEachNear(point: Point, radiusKm: number, visit: (cell: number, km: number) => void): void {
    const [x, y, z] = inSpace(point);
    const all = this.byLatitude;
    let low = 0;
    for (let high = this.cells.length; low < high;) {
      const middle = (low + high) >> 1;
      if (all[middle * 4 + 2]! < z - radiusKm) low = middle + 1;
      else high = middle;
    }
    for (let at = low * 4; at < all.length && all[at + 2]! <= z + radiusKm; at += 4) {
      const squared = (all[at]! - x) ** 2 + (all[at + 1]! - y) ** 2 + (all[at + 2]! - z) ** 2;
      if (squared <= radiusKm * radiusKm) visit(all[at + 3]!, Math.sqrt(squared));
    }
  }
}
