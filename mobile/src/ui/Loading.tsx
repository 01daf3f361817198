import { ActivityIndicator } from 'react-native';
import { useT } from '../text/i18n';
import { color, gap } from '../theme';

export function Loading() {
  const t = useT();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={color.brand}
      style={{ flexGrow: 1, padding: gap.xxl }}
    />
  );
}
