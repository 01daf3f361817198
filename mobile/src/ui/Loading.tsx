import { ActivityIndicator } from 'react-native';
import { color, gap } from '../theme';

export function Loading() {
  return (
    <ActivityIndicator aria-label="Loading" color={color.brand} style={{ flexGrow: 1, padding: gap.xxl }} />
  );
}
