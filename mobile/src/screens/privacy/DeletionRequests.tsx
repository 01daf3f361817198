import { privacyApi } from '@ambufleet/core/api/privacy';
import { QueryView } from '../../components/QueryView';
import { POLL, useRead } from '../../data/queries/hooks';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ErasableUser } from './ErasableUser';

export function DeletionRequests() {
  const requests = useRead(privacyApi.requests, {}, { poll: POLL });
  return (
    <Card title="Users’ requests">
      <QueryView query={requests}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">Nobody has asked. A user asks from their Profile.</Text>
          ) : (
            items.map((user) => <ErasableUser key={user.id} user={user} />)
          )
        }
      </QueryView>
    </Card>
  );
}
