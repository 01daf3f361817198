import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { color, corner, gap } from '../theme';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchBoxProps extends Omit<InputProps, 'onChange'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange, frameStyle, ...rest }: SearchBoxProps) {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      value={value}
      onChangeText={onChange}
      before={<Search size={18} color={color.muted} />}
      after={
        value !== '' && <IconButton icon={X} kind="quiet" label="Clear search" onPress={() => onChange('')} />
      }
      frameStyle={[styles.pill, frameStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingLeft: gap.lg,
    paddingRight: 2,
    backgroundColor: color.fill,
    borderColor: color.fill,
    borderRadius: corner.pill,
  },
});
