import type { Leg, Route } from '@ambufleet/core/api/routing';
import type { Point } from '@ambufleet/core/geo';

/** An OpenStreetMap object that has a name, with one representative position. */
export interface NamedFeature extends Point {
  tags: Record<string, string>;
}

export interface MapInfo {
  /** A hash of the imported file. */
  id: string;
  bounds: { south: number; west: number; north: number; east: number };
}

/** The routing process failed or timed out. Trying again may work. */
export class RoutingUnavailable extends Error {}

export interface Maps {
  /** Null until a map is imported. */
  current(): MapInfo | null;
  /** Called after a new map is swapped in. */
  onChange(listener: () => void): void;
  namedFeatures(): Promise<NamedFeature[]>;
  /** An `estimate` where the map cannot give a road. Throws RoutingUnavailable. */
  route(stops: readonly Point[], citySpeedKmh: number): Promise<Route>;
  /** `[source][target]` by road: null for an unreachable pair, and null altogether without road routing. */
  matrix(
    sources: readonly Point[],
    targets: readonly Point[],
    citySpeedKmh: number,
  ): Promise<(Leg | null)[][] | null>;
  close(): Promise<void>;
}

export interface Place extends Point {
  name: string;
  address: string;
  kind: string;
  approximate: boolean;
}

export interface Places {
  search(text: string, options?: { near?: Point | null; limit?: number }): Promise<Place[]>;
  /** The town of that name, old or new. */
  findCity(name: string): Promise<Place | null>;
  /** The best short name for a position: a landmark or street, with its locality. */
  describe(point: Point): Promise<Place | null>;
  /** The nearest locality or town. */
  locality(point: Point): Promise<Place | null>;
  close(): Promise<void>;
}
