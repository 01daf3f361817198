import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { ApiError, type ApiClient } from '@ambufleet/core/api/client';
import type { CostKind } from '@ambufleet/core/api/costs';
import { emergenciesApi } from '@ambufleet/core/api/emergencies';
import { mishapsApi } from '@ambufleet/core/api/mishaps';
import { paymentsApi, type Payment, type PaymentMethod } from '@ambufleet/core/api/payments';
import { receiptsApi } from '@ambufleet/core/api/receipts';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { tripsApi } from '@ambufleet/core/api/trips';
import type { StopMark } from '@ambufleet/core/stopIdentity';
import { elapsedAtLeast } from './stopwatch';

/** What a driver can record without signal. The patient code is not among them: only the server knows it. */
export type TripStep =
  | { kind: 'accept' | 'takeOver' | 'askDrop' | 'complete' }
  | { kind: 'drop'; pin?: number }
  | { kind: 'decline'; reason: string }
  | ({ kind: 'arrive'; farKm?: number } & StopMark)
  | ({ kind: 'depart'; waitedMs?: number } & StopMark)
  | { kind: 'addCost'; cost: { id: string; kind: CostKind; amount: number } }
  | { kind: 'removeCost'; costId: string }
  | { kind: 'sign'; path: string }
  | { kind: 'pay'; amount: number; method: PaymentMethod; reference: string | null };

export interface QueuedAction {
  /** The Idempotency-Key. */
  key: string;
  userId: string;
  bookingId: string;
  bookingNumber: string;
  assignmentId: string | null;
  /** When it happened, on the server's clock. */
  at: string;
  /** The phone's uptime then. The first release did not store it. */
  uptime?: number;
  step: TripStep;
}

export interface Delivery {
  trip?: Booking;
  payment?: Payment;
}

const NOT_OUR_SERVER = 'unexpected_answer';
const STATUSES_TO_RETRY = [401, 408, 429];

/** A hospital's Wi-Fi portal answers every call with 200 and a page of its own, which is no delivery. */
export function distrustingPortals(api: ApiClient): ApiClient {
  return async (endpoint, ...input) => {
    const answer = await api(endpoint, ...input);
    if (typeof answer === 'object') return answer;
    throw new ApiError(0, { code: NOT_OUR_SERVER, message: 'Cannot reach the server.' });
  };
}

/** Whether the server itself said no, so that sending the same again would not help. */
export function isFinalRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.problem.code === NOT_OUR_SERVER) return false;
  return error.status >= 400 && error.status < 500 && !STATUSES_TO_RETRY.includes(error.status);
}

/** The step is in order, but the server cannot take it until someone has entered the patient code. */
export function awaitsCode(error: unknown): boolean {
  return error instanceof ApiError && error.problem.code === 'code_needed';
}

export async function deliver(api: ApiClient, action: QueuedAction, uptime: number): Promise<Delivery> {
  const { step, bookingId: id, key: idempotencyKey, at, assignmentId } = action;
  const ageMs = action.uptime === undefined ? undefined : elapsedAtLeast(action.uptime, uptime);
  const body = { at, assignmentId, ageMs };
  const call = { params: { id }, idempotencyKey, body };

  switch (step.kind) {
    case 'accept':
      return { trip: await api(tripsApi.accept, call) };
    case 'takeOver':
      return { trip: await api(mishapsApi.takeOver, call) };
    case 'askDrop':
      return { trip: await api(emergenciesApi.askForDrop, call) };
    case 'arrive':
    case 'depart': {
      const { kind, seq, ...timing } = step;
      return {
        trip: await api(tripsApi[kind], { ...call, params: { id, seq }, body: { ...body, ...timing } }),
      };
    }
    case 'decline':
      return {
        trip: await api(tripsApi.transition, {
          ...call,
          body: { ...body, to: 'pending', reason: step.reason },
        }),
      };
    case 'drop':
    case 'complete': {
      const { kind, ...seen } = step;
      const to = kind === 'drop' ? 'dropped' : 'completed';
      return { trip: await api(tripsApi.transition, { ...call, body: { ...body, ...seen, to } }) };
    }
    case 'addCost':
      return { trip: await api(costsApi.add, { ...call, body: { ...step.cost, at } }) };
    case 'removeCost':
      return { trip: await api(costsApi.remove, { idempotencyKey, params: { id, costId: step.costId } }) };
    case 'sign':
      await api(receiptsApi.sign, { ...call, body: { ...body, path: step.path } });
      return {};
    case 'pay': {
      const { amount, method, reference } = step;
      const tender = { ...body, bookingId: id, amount, method, reference };
      return { payment: await api(paymentsApi.create, { idempotencyKey, body: tender }) };
    }
  }
}
