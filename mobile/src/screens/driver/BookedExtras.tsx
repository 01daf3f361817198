import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { useT } from '../../text/i18n';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** What the caller is paying for, which the crew must bring. A trip that an earlier release stored has none. */
export function BookedExtras({ trip: { extras = [] } }: { trip: Partial<Pick<Booking, 'extras'>> }) {
  const t = useT();
  const wanted = extras.filter(({ used }) => used !== 0);
  if (wanted.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="eyebrow">{t('fareLine.extrasBooked')}</Text>
      <Row wrap gap="xs">
        {wanted.map(({ extraId, name }) => (
          <Badge key={extraId} tone="blue" label={name} />
        ))}
      </Row>
    </Column>
  );
}
