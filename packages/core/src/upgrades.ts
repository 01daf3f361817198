import type { Booking } from './api/bookingRecord';
import type { VehicleType } from './api/vehicles';
import { boardedAt } from './handover';

/** The types that can do a booked type's work, least first. A mortuary van never carries a patient. */
const BIGGER_TYPES: Record<VehicleType, readonly VehicleType[]> = {
  PTS: ['BLS', 'ALS'],
  BLS: ['ALS'],
  ALS: [],
  mortuary: [],
};

export function isBigger(sent: VehicleType, booked: VehicleType): boolean {
  return BIGGER_TYPES[booked].includes(sent);
}

/** Whether a type could not do the booked type's work. */
export function isLesser(sent: VehicleType, booked: VehicleType): boolean {
  return isBigger(booked, sent);
}

/**
 * Whether a type may be sent in place of the booked one. For someone who is already aboard, a lesser one is better than
 * a broken one, and any vehicle may relieve a mortuary van.
 */
export function mayStandIn(
  sent: VehicleType,
  trip: Pick<Booking, 'vehicleType'> & Parameters<typeof boardedAt>[0],
): boolean {
  if (sent === trip.vehicleType || sent === 'mortuary') return false;
  return isBigger(sent, trip.vehicleType) || boardedAt(trip) !== null;
}
