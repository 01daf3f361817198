import { routeName } from '@ambufleet/core/api/fixedPrices';
import { formatRupees } from '@ambufleet/core/money';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import type { BookingFormState } from '../formSchema';
import type { Pricing } from '../usePricing';

/** The fixed prices that the stops match, and the way back from the one that was taken. */
export function FixedPriceOffer({
  form,
  pricing: { offers, terms },
}: {
  form: BookingFormState;
  pricing: Pricing;
}) {
  const choose = (id: string | null) => form.setValue('fixedPriceId', id);
  if (typeof terms.agreedFare === 'number') return null;
  if (terms.fixedPrice)
    return (
      <Button size="small" kind="quiet" label="Use the rate card instead" onPress={() => choose(null)} />
    );
  return offers.map((offer) => (
    <Notice
      key={offer.id}
      tone="blue"
      title="Fixed price for this route"
      message={routeName(offer)}
      action={
        <Button
          size="small"
          kind="secondary"
          label={`Use ${formatRupees(offer.price)}`}
          onPress={() => choose(offer.id)}
        />
      }
    />
  ));
}
