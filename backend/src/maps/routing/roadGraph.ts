import type { PackedLines } from '../lines';

/** How a road lies, which decides whether a stop beside it is on it. The numbers are stored. */
export const SETTINGS = { ground: 0, porch: 1, motorway: 2, raised: 3, tunnel: 4, raisedMotorway: 5 };

/** The drivable roads, cut at junctions. Every array has one entry an edge. */
export interface RoadGraph {
  junctionCount: number;
  from: Uint32Array;
  to: Uint32Array;
  metres: Float32Array;
  kmh: Uint8Array;
  /** 1 where the edge runs only from `from` to `to`. */
  oneway: Uint8Array;
}

/** What placing a stop needs to know of each edge. */
export interface RoadShapes extends Pick<RoadGraph, 'kmh'> {
  /** The junctions that can be driven to from the edge and back. 0 for a road with no way in or no way out. */
  networkSize: Uint32Array;
  lines: PackedLines;
  /** One of SETTINGS. */
  setting: Uint8Array;
}

export type Edges = Pick<RoadGraph, 'junctionCount' | 'from' | 'to' | 'oneway'>;

/** Junction `j`'s exits are those from `starts[j]` up to `starts[j + 1]`. */
export interface Exits {
  starts: Uint32Array;
  junction: Uint32Array;
  edge: Uint32Array;
}

/** `backward` gives the ways into each junction instead. */
export function exitsOf({ junctionCount, from, to, oneway }: Edges, backward: boolean): Exits {
  const [tails, heads] = backward ? [to, from] : [from, to];
  function eachExit(visit: (tail: number, head: number, edge: number) => void) {
    for (let edge = 0; edge < tails.length; edge++) {
      visit(tails[edge]!, heads[edge]!, edge);
      if (!oneway[edge]) visit(heads[edge]!, tails[edge]!, edge);
    }
  }
  const starts = new Uint32Array(junctionCount + 1);
  eachExit((tail) => starts[tail]!++);
  for (let junction = 1; junction <= junctionCount; junction++) starts[junction]! += starts[junction - 1]!;
  const count = starts[junctionCount]!;
  const exits = { starts, junction: new Uint32Array(count), edge: new Uint32Array(count) };
  eachExit((tail, head, edge) => {
    const slot = --starts[tail]!;
    exits.junction[slot] = head;
    exits.edge[slot] = edge;
  });
  return exits;
}
