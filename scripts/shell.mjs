// The scripts run in a fresh clone, before anything is installed, so they use only what Node has.
import { spawn, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Expo's tools must not wait on the network or report to it. */
export const expoSettings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** A global install from git hands its own settings down, which would point npm and npx away from this folder. */
function withoutInstallSettings(env) {
  const handedDown = /^npm_config_(global|location|prefix|install_links|dry_run|force)$/i;
  return Object.fromEntries(Object.entries(env).filter(([name]) => !handedDown.test(name)));
}

export function announce(step) {
  console.error(`\n> ${step}`);
}

/** Runs a command line of ours to its end, and says whether it succeeded. */
export function attempt(command, { cwd = root, env = process.env } = {}) {
  // Progress goes to standard error, since scripts read the file's name from the output of `npm pack`.
  return (
    spawnSync(command, { cwd, env: withoutInstallSettings(env), shell: true, stdio: ['inherit', 2, 2] })
      .status === 0
  );
}

export function run(command, options) {
  if (attempt(command, options)) return;
  console.error(`"${command}" failed.`);
  process.exit(1);
}

export function start(command, options = {}) {
  return spawn(command, { cwd: root, shell: true, stdio: 'inherit', ...options });
}
