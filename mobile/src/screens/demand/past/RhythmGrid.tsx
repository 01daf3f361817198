import { WEEKDAY_NAMES } from '@ambufleet/core/api/demand';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../../format';
import { color, corner, size } from '../../../theme';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { SHADES } from '../scale';
import { clock } from '../wording';

export interface TimeOfWeek {
  weekdays: number[];
  hours: number[];
}

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
/** Single hours would be too narrow for a thumb, so they are tapped four at a time. */
const BLOCKS = [0, 4, 8, 12, 16, 20].map((start) => [start, start + 1, start + 2, start + 3]);

function holds(chosen: number[], values: number[]): boolean {
  return values.every((value) => chosen.includes(value));
}

function toggled(chosen: number[], values: number[]): number[] {
  const rest = chosen.filter((value) => !values.includes(value));
  return holds(chosen, values) ? rest : [...rest, ...values];
}

function Heading({
  label,
  name,
  checked,
  onPress,
}: {
  label: string;
  name: string;
  checked: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={checked}
      onPress={onPress}
      activeColor={checked ? color.nightRaised : color.fill}
      style={[styles.target, styles.heading, checked && styles.checked]}
    >
      <Text variant="caption" tone={checked ? 'onDark' : 'muted'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface RhythmGridProps {
  rhythm: readonly number[];
  value: TimeOfWeek;
  onChange: (value: TimeOfWeek) => void;
}

/** Pickups by weekday and hour, which is also the filter on them. */
export function RhythmGrid({ rhythm, value: { weekdays, hours }, onChange }: RhythmGridProps) {
  const most = Math.max(1, ...rhythm);
  const countAt = (day: number, hour: number) => rhythm[day * 24 + hour] ?? 0;
  const spanOf = (block: number[]) => `${clock(block[0]!)} to ${clock(block[0]! + block.length)}`;
  const look = (day: number, hour: number) => ({
    backgroundColor: SHADES[Math.ceil((countAt(day, hour) / most) * SHADES.length) - 1] ?? color.fill,
    opacity:
      (!weekdays.length || weekdays.includes(day)) && (!hours.length || hours.includes(hour)) ? 1 : 0.2,
  });

  return (
    <Column gap="none" role="group" aria-label="Pickups by weekday and hour">
      <Row gap="none">
        <View style={styles.target} />
        {BLOCKS.map((block) => (
          <Heading
            key={block[0]}
            label={`${block[0]}–${block[0]! + block.length}`}
            name={spanOf(block)}
            checked={holds(hours, block)}
            onPress={() => onChange({ weekdays, hours: toggled(hours, block) })}
          />
        ))}
      </Row>
      {FROM_MONDAY.map((day) => (
        <Row key={day} gap="none">
          <Heading
            label={WEEKDAY_NAMES[day]!}
            name={WEEKDAY_NAMES[day]!}
            checked={weekdays.includes(day)}
            onPress={() => onChange({ hours, weekdays: toggled(weekdays, [day]) })}
          />
          {BLOCKS.map((block) => {
            const isOnlyChoice = String(weekdays) === String(day) && String(hours) === String(block);
            const count = block.reduce((all, hour) => all + countAt(day, hour), 0);
            return (
              <Touchable
                key={block[0]}
                aria-label={`${WEEKDAY_NAMES[day]} ${spanOf(block)}, ${countOf(count, 'pickup')}`}
                onPress={() =>
                  onChange(isOnlyChoice ? { weekdays: [], hours: [] } : { weekdays: [day], hours: block })
                }
                style={[styles.target, styles.block]}
              >
                {block.map((hour) => (
                  <View key={hour} style={[styles.hour, look(day, hour)]} />
                ))}
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: size.target },
  heading: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.small },
  checked: { backgroundColor: color.text },
  block: { flexDirection: 'row', gap: 1, paddingHorizontal: 1, paddingVertical: 2 },
  hour: { flex: 1, borderRadius: 2 },
});
