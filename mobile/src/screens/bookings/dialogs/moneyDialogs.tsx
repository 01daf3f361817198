import { paise } from '@ambufleet/core/api/fields';
import { paymentsApi, type Payment } from '@ambufleet/core/api/payments';
import { tripsApi } from '@ambufleet/core/api/trips';
import { formatRupees } from '@ambufleet/core/money';
import { fareOf } from '../../../components/bookings/wording';
import { NumberField } from '../../../ui/NumberField';
import { RupeeField } from '../../../ui/RupeeField';
import { TextField } from '../../../ui/TextField';
import { EndpointDialog } from './EndpointDialog';
import type { BookingDialogProps } from './props';

/** To the API a blank amount means all that is owed, which a slip of the finger must not say. */
const writingOff = {
  ...tripsApi.writeOff,
  body: tripsApi.writeOff.body.extend({ amount: paise.min(1, 'must be more than zero') }),
};

export function PriceDialog({ booking: { id, source, routeKm }, onClose }: BookingDialogProps) {
  const estimate = source === 'estimate' ? ` The straight-line estimate is ${routeKm} km.` : '';
  return (
    <EndpointDialog
      endpoint={tripsApi.price}
      id={id}
      defaults={{ manualKm: source === 'manual' ? routeKm : null }}
      title="Price this trip"
      description="The fare comes from the rate card and the distance."
      saveLabel="Price trip"
      done="Trip priced"
      onClose={onClose}
    >
      {(control) => (
        <NumberField
          control={control}
          name="manualKm"
          label="Distance"
          unit="km"
          hint={`Leave it blank to measure by road.${estimate}`}
        />
      )}
    </EndpointDialog>
  );
}

export function AdjustFareDialog({ booking, onClose }: BookingDialogProps) {
  return (
    <EndpointDialog
      endpoint={tripsApi.adjustFare}
      id={booking.id}
      defaults={{ fareFinal: booking.fareFinal ?? undefined, reason: '' }}
      title="Adjust the fare"
      description={`It is ${fareOf(booking)} now.`}
      saveLabel="Adjust fare"
      done="Fare adjusted"
      onClose={onClose}
    >
      {(control) => (
        <>
          <RupeeField control={control} name="fareFinal" label="New fare" />
          <TextField control={control} name="reason" label="Reason" />
        </>
      )}
    </EndpointDialog>
  );
}

export function WriteOffDialog({ booking: { id, balance }, onClose }: BookingDialogProps) {
  return (
    <EndpointDialog
      endpoint={writingOff}
      id={id}
      defaults={{ amount: balance ?? undefined, reason: '' }}
      title="Write off what is owed"
      description="It will not be collected. This cannot be undone."
      saveLabel="Write off"
      done="Written off"
      onClose={onClose}
    >
      {(control) => (
        <>
          <RupeeField control={control} name="amount" label="Amount" />
          <TextField control={control} name="reason" label="Reason" />
        </>
      )}
    </EndpointDialog>
  );
}

export function ReverseDialog({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  return (
    <EndpointDialog
      endpoint={paymentsApi.reverse}
      id={payment.id}
      defaults={{ reason: '' }}
      title={`Reverse ${formatRupees(payment.amount)}?`}
      description={`The payment stays in the books beside its reversal, and the amount is owed again.${
        payment.method === 'billed' ? ' If it has been invoiced, the hospital gets a credit note.' : ''
      }`}
      saveLabel="Reverse payment"
      done="Payment reversed"
      onClose={onClose}
    >
      {(control) => <TextField control={control} name="reason" label="Reason" />}
    </EndpointDialog>
  );
}
