import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type ApiClient, ApiError } from '@ambufleet/core/api/client';
import { gpsApi } from '@ambufleet/core/api/gps';
import { type Vehicle, vehiclesApi } from '@ambufleet/core/api/vehicles';
import { MINUTE } from '@ambufleet/core/time';
import { onTestFinished } from 'vitest';
import { systemClock } from '../backend/src/clock';
import type { Town } from '../backend/src/demo/town/town';
import { connect, type Member } from '../backend/src/testing/client';
import { makeTempDir, removeDir, seedEmbeddedDatabase } from '../backend/src/testing/database';
import { installTown } from '../backend/src/testing/maps';
import { nextPhone, type Operator, setUpOperator } from '../backend/src/testing/operator';
import { type PostgresServer, startPostgres } from '../backend/src/testing/postgresServer';
import {
  OWNER_PHONE,
  type ServerOptions,
  type ServerProcess,
  startServer,
} from '../backend/src/testing/serverProcess';

export const DATABASES = ['embedded', 'postgres'] as const;

const PATIENCE_MS = 2 * MINUTE;

/** An operator in the invented town, on real server processes. Everything is removed when the test ends. */
export class Site {
  readonly servers: ServerProcess[] = [];
  /** The code of each refusal that a call met and outlasted. `offline` is no answer at all. */
  readonly outages: string[] = [];
  operator!: Operator;
  gpsKey!: string;
  private turn = 0;

  private constructor(
    readonly options: ServerOptions & { dataDir: string },
    readonly town: Town,
    readonly postgres?: PostgresServer,
  ) {}

  static async open(database: (typeof DATABASES)[number], options: ServerOptions = {}): Promise<Site> {
    const dataDir = options.dataDir ?? (await makeTempDir());
    const postgres = database === 'postgres' ? await startPostgres() : undefined;
    if (!postgres) await seedEmbeddedDatabase(dataDir);
    const site = new Site(
      { ...options, dataDir, databaseUrl: postgres?.url },
      await installTown(dataDir),
      postgres,
    );
    onTestFinished(async () => {
      await site.stopServers('SIGKILL');
      await postgres?.remove();
      await removeDir(dataDir);
    });

    await site.addServer();
    const signIn = (phone: string) => site.signIn(phone);
    site.operator = await setUpOperator(
      await signIn(OWNER_PHONE),
      { signIn, clock: systemClock },
      site.town.name,
    );
    site.gpsKey = (await site.desk(gpsApi.createKey, { body: { name: 'Trackers' } })).key;
    return site;
  }

  get server(): ServerProcess {
    return this.servers[0]!;
  }

  async addServer(overrides: ServerOptions = {}): Promise<ServerProcess> {
    const server = await startServer({ ...this.options, ...overrides });
    this.servers.push(server);
    return server;
  }

  async stopServers(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    await Promise.all(this.servers.map((server) => server.end(signal)));
    this.servers.length = 0;
  }

  /** Calls the servers in turn, and like the app repeats a call under one idempotency key until an outage ends. */
  as(token: string): ApiClient {
    return async (endpoint, ...[input]) => {
      const keyed = [{ idempotencyKey: randomUUID(), ...input }] as never;
      for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(100)) {
        const server = this.servers[this.turn++ % this.servers.length];
        try {
          if (server) return await connect(server.url, token).api(endpoint, ...keyed);
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          if (![0, 503].includes(error.status)) {
            throw new Error(
              `${endpoint.method} ${endpoint.path}: ${error.status} ${error.message}\n${this.loggedErrors()}`,
              { cause: error },
            );
          }
          this.outages.push(error.problem.code);
        }
      }
      throw new Error(
        `${endpoint.path} never recovered from ${this.outages.at(-1)}:\n${this.loggedErrors()}`,
      );
    };
  }

  /** The last few. */
  loggedErrors(): string {
    const lines = this.servers.flatMap((server) => server.output().split('\n'));
    return lines
      .filter((line) => /"level":[56]0|Error/.test(line))
      .slice(-10)
      .join('\n');
  }

  get desk(): ApiClient {
    return this.as(this.operator.admin.token);
  }

  addVehicle(): Promise<Vehicle> {
    const serial = nextPhone().slice(-5);
    return this.desk(vehiclesApi.create, {
      body: { regNumber: `MP 09 S ${serial}`, type: 'BLS', gpsDeviceId: `device-${serial}` },
    });
  }

  async signIn(phone: string): Promise<Member> {
    const member = await this.server.signIn(phone);
    return { ...member, api: this.as(member.token) };
  }
}

export function several<T>(count: number, make: (index: number) => Promise<T>): Promise<T[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}
