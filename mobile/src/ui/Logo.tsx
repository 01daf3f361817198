import Ambulance from 'lucide-react-native/icons/ambulance';
import { color } from '../theme';
import { Column } from './Stack';

export function Logo({ side = 36 }: { side?: number }) {
  const tile = { width: side, height: side, borderRadius: side / 4, backgroundColor: color.brand };
  return (
    <Column aria-hidden align="center" justify="center" style={tile}>
      <Ambulance size={side * 0.6} color={color.onDark} />
    </Column>
  );
}
