import { LIST_NAMES, type ListChoices, type RowOutcome, type SheetReport } from '@ambufleet/core/api/lists';
import { useState } from 'react';
import { View } from 'react-native';
import { ColumnChooser } from '../../components/tables/ColumnChooser';
import type { Tone } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/option';
import { Select } from '../../ui/Select';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { countWith, tally } from './tally';

/** In the order that rows are listed. */
const BADGES: [RowOutcome['outcome'], string, Tone][] = [
  ['refused', 'Refused', 'red'],
  ['changed', 'Change', 'amber'],
  ['added', 'New', 'green'],
];
const HOLDS = optionsOf({ ...LIST_NAMES, none: 'Leave out' });
const ROWS = { atFirst: 3, atATime: 50 };

interface SheetCardProps {
  title: string;
  sheet: SheetReport;
  /** From 1. */
  number: number;
  /** Left out once the file is imported. */
  choices?: ListChoices;
  onChange: (choices: ListChoices) => void;
}

export function SheetCard({
  title,
  sheet: { list, table, fault, rows },
  number,
  choices,
  onChange,
}: SheetCardProps) {
  const [showsColumns, setShowsColumns] = useState(false);
  const [more, setMore] = useState(0);
  const { sheets = [], columns = [] } = choices ?? {};
  const isOwn = (choice: string): boolean => parseInt(choice) === number;
  const bare = (choice: string): string => choice.replace(/^\d+./, '');
  const ofOthers = (all: string[]): string[] => all.filter((choice) => !isOwn(choice));
  const listed = BADGES.flatMap(([outcome, label, tone]) =>
    rows
      .filter((row) => row.outcome === outcome && (choices || outcome === 'refused'))
      .map((row) => ({ ...row, label, tone })),
  );
  const limit = more + Math.min(ROWS.atATime, countWith(rows, 'refused', 'changed') + ROWS.atFirst);
  const unread = table?.columns.filter(
    ({ letter, heading }) => heading && !table.fields.some((field) => field.letter === letter),
  );

  return (
    <Card role="group" aria-label={title}>
      <Row wrap justify="space-between" gap="md">
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="cardTitle">{title}</Text>
          {!fault && <Text tone="muted">{list ? tally(rows, !choices) : 'Left out'}</Text>}
        </Column>
        {choices && (
          <Row>
            <View style={{ width: 170 }}>
              <Select<string>
                label={`What ${title} holds`}
                options={HOLDS}
                value={sheets.filter(isOwn).map(bare)[0] ?? list ?? (fault ? '' : 'none')}
                invalid={!!fault && !list}
                onChange={(held) =>
                  onChange({ sheets: [...ofOthers(sheets), `${number}:${held}`], columns: ofOthers(columns) })
                }
              />
            </View>
            {table && !fault && (
              <Button
                kind="secondary"
                size="small"
                label="Columns"
                aria-expanded={showsColumns}
                onPress={() => setShowsColumns(!showsColumns)}
              />
            )}
          </Row>
        )}
      </Row>
      {fault && <Notice tone="amber" message={fault} />}
      {choices && table && (fault || showsColumns) && (
        <ColumnChooser
          showsAll
          outline={table}
          choices={{ columns: columns.filter(isOwn).map(bare) }}
          onChange={({ columns: own = [] }) => {
            setShowsColumns(true);
            onChange({
              sheets,
              columns: [...ofOthers(columns), ...own.map((choice) => `${number}.${choice}`)],
            });
          }}
        />
      )}
      {choices && !fault && !!unread?.length && (
        <Text variant="caption">Columns not read: {unread.map(({ heading }) => heading).join(', ')}</Text>
      )}
      {listed.length > 0 && (
        <Card flush>
          {listed.slice(0, limit).map(({ row, title: name, detail, label, tone }, index) => (
            <ListRow
              key={index}
              title={`Row ${row}: ${name}`}
              detail={detail}
              trailing={<Badge label={label} tone={tone} />}
            />
          ))}
        </Card>
      )}
      {listed.length > limit && (
        <Row>
          <Button
            kind="quiet"
            size="small"
            label={`Show more (${listed.length - limit})`}
            onPress={() => setMore(more + ROWS.atATime)}
          />
        </Row>
      )}
    </Card>
  );
}
