import type { Duty, Shift } from '@ambufleet/core/api/shifts';
import { istDay } from '@ambufleet/core/time';
import { useMutation } from '@tanstack/react-query';
import { useCourier } from '../../data/queries/driver';
import { useNow } from '../../platform/clock';
import { dotted, formatTime, formatWhen } from '../../text/format';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

export function ShiftCard({ duty: { onDuty, current, next } }: { duty: Duty }) {
  const courier = useCourier();
  const now = useNow();
  const change = useMutation({ mutationFn: (on: boolean) => courier.setDuty(on), onError: toastError });
  const describe = ({ start, end, regNumber }: Shift) =>
    dotted(
      `${formatWhen(start, now)} to ${istDay(start) === istDay(end) ? formatTime(end) : formatWhen(end, now)}`,
      regNumber,
    );

  return (
    <Card
      title="Your shift"
      action={<Badge label={onDuty ? 'On duty' : 'Off duty'} tone={onDuty ? 'green' : 'grey'} />}
    >
      <Text variant={current ? 'strong' : 'body'}>
        {current ? describe(current) : 'You have no shift now. Your dispatcher sets shifts in the roster.'}
      </Text>
      {next && <Text tone="muted">Next: {describe(next)}</Text>}
      {current && (
        <Button
          kind={onDuty ? 'secondary' : 'primary'}
          label={onDuty ? 'Go off duty' : 'Go on duty'}
          busy={change.isPending}
          onPress={() => change.mutate(!onDuty)}
        />
      )}
    </Card>
  );
}
