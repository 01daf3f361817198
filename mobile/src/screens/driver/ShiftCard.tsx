import type { Duty, Shift } from '@ambufleet/core/api/shifts';
import { istDay } from '@ambufleet/core/time';
import { useMutation } from '@tanstack/react-query';
import { useSyncEngine } from '../../data/queries/driver';
import { useNow } from '../../platform/clock';
import { dotted, formatTime, formatWhen } from '../../text/format';
import { useT } from '../../text/i18n';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

export function ShiftCard({ duty: { onDuty, current, next } }: { duty: Duty }) {
  const t = useT();
  const syncEngine = useSyncEngine();
  const now = useNow();
  const change = useMutation({ mutationFn: (on: boolean) => syncEngine.setDuty(on), onError: toastError });
  const describe = (key: 'shift.hours' | 'shift.next', { start, end, regNumber }: Shift) =>
    dotted(
      t(key, {
        start: formatWhen(start, now),
        end: istDay(start) === istDay(end) ? formatTime(end) : formatWhen(end, now),
      }),
      regNumber,
    );

  return (
    <Card
      title={t('shift.title')}
      action={
        <Badge label={onDuty ? t('shift.onDuty') : t('shift.offDuty')} tone={onDuty ? 'green' : 'grey'} />
      }
    >
      <Text variant={current ? 'strong' : 'body'}>
        {current ? describe('shift.hours', current) : t('shift.none')}
      </Text>
      {next && <Text tone="muted">{describe('shift.next', next)}</Text>}
      {current && (
        <Button
          kind={onDuty ? 'secondary' : 'primary'}
          label={onDuty ? t('shift.goOff') : t('shift.goOn')}
          busy={change.isPending}
          onPress={() => change.mutate(!onDuty)}
        />
      )}
    </Card>
  );
}
