import type { DiscardReason, FeedReceipt } from '@ambufleet/core/api/gps';
import type { Db } from '../../../db/types';
import type { Report } from '../fix';
import type { Draft } from '../fleet/draft';
import type { Fleet } from '../fleet/fleet';
import type { Tracked } from '../fleet/types';
import { inPresentEra } from '../rules/clocks';
import { lookUpPast } from './past';
import { takeReport } from './steps';
import { raiseUnattachedSos } from './unattachedSos';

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
  const arrivals: { report: Report; tracked: Tracked | undefined; outcome: Outcome }[] = [];
  const outcomes = deliveries.map(({ keyId, reports, malformed }) => {
    const receipt = { accepted: 0, discarded: 0 };
    const outcome = { receipt, keyRevoked: !fleet.keyIds.has(keyId), awaitsRouting: false };
    if (outcome.keyRevoked) return outcome;
    for (const deviceId of malformed) discard(draft, outcome, deviceId, 'malformed');
    for (const report of reports)
      arrivals.push({
        report: inPresentEra(report, draft.now),
        tracked: fleet.withDevice(report.deviceId ?? ''),
        outcome,
      });
    return outcome;
  });
  arrivals.sort((a, b) => a.report.at - b.report.at);
  const past = await lookUpPast(db, arrivals);

  for (const { report, tracked, outcome } of arrivals) {
    const edited = tracked && draft.edit(tracked);
    const verdict = edited ? takeReport(draft, past, edited, report) : 'unknown_device';
    if (verdict === 'stored') outcome.receipt.accepted += 1;
    else discard(draft, outcome, report.deviceId, verdict);
    if (edited?.tracker.memory.fence?.unjudged) outcome.awaitsRouting = true;
  }
  const calls = arrivals.filter(({ report, tracked }) => !tracked && report.sos).map(({ report }) => report);
  if (calls.length > 0) await raiseUnattachedSos(db, fleet.orgId, draft, calls);
  return outcomes;
}

/** Takes the deliveries' fixes, oldest first, through the filters and rules, and stores the result in one write. */
export function storeDeliveries(fleet: Fleet, deliveries: Delivery[]): Promise<Outcome[]> {
  return fleet.write((draft, db) => takeDeliveries(fleet, deliveries, draft, db));
}
