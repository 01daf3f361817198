import { setImmediate } from 'node:timers/promises';

/** What a search reads of each exit, side by side. Junction `j`'s are those from `starts[j]` up to `starts[j + 1]`. */
export interface WeighedExits {
  starts: Uint32Array;
  exitJunctions: Uint32Array;
  exitMetres: Float32Array;
  exitCosts: Float32Array;
}

/** In each round, the most pairs of a way in and a way out that a junction may have. The simplest go first. */
const MOST_PAIRS = [1, 4, 9, 9, 16, 16, 25, 36, 49, 64];
const JUNCTIONS_A_TURN = 5000;

/** A linked list of links for each junction. Links count from 1, so that 0 ends a list. */
class LinkLists {
  readonly first: Uint32Array;
  readonly next: Uint32Array;
  readonly length: Uint16Array;

  constructor(junctions: number, links: number) {
    this.first = new Uint32Array(junctions);
    this.next = new Uint32Array(links + 1);
    this.length = new Uint16Array(junctions);
  }

  add(junction: number, link: number): void {
    this.next[link] = this.first[junction]!;
    this.first[junction] = link;
    this.length[junction]!++;
  }

  remove(junction: number, link: number): void {
    const { first, next } = this;
    let before = 0;
    for (let each = first[junction]!; each !== link; each = next[each]!) before = each;
    if (before) next[before] = next[link]!;
    else first[junction] = next[link]!;
    this.length[junction]!--;
  }
}

/** Roads from which junctions can be taken out. It has room for `capacity` links, and reuses their numbers. */
function createContraction(junctions: number, capacity: number) {
  const [ins, outs] = [new LinkLists(junctions, capacity), new LinkLists(junctions, capacity)];
  const [tails, heads] = [new Uint32Array(capacity + 1), new Uint32Array(capacity + 1)];
  const [costs, metres] = [new Float32Array(capacity + 1), new Float32Array(capacity + 1)];
  const unused = new Uint32Array(capacity).map((_, link) => capacity - link);
  let unusedCount = capacity;
  /** From the junction that is being given shortcuts. */
  const leastCost = new Float32Array(junctions);

  function add(tail: number, head: number, cost: number, length: number): void {
    const link = unused[--unusedCount]!;
    tails[link] = tail;
    heads[link] = head;
    costs[link] = cost;
    metres[link] = length;
    outs.add(tail, link);
    ins.add(head, link);
  }

  function remove(link: number): void {
    outs.remove(tails[link]!, link);
    ins.remove(heads[link]!, link);
    unused[unusedCount++] = link;
  }

  function noteWaysAround(junction: number, tail: number): void {
    leastCost[tail] = 0;
    for (let first = outs.first[tail]!; first; first = outs.next[first]!) {
      const via = heads[first]!;
      if (via === junction) continue;
      leastCost[via] = Math.min(leastCost[via]!, costs[first]!);
      for (let second = outs.first[via]!; second; second = outs.next[second]!)
        leastCost[heads[second]!] = Math.min(leastCost[heads[second]!]!, costs[first]! + costs[second]!);
    }
  }

  /** Takes a simple enough junction out, and links its neighbours wherever no way of one or two links is as quick. */
  function contract(junction: number, mostPairs: number): void {
    if (ins.length[junction]! * outs.length[junction]! > Math.min(mostPairs, unusedCount)) return;
    for (let into = ins.first[junction]!; into; into = ins.first[junction]!) {
      for (let out = outs.first[junction]!; out; out = outs.next[out]!) leastCost[heads[out]!] = Infinity;
      noteWaysAround(junction, tails[into]!);
      for (let out = outs.first[junction]!; out; out = outs.next[out]!) {
        const cost = costs[into]! + costs[out]!;
        if (leastCost[heads[out]!]! <= cost) continue;
        leastCost[heads[out]!] = cost;
        add(tails[into]!, heads[out]!, cost, metres[into]! + metres[out]!);
      }
      remove(into);
    }
    while (outs.first[junction]) remove(outs.first[junction]);
  }

  return { add, contract, outs, heads, costs, metres };
}

/**
 * The same quickest ways between the `kept` junctions, with shortcuts in place of most other junctions of `area`.
 * It is the first levels of a contraction hierarchy, and repays its making within some dozens of searches.
 */
export async function withShortcuts(
  { starts, exitJunctions, exitMetres, exitCosts }: WeighedExits,
  area: Uint32Array,
  kept: Iterable<number>,
): Promise<WeighedExits> {
  const count = starts.length - 1;
  const [isInside, stays] = [new Uint8Array(count), new Uint8Array(count)];
  for (const junction of area) isInside[junction] = 1;
  for (const junction of kept) stays[junction] = 1;
  const spare = Math.max(...MOST_PAIRS);
  const roads = createContraction(
    count,
    area.reduce((sum, junction) => sum + starts[junction + 1]! - starts[junction]!, spare),
  );
  for (let tail = 0; tail < count; tail++) {
    for (let exit = starts[tail]!; exit < starts[tail + 1]!; exit++) {
      const head = exitJunctions[exit]!;
      if (!isInside[tail]) stays[head] = 1;
      else if (head !== tail) roads.add(tail, head, exitCosts[exit]!, exitMetres[exit]!);
    }
  }

  for (const mostPairs of MOST_PAIRS) {
    for (let done = 0; done < area.length; done += JUNCTIONS_A_TURN) {
      for (const junction of area.subarray(done, done + JUNCTIONS_A_TURN))
        if (!stays[junction]) roads.contract(junction, mostPairs);
      await setImmediate();
    }
  }

  const most = exitCosts.length + spare;
  const cut = {
    starts: new Uint32Array(count + 1),
    exitJunctions: new Uint32Array(most),
    exitMetres: new Float32Array(most),
    exitCosts: new Float32Array(most),
  };
  let written = 0;
  function write(head: number, cost: number, length: number): void {
    cut.exitJunctions[written] = head;
    cut.exitCosts[written] = cost;
    cut.exitMetres[written++] = length;
  }
  for (let tail = 0; tail < count; tail++) {
    for (let link = roads.outs.first[tail]!; link; link = roads.outs.next[link]!)
      write(roads.heads[link]!, roads.costs[link]!, roads.metres[link]!);
    for (let exit = starts[tail]!; !isInside[tail] && exit < starts[tail + 1]!; exit++)
      write(exitJunctions[exit]!, exitCosts[exit]!, exitMetres[exit]!);
    cut.starts[tail + 1] = written;
  }
  return cut;
}
