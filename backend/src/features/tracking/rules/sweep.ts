import type { Context } from '../../../http/host';
import { Draft, subjectOf } from '../fleet/draft';
import { currentFleet, type Fleet } from '../fleet/fleet';
import { checkCooling } from './cooling';
import { checkGeofence } from './geofence';
import { checkSilence, feedSilentSince } from './silence';

function checkEveryVehicle(fleet: Fleet, draft: Draft): void {
  for (const [id, tracked] of fleet.vehicles) {
    const subject = subjectOf(tracked);
    checkGeofence(draft, subject);
    checkCooling(draft, subject, draft.now);
    checkSilence(draft, subject);
    const [before, after] = [tracked.tracker.memory, subject.tracker.memory];
    if (before.fence !== after.fence || before.silenceAlerted !== after.silenceAlerted) {
      draft.subjects.set(id, subject);
    }
  }
}

/** Applies the rules that time passing, or a change other than a fix, can set off. */
export async function sweep(fleet: Fleet): Promise<void> {
  await fleet.refresh();
  const trial = new Draft(fleet.horizon.at);
  checkEveryVehicle(fleet, trial);
  if (trial.touchesAlerts || trial.subjects.size > 0)
    await fleet.write((draft) => checkEveryVehicle(fleet, draft));
}

export async function feedSilenceOf(context: Context, orgId: string): Promise<string | null> {
  const fleet = await currentFleet(context, orgId);
  return feedSilentSince(fleet.vehicles.values(), fleet.horizon.at);
}
