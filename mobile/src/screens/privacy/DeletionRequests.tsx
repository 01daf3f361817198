import { privacyApi } from '@ambufleet/core/api/privacy';
import { usersApi, type User } from '@ambufleet/core/api/users';
import { QueryView } from '../../components/QueryView';
import { withDependants } from '../../components/records/dependants';
import { POLL, useRead, useWrite } from '../../data/queries/hooks';
import { ROLE_NAMES } from '../../data/session/useProfile';
import { dotted, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';

export function DeletionRequests() {
  const requests = useRead(privacyApi.requests, {}, { poll: POLL });
  const erase = useWrite(privacyApi.eraseUser, { onSuccess: () => toast('Erased'), onError: toastError });

  async function askToErase({ id, name }: User) {
    const message = await withDependants(
      'They are signed out, and their name and phone are erased for good. Their trips and audit entries stay, under “Deleted user”.',
      usersApi.dependants,
      id,
    );
    if (await confirm({ title: `Erase ${name}?`, message, action: 'Erase for good' }))
      erase.mutate({ params: { id } });
  }

  return (
    <Card title="Users’ requests">
      <QueryView query={requests}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">Nobody has asked. A user asks from their Profile.</Text>
          ) : (
            items.map((user) => (
              <Row key={user.id}>
                <Column grow gap="none">
                  <Text variant="strong">{user.name}</Text>
                  <Text variant="caption">
                    {dotted(
                      ROLE_NAMES[user.role],
                      user.deletionRequestedAt && `asked ${formatDate(user.deletionRequestedAt)}`,
                    )}
                  </Text>
                </Column>
                <Button
                  kind="danger"
                  size="small"
                  label="Erase"
                  aria-label={`Erase ${user.name}`}
                  onPress={() => askToErase(user).catch(toastError)}
                />
              </Row>
            ))
          )
        }
      </QueryView>
    </Card>
  );
}
