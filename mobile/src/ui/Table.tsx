import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner, gap, size } from '../theme';
import { useLayout } from '../theme/useLayout';
import { Button } from './Button';
import { Card, cardFrame } from './Card';
import { Fact } from './Fact';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TableColumn<Item> {
  title: string;
  /** Text, a number or an element. Null shows a dash, and is left off a phone's card. */
  cell: (item: Item) => ReactNode;
  /** Its share of the width; 1 unless given. */
  flex?: number;
  align?: 'right';
  /** On a phone's card it sits beside the first column, with no label: for a status or a button. */
  corner?: boolean;
}

interface TableProps<Item> {
  label: string;
  /** The first names the row. */
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  keyOf: (item: Item) => string;
  onPress?: (item: Item) => void;
  empty?: ReactElement;
  /** The paged read that `rows` came from, if more can be fetched. */
  pages?: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

type RowProps<Item> = Pick<TableProps<Item>, 'columns' | 'onPress'> & { item: Item };

const ROWS_AT_A_TIME = 50;

/** A table on wide screens, and a card for each row on a phone. */
export function Table<Item>({ label, columns, rows, keyOf, onPress, empty, pages }: TableProps<Item>) {
  const { isPhone } = useLayout();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  if (rows.length === 0 && empty) return empty;

  const RowView = isPhone ? RowCard : TableRow;
  const body = rows
    .slice(0, limit)
    .map((item) => <RowView key={keyOf(item)} item={item} columns={columns} onPress={onPress} />);

  function showMore() {
    if (pages?.hasNextPage && rows.length < limit + ROWS_AT_A_TIME) pages.fetchNextPage();
    setLimit(limit + ROWS_AT_A_TIME);
  }

  return (
    <Column gap="sm">
      {isPhone ? (
        body
      ) : (
        <Card flush role="table" aria-label={label}>
          <View role="row" style={[styles.row, styles.head]}>
            {columns.map((column) => (
              <Text
                key={column.title}
                role="columnheader"
                variant="eyebrow"
                align={column.align}
                style={{ flex: column.flex ?? 1 }}
              >
                {column.title}
              </Text>
            ))}
          </View>
          {body}
        </Card>
      )}
      {(rows.length > limit || pages?.hasNextPage) && (
        <Button
          kind="secondary"
          label="Show more"
          busy={pages?.isFetchingNextPage}
          onPress={showMore}
          style={styles.more}
        />
      )}
    </Column>
  );
}

function Cell<Item>({ column, item, first }: { column: TableColumn<Item>; item: Item; first?: boolean }) {
  const content = column.cell(item) ?? '—';
  if (typeof content !== 'string' && typeof content !== 'number') return content;
  return (
    <Text variant={first ? 'strong' : 'body'} align={column.align} style={styles.figures}>
      {content}
    </Text>
  );
}

/** The whole row answers a pointer; the first cell is the button that a keyboard or a screen reader finds. */
function RowFrame({
  onPress,
  ...rest
}: {
  onPress?: () => void;
  role: 'row' | 'group';
  style: object;
  children: ReactNode;
}) {
  return onPress ? (
    <Touchable tabIndex={-1} accessible={false} onPress={onPress} {...rest} />
  ) : (
    <View {...rest} />
  );
}

function FirstCell<Item>({ columns: [column], item, onPress }: RowProps<Item>) {
  const content = column && <Cell first column={column} item={item} />;
  if (!onPress) return content;
  return (
    <Touchable activeColor="transparent" onPress={() => onPress(item)} style={styles.opener}>
      {content}
    </Touchable>
  );
}

function TableRow<Item>(props: RowProps<Item>) {
  const { columns, item, onPress } = props;
  return (
    <RowFrame role="row" onPress={onPress && (() => onPress(item))} style={styles.row}>
      {columns.map((column, index) => (
        <View
          key={column.title}
          role="cell"
          style={{ flex: column.flex ?? 1, alignItems: column.align && 'flex-end' }}
        >
          {index === 0 ? <FirstCell {...props} /> : <Cell column={column} item={item} />}
        </View>
      ))}
    </RowFrame>
  );
}

function RowCard<Item>(props: RowProps<Item>) {
  const { columns, item, onPress } = props;
  const filled = columns.slice(1).filter((column) => (column.cell(item) ?? null) !== null);
  return (
    <RowFrame role="group" onPress={onPress && (() => onPress(item))} style={styles.card}>
      <Row>
        <Column grow style={styles.cardTitle}>
          <FirstCell {...props} />
        </Column>
        {filled.map((column) => column.corner && <Cell key={column.title} column={column} item={item} />)}
      </Row>
      {filled.map(
        (column) =>
          !column.corner && (
            <Fact key={column.title} label={column.title}>
              {column.cell(item)}
            </Fact>
          ),
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.lg,
    minHeight: 53,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.xs,
    borderTopColor: color.line,
    borderTopWidth: 1,
  },
  head: { minHeight: 40, backgroundColor: color.fill, borderTopWidth: 0 },
  card: { ...cardFrame, gap: 6, paddingHorizontal: gap.lg, paddingVertical: gap.md },
  // A long text in the corner wraps, and cannot squeeze it to a letter a line.
  cardTitle: { minWidth: '40%' },
  opener: {
    justifyContent: 'center',
    minHeight: size.target,
    marginHorizontal: -gap.sm,
    marginVertical: -gap.xs,
    paddingHorizontal: gap.sm,
    borderRadius: corner.small,
  },
  figures: { flexShrink: 1, minWidth: 0, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  more: { alignSelf: 'center' },
});
