import Copy from 'lucide-react-native/icons/copy';
import { Platform, StyleSheet } from 'react-native';
import { color, corner, gap } from '../../theme';
import { IconButton } from '../../ui/IconButton';
import { copyText } from '../../ui/shareText';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function Snippet({ label, text }: { label: string; text: string }) {
  return (
    <Row align="flex-start" style={styles.frame}>
      <Text selectable variant="caption" tone="plain" style={styles.code}>
        {text}
      </Text>
      <IconButton icon={Copy} kind="quiet" label={`Copy ${label}`} onPress={() => copyText(text)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: gap.md, backgroundColor: color.fill, borderRadius: corner.card },
  code: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
});
