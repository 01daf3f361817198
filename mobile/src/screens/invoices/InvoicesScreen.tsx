import { useParams } from '../../navigation/go';
import { useProfile } from '../../session/useProfile';
import { Screen } from '../../ui/Screen';
import { Account } from './Account';

export function InvoicesScreen() {
  const [{ hospitalId }] = useParams('Invoices');
  return (
    <Screen title="Invoices" subtitle={useProfile().hospitalName ?? undefined}>
      <Account hospitalId={hospitalId} />
    </Screen>
  );
}
