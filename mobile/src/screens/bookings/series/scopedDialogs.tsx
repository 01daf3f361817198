import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { seriesApi } from '@ambufleet/core/api/series';
import { formatRupees } from '@ambufleet/core/money';
import type { Reach } from '@ambufleet/core/series';
import { useState } from 'react';
import { describeLeftAlone, describeTrips } from '../../../components/bookings/seriesWording';
import { CANCEL_REASON_NAMES } from '../../../components/bookings/wording';
import { useWrite } from '../../../data/queries/hooks';
import { go } from '../../../navigation/go';
import { countOf } from '../../../text/format';
import { FormDialog } from '../../../ui/FormDialog';
import { Notice } from '../../../ui/Notice';
import { optionsOf } from '../../../ui/option';
import { SelectField } from '../../../ui/SelectField';
import { TextField } from '../../../ui/TextField';
import { useZodForm } from '../../../ui/useZodForm';
import type { BookingDialogProps } from '../dialogs/props';
import { CancelDialog } from '../dialogs/tripDialogs';
import { tellOutcome } from './outcome';
import { ScopeDialog } from './ScopeDialog';

function CancelTripsDialog({ booking, reach, onClose }: BookingDialogProps & { reach: Reach<Booking> }) {
  const tripIds = reach.trips.map(({ id }) => id);
  const form = useZodForm(seriesApi.cancel.body, { tripIds });
  const write = useWrite(seriesApi.cancel, {
    onSuccess: ({ items }) =>
      tellOutcome(items, tripIds, 'cancelled', ({ status }) => status === 'cancelled'),
  });
  const advances = reach.trips.reduce((sum, { paid }) => sum + paid, 0);
  const count = countOf(tripIds.length, 'trip');
  return (
    <FormDialog
      title={`Cancel ${count}?`}
      description={`${describeTrips(reach.trips)}. This cannot be undone; for a stay in hospital, pause the series instead.${booking.driverName ? ` ${booking.driverName} will be told.` : ''}`}
      form={form}
      saveLabel={`Cancel ${count}`}
      onSave={(body) => write.mutateAsync({ params: { id: booking.id }, body })}
      onClose={onClose}
    >
      {reach.leftAlone.length > 0 && <Notice message={describeLeftAlone(reach.leftAlone)} />}
      {advances > 0 && (
        <Notice
          tone="amber"
          message={`${formatRupees(advances)} paid in advance will be owed back. To keep a charge, adjust it on that trip afterwards.`}
        />
      )}
      <SelectField
        pills
        control={form.control}
        name="reason"
        label="Reason"
        options={optionsOf(CANCEL_REASON_NAMES)}
      />
      <TextField control={form.control} name="note" label="Note (optional)" />
    </FormDialog>
  );
}

export function CancelInSeriesDialog(props: BookingDialogProps) {
  const [reach, setReach] = useState<Reach<Booking> | null>(null);
  if (!reach)
    return <ScopeDialog {...props} title="Cancel which trips?" onChoose={(_, chosen) => setReach(chosen)} />;
  return reach.trips.length > 1 ? (
    <CancelTripsDialog {...props} reach={reach} />
  ) : (
    <CancelDialog {...props} />
  );
}

export function EditInSeriesDialog({ booking, onClose }: BookingDialogProps) {
  return (
    <ScopeDialog
      booking={booking}
      title="Change which trips?"
      onClose={onClose}
      onChoose={(scope) => {
        onClose();
        go('EditBooking', { id: booking.id, scope: scope === 'this' ? undefined : scope });
      }}
    />
  );
}
