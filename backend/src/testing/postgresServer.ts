import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { makeTempDir, removeDir } from './database';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, or undefined where they are not installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : [];
  return [
    ...debian.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ].find((folder) => existsSync(path.join(folder, 'initdb')));
}

export async function freePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedAccount(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export interface PostgresServer {
  url: string;
  /** Stops it at once, as a crash would. */
  crash(): Promise<void>;
  start(): Promise<void>;
  remove(): Promise<void>;
}

/** A throwaway PostgreSQL server of our own, on loopback. */
export async function startPostgres(): Promise<PostgresServer> {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL's initdb was not found. Install PostgreSQL 15 or later.");
  const folder = await makeTempDir();
  const account = unprivilegedAccount();
  if (account) chownSync(folder, account.uid, account.gid);
  const cluster = path.join(folder, 'cluster');
  const run = async (program: string, ...args: string[]) => {
    await promisify(execFile)(path.join(programs, program), ['-D', cluster, ...args], {
      ...account,
      cwd: folder,
    });
  };

  const port = await freePort();
  // A time zone other than UTC shows up any query that leans on the server's.
  const settings = [
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    `port=${port}`,
    'max_connections=300',
    'timezone=America/New_York',
  ];
  const options = settings.map((setting) => `-c ${setting}`).join(' ');
  const start = () => run('pg_ctl', 'start', '--wait', '--log', path.join(folder, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '--mode', 'immediate');
  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      if (existsSync(path.join(cluster, 'postmaster.pid'))) await crash();
      await removeDir(folder);
    },
  };
}
