import type { Context } from '../../../http/host';
import { Draft, editableCopy } from '../fleet/draft';
import { currentFleet, type Fleet } from '../fleet/fleet';
import { followClockBack } from './clocks';
import { checkCooling } from './cooling';
import { checkGeofence } from './geofence';
import { hasSleepers } from './parked';
import { checkSilence, feedSilentSince } from './silence';

/** One of these changes whenever a timed rule has something to store. */
const SWEPT = ['fence', 'silenceAlerted', 'lostOn', 'parked', 'redated', 'signalsAt', 'aliveAt'] as const;

function checkEveryVehicle(fleet: Fleet, draft: Draft): void {
  const amongSleepers = hasSleepers(fleet.vehicles.values());
  for (const [id, tracked] of fleet.vehicles) {
    const edited = editableCopy(tracked);
    followClockBack(edited.tracker, draft.now);
    checkGeofence(draft, edited);
    checkCooling(draft, edited, draft.now);
    checkSilence(draft, edited, amongSleepers);
    const [before, after] = [tracked.tracker.memory, edited.tracker.memory];
    if (SWEPT.some((field) => before[field] !== after[field])) {
      draft.vehicles.set(id, edited);
    }
  }
}

/** Applies the rules that time passing, or a change other than a fix, can set off. */
export async function sweep(fleet: Fleet): Promise<void> {
  await fleet.refresh();
  const trial = new Draft(fleet.cursor.at);
  checkEveryVehicle(fleet, trial);
  if (trial.needsLock || trial.vehicles.size > 0)
    await fleet.write((draft) => checkEveryVehicle(fleet, draft));
}

export async function feedSilenceOf(context: Context, orgId: string): Promise<string | null> {
  const fleet = await currentFleet(context, orgId);
  return feedSilentSince(fleet.vehicles.values(), fleet.cursor.at);
}
