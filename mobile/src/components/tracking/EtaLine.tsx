import type { Arrival, Eta } from '@ambufleet/core/api/eta';
import { MINUTE } from '@ambufleet/core/time';
import { useNow } from '../../platform/clock';
import { dotted, formatAgo, formatTime } from '../../text/format';
import { formatEta, formatKm } from '../../text/travel';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** `to` is for where the stop is not already named beside it. */
export function EtaLine({ eta, to }: { eta: Eta | null; to?: Arrival['to'] }) {
  const now = useNow();
  if (!eta) return null;
  const { minutes, km, source, oldFixAt } = eta;
  return (
    <Column gap="none">
      <Row wrap align="baseline">
        <Text variant="cardTitle" tone={oldFixAt ? 'amber' : 'blue'}>
          {`ETA ${formatEta(minutes)}${to ? ` to ${to}` : ''}`}
        </Text>
        <Text variant="caption">
          {dotted(formatTime(now + minutes * MINUTE), formatKm(km), source === 'estimate' && 'estimated')}
        </Text>
      </Row>
      {oldFixAt && (
        <Text variant="caption" tone="amber">{`From an old fix, ${formatAgo(oldFixAt, now)}`}</Text>
      )}
    </Column>
  );
}
