import { privacyApi } from '@ambufleet/core/api/privacy';
import { QueryView } from '../../components/QueryView';
import { useRead } from '../../data/queries/hooks';
import { useAnonymiseAll } from '../../data/queries/privacy';
import { go } from '../../navigation/go';
import { countOf, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { confirmAnonymising, WHAT_GOES } from './confirmAnonymising';

const NONE_LEFT = 'Nothing is left to anonymise';

export function RetentionCard() {
  const preview = useRead(privacyApi.preview, {});
  const { mutate, isPending, doneSoFar } = useAnonymiseAll();

  async function askToAnonymise() {
    // The page may have been open for days, and the period or another admin may have changed the count.
    const { data } = await preview.refetch({ throwOnError: true });
    const due = data ? data.completed + data.cancelled : 0;
    if (!data || due === 0) return toast(NONE_LEFT);
    if (!(await confirmAnonymising(due))) return;
    mutate(data.cutoff, {
      onSuccess: (total) => toast(total === 0 ? NONE_LEFT : `Anonymised ${countOf(total, 'booking')}`),
      onError: toastError,
    });
  }

  return (
    <Card title="Past the retention period">
      <QueryView quiet query={preview}>
        {({ retentionYears, cutoff, completed, cancelled, oldest }) => {
          const due = completed + cancelled;
          return (
            <>
              <Text tone="muted">
                Patient data is kept for {countOf(retentionYears, 'year')}, so this covers bookings that ended
                before {formatDate(cutoff)}. {WHAT_GOES}
              </Text>
              <Fact label="Completed bookings">{completed}</Fact>
              <Fact label="Cancelled bookings">{cancelled}</Fact>
              {oldest && <Fact label="Oldest">{formatDate(oldest)}</Fact>}
              <Row wrap>
                <Button
                  kind="danger"
                  size="small"
                  label={isPending ? `${doneSoFar} of ${due} done` : `Anonymise ${countOf(due, 'booking')}`}
                  busy={isPending}
                  disabled={due === 0}
                  onPress={() => askToAnonymise().catch(toastError)}
                />
                <Button kind="quiet" size="small" label="Change the period" onPress={() => go('Settings')} />
              </Row>
            </>
          );
        }}
      </QueryView>
    </Card>
  );
}
