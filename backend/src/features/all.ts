import { clearWithBooking, deleteWithBooking, deleteWithUser, keep, type Eraser } from '../db/erasers';
import { alerts } from '../db/schema/alerts';
import { auditEntries } from '../db/schema/audit';
import { assignments, bookings } from '../db/schema/bookings';
import { bookedPickups } from '../db/schema/demand';
import { familyLinks } from '../db/schema/familyLinks';
import { creditNotes, invoices, tripBills } from '../db/schema/invoices';
import { notifications } from '../db/schema/notifications';
import { payments } from '../db/schema/payments';
import { shifts } from '../db/schema/shifts';
import { signatures } from '../db/schema/signatures';
import { lateTracks, tripLines } from '../db/schema/tracking';
import { idempotencyKeys, sessions, signInCodes } from '../db/schema/users';
import type { BookingListener, Feature } from '../http/host';
import { alertsRoutes } from './alerts/routes';
import { eraseSosPlaces } from './alerts/sos';
import { followAnswer } from './alerts/unaccepted';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { followPickups } from './bookings/pickupAlerts';
import { bookingsRoutes } from './bookings/routes';
import { NO_PATIENT_DATA } from './bookings/view';
import { candidatesRoutes } from './candidates/routes';
import { sendingNearest } from './candidates/sendNearest';
import { cashRoutes } from './cash/routes';
import { dashboardRoutes } from './dashboard/routes';
import { expectedPickups } from './demand/expectedPickups';
import { eraseDistricts, recordBooking } from './demand/history/recordBookings';
import { demandRoutes } from './demand/routes';
import { extrasRoutes } from './extras/routes';
import { keepLink } from './familyLink/links';
import { familyLinkRoutes } from './familyLink/routes';
import { fixedPricesRoutes } from './fixedPrices/routes';
import { googleTilesRoutes } from './googleTiles/routes';
import { hospitalsRoutes } from './hospitals/routes';
import { intakeRoutes } from './intake/routes';
import { invoicesRoutes } from './invoices/routes';
import { listsRoutes } from './lists/routes';
import { notificationsRoutes } from './notifications/routes';
import { organisationRoutes } from './organisation/routes';
import { paymentsRoutes } from './payments/routes';
import { ownPlacesOf, refreshOwnPlaces } from './places/ownPlaces';
import { placesRoutes } from './places/routes';
import { planRoutes } from './plan/routes';
import { privacyRoutes } from './privacy/routes';
import {
  blankUserInAlertNotes,
  blankUserInAuditNotes,
  blankUserInBookings,
  blankUserInCashHandovers,
  blankUserInSavedPlaces,
  blankUserInInvoicePayments,
  blankUserInPayments,
  eraseAuditNotes,
  eraseNameAndPhone,
} from './privacy/userErasers';
import { quotesRoutes } from './quotes/routes';
import { rateCardsRoutes } from './rateCards/routes';
import { receiptsRoutes } from './receipts/routes';
import { issueTripBill, readdressTripBill } from './receipts/tripBill';
import { reportsRoutes } from './reports/routes';
import { routingRoutes } from './routing/routes';
import { shiftsRoutes } from './shifts/routes';
import { staffRoutes } from './staff/routes';
import { forgetTracker } from './tracking/feed/attachment';
import { trackingRoutes } from './tracking/routes';
import { feedSilenceOf } from './tracking/rules/sweep';
import { eraseTrack } from './tracking/trips/eraseTrack';
import { followLateness } from './tracking/trips/late';
import { followBooking } from './tracking/trips/tripChanges';
import { usersRoutes } from './users/routes';
import { vehiclesRoutes } from './vehicles/routes';

export const features: Feature[] = [
  alertsRoutes(feedSilenceOf),
  auditRoutes,
  authRoutes,
  bookingsRoutes(sendingNearest),
  candidatesRoutes,
  cashRoutes,
  dashboardRoutes,
  demandRoutes,
  extrasRoutes,
  familyLinkRoutes,
  fixedPricesRoutes,
  googleTilesRoutes,
  (host) => hospitalsRoutes(host, ownPlacesOf(host.context.db).forget),
  intakeRoutes,
  invoicesRoutes,
  listsRoutes,
  notificationsRoutes,
  organisationRoutes,
  paymentsRoutes,
  placesRoutes,
  planRoutes(expectedPickups),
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
  vehiclesRoutes(forgetTracker),
];

export const bookingListeners: BookingListener[] = [
  // First, since bill numbers are always locked before the notifications' counter.
  issueTripBill,
  readdressTripBill,
  recordBooking,
  refreshOwnPlaces,
  followBooking,
  followPickups,
  followAnswer,
  keepLink,
  followLateness,
];

/** `erasers.test.ts` fails for a table tied to a booking or a user, or a free-form column of one, that is not here. */
export const erasers: Eraser[] = [
  // When a booking is anonymised.
  eraseTrack,
  clearWithBooking(bookings, bookings.id, NO_PATIENT_DATA),
  clearWithBooking(payments, payments.bookingId, { reference: null }),
  clearWithBooking(alerts, alerts.bookingId, { ackNote: null, place: null }),
  deleteWithBooking(familyLinks.bookingId),
  deleteWithBooking(signatures.bookingId),
  deleteWithBooking(tripLines.bookingId),
  eraseDistricts,
  eraseAuditNotes,

  // When a user is erased.
  eraseNameAndPhone,
  deleteWithUser(sessions.userId),
  deleteWithUser(signInCodes.userId),
  deleteWithUser(notifications.userId),
  blankUserInAuditNotes,
  blankUserInBookings,
  blankUserInSavedPlaces,
  blankUserInAlertNotes,
  eraseSosPlaces,
  blankUserInCashHandovers,
  blankUserInPayments,
  blankUserInInvoicePayments,

  // What stays, since it names nobody.
  keep(assignments),
  keep(auditEntries, 'action', 'from', 'to', 'changes'),
  keep(bookedPickups, 'cells'),
  keep(
    bookings,
    'number',
    'referralSource',
    'codeNonce',
    'codeHash',
    'routeKm',
    'legs',
    'rateCard',
    'fixedPrice',
    'extras',
  ),
  keep(bookings, 'costs'),
  keep(creditNotes, 'number'),
  keep(idempotencyKeys, 'keyHash', 'recordId'),
  keep(
    invoices,
    'number',
    'period',
    'hospitalName',
    'billingName',
    'billingAddress',
    'hospitalGstin',
    'plates',
  ),
  keep(lateTracks),
  keep(tripBills, 'number', 'recipient', 'trip'),
  keep(payments, 'receiptNumber', 'reviewReason'),
  keep(shifts, 'switchedAt'),
];
