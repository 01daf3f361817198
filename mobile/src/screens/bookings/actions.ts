import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Role } from '@ambufleet/core/api/endpoint';
import { refundOwed, takesAdvance } from '@ambufleet/core/balance';
import { isActive, isBeforePickup } from '@ambufleet/core/bookingStatus';
import { openHandover } from '@ambufleet/core/handover';
import Ambulance from 'lucide-react-native/icons/ambulance';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import Hand from 'lucide-react-native/icons/hand';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { isFarePending, needsDrop } from '../../components/bookings/standing';

/** In the order that they are offered. */
export const ACTIONS = {
  assign: { label: 'Assign', icon: Ambulance },
  pay: { label: 'Record payment', icon: Wallet },
  refund: { label: 'Record refund', icon: HandCoins },
  keepCharge: { label: 'Adjust charge', icon: Scale },
  track: { label: 'Show on map', icon: MapIcon },
  edit: { label: 'Edit', icon: Pencil },
  editSeries: { label: 'Edit', icon: Pencil },
  price: { label: 'Price trip', icon: IndianRupee },
  standIn: { label: 'Act for the driver', icon: Hand },
  correct: { label: 'Correct details', icon: FilePen },
  advance: { label: 'Take advance', icon: Wallet },
  addCost: { label: 'Add toll or parking', icon: Ticket },
  unassign: { label: 'Unassign', icon: Undo },
  changeCrew: { label: 'Change crew', icon: Repeat },
  setDrop: { label: 'Set drop', icon: MapPin },
  changeDrop: { label: 'Change drop', icon: MapPin },
  moveHandover: { label: 'Set handover place', icon: MapPin },
  reissue: { label: 'Re-issue code', icon: KeyRound },
  replay: { label: 'Replay trip', icon: Play },
  bookAgain: { label: 'Book again', icon: CopyPlus },
  returnTrip: { label: 'Return trip', icon: ArrowLeftRight },
  adjust: { label: 'Adjust fare', icon: Scale },
  writeOff: { label: 'Write off', icon: CircleOff },
  cancel: { label: 'Cancel booking', icon: Ban },
  cancelSeries: { label: 'Cancel booking', icon: Ban },
};
export type Action = keyof typeof ACTIONS;

/** What the role can do to the booking as it stands. The server has the last word. */
export function actionsFor(booking: Booking, role: Role): Action[] {
  const { status, fareFinal, balance, stops } = booking;
  const desk = role === 'admin' || role === 'dispatcher';
  const pending = status === 'pending';
  const cancelled = status === 'cancelled';
  const steering = desk && isActive(status);
  const owed = (balance ?? 0) > 0;
  const mayCancel = desk ? isBeforePickup(status) : pending;
  const offered: Record<Action, boolean> = {
    assign: desk && pending && !booking.paused && !booking.whenReady,
    pay: desk && owed,
    refund: desk && refundOwed(booking) > 0,
    keepCharge: desk && cancelled && booking.paid > 0,
    advance: desk && takesAdvance(booking),
    addCost: desk && !pending && !cancelled,
    track: steering,
    edit: pending && !booking.seriesId,
    editSeries: pending && !!booking.seriesId,
    correct: desk && !pending && !booking.anonymisedAt,
    price: desk && isFarePending(booking) && !needsDrop(booking),
    standIn: steering,
    unassign: desk && status === 'dispatched',
    changeCrew: steering,
    setDrop: desk && needsDrop(booking),
    changeDrop: steering && !needsDrop(booking),
    moveHandover: desk && openHandover(booking) !== null,
    reissue: desk && isBeforePickup(status),
    replay: desk && (cancelled ? booking.dispatchedAt : booking.droppedAt) !== null && stops.length > 0,
    bookAgain: stops.length > 0,
    returnTrip: stops.length > 0 && status !== 'cancelled' && !needsDrop(booking),
    adjust: desk && !cancelled && fareFinal !== null,
    writeOff: role === 'admin' && owed,
    cancel: mayCancel && !booking.seriesId,
    cancelSeries: mayCancel && !!booking.seriesId,
  };
  return (Object.keys(ACTIONS) as Action[]).filter((action) => offered[action]);
}
