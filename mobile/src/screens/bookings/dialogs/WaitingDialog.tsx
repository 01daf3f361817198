import type { Stop } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { formatRupees } from '@ambufleet/core/money';
import { measureWait } from '@ambufleet/core/waiting';
import { useWrite } from '../../../data/queries/hooks';
import { useNow } from '../../../platform/clock';
import { formatWhen } from '../../../text/format';
import { FormDialog } from '../../../ui/FormDialog';
import { NumberField } from '../../../ui/NumberField';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { useZodForm } from '../../../ui/useZodForm';
import type { BookingDialogProps } from './props';

export function WaitingDialog({ booking, stop, onClose }: BookingDialogProps & { stop: Stop }) {
  const now = useNow();
  const { recorded, billed } = measureWait(stop, booking.scheduledAt);
  const form = useZodForm(tripsApi.confirmWaiting.body, { minutes: Math.min(recorded, billed), reason: '' });
  const confirm = useWrite(tripsApi.confirmWaiting, { onSuccess: () => toast('Waiting confirmed') });
  const [arrived, left] = [stop.arrivedAt, stop.leftAt].map((time) => time && formatWhen(time, now));
  const rate = booking.rateCard ? ` Each costs ${formatRupees(booking.rateCard.waitingPerMin)}.` : '';
  return (
    <FormDialog
      title="Confirm waiting"
      description={`${stop.address}. Arrived: ${arrived}. Left: ${left}.`}
      form={form}
      saveLabel="Confirm"
      onSave={(body) => confirm.mutateAsync({ params: { id: booking.id, seq: stop.seq }, body })}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="minutes"
        label="Minutes to bill"
        hint={`${recorded} were recorded.${rate}`}
      />
      <TextField control={form.control} name="reason" label="Note (optional)" />
    </FormDialog>
  );
}
