import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { StyleSheet } from 'react-native';
import { color, corner, gap, tones } from '../../theme';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export interface Reading {
  label: string;
  value: string;
  trouble?: boolean;
}

export function switchReading(label: string, on: boolean | null, trouble = false): Reading {
  return { label, value: on === null ? 'Unknown' : on ? 'On' : 'Off', trouble };
}

export function coolingName(type: VehicleType): string {
  return type === 'mortuary' ? 'Cooling' : 'AC';
}

/** A strip of instruments. */
export function Readings({ readings }: { readings: readonly Reading[] }) {
  return (
    <Row gap="xs" align="stretch">
      {readings.map(({ label, value, trouble }) => (
        <Column
          key={label}
          gap="none"
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, trouble && styles.trouble]}
        >
          <Text variant="caption" tone={trouble ? 'red' : 'muted'}>
            {label}
          </Text>
          <Text variant="strong" tone={trouble ? 'red' : 'plain'} style={styles.value}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    padding: gap.sm,
    borderRadius: corner.small,
    backgroundColor: color.fill,
  },
  trouble: { backgroundColor: tones.red.wash },
  value: { fontVariant: ['tabular-nums'] },
});
