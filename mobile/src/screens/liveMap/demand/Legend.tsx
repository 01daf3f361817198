import { StyleSheet, View } from 'react-native';
import { color, corner, gap, lift } from '../../../theme';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { Scale } from './scale';

function shortly(value: number): string {
  const rounded = Number(value.toPrecision(value < 0.1 ? 1 : 2));
  return rounded >= 1000 ? `${rounded / 1000}k` : String(rounded);
}

export function Legend({ title, scale }: { title: string; scale: Scale }) {
  return (
    <Column role="group" aria-label="Legend" gap="none" style={styles.legend}>
      <Text variant="caption">{title}</Text>
      <Row gap="none">
        {scale.floors.map((floor, band) => (
          <View key={floor} style={styles.band}>
            <View style={[styles.swatch, { backgroundColor: scale.colors[band] }]} />
            <Text variant="caption" tone="plain">
              {shortly(floor)}
              {band === scale.floors.length - 1 && '+'}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: {
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xs,
    borderRadius: corner.card,
    backgroundColor: color.surface,
    ...lift,
  },
  band: { width: 36 },
  swatch: { height: 8, opacity: 0.75 },
});
