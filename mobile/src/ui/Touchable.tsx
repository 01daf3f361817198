import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { color } from '../theme';
import { inBrowser } from './browserProps';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The background under a finger or a pointer. */
  activeColor?: string;
}

/** React Native for Web presses only a button on Space, though a radio and a checkbox are chosen by it too. */
function pressOnSpace(event: KeyboardEvent): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) (event.target as HTMLElement).click();
}

const CHOSEN_BY_SPACE: TouchableProps['role'][] = ['radio', 'checkbox', 'switch', 'tab', 'option'];

/** Whatever can be tapped: a button by default, and it shows that it was pressed. */
export function Touchable({ style, activeColor = color.fill, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed, hovered }) => [
        style,
        (pressed || hovered) && !disabled && { backgroundColor: activeColor },
        pressed && { opacity: 0.85 },
        disabled && { opacity: 0.5 },
      ]}
      {...(CHOSEN_BY_SPACE.includes(rest.role) && inBrowser({ onKeyDown: pressOnSpace }))}
      {...rest}
    />
  );
}
