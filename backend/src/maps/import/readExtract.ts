import type { Position } from '../lines';
import type { NamedFeature } from '../types';
import { type Member, readBlocks, type Tags } from './pbfBlocks';
import { areaKindOf, isNamedPlace, lineKindOf, roadOf, usefulTags } from './tags';

export interface Way {
  tags: Tags;
  /** Numbered from 0 up to `nodeCount`. Nodes that the extract clipped off are left out. */
  nodes: number[];
}

export interface Multipolygon {
  tags: Tags;
  outer: number[][];
  inner: number[][];
}

/** The part of an .osm.pbf file that the product uses. */
export interface Extract {
  namedNodes: NamedFeature[];
  ways: Way[];
  multipolygons: Multipolygon[];
  nodeCount: number;
  positionOf(node: number): Position;
}

const AREA_RELATIONS = ['multipolygon', 'boundary', 'site'];

export function isUsefulWay(tags: Tags): boolean {
  return !!(roadOf(tags) || isNamedPlace(tags) || areaKindOf(tags) || lineKindOf(tags));
}

/** Whether a relation is one that is searched for or drawn. */
export function isUsefulArea(tags: Tags): boolean {
  return AREA_RELATIONS.includes(tags.type ?? '') && (isNamedPlace(tags) || !!areaKindOf(tags));
}

/** The positions of only the nodes that the kept ways use. */
class NodeTable {
  readonly ids: Float64Array;
  readonly positions: Float64Array;

  constructor(ways: readonly Way[]) {
    const ids = new Float64Array(ways.reduce((count, way) => count + way.nodes.length, 0));
    let filled = 0;
    for (const way of ways) for (const id of way.nodes) ids[filled++] = id;
    ids.sort();
    let distinct = 0;
    for (const id of ids) if (distinct === 0 || id !== ids[distinct - 1]) ids[distinct++] = id;
    this.ids = ids.slice(0, distinct);
    this.positions = new Float64Array(2 * distinct).fill(NaN);
  }

  indexOf(id: number): number {
    let low = 0;
    let high = this.ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }
}

/**
 * A file holds nodes, then ways, then relations. Read backwards, it tells which ways and nodes are needed before
 * they come, so one pass is enough and the rest never takes memory.
 */
export async function readExtract(path: string, onProgress: (fraction: number) => void): Promise<Extract> {
  const namedNodes: NamedFeature[] = [];
  const ways: Way[] = [];
  const relations: { tags: Tags; members: Member[] }[] = [];
  const memberWays = new Map<number, Way | null>();
  let table: NodeTable | undefined;

  for await (const { elements } of readBlocks(path, 'backward', onProgress)) {
    for (const element of elements) {
      const { id, tags } = element;
      if (element.type === 'node') {
        table ??= new NodeTable(ways);
        const index = table.indexOf(id);
        if (index >= 0) table.positions.set([element.lon, element.lat], 2 * index);
        if (tags && isNamedPlace(tags)) namedNodes.push({ lat: element.lat, lon: element.lon, tags });
      } else if (element.type === 'way') {
        const wanted = tags && isUsefulWay(tags);
        if (!wanted && !memberWays.has(id)) continue;
        const way = { tags: wanted ? usefulTags(tags) : {}, nodes: element.refs };
        ways.push(way);
        if (memberWays.has(id)) memberWays.set(id, way);
      } else if (tags && isUsefulArea(tags)) {
        const members = element.members.filter((member) => member.type === 'way');
        relations.push({ tags: usefulTags(tags), members });
        for (const { ref } of members) memberWays.set(ref, null);
      }
    }
  }

  const nodes = table ?? new NodeTable(ways);
  const { positions } = nodes;
  for (const way of ways) {
    way.nodes = way.nodes.map((id) => nodes.indexOf(id)).filter((node) => !Number.isNaN(positions[2 * node]));
  }
  const outlines = (members: Member[]) =>
    members.map(({ ref }) => memberWays.get(ref)?.nodes ?? []).filter((outline) => outline.length > 1);
  return {
    namedNodes: namedNodes.reverse(),
    ways: ways.filter((way) => way.nodes.length > 1).reverse(),
    multipolygons: relations
      .map(({ tags, members }) => ({
        tags,
        outer: outlines(members.filter(({ role }) => role !== 'inner')),
        inner: outlines(members.filter(({ role }) => role === 'inner')),
      }))
      .filter(({ outer }) => outer.length > 0),
    nodeCount: nodes.ids.length,
    positionOf: (node) => [positions[2 * node]!, positions[2 * node + 1]!],
  };
}
