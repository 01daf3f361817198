import { StyleSheet, View } from 'react-native';
import { color, gap, tones } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { showFigure, valueOf, type Figure, type ReportRow } from './catalogue';

const MOST_BARS = 8;

/** The largest rows of one figure. The rows come largest first. */
export function BarChart({ rows, figure }: { rows: readonly ReportRow[]; figure: Figure }) {
  const { isPhone } = useLayout();
  const sizeOf = (row: ReportRow) => valueOf(row, figure) ?? 0;
  const bars = rows.filter((row) => sizeOf(row) > 0).slice(0, MOST_BARS);
  if (bars.length === 0) return null;
  const largest = Math.max(...bars.map(sizeOf));
  return (
    <Card title={rows.length > MOST_BARS ? `${figure[1]}: the top ${bars.length}` : figure[1]}>
      {bars.map((row) => (
        <Row key={row.key} wrap={isPhone} gap={isPhone ? 'xs' : 'md'}>
          <Text numberOfLines={1} style={isPhone ? styles.nameAbove : styles.name}>
            {row.name}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * sizeOf(row)) / largest}%` }]} />
          </View>
          <Text variant="strong" align="right" style={styles.value}>
            {showFigure(row, figure)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { width: 220 },
  nameAbove: { width: '100%' },
  track: { flex: 1, height: gap.md, borderRadius: gap.xs, backgroundColor: color.fill },
  bar: { height: '100%', minWidth: 2, borderRadius: gap.xs, backgroundColor: tones.blue.solid },
  value: { width: 96, fontVariant: ['tabular-nums'] },
});
