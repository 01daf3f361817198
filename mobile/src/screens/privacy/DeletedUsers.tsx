import { privacyApi } from '@ambufleet/core/api/privacy';
import { POLL, usePages } from '../../data/queries/hooks';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { ErasableUser } from './ErasableUser';
import { ShowMore } from './ShowMore';

export function DeletedUsers() {
  const deleted = usePages(privacyApi.deletedUsers, {}, { poll: POLL });
  if (!deleted.data?.length) return null;
  return (
    <Card title="Deleted users">
      <Text tone="muted">
        Past trips still name them. They cannot sign in to ask, so erase here anyone who asks you.
      </Text>
      {deleted.data.map((user) => (
        <ErasableUser key={user.id} user={user} />
      ))}
      <ShowMore pages={deleted} />
    </Card>
  );
}
