import type { ImportReport } from '@ambufleet/core/api/historyImports';
import type { DateOrder } from '@ambufleet/core/api/tables';
import { formatIst } from '@ambufleet/core/time';
import { countOf, dotted, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { PlaceNames } from './PlaceNames';

const SAMPLE_COLUMNS: TableColumn<ImportReport['sample'][number]>[] = [
  { title: 'Time', cell: ({ at }) => formatIst(at, 'ddd D MMM YYYY, HH:mm') },
  { title: 'Area', cell: ({ area }) => area },
  { title: 'Vehicle type', cell: ({ vehicleType }) => vehicleType },
];
const REFUSAL_COLUMNS: TableColumn<ImportReport['rejected'][number]>[] = [
  { title: 'Row', cell: ({ row }) => `Row ${row}` },
  { title: 'Why', flex: 5, cell: ({ reason }) => reason },
];

interface ImportPreviewProps {
  report: ImportReport;
  onDateOrder: (order: DateOrder) => void;
  onPinned: () => void;
}

/** What the server understood of a file, before any of it is stored. */
export function ImportPreview({ report, onDateOrder, onPinned }: ImportPreviewProps) {
  const { imported, duplicates, rejected, rejectedCount, from, to, assumedDateOrder } = report;
  const dayFirst = assumedDateOrder === 'day_first';
  return (
    <>
      <Text variant="cardTitle">
        {dotted(
          countOf(imported, 'new pickup'),
          duplicates > 0 && `${duplicates.toLocaleString('en-IN')} already imported`,
          rejectedCount > 0 && `${countOf(rejectedCount, 'row')} refused`,
          from && to && `${formatDate(from)} to ${formatDate(to)}`,
        )}
      </Text>
      {report.replaces !== null && imported > 0 && (
        <Notice
          message={`This file was imported before, as ${report.replaces}. This reading will replace that one.`}
        />
      )}
      {assumedDateOrder && (
        <Notice
          tone="amber"
          message={`These dates could be read either way. 01/02 was read as ${dayFirst ? '1 February' : '2 January'}.`}
          action={
            <Button
              kind="secondary"
              size="small"
              label={dayFirst ? 'Month first' : 'Day first'}
              onPress={() => onDateOrder(dayFirst ? 'month_first' : 'day_first')}
            />
          }
        />
      )}
      {report.notes.map((note) => (
        <Notice key={note} tone="amber" message={note} />
      ))}
      {report.places.length > 0 && <PlaceNames report={report} onPinned={onPinned} />}
      {report.sample.length > 0 && (
        <>
          <Text variant="cardTitle">The first rows, as understood</Text>
          <Table
            label="First rows"
            columns={SAMPLE_COLUMNS}
            rows={report.sample}
            keyOf={({ row }) => String(row)}
          />
        </>
      )}
      {rejected.length > 0 && (
        <>
          <Text variant="cardTitle">
            {rejected.length < rejectedCount ? `The first ${rejected.length} refused rows` : 'Refused rows'}
          </Text>
          <Table
            label="Refused rows"
            columns={REFUSAL_COLUMNS}
            rows={rejected}
            keyOf={({ row }) => String(row)}
          />
        </>
      )}
    </>
  );
}
