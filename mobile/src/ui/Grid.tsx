import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './Stack';

/** Puts its children side by side, as many to a line as fit at `least` points wide. */
export function Grid({ least, children }: { least: number; children: ReactNode }) {
  return (
    <Row wrap gap="md" align="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ flexGrow: 1, flexShrink: 1, flexBasis: least }}>
            {child}
          </View>
        ))}
    </Row>
  );
}
