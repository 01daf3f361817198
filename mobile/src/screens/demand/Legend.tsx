import { StyleSheet, View } from 'react-native';
import { color, corner, gap, lift } from '../../theme';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { HEAT_OPACITY, type Band } from './scale';
import { amount } from './wording';

export function Legend({ title, bands }: { title: string; bands: readonly Band[] }) {
  if (bands.length === 0) return null;
  return (
    <Column role="group" aria-label="Legend" gap="xs" style={styles.card}>
      <Text variant="eyebrow">{title}</Text>
      <Row gap="none">
        {bands.map(({ least, shade }) => (
          <Column key={shade} gap="none" style={styles.band}>
            <View style={[styles.swatch, { backgroundColor: shade }]} />
            <Text variant="caption" tone="plain">{`${amount(least)}+`}</Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: gap.sm, borderRadius: corner.card, backgroundColor: color.surface, ...lift },
  band: { minWidth: 44 },
  swatch: { height: 10, opacity: HEAT_OPACITY },
});
