import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { root } from './shell.mjs';

const source = path.join(root, 'mobile', 'src', 'familyPage');

/** The files of the family's page. It is bundled apart from the app, whose smallest start would be ten times its size. */
export async function bundleFamilyPage(outdir) {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: ['main.ts', 'page.css'].map((name) => path.join(source, name)),
    entryNames: '[name]-[hash]',
    outdir,
    write: false,
    bundle: true,
    minify: true,
    // The map is a chunk of its own.
    splitting: true,
    format: 'esm',
    charset: 'utf8',
    target: 'es2020',
  });
  const named = (prefix) => outputFiles.find((file) => path.basename(file.path).startsWith(prefix));
  const html = fs
    .readFileSync(path.join(source, 'index.html'), 'utf8')
    .replace('<link rel="stylesheet" href="page.css" />', () => `<style>${named('page-').text}</style>`)
    .replace('chunk.js', path.basename(named('chunk-').path))
    .replace('main.ts', path.basename(named('main-').path));
  return [...outputFiles, { path: path.join(outdir, 'index.html'), contents: Buffer.from(html) }].flatMap(
    (file) => [file, { path: `${file.path}.gz`, contents: gzipSync(file.contents) }],
  );
}
