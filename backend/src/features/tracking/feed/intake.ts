import type { DiscardReason, FeedReceipt } from '@ambufleet/core/api/gps';
import type { Db } from '../../../db/types';
import type { Report } from '../fix';
import type { Draft } from '../fleet/draft';
import type { Fleet } from '../fleet/fleet';
import { lookUpPast } from './past';
import { takeReport } from './steps';

/** The embedded database does one thing at a time, so one write should not keep a dispatcher waiting. */
const GROUP_FIXES = 5000;
/** With this many requests waiting, the database starts on them while the server reads more. */
const PROMPT_GROUP = 96;
const MOST_WAITING_FIXES = 200_000;

/** One request. */
export interface Delivery {
  keyId: string;
  reports: Report[];
  /** The device of each fix that could not be read, where that much could be. */
  malformed: (string | null)[];
}

export interface Outcome {
  receipt: FeedReceipt;
  keyRevoked: boolean;
  /** Some fixes wait for a trip's approach to be routed before the geofence can judge them. */
  awaitsRouting: boolean;
}

interface Waiting {
  delivery: Delivery;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

function discard(draft: Draft, { receipt }: Outcome, deviceId: string | null, reason: DiscardReason): void {
  receipt.discarded += 1;
  receipt.reasons ??= {};
  receipt.reasons[reason] = (receipt.reasons[reason] ?? 0) + 1;
  if (deviceId !== null) draft.noteDiscard(deviceId, reason);
}

async function takeDeliveries(
  fleet: Fleet,
  deliveries: Delivery[],
  draft: Draft,
  db: Db,
): Promise<Outcome[]> {
  const arrivals: { report: Report; outcome: Outcome }[] = [];
  const outcomes = deliveries.map(({ keyId, reports, malformed }) => {
    const receipt = { accepted: 0, discarded: 0 };
    const outcome = { receipt, keyRevoked: !fleet.keyIds.has(keyId), awaitsRouting: false };
    if (outcome.keyRevoked) return outcome;
    for (const deviceId of malformed) discard(draft, outcome, deviceId, 'malformed');
    for (const report of reports) arrivals.push({ report, outcome });
    return outcome;
  });
  arrivals.sort((a, b) => a.report.at - b.report.at);
  const past = await lookUpPast(
    db,
    fleet,
    arrivals.map(({ report }) => report),
  );

  for (const { report, outcome } of arrivals) {
    const tracked = fleet.withDevice(report.deviceId);
    const subject = tracked && draft.edit(tracked);
    const verdict = subject ? takeReport(draft, past, subject, report) : 'unknown_device';
    if (verdict === 'stored') outcome.receipt.accepted += 1;
    else discard(draft, outcome, report.deviceId, verdict);
    if (subject?.tracker.memory.fence?.unjudged) outcome.awaitsRouting = true;
  }
  return outcomes;
}

/** Group commit: requests that arrive together share one write, and each is answered once it is on disk. */
export class Intake {
  private readonly waiting: Waiting[] = [];
  private waitingFixes = 0;
  private writing = false;

  constructor(private readonly fleet: Fleet) {}

  get isOverloaded(): boolean {
    return this.waitingFixes > MOST_WAITING_FIXES;
  }

  take(delivery: Delivery): Promise<Outcome> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ delivery, resolve, reject });
      this.waitingFixes += delivery.reports.length;
      if (this.waiting.length === 1) setImmediate(() => void this.drain());
      else if (this.waiting.length === PROMPT_GROUP) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    if (this.writing) return;
    this.writing = true;
    while (this.waiting.length > 0) {
      const group = this.nextGroup();
      const deliveries = group.map(({ delivery }) => delivery);
      try {
        const outcomes = await this.fleet.write((draft, db) =>
          takeDeliveries(this.fleet, deliveries, draft, db),
        );
        // Answering takes a while, so the next write sets off first.
        setImmediate(() => group.forEach(({ resolve }, index) => resolve(outcomes[index]!)));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    this.writing = false;
  }

  private nextGroup(): Waiting[] {
    let fixes = 0;
    let count = 0;
    while (count < this.waiting.length && fixes < GROUP_FIXES)
      fixes += this.waiting[count++]!.delivery.reports.length;
    this.waitingFixes -= fixes;
    return this.waiting.splice(0, count);
  }
}
