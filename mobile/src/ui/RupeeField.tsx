import { PAISE_PER_RUPEE, parseRupees } from '@ambufleet/core/money';
import type { FieldValues } from 'react-hook-form';
import type { Bound } from './Field';
import type { InputProps } from './Input';
import { NumberField, type Notation } from './NumberField';
import { Text } from './Text';

const RUPEES: Notation = {
  read: (typed) => parseRupees(typed) ?? NaN,
  write: (paise) => (paise / PAISE_PER_RUPEE).toFixed(paise % PAISE_PER_RUPEE ? 2 : 0),
  unreadable: 'must be in rupees, such as 1,250 or 12.50',
};

/** Typed in rupees; the form holds paise. */
export function RupeeField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & InputProps & { unit?: string },
) {
  return (
    <NumberField
      notation={RUPEES}
      before={
        <Text variant="cardTitle" tone="muted" style={{ flexShrink: 0 }}>
          ₹
        </Text>
      }
      {...props}
    />
  );
}
