import { useWindowDimensions } from 'react-native';
import { gap, size } from '.';

interface Layout {
  isPhone: boolean;
  /** The side rail is showing. */
  isWide: boolean;
  /** The window less the rail. */
  pageWidth: number;
  /** The margin at each side of a page. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isWide = width >= size.desktop;
  const isPhone = width < size.tablet;
  return {
    isPhone,
    isWide,
    pageWidth: isWide ? width - size.rail : width,
    gutter: isPhone ? gap.lg : gap.xl,
  };
}
