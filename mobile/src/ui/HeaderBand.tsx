import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../text/i18n';
import { color, gap } from '../theme';
import { useLayout } from '../theme/useLayout';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface Heading {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Buttons at the right. */
  actions?: ReactNode;
  /** The dark band of a role's home. */
  dark?: boolean;
}

/** The top of a page. `Screen` draws it. */
export function HeaderBand({
  title,
  eyebrow,
  subtitle,
  actions,
  dark,
  onBack,
  maxWidth,
}: Heading & { onBack?: () => void; maxWidth?: number }) {
  const t = useT();
  const { gutter, isPhone } = useLayout();
  const { top } = useSafeAreaInsets();
  const quiet = dark ? 'mutedOnDark' : 'muted';
  return (
    <View
      style={{
        alignItems: 'center',
        paddingTop: top + gutter,
        paddingBottom: dark ? gutter : gap.md,
        backgroundColor: dark ? color.night : color.surface,
      }}
    >
      <Row wrap gap="md" style={{ width: '100%', maxWidth, paddingHorizontal: gutter }}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            kind={dark ? 'dark' : 'filled'}
            onPress={onBack}
          />
        )}
        <Column gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 }}>
          {eyebrow !== undefined && (
            <Text variant="eyebrow" tone={quiet} numberOfLines={1}>
              {eyebrow}
            </Text>
          )}
          <Text
            variant="title"
            tone={dark ? 'onDark' : 'plain'}
            numberOfLines={2}
            style={isPhone && onBack && { fontSize: 22, lineHeight: 28 }}
          >
            {title}
          </Text>
          {subtitle !== undefined && <Text tone={quiet}>{subtitle}</Text>}
        </Column>
        {!!actions && (
          <Row wrap style={{ maxWidth: '100%' }}>
            {actions}
          </Row>
        )}
      </Row>
    </View>
  );
}
