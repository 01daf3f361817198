import { StyleSheet } from 'react-native';
import { color, corner } from '../theme';
import { Text } from './Text';

/** How many things want attention. Nothing shows for none. */
export function CountBubble({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Text variant="strong" tone="onDark" align="center" style={styles.bubble}>
      {count > 99 ? '99+' : count}
    </Text>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: 18,
    flexShrink: 0,
    paddingHorizontal: 5,
    overflow: 'hidden',
    borderRadius: corner.pill,
    backgroundColor: color.brand,
    fontSize: 11,
    lineHeight: 18,
  },
});
