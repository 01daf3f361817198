import { computeFare, type FareTerms } from '@ambufleet/core/fare';
import { estimateFare, leastFare, undiscountedFare, withoutAgreement } from '@ambufleet/core/fareLimits';
import { formatRupees } from '@ambufleet/core/money';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useProfile } from '../../data/session/useProfile';
import { describeDifference, formatRange } from '../../text/fare';
import type { Bound } from '../../ui/Field';
import { RupeeField } from '../../ui/RupeeField';

type AgreedFareFieldProps<Values extends FieldValues, Output> = Omit<Bound<Values, Output>, 'label'> & {
  /** Of the trip, to compare the figure with. */
  terms: FareTerms;
};

function compare(agreed: unknown, unagreed: FareTerms): string {
  const [computed, range] = [computeFare(unagreed), estimateFare(unagreed)];
  if (!Number.isInteger(agreed)) return 'Replaces the computed fare, and needs no distance.';
  if (computed) return describeDifference(Number(agreed), computed.fare);
  return range
    ? `The rates would give ${formatRange(range)}.`
    : 'There is no computed fare to compare it with.';
}

/** Says how the figure differs from the rates, and how low this user may go. */
export function AgreedFareField<Values extends FieldValues, Output>({
  control,
  name,
  terms,
}: AgreedFareFieldProps<Values, Output>) {
  const { user, organisation } = useProfile();
  const agreed = useWatch({ control, name });
  const unagreed = withoutAgreement(terms);
  const least =
    user.role === 'admin' ? 0 : leastFare(undiscountedFare(unagreed), organisation.maxDiscountPercent);
  const limit = least > 0 ? ` Only an admin can go below ${formatRupees(least)}.` : '';
  return (
    <RupeeField
      control={control}
      name={name}
      label="Agreed fare"
      placeholder="None"
      hint={compare(agreed, unagreed) + limit}
    />
  );
}
