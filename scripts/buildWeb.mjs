import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { announce, expoSettings, root, run } from './shell.mjs';

const output = path.join(root, 'dist', 'web');
const stamp = path.join(root, 'dist', '.web-sources');
const generated = /^(\..*|node_modules|dist|android|ios|.*\.tsbuildinfo|.*\.test\.tsx?|maplibre-gl.*\.mjs)$/;

function* sourceFiles(folder) {
  for (const entry of fs.readdirSync(folder, { withFileTypes: true })) {
    if (generated.test(entry.name)) continue;
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) yield* sourceFiles(file);
    else yield file;
  }
}

function hashOfSources() {
  const hash = createHash('sha256');
  const recipe = ['package-lock.json', 'scripts/serviceWorker.mjs'].map((name) => path.join(root, name));
  const folders = ['mobile', 'packages'].map((name) => [...sourceFiles(path.join(root, name))]);
  for (const file of [...recipe, ...folders.flat().sort()]) {
    hash.update(path.relative(root, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** The server sends these as they are, smaller than it could make them on each request. */
async function compressAhead(folder) {
  const texts = fs.readdirSync(folder, { recursive: true }).filter((name) => /\.(m?js|css|html)$/.test(name));
  const jobs = texts.flatMap((name) =>
    Object.entries({ br: brotliCompress, gz: gzip }).map(async ([suffix, compress]) => {
      const file = path.join(folder, name);
      fs.writeFileSync(`${file}.${suffix}`, await promisify(compress)(fs.readFileSync(file)));
    }),
  );
  await Promise.all(jobs);
}

/** Exports the app for the web into dist/web, unless what is there was made from these same sources. */
export async function buildWeb() {
  const sources = hashOfSources();
  if (fs.existsSync(output) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === sources) return;
  announce('Building the dashboard. This takes a minute or two.');
  const mobile = path.join(root, 'mobile');
  run('npx expo export --platform web --output-dir dist/web', {
    cwd: mobile,
    env: { ...process.env, ...expoSettings },
  });
  fs.rmSync(output, { recursive: true, force: true });
  fs.mkdirSync(path.dirname(output), { recursive: true });
  fs.renameSync(path.join(mobile, 'dist', 'web'), output);
  // Imported here, since it takes longer to load than an up-to-date build takes to check.
  const { writeServiceWorker } = await import('./serviceWorker.mjs');
  await writeServiceWorker(output);
  await compressAhead(output);
  fs.writeFileSync(stamp, sources);
}
