import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../navigation/go';
import { PageContext } from '../navigation/pageContext';
import { color, gap, size } from '../theme';
import { useLayout } from '../theme/useLayout';
import { Button, type ButtonProps } from './Button';
import { Fab, FAB_CLEARANCE } from './Fab';
import { FormScroller } from './FormScroller';
import { HeaderBand, type Heading } from './HeaderBand';

const WIDTHS = { content: size.content, form: size.form + 2 * gap.xl, full: undefined };

interface ScreenProps extends Heading {
  /** The page's one main action: a floating button on a phone, and in the header elsewhere. */
  mainAction?: ButtonProps;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  /** A page opened from another has Back already; this changes what it does. */
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of a page: safe areas, keyboard, header and width. A full-bleed map needs none. */
export function Screen({
  mainAction,
  footer,
  scroll = true,
  width = 'content',
  onBack,
  actions,
  children,
  ...heading
}: ScreenProps) {
  const { gutter, isPhone, isWide } = useLayout();
  const { pushed, focused } = useContext(PageContext);
  const insets = useSafeAreaInsets();
  const floating = isPhone && mainAction;
  const headerAction = !isPhone && mainAction;
  const column = [
    styles.column,
    { maxWidth: WIDTHS[width], paddingHorizontal: gutter, paddingTop: heading.dark ? gutter : gap.xs },
  ];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {focused && <StatusBar style={heading.dark ? 'light' : 'dark'} />}
      <HeaderBand
        {...heading}
        maxWidth={WIDTHS[width]}
        onBack={onBack ?? (pushed ? goBack : undefined)}
        actions={
          (actions || headerAction) && (
            <>
              {actions}
              {headerAction && <Button {...headerAction} />}
            </>
          )
        }
      />
      <View style={styles.fill}>
        {scroll ? (
          <FormScroller
            tabIndex={0}
            contentContainerStyle={[
              column,
              { flexGrow: 1, paddingBottom: floating ? FAB_CLEARANCE : gap.xxl },
            ]}
          >
            {children}
          </FormScroller>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {floating && <Fab {...floating} />}
      </View>
      {!!footer && (
        <View style={styles.footer}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      )}
      {(pushed || isWide) && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.surface },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: gap.lg },
  footer: { borderTopColor: color.line, borderTopWidth: 1 },
  footerContent: { gap: gap.sm, paddingTop: gap.md, paddingBottom: gap.md },
});
