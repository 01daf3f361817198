import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { useT } from '../../text/i18n';
import { color, gap, tones } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { Logo } from '../../ui/Logo';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const STREETS =
  'M0 70H480M0 170L480 150M0 260H300L480 300M70 0V320M190 0L170 320M300 0V320M410 0L420 320M0 20L70 70M300 70L480 0M70 260L0 320';

/** A trip with two pickups, drawn as the map draws one. */
function TripSketch() {
  return (
    <Svg aria-hidden viewBox="0 0 480 320" style={styles.sketch}>
      <Path d={STREETS} stroke={color.nightRaised} strokeWidth={3} fill="none" />
      <Path
        d="M70 260H174L180 162L300 157V70H412"
        stroke={color.route}
        strokeWidth={5}
        strokeLinejoin="round"
        fill="none"
      />
      <Circle cx={70} cy={260} r={10} fill={tones.green.solid} stroke={color.onDark} strokeWidth={3} />
      <Circle cx={180} cy={162} r={10} fill={tones.green.solid} stroke={color.onDark} strokeWidth={3} />
      <Circle cx={412} cy={70} r={12} fill={color.drop} stroke={color.onDark} strokeWidth={3} />
    </Svg>
  );
}

/** The frame of the pages before the app: a dark band on a phone, a dark half on a wide screen. */
export function WelcomeFrame({
  title,
  message,
  englishOnly,
  children,
}: {
  title: string;
  message: string;
  englishOnly?: boolean;
  children: ReactNode;
}) {
  const t = useT();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, isWide && styles.halves]}>
      <StatusBar style="light" />
      <View style={[styles.band, isWide ? styles.half : { paddingTop: insets.top + gap.xl }]}>
        <Row gap="md">
          <Logo />
          <Text variant="cardTitle" tone="onDark" style={styles.name}>
            Ambufleet
          </Text>
        </Row>
        {isWide && <TripSketch />}
        {isWide && (
          <Text variant="figure" tone="onDark">
            {t('signIn.tagline')}
          </Text>
        )}
      </View>
      <ScrollView
        style={styles.page}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWide && styles.centred,
          { paddingBottom: insets.bottom + gap.xl },
        ]}
      >
        <Column gap="xl" style={styles.form}>
          {!englishOnly && <LanguageSwitch />}
          <Column gap="xs">
            <Text variant="title">{title}</Text>
            <Text tone="muted">{message}</Text>
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.surface },
  halves: { flexDirection: 'row' },
  band: { padding: gap.xl, backgroundColor: color.night },
  half: { width: '44%', justifyContent: 'space-between', padding: 48 },
  name: { fontSize: 20, fontWeight: '700' },
  sketch: { width: '100%', height: '50%' },
  content: { flexGrow: 1, alignItems: 'center', padding: gap.xl },
  centred: { justifyContent: 'center' },
  form: { width: '100%', maxWidth: 420 },
});
