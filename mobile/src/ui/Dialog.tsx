import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../text/i18n';
import { color, corner, gap, lift } from '../theme';
import { useLayout } from '../theme/useLayout';
import { DialogSubject } from './dialogSubject';
import { FormScroller } from './FormScroller';
import { IconButton } from './IconButton';
import { DialogHeadroom } from './overDialogs';
import { Column, Row } from './Stack';
import { SubmitContext } from './submitContext';
import { Text } from './Text';
import { ToastHost } from './toast';

interface DialogProps {
  title: string;
  description?: string;
  onClose: () => unknown;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  width?: number;
  children?: ReactNode;
}

/** A sheet from the bottom on a phone, and a centred dialog elsewhere. It is open for as long as it is mounted. */
export function Dialog({ title, description, onClose, footer, width = 480, children }: DialogProps) {
  const t = useT();
  const { isPhone } = useLayout();
  const subject = useContext(DialogSubject);
  const insets = useSafeAreaInsets();
  const shape = isPhone ? [styles.sheet, { paddingBottom: insets.bottom }] : [styles.centred, { width }];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + gap.xl }, !isPhone && styles.scrimAround]}
      >
        {!isPhone && <View style={styles.footroom} />}
        <View style={[styles.panel, shape]}>
          <Row align="flex-start" style={styles.header}>
            <Column grow gap="xs" style={styles.heading}>
              <Text variant="section">{title}</Text>
              {subject !== undefined && <Text variant="strong">{subject}</Text>}
              {description !== undefined && <Text tone="muted">{description}</Text>}
            </Column>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          {children !== undefined && (
            <FormScroller contentContainerStyle={styles.body}>
              <SubmitContext value={undefined}>{children}</SubmitContext>
            </FormScroller>
          )}
          {footer !== undefined && (
            <Row wrap justify="flex-end" style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
        <DialogHeadroom />
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const PADDING = 20;

const styles = StyleSheet.create({
  // Reversed, so that the focus goes first to the dialog and not to a warning above it.
  scrim: { flex: 1, flexDirection: 'column-reverse', backgroundColor: color.scrim },
  scrimAround: { alignItems: 'center', justifyContent: 'center', padding: gap.xl },
  footroom: { flex: 1 },
  panel: { zIndex: 1, flexShrink: 1, backgroundColor: color.surface, ...lift },
  sheet: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet },
  centred: { maxWidth: '100%', borderRadius: corner.sheet },
  header: { padding: PADDING, paddingBottom: gap.md },
  heading: { paddingTop: 9 },
  body: { gap: gap.lg, padding: PADDING, paddingTop: gap.xs },
  footer: { padding: PADDING, paddingTop: gap.sm },
});
