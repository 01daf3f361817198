import type { BookingListener, Feature } from '../http/host';
import { alertsRoutes } from './alerts/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { bookingsRoutes } from './bookings/routes';
import { candidatesRoutes } from './candidates/routes';
import { dashboardRoutes } from './dashboard/routes';
import { recordBooking } from './demand/history/recordBookings';
import { demandRoutes } from './demand/routes';
import { googleTilesRoutes } from './googleTiles/routes';
import { hospitalsRoutes } from './hospitals/routes';
import { intakeRoutes } from './intake/routes';
import { invoicesRoutes } from './invoices/routes';
import { notificationsRoutes } from './notifications/routes';
import { organisationRoutes } from './organisation/routes';
import { paymentsRoutes } from './payments/routes';
import { refreshOwnPlaces } from './places/ownPlaces';
import { placesRoutes } from './places/routes';
import { privacyRoutes } from './privacy/routes';
import { quotesRoutes } from './quotes/routes';
import { rateCardsRoutes } from './rateCards/routes';
import { eraseSignature, receiptsRoutes } from './receipts/routes';
import { reportsRoutes } from './reports/routes';
import { routingRoutes } from './routing/routes';
import { shiftsRoutes } from './shifts/routes';
import { staffRoutes } from './staff/routes';
import { trackingRoutes } from './tracking/routes';
import { feedSilenceOf } from './tracking/rules/sweep';
import { followBooking } from './tracking/trips/tripChanges';
import { usersRoutes } from './users/routes';
import { vehiclesRoutes } from './vehicles/routes';

export const features: Feature[] = [
  alertsRoutes(feedSilenceOf),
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

export const bookingListeners: BookingListener[] = [
  recordBooking,
  refreshOwnPlaces,
  eraseSignature,
  followBooking,
];
