import type { TrackPart } from '@ambufleet/core/api/fleet';
import { dotted, formatTime } from '../../../text/format';
import { formatKm } from '../../../text/travel';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

function distanceOf({ travelledKm, gaps }: TrackPart): string {
  if (travelledKm === null) return 'No GPS track';
  const unseenKm = Math.min(
    travelledKm,
    gaps.reduce((sum, { km }) => sum + (km ?? 0), 0),
  );
  const driven = `${formatKm(travelledKm)} driven`;
  return unseenKm > 0 ? `${driven}, counting ${formatKm(unseenKm)} without GPS as a straight line` : driven;
}

/** Who held the trip when, and how far each drove. */
export function PartList({ parts }: { parts: readonly TrackPart[] }) {
  return (
    <Column gap="sm" role="list" aria-label="Crews" style={{ flexShrink: 1 }}>
      {parts.map((part, index) => (
        <Column key={index} gap="none" role="listitem">
          <Text variant="strong">{dotted(part.regNumber, part.driverName)}</Text>
          <Text variant="caption">
            {dotted(`${formatTime(part.from)} to ${formatTime(part.to)}`, distanceOf(part))}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
