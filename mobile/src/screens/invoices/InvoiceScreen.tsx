import { invoicesApi, type InvoiceInFull, type InvoiceLine } from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import { describeRoute } from '@ambufleet/core/stops';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { formatDueDate, formatPeriod, standingOf } from '../../components/invoices/wording';
import { QueryView } from '../../components/QueryView';
import { POLL, useRead } from '../../data/queries/hooks';
import { useMay } from '../../data/session/useProfile';
import { go, useParams } from '../../navigation/go';
import { PRINT_VERB, printDocument } from '../../platform/print';
import { saveFile } from '../../platform/saveFile';
import { dotted, formatDate } from '../../text/format';
import { toFileName } from '../../text/print/document';
import { Button } from '../../ui/Button';
import { DialogSubject } from '../../ui/dialogSubject';
import { Grid } from '../../ui/Grid';
import { MetricTile } from '../../ui/MetricTile';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { CreditNotes } from './CreditNotes';
import { describeTrip, invoiceCsv, invoiceDocument } from './invoiceFiles';
import { InvoicePayments } from './InvoicePayments';
import { PayInvoiceDialog } from './PayInvoiceDialog';

const LINE_COLUMNS: TableColumn<InvoiceLine>[] = [
  { title: 'Booking', cell: ({ bookingNumber }) => bookingNumber },
  { title: 'Date', cell: ({ completedAt }) => formatDate(completedAt) },
  { title: 'Patient', flex: 2, cell: (line) => dotted(line.patientName, line.patientReference) },
  { title: 'Route', flex: 2.5, cell: ({ route }) => describeRoute(route) },
  { title: 'Trip', flex: 2, cell: (line) => dotted(describeTrip(line), line.regNumber) },
  { title: 'Amount', align: 'right', corner: true, cell: ({ amount }) => formatRupees(amount) },
];

function InvoiceBody({ invoice }: { invoice: InvoiceInFull }) {
  const [paying, setPaying] = useState(false);
  const mayPay = useMay()(invoicesApi.pay) && invoice.due !== 0;
  const { label, tone } = standingOf(invoice);
  const print = () => printDocument(invoiceDocument(invoice)).catch(toastError);
  const saveCsv = () =>
    saveFile(`${toFileName(`Invoice ${invoice.number}`)}.csv`, invoiceCsv(invoice)).catch(toastError);
  return (
    <DialogSubject value={dotted(invoice.number, invoice.hospitalName)}>
      <Grid least={150}>
        <MetricTile
          label="Total"
          value={formatRupees(invoice.total)}
          detail={`Issued ${formatDate(invoice.issuedAt)}`}
        />
        <MetricTile
          label={invoice.due < 0 ? 'In credit' : 'To pay'}
          tone={tone}
          value={formatRupees(Math.abs(invoice.due))}
          detail={
            invoice.due < 0 ? 'Goes against the next invoice' : dotted(label, `due ${formatDueDate(invoice)}`)
          }
        />
      </Grid>
      <Row wrap>
        {mayPay && (
          <Button
            size="small"
            label={invoice.due < 0 ? 'Record refund' : 'Record payment'}
            onPress={() => setPaying(true)}
          />
        )}
        <Button kind="secondary" size="small" icon={Printer} label={PRINT_VERB} onPress={print} />
        <Button kind="secondary" size="small" icon={Download} label="Export CSV" onPress={saveCsv} />
      </Row>
      <CreditNotes invoice={invoice} />
      <InvoicePayments invoice={invoice} />
      <Text variant="section">Trips</Text>
      <Table
        label="Trips"
        columns={LINE_COLUMNS}
        rows={invoice.lines}
        keyOf={({ bookingId }) => bookingId}
        onPress={({ bookingId }) => go('Booking', { id: bookingId })}
      />

      {paying && <PayInvoiceDialog invoice={invoice} onClose={() => setPaying(false)} />}
    </DialogSubject>
  );
}

export function InvoiceScreen() {
  const [{ id }] = useParams('Invoice');
  const query = useRead(invoicesApi.read, { params: { id } }, { poll: POLL });
  const { data } = query;
  return (
    <Screen
      title={data?.number ?? 'Invoice'}
      subtitle={data && dotted(data.hospitalName, formatPeriod(data.period))}
    >
      <QueryView query={query}>{(invoice) => <InvoiceBody invoice={invoice} />}</QueryView>
    </Screen>
  );
}
