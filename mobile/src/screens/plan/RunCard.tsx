import { nameNeeds } from '@ambufleet/core/api/needs';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { journeyOf } from '../../components/bookings/wording';
import { hoursOf } from '../../components/plan/wording';
import { StatusBadge } from '../../components/StatusBadge';
import { dotted, formatTime } from '../../text/format';
import { formatKm } from '../../text/travel';
import { gap, tones } from '../../theme';
import { Badge } from '../../ui/Badge';
import { cardFrame } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { toneOf, type AnyRun } from './lanes';

interface RunCardProps {
  run: AnyRun;
  isProposed?: boolean;
  onOpen: (run: AnyRun) => void;
}

export const RunCard = memo(function RunCard({ run, isProposed, onOpen }: RunCardProps) {
  const { status, leaveAt, emptyKm, explanation, explanations = [] } = run;
  const detail = leaveAt
    ? dotted(
        `Leaves ${formatTime(leaveAt)}`,
        !!emptyKm && `${formatKm(emptyKm)} empty`,
        isProposed && 'Proposed',
      )
    : dotted(VEHICLE_TYPE_NAMES[run.vehicleType], nameNeeds(run.needs));
  return (
    <Touchable
      onPress={() => onOpen(run)}
      style={[styles.card, { borderLeftColor: tones[toneOf(run, isProposed)].solid }]}
    >
      <Row justify="space-between">
        <Text variant="strong">{hoursOf(run)}</Text>
        <Text variant="caption">{run.number}</Text>
      </Row>
      {run.patientName !== null && <Text numberOfLines={1}>{run.patientName}</Text>}
      <Text variant="caption" numberOfLines={2}>
        {journeyOf(run)}
      </Text>
      {status === 'pending' ? <Text variant="caption">{detail}</Text> : <StatusBadge status={status} />}
      {run.priority === 'emergency' && <Badge tone="red" label="Emergency" />}
      {explanations.length > 0 && (
        <Text variant="strong" tone="red">
          {dotted(...explanations)}
        </Text>
      )}
      {explanation !== undefined && (
        <Text variant="caption" tone="amber">
          {explanation}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    ...cardFrame,
    gap: 2,
    width: '100%',
    marginBottom: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    borderLeftWidth: 4,
  },
});
