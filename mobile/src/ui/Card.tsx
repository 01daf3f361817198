import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { color, corner, gap } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Sits at the right of the title. */
  action?: ReactNode;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ title, action, flush, style, children, ...rest }: CardProps) {
  return (
    <View style={[cardFrame, flush ? styles.flush : styles.padded, style]} {...rest}>
      {title !== undefined && (
        <Row justify="space-between" style={flush && styles.flushTitle}>
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {title}
          </Text>
          {action && <Row style={styles.action}>{action}</Row>}
        </Row>
      )}
      {children}
    </View>
  );
}

export const cardFrame = {
  backgroundColor: color.surface,
  borderColor: color.line,
  borderRadius: corner.card,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  padded: { padding: gap.lg, gap: gap.md },
  flush: { overflow: 'hidden' },
  flushTitle: { padding: gap.lg },
  action: { marginVertical: -gap.xs },
});
