import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const source = path.join(root, 'backend', 'src');

/** Bundles the command and every `*.worker.ts` into dist/. Core is bundled in; other packages stay outside. */
export default async function buildServer() {
  const entries = readdirSync(source, { recursive: true }).filter((file) =>
    /(\.worker|^cli.ambufleet)\.ts$/.test(file),
  );
  await build({
    entryPoints: entries.map((file) => ({ in: path.join(source, file), out: path.basename(file, '.ts') })),
    outdir: path.join(root, 'dist'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    alias: { '@ambufleet/core': path.join(root, 'packages', 'core', 'src') },
  });
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildServer();
