import { gpsApi, type GpsKey } from '@ambufleet/core/api/gps';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWrite } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { dotted, formatAgo, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { ListRow } from '../../ui/ListRow';
import { toast, toastError } from '../../ui/toast';

export function KeysCard({ keys }: { keys: GpsKey[] }) {
  const now = useNow();
  const revoke = useWrite(gpsApi.revokeKey, { onSuccess: () => toast('Key revoked'), onError: toastError });

  async function askToRevoke({ id, name }: GpsKey) {
    const message = 'Every tracker that uses it stops showing on the map.';
    if (await confirm({ title: `Revoke “${name}”?`, message, action: 'Revoke' }))
      revoke.mutate({ params: { id } });
  }

  return (
    <Card flush title="Keys">
      {keys.map((key) => (
        <ListRow
          key={key.id}
          icon={KeyRound}
          title={key.name}
          detail={dotted(
            key.lastUsedAt ? `Used ${formatAgo(key.lastUsedAt, now)}` : 'Never used',
            `Made ${formatDate(key.createdAt)}`,
          )}
          trailing={
            <Button
              kind="danger"
              size="small"
              label="Revoke"
              aria-label={`Revoke ${key.name}`}
              onPress={() => askToRevoke(key)}
            />
          }
        />
      ))}
    </Card>
  );
}
