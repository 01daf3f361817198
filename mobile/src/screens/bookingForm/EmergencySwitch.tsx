import Siren from 'lucide-react-native/icons/siren';
import { useWatch } from 'react-hook-form';
import { color, tones } from '../../theme';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useShortcut } from '../../ui/useShortcut';
import type { BookingFormState } from './formSchema';
import { emergencyType } from './values';

/** An emergency is wanted now, and needs only a rough pickup. */
export function EmergencySwitch({ form }: { form: BookingFormState }) {
  const isOn = useWatch({ control: form.control, name: 'priority' }) === 'emergency';

  function toggle(): void {
    form.setValue('priority', isOn ? 'routine' : 'emergency');
    if (isOn) return;
    form.setValue('when', 'now');
    form.setValue('vehicleType', emergencyType(form.getValues('vehicleType')));
    form.clearErrors();
  }
  useShortcut('f2', toggle);

  return (
    <Row gap="md">
      <Chip
        icon={Siren}
        label="Emergency"
        selected={isOn}
        {...(isOn && { activeColor: color.brandPressed, style: { backgroundColor: tones.red.solid } })}
        onPress={toggle}
      />
      {isOn && (
        <Column grow>
          <Text variant="caption" tone="red" role="status">
            A rough pickup is enough. The drop can come later.
          </Text>
        </Column>
      )}
    </Row>
  );
}
