import type { Balance } from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import { Grid } from '../../ui/Grid';
import { MetricTile } from '../../ui/MetricTile';

export const BALANCE_PARTS = [
  { key: 'outstanding', label: 'Outstanding', tone: 'blue' },
  { key: 'overdue', label: 'Overdue', tone: 'red' },
  { key: 'notInvoiced', label: 'Not yet invoiced', tone: 'amber' },
] as const;

export function BalanceTiles({ balances }: { balances: readonly Balance[] }) {
  return (
    <Grid least={150}>
      {BALANCE_PARTS.map(({ key, label, tone }) => {
        const sum = balances.reduce((total, balance) => total + balance[key], 0);
        return (
          <MetricTile key={key} label={label} value={formatRupees(sum)} tone={sum > 0 ? tone : 'grey'} />
        );
      })}
    </Grid>
  );
}
