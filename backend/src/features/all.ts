import type { Feature } from '../http/host';
import { alertsRoutes } from './alerts/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { bookingsRoutes } from './bookings/routes';
import { candidatesRoutes } from './candidates/routes';
import { dashboardRoutes } from './dashboard/routes';
import { demandRoutes } from './demand/routes';
import { googleTilesRoutes } from './googleTiles/routes';
import { hospitalsRoutes } from './hospitals/routes';
import { intakeRoutes } from './intake/routes';
import { invoicesRoutes } from './invoices/routes';
import { notificationsRoutes } from './notifications/routes';
import { organisationRoutes } from './organisation/routes';
import { paymentsRoutes } from './payments/routes';
import { placesRoutes } from './places/routes';
import { privacyRoutes } from './privacy/routes';
import { quotesRoutes } from './quotes/routes';
import { rateCardsRoutes } from './rateCards/routes';
import { receiptsRoutes } from './receipts/routes';
import { reportsRoutes } from './reports/routes';
import { routingRoutes } from './routing/routes';
import { shiftsRoutes } from './shifts/routes';
import { staffRoutes } from './staff/routes';
import { trackingRoutes } from './tracking/routes';
import { usersRoutes } from './users/routes';
import { vehiclesRoutes } from './vehicles/routes';

export const features: Feature[] = [
  alertsRoutes,
  auditRoutes,
  authRoutes,
  bookingsRoutes,
  candidatesRoutes,
  dashboardRoutes,
  demandRoutes,
  googleTilesRoutes,
  hospitalsRoutes,
  intakeRoutes,
  invoicesRoutes,
  notificationsRoutes,
  organisationRoutes,
  paymentsRoutes,
  placesRoutes,
  privacyRoutes,
  quotesRoutes,
  rateCardsRoutes,
  receiptsRoutes,
  reportsRoutes,
  routingRoutes,
  shiftsRoutes,
  staffRoutes,
  trackingRoutes,
  usersRoutes,
  vehiclesRoutes,
];
