import { SECOND } from '@ambufleet/core/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { storeValue } from '../platform/store';
import { messageOf } from '../text/format';
import { color, corner, gap, lift, size, tones } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastOptions {
  trouble?: boolean;
  /** Milliseconds, for a message that must outlast the usual few seconds. */
  lasts?: number;
  action?: { label: string; onPress: () => void };
}

const showing = storeValue<(ToastOptions & { message: string }) | null>('toast', null);
/** Each dialog has a host of its own, and the topmost shows the toast. */
const hosts = storeValue<string[]>('toastHosts', []);

export function toast(message: string, options: ToastOptions = {}): void {
  showing.set({ message, ...options });
}

export function toastError(error: unknown): void {
  toast(messageOf(error), { trouble: true });
}

export function dismissToast(): void {
  showing.set(null);
}

export function ToastHost() {
  const id = useId();
  const topmost = useSelector(hosts.select).at(-1) === id;
  const current = useSelector(showing.select);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  useEffect(() => {
    if (!current || !topmost) return;
    const { trouble, action, lasts = (trouble || action ? 8 : 4) * SECOND } = current;
    const timer = setTimeout(dismissToast, lasts);
    return () => clearTimeout(timer);
  }, [current, topmost]);

  const Icon = current?.trouble ? CircleAlert : CircleCheck;
  return (
    <View aria-live="polite" pointerEvents="box-none" style={[styles.lane, { top: insets.top + gap.md }]}>
      {current && topmost && (
        <Row
          role={current.trouble ? 'alert' : 'status'}
          pointerEvents="box-none"
          style={[styles.toast, current.trouble && styles.trouble]}
        >
          {/* Only its button takes taps, so that it blocks nothing that it covers. */}
          <Row pointerEvents="none" style={styles.words}>
            <Icon size={18} color={color.onDark} />
            <Text variant="strong" tone="onDark" style={styles.message}>
              {current.message}
            </Text>
          </Row>
          {current.action && (
            <Touchable
              activeColor={color.night}
              style={styles.action}
              onPress={() => {
                dismissToast();
                current.action?.onPress();
              }}
            >
              <Text variant="strong" tone="onDark" style={styles.actionLabel}>
                {current.action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: gap.lg, right: gap.lg, zIndex: 2, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: gap.lg,
    backgroundColor: color.nightRaised,
    borderRadius: corner.card,
    ...lift,
  },
  trouble: { backgroundColor: tones.red.text },
  words: { flexShrink: 1 },
  message: { maxWidth: size.form, paddingVertical: 14 },
  action: {
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: gap.md,
    borderRadius: corner.small,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
