import { parkingApi, type Move } from '@ambufleet/core/api/parking';
import { callSign } from '@ambufleet/core/plate';
import { useWrite } from '../../../data/queries/hooks';
import { formatTime } from '../../../text/format';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { toast, toastError } from '../../../ui/toast';

export function MoveCard({ move, onShow }: { move: Move; onShow: () => void }) {
  const sign = callSign(move.regNumber);
  const send = useWrite(parkingApi.sendMove, {
    onSuccess: () => toast(`Sent to the driver of ${sign}`),
    onError: toastError,
  });
  const dismiss = useWrite(parkingApi.dismissMove, {
    onSuccess: () => move.sentAt && toast(`The driver of ${sign} is told not to go`),
    onError: toastError,
  });
  const params = { id: move.id };
  return (
    <Card role="group" aria-label={`Move ${sign}`}>
      <Text variant="cardTitle">
        Move {sign} from {move.from.name} to {move.to.name}, {move.minutes} min
      </Text>
      <Row wrap gap="xs">
        {move.sentAt ? (
          <Badge tone="blue" label={`Sent ${formatTime(move.sentAt)}`} />
        ) : (
          <Button
            size="small"
            label="Send to driver"
            busy={send.isPending}
            onPress={() => send.mutate({ params })}
          />
        )}
        <Button kind="quiet" size="small" label="Show" onPress={onShow} />
        <Button
          kind="quiet"
          size="small"
          label={move.sentAt ? 'Recall' : 'Dismiss'}
          busy={dismiss.isPending}
          onPress={() => dismiss.mutate({ params })}
        />
      </Row>
    </Card>
  );
}
