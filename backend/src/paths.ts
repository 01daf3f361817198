import { createRequire } from 'node:module';
import path from 'node:path';

const requireHere = createRequire(import.meta.url);

/** The same from the source, from the bundle and from an installed copy. */
export const packageRoot = path.dirname(requireHere.resolve('ambufleet/package.json'));
export const { version } = requireHere('ambufleet/package.json') as { version: string };
export const webBuildDir = path.join(packageRoot, 'dist', 'web');
export const familyPageDir = path.join(packageRoot, 'dist', 'family');

/** The build bundles every `NAME.worker.ts` to this file, for a worker thread or a child process. */
export function workerFile(name: string): string {
  return path.join(packageRoot, 'dist', `${name}.worker.js`);
}
