import type { ReactNode } from 'react';
import { color, corner, gap } from '../theme';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A heading over the start of a longer list. */
export function Section({
  title,
  onSeeAll,
  children,
}: {
  title: string;
  onSeeAll: () => void;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="section">{title}</Text>
        <Button
          kind="quiet"
          size="small"
          label="See all"
          aria-label={`See all: ${title}`}
          onPress={onSeeAll}
        />
      </Row>
      {children}
    </Column>
  );
}

/** Stands in a section that has nothing in it, where that is no fault. */
export function Quiet({ message }: { message: string }) {
  return (
    <Column style={{ padding: gap.xl, backgroundColor: color.fill, borderRadius: corner.card }}>
      <Text tone="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}
