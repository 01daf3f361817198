import type { TravelBasis } from '@ambufleet/core/api/parking';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from '@ambufleet/core/geo';
import { cellToChildren } from 'h3-js';
import { cellAt, centreOf, neighboursOf } from '../cells';
import type { Outlook } from '../history/outlook';
import { bisect } from '../model/bisect';
import type { Reach } from '../model/cover';
import { sum } from '../model/shrink';
import { flatKm, type Located, type Roads } from '../replay/simulator';
import { isOnMap, lacksRoads, roadRow } from './roadCache';
import { edgeKm, marginKm, type Travel } from './travel';

/** Quieter cells than these count as out of reach. */
const MOST_DEMAND_CELLS = 6000;
/** Empty cells between busy ones can be the best posts, and are tried while there are fewer than this. */
const ENOUGH_SITES = 1200;
const MOST_SITES_REFINED = 2000;
/** Positions are looked up in squares this many to a cell's edge, since finding a cell afresh is slow. */
const SQUARES_AN_EDGE = 2;
const SQUARES_A_ROW = 2 ** 18;

/** A cell in which a vehicle may be. */
export interface Site extends Point {
  id: string;
  reach: Reach;
}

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
    for (const site of [...sites]) for (const neighbour of neighboursOf(site)) sites.add(neighbour);
  }
  return [...sites];
}

/** Expected demand laid out on the ground, and who reaches it from where. */
export class DemandGrid implements Roads {
  readonly speedKmh: number;
  readonly cells: string[];
  /** Each cell's share of all expected demand. */
  readonly demand: Float64Array;
  private readonly numbers: Map<string, number>;
  private readonly onMap: boolean[];
  /** x, y, z and number of each cell, from south to north. */
  private readonly byLatitude: Float64Array;
  private readonly edgeKm: number;
  private readonly marginKm: number;
  /** Beyond the measured roads, and the widths of the two cells, every drive has the usual detour. */
  private readonly roadsEndKm: number;
  private readonly squareDegrees: number;
  private readonly origin: Point;
  private readonly sites = new Map<string, Site>();
  private readonly squares = new Map<number, Site>();
  private readonly roadKms = new Map<Site, Map<string, number>>();
  private drivable?: string[];

  constructor(
    readonly travel: Travel,
    { cells, expected }: Pick<Outlook, 'cells' | 'expected'>,
  ) {
    const total = sum(expected);
    this.cells = cells.slice(0, MOST_DEMAND_CELLS);
    this.demand = expected.slice(0, MOST_DEMAND_CELLS).map((pickups) => pickups / total);
    this.numbers = new Map(this.cells.map((id, cell) => [id, cell]));
    const centres = this.cells.map(centreOf);
    this.onMap = centres.map((centre) => isOnMap(travel, centre));
    this.byLatitude = new Float64Array(4 * centres.length);
    const northwards = [...centres.keys()].sort((one, other) => centres[one]!.lat - centres[other]!.lat);
    northwards.forEach((cell, rank) => {
      this.byLatitude.set(inSpace(centres[cell]!), 4 * rank);
      this.byLatitude[4 * rank + 3] = cell;
    });
    this.edgeKm = edgeKm(travel.resolution);
    this.marginKm = marginKm(travel);
    this.roadsEndKm = travel.map ? travel.measuredKm + 3 * this.edgeKm : 0;
    this.speedKmh = travel.speedKmh;
    this.squareDegrees = this.edgeKm / SQUARES_AN_EDGE / (EARTH_RADIUS_KM * RADIANS_PER_DEGREE);
    this.origin = cells[0] ? centreOf(cells[0]) : { lat: 0, lon: 0 };
  }

  site(id: string): Site {
    let site = this.sites.get(id);
    if (!site) {
      const { lat, lon } = centreOf(id);
      this.sites.set(id, (site = { lat, lon, id, reach: this.reachFrom(id) }));
    }
    return site;
  }

  siteAt(lat: number, lon: number): Site {
    const { origin, squareDegrees } = this;
    const north = Math.floor((lat - origin.lat) / squareDegrees + 0.5) | 0;
    const east = Math.floor((lon - origin.lon) / squareDegrees + 0.5) | 0;
    let site = this.squares.get(north * SQUARES_A_ROW + east);
    if (!site) {
      const middle = { lat: origin.lat + north * squareDegrees, lon: origin.lon + east * squareDegrees };
      site = this.site(cellAt(middle, this.travel.resolution));
      this.squares.set(north * SQUARES_A_ROW + east, site);
    }
    return site;
  }

  /** By road between the two cells as far as roads were measured; otherwise from the straight line. */
  km(from: Point, to: Located): number {
    const { travel } = this;
    const straight = flatKm(from, to);
    const estimate = straight * travel.detour;
    if (straight >= this.roadsEndKm) return estimate;
    const start = this.siteAt(from.lat, from.lon);
    const end = to.cell ? this.site(to.cell) : this.siteAt(to.lat, to.lon);
    if (!isOnMap(travel, end)) return estimate;
    let kms = this.roadKms.get(start);
    if (!kms) {
      const row = roadRow(travel, start.id);
      this.roadKms.set(start, (kms = new Map(row?.cells.map((id, index) => [id, row.kms[index]!]))));
    }
    if (start === end || kms.size === 0) return estimate;
    return Math.max(straight, kms.get(end.id) ?? Math.max(estimate, travel.measuredKm));
  }

  /** The same from one site to every demand cell. */
  kmsFrom(site: string): Float32Array {
    const { travel, byLatitude: all } = this;
    const [x, y, z] = inSpace(centreOf(site));
    const roads = roadRow(travel, site);
    const leastOnMap = roads?.cells.length ? travel.measuredKm : 0;
    const kms = new Float32Array(this.cells.length);
    for (let at = 0; at < all.length; at += 4) {
      const cell = all[at + 3]!;
      const straight = Math.sqrt((all[at]! - x) ** 2 + (all[at + 1]! - y) ** 2 + (all[at + 2]! - z) ** 2);
      kms[cell] = Math.max(straight * travel.detour, this.onMap[cell] ? leastOnMap : 0);
    }
    roads?.cells.forEach((id, index) => {
      const cell = this.numbers.get(id);
      if (cell !== undefined && this.onMap[cell]) kms[cell] = roads.kms[index]!;
    });
    return kms;
  }

  radiusOf(km: number): number {
    return Math.max(km / this.travel.detour, Math.min(km, this.roadsEndKm));
  }

  /** The part of a cell that is in reach when its centre is this far away. */
  partInReach(km: number): number {
    return Math.max(0, Math.min(1, 0.5 + (this.travel.limitKm - km) / (2 * this.marginKm)));
  }

  basis(sites: readonly string[]): TravelBasis {
    if (!this.travel.map || sum(this.demand.filter((_, cell) => this.onMap[cell])) < 0.5) return 'distance';
    return sites.some((site) => lacksRoads(this.travel, site)) ? 'measuring' : 'road';
  }

  /** Leaves out sites with no road, and empty ones past the map's edge, which straight lines would flatter. */
  drivableSites(): string[] {
    if (this.drivable) return this.drivable;
    const isMapped = this.basis([]) === 'road';
    this.drivable = sitesAround(this.travel, this.cells).filter((site) =>
      isOnMap(this.travel, centreOf(site))
        ? roadRow(this.travel, site)?.cells.length !== 0
        : !isMapped || this.numbers.has(site),
    );
    return this.drivable;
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
      const part = this.partInReach(km);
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
    return { cells: new Int32Array(cells), parts: new Float32Array(parts) };
  }

  private forEachNear(point: Point, radiusKm: number, visit: (cell: number, km: number) => void): void {
    const [x, y, z] = inSpace(point);
    const all = this.byLatitude;
    const low = bisect(this.cells.length, (index) => all[index * 4 + 2]! < z - radiusKm);
    for (let at = low * 4; at < all.length && all[at + 2]! <= z + radiusKm; at += 4) {
      const squared = (all[at]! - x) ** 2 + (all[at + 1]! - y) ** 2 + (all[at + 2]! - z) ** 2;
      if (squared <= radiusKm * radiusKm) visit(all[at + 3]!, Math.sqrt(squared));
    }
  }
}
