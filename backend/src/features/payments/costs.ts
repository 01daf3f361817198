import { randomUUID } from 'node:crypto';
import { COST_NAMES, MAX_COSTS, type Cost } from '@ambufleet/core/api/costs';
import type { Received } from '@ambufleet/core/api/endpoint';
import type { costsApi } from '@ambufleet/core/api/tripCosts';
import { finalFareWith } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { clampMoment, toMillis } from '@ambufleet/core/time';
import { conflict, forbidden } from '../../http/refusals';
import { wrongStatus, type LockedBooking } from '../bookings/lockedBooking';
import { completeIfSettled, tellOfDebt, withFinalFare } from '../bookings/settlement';
import { selectDriversOf } from './view';

const describeCost = ({ kind, amount }: Cost) => `${COST_NAMES[kind]} ${formatRupees(amount)}`;

async function storeCosts(
  booking: LockedBooking,
  costs: Cost[],
  cost: Cost,
  event: { action: 'cost_added' | 'cost_removed'; at?: string },
): Promise<void> {
  const { record } = booking;
  const fareFinal = finalFareWith(record, costs);
  await booking.change(
    { costs, ...(fareFinal !== null && withFinalFare(record, fareFinal)) },
    { ...event, to: describeCost(cost) },
  );
}

/** The desk's entry for a cost that a driver with no signal had already recorded, and then phoned in. */
function findPhonedIn(
  { record, caller }: LockedBooking,
  cost: Cost,
  drivers: { id: string }[],
): Cost | undefined {
  if (caller.actor.role !== 'driver') return;
  return record.costs.find(
    ({ kind, amount, addedBy, at }) =>
      kind === cost.kind &&
      amount === cost.amount &&
      toMillis(at) > toMillis(cost.at) &&
      !drivers.some(({ id }) => id === addedBy),
  );
}

/** What a crew paid on the road is real, though the trip has since been taken from them or cancelled. */
export async function addCost(
  booking: LockedBooking,
  { id, kind, amount, at }: Received<typeof costsApi.add>['body'],
): Promise<void> {
  const { tx, record, caller } = booking;
  if (record.costs.some((cost) => cost.id === id)) return;
  const drivers = await selectDriversOf(tx, record.id);
  if (drivers.length === 0) throw wrongStatus(record, 'charged a toll or parking');
  const paidAt = clampMoment(at ?? undefined, record.createdAt, caller.now);
  const cost = { id: id ?? randomUUID(), kind, amount, addedBy: caller.actor.id, at: paidAt };
  const phonedIn = findPhonedIn(booking, cost, drivers);
  if (phonedIn) {
    // The driver's takes its place, so that it cannot stand for a second one too.
    const costs = record.costs.map((other) => (other === phonedIn ? cost : other));
    const to = `${describeCost(cost)}, in place of the desk's entry`;
    return booking.change({ costs }, { action: 'cost_added', to, at: paidAt });
  }
  if (record.costs.length >= MAX_COSTS)
    throw conflict('too_many_costs', `A trip takes at most ${MAX_COSTS} tolls and parking charges.`, {
      most: MAX_COSTS,
    });
  await storeCosts(booking, [...record.costs, cost], cost, { action: 'cost_added', at: paidAt });
  if (caller.actor.id !== record.driverId) await tellOfDebt(booking);
}

/** One that is already off stays off: the desk and a driver with no signal may both have seen the mistake. */
export async function removeCost(booking: LockedBooking, costId: string): Promise<void> {
  const { record, caller } = booking;
  const cost = record.costs.find(({ id }) => id === costId);
  if (!cost) return;
  if (caller.actor.role === 'driver' && cost.addedBy !== caller.actor.id)
    throw forbidden('Someone else added this. Ask the office to take it off.');
  const rest = record.costs.filter((other) => other !== cost);
  await storeCosts(booking, rest, cost, { action: 'cost_removed' });
  await completeIfSettled(booking, caller.now);
}
