import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@ambufleet/core/api/client';
import { HOUR } from '@ambufleet/core/time';
import { seededRandom } from '../backend/src/random';
import { createDeviceStore } from '../mobile/src/data/offline/deviceStore';
import { userChanged } from '../mobile/src/data/offline/slices';
import { createSyncEngine } from '../mobile/src/data/offline/syncEngine';

const NO_ANSWER = new ApiError(0, { code: 'offline', message: 'Cannot reach the server.' });
const forever = () => new Promise(() => {});

/** The app's real store and sync engine, on a disk and a network that misbehave as `random` says. */
export class FaultyPhone {
  disk = new Map();
  offline = false;
  /** The chance of each fault on each call. */
  faultRate = 0;
  /** A fault that strikes every time. */
  constantFault = null;
  faultsSeen = new Set();
  /** Whose token goes with a call. */
  member = null;
  /** Each sending of a queued action: its key, who sent it, and whether it was on disk by then. */
  sendings = [];

  /** How far the phone's time of day is from `now`. */
  clockError = 0;

  /** `now` is the true time. */
  constructor(random, now) {
    // The disk has its own numbers, since how often it is written depends on timing.
    Object.assign(this, { random, diskRandom: seededRandom(random() * 2 ** 31), now });
    this.#uncounted = now() - HOUR;
  }

  #uncounted;

  /** Call it as the true time moves on by `duration`: uptime does not count that. */
  sleep(duration) {
    this.#uncounted += duration;
  }

  reboot() {
    this.#uncounted = this.now();
    return this.launch();
  }

  #strikes(fault, random = this.random) {
    const strikes = random() < this.faultRate || fault === this.constantFault;
    if (strikes) this.faultsSeen.add(fault);
    return strikes;
  }

  /** Starts the app. The run before it stops dead, wherever it was. */
  async launch() {
    const run = (this.run = deferred());
    const onDisk = async (fault, work) => {
      await sleep(this.#strikes('slow storage', this.diskRandom) ? 25 : 0);
      if (this.run !== run) return forever();
      if (fault && this.#strikes(fault, this.diskRandom)) throw new Error('The disk is full');
      return work();
    };
    this.device = createDeviceStore({
      getItem: (key) => onDisk(null, () => this.disk.get(key) ?? null),
      setItem: (key, value) => onDisk('failed write', () => void this.disk.set(key, value)),
    });
    this.api = (endpoint, input) => (this.run === run ? this.#call(run, endpoint, input) : forever());
    await this.device.loaded;
    this.signIn(this.member);
  }

  signIn(member) {
    this.member = member;
    const userId = member?.user.id ?? null;
    this.device.store.dispatch(userChanged(userId));
    this.syncEngine = createSyncEngine({
      device: this.device,
      api: this.api,
      userId,
      newKey: randomUUID,
      now: () => this.now() + this.clockError,
      uptime: () => this.now() - this.#uncounted,
    });
  }

  get state() {
    return this.device.store.getState();
  }

  /** Waits for an exchange to end, well or badly, and starts the app again if it died meanwhile. */
  async attempt(exchange) {
    const outcome = await Promise.race([Promise.allSettled([exchange]), this.run.promise]);
    if (outcome === 'killed') await this.launch();
  }

  async #call(run, endpoint, input) {
    const { member } = this;
    const key = input?.idempotencyKey;
    if (this.offline) throw NO_ANSWER;
    if (key && this.#strikes('portal')) return '<html>Sign in to the hospital Wi-Fi</html>';
    if (key && this.#strikes('proxy'))
      throw new ApiError(403, { code: 'unexpected_answer', message: 'Blocked' });
    if (key)
      this.sendings.push({
        key,
        userId: member.user.id,
        saved: [...this.disk.values()].join().includes(key),
      });

    const copies = key && this.#strikes('repeat') ? 2 : 1;
    const [result] = await Promise.allSettled(
      Array.from({ length: copies }, () => member.api(endpoint, input)),
    );
    if (key && this.#strikes('restart mid-send')) run.resolve('killed');
    else if (key && this.#strikes('lost reply')) throw NO_ANSWER;
    else if (result.status === 'fulfilled') return result.value;
    else {
      if (result.reason.status === 401) this.#expire(member);
      throw result.reason;
    }
    return forever();
  }

  #expire(member) {
    this.faultsSeen.add('401');
    if (this.member === member) this.signIn(null);
  }
}

function deferred() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}
