import { Switch } from 'react-native';
import { color, size, tones } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRACK = { false: color.fieldLine, true: tones.green.solid };
/** `activeThumbColor` is the web's own. */
const THUMB = { thumbColor: color.surface, activeThumbColor: color.surface };

export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps) {
  return (
    <Row gap="lg" style={{ minHeight: size.target }}>
      <Column grow gap="none">
        <Text variant="strong">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={TRACK}
        style={{ height: 28 }}
        {...THUMB}
      />
    </Row>
  );
}
