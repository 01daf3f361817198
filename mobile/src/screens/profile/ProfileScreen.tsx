import { authApi } from '@ambufleet/core/api/auth';
import { formatPhone } from '@ambufleet/core/phone';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import LogOut from 'lucide-react-native/icons/log-out';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { selectUnsent } from '../../data/offline/slices';
import { useDevice } from '../../data/queries/driver';
import { useWrite } from '../../data/queries/hooks';
import { serverAddress } from '../../data/session/serverAddress';
import { setProfile, signOut } from '../../data/session/session';
import { useProfile } from '../../data/session/useProfile';
import { dotted, formatDate } from '../../text/format';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Fact } from '../../ui/Fact';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

function SignOutButton() {
  const t = useT();
  const unsent = useDevice(selectUnsent).length;
  const leave = useMutation({ mutationFn: signOut, onError: toastError });

  async function ask() {
    const question = {
      title: t('profile.unsent', { count: unsent }),
      message: t('profile.unsentNote'),
      action: t('profile.signOutAnyway'),
    };
    if (unsent === 0 || (await confirm(question))) leave.mutate();
  }

  return (
    <Button kind="dark" icon={LogOut} label={t('profile.signOut')} busy={leave.isPending} onPress={ask} />
  );
}

function DeletionCard({ requestedAt }: { requestedAt: string | null }) {
  const t = useT();
  const request = useWrite(authApi.requestDeletion, { onSuccess: setProfile, onError: toastError });

  async function ask() {
    const question = {
      title: t('profile.askDeletion'),
      message: t('profile.askDeletionNote'),
      action: t('profile.sendRequest'),
    };
    if (await confirm(question)) request.mutate({});
  }

  return (
    <Card title={t('profile.data')}>
      <Text tone="muted">{t('profile.dataNote')}</Text>
      {requestedAt ? (
        <Notice message={t('profile.deletionRequested', { date: formatDate(requestedAt) })} />
      ) : (
        <Button kind="danger" label={t('profile.requestDeletion')} busy={request.isPending} onPress={ask} />
      )}
    </Card>
  );
}

export function ProfileScreen() {
  const t = useT();
  const { user, organisation, hospitalName } = useProfile();
  return (
    <Screen width="form" title={t('profile.title')}>
      <Card title={user.name}>
        {!!user.phone && <Fact label={t('profile.phone')}>{formatPhone(user.phone)}</Fact>}
        <Fact label={t('profile.role')}>{t(`role.${user.role}`)}</Fact>
        {!!hospitalName && <Fact label={t('profile.hospital')}>{hospitalName}</Fact>}
        <Fact label={t('profile.organisation')}>{organisation.name}</Fact>
      </Card>
      {user.role === 'driver' && (
        <Card title={t('language.label')}>
          <LanguageSwitch />
        </Card>
      )}
      <SignOutButton />
      <DeletionCard requestedAt={user.deletionRequestedAt} />
      <Card title={t('profile.device')}>
        <Fact label={t('profile.system')}>{dotted(modelName, [osName, osVersion].join(' ').trim())}</Fact>
        <Fact label={t('profile.server')}>{serverAddress.get()}</Fact>
        <Fact label={t('profile.version')}>{Constants.expoConfig?.version}</Fact>
      </Card>
    </Screen>
  );
}
