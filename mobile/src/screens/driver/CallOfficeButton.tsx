import Phone from 'lucide-react-native/icons/phone';
import { callPhone } from '../../platform/callPhone';
import { useProfile } from '../../session/useProfile';
import { Button } from '../../ui/Button';

export function CallOfficeButton() {
  const { phone } = useProfile().organisation;
  if (!phone) return null;
  return (
    <Button
      kind="secondary"
      icon={Phone}
      label="Call dispatcher"
      onPress={() => callPhone(phone)}
      style={{ flexGrow: 1 }}
    />
  );
}
