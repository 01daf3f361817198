import { WEEKDAY_NAMES } from '@ambufleet/core/api/demand';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { Pressable, StyleSheet, View } from 'react-native';
import { color } from '../../../theme';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SHADES } from './scale';
import type { Controls } from './settings';
import { TimeOfWeekChoices } from './TimeOfWeekChoices';
import { clockHour } from './wording';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const HOURS = [...Array(24).keys()];

function toggled(chosen: number[], value: number): number[] {
  return chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value];
}

/** The squares are small, so the drop-downs under them do the same for a thumb, a keyboard and a screen reader. */
export function RhythmGrid({ rhythm, ...controls }: Controls & { rhythm: readonly number[] }) {
  const {
    settings: { weekdays, hours, playing },
    change,
  } = controls;
  const busiest = Math.max(1, ...rhythm);
  const isFiltered = weekdays.length + hours.length > 0;
  const isChosen = (day: number, hour: number) =>
    (weekdays.length === 0 || weekdays.includes(day)) && (hours.length === 0 || hours.includes(hour));

  function pressSquare(day: number, hour: number) {
    const isOnlyOne = weekdays.join() === String(day) && hours.join() === String(hour);
    change({ playing: false, weekdays: isOnlyOne ? [] : [day], hours: isOnlyOne ? [] : [hour] });
  }

  return (
    <Column gap="sm">
      <Row>
        <Column grow gap="none">
          <Text variant="cardTitle">
            {playing ? `Playing ${clockHour(hours[0] ?? 0)}` : 'When calls come'}
          </Text>
          <Text variant="caption">Tap a day, an hour or a square.</Text>
        </Column>
        {isFiltered && (
          <Button
            kind="quiet"
            size="small"
            label="Any time"
            onPress={() => change({ weekdays: [], hours: [], playing: false })}
          />
        )}
        <IconButton
          icon={playing ? Pause : Play}
          label={playing ? 'Pause' : 'Play through the day'}
          onPress={() => change(playing ? { playing: false } : { playing: true, hours: [hours[0] ?? 0] })}
        />
      </Row>
      <View aria-hidden style={styles.grid}>
        {MONDAY_FIRST.map((day) => (
          <View key={day} style={styles.line}>
            <Pressable
              tabIndex={-1}
              onPress={() => change({ weekdays: toggled(weekdays, day) })}
              style={styles.name}
            >
              <Text variant="caption" tone={weekdays.includes(day) ? 'plain' : 'muted'}>
                {WEEKDAY_NAMES[day]}
              </Text>
            </Pressable>
            {HOURS.map((hour) => {
              const calls = rhythm[day * 24 + hour] ?? 0;
              const shade = SHADES[Math.ceil((calls / busiest) * SHADES.length) - 1] ?? color.fill;
              return (
                <Pressable
                  key={hour}
                  testID={`rhythm-${day}-${hour}`}
                  tabIndex={-1}
                  onPress={() => pressSquare(day, hour)}
                  style={[styles.square, { backgroundColor: shade }, !isChosen(day, hour) && styles.leftOut]}
                />
              );
            })}
          </View>
        ))}
        <View style={styles.line}>
          <View style={styles.name} />
          {HOURS.filter((hour) => hour % 3 === 0).map((start) => (
            <Pressable
              key={start}
              tabIndex={-1}
              onPress={() =>
                change({ playing: false, hours: [start, start + 1, start + 2].reduce(toggled, hours) })
              }
              style={styles.hours}
            >
              <Text variant="caption">{String(start).padStart(2, '0')}</Text>
            </Pressable>
          ))}
        </View>
      </View>
      <TimeOfWeekChoices {...controls} />
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 1 },
  line: { flexDirection: 'row', gap: 1, height: 18 },
  name: { width: 34 },
  square: { flex: 1, borderRadius: 2 },
  leftOut: { opacity: 0.18 },
  hours: { flex: 1 },
});
