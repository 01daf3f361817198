import { reportsApi } from '@ambufleet/core/api/reports';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { openBooking } from '../../components/bookings/newBooking';
import { QueryView } from '../../components/QueryView';
import { useRead } from '../../data/queries/hooks';
import { go, useParams } from '../../navigation/go';
import { serverNow } from '../../platform/clock';
import { saveFile } from '../../platform/saveFile';
import { Button } from '../../ui/Button';
import { DateRangePicker, namedRanges } from '../../ui/DateRangePicker';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { Row } from '../../ui/Stack';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { BarChart } from './BarChart';
import {
  reportCsv,
  REPORTS,
  showFigure,
  totalRow,
  type Report,
  type ReportName,
  type ReportRow,
} from './catalogue';
import { RegisterDialog } from './RegisterDialog';

const NAMES = Object.keys(REPORTS) as ReportName[];

function columnsOf({ subject, figures }: Report): TableColumn<ReportRow>[] {
  return [
    { title: subject, flex: 2, cell: ({ name }) => name },
    ...figures.map((figure) => ({
      title: figure[1],
      align: 'right' as const,
      cell: (row: ReportRow) => showFigure(row, figure),
    })),
  ];
}

/** For a report with a row to each booking, the view of Bookings that its total opens. */
const BOOKING_VIEWS: Partial<Record<ReportName, string>> = {
  owed: 'owing',
  refunds: 'refundOwed',
  advances: 'open',
};

function openRow(name: ReportName, { key }: ReportRow): void {
  if (key === 'total') go('Bookings', { status: BOOKING_VIEWS[name] });
  else openBooking(key);
}

export function ReportsScreen() {
  const [params, setParams] = useParams('Reports');
  const [usual] = useState(() => namedRanges(serverNow())['Last 30 days']);
  const [isExporting, setExporting] = useState(false);
  const { from = usual.from, to = usual.to } = params;
  const name = NAMES.find((each) => each === params.report) ?? 'revenue';
  const report: Report = REPORTS[name];
  const query = useRead(reportsApi[name], { query: { from, to } }, { enabled: from <= to });
  const rows: ReportRow[] = query.data?.items ?? [];

  return (
    <Screen title="Reports">
      <Segments
        scroll
        label="Report"
        options={NAMES.map((value) => ({ value, label: REPORTS[value].title }))}
        value={name}
        onChange={(next) => setParams({ report: next })}
      />
      <Row wrap align="flex-start" justify="space-between" gap="md">
        <View style={{ flex: 1, minWidth: 240, maxWidth: 360 }}>
          <DateRangePicker value={{ from, to }} onChange={setParams} />
        </View>
        <Row wrap>
          <Button kind="secondary" icon={Sheet} label="Trip register" onPress={() => setExporting(true)} />
          <Button
            kind="secondary"
            icon={Download}
            label="Export CSV"
            disabled={rows.length === 0}
            onPress={() =>
              saveFile(`${name}-${from}-to-${to}.csv`, reportCsv(report, rows)).catch(toastError)
            }
          />
        </Row>
      </Row>
      {isExporting && <RegisterDialog from={from} to={to} onClose={() => setExporting(false)} />}
      <Text variant="caption">{report.explanation}</Text>
      {from <= to && (
        <QueryView query={query}>
          {() =>
            rows.length === 0 ? (
              <EmptyState
                icon={ChartColumn}
                title="Nothing on these dates"
                message="Choose a longer range."
              />
            ) : (
              <>
                <BarChart rows={rows} figure={report.figures[0]} />
                <Table
                  label={report.title}
                  columns={columnsOf(report)}
                  rows={[totalRow(report, rows), ...rows]}
                  keyOf={({ key }) => key}
                  onPress={BOOKING_VIEWS[name] ? (row) => openRow(name, row) : undefined}
                />
              </>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
