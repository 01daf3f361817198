import type { PassedOver } from '@ambufleet/core/api/candidates';
import { dotted } from '../../text/format';
import { formatKm } from '../../text/travel';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function NotOffered({ vehicles, title }: { vehicles: PassedOver[]; title: string }) {
  return (
    <Column gap="sm">
      <Text variant="eyebrow">{title}</Text>
      {vehicles.map(({ vehicleId, regNumber, distanceKm, assumed, explanation }) => (
        <Column key={vehicleId} gap="none">
          <Text>{dotted(regNumber, distanceKm !== null && formatKm(distanceKm), assumed && 'assumed')}</Text>
          <Text variant="caption">{explanation}</Text>
        </Column>
      ))}
    </Column>
  );
}
