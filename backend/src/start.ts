import type { AddressInfo } from 'node:net';
import { MINUTE, SECOND } from '@ambufleet/core/time';
import type { FastifyInstance } from 'fastify';
import { removeAbandonedCopy } from './backup/leftovers';
import { type Clock, systemClock } from './clock';
import { makePrivateFolder, openDatabase, type Storage } from './db/open';
import { announceMap, joinServers } from './db/runningServers';
import { rememberDatabase } from './db/whereabouts';
import type { Services } from './http/host';
import { OperatorError } from './operatorError';
import { settleSecret } from './secret';
import type { Server, ServerOptions } from './server';

/** How long requests under way may take to finish when the server stops. */
const GRACE_MS = 10 * SECOND;

export interface StartOptions extends Storage, ServerOptions {
  host: string;
  port: number;
  /** Phones, as typed, that may set up an organisation. */
  owners?: string[];
  /** Called when there is no admin, for more owners. */
  whenNoAdmin?: () => Promise<string[]>;
  replaceSecret?: boolean;
  clock?: Clock;
  sms?: Services['sms'];
}

export interface Running {
  url: string;
  server: Server;
  close(): Promise<void>;
}

/** After a restart every phone connects at once. Past Node's own queue of 511, the system drops or resets them. */
const WAITING_CONNECTIONS = 8192;

async function listen(app: FastifyInstance, host: string, port: number): Promise<string> {
  await app.listen({ host, port, backlog: WAITING_CONNECTIONS }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    const reasons: Record<string, string> = {
      EADDRINUSE: `Port ${port} is in use. Stop what is using it, or choose another with --port.`,
      EACCES: `This user may not listen on port ${port}. Choose another with --port.`,
    };
    throw new OperatorError(
      reasons[error.code ?? ''] ?? `Cannot listen on ${host}: it is not an address of this machine.`,
    );
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

async function stopListening(app: FastifyInstance): Promise<void> {
  const impatience = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close().finally(() => clearTimeout(impatience));
}

/** Opens everything that a server needs, and listens. A start that fails closes what it had opened. */
export async function startAmbufleet(options: StartOptions): Promise<Running> {
  const { dataDir, clock = systemClock } = options;
  const closers: (() => Promise<void>)[] = [];
  async function close() {
    while (closers.length > 0) await closers.pop()?.();
  }

  try {
    await makePrivateFolder(dataDir);
    // The rest of the code loads while the embedded database starts in its own thread.
    const [
      database,
      { buildServer },
      { hasAdmin, nameOwners, nameOwnersOnce },
      { smsFromEnvironment },
      { openMaps },
      { openPlaces },
    ] = await Promise.all([
      openDatabase(options),
      import('./server'),
      import('./features/auth/owners'),
      import('./sms/sms'),
      import('./maps/maps'),
      import('./maps/places/places'),
    ]);
    closers.push(() => database.close());
    const { db } = database;
    const sms = options.sms ?? smsFromEnvironment();
    const secret = await settleSecret(db, dataDir, options.replaceSecret);
    if (database.kind === 'postgres') await rememberDatabase(db, options);
    for (const warning of await nameOwnersOnce(db, secret, options.owners ?? [], clock.now()))
      console.warn(warning);
    if (options.whenNoAdmin && !(await hasAdmin(db)))
      await nameOwners(db, await options.whenNoAdmin(), clock.now());

    const maps = await openMaps({ dataDir });
    closers.push(() => maps.close());
    const mapId = () => maps.current()?.id ?? null;
    if (database.kind === 'postgres') await joinServers(db, mapId());
    const places = await openPlaces(maps);
    closers.push(() => places.close());

    const server = await buildServer({ database, clock, secret, dataDir, maps, places, sms }, options);
    closers.push(() => stopListening(server.app));
    if (database.kind === 'postgres') {
      maps.onChange(
        () => void announceMap(db, mapId()).catch((err: unknown) => server.app.log.error({ err })),
      );
    }
    const tidy = () => removeAbandonedCopy(dataDir).catch((err: unknown) => server.app.log.error({ err }));
    const tidying = setInterval(tidy, MINUTE).unref();
    closers.push(async () => clearInterval(tidying));
    await tidy();
    return { url: await listen(server.app, options.host, options.port), server, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Closes on Ctrl-C, or when a service manager asks, and then ends the process. */
export function stopOnSignal(close: () => Promise<void>): void {
  // Under npm, one Ctrl-C arrives twice.
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= close().then(() => process.exit(0))));
  }
}
