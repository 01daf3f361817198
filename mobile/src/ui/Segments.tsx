import { ScrollView } from 'react-native';
import { gap } from '../theme';
import { Chip } from './Chip';
import type { Option } from './option';
import { Row } from './Stack';

interface SegmentsProps<V extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<V>[];
  value: V | null | undefined;
  onChange: (value: V) => void;
  /** Keeps to one line that scrolls sideways, where it would otherwise wrap. */
  scroll?: boolean;
  /** Narrows the pills so that more fit a line, and spreads them over it. */
  tight?: boolean;
}

/** One choice among a few, as pills. */
export function Segments<V extends string>({
  label,
  options,
  value,
  onChange,
  scroll,
  tight,
}: SegmentsProps<V>) {
  const pills = (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={!scroll}
      gap={tight ? 'xs' : undefined}
      style={{ flexShrink: 1 }}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          style={tight && { flexGrow: 1, paddingHorizontal: gap.sm }}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scroll) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      {pills}
    </ScrollView>
  );
}
