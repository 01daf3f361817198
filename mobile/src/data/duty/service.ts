// What a driver's phone does on duty. Positions drive it from behind other apps, where no screen is mounted and
// Android stops timers; in front, DriverServices drives it too.
import { toMillis } from '@ambufleet/core/time';
import { Mutex } from 'async-mutex';
import { serverNow, toServerTime } from '../../platform/clock';
import { reportError } from '../../platform/crashReports';
import { onPositions } from '../../platform/location';
import { withdrawAllNotices } from '../../platform/notices';
import type { Position } from '../../platform/position';
import { api } from '../api';
import { keptOnDevice } from '../offline/allowList';
import { device } from '../offline/device';
import { gateway } from '../push/usePush';
import { syncEngineOf } from '../queries/driver';
// Points the calls at the server.
import '../session/serverAddress';
import { currentProfile, onSessionEnd } from '../session/session';
import { announce, ringFor } from './announce';
import { createReporter, type Reporter } from './reporter';
import { followDuty, lastPosition, stopSharing } from './sharing';
import { sendSos } from './sos';
import { toFix } from './trail';

let current: { userId: string; reporter: Reporter } | null = null;
/** So that a start which is under way cannot land after the stop that follows it. */
const switching = new Mutex();

function driverAtWork() {
  const user = currentProfile.get()?.user;
  if (user?.role !== 'driver') return null;
  if (current?.userId === user.id) return current;
  const reporter = createReporter({
    device,
    api,
    gateway,
    syncEngine: syncEngineOf(user.id),
    backlog: keptOnDevice('unsentFixes', user.id),
    now: serverNow,
    onAnswer: ring,
  });
  return (current = { userId: user.id, reporter });
}

/** One part's failure, such as a speaker that is busy, must not stop the others. */
function noteFault(error: unknown): void {
  reportError(error, 'duty');
}

function ring(): Promise<void> {
  return ringFor(driverAtWork()?.reporter.unanswered() ?? null).catch(noteFault);
}

/** Brings the ring and the sharing of location into line with the duty and trips that the phone holds. */
export async function settle({ again = false } = {}): Promise<void> {
  const switched = switching.runExclusive(async () => {
    const driver = driverAtWork();
    if (!driver) return stopSharing();
    const working = driver.reporter.isWorking();
    await followDuty(driver.userId, working, again);
    if (!working && driver === driverAtWork()) await driver.reporter.rest();
  });
  await Promise.all([ring(), switched.catch(noteFault)]);
}

function note(reporter: Reporter, position: Position): void {
  const fix = toFix(position, serverNow(), toServerTime(0));
  reporter.note(fix);
  lastPosition.set({ lat: fix.lat, lon: fix.lon, at: toMillis(fix.at) });
}

/** With no positions it still reports, so that the desk knows the phone is there and a trip rings. */
export async function beat(positions: Position[] = []): Promise<void> {
  await device.loaded;
  const reporter = driverAtWork()?.reporter;
  if (reporter) await sendSos().catch(noteFault);
  if (reporter?.isWorking() && reporter === driverAtWork()?.reporter) {
    for (const position of positions) note(reporter, position);
    await reporter.beat().catch(noteFault);
  }
  await settle();
}

onPositions(beat);

gateway.onMessage((message) => driverAtWork() && announce(message).catch(noteFault));

onSessionEnd(async () => {
  if (!current) return;
  current = null;
  await Promise.allSettled([ringFor(null), switching.runExclusive(stopSharing), withdrawAllNotices()]);
});
