import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { inEnglish } from '../text/i18n';
import { color, font, indicFont, tones, type Tone } from '../theme';

const INKS = {
  plain: color.text,
  muted: color.muted,
  brand: color.brand,
  onDark: color.onDark,
  mutedOnDark: color.mutedOnDark,
};
const HEADING_LEVELS: Partial<Record<keyof typeof font, number>> = { title: 1, section: 2 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof font;
  /** Captions and eyebrows are muted unless told. */
  tone?: Tone | keyof typeof INKS;
  align?: 'center' | 'right';
}

function inkOf(tone: NonNullable<TextProps['tone']>): string {
  return tone in tones ? tones[tone as Tone].text : INKS[tone as keyof typeof INKS];
}

export function Text({ variant = 'body', tone, align, style, ...rest }: TextProps) {
  const level = HEADING_LEVELS[variant];
  const ink = inkOf(tone ?? (variant === 'caption' || variant === 'eyebrow' ? 'muted' : 'plain'));
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        font[variant],
        !inEnglish() && indicFont[variant],
        { color: ink, textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
