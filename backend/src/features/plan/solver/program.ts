import type { Highs, Model } from 'highs';

export type Entries = [row: number, value: number][];

const PRIMAL_SIMPLEX = 4;

function packed(lines: Entries[]) {
  const starts = new Int32Array(lines.length + 1);
  lines.forEach((line, index) => (starts[index + 1] = starts[index]! + line.length));
  const [indices, values] = [new Int32Array(starts.at(-1)!), new Float64Array(starts.at(-1)!)];
  let at = 0;
  for (const line of lines) for (const entry of line) [indices[at], values[at++]] = entry;
  return { starts, indices, values };
}

/** A linear program in HiGHS that grows between solves. Every column is at least 0. */
export class Program {
  /** The last solution, or the guess that a row or column was added with. */
  values: number[] = [];
  duals: number[] = [];
  readonly columns: { cost: number; entries: Entries }[] = [];
  private readonly rows: { lower: number; upper: number }[] = [];
  private readonly model: Model;

  constructor(private readonly highs: Highs) {
    this.model = highs.createModel();
    this.model.options.set({ output_flag: false });
  }

  addRow(lower: number, upper: number, dual = 0): number {
    this.duals.push(dual);
    return this.rows.push({ lower, upper }) - 1;
  }

  addColumn(cost: number, entries: Entries, value = 0): number {
    this.values.push(value);
    return this.columns.push({ cost, entries }) - 1;
  }

  setLeast(row: number, least: number): void {
    this.flush();
    this.model.changeRowBounds(row, least, Infinity);
  }

  reducedCost(column: number): number {
    const { cost, entries } = this.columns[column]!;
    return entries.reduce((left, [row, value]) => left - value * this.duals[row]!, cost);
  }

  private flush(): void {
    const { numRows, numCols } = this.model.getDimensions();
    const [rows, columns] = [this.rows.slice(numRows), this.columns.slice(numCols)];
    this.model.addRows({
      lower: Float64Array.from(rows, ({ lower }) => lower),
      upper: Float64Array.from(rows, ({ upper }) => upper),
      matrix: { format: 'csr', numRows: rows.length, numCols, ...packed(rows.map(() => [])) },
    });
    this.model.addCols({
      cost: Float64Array.from(columns, ({ cost }) => cost),
      lower: new Float64Array(columns.length),
      upper: new Float64Array(columns.length).fill(Infinity),
      matrix: {
        format: 'csc',
        numRows: this.rows.length,
        numCols: columns.length,
        ...packed(columns.map(({ entries }) => entries)),
      },
    });
  }

  private run(options: Record<string, string | number>): void {
    this.model.options.set(options);
    this.model.run();
    const { colValue, rowDual } = this.model.getSolution();
    [this.values, this.duals] = [Array.from(colValue), Array.from(rowDual)];
  }

  /** By the primal simplex method, since new columns leave the last basis feasible. */
  solveExactly(): void {
    this.flush();
    this.run({ solver: 'simplex', simplex_strategy: PRIMAL_SIMPLEX, dual_feasibility_tolerance: 1e-5 });
  }

  /** Some steps of a first-order method from the last solution. On thousands of rows, simplex takes minutes. */
  solveRoughly(steps: number): void {
    this.flush();
    const { values, duals } = this;
    this.model.setSolution({
      colValue: values,
      rowDual: duals,
      colDual: values.map(() => 0),
      rowValue: duals.map(() => 0),
    });
    this.run({ solver: 'pdlp', presolve: 'off', kkt_tolerance: 1e-6, pdlp_iteration_limit: steps });
  }

  /** In whole numbers: the best solution, or the best found in the time. */
  solveWhole(seconds: number): void {
    this.flush();
    const { variableType, solutionStatus } = this.highs.constants;
    const whole = this.columns.map(() => variableType.integer);
    this.model.changeColsIntegrality({ kind: 'range', from: 0, to: whole.length - 1 }, whole);
    this.run({ time_limit: seconds, mip_rel_gap: 0 });
    if (this.model.info.get('primal_solution_status') !== solutionStatus.feasible)
      throw new Error('HiGHS found no plan.');
  }

  close(): void {
    this.model.dispose();
  }
}
