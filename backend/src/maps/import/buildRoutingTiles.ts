import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { createInterface } from 'node:readline';
import { OperatorError } from '../../operatorError';
import { tileBuilder, valhallaConfig } from '../routing/valhalla';

/** Each takes memory of its own, so more would break the forecast of it. */
const THREADS = Math.min(4, availableParallelism());

/** In `build`, each thread would map all the work files into memory by itself, so that stage has one. */
const RUNS = [
  { start: 'initialize', end: 'constructedges', concurrency: THREADS },
  { start: 'build', end: 'build', concurrency: 1 },
  { start: 'enhance', end: 'cleanup', concurrency: THREADS },
];

/** Lines of the builder's log that open its stages, in order. */
const STAGES = [
  'Parsing ways',
  'Parsing relations',
  'Parsing nodes',
  'Creating graph edges',
  'Writing tile manifest',
  'Enhancing local graph',
  'HierarchyBuilder',
  'Creating shortcuts',
  'Validating, signing',
];

async function runBuilder(args: string[], onProgress: (fraction: number) => void): Promise<void> {
  const builder = spawn(tileBuilder, args, { stdio: ['ignore', 'pipe', 'pipe'] });
  process.once('exit', () => builder.kill('SIGKILL'));
  let complaint = '';
  createInterface(builder.stderr).on('line', (line) => (complaint = line.trim() || complaint));
  createInterface(builder.stdout).on('line', (line) => {
    const stage = STAGES.findIndex((opening) => line.includes(opening));
    if (stage >= 0) onProgress(stage / STAGES.length);
  });
  const [code, signal] = (await once(builder, 'close')) as [number | null, string | null];
  if (code !== 0) {
    throw new OperatorError(
      `The roads in this file could not be prepared for routing (${complaint || signal || code}).`,
    );
  }
}

export async function buildRoutingTiles(
  file: string,
  tileDir: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const config = JSON.stringify(valhallaConfig(tileDir, 'std_out'));
  for (const run of RUNS) {
    const options = Object.entries(run).map(([name, value]) => `--${name}=${value}`);
    await runBuilder(['--inline-config', config, ...options, file], onProgress);
  }
}
