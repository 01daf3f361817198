import type { Feature } from '../http/host';
import { alertsRoutes } from './alerts/routes';
import { authRoutes } from './auth/routes';
import { bookingsRoutes } from './bookings/routes';
import { candidatesRoutes } from './candidates/routes';
import { dashboardRoutes } from './dashboard/routes';
import { demandRoutes } from './demand/routes';
import { googleTilesRoutes } from './googleTiles/routes';
import { hospitalsRoutes } from './hospitals/routes';
import { intakeRoutes } from './intake/routes';
import { notificationsRoutes } from './notifications/routes';
import { organisationRoutes } from './organisation/routes';
import { paymentsRoutes } from './payments/routes';
import { placesRoutes } from './places/routes';
import { quotesRoutes } from './quotes/routes';
import { rateCardsRoutes } from './rateCards/routes';
import { receiptsRoutes } from './receipts/routes';
import { routingRoutes } from './routing/routes';
import { shiftsRoutes } from './shifts/routes';
import { trackingRoutes } from './tracking/routes';
import { usersRoutes } from './users/routes';
import { vehiclesRoutes } from './vehicles/routes';

export const features: Feature[] = [
  alertsRoutes,
  authRoutes,
  bookingsRoutes,
  candidatesRoutes,
  dashboardRoutes,
  demandRoutes,
  googleTilesRoutes,
  hospitalsRoutes,
  intakeRoutes,
  notificationsRoutes,
  organisationRoutes,
  paymentsRoutes,
  placesRoutes,
  quotesRoutes,
  rateCardsRoutes,
  receiptsRoutes,
  routingRoutes,
  shiftsRoutes,
  trackingRoutes,
  usersRoutes,
  vehiclesRoutes,
];
