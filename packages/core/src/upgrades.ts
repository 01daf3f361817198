import type { VehicleType } from './api/vehicles';

/** The types that can do a booked type's work, least first. A mortuary van neither stands in nor is stood in for. */
const BIGGER_TYPES: Record<VehicleType, readonly VehicleType[]> = {
  PTS: ['BLS', 'ALS'],
  BLS: ['ALS'],
  ALS: [],
  mortuary: [],
};

export function isBigger(sent: VehicleType, booked: VehicleType): boolean {
  return BIGGER_TYPES[booked].includes(sent);
}
