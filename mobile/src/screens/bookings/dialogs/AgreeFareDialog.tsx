import { fareTermsApi } from '@ambufleet/core/api/fareTerms';
import { AgreedFareField } from '../../../components/bookings/AgreedFareField';
import { EndpointDialog } from '../../../components/records/EndpointDialog';
import { TextField } from '../../../ui/TextField';
import type { BookingDialogProps } from './props';

export function AgreeFareDialog({ booking, onClose }: BookingDialogProps) {
  const { id, agreedFare } = booking;
  return (
    <EndpointDialog
      endpoint={fareTermsApi.agree}
      id={id}
      defaults={{ agreedFare, reason: '' }}
      title="Agree a fare"
      description={`Waiting, tolls and parking come on top${booking.extras.length > 0 ? ', and so do extras beyond what was booked' : ''}.${agreedFare === null ? '' : ' Leave it blank to go back to the rates.'}`}
      saveLabel="Save fare"
      done="Fare saved"
      onClose={onClose}
    >
      {(control) => (
        <>
          <AgreedFareField control={control} name="agreedFare" terms={booking} />
          <TextField control={control} name="reason" label="Note (optional)" />
        </>
      )}
    </EndpointDialog>
  );
}
