import { ApiError } from '@ambufleet/core/api/client';
import { phoneApi } from '@ambufleet/core/api/phone';
import type { Point } from '@ambufleet/core/geo';
import { SECOND, toIso } from '@ambufleet/core/time';
import { randomUUID } from 'expo-crypto';
import { serverNow } from '../../platform/clock';
import { storeValue } from '../../platform/store';
import { api } from '../api';
import { distrustingPortals } from '../offline/actions';
import { keptOnDevice } from '../offline/allowList';
import { onSessionEnd } from '../session/session';

interface Sos {
  key: string;
  at: string;
  place: Point | null;
}

/** `unsent`: a try has failed, and more will follow. */
export const sosState = storeValue<'sending' | 'unsent' | 'sent' | null>('sos', null);

const kept = keptOnDevice<Sos>('sos');
let pending: Sos | null = null;
let sending: Promise<void> | null = null;

const restored = Promise.allSettled([kept.read().then((sos) => (pending ??= sos))]);

onSessionEnd(() => {
  pending = null;
  sosState.set(null);
});

async function send(sos: Sos): Promise<void> {
  const { key: idempotencyKey, ...body } = sos;
  try {
    await distrustingPortals(api)(phoneApi.sos, { body, idempotencyKey, timeout: 6 * SECOND });
  } catch (error) {
    if (pending === sos) sosState.set('unsent');
    if (error instanceof ApiError) return;
    throw error;
  }
  if (pending !== sos) return;
  pending = null;
  sosState.set('sent');
  await kept.erase();
}

/** It has a request of its own, and waits behind neither the queue of actions nor the fixes. */
export async function sendSos(): Promise<void> {
  await restored;
  if (pending) await (sending ??= send(pending).finally(() => (sending = null)));
}

export async function raiseSos(place: Point | null): Promise<void> {
  pending ??= { key: randomUUID(), at: toIso(serverNow()), place };
  sosState.set('sending');
  // A full disk must not stop it.
  await Promise.allSettled([kept.write(pending), sendSos()]);
}
