import Phone from 'lucide-react-native/icons/phone';
import { useProfile } from '../../data/session/useProfile';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';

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
