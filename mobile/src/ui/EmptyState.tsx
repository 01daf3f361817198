import type { LucideIcon } from 'lucide-react-native';
import { gap, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="lg" style={{ paddingHorizontal: gap.lg, paddingVertical: gap.xxl }}>
      <IconDisc icon={icon} tone={tone} diameter={64} />
      <Column align="center" gap="xs" style={{ maxWidth: 360 }}>
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
