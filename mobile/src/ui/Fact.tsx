import type { ReactNode } from 'react';
import { Row } from './Stack';
import { Text } from './Text';

interface FactProps {
  label: string;
  /** For a total. */
  strong?: boolean;
  children: ReactNode;
}

/** A label at the left and its value at the right. */
export function Fact({ label, strong, children }: FactProps) {
  const plain = typeof children === 'string' || typeof children === 'number';
  return (
    <Row justify="space-between" gap="lg">
      <Text
        variant={strong ? 'cardTitle' : 'body'}
        tone={strong ? 'plain' : 'muted'}
        style={{ flexShrink: 0, maxWidth: '70%' }}
      >
        {label}
      </Text>
      {plain ? (
        <Text variant={strong ? 'cardTitle' : 'strong'} align="right">
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}
