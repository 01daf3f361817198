import type { FarePreview } from '@ambufleet/core/api/mishaps';
import { formatRupees } from '@ambufleet/core/money';
import { dotted } from '../../text/format';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Text } from '../../ui/Text';

function describe({ routeKm, fare }: FarePreview['before']): string {
  return dotted(routeKm !== null && `${routeKm} km`, fare === null ? 'Fare pending' : formatRupees(fare));
}

function explainTerms({ lines, computedFare, endsFixedPrice, raisesAgreedFare }: FarePreview): string | null {
  if (!lines.some(({ kind }) => kind === 'agreed'))
    return endsFixedPrice ? 'The fixed price no longer applies.' : null;
  const byRates = computedFare === null ? '' : ` The rates would give ${formatRupees(computedFare)}.`;
  return raisesAgreedFare
    ? `The agreed fare rises, since only an admin can give more off. Tell the caller.${byRates}`
    : `The agreed fare stands until you change it.${byRates}`;
}

/** What a change of route does to the fare, before it is saved. `note` says how the distance is made up. */
export function FareChange({ preview, note }: { preview: FarePreview; note?: string | null }) {
  return (
    <Card role="status" aria-label="Fare after the change">
      <Fact label="Until now">{describe(preview.before)}</Fact>
      <Fact strong label="New fare">
        {describe(preview)}
      </Fact>
      <Text variant="caption">
        {preview.fare !== null
          ? [note, explainTerms(preview), 'Any waiting is added at the drop.'].filter(Boolean).join(' ')
          : preview.source === 'road' || preview.source === 'manual'
            ? 'There is no rate card for this vehicle type.'
            : 'The map has no road for this. Type the distance, or price the trip later.'}
      </Text>
    </Card>
  );
}
