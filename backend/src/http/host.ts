import type { Answer, Endpoint, Received, Role } from '@ambufleet/core/api/endpoint';
import type { Point } from '@ambufleet/core/geo';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';
import type { Clock } from '../clock';
import type { Eraser } from '../db/erasers';
import type { bookings } from '../db/schema/bookings';
import type { Database, Db } from '../db/types';
import type { Maps, Places } from '../maps/types';
import type { Sms } from '../sms/sms';

/** What the server is built from. */
export interface Services {
  database: Database;
  clock: Clock;
  secret: Buffer;
  dataDir: string;
  maps: Maps;
  places: Places;
  sms: Sms;
}

export type BookingRecord = typeof bookings.$inferSelect;

export interface BookingChange {
  context: Context;
  tx: Db;
  /** Null when the booking is new. */
  before: BookingRecord | null;
  after: BookingRecord;
  /** The family's link that a new booking's form had already made. */
  linkId?: string | null;
}

/** Runs in the transaction of every write to a booking. */
export type BookingListener = (change: BookingChange) => void | Promise<void>;

/** Where a vehicle was, at a time in epoch milliseconds. */
export interface Sighting extends Point {
  at: number;
}

export interface Context extends Services {
  db: Db;
  log: FastifyBaseLogger;
  bookingListeners: readonly BookingListener[];
  erasers: readonly Eraser[];
  /** Where a trip's vehicle has been, oldest first, from `since` or earlier. Tracking gives it to bookings. */
  readSightings(db: Db, booking: BookingRecord, since: number): Promise<Sighting[]>;
}

/** Who is calling. `orgId` is null for an owner who has not set up yet. */
export interface Session {
  id: string;
  orgId: string | null;
  role: Role;
  hospitalId: string | null;
  tokenHash: string;
}

export interface Actor extends Session {
  orgId: string;
}

type CallerOf<E extends Endpoint> = E['access'] extends readonly Role[]
  ? Actor
  : E['access'] extends 'session'
    ? Session
    : null;

export type Call<E extends Endpoint> = Received<E> & {
  actor: CallerOf<E>;
  /** ISO 8601, read once when the call began. */
  now: string;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Runs the one transaction of a write, with its idempotency key. `work` returns the record's id. */
export type Commit = (work: (tx: Db) => Promise<string>) => Promise<string>;

/** What a feature is given to attach itself to the server. */
export interface Host {
  context: Context;
  /** For streams, files and hot paths. A route added here must still give `config.access`. */
  app: FastifyInstance;
  /** A call that stores nothing, or whose answer must not be repeatable. */
  route<E extends Endpoint>(
    endpoint: E,
    handle: (call: Call<E>) => Promise<Answer<E>>,
    options?: RouteShorthandOptions,
  ): void;
  /** A call that stores something. A repeat with the same Idempotency-Key skips `act` and only renders. */
  write<E extends Endpoint & { access: readonly Role[] | 'session' }>(
    endpoint: E,
    act: (call: Call<E>, commit: Commit) => Promise<string>,
    render: (call: Call<E>, id: string) => Promise<Answer<E>>,
    options?: RouteShorthandOptions,
  ): void;
  /** The `act` of another feature's write, so that an import obeys the very rules that a form does. */
  actOf(endpoint: Endpoint): (call: object, commit: Commit) => Promise<string>;
  /** A periodic job. Runs never overlap on one server, but every server runs it. */
  every(intervalMs: number, name: string, job: () => Promise<void>): void;
}

export type Feature = (host: Host) => void | Promise<void>;
