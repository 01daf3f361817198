import { restartFromTracker } from '../rules/approach';
import { waitForRoute } from '../rules/geofence';
import { placedAt } from '../rules/silence';
import { measureApart, trackerFixAt, trackerLeads } from '../rules/source';
import type { Step } from './arrival';

// The steps that choose between a vehicle's own tracker and its driver's phone.

/** While the tracker leads, the phone's fix is only compared with it. */
export const yieldToTracker: Step = ({ edited, fix }) => {
  const { fix: marker, memory } = edited.tracker;
  if (!fix.byPhone) return;
  const ofTracker = memory.byPhone ? null : marker;
  if (memory.phone && fix.at > (memory.phone.fixAt ?? 0)) {
    const { apartKm } = memory.phone;
    memory.phone = {
      ...memory.phone,
      fixAt: fix.at,
      apartKm: ofTracker ? measureApart(ofTracker, fix, apartKm) : apartKm,
    };
  }
  if (!ofTracker || fix.at < ofTracker.at) return;
  if (trackerLeads(edited, edited.unit.trip ? ofTracker.at : placedAt(edited.tracker), fix.at))
    return 'stored';
};

/** A phone reads neither, so what the tracker last said lapses with the tracker. */
export const lapseSignals: Step = ({ edited, fix }) => {
  const { tracker } = edited;
  if (!fix.byPhone || trackerLeads(edited, tracker.memory.signalsAt ?? 0, fix.at)) return;
  tracker.ignition = null;
  tracker.acOn = null;
  if (!edited.openAlerts.some(({ kind }) => kind === 'ac_off')) tracker.memory.acOffSince = undefined;
};

/** The approach was drawn from the marker, and a phone that starts somewhere else has not left it. */
export const excusePhone: Step = ({ edited, fix }) => {
  const { unit, tracker } = edited;
  if (!fix.byPhone || !unit.trip || !tracker.fix || fix.at <= tracker.fix.at) return;
  const isApart = !tracker.memory.byPhone && tracker.memory.phone?.apartKm !== undefined;
  if (isApart) waitForRoute(edited);
};

/** Two sources never agree exactly, so a change of source is no jump: the marker starts afresh. */
export const changeSource: Step = ({ draft, edited, fix }) => {
  const { tracker } = edited;
  const { fix: marker, memory } = tracker;
  if (fix.byPhone === memory.byPhone) return;
  const lastOfTracker = trackerFixAt(tracker) ?? undefined;
  // The phone's last fix is often a few seconds newer than that of a tracker that has come back.
  const isBack = !fix.byPhone && fix.at > (lastOfTracker ?? 0) && trackerLeads(edited, fix.at, draft.now);
  if (marker && fix.at <= marker.at && !isBack) return;
  if (!fix.byPhone) restartFromTracker(draft, edited, fix);
  memory.byPhone = fix.byPhone;
  memory.trackerAt = fix.byPhone && lastOfTracker;
  memory.suspect = undefined;
  tracker.fix = null;
};
