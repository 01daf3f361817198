import { COST_NAMES, costInput } from '@ambufleet/core/api/costs';
import { paise } from '@ambufleet/core/api/fields';
import { paymentsApi, type Payment } from '@ambufleet/core/api/payments';
import { costsApi } from '@ambufleet/core/api/tripCosts';
import { tripsApi } from '@ambufleet/core/api/trips';
import { formatRupees } from '@ambufleet/core/money';
import { fareOf } from '../../../components/bookings/wording';
import { EndpointDialog } from '../../../components/records/EndpointDialog';
import { NumberField } from '../../../ui/NumberField';
import { optionsOf } from '../../../ui/option';
import { RupeeField } from '../../../ui/RupeeField';
import { SelectField } from '../../../ui/SelectField';
import { TextField } from '../../../ui/TextField';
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

export function CostDialog({ booking, onClose }: BookingDialogProps) {
  return (
    <EndpointDialog
      endpoint={{ ...costsApi.add, body: costInput }}
      id={booking.id}
      defaults={{ kind: 'toll' }}
      title="Add a toll or parking"
      description="It comes on top of the fare, at cost. One that the driver has entered with no signal will arrive by itself."
      saveLabel="Add to fare"
      done="Added to the fare"
      onClose={onClose}
    >
      {(control) => (
        <>
          <SelectField pills control={control} name="kind" label="Paid for" options={optionsOf(COST_NAMES)} />
          <RupeeField control={control} name="amount" label="Amount" />
        </>
      )}
    </EndpointDialog>
  );
}

export function AdjustFareDialog({ booking, onClose }: BookingDialogProps) {
  const what = booking.status === 'cancelled' ? 'charge' : 'fare';
  const held = booking.paid - booking.billed;
  const paid =
    held > 0 ? ` Of the ${formatRupees(held)} paid, anything above the new ${what} is owed back.` : '';
  return (
    <EndpointDialog
      endpoint={tripsApi.adjustFare}
      id={booking.id}
      defaults={{ fareFinal: booking.fareFinal ?? undefined, expectedFare: booking.fareFinal, reason: '' }}
      title={`Adjust the ${what}`}
      description={`It is ${fareOf(booking)} now.${paid}`}
      saveLabel={`Adjust ${what}`}
      done={what === 'fare' ? 'Fare adjusted' : 'Charge adjusted'}
      onClose={onClose}
    >
      {(control) => (
        <>
          <RupeeField control={control} name="fareFinal" label={`New ${what}`} />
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
  const what = payment.kind === 'refund' ? 'refund' : 'payment';
  return (
    <EndpointDialog
      endpoint={paymentsApi.reverse}
      id={payment.id}
      defaults={{ reason: '' }}
      title={`Reverse ${formatRupees(Math.abs(payment.amount))}?`}
      description={`The ${what} stays in the books beside its reversal, and no longer counts.${
        payment.method === 'billed' ? ' If it has been invoiced, the hospital gets a credit note.' : ''
      }`}
      saveLabel={`Reverse ${what}`}
      done={what === 'refund' ? 'Refund reversed' : 'Payment reversed'}
      onClose={onClose}
    >
      {(control) => <TextField control={control} name="reason" label="Reason" />}
    </EndpointDialog>
  );
}
