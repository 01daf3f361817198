import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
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
  const folders = ['mobile', 'packages'].map((name) => [...sourceFiles(path.join(root, name))]);
  for (const file of [path.join(root, 'package-lock.json'), ...folders.flat().sort()]) {
    hash.update(path.relative(root, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the app for the web into dist/web, unless what is there was made from these same sources. */
export function buildWeb() {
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
  fs.writeFileSync(stamp, sources);
}
