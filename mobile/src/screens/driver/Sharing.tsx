import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useSelector } from 'react-redux';
import { settle } from '../../data/duty/service';
import { access, agreeToShare, sharing } from '../../data/duty/sharing';
import { useProfile } from '../../data/session/useProfile';
import { WORKS_WHEN_LOCKED } from '../../platform/location';
import { useT } from '../../text/i18n';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

export function SharingBadge() {
  const t = useT();
  return useSelector(sharing.select) && <Badge tone="green" icon={LocateFixed} label={t('sharing.on')} />;
}

/** Says what is shared, with whom and when, before the system asks. Ignoring it leaves trips working. */
export function SharingRequest() {
  const t = useT();
  const { id } = useProfile().user;
  const agree = useMutation({ mutationFn: () => agreeToShare(id).then(() => settle()), onError: toastError });
  if (useSelector(access.select) !== 'unasked') return null;
  return (
    <Card title={t('sharing.ask')}>
      <Text>{t(WORKS_WHEN_LOCKED ? 'sharing.whyInApp' : 'sharing.whyInBrowser')}</Text>
      <Button
        kind="dark"
        icon={LocateFixed}
        label={t('sharing.agree')}
        busy={agree.isPending}
        onPress={() => agree.mutate()}
      />
    </Card>
  );
}
