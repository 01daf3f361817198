import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { byId, id, timestamp } from './fields';
import { VEHICLE_TYPES } from './vehicles';

export const candidate = z.object({
  vehicleId: id,
  regNumber: z.string(),
  type: z.enum(VEHICLE_TYPES),
  driverId: id,
  driverName: z.string(),
  /** Straight line to the first pickup; null for a vehicle that has never reported. */
  distanceKm: z.number().nullable(),
  lastFixAt: timestamp.nullable(),
  shiftEnd: timestamp,
});
export type Candidate = z.output<typeof candidate>;

export const candidatesApi = {
  list: endpoint({
    method: 'GET',
    path: '/bookings/:id/candidates',
    summary: 'Free vehicles of the right type, nearest first',
    access: DESK,
    params: byId,
    response: z.object({ items: z.array(candidate) }),
  }),
};
