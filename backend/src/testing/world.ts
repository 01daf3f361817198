import { randomBytes } from 'node:crypto';
import { globalAgent } from 'node:http';
import { toMillis, type Moment } from '@ambufleet/core/time';
import { and, eq, isNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import { users } from '../db/schema/users';
import type { Database } from '../db/types';
import type { Context, Services } from '../http/host';
import { found } from '../http/refusals';
import { openSession } from '../http/sessions';
import { openMaps } from '../maps/maps';
import { openPlaces } from '../maps/places/places';
import { buildServer, type Server, type ServerOptions } from '../server';
import { MESSAGES } from '../sms/messages';
import { connect, type Client, type Member } from './client';
import { makeTempDir, openTestDatabase, removeDir } from './database';

export interface TestClock extends Clock {
  advance(milliseconds: number): void;
  set(moment: Moment): void;
}

export interface WorldOptions extends ServerOptions {
  /** Holds the clock still at this time. Without it, the clock runs with real time. */
  frozenAt?: Moment;
  /** Fills the data folder before the server starts, with a map for example. */
  prepareDataDir?: (dataDir: string) => Promise<unknown>;
  /** Closed with the world. A fresh test database unless given. */
  database?: Database;
  sms?: Services['sms'];
}

/** A real server on a loopback port, with a real database and router. */
export interface World {
  url: string;
  app: FastifyInstance;
  context: Context;
  clock: TestClock;
  outbox: { to: string; text: string }[];
  logLines: string[];
  anonymous: Client;
  /** A session for `+91…`, without the code. */
  signIn(phone: string): Promise<Member>;
  /** Runs every periodic job once. */
  runJobs(): Promise<void>;
  /** A new server on the same port and database: whatever was only in memory is gone. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

function createClock(frozenAt: Moment | undefined): TestClock {
  const base = frozenAt === undefined ? Date.now : () => toMillis(frozenAt);
  let offset = 0;
  return {
    now: () => base() + offset,
    advance: (milliseconds) => void (offset += milliseconds),
    set: (moment) => void (offset = toMillis(moment) - base()),
  };
}

export async function startWorld(options: WorldOptions = {}): Promise<World> {
  const dataDir = await makeTempDir();
  await options.prepareDataDir?.(dataDir);
  const database = options.database ?? (await openTestDatabase());
  const maps = await openMaps({ dataDir });
  const places = await openPlaces(maps);
  const clock = createClock(options.frozenAt);
  const outbox: World['outbox'] = [];
  const logLines: string[] = [];
  const sms = options.sms ?? {
    kind: 'sms',
    wording: (kind) => MESSAGES[kind].wording,
    async deliver(_kind, { to, text }) {
      outbox.push({ to, text });
      return { sent: true, detail: 'The gateway answered 200.' };
    },
  };
  const services = { database, clock, secret: randomBytes(32), dataDir, maps, places, sms };
  const logStream = {
    write(line: string): void {
      logLines.push(line);
      if (line.includes('went wrong')) process.stderr.write(line);
    },
  };

  async function listen(port: number): Promise<Server & { url: string }> {
    const built = await buildServer(services, { logStream, ...options });
    return { ...built, url: await built.app.listen({ host: '127.0.0.1', port }) };
  }
  let server = await listen(0);
  const { url } = server;

  async function stop(): Promise<void> {
    const closing = server.app.close();
    server.app.server.closeAllConnections();
    await closing;
    // A kept-alive socket to the old server would fail the first call to the next.
    const kept = Object.values(globalAgent.freeSockets).flat();
    for (const socket of kept) if (socket?.remotePort === Number(new URL(url).port)) socket.destroy();
  }

  return {
    url,
    clock,
    outbox,
    logLines,
    anonymous: connect(url),
    get app() {
      return server.app;
    },
    get context() {
      return server.context;
    },
    async signIn(phone) {
      const rows = await database.db
        .select()
        .from(users)
        .where(and(eq(users.phone, phone), isNull(users.archivedAt)));
      const user = found(rows, 'user');
      const token = await openSession(database.db, user.id, clock.now());
      return { ...connect(url, token), user, token };
    },
    runJobs: () => server.runJobs(),
    async restart() {
      await stop();
      server = await listen(Number(new URL(url).port));
    },
    async close() {
      await stop();
      await places.close();
      await maps.close();
      await database.close();
      await removeDir(dataDir);
    },
  };
}
