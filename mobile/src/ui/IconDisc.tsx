import type { LucideIcon } from 'lucide-react-native';
import { corner, tones, type Tone } from '../theme';
import { Column } from './Stack';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  diameter?: number;
}

export function IconDisc({ icon: Icon, tone = 'grey', diameter = 40 }: IconDiscProps) {
  const disc = {
    width: diameter,
    height: diameter,
    borderRadius: corner.pill,
    backgroundColor: tones[tone].wash,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={disc}>
      <Icon size={Math.round(diameter * 0.46)} color={tones[tone].text} />
    </Column>
  );
}
