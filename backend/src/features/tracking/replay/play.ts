import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_BATCH_FIXES, type SentFix } from '@ambufleet/core/api/gps';
import { MINUTE, toIso } from '@ambufleet/core/time';
import type { RecordedFix } from './readFixes';

export interface Pace {
  /** 2 plays twice as fast as recorded; Infinity does not wait. */
  speed: number;
  /** Sends the file's own times, in place of the moment of playing. */
  keepTimes?: boolean;
}

/** Dates each fix by when it is played, keeping a device's fixes apart however fast that is. */
function createStamper(): (fix: RecordedFix, due: number) => number {
  const last = new Map<string, { recorded: number; stamped: number }>();
  return ({ deviceId, at }, due) => {
    const before = last.get(deviceId);
    const stamped = before?.recorded === at ? before.stamped : Math.max(due, (before?.stamped ?? 0) + 1);
    last.set(deviceId, { recorded: at, stamped });
    return stamped;
  };
}

/** Yields the fixes in batches, each when it falls due. */
export async function* play(
  fixes: readonly RecordedFix[],
  { speed, keepTimes }: Pace,
): AsyncGenerator<SentFix[]> {
  const start = Date.now();
  const dueOf = ({ at }: RecordedFix) => start + Math.round((at - fixes[0]!.at) / speed);
  const stamp = createStamper();
  let batch: SentFix[] = [];
  for (const fix of fixes) {
    const due = dueOf(fix);
    if (batch.length === MAX_BATCH_FIXES || (batch.length > 0 && due > Date.now())) {
      yield batch;
      batch = [];
    }
    while (due > Date.now()) await sleep(Math.min(due - Date.now(), MINUTE));
    batch.push({ ...fix, at: toIso(keepTimes ? fix.at : stamp(fix, due)) });
  }
  if (batch.length > 0) yield batch;
}
