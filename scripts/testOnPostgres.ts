// Runs Vitest with a throwaway PostgreSQL server in place of the embedded database.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../backend/src/testing/postgresServer';

const postgres = await startPostgres();
// Ctrl-C reaches Vitest too, and the server must still be removed.
process.on('SIGINT', () => {});
const { status } = spawnSync('npx', ['vitest', 'run', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, AMBUFLEET_TEST_POSTGRES: postgres.url },
});
await postgres.remove();
process.exit(status ?? 1);
