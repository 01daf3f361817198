import { toIso } from '@ambufleet/core/time';
import type { Db } from '../../../db/types';
import type { Context } from '../../../http/host';
import { transact } from '../../../http/idempotency';
import { endAlerts, raiseAlerts } from '../../alerts/alerts';
import { coalesce } from '../coalesce';
import { Draft } from './draft';
import { CHANGES_REACH, readNews, type Horizon } from './horizon';
import { loadPostings } from './postings';
import { loadTrackers, lockFeed, storeDraft } from './store';
import { NEVER_REPORTED, type Posting, type Tracked, type Tracker } from './types';

/** Fills a draft from the fleet as it stands. It may be run more than once, and must read only through `db`. */
export type Work<Result> = (draft: Draft, db: Db) => Result | Promise<Result>;

/**
 * This server's copy of one organisation's fleet. The database holds the truth: every read first asks it what
 * has changed, and every write is refused by it if the copy was out of date.
 */
export class Fleet {
  readonly vehicles = new Map<string, Tracked>();
  keyIds: ReadonlySet<string> = new Set();
  feedVersion = -1;
  horizon: Horizon = { nextXid: 0, runningXids: [], at: -Infinity };
  /** Counts changes to anything but trackers. */
  postingsEdition = 0;

  private readonly idByDevice = new Map<string, string>();
  /** Trackers of vehicles so new that their posting has not been read yet. */
  private readonly unposted = new Map<string, Tracker>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Pick<Context, 'db' | 'clock'>,
    readonly orgId: string,
  ) {}

  /** Brings in everything that was committed before the call. */
  readonly refresh = coalesce(() => this.inTurn(() => this.catchUp()));

  withDevice(deviceId: string): Tracked | undefined {
    const id = this.idByDevice.get(deviceId);
    return id === undefined ? undefined : this.vehicles.get(id);
  }

  /** Works out a draft and stores it. Usually that is one statement; else it is done again under a lock. */
  write<Result>(work: Work<Result>): Promise<Result> {
    return this.inTurn(async () => {
      const { db, clock } = this.context;
      const { orgId, feedVersion, horizon } = this;
      const draft = new Draft(clock.now());
      if (draft.now - horizon.at < CHANGES_REACH) {
        const result = await work(draft, db);
        if (!draft.touchesAlerts && (await storeDraft(db, draft, { orgId, feedVersion, horizon }))) {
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
      await raiseAlerts(tx, orgId, draft.raised, toIso(draft.now));
      return { draft, result };
    });
    this.adopt(stored.draft);
    return stored.result;
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => {});
    return result;
  }

  private async catchUp(): Promise<void> {
    const { db, clock } = this.context;
    const now = clock.now();
    const seen = Math.abs(now - this.horizon.at) < CHANGES_REACH ? this.horizon : null;
    const news = await readNews(db, this.orgId, seen, now);
    if (!seen || news.vehicleIds.length > 0) {
      const postings = await loadPostings(db, this.orgId, toIso(now), seen ? news.vehicleIds : null);
      this.repost(seen ? news.vehicleIds : [...this.vehicles.keys()], postings);
    }
    await this.pullTrackers(db, news.feedVersion);
    this.keyIds = new Set(news.keyIds);
    this.horizon = news.horizon;
  }

  /** Replaces the postings of `ids`. One that is not among `postings` has been deleted. */
  private repost(ids: string[], postings: Posting[]): void {
    const remaining = new Set(postings.map(({ vehicle }) => vehicle.id));
    for (const id of ids) {
      const deviceId = this.vehicles.get(id)?.posting.vehicle.gpsDeviceId;
      if (deviceId && this.idByDevice.get(deviceId) === id) this.idByDevice.delete(deviceId);
      if (!remaining.has(id)) this.vehicles.delete(id);
    }
    for (const posting of postings) {
      const { id, gpsDeviceId } = posting.vehicle;
      const tracker = this.vehicles.get(id)?.tracker ?? this.unposted.get(id) ?? NEVER_REPORTED;
      this.unposted.delete(id);
      this.vehicles.set(id, { posting, tracker });
      if (gpsDeviceId) this.idByDevice.set(gpsDeviceId, id);
    }
    this.postingsEdition += 1;
  }

  private async pullTrackers(db: Db, feedVersion: number): Promise<void> {
    if (feedVersion === this.feedVersion) return;
    // A version that went back means that the database was restored.
    const after = feedVersion < this.feedVersion ? -1 : this.feedVersion;
    for (const [id, tracker] of await loadTrackers(db, this.orgId, after)) {
      const posting = this.vehicles.get(id)?.posting;
      if (posting) this.vehicles.set(id, { posting, tracker });
      else this.unposted.set(id, tracker);
    }
    this.feedVersion = feedVersion;
  }

  private adopt(draft: Draft): void {
    this.feedVersion += 1;
    for (const [id, { posting, tracker }] of draft.subjects) {
      tracker.version = this.feedVersion;
      this.vehicles.set(id, { posting, tracker });
    }
  }
}

const fleetsByServer = new WeakMap<Context, Map<string, Fleet>>();

/** The copy as it stands: refresh it before reading. */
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
