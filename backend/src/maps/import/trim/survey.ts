import { DETAIL_RADIUS_KM, type MapCity } from '@ambufleet/core/api/maps';
import { distanceKm, type Point } from '@ambufleet/core/geo';
import { Column } from '../../column';
import { METRES_PER_DEGREE } from '../../lines';
import type { NamedFeature } from '../../types';
import { ACCESS_KEYS, openToAmbulances } from '../emergencyAccess';
import { localitiesOf, middleOfArea } from '../namedFeatures';
import { type ElementOf, readBlocks, type Tags } from '../pbfBlocks';
import { isUsefulArea, isUsefulWay } from '../readExtract';
import { areaKindOf, isHospital, isNamedPlace, lineKindOf, type Road, roadOf } from '../tags';
import { NodeStore } from './nodeStore';

/** From the least to the most important. */
export const ROAD_RANKS = { other: 0, street: 1, country: 2, main: 3 };

const PASSAGE_KEYS = ['barrier', 'highway', 'railway', ...ACCESS_KEYS];

function rankOf({ highway }: Tags, { roadClass }: Road): number {
  if (roadClass === 'service') return ROAD_RANKS.other;
  if (roadClass !== 'minor') return ROAD_RANKS.main;
  return highway === 'unclassified' ? ROAD_RANKS.country : ROAD_RANKS.street;
}

/** Where an outstation trip begins or ends. A village's health centre is often mapped as a clinic. */
function isDestination(tags: Tags): boolean {
  const isClinic = tags.amenity === 'clinic' || tags.healthcare === 'clinic' || tags.healthcare === 'centre';
  const isTerminus = tags.railway === 'station' || tags.aeroway === 'aerodrome';
  const isCare = isHospital(tags) || tags.building === 'hospital' || isClinic;
  return (!!tags.place || isCare || isTerminus) && isNamedPlace(tags);
}

/** What tells one part of the country from another on the base map. */
function isLandscape(tags: Tags): boolean {
  const line = lineKindOf(tags);
  return line ? line !== 'stream' : isNamedPlace(tags) && areaKindOf(tags) === 'water';
}

/** One reading of a large file: what is kept for its own sake, and every road, for `linkRoads` to choose from. */
export class Survey {
  readonly nodes = new NodeStore();
  readonly destinations: Point[] = [];
  readonly towns: NamedFeature[] = [];
  /** Ids. The nodes of kept ways are not listed. */
  readonly kept = { node: new Set<number>(), way: new Set<number>(), relation: new Set<number>() };
  /** One entry a road, but for `nodes`: road `r` has those from `ends[r - 1]` up to `ends[r]`. */
  readonly roads = {
    id: new Column(Float64Array),
    rank: new Column(Uint8Array),
    kmh: new Column(Uint8Array),
    oneway: new Column(Uint8Array),
    ends: new Column(Uint32Array),
    nodes: new Column(Uint32Array),
  };
  /** Nodes that matter to the router wherever they lie: gates, signals and crossings, and a ferry's landings. */
  readonly passages = new Column(Uint32Array);
  private readonly namedNodeIds = new Column(Float64Array);
  private readonly nearWays = new Set<number>();
  private settled?: { cities: MapCity[]; isNear: Uint8Array };

  private constructor(private readonly served: readonly MapCity[]) {}

  static async of(
    file: string,
    served: readonly MapCity[],
    onProgress: (fraction: number) => void,
  ): Promise<Survey> {
    const survey = new Survey(served);
    for await (const { elements } of readBlocks(file, 'forward', onProgress)) {
      for (const element of elements) {
        if (element.type === 'node') survey.addNode(element);
        else if (element.type === 'way') survey.addWay(openToAmbulances(element));
        else survey.addRelation(element);
      }
    }
    return survey;
  }

  /** The served cities that are on the map, or else its largest town. Known once all the nodes are read. */
  get detail(): { cities: MapCity[]; isNear: Uint8Array } {
    if (this.settled) return this.settled;
    const isNear = new Uint8Array(this.nodes.count);
    let cities = this.served.filter((city) => this.markAround(city, isNear));
    if (cities.length === 0) {
      cities = localitiesOf(this.towns)
        .slice(0, 1)
        .map(({ name, lat, lon }) => ({ name, lat, lon }));
      for (const city of cities) this.markAround(city, isNear);
    }
    for (const id of this.namedNodeIds.view()) if (isNear[this.nodes.numberOf(id)]) this.kept.node.add(id);
    return (this.settled = { cities, isNear });
  }

  /** Returns whether the map has anything there. */
  private markAround(city: Point, isNear: Uint8Array): boolean {
    const degrees = (1000 * DETAIL_RADIUS_KM) / METRES_PER_DEGREE;
    let isOnMap = false;
    for (let node = 0; node < isNear.length; node++) {
      const point = this.nodes.pointOf(node);
      if (Math.abs(point.lat - city.lat) > degrees || distanceKm(point, city) > DETAIL_RADIUS_KM) continue;
      isNear[node] = 1;
      isOnMap = true;
    }
    return isOnMap;
  }

  private addNode(node: ElementOf<'node'>): void {
    const { id, lat, lon, tags } = node;
    this.nodes.add(node);
    if (!tags) return;
    if (PASSAGE_KEYS.some((key) => tags[key])) this.passages.push(this.nodes.count - 1);
    if (!isNamedPlace(tags)) return;
    this.namedNodeIds.push(id);
    if (!isDestination(tags)) return;
    this.kept.node.add(id);
    this.destinations.push({ lat, lon });
    if (tags.place === 'city' || tags.place === 'town') this.towns.push({ lat, lon, tags });
  }

  private addWay({ id, refs, tags = {} }: ElementOf<'way'>): void {
    const { isNear } = this.detail;
    const nodes = refs.map((ref) => this.nodes.numberOf(ref)).filter((node) => node >= 0);
    if (nodes.length < 2) return;
    if (nodes.some((node) => isNear[node])) {
      this.nearWays.add(id);
      if (isUsefulWay(tags)) this.kept.way.add(id);
    }
    if (isLandscape(tags) || tags.route === 'ferry') this.kept.way.add(id);
    if (tags.route === 'ferry') for (const node of nodes) this.passages.push(node);
    if (isDestination(tags)) {
      const [lon, lat] = middleOfArea(nodes.map((node) => this.nodes.positionOf(node)));
      this.destinations.push({ lat, lon });
      this.kept.way.add(id);
    }
    const road = roadOf(tags);
    if (road?.kmh) this.addRoad(id, road, rankOf(tags, road), nodes);
  }

  private addRoad(id: number, { kmh, direction }: Road, rank: number, nodes: number[]): void {
    const { roads } = this;
    if (rank >= ROAD_RANKS.country) this.kept.way.add(id);
    for (const node of direction < 0 ? nodes.reverse() : nodes) roads.nodes.push(node);
    roads.ends.push(roads.nodes.length);
    roads.id.push(id);
    roads.rank.push(rank);
    roads.kmh.push(kmh);
    roads.oneway.push(Math.abs(direction));
  }

  private addRelation({ id, members, tags = {} }: ElementOf<'relation'>): void {
    if (!isUsefulArea(tags)) return;
    const ways = members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
    if (!isDestination(tags) && !isLandscape(tags) && !ways.some((way) => this.nearWays.has(way))) return;
    this.kept.relation.add(id);
    for (const way of ways) this.kept.way.add(way);
  }
}
