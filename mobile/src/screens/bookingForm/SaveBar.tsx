import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { formatRupees } from '@ambufleet/core/money';
import Siren from 'lucide-react-native/icons/siren';
import { useFormState, useWatch } from 'react-hook-form';
import { formatRange } from '../../text/fare';
import { dotted } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeDistance } from './FareCard';
import type { BookingFormState } from './formSchema';
import type { Pricing } from './usePricing';
import { leavesDropOpen } from './values';

interface SaveBarProps {
  form: BookingFormState;
  pricing: Pricing;
  /** For an edit; null was "fare pending". */
  fareBefore?: number | null;
  label: string;
  /** The last save got no answer. */
  isInDoubt: boolean;
  onSave: () => unknown;
  /** Given, it is the main action: saves, and sends the nearest free vehicle. */
  onSend?: () => unknown;
}

function summarise(
  { quote, priced, range, terms, error, isUpdating }: Pricing,
  before?: number | null,
): [fare: string, detail: string] {
  const isAgreed = terms.agreedFare !== null;
  if (error && !isAgreed) return ['No fare', 'The route failed'];
  if (isUpdating && !isAgreed) return ['Pricing…', 'Finding the route'];
  if (!quote && !isAgreed) return ['No fare yet', 'Add a pickup and a drop'];
  const fare = priced?.fare ?? null;
  const basis = range ? `Likely ${formatRange(range)}` : quote && describeDistance(quote);
  const now = fare === null ? 'Fare pending' : formatRupees(fare);
  if (before === undefined || before === fare) return [now, (isAgreed ? 'Agreed fare' : basis) ?? ''];
  if (before === null) return [now, 'Was pending'];
  const change =
    fare === null ? '' : `, ${formatRupees(Math.abs(fare - before))} ${fare > before ? 'more' : 'less'}`;
  return [now, `Was ${formatRupees(before)}${change}`];
}

export function SaveBar({
  form: { control },
  pricing,
  fareBefore,
  label,
  isInDoubt,
  onSave,
  onSend,
}: SaveBarProps) {
  const { errors, isSubmitting } = useFormState({ control });
  const [priority, stops, type] = useWatch({ control, name: ['priority', 'stops', 'vehicleType'] });
  const [fare, detail] =
    leavesDropOpen({ priority, stops }) && pricing.terms.agreedFare === null
      ? ['Fare pending', 'Until the drop is set']
      : summarise(pricing, fareBefore);
  return (
    <>
      {isInDoubt ? (
        <Notice
          tone="red"
          title="Perhaps not saved"
          message={`${errors.root?.message ?? 'No answer came.'} Saving again will not book it twice.`}
        />
      ) : (
        errors.root?.message !== undefined && (
          <Notice tone="red" title="Not saved" message={errors.root.message} />
        )
      )}
      <Row gap="md">
        <Column grow gap="none" role="status" aria-label="Fare so far">
          <Text variant="cardTitle" style={{ fontSize: 20, lineHeight: 26 }}>
            {fare}
          </Text>
          {/* The tiles may be out of sight, and the type decides who is sent. */}
          <Text variant="caption">{dotted(onSend && VEHICLE_TYPE_NAMES[type], detail)}</Text>
        </Column>
        {onSend ? (
          <Button size="small" kind="secondary" label="Save only" onPress={onSave} />
        ) : (
          <Button label={label} busy={isSubmitting} onPress={onSave} />
        )}
      </Row>
      {onSend && <Button icon={Siren} label="Save and send nearest" busy={isSubmitting} onPress={onSend} />}
    </>
  );
}
