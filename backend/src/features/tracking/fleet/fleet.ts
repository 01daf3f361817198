import { toIso } from '@ambufleet/core/time';
import { Mutex } from 'async-mutex';
import type { Db } from '../../../db/types';
import type { Context } from '../../../http/host';
import { transact } from '../../../http/idempotency';
import { endAlerts, raiseAlerts } from '../../alerts/alerts';
import { coalesce } from '../coalesce';
import { redrawApproaches } from '../trips/tripChanges';
import { CHANGES_REACH, readChanges, type Cursor } from './changes';
import { Draft } from './draft';
import { loadTrackers, lockFeed, storeDraft } from './store';
import { NEVER_REPORTED, type Unit, type Tracked, type Tracker } from './types';
import { loadUnits } from './units';

/** Fills a draft from the fleet as it stands. It may be run more than once, and must read only through `db`. */
export type Work<Result> = (draft: Draft, db: Db) => Result | Promise<Result>;

/**
 * This server's mirror of one organisation's fleet. The database holds the truth: every read first asks it what
 * has changed, and every write is refused by it if the mirror was out of date.
 */
export class Fleet {
  readonly vehicles = new Map<string, Tracked>();
  keyIds: ReadonlySet<string> = new Set();
  feedVersion = -1;
  cursor: Cursor = { nextXid: 0, runningXids: [], at: -Infinity };

  private readonly idByDevice = new Map<string, string>();
  /** Trackers of vehicles so new that their unit has not been read yet. */
  private readonly earlyTrackers = new Map<string, Tracker>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: Pick<Context, 'db' | 'clock'>,
    readonly orgId: string,
  ) {}

  /** Brings in everything that was committed before the call. */
  readonly refresh = coalesce(() => this.catchUp(), this.mutex);

  withDevice(deviceId: string): Tracked | undefined {
    const id = this.idByDevice.get(deviceId);
    return id === undefined ? undefined : this.vehicles.get(id);
  }

  /** Works out a draft and stores it. Usually that is one statement; else it is done again under a lock. */
  write<Result>(work: Work<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const { db, clock } = this.context;
      const { orgId, feedVersion, cursor } = this;
      const draft = new Draft(clock.now());
      if (Math.abs(draft.now - cursor.at) < CHANGES_REACH) {
        const result = await work(draft, db);
        if (!draft.needsLock && (await storeDraft(db, draft, { orgId, feedVersion, cursor }))) {
          this.adopt(draft);
          return result;
        }
      }
      return this.writeLocked(work);
    });
  }

  private async writeLocked<Result>(work: Work<Result>): Promise<Result> {
    const { orgId } = this;
    await this.catchUp();
    const stored = await transact(this.context.db, async (tx) => {
      await this.pullTrackers(tx, await lockFeed(tx, orgId));
      const draft = new Draft(this.context.clock.now());
      const result = await work(draft, tx);
      if (!(await storeDraft(tx, draft, { orgId, feedVersion: this.feedVersion }))) {
        throw new Error('The feed version moved while it was locked.');
      }
      await endAlerts(tx, draft.cleared, toIso(draft.now));
      await redrawApproaches(tx, draft.redraws, toIso(draft.now));
      await raiseAlerts(tx, orgId, draft.raised, toIso(draft.now));
      return { draft, result };
    });
    this.adopt(stored.draft);
    return stored.result;
  }

  private async catchUp(): Promise<void> {
    const { db, clock } = this.context;
    const now = clock.now();
    const seen = Math.abs(now - this.cursor.at) < CHANGES_REACH ? this.cursor : null;
    const changes = await readChanges(db, this.orgId, seen, now);
    if (!seen || changes.vehicleIds.length > 0) {
      const units = await loadUnits(db, this.orgId, toIso(now), seen ? changes.vehicleIds : null);
      this.replaceUnits(seen ? changes.vehicleIds : [...this.vehicles.keys()], units);
    }
    await this.pullTrackers(db, changes.feedVersion);
    this.keyIds = new Set(changes.keyIds);
    this.cursor = changes.cursor;
  }

  /** Replaces the units of `ids`. One that is not among `units` has been deleted. */
  private replaceUnits(ids: string[], units: Unit[]): void {
    const remaining = new Set(units.map(({ vehicle }) => vehicle.id));
    for (const id of ids) {
      const deviceId = this.vehicles.get(id)?.unit.vehicle.gpsDeviceId;
      if (deviceId && this.idByDevice.get(deviceId) === id) this.idByDevice.delete(deviceId);
      if (!remaining.has(id)) this.vehicles.delete(id);
    }
    for (const unit of units) {
      const { id, gpsDeviceId } = unit.vehicle;
      const tracker = this.vehicles.get(id)?.tracker ?? this.earlyTrackers.get(id) ?? NEVER_REPORTED;
      this.earlyTrackers.delete(id);
      this.vehicles.set(id, { unit, tracker });
      if (gpsDeviceId) this.idByDevice.set(gpsDeviceId, id);
    }
  }

  private async pullTrackers(db: Db, feedVersion: number): Promise<void> {
    if (feedVersion === this.feedVersion) return;
    // A version that went back means that the database was restored.
    const after = feedVersion < this.feedVersion ? -1 : this.feedVersion;
    for (const [id, tracker] of await loadTrackers(db, this.orgId, after)) {
      const unit = this.vehicles.get(id)?.unit;
      if (unit) this.vehicles.set(id, { unit, tracker });
      else this.earlyTrackers.set(id, tracker);
    }
    this.feedVersion = feedVersion;
  }

  private adopt(draft: Draft): void {
    this.feedVersion += 1;
    for (const [id, { unit, tracker }] of draft.vehicles) {
      tracker.version = this.feedVersion;
      this.vehicles.set(id, { unit, tracker });
    }
  }
}

const fleetsByServer = new WeakMap<Context, Map<string, Fleet>>();

/** The mirror as it stands: refresh it before reading. */
export function fleetOf(context: Context, orgId: string): Fleet {
  let fleets = fleetsByServer.get(context);
  if (!fleets) fleetsByServer.set(context, (fleets = new Map()));
  let fleet = fleets.get(orgId);
  if (!fleet) fleets.set(orgId, (fleet = new Fleet(context, orgId)));
  return fleet;
}

/** Never call it inside a transaction. */
export async function currentFleet(context: Context, orgId: string): Promise<Fleet> {
  const fleet = fleetOf(context, orgId);
  await fleet.refresh();
  return fleet;
}
