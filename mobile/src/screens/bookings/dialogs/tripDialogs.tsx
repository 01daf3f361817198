import { CANCEL_REASONS } from '@ambufleet/core/api/bookingRecord';
import { choice } from '@ambufleet/core/api/fields';
import { tripsApi } from '@ambufleet/core/api/trips';
import { z } from 'zod';
import { CANCEL_REASON_NAMES } from '../../../components/bookings/wording';
import { optionsOf } from '../../../ui/option';
import { SelectField } from '../../../ui/SelectField';
import { TextField } from '../../../ui/TextField';
import { EndpointDialog } from './EndpointDialog';
import type { BookingDialogProps } from './props';

const cancelling = {
  ...tripsApi.transition,
  body: tripsApi.transition.body.extend({ reason: choice(CANCEL_REASONS) }),
};
const reissuing = { ...tripsApi.reissueCode, body: z.object({}) };

export function CancelDialog({ booking: { id, number, driverName }, onClose }: BookingDialogProps) {
  return (
    <EndpointDialog
      endpoint={cancelling}
      id={id}
      defaults={{ to: 'cancelled' }}
      title={`Cancel ${number}?`}
      description={`This cannot be undone.${driverName ? ` ${driverName} will be told.` : ''}`}
      saveLabel="Cancel booking"
      done={`${number} cancelled`}
      onClose={onClose}
    >
      {(control) => (
        <>
          <SelectField
            pills
            control={control}
            name="reason"
            label="Reason"
            options={optionsOf(CANCEL_REASON_NAMES)}
          />
          <TextField control={control} name="note" label="Note (optional)" />
        </>
      )}
    </EndpointDialog>
  );
}

export function UnassignDialog({
  booking: { id, number, driverName, assignmentId },
  onClose,
}: BookingDialogProps) {
  return (
    <EndpointDialog
      endpoint={tripsApi.transition}
      id={id}
      defaults={{ to: 'pending', assignmentId }}
      title={`Unassign ${number}?`}
      description={`It goes back to Pending, and ${driverName ?? 'the driver'} is told.`}
      saveLabel="Unassign"
      done={`${number} is Pending again`}
      onClose={onClose}
    >
      {(control) => <TextField control={control} name="reason" label="Reason (optional)" />}
    </EndpointDialog>
  );
}

export function ReissueDialog({ booking, onClose }: BookingDialogProps) {
  return (
    <EndpointDialog
      endpoint={reissuing}
      id={booking.id}
      defaults={{}}
      title="Issue a new patient code?"
      description="The old code stops working, and the driver’s tries start again. Share the new one with the patient."
      saveLabel="Issue new code"
      done="New code issued"
      onClose={onClose}
    />
  );
}
