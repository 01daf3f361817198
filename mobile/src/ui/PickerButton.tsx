import type { LucideIcon } from 'lucide-react-native';
import { color } from '../theme';
import { inputFrame } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  label: string;
  shown: string | undefined;
  icon: LucideIcon;
  invalid?: boolean;
  onPress: () => void;
}

/** On a phone, the box that shows a choice and opens its picker. */
export function PickerButton({ label, shown, icon: Icon, invalid, onPress }: PickerButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      onPress={onPress}
      style={[inputFrame, invalid && { borderColor: color.brand }]}
    >
      <Text tone={shown ? 'plain' : 'muted'} numberOfLines={1} style={{ flexGrow: 1, fontSize: 16 }}>
        {shown ?? 'Choose'}
      </Text>
      <Icon size={18} color={color.muted} />
    </Touchable>
  );
}
