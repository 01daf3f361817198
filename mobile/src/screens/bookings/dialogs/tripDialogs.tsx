import { CANCEL_REASONS } from '@ambufleet/core/api/bookingRecord';
import { choice } from '@ambufleet/core/api/fields';
import { tripsApi } from '@ambufleet/core/api/trips';
import { formatRupees } from '@ambufleet/core/money';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { CANCEL_REASON_NAMES } from '../../../components/bookings/wording';
import { EndpointDialog } from '../../../components/records/EndpointDialog';
import { useMay } from '../../../data/session/useProfile';
import { Notice } from '../../../ui/Notice';
import { optionsOf } from '../../../ui/option';
import { RupeeField } from '../../../ui/RupeeField';
import { SelectField } from '../../../ui/SelectField';
import { TextField } from '../../../ui/TextField';
import type { BookingDialogProps } from './props';

const cancelling = {
  ...tripsApi.transition,
  body: tripsApi.transition.body.extend({ reason: choice(CANCEL_REASONS) }),
};
const reissuing = { ...tripsApi.reissueCode, body: z.object({}) };

type Cancelling = typeof cancelling.body;

function ChargeField({
  control,
  paid,
}: {
  control: Control<z.input<Cancelling>, unknown, z.output<Cancelling>>;
  paid: number;
}) {
  const rest = Math.max(0, paid - (useWatch({ control, name: 'charge' }) || 0));
  return (
    <RupeeField
      control={control}
      name="charge"
      label="Charge to keep (optional)"
      hint={`Of the ${formatRupees(paid)} advance, ${formatRupees(rest)} will be owed back.`}
    />
  );
}

export function CancelDialog({ booking: { id, number, driverName, paid }, onClose }: BookingDialogProps) {
  const mayCharge = useMay()(tripsApi.adjustFare);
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
          {paid > 0 &&
            (mayCharge ? (
              <ChargeField control={control} paid={paid} />
            ) : (
              <Notice
                message={`The advance of ${formatRupees(paid)} will be owed back, less any charge that the operator keeps.`}
              />
            ))}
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
