import { StyleSheet, View } from 'react-native';
import { gap, tones, type Tone } from '../theme';
import { cardFrame } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MetricTileProps {
  label: string;
  value: string | number;
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A key figure. Lay several out with `<Grid least={150}>`. */
export function MetricTile({ label, value, detail, tone = 'grey', onPress }: MetricTileProps) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...(onPress && { onPress })} style={[cardFrame, styles.tile]}>
      <View style={[styles.edge, { backgroundColor: tones[tone].solid }]} />
      <Text variant="eyebrow">{label}</Text>
      <Text variant="figure" style={String(value).length > 7 && styles.long}>
        {value}
      </Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </Frame>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: gap.xs, padding: gap.lg, paddingLeft: 20, overflow: 'hidden' },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  long: { fontSize: 21 },
});
