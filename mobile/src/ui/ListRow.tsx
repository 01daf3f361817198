import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, gap, type Tone } from '../theme';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A badge or a figure. Only a row with no `onPress` may hold a button here. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a flush `Card`. */
export function ListRow({ title, detail, icon, tone, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <ChevronRight size={18} color={color.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin hides the first row's line under the card's own edge.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    minHeight: 56,
    marginTop: -1,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.md,
    borderTopColor: color.line,
    borderTopWidth: 1,
  },
});
