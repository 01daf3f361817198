import { authApi } from '@ambufleet/core/api/auth';
import { formatPhone } from '@ambufleet/core/phone';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import LogOut from 'lucide-react-native/icons/log-out';
import { selectUnsent } from '../../data/offline/slices';
import { useDevice } from '../../data/queries/driver';
import { useWrite } from '../../data/queries/hooks';
import { serverAddress } from '../../data/session/serverAddress';
import { setProfile, signOut } from '../../data/session/session';
import { ROLE_NAMES, useProfile } from '../../data/session/useProfile';
import { countOf, dotted, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Fact } from '../../ui/Fact';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

function SignOutButton() {
  const unsent = useDevice(selectUnsent).length;
  const leave = useMutation({ mutationFn: signOut, onError: toastError });

  async function ask() {
    const question = {
      title: `${countOf(unsent, 'action')} not sent yet`,
      message: 'The office will not see them until you sign in on this phone again.',
      action: 'Sign out anyway',
    };
    if (unsent === 0 || (await confirm(question))) leave.mutate();
  }

  return <Button kind="dark" icon={LogOut} label="Sign out" busy={leave.isPending} onPress={ask} />;
}

function DeletionCard({ requestedAt }: { requestedAt: string | null }) {
  const request = useWrite(authApi.requestDeletion, { onSuccess: setProfile, onError: toastError });

  async function ask() {
    const question = {
      title: 'Ask for your data to be deleted?',
      message: 'Once your admin has done it, you can no longer sign in.',
      action: 'Send request',
    };
    if (await confirm(question)) request.mutate({});
  }

  return (
    <Card title="Your data">
      <Text tone="muted">
        Your admin can erase your name and phone number. Trips and audit entries stay, under “Deleted user”.
      </Text>
      {requestedAt ? (
        <Notice message={`Deletion requested on ${formatDate(requestedAt)}. It is waiting for your admin.`} />
      ) : (
        <Button kind="danger" label="Request data deletion" busy={request.isPending} onPress={ask} />
      )}
    </Card>
  );
}

export function ProfileScreen() {
  const { user, organisation, hospitalName } = useProfile();
  return (
    <Screen width="form" title="Profile">
      <Card title={user.name}>
        {!!user.phone && <Fact label="Phone">{formatPhone(user.phone)}</Fact>}
        <Fact label="Role">{ROLE_NAMES[user.role]}</Fact>
        {!!hospitalName && <Fact label="Hospital">{hospitalName}</Fact>}
        <Fact label="Organisation">{organisation.name}</Fact>
      </Card>
      <SignOutButton />
      <DeletionCard requestedAt={user.deletionRequestedAt} />
      <Card title="This device">
        <Fact label="System">{dotted(modelName, [osName, osVersion].join(' ').trim())}</Fact>
        <Fact label="Server">{serverAddress.get()}</Fact>
        <Fact label="App version">{Constants.expoConfig?.version}</Fact>
      </Card>
    </Screen>
  );
}
