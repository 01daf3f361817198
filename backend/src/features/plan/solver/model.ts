import type { Highs } from 'highs';
import { tollOf, type Costs } from './costs';
import { linkKm, type Gap, type Network, type Pool } from './network';
import { Program, type Entries } from './program';
import type { Watch } from './watches';

/** A way into a run for a pool's vehicles: at the start of a gap, or after another run. */
export interface Arc {
  pool: Pool;
  from: Gap | number;
  to: number;
  flow: number;
}

export interface Chain {
  pool: Pool;
  gap: Gap;
  runs: number[];
}

export interface Prices {
  /** What serving each run earns. */
  runs: number[];
  /** What filling each gap costs, and what its present chain earns over that. */
  gaps: number[];
  rents: number[];
  /** The part of the Lagrangian bound that does not depend on chains. */
  total: number;
}

/** An earlier model's duals, to start from. */
export interface Guess {
  runs: number[];
  nodes: Map<Pool, Map<number, number>>;
}

type Count = 'vehicles' | 'leftOver';

interface Options {
  guess?: Guess;
  /** Whether all of a watch's runs may be left over, to free its vehicles. By default they may. */
  mayWaive?: (watch: Watch) => boolean;
}

const ones = (rows: number[]): Entries => rows.map((row) => [row, 1]);

/**
 * The day as a flow of vehicles through runs, one flow for each pool. It holds only the arcs that it has been given.
 *
 * Rows: each run is served once or left over; each gap is filled at most once; the counts of vehicles and of runs left
 * over; two for each watch; and, for each run of a pool, what goes out came in.
 */
export class FlowModel {
  readonly program: Program;
  private readonly runRows = new Map<number, number>();
  private readonly gapRows: number[];
  private readonly countRows: Record<Count, number>;
  private readonly least = { vehicles: 0, leftOver: 0 };
  private readonly watchRows: { used: number; leftOver: number; spare: number }[];
  private readonly nodeRows: Map<Pool, Map<number, number>>;
  /** By the row that an arc leaves, then by the run that it enters. */
  private readonly arcColumns = new Map<number, Map<number, Omit<Arc, 'flow'> & { column: number }>>();
  private readonly otherColumns: { column: number; most: number }[] = [];

  constructor(
    highs: Highs,
    readonly network: Network,
    readonly costs: Costs,
    private readonly options: Options = {},
  ) {
    const { blocks, gaps, pools, watches } = network;
    const program = (this.program = new Program(highs));
    const addOther = (cost: number, entries: Entries, most = 1) =>
      this.otherColumns.push({ column: program.addColumn(cost, entries), most });
    this.nodeRows = new Map(pools.map((pool) => [pool, new Map()]));
    this.gapRows = gaps.map(() => program.addRow(-Infinity, 1));
    this.countRows = { vehicles: program.addRow(0, Infinity), leftOver: program.addRow(0, Infinity) };
    this.watchRows = watches.map((watch) => {
      const { laneIds, keep, runs } = watch;
      const spare = laneIds.size - keep;
      const [used, leftOver] = [program.addRow(-Infinity, spare), program.addRow(0, Infinity)];
      if (options.mayWaive?.(watch) ?? true)
        addOther(0, [
          [used, -keep],
          [leftOver, -runs.size],
        ]);
      return { used, leftOver, spare };
    });
    blocks.forEach(({ length }, run) => {
      if (length === 0) return;
      const row = program.addRow(1, 1, options.guess?.runs[run]);
      this.runRows.set(run, row);
      const watched = this.watchRows.filter((_, watch) => watches[watch]!.runs.has(run));
      addOther(length * costs.leftOver, [
        ...ones([row, ...watched.map(({ leftOver }) => leftOver)]),
        [this.countRows.leftOver, length],
      ]);
    });
    // Vehicles that are paid for and not used, so that a least count can always be met.
    addOther(costs.vehicle, ones([this.countRows.vehicles]), gaps.length);
  }

  /** The cost of filling a gap, and the rows besides its own that count it. */
  private filling({ isIdle, laneId }: Gap): { cost: number; rows: number[] } {
    if (!isIdle) return { cost: 0, rows: [] };
    const watched = this.watchRows.filter((_, watch) => this.network.watches[watch]!.laneIds.has(laneId));
    return { cost: this.costs.vehicle, rows: [this.countRows.vehicles, ...watched.map(({ used }) => used)] };
  }

  private nodeRow(pool: Pool, run: number): number {
    const rows = this.nodeRows.get(pool)!;
    if (!rows.has(run)) {
      const exitKm = pool.exitKm[run]!;
      const row = this.program.addRow(
        0,
        exitKm === 0 ? Infinity : 0,
        this.options.guess?.nodes.get(pool)!.get(run),
      );
      if (exitKm !== 0 && exitKm < Infinity) this.program.addColumn(exitKm, [[row, -1]]);
      rows.set(run, row);
    }
    return rows.get(run)!;
  }

  addArc({ pool, from, to, flow }: Arc): void {
    const isLink = typeof from === 'number';
    const leaves = isLink ? this.nodeRow(pool, from) : this.gapRows[from.index]!;
    if (!this.arcColumns.has(leaves)) this.arcColumns.set(leaves, new Map());
    const siblings = this.arcColumns.get(leaves)!;
    if (siblings.has(to)) return;
    const km = isLink ? linkKm(this.network, pool, from, to) : from.entryKm[to]!;
    const { cost, rows } = isLink ? { cost: 0, rows: [] } : this.filling(from);
    const entries: Entries = [
      [leaves, isLink ? -1 : 1],
      ...ones([...rows, this.runRows.get(to)!, this.nodeRow(pool, to)]),
    ];
    const column = this.program.addColumn(cost + km + tollOf(this.costs, pool, to), entries, flow);
    siblings.set(to, { pool, from, to, column });
  }

  /** Whether any of it was new. */
  addChains(chains: readonly Chain[]): boolean {
    const before = this.program.columns.length;
    for (const { pool, gap, runs } of chains)
      runs.forEach((to, at) => this.addArc({ pool, from: runs[at - 1] ?? gap, to, flow: 0 }));
    return this.program.columns.length > before;
  }

  requireAtLeast(count: Count, least: number): void {
    this.least[count] = least;
    this.program.setLeast(this.countRows[count], least);
  }

  /** With their flow in the last solution, and how much dearer each is than the best way. */
  arcs(): (Arc & { excess: number })[] {
    const { program } = this;
    return [...this.arcColumns.values()].flatMap((siblings) =>
      Array.from(siblings.values(), ({ pool, from, to, column }) => ({
        pool,
        from,
        to,
        flow: program.values[column]!,
        excess: program.reducedCost(column),
      })),
    );
  }

  totals(): Record<Count | 'cost', number> {
    const { columns, values } = this.program;
    const totals = { cost: 0, vehicles: 0, leftOver: 0 };
    columns.forEach(({ cost, entries }, column) => {
      totals.cost += cost * values[column]!;
      for (const [row, weight] of entries) {
        if (row === this.countRows.vehicles) totals.vehicles += weight * values[column]!;
        if (row === this.countRows.leftOver) totals.leftOver += weight * values[column]!;
      }
    });
    return totals;
  }

  prices(): Prices {
    const { program, network, countRows, watchRows, least } = this;
    const { duals } = program;
    // A rough solve may leave a dual just on the wrong side of zero, where it would prove nothing.
    for (const { used } of watchRows) duals[used] = Math.min(0, duals[used]!);
    for (const row of [countRows.vehicles, countRows.leftOver, ...watchRows.map(({ leftOver }) => leftOver)])
      duals[row] = Math.max(0, duals[row]!);
    const runs = network.blocks.map((block, run) => (block.length > 0 ? duals[this.runRows.get(run)!]! : 0));
    const terms = [
      ...runs,
      least.vehicles * duals[countRows.vehicles]! + least.leftOver * duals[countRows.leftOver]!,
      ...watchRows.map(({ used, spare }) => spare * duals[used]!),
      ...this.otherColumns.map(({ column, most }) => most * Math.min(0, program.reducedCost(column))),
    ];
    return {
      runs,
      gaps: network.gaps.map((gap) => {
        const { cost, rows } = this.filling(gap);
        return rows.reduce((left, row) => left - duals[row]!, cost);
      }),
      rents: this.gapRows.map((row) => -duals[row]!),
      total: terms.reduce((sum, term) => sum + term),
    };
  }

  guess(): Guess {
    const dualsOf = (rows: Map<number, number>) =>
      new Map([...rows].map(([run, row]) => [run, this.program.duals[row]!]));
    return {
      runs: this.prices().runs,
      nodes: new Map([...this.nodeRows].map(([pool, rows]) => [pool, dualsOf(rows)])),
    };
  }
}
