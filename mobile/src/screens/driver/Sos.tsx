import { SECOND } from '@ambufleet/core/time';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { raiseSos, sosState } from '../../data/duty/sos';
import { useT } from '../../text/i18n';
import { color, corner, gap, size, tones } from '../../theme';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { confirm } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { CallOfficeButton } from './CallOfficeButton';
import { shownPosition } from './useWhereabouts';

const HOLD = 1.5 * SECOND;
const EMERGENCY_NUMBER = '112';

/** Held, it sends at once. A tap only asks, which also serves a keyboard and a screen reader. */
export function SosButton() {
  const t = useT();
  const [held] = useState(() => new Animated.Value(0));
  const fill = { toValue: 1, duration: HOLD, easing: Easing.linear, useNativeDriver: false };

  /** The notice may be scrolled out of sight. */
  async function send() {
    await raiseSos(shownPosition());
    const state = sosState.get();
    if (state) toast(t(`sos.${state}`), { trouble: state !== 'sent' });
  }

  async function ask() {
    if (await confirm({ title: t('sos.ask'), message: t('sos.askNote'), action: t('sos.send') }))
      await send();
  }

  return (
    <Touchable
      delayLongPress={HOLD}
      onPressIn={() => Animated.timing(held, fill).start()}
      onPressOut={() => held.setValue(0)}
      onLongPress={send}
      onPress={ask}
      activeColor={color.surface}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX: held }] }]} />
      <Text variant="cardTitle" tone="red" selectable={false}>
        {t('sos.button')}
      </Text>
    </Touchable>
  );
}

export function SosNotice() {
  const t = useT();
  const state = useSelector(sosState.select);
  if (!state) return null;
  const sent = state === 'sent';
  return (
    <Notice
      tone={sent ? 'green' : 'red'}
      icon={Siren}
      title={t(`sos.${state}`)}
      message={t(sent ? 'sos.sentNote' : 'sos.unsentNote')}
      action={
        <Row wrap style={styles.actions}>
          <CallOfficeButton />
          <Button
            kind="secondary"
            label={sent ? t('common.gotIt') : t('sos.call', { number: EMERGENCY_NUMBER })}
            onPress={() => (sent ? sosState.set(null) : callPhone(EMERGENCY_NUMBER))}
            style={styles.grow}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: size.control,
    paddingHorizontal: gap.lg,
    overflow: 'hidden',
    backgroundColor: color.surface,
    borderColor: color.brand,
    borderRadius: corner.pill,
    borderWidth: 2,
  },
  fill: {
    ...StyleSheet.absoluteFill,
    backgroundColor: tones.red.solid,
    opacity: 0.4,
    transformOrigin: 'left',
  },
  actions: { width: '100%' },
  grow: { flexGrow: 1 },
});
