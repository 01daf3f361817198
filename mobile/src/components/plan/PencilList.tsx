import type { PlanOption } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { useState } from 'react';
import { usePlanOptions } from '../../data/queries/plan';
import { countOf, dotted, formatTime } from '../../text/format';
import { formatKm } from '../../text/travel';
import { gap } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { cardFrame } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { QueryView } from '../QueryView';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

interface PencilListProps {
  bookingId: string;
  /** The vehicle that it is pencilled on. */
  currentId: string | null;
  busyId?: string | null;
  onChoose: (option: PlanOption) => void;
}

/** The vehicles that a run could be pencilled on, best first. One with a problem can still be chosen. */
export function PencilList({ bookingId, currentId, busyId, onChoose }: PencilListProps) {
  const [shown, setShown] = useState(FIRST_SHOWN);

  function rowOf(option: PlanOption, index: number) {
    const { vehicleId, regNumber, type, driverName, leaveAt, emptyKm, otherRuns, explanations } = option;
    if (index >= shown && vehicleId !== currentId) return null;
    return (
      <Column key={vehicleId} gap="xs" style={[cardFrame, { padding: gap.md }]}>
        <Row>
          <Column grow gap="none">
            <Text variant="strong">{regNumber}</Text>
            <Text variant="caption" numberOfLines={1}>
              {dotted(VEHICLE_TYPE_NAMES[type], driverName)}
            </Text>
            <Text variant="caption">
              {dotted(
                `Leaves ${formatTime(leaveAt)}`,
                emptyKm > 0 && `${formatKm(emptyKm)} empty`,
                option.hasNoPosition && 'position not known',
                otherRuns > 0 ? countOf(otherRuns, 'other run') : 'no other run',
              )}
            </Text>
          </Column>
          {vehicleId === currentId ? (
            <Badge tone="blue" label="Pencilled" />
          ) : (
            <Button
              kind={index === 0 && explanations.length === 0 ? 'primary' : 'secondary'}
              size="small"
              label="Pencil in"
              aria-label={[`Pencil in on ${regNumber}`, ...explanations].join(', ')}
              busy={busyId === vehicleId}
              onPress={() => busyId || onChoose(option)}
            />
          )}
        </Row>
        {explanations.map((explanation) => (
          <Badge key={explanation} tone={vehicleId === currentId ? 'red' : 'amber'} label={explanation} />
        ))}
      </Column>
    );
  }

  return (
    <QueryView query={usePlanOptions(bookingId)}>
      {({ items }) => (
        <Column gap="sm">
          {items.length === 0 && (
            <EmptyState
              icon={Ambulance}
              tone="amber"
              title="No vehicle is of this type"
              message="An admin can add one under Vehicles."
            />
          )}
          {items.map(rowOf)}
          {items.length > shown && (
            <Button
              kind="quiet"
              size="small"
              label="Show more vehicles"
              onPress={() => setShown(shown + MORE_SHOWN)}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
