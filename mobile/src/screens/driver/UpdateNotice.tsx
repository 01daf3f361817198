import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSelector } from 'react-redux';
import { takeUpdate } from '../../platform/installedApp';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** The driver chooses the moment, since a page that has reloaded by itself may make no sound until it is touched. */
export function UpdateNotice() {
  const t = useT();
  const take = useSelector(takeUpdate.select);
  if (!take) return null;
  return (
    <Notice
      icon={RefreshCw}
      message={t('update.ready')}
      action={<Button kind="secondary" size="small" label={t('update.take')} onPress={take} />}
    />
  );
}
