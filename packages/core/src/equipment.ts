import type { Need } from './api/needs';
import type { VehicleType } from './api/vehicles';

/** What a vehicle is listed with until an admin says otherwise: only what makes it that type. In the order of `NEEDS`. */
export const USUALLY_CARRIED: Record<VehicleType, Need[]> = {
  BLS: ['oxygen', 'suction'],
  ALS: ['oxygen', 'ventilator', 'monitor', 'suction', 'paramedic'],
  PTS: [],
  mortuary: [],
};
