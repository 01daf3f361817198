import Phone from 'lucide-react-native/icons/phone';
import { useProfile } from '../../data/session/useProfile';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';

export function CallOfficeButton() {
  const t = useT();
  const { phone } = useProfile().organisation;
  if (!phone) return null;
  return (
    <Button
      kind="secondary"
      icon={Phone}
      label={t('trip.callOffice')}
      onPress={() => callPhone(phone)}
      style={{ flexGrow: 1 }}
    />
  );
}
