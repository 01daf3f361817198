import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { authApi } from '@ambufleet/core/api/auth';
import { organisationApi } from '@ambufleet/core/api/organisation';
import { packageRoot } from '../paths';
import { connect, type Member } from './client';
import { makeTempDir, removeDir, seedEmbeddedDatabase } from './database';
import { inheritedFlags } from './nodeFlags';

export const OWNER_PHONE = '+919800000001';

const builtCommand = path.join(packageRoot, 'dist', 'ambufleet.js');

/** A developer's own settings must never point a test at their real database or SMS gateway. */
function environment(overrides: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) => !/^(DATABASE_URL$|AMBUFLEET_)/.test(name));
  return { ...Object.fromEntries(inherited), ...overrides };
}

export interface CommandOptions {
  env?: NodeJS.ProcessEnv;
  /** An installed copy's entry file, in place of this checkout's build. */
  command?: string;
}

/** Runs `ambufleet ...args` to its end. */
export function runCommand(
  args: string[],
  { env, command = builtCommand }: CommandOptions = {},
): Promise<{ status: number; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [...inheritedFlags, command, ...args],
      { env: environment(env) },
      (_, stdout, stderr) => resolve({ status: child.exitCode ?? 1, stdout, stderr }),
    );
  });
}

export interface RunningCommand {
  child: ChildProcess;
  /** Standard output and error so far. */
  output(): string;
  /** The first match in the output from `from` on. Rejects if the process ends first. */
  waitFor(pattern: RegExp, from?: number): Promise<RegExpExecArray>;
  /** Signals the process and waits for it to end. */
  end(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts `ambufleet ...args` and leaves it running. */
export function startCommand(
  args: string[],
  { env, command = builtCommand }: CommandOptions = {},
): RunningCommand {
  const child = spawn(process.execPath, [...inheritedFlags, command, ...args], {
    env: environment(env),
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const endWithUs = () => child.kill();
  process.once('exit', endWithUs);
  const exited = once(child, 'exit').then(() => process.off('exit', endWithUs));
  let output = '';
  let closed = false;
  const waiters = new Set<() => void>();
  child.on('close', () => {
    closed = true;
    waiters.forEach((look) => look());
  });
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      waiters.forEach((look) => look());
    });
  }
  return {
    child,
    output: () => output,
    waitFor: (pattern, from = 0) =>
      new Promise((resolve, reject) => {
        function look() {
          const match = pattern.exec(output.slice(from));
          if (!match && !closed) return;
          waiters.delete(look);
          if (match) resolve(match);
          else reject(new Error(`ambufleet ${args[0]} ended:\n${output}`));
        }
        waiters.add(look);
        look();
      }),
    async end(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

export interface ServerOptions extends CommandOptions {
  /** Kept after `stop`. Without it the server gets a throwaway folder. */
  dataDir?: string;
  databaseUrl?: string;
  /** An .osm.pbf file to import first. */
  map?: string;
  port?: number;
}

export interface ServerProcess extends RunningCommand {
  url: string;
  dataDir: string;
  /** Signs in with the code that the server prints on its console. */
  signIn(phone: string): Promise<Member>;
  /** Ends the server, and deletes a throwaway folder. */
  stop(): Promise<void>;
}

/** A real `ambufleet serve` process on loopback, with OWNER_PHONE as its owner. */
export async function startServer(options: ServerOptions = {}): Promise<ServerProcess> {
  const dataDir = options.dataDir ?? (await makeTempDir());
  if (!options.dataDir && !options.databaseUrl) await seedEmbeddedDatabase(dataDir);
  const settings = { command: options.command, env: { DATABASE_URL: options.databaseUrl, ...options.env } };
  if (options.map) {
    const { status, stderr } = await runCommand(['map', 'import', options.map, '--data', dataDir], settings);
    if (status !== 0) throw new Error(stderr);
  }
  const running = startCommand(
    ['serve', '--data', dataDir, '--port', String(options.port ?? 0), '--owner', OWNER_PHONE],
    settings,
  );
  const url = (await running.waitFor(/running at (http:\/\/[\d.]+:\d+)\D/))[1]!;
  return {
    ...running,
    url,
    dataDir,
    async signIn(phone) {
      const { api } = connect(url);
      const from = running.output().length;
      await api(authApi.requestCode, { body: { phone } });
      const [, code] = await running.waitFor(
        new RegExp(`^(?=.*${phone.slice(-5)}).*?\\b(\\d{6})\\b.*\\n`, 'm'),
        from,
      );
      const { token, user } = await api(authApi.verifyCode, { body: { phone, code: code! } });
      return { ...connect(url, token), token, user };
    },
    async stop() {
      await running.end();
      if (!options.dataDir) await removeDir(dataDir);
    },
  };
}

/** Signs the owner in and sets their organisation up. */
export async function setUpOwner(
  server: ServerProcess,
  city = 'Jaipur',
): Promise<Member & { orgId: string }> {
  const owner = await server.signIn(OWNER_PHONE);
  const { id } = await owner.api(organisationApi.setUp, { body: { name: 'Trial Ambulances', city } });
  return { ...owner, orgId: id };
}
