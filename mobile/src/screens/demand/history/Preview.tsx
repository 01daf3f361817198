import type { ImportReport } from '@ambufleet/core/api/demand';
import { countOf, dotted, formatDate, formatTime } from '../../../format';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stack';
import { Table, type TableColumn } from '../../../ui/Table';
import { Text } from '../../../ui/Text';
import type { Sending } from './useHistoryImport';

const SAMPLE_COLUMNS: TableColumn<ImportReport['sample'][number]>[] = [
  { title: 'Row', cell: ({ row }) => `Row ${row}` },
  { title: 'Time (IST)', flex: 2, cell: ({ at }) => `${formatDate(at)}, ${formatTime(at)}` },
  { title: 'Area', flex: 2, cell: ({ area }) => area },
  { title: 'Vehicle type', cell: ({ vehicleType }) => vehicleType },
];
const REFUSED_COLUMNS: TableColumn<ImportReport['rejected'][number]>[] = [
  { title: 'Row', cell: ({ row }) => `Row ${row}` },
  { title: 'Reason', flex: 5, cell: ({ reason }) => reason },
];

interface PreviewProps extends Sending {
  report: ImportReport;
  onSend: (sending: Sending) => void;
  onDiscard: () => void;
}

export function Preview({ file, dateOrder, report, onSend, onDiscard }: PreviewProps) {
  const { imported, duplicates, rejected, rejectedCount, from, to, assumedDateOrder } = report;
  const isDayFirst = assumedDateOrder === 'day_first';
  const swapDates = () =>
    onSend({ file, preview: true, dateOrder: isDayFirst ? 'month_first' : 'day_first' });
  return (
    <>
      <Card title={`Preview of ${file.name}`}>
        <Fact strong label="New pickups">
          {imported.toLocaleString('en-IN')}
        </Fact>
        <Fact label="Already imported">{duplicates.toLocaleString('en-IN')}</Fact>
        <Fact label="Refused">{rejectedCount.toLocaleString('en-IN')}</Fact>
        {from !== null && to !== null && (
          <Fact label="Dates">{`${formatDate(from)} to ${formatDate(to)}`}</Fact>
        )}
        <Text variant="caption">
          {dotted(...report.columns.map(({ meaning, heading }) => `${meaning} from “${heading}”`))}
        </Text>
        {assumedDateOrder && (
          <Notice
            tone="amber"
            message={`These dates can be read either way. 01/02 was taken as ${isDayFirst ? '1 February' : '2 January'}.`}
            action={
              <Button
                kind="secondary"
                size="small"
                label={isDayFirst ? 'Read month first' : 'Read day first'}
                onPress={swapDates}
              />
            }
          />
        )}
        {report.notes.map((note) => (
          <Notice key={note} tone="amber" message={note} />
        ))}
        {imported === 0 && <Notice message="This file adds nothing new." />}
        <Row wrap>
          {imported > 0 && (
            <Button
              label={`Import ${countOf(imported, 'pickup')}`}
              onPress={() => onSend({ file, dateOrder, preview: false })}
            />
          )}
          <Button kind="secondary" label="Cancel" onPress={onDiscard} />
        </Row>
      </Card>
      {rejectedCount > 0 && (
        <>
          <Text variant="section">
            {rejectedCount > rejected.length
              ? `First ${countOf(rejected.length, 'refused row')}`
              : 'Refused rows'}
          </Text>
          <Table
            label="Refused rows"
            columns={REFUSED_COLUMNS}
            rows={rejected}
            keyOf={({ row }) => String(row)}
          />
        </>
      )}
      {report.sample.length > 0 && (
        <>
          <Text variant="section">First rows, as understood</Text>
          <Table
            label="First rows"
            columns={SAMPLE_COLUMNS}
            rows={report.sample}
            keyOf={({ row }) => String(row)}
          />
        </>
      )}
    </>
  );
}
