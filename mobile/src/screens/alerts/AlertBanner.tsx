import { alertName, type Alert } from '@ambufleet/core/api/alerts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { subjectOf } from '../../components/alerts/guides';
import { SILENT_FEED } from '../../components/alerts/SilentFeedNotice';
import { dotted } from '../../text/format';
import { color, corner, gap, lift, size, tones } from '../../theme';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface AlertBannerProps {
  alert: Alert;
  others: number;
  outage: boolean;
  /** Left out over a dialog, which would cover the page that it leads to. */
  onView?: () => void;
  onDismiss: () => void;
}

export function AlertBanner({ alert, others, outage, onView, onDismiss }: AlertBannerProps) {
  const words = (
    <>
      <TriangleAlert size={22} color={color.onDark} />
      <Column grow gap="none">
        <Text variant="strong" tone="onDark">
          {outage ? SILENT_FEED : `New alert: ${alertName(alert.kind, alert.vehicleType)}`}
        </Text>
        <Text variant="caption" tone="onDark">
          {outage ? 'No vehicle is reporting' : dotted(subjectOf(alert), others > 0 && `${others} more`)}
        </Text>
      </Column>
    </>
  );
  return (
    <Row role="alert" gap="none" style={styles.banner}>
      {onView ? (
        <Touchable activeColor={color.brandPressed} style={styles.body} onPress={onView}>
          {words}
          <Text variant="strong" tone="onDark" style={styles.link}>
            View
          </Text>
        </Touchable>
      ) : (
        <View style={styles.body}>{words}</View>
      )}
      <Touchable
        aria-label="Dismiss the alert banner"
        activeColor={color.brandPressed}
        style={styles.dismiss}
        onPress={onDismiss}
      >
        <X size={20} color={color.onDark} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: 456,
    maxWidth: '100%',
    paddingRight: gap.xs,
    borderRadius: corner.card,
    backgroundColor: tones.red.text,
    ...lift,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    padding: gap.md,
    borderRadius: corner.card,
  },
  link: { textDecorationLine: 'underline' },
  dismiss: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
