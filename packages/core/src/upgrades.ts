import type { Booking } from './api/bookingRecord';
import type { VehicleType } from './api/vehicles';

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

/** Whether a type may be sent in place of the booked one. Any vehicle may relieve a mortuary van that has broken down. */
export function mayStandIn(
  sent: VehicleType,
  { vehicleType, status }: Pick<Booking, 'vehicleType' | 'status'>,
): boolean {
  return (
    isBigger(sent, vehicleType) ||
    (vehicleType === 'mortuary' && status === 'picked_up' && sent !== vehicleType)
  );
}
