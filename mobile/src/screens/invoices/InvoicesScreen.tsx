import { Account } from '../../components/invoices/Account';
import { useProfile } from '../../data/session/useProfile';
import { useParams } from '../../navigation/go';
import { Screen } from '../../ui/Screen';

export function InvoicesScreen() {
  const [{ hospitalId }] = useParams('Invoices');
  return (
    <Screen title="Invoices" subtitle={useProfile().hospitalName ?? undefined}>
      <Account hospitalId={hospitalId} />
    </Screen>
  );
}
