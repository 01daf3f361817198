import { MINUTE, SECOND } from './time';

export const BOOKING_STATUSES = [
  'pending',
  'dispatched',
  'picked_up',
  'dropped',
  'completed',
  'cancelled',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

const MOVES: Record<BookingStatus, readonly BookingStatus[]> = {
  pending: ['dispatched', 'cancelled'],
  dispatched: ['pending', 'picked_up', 'cancelled'],
  picked_up: ['dropped'],
  dropped: ['completed'],
  completed: [],
  cancelled: [],
};

export const STATUS_NAMES: Record<BookingStatus, string> = {
  pending: 'Pending',
  dispatched: 'Dispatched',
  picked_up: 'Picked Up',
  dropped: 'Dropped',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** A trip holds its vehicle and driver in these. */
export const ACTIVE_STATUSES = ['dispatched', 'picked_up'] as const satisfies BookingStatus[];
/** The dashboard's open tickets. */
export const OPEN_STATUSES = ['pending', ...ACTIVE_STATUSES, 'dropped'] as const satisfies BookingStatus[];

export const CODE_TRIES = 5;
/** How long before its time a future booking counts as waiting. */
export const DUE_AHEAD = 45 * MINUTE;
/** How long a driver has to accept before the dispatcher is told to call. */
export const ACCEPT_WITHIN = 60 * SECOND;

export function canMove(from: BookingStatus, to: BookingStatus): boolean {
  return MOVES[from].includes(to);
}

export function isActive(status: BookingStatus): boolean {
  return status === 'dispatched' || status === 'picked_up';
}

export function isBeforePickup(status: BookingStatus): boolean {
  return status === 'pending' || status === 'dispatched';
}

/** Later than this the vehicle may be on its way, and Unassign or Change crew asks for a reason. */
export const UNDO_WITHIN = MINUTE;
