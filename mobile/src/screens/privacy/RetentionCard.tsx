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

export function RetentionCard() {
  const preview = useRead(privacyApi.preview, {});
  const { mutate, isPending, doneSoFar } = useAnonymiseAll();

  async function askToAnonymise(due: number) {
    if (!(await confirmAnonymising(due))) return;
    mutate(undefined, {
      onSuccess: (total) => toast(`Anonymised ${countOf(total, 'booking')}`),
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
                  onPress={() => askToAnonymise(due)}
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
