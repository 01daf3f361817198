import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** A view's one answer, large, with what it means. */
export function Headline({ figure, meaning }: { figure: string; meaning: string }) {
  return (
    <Column gap="none">
      <Text variant="figure">{figure}</Text>
      <Text tone="muted">{meaning}</Text>
    </Column>
  );
}
