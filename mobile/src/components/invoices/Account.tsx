import { invoicesApi, type Invoice } from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useBalances, useInvoices } from '../../data/queries/invoices';
import { useMay } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { Table, type TableColumn } from '../../ui/Table';
import { QueryView } from '../QueryView';
import { BalanceTiles } from './BalanceTiles';
import { Drafts } from './Drafts';
import { formatDueDate, formatPeriod, standingOf } from './wording';

const COLUMNS: TableColumn<Invoice>[] = [
  { title: 'Invoice', flex: 1.2, cell: ({ number }) => number },
  { title: 'Hospital', flex: 2, cell: ({ hospitalName }) => hospitalName },
  { title: 'Month', flex: 1.2, cell: ({ period }) => formatPeriod(period) },
  { title: 'Due', cell: formatDueDate },
  { title: 'Total', align: 'right', cell: ({ total }) => formatRupees(total) },
  { title: 'To pay', align: 'right', cell: ({ due }) => formatRupees(Math.max(0, due)) },
  { title: 'Status', corner: true, cell: (invoice) => <Badge {...standingOf(invoice)} /> },
];

/** What one hospital owes, or all that the user may see, with the invoices. */
export function Account({ hospitalId }: { hospitalId?: string }) {
  const invoices = useInvoices(hospitalId);
  const balances = useBalances().data?.items.filter(
    (balance) => !hospitalId || balance.hospitalId === hospitalId,
  );
  const issues = useMay()(invoicesApi.issue);
  return (
    <QueryView query={invoices}>
      {(rows) => (
        <>
          {balances && <BalanceTiles balances={balances} />}
          {balances && issues && <Drafts balances={balances} hospitalId={hospitalId} />}
          <Table
            label="Invoices"
            columns={COLUMNS.filter(({ title }) => title !== 'Hospital' || (issues && !hospitalId))}
            rows={rows}
            pages={invoices}
            keyOf={({ id }) => id}
            onPress={({ id }) => go('Invoice', { id })}
            empty={
              <EmptyState
                icon={ReceiptIndianRupee}
                title="No invoices yet"
                message="Trips billed to a hospital go on its invoice for the month."
              />
            }
          />
        </>
      )}
    </QueryView>
  );
}
