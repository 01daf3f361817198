import { formatIst } from '@ambufleet/core/time';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner, gap, size, tones } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { Week } from './useWeek';
import { endsOn, hoursOn, entriesOn, type RosterEntry } from './week';

const ROWS_AT_A_TIME = 30;

export interface GridRow {
  id: string;
  name: string;
  /** Switched off or deleted: it shows what it had, and takes nothing new. */
  former?: boolean;
}

interface WeekGridProps<S extends RosterEntry> {
  week: Week;
  /** What the rows are: "Driver". */
  heading: string;
  noun: 'shift' | 'duty';
  rows: readonly GridRow[];
  entries: readonly S[];
  rowOf: (entry: S) => GridRow;
  detailOf?: (entry: S) => string;
  onEdit: (entry: S, day: number) => void;
  onAdd: (rowId: string, day: number) => void;
}

const toneOf = ({ suspended }: RosterEntry) => (suspended ? 'amber' : 'blue');

function withFormer(rows: readonly GridRow[], named: readonly GridRow[]): GridRow[] {
  const all = new Map(rows.map((row) => [row.id, row]));
  for (const row of named) if (!all.has(row.id)) all.set(row.id, { ...row, former: true });
  return [...all.values()];
}

function DayCell<S extends RosterEntry>({
  row,
  day,
  entries,
  noun,
  detailOf,
  onEdit,
  onAdd,
}: WeekGridProps<S> & { row: GridRow; day: number }) {
  const where = `${row.name}, ${formatIst(day, 'ddd D MMM')}`;
  return (
    <>
      {entries.map((entry) => (
        <Touchable
          key={entry.id + entry.start}
          aria-label={`${hoursOn(entry, day)} ${detailOf?.(entry) ?? ''} for ${where}`}
          activeColor={color.line}
          onPress={() => onEdit(entry, day)}
          style={[styles.entry, { backgroundColor: tones[toneOf(entry)].wash }]}
        >
          <Text variant="caption" tone={toneOf(entry)} style={styles.hours}>
            {hoursOn(entry, day)}
          </Text>
          {detailOf && (
            <Text variant="caption" tone={toneOf(entry)} numberOfLines={1}>
              {detailOf(entry)}
            </Text>
          )}
        </Touchable>
      ))}
      {entries.every((entry) => endsOn(entry, day)) && !row.former && (
        <Touchable
          aria-label={`Add a ${noun} for ${where}`}
          onPress={() => onAdd(row.id, day)}
          style={styles.add}
        >
          <Plus size={16} color={color.muted} />
        </Touchable>
      )}
    </>
  );
}

/** A row for each person or vehicle, and a column for each day; a phone shows the chosen day. */
export function WeekGrid<S extends RosterEntry>(props: WeekGridProps<S>) {
  const { week, heading, entries, rowOf } = props;
  const rows = withFormer(props.rows, entries.map(rowOf));
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const days = useLayout().isPhone ? [week.day] : week.days;

  return (
    <>
      <Card flush role="table" aria-label="Roster">
        <View role="row" style={[styles.row, styles.head]}>
          <Text role="columnheader" variant="eyebrow" style={styles.name}>
            {heading}
          </Text>
          {days.map((day) => (
            <Text
              key={day}
              role="columnheader"
              variant="eyebrow"
              align="center"
              tone={day === week.today ? 'plain' : 'muted'}
              style={styles.day}
            >
              {day === week.today ? 'Today' : formatIst(day, 'ddd D')}
            </Text>
          ))}
        </View>
        {rows.slice(0, limit).map((row) => {
          const theirs = entries.filter((entry) => rowOf(entry).id === row.id);
          return (
            <View key={row.id} role="row" style={styles.row}>
              <Text
                role="rowheader"
                variant="strong"
                tone={row.former ? 'muted' : undefined}
                style={styles.name}
              >
                {row.name}
              </Text>
              {days.map((day, index) => (
                <View key={day} role="cell" style={styles.day}>
                  <DayCell {...props} row={row} day={day} entries={entriesOn(theirs, day, index === 0)} />
                </View>
              ))}
            </View>
          );
        })}
      </Card>
      {rows.length > limit && (
        <Button
          kind="secondary"
          label="Show more"
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap.xs, padding: gap.xs, borderTopColor: color.line, borderTopWidth: 1 },
  head: { backgroundColor: color.fill, borderTopWidth: 0, paddingVertical: gap.md },
  name: { flex: 1.2, alignSelf: 'center', paddingLeft: gap.md },
  day: { flex: 1, gap: gap.xs, justifyContent: 'center' },
  entry: {
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: gap.sm,
    borderRadius: corner.small,
  },
  hours: { fontWeight: '600', fontVariant: ['tabular-nums'] },
  add: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.target,
    borderRadius: corner.small,
  },
  more: { alignSelf: 'center' },
});
