import { invoicesApi, type Balance, type Invoice } from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import { formatIst } from '@ambufleet/core/time';
import { useWrite } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { useNow } from '../../platform/clock';
import { countOf, dotted } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { ListRow } from '../../ui/ListRow';
import { toast, toastError } from '../../ui/toast';
import { formatPeriod } from './wording';

/** The answer is all of the month's invoices, whoever issued them and for whatever they then came to. */
function describeIssued(invoices: readonly Invoice[]): string {
  if (invoices.length === 0) return 'Nothing was left to invoice';
  const total = formatRupees(invoices.reduce((sum, invoice) => sum + invoice.total, 0));
  return `The month has ${countOf(invoices.length, 'invoice')} issued, for ${total}`;
}

/** The months that have billed trips and no invoice yet, each with its Issue button. */
export function Drafts({ balances, hospitalId }: { balances: readonly Balance[]; hospitalId?: string }) {
  const issue = useWrite(invoicesApi.issue, {
    onSuccess: ({ items }) => toast(describeIssued(items)),
    onError: toastError,
  });
  const { address, gstin } = useProfile().organisation;
  const thisMonth = formatIst(useNow(), 'YYYY-MM');
  const drafts = balances.flatMap((balance) => balance.drafts).filter(({ period }) => period <= thisMonth);
  const periods = [...new Set(drafts.map(({ period }) => period))].sort();
  if (periods.length === 0) return null;

  async function askToIssue(period: string) {
    const early =
      period === thisMonth ? 'This month is not over: later trips will go on next month’s invoice. ' : '';
    const missing = [!address && 'address', !gstin && 'GSTIN'].filter(Boolean).join(' or ');
    const bare = missing && ` Settings has no ${missing} for you, so none will be printed.`;
    const question = {
      title: `Issue ${formatPeriod(period)}?`,
      message: `${early}An issued invoice cannot be changed.${bare}`,
      action: 'Issue invoices',
    };
    if (await confirm(question)) issue.mutate({ body: { period, hospitalId } });
  }

  return (
    <Card flush role="group" aria-label="Ready to invoice">
      {periods.map((period) => {
        const amounts = drafts.filter((draft) => draft.period === period).map(({ amount }) => amount);
        const total = formatRupees(amounts.reduce((sum, amount) => sum + amount));
        return (
          <ListRow
            key={period}
            title={`${formatPeriod(period)}${period === thisMonth ? ' so far' : ' is ready to invoice'}`}
            detail={dotted(total, !hospitalId && countOf(amounts.length, 'hospital'))}
            trailing={
              <Button
                kind={period === thisMonth ? 'secondary' : 'primary'}
                size="small"
                label="Issue"
                aria-label={`Issue ${formatPeriod(period)}`}
                busy={issue.isPending && issue.variables.body.period === period}
                onPress={() => askToIssue(period)}
              />
            }
          />
        );
      })}
    </Card>
  );
}
