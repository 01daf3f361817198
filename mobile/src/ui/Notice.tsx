import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, gap, tones, type Tone } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A small button. */
  action?: ReactNode;
}

export function Notice({ message, title, tone = 'blue', icon, action }: NoticeProps) {
  const Icon = icon ?? (tone === 'red' || tone === 'amber' ? CircleAlert : Info);
  return (
    <Row
      wrap
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].wash }]}
    >
      <Row gap="md" style={styles.words}>
        <Icon size={18} color={tones[tone].text} />
        <Column grow gap="none">
          {title !== undefined && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          <Text tone={tone}>{message}</Text>
        </Column>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: gap.md, borderRadius: corner.card },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
