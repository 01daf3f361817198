import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { color, corner, size } from '../../../theme';
import { arrowStep, inBrowser, type KeyPress } from '../../../ui/browserProps';
import { Text } from '../../../ui/Text';

interface StopHandleProps extends ViewProps {
  label: string;
  number: number;
  count: number;
  onStep: (step: number) => void;
}

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** The stop's numbered disc, as on the map. It is moved by dragging, by the arrow keys or by a screen reader. */
export function StopHandle({ label, number, count, onStep, ...dragProps }: StopHandleProps) {
  function onKeyDown(event: KeyPress): void {
    if (arrowStep(event) === 0) return;
    event.preventDefault();
    onStep(arrowStep(event));
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={`Move ${label}`}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={number}
      aria-valuetext={`Stop ${number} of ${count}`}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      style={[styles.handle, inBrowser({ cursor: 'grab', touchAction: 'none', userSelect: 'none' })]}
      {...inBrowser({ onKeyDown, 'aria-orientation': 'vertical' })}
      {...dragProps}
    >
      <GripVertical size={14} color={color.muted} />
      <View style={[styles.disc, { backgroundColor: number === count ? color.drop : color.pickup }]}>
        <Text variant="strong" tone="onDark" maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    width: size.target,
    height: size.control,
    borderRadius: corner.small,
  },
  disc: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
