import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, symlink } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { OperatorError } from '../../operatorError';
import { tileBuilder, valhallaConfig } from '../routing/valhalla';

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

export async function buildRoutingTiles(
  file: string,
  tileDir: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const config = JSON.stringify(valhallaConfig(tileDir, 'std_out'));
  // The builder tells the format from the file's name.
  const input = `${tileDir}.osm.pbf`;
  await symlink(file, input);
  const builder = spawn(tileBuilder, ['--inline-config', config, input], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  process.once('exit', () => builder.kill('SIGKILL'));
  let complaint = '';
  createInterface(builder.stderr).on('line', (line) => (complaint = line.trim() || complaint));
  createInterface(builder.stdout).on('line', (line) => {
    const stage = STAGES.findIndex((opening) => line.includes(opening));
    if (stage >= 0) onProgress(stage / STAGES.length);
  });
  const [code, signal] = (await once(builder, 'close')) as [number | null, string | null];
  await rm(input);
  if (code !== 0) {
    throw new OperatorError(
      `The roads in this file could not be prepared for routing (${complaint || signal || code}).`,
    );
  }
}
