import type { ComponentType } from 'react';
import { AssignSheet } from '../../components/assign/AssignSheet';
import { AdvanceDialog, PaymentDialog, RefundDialog } from '../../components/bookings/paymentDialogs';
import { CorrectionDialog } from '../../components/correction/CorrectionDialog';
import { Dialog } from '../../ui/Dialog';
import type { Action } from './actions';
import { ChangeDropDialog } from './dialogs/ChangeDropDialog';
import { AdjustFareDialog, CostDialog, PriceDialog, WriteOffDialog } from './dialogs/moneyDialogs';
import { MoveHandoverDialog } from './dialogs/MoveHandoverDialog';
import type { BookingDialogProps } from './dialogs/props';
import { SetDropDialog } from './dialogs/SetDropDialog';
import { StandInDialog } from './dialogs/StandInDialog';
import { CancelDialog, ReissueDialog, UnassignDialog } from './dialogs/tripDialogs';
import { TripReplay } from './replay/TripReplay';
import { CancelInSeriesDialog, EditInSeriesDialog } from './series/scopedDialogs';

function CrewDialog({ booking, onClose }: BookingDialogProps) {
  return <AssignSheet bookingId={booking.id} onClose={onClose} />;
}

function ReplayDialog({ booking, onClose }: BookingDialogProps) {
  return (
    <Dialog title="Trip replay" width={760} onClose={onClose}>
      <TripReplay booking={booking} />
    </Dialog>
  );
}

const DIALOGS: Partial<Record<Action, ComponentType<BookingDialogProps>>> = {
  assign: CrewDialog,
  changeCrew: CrewDialog,
  setDrop: SetDropDialog,
  changeDrop: ChangeDropDialog,
  moveHandover: MoveHandoverDialog,
  replay: ReplayDialog,
  pay: PaymentDialog,
  advance: AdvanceDialog,
  refund: RefundDialog,
  addCost: CostDialog,
  keepCharge: AdjustFareDialog,
  price: PriceDialog,
  standIn: StandInDialog,
  unassign: UnassignDialog,
  reissue: ReissueDialog,
  adjust: AdjustFareDialog,
  writeOff: WriteOffDialog,
  cancel: CancelDialog,
  cancelSeries: CancelInSeriesDialog,
  editSeries: EditInSeriesDialog,
  correct: CorrectionDialog,
};

export function ActionDialog({ action, ...props }: BookingDialogProps & { action: Action }) {
  const Content = DIALOGS[action];
  return Content ? <Content {...props} /> : null;
}
