import type { Candidate } from '@ambufleet/core/api/candidates';
import { nameNeeds } from '@ambufleet/core/api/needs';
import { VEHICLE_TYPE_NAMES, type VehicleType } from '@ambufleet/core/api/vehicles';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { VehicleSymbol } from '../../map/VehicleSymbol';
import { dotted } from '../../text/format';
import { formatEta, formatKm } from '../../text/travel';
import { color, corner, gap } from '../../theme';
import { Badge } from '../../ui/Badge';
import { cardFrame } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { cautionsOf, lastHeard } from './cautions';

interface CandidateRowProps {
  candidate: Candidate;
  now: number;
  bookedType: VehicleType;
  quickest: boolean;
  pencilled: boolean;
  /** What sending it would do to the day plan. */
  upset: string | null;
  busy: boolean;
  onPress: () => void;
}

export function CandidateRow({
  candidate,
  now,
  bookedType,
  quickest,
  pencilled,
  upset,
  busy,
  onPress,
}: CandidateRowProps) {
  const { regNumber, type, driverName, distanceKm, roadKm, etaMinutes, warnings } = candidate;
  const away = distanceKm !== null && `${formatKm(distanceKm)} away`;
  const eta = etaMinutes !== null && formatEta(etaMinutes);
  const heard = lastHeard(candidate, now);
  const cautions = cautionsOf(candidate, now);
  if (upset) cautions.unshift(upset);
  if (candidate.lacks.length > 0) cautions.unshift(`Lacks: ${nameNeeds(candidate.lacks)}`);
  if (type !== bookedType)
    cautions.unshift(`${VEHICLE_TYPE_NAMES[type]}, not ${VEHICLE_TYPE_NAMES[bookedType]}`);
  return (
    <Touchable
      aria-label={[
        `Assign ${regNumber}`,
        driverName,
        away,
        eta && `${eta} by road`,
        eta && quickest && 'Quickest',
        pencilled && 'Pencilled',
        ...cautions,
      ]
        .filter(Boolean)
        .join(', ')}
      aria-busy={busy}
      onPress={onPress}
      style={styles.row}
    >
      <Row>
        <VehicleSymbol
          type={type}
          look="free"
          stale={warnings.includes('stale_fix') || candidate.assumed !== null}
        />
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={1}>
            {regNumber}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {driverName}
          </Text>
        </Column>
        <View style={[styles.action, quickest && styles.quickest]}>
          {busy ? (
            <ActivityIndicator size={20} color={quickest ? color.onDark : color.text} />
          ) : (
            <Text variant="strong" tone={quickest ? 'onDark' : 'plain'}>
              Assign
            </Text>
          )}
        </View>
      </Row>
      <Row wrap style={styles.details}>
        {eta && <Text variant="strong">{eta}</Text>}
        {eta && quickest && <Badge tone="green" label="Quickest" />}
        {pencilled && <Badge tone="blue" label="Pencilled" />}
        {away && (
          <Text variant="caption">{dotted(away, roadKm !== null && `${formatKm(roadKm)} by road`)}</Text>
        )}
        {heard && <Text variant="caption">{heard}</Text>}
        {cautions.map((caution) => (
          <Badge key={caution} tone="amber" label={caution} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...cardFrame, padding: gap.md, gap: 2 },
  details: { paddingLeft: 48 },
  action: {
    alignItems: 'center',
    minWidth: 80,
    paddingVertical: gap.sm,
    paddingHorizontal: gap.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: color.fieldLine,
  },
  quickest: { backgroundColor: color.brand, borderColor: color.brand },
});
