import { privacyApi } from '@ambufleet/core/api/privacy';
import { usersApi, type User } from '@ambufleet/core/api/users';
import { formatPhone } from '@ambufleet/core/phone';
import { withDependants } from '../../components/records/dependants';
import { useWrite } from '../../data/queries/hooks';
import { ROLE_NAMES } from '../../data/session/useProfile';
import { dotted, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';

const WHAT_GOES =
  'Their name and phone are erased for good, from notes too. Their trips and audit entries stay, under “Deleted user”.';

export function ErasableUser({
  user: { id, name, phone, role, active, deletionRequestedAt },
}: {
  user: User;
}) {
  const erase = useWrite(privacyApi.eraseUser, { onSuccess: () => toast('Erased'), onError: toastError });

  async function askToErase() {
    const message = await withDependants(
      active ? `They are signed out. ${WHAT_GOES}` : WHAT_GOES,
      usersApi.dependants,
      id,
    );
    if (await confirm({ title: `Erase ${name}?`, message, action: 'Erase for good' }))
      erase.mutate({ params: { id } });
  }

  return (
    <Row>
      <Column grow gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="caption">
          {dotted(
            ROLE_NAMES[role],
            phone && formatPhone(phone),
            deletionRequestedAt && `asked ${formatDate(deletionRequestedAt)}`,
          )}
        </Text>
      </Column>
      <Button
        kind="danger"
        size="small"
        label="Erase"
        aria-label={`Erase ${name}`}
        onPress={() => askToErase().catch(toastError)}
      />
    </Row>
  );
}
