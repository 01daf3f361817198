import { Platform } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Shown only where there is likely to be a keyboard. */
export function ShortcutHints({ hints }: { hints: Record<string, string> }) {
  const { isWide } = useLayout();
  if (!isWide || Platform.OS !== 'web') return null;
  return (
    <Row wrap gap="md" style={{ rowGap: 0 }}>
      {Object.entries(hints).map(([keys, effect]) => (
        <Text key={keys} variant="caption">
          <Text variant="caption" tone="plain" style={{ fontWeight: '600' }}>
            {keys}
          </Text>{' '}
          {effect}
        </Text>
      ))}
    </Row>
  );
}
