import type { Balance } from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import { Grid } from '../../ui/Grid';
import { MetricTile } from '../../ui/MetricTile';

const BALANCE_PARTS = [
  { key: 'outstanding', label: 'Outstanding', tone: 'blue' },
  { key: 'overdue', label: 'Overdue', tone: 'red' },
  { key: 'notInvoiced', label: 'Not yet invoiced', tone: 'amber' },
  { key: 'inCredit', label: 'In credit', tone: 'green' },
] as const;

/** Credit is rare, so it shows only where there is some. */
export function partsOf(balances: readonly Balance[]) {
  return BALANCE_PARTS.filter(
    ({ key }) => key !== 'inCredit' || balances.some(({ inCredit }) => inCredit > 0),
  );
}

export function BalanceTiles({ balances }: { balances: readonly Balance[] }) {
  return (
    <Grid least={150}>
      {partsOf(balances).map(({ key, label, tone }) => {
        const sum = balances.reduce((total, balance) => total + balance[key], 0);
        return (
          <MetricTile key={key} label={label} value={formatRupees(sum)} tone={sum > 0 ? tone : 'grey'} />
        );
      })}
    </Grid>
  );
}
