import { useContext, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { color, corner, gap, size } from '../theme';
import { SubmitContext } from './submitContext';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/** A bare text box. Forms use `TextField`, which adds the label and the error. */
export function Input({ invalid, before, after, frameStyle, style, onFocus, onBlur, ...rest }: InputProps) {
  const [focused, setFocused] = useState(false);
  const submit = useContext(SubmitContext);
  return (
    <View style={[inputFrame, frameStyle, invalid && styles.invalid, focused && styles.focused]}>
      {before}
      <TextInput
        aria-invalid={invalid}
        autoComplete="off"
        placeholderTextColor={color.muted}
        onSubmitEditing={rest.multiline ? undefined : submit}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, rest.multiline && styles.lines, style]}
        {...rest}
      />
      {after}
    </View>
  );
}

export const inputFrame = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: gap.sm,
  minHeight: size.control,
  paddingHorizontal: gap.md,
  backgroundColor: color.surface,
  borderColor: color.fieldLine,
  borderRadius: corner.card,
  borderWidth: 1,
} as const;

const styles = StyleSheet.create({
  invalid: { borderColor: color.brand },
  focused: { borderColor: color.focus, boxShadow: `0 0 0 1px ${color.focus}` },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    color: color.text,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 80, paddingVertical: gap.md, textAlignVertical: 'top' },
});
