import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { bundleFamilyPage } from './buildFamilyPage.mjs';
import { root } from './shell.mjs';

const source = path.join(root, 'backend', 'src');
const outdir = path.join(root, 'dist');

/** Tests may be running the last build, so a file is replaced whole, and only if it changed. */
function writeIfChanged({ path: file, contents }) {
  if (fs.existsSync(file) && fs.readFileSync(file).equals(contents)) return;
  fs.writeFileSync(`${file}.${process.pid}`, contents, { mode: 0o755 });
  fs.renameSync(`${file}.${process.pid}`, file);
}

/** Writes a build, removes what is left of earlier ones among the names that match `ours`, and gives the new names. */
function replaceBuild(folder, files, ours) {
  fs.mkdirSync(folder, { recursive: true });
  files.forEach(writeIfChanged);
  const built = new Set(files.map((file) => path.basename(file.path)));
  for (const name of fs.readdirSync(folder)) {
    if (ours.test(name) && !built.has(name)) fs.rmSync(path.join(folder, name), { force: true });
  }
  return built;
}

/** Bundles the command, the family's page and every `*.worker.ts` into dist/. Core is bundled in; other packages stay outside. */
export default async function buildServer() {
  const entries = fs
    .readdirSync(source, { recursive: true })
    .filter((file) => /(\.worker|^cli.ambufleet)\.ts$/.test(file));
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: entries.map((file) => ({ in: path.join(source, file), out: path.basename(file, '.ts') })),
    outdir,
    write: false,
    bundle: true,
    // Each command loads only what it uses.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    alias: { '@ambufleet/core': path.join(root, 'packages', 'core', 'src') },
  });
  const built = replaceBuild(outdir, outputFiles, /\.js$/);
  const pageDir = path.join(outdir, 'family');
  replaceBuild(pageDir, await bundleFamilyPage(pageDir), /\.(js|css|gz)$/);
  // Indexing the bundled places takes seconds, which no start should wait for.
  if (built.has('placeIndex.worker.js'))
    execFileSync(process.execPath, [path.join(outdir, 'placeIndex.worker.js')]);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildServer();
