import path from 'node:path';
import { generateSW } from 'workbox-build';

/** What only the desk opens, and weighs more than all the rest. */
const MAP_CODE = ['**/engine-*.js', '**/LiveMapScreen-*.js'];

/**
 * Writes `sw.js` into a web build, so that a driver's app starts with no network. It keeps the build's own files and
 * nothing else: with no rule for other addresses, it never sees an answer of the API.
 */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['{index.html,favicon.ico,manifest.json}', '{_expo,assets,icons}/**/*.{js,css,png,wav}'],
    globIgnores: MAP_CODE,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: 'index.html',
    // A new version waits until the driver takes it or closes the app, so an open page keeps all of its own files.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: path.join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
