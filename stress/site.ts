import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type ApiClient, ApiError } from '@ambufleet/core/api/client';
import { gpsApi } from '@ambufleet/core/api/gps';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { shiftsApi } from '@ambufleet/core/api/shifts';
import { usersApi } from '@ambufleet/core/api/users';
import { type Vehicle, vehiclesApi } from '@ambufleet/core/api/vehicles';
import { DAY, HOUR, MINUTE, toIso } from '@ambufleet/core/time';
import { onTestFinished } from 'vitest';
import type { Town } from '../backend/src/demo/town/town';
import { connect, type Member } from '../backend/src/testing/client';
import { makeTempDir, removeDir, seedEmbeddedDatabase } from '../backend/src/testing/database';
import { installTown } from '../backend/src/testing/maps';
import { nextPhone, STANDARD_RATES } from '../backend/src/testing/operator';
import { type PostgresServer, startPostgres } from '../backend/src/testing/postgresServer';
import { type ServerOptions, type ServerProcess, setUpOwner, startServer } from '../backend/src/testing/serverProcess';

export const DATABASES = ['embedded', 'postgres'] as const;

const PATIENCE_MS = 2 * MINUTE;

export interface Crew {
  vehicle: Vehicle;
  driverPhone: string;
}

/** An operator in the invented town, on real server processes. Everything is removed when the test ends. */
export class Site {
  readonly servers: ServerProcess[] = [];
  /** The code of each refusal that a call met and outlasted. `offline` is no answer at all. */
  readonly outages: string[] = [];
  owner!: Member;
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
    const site = new Site({ ...options, dataDir, databaseUrl: postgres?.url }, await installTown(dataDir), postgres);
    onTestFinished(async () => {
      await site.stopServers('SIGKILL');
      await postgres?.remove();
      await removeDir(dataDir);
    });

    site.owner = await setUpOwner(await site.addServer(), site.town.name);
    await site.desk(rateCardsApi.create, { body: { vehicleType: 'BLS', ...STANDARD_RATES } });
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
            throw new Error(`${endpoint.method} ${endpoint.path}: ${error.status} ${error.message}\n${server?.output().slice(-2000)}`, { cause: error });
          }
          this.outages.push(error.problem.code);
        }
      }
      throw new Error(`${endpoint.path} never recovered from ${this.outages.at(-1)}:\n${this.server.output().slice(-2000)}`);
    };
  }

  get desk(): ApiClient {
    return this.as(this.owner.token);
  }

  addVehicle(): Promise<Vehicle> {
    const serial = nextPhone().slice(-5);
    return this.desk(vehiclesApi.create, { body: { regNumber: `MP 09 S ${serial}`, type: 'BLS', gpsDeviceId: `device-${serial}` } });
  }

  async addCrew(): Promise<Crew> {
    const vehicle = await this.addVehicle();
    const driverPhone = nextPhone();
    const driver = await this.desk(usersApi.create, { body: { name: 'Trial Driver', phone: driverPhone, role: 'driver' } });
    const times = { start: toIso(Date.now() - HOUR), end: toIso(Date.now() + DAY) };
    await this.desk(shiftsApi.create, { body: { driverId: driver.id, vehicleId: vehicle.id, ...times } });
    return { vehicle, driverPhone };
  }
}

export function several<T>(count: number, make: (index: number) => Promise<T>): Promise<T[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}
