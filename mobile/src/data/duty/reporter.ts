import { ApiError, type ApiClient } from '@ambufleet/core/api/client';
import { phoneApi, type PhoneAnswer, type PhoneFix } from '@ambufleet/core/api/phone';
import { isActive } from '@ambufleet/core/bookingStatus';
import { isIncoming } from '@ambufleet/core/nextStep';
import { MINUTE, SECOND, toMillis } from '@ambufleet/core/time';
import { distrustingPortals, isFinalRefusal } from '../offline/actions';
import type { Kept } from '../offline/allowList';
import type { DeviceStore } from '../offline/deviceStore';
import { selectTrips, selectUnsent } from '../offline/slices';
import type { SyncEngine } from '../offline/syncEngine';
import type { LocalGateway } from '../push/localGateway';
import { isWorthKeeping, ONE_BEAT, withFix } from './trail';

/** Sends one driver's fixes, and learns from the answers what the phone should do. It uses no timer. */
export interface Reporter {
  note(fix: PhoneFix): void;
  /** Call it at least once a beat. It reports if a report is due, and reads the trips if they have changed. */
  beat(): Promise<void>;
  isWorking(): boolean;
  /** The trip that waits for Accept. */
  unanswered(): { number?: string } | null;
  /** At the end of duty. A backlog waits for the next one, since it may be the end of a trip's track. */
  rest(): Promise<void>;
}

interface ReporterParts {
  device: DeviceStore;
  api: ApiClient;
  gateway: Pick<LocalGateway, 'carry'>;
  syncEngine: Pick<SyncEngine, 'sync'>;
  backlog: Kept<PhoneFix[]>;
  now: () => number;
  /** Called as soon as an answer is in, before the trips are read. */
  onAnswer: () => unknown;
}

/** Fixes in one report. It stays small while the signal is in doubt, or an action waits to be sent. */
const BATCH = { full: 100, small: 3 };
const PATIENCE = 8 * SECOND;
const REREAD_AFTER = 30 * SECOND;

export function createReporter({
  device,
  gateway,
  syncEngine,
  backlog,
  now,
  ...parts
}: ReporterParts): Reporter {
  const api = distrustingPortals(parts.api);
  const state = () => device.store.getState();
  let unsent: PhoneFix[] = [];
  let newest: PhoneFix | undefined;
  let reporting = false;
  let reached = true;
  let onDisk = false;
  let lastWord = '';
  let outdated = false;
  /** A new trip that an answer has named, and that the phone has yet to read. */
  let announced: { number?: string } | null = null;
  const last = { report: -Infinity, read: -Infinity, save: -Infinity };
  // The phone's clock can be set back.
  const since = (time: number) => Math.abs(now() - time);

  const restored = Promise.allSettled([
    backlog.read().then((kept) => {
      onDisk = kept !== null;
      unsent = [...(kept ?? []), ...unsent].reduce(withFix, []);
    }),
  ]);

  const onTrip = () => announced !== null || selectTrips(state()).some(({ status }) => isActive(status));
  const incoming = () => selectTrips(state()).find(isIncoming);
  const actionsWait = () => selectUnsent(state()).length > 0;

  /** On duty when last read, but past the shifts that the phone then learned of. */
  function isPastShifts(): boolean {
    const { duty } = state().snapshot;
    if (!duty?.onDuty) return false;
    return ![duty.current, duty.next].some(
      (shift) => shift && toMillis(shift.start) <= now() && now() < toMillis(shift.end),
    );
  }

  function isWorking(): boolean {
    // With no signal, nobody else can say that the shift is over.
    return onTrip() || (!!state().snapshot.duty?.onDuty && (reached || !isPastShifts()));
  }

  async function send(): Promise<void> {
    // The newest go first, so that the map is right at once. The server files the rest as history.
    const fixes = unsent.slice(-(reached && !actionsWait() ? BATCH.full : BATCH.small));
    const sent = () => (unsent = unsent.filter((fix) => !fixes.includes(fix)));
    const tripsBefore = state().snapshot.trips;
    try {
      await gateway.carry(async (cursor) => {
        const answer = await api(phoneApi.report, { timeout: PATIENCE, body: { fixes, since: cursor } });
        sent();
        heed(answer, tripsBefore === state().snapshot.trips);
        return { items: answer.notifications, cursor: answer.cursor };
      });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (isFinalRefusal(error)) sent();
      reached = false;
    }
  }

  /** `current` is false if the trips changed while the report was on its way, as by a Decline. */
  function heed({ duty, unanswered, notifications }: PhoneAnswer, current: boolean): void {
    const word = `${duty} ${unanswered}`;
    outdated ||= word !== lastWord || notifications.length > 0 || (!reached && actionsWait());
    [lastWord, reached] = [word, true];
    const unread = unanswered && current && !state().snapshot.trips.some(({ id }) => id === unanswered);
    const number = notifications.find(({ bookingId }) => bookingId === unanswered)?.bookingNumber;
    announced = unread ? { number: number ?? announced?.number } : null;
  }

  /** Behind another app nothing else polls, so this also sends the actions that had no signal. */
  async function readTrips(): Promise<void> {
    // The desk may have lengthened the shift, and one lost report must not then end it.
    const inDoubt = actionsWait() || !!incoming() || isPastShifts();
    if (!outdated && !(inDoubt && since(last.read) >= REREAD_AFTER)) return;
    [outdated, last.read] = [false, now()];
    const [read] = await Promise.allSettled([syncEngine.sync()]);
    if (read.status === 'rejected') outdated = true;
    else announced = null;
  }

  /** Seldom, since the queue of actions shares the disk. */
  async function saveBacklog(): Promise<void> {
    // The report may have outlasted a sign-out, which erased it.
    if (!isWorking()) return;
    if (reached ? !onDisk || unsent.length > BATCH.small : since(last.save) < MINUTE) return;
    [onDisk, last.save] = [!reached, now()];
    await Promise.allSettled([reached ? backlog.erase() : backlog.write(unsent)]);
  }

  return {
    isWorking,
    unanswered: () => incoming() ?? announced,

    note(fix) {
      if (!isWorthKeeping(fix, newest, onTrip())) return;
      unsent = withFix(unsent, fix);
      newest = fix;
    },

    async beat() {
      await restored;
      if (reporting || since(last.report) < (onTrip() ? ONE_BEAT : 2 * ONE_BEAT)) return;
      [reporting, last.report] = [true, now()];
      await send().finally(() => (reporting = false));
      await Promise.all([parts.onAnswer(), saveBacklog(), reached && readTrips()]);
    },

    async rest() {
      await restored;
      if (!newest) return;
      const isBacklog = unsent.length > BATCH.small;
      const saving = isBacklog ? backlog.write(unsent) : onDisk && backlog.erase();
      [unsent, newest, onDisk] = [isBacklog ? unsent : [], undefined, isBacklog];
      await saving;
    },
  };
}
