import { z } from 'zod';
import { DESK, endpoint } from './endpoint';
import { VEHICLE_STATES } from './vehicles';

const dashboard = z.object({
  openTickets: z.number(),
  /** Final fares of the trips completed today, and the charges kept of those cancelled. */
  revenueToday: z.number(),
  /** Advances included, and less refunds. */
  collectedToday: z.number(),
  /** The balances of Dropped and Completed trips, of any day. */
  owedByCallers: z.number(),
  tripsOwing: z.number(),
  refundsOwed: z.number(),
  tripsOwedRefund: z.number(),
  vehicles: z.record(z.enum(VEHICLE_STATES), z.number()),
  /** Pending, and due within 45 minutes. */
  waiting: z.number(),
  paymentsInReview: z.number(),
  /** Which steps of setting up are done. */
  setup: z.record(z.enum(['map', 'rateCard', 'vehicle', 'driver', 'shift', 'booking']), z.boolean()),
});
export type Dashboard = z.output<typeof dashboard>;

export const dashboardApi = {
  read: endpoint({
    method: 'GET',
    path: '/dashboard',
    summary: 'Live key figures',
    access: DESK,
    response: dashboard,
  }),
};
