import { privacyApi } from '@ambufleet/core/api/privacy';
import { POLL, useRead } from '../../data/queries/hooks';
import { useMay } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { countOf, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function DeletionNotice() {
  const enabled = useMay()(privacyApi.requests);
  const requests = useRead(privacyApi.requests, {}, { enabled, poll: POLL }).data?.items ?? [];
  const [oldest] = requests;
  if (!enabled || !oldest?.deletionRequestedAt) return null;
  return (
    <Notice
      tone="amber"
      title={countOf(requests.length, 'deletion request')}
      message={`${oldest.name} has been waiting since ${formatDate(oldest.deletionRequestedAt)}.`}
      action={<Button kind="secondary" size="small" label="See requests" onPress={() => go('Privacy')} />}
    />
  );
}
