import { demandApi, type Move } from '@ambufleet/core/api/demand';
import { callSign } from '@ambufleet/core/plate';
import Send from 'lucide-react-native/icons/send';
import { formatTime } from '../../../format';
import { useWrite } from '../../../queries/hooks';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { toastError } from '../../../ui/toast';
import { percent } from '../wording';

export function MoveCard({ move }: { move: Move }) {
  const send = useWrite(demandApi.sendMove, { onError: toastError });
  const dismiss = useWrite(demandApi.dismissMove, { onError: toastError });
  const params = { id: move.id };
  return (
    <Card>
      <Text variant="strong">{`Move ${callSign(move.regNumber)} from ${move.from.name} to ${move.to.name}`}</Text>
      <Text tone="muted">{`${move.minutes} min: overall coverage ${percent(move.coverageBefore)} → ${percent(move.coverageAfter)}`}</Text>
      {move.sentAt ? (
        <Badge tone="green" label={`Sent to the driver at ${formatTime(move.sentAt)}`} />
      ) : (
        <Row wrap>
          <Button
            kind="dark"
            size="small"
            icon={Send}
            label="Send to driver"
            busy={send.isPending}
            onPress={() => send.mutate({ params })}
          />
          <Button
            kind="quiet"
            size="small"
            label="Not now"
            busy={dismiss.isPending}
            onPress={() => dismiss.mutate({ params })}
          />
        </Row>
      )}
    </Card>
  );
}
