import { formatIst } from '@ambufleet/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../text/format';
import { color, corner, size } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { Week } from './useWeek';
import { WEEK, weekStartOf } from './week';

export function WeekPicker({ week: { day, days, choose } }: { week: Week }) {
  const { isPhone } = useLayout();
  const start = weekStartOf(day);
  return (
    <Column gap="sm" style={isPhone && styles.whole}>
      <Row justify="space-between">
        <IconButton icon={ChevronLeft} label="Previous week" onPress={() => choose(day - WEEK)} />
        <Text variant="cardTitle" align="center" style={styles.dates}>
          {formatIst(start, 'D MMM')} – {formatDate(start + WEEK - 1)}
        </Text>
        <IconButton icon={ChevronRight} label="Next week" onPress={() => choose(day + WEEK)} />
      </Row>
      {isPhone && (
        <Row gap="xs" role="radiogroup" aria-label="Day">
          {days.map((each) => {
            const ink = { color: each === day ? color.onDark : color.text };
            return (
              <Touchable
                key={each}
                role="radio"
                aria-checked={each === day}
                activeColor={each === day ? color.text : color.line}
                onPress={() => choose(each)}
                style={[styles.day, each === day && { backgroundColor: color.text }]}
              >
                <Text variant="caption" style={ink}>
                  {formatIst(each, 'ddd')}
                </Text>
                <Text variant="strong" style={ink}>
                  {formatIst(each, 'D')}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  dates: { minWidth: 180 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.control,
    borderRadius: corner.card,
    backgroundColor: color.fill,
  },
});
