import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { corner, gap, tones, type Tone } from '../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Takes the place of the dot. */
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'grey', icon: Icon }: BadgeProps) {
  const { wash, text, solid } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: wash }]}>
        {Icon ? <Icon size={13} color={text} /> : <View style={[styles.dot, { backgroundColor: solid }]} />}
        <Text variant="strong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: gap.xs,
    borderRadius: corner.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { fontSize: 12, lineHeight: 16 },
});
