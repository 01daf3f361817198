import type { ComponentType } from 'react';
import { AssignSheet } from '../assign/AssignSheet';
import type { Action } from './actions';
import type { BookingDialogProps } from './dialogs/props';
import { AdjustFareDialog, PaymentDialog, PriceDialog, WriteOffDialog } from './dialogs/moneyDialogs';
import { StandInDialog } from './dialogs/StandInDialog';
import { CancelDialog, ReissueDialog, UnassignDialog } from './dialogs/tripDialogs';

function CrewDialog({ booking, onClose }: BookingDialogProps) {
  return <AssignSheet bookingId={booking.id} onClose={onClose} />;
}

const DIALOGS: Partial<Record<Action, ComponentType<BookingDialogProps>>> = {
  assign: CrewDialog,
  changeCrew: CrewDialog,
  pay: PaymentDialog,
  price: PriceDialog,
  standIn: StandInDialog,
  unassign: UnassignDialog,
  reissue: ReissueDialog,
  adjust: AdjustFareDialog,
  writeOff: WriteOffDialog,
  cancel: CancelDialog,
};

export function ActionDialog({ action, ...props }: BookingDialogProps & { action: Action }) {
  const Content = DIALOGS[action];
  return Content ? <Content {...props} /> : null;
}
