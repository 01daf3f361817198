import { PAYMENT_METHODS } from '@ambufleet/core/api/payments';
import { leftToCollect } from '@ambufleet/core/balance';
import { CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { nextStep } from '@ambufleet/core/nextStep';
import { HOUR, MINUTE } from '@ambufleet/core/time';
import { expect } from 'vitest';
import { selectLackingCode, selectSetbacks, selectUnsent } from '../../mobile/src/data/offline/slices';

/** All that is owed or a part of it, in any way that the booking allows. */
export function tender(scene, booking, owed) {
  const methods = [...PAYMENT_METHODS, 'cash'].filter((method) => method !== 'billed' || booking.hospitalId);
  const method = booking.hospitalId && scene.random() < 0.4 ? 'billed' : scene.pick(methods);
  const payment = { amount: Math.min(owed, scene.pick([40_050, owed, owed])), method, reference: null };
  scene.facts.tender(booking.id, payment);
  scene.tell(`${payment.amount} ${method}`);
  return payment;
}

async function enterCode(scene, { crew, trip }) {
  const code = await scene.codeOf(trip);
  scene.facts.giveCode(trip, scene.now);
  await crew.phone.syncEngine.verifyCode(trip, code);
}

/** The trip's one large button. */
async function pressNext(scene, { crew, trip }) {
  const { kind, stop } = nextStep(trip);
  scene.tell(kind);
  if (kind === 'code' && !crew.phone.offline) return enterCode(scene, { crew, trip });
  // With no signal, the code's dialog offers to carry on.
  const step = { kind: kind === 'code' ? 'depart' : kind, seq: stop?.seq };
  scene.facts.mark(trip, step.kind, step.seq, scene.now);
  const payment = kind === 'pay' ? tender(scene, trip, leftToCollect(trip)) : {};
  await crew.phone.syncEngine.record(trip, { ...step, ...payment });
}

const isLocked = ({ codeAttempts }) => codeAttempts >= CODE_TRIES;
const inTouch = ({ crew }) => !crew.phone.offline;

function hasStep({ crew, trip }) {
  const { kind } = nextStep(trip);
  if (kind === 'askDrop') return !trip.dropAskedAt;
  if (kind === 'code') return crew.phone.offline || !isLocked(trip);
  return kind === 'pay' ? leftToCollect(trip) > 0 : kind !== 'awaitFare' && kind !== 'complete';
}

export const onScreens = (scene) =>
  scene.crews.flatMap((crew) =>
    scene.shownTo(crew).map((trip) => ({ crew, trip, name: `${crew.name}, ${trip.number}` })),
  );
const atStep = (scene, kind) => onScreens(scene).filter(({ trip }) => nextStep(trip).kind === kind);
const record =
  (step) =>
  (_scene, { crew, trip }) =>
    crew.phone.syncEngine.record(trip, step);

export const driverCommands = {
  presses: {
    weight: 60,
    on: (scene) => onScreens(scene).filter(hasStep),
    async play(scene, target) {
      const { phone } = target.crew;
      const mustWork = inTouch(target) && selectUnsent(phone.state).length === 0;
      const setbacks = selectSetbacks(phone.state);
      await pressNext(scene, target);
      if (!mustWork) return;
      await phone.syncEngine.sync();
      const added = selectSetbacks(phone.state).filter((setback) => !setbacks.includes(setback));
      // Money that the desk has put down to this driver already is rightly looked at twice.
      const failed = added.filter(({ message }) => !message.includes('already recorded'));
      expect(failed, 'a phone in touch offered a step that did not work').toEqual([]);
      const [before, after] = [
        target.trip,
        scene.shownTo(target.crew).find(({ id }) => id === target.trip.id),
      ];
      if (after) expect(standing(after), 'the step led nowhere').not.toEqual(standing(before));
    },
  },
  'presses, and loses the answer and the signal': {
    weight: 8,
    on: (scene) => onScreens(scene).filter((target) => hasStep(target) && inTouch(target)),
    async play(scene, target) {
      const { phone } = target.crew;
      await pressNext(scene, target);
      phone.constantFault = scene.pick(['lost reply', 'lost reply', 'restart mid-send', 'repeat', 'portal']);
      scene.tell(phone.constantFault);
      await phone.attempt(phone.syncEngine.sync());
      Object.assign(phone, { constantFault: null, offline: true });
    },
  },
  declines: {
    weight: 9,
    on: (scene) => atStep(scene, 'accept').filter(({ trip }) => trip.status === 'dispatched'),
    play: record({ kind: 'decline', reason: 'Vehicle problem' }),
  },
  'enters wrong codes': {
    weight: 30,
    on: (scene) => atStep(scene, 'code').filter((target) => inTouch(target) && !isLocked(target.trip)),
    async play(scene, { crew, trip }) {
      const wrong = (await scene.codeOf(trip)) === '0000' ? '1111' : '0000';
      for (let tries = scene.pick([1, CODE_TRIES]); tries > 0; tries--)
        await expect(crew.phone.syncEngine.verifyCode(trip, wrong)).rejects.toThrow(/Wrong code|locked/);
    },
  },
  'enters the code after carrying on': {
    weight: 20,
    on: (scene) =>
      onScreens(scene).filter(
        (target) =>
          inTouch(target) &&
          !isLocked(target.trip) &&
          selectLackingCode(target.crew.phone.state).some(({ id }) => id === target.trip.id),
      ),
    play: enterCode,
  },
  'takes a signature': {
    on: (scene) => onScreens(scene).filter(({ trip }) => trip.droppedAt),
    play: record({ kind: 'sign', path: 'M1 1L9 9' }),
  },
  'presses Complete': { on: (scene) => atStep(scene, 'complete'), play: record({ kind: 'complete' }) },
  'switches duty': {
    on: (scene) =>
      scene.freeCrews.concat(scene.crews.filter(({ onDuty }) => !onDuty)).filter((crew) => inTouch({ crew })),
    async play(_scene, crew) {
      crew.onDuty = !crew.onDuty;
      await crew.phone.syncEngine.setDuty(crew.onDuty);
    },
  },
  'loses signal': {
    weight: 8,
    on: (scene) => onScreens(scene).filter(inTouch),
    play: (_scene, { crew }) => void (crew.phone.offline = true),
  },
  'finds signal': {
    weight: 7,
    on: (scene) => scene.crews.filter(({ phone }) => phone.offline),
    play: (_scene, { phone }) => void (phone.offline = false),
  },
  'restarts the app or the phone': {
    weight: 2,
    on: (scene) => scene.crews,
    async play(scene, { phone }) {
      await phone.device.save();
      await (scene.random() < 0.5 ? phone.launch() : phone.reboot());
    },
  },
  'signs out and in': {
    on: (scene) => scene.crews.filter(({ phone }) => !phone.offline),
    play(_scene, { phone, driver }) {
      phone.signIn(null);
      phone.signIn(driver);
    },
  },
  "sets the phone's clock": {
    weight: 2,
    on: onScreens,
    play(scene, { crew: { phone } }) {
      phone.clockError = scene.pick([0, 30 * MINUTE, -30 * MINUTE, 26 * HOUR]);
      scene.tell(`${phone.clockError / MINUTE} min out`);
    },
  },
};

function standing(trip) {
  const { kind, stop } = nextStep(trip);
  return [kind, stop?.seq, leftToCollect(trip), trip.dropAskedAt];
}
