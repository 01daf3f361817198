// `node scripts/ensure.mjs [server] [web] [browser]` installs the packages, then whichever of these is missing or stale.
import { ensureBrowser } from './browser.mjs';
import { buildWeb } from './buildWeb.mjs';
import { ensureDependencies } from './dependencies.mjs';

const parts = {
  server: async () => (await import('./buildServer.mjs')).default(),
  web: buildWeb,
  browser: ensureBrowser,
};

ensureDependencies();
for (const name of process.argv.slice(2)) await parts[name]();
