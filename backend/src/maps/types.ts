import type { ImportedMap, MapCity, MapStatus } from '@ambufleet/core/api/maps';
import type { FoundPlace } from '@ambufleet/core/api/places';
import type { CarriagewaysHere, Leg, RoadChoice, Route, StopPoint } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';
import type { Gazetteer } from './places/gazetteer';

/** An OpenStreetMap object that has a name, with one representative position. */
export interface NamedFeature extends Point {
  tags: Record<string, string>;
  /** Metres from corner to corner of a way or an area. A point has none, nor has anything in an older import. */
  span?: number;
}

export interface MapInfo extends ImportedMap {
  /** The JSON of `namedFeatures()`, for a worker to read by itself. */
  namedFeaturesFile: string;
}

/** A stop, or a vehicle's position. */
export interface Waypoint extends StopPoint {
  /** A moving vehicle is on the nearest road, even one where nobody can stop. */
  isMoving?: boolean;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The routing process failed or timed out. Trying again may work. */
export class RoutingUnavailable extends Error {}

export interface Maps {
  /** Null until a map is imported. */
  current(): MapInfo | null;
  status(): MapStatus;
  /** Called after a new map is swapped in, whether by this server or by the command line. */
  onChange(listener: () => void): void;
  /** Imports in the background, then deletes the file. `status()` tells how it goes. */
  startImport(file: string, fileName: string, cities: readonly MapCity[]): void;
  namedFeatures(): Promise<NamedFeature[]>;
  /** Sets the search going, so that `route` for the same stops has less to wait for. */
  startRoute(stops: readonly Waypoint[]): void;
  /** An `estimate` where the map cannot give a road. Throws RoutingUnavailable. */
  route(stops: readonly Waypoint[], citySpeedKmh: number, road?: RoadChoice | null): Promise<Route>;
  /** A point on a clearly different road between two stops, if there is one. Throws RoutingUnavailable. */
  secondRoad(from: StopPoint, to: StopPoint): Promise<RoadChoice['through'] | null>;
  /** Those that a stop there could be put on. Throws RoutingUnavailable. */
  carriagewaysAt(point: Point): Promise<CarriagewaysHere>;
  /**
   * `[source][target]` by road: null for a pair that is unreachable or over `withinMinutes`, and null altogether
   * without a map. Unrounded, and blind to turn bans, so never for a fare. Throws RoutingUnavailable.
   */
  matrix(
    sources: readonly Waypoint[],
    targets: readonly Point[],
    citySpeedKmh: number,
    withinMinutes?: number,
  ): Promise<(Leg | null)[][] | null>;
  /** A gzipped vector tile, or null where there is nothing to draw. */
  tile(address: TileAddress): Promise<Buffer | null>;
  close(): Promise<void>;
}

export interface Place extends Point {
  name: string;
  address: string;
  kind: string;
  approximate: boolean;
}

export interface SearchOptions {
  /** The trip's other stop. */
  near?: Point | null;
  /** The operator's city. */
  home?: Point | null;
  /** The operator's own places, to be ranked among the map's. */
  own?: Gazetteer;
  limit?: number;
}

export interface SearchResult extends Place, Required<Pick<FoundPlace, 'ambiguous' | 'leftover' | 'far'>> {
  /** Only part of its name was typed, or a far-off or whole town stands in for words that were not found. */
  isGuess: boolean;
  /** Which of the operator's own places it is. */
  ownIndex: number | null;
}

export interface Places {
  /** Best first. Features search through `openPlaceSearch`, which adds the organisation's city and places. */
  search(text: string, options?: SearchOptions): Promise<SearchResult[]>;
  /** The town of that name, old or new. */
  findCity(name: string): Promise<Place | null>;
  /** The best short name for a position: a landmark or street, with its locality. */
  describe(point: Point): Promise<Place | null>;
  /** The nearest locality or town. */
  locality(point: Point): Promise<Place | null>;
  /** The map's hospitals that may take an emergency, by straight line. */
  hospitalsNear(point: Point, count: number): Promise<Place[]>;
  close(): Promise<void>;
}
