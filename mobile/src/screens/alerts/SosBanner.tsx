import { alertsApi, type Alert } from '@ambufleet/core/api/alerts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import { StyleSheet } from 'react-native';
import { CallDriverButton } from '../../components/alerts/CallDriverButton';
import { senderOf, subjectOf } from '../../components/alerts/guides';
import { SosPlaceButton } from '../../components/alerts/SosPlaceButton';
import { useWrite } from '../../data/queries/hooks';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { dotted, formatAgo } from '../../text/format';
import { color, corner, gap, lift, tones } from '../../theme';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

interface SosBannerProps {
  alert: Alert;
  others: number;
  /** Asks for a note. Left out over a dialog, where the banner opens nothing and acknowledges without one. */
  onAcknowledge?: () => void;
}

function postOf(alert: Alert): string {
  if (alert.deviceId) return 'Not attached to a vehicle';
  if (!alert.regNumber) return 'Off duty';
  return alert.driverName ? subjectOf(alert) : 'No driver on duty';
}

/** Stays until someone at the desk acknowledges it. */
export function SosBanner({ alert, others, onAcknowledge }: SosBannerProps) {
  const { id, driverName, vehicleId, raisedAt } = alert;
  const acknowledge = useWrite(alertsApi.acknowledge, { onError: toastError });
  const now = useNow();
  return (
    <Column role="alert" gap="md" style={styles.banner}>
      <Row gap="md">
        <Siren size={32} color={color.onDark} />
        <Column grow gap="none">
          <Text variant="cardTitle" tone="onDark">{`SOS from ${driverName ?? senderOf(alert)}`}</Text>
          <Text variant="caption" tone="onDark">
            {dotted(postOf(alert), formatAgo(raisedAt, now), others > 0 && `${others} more`)}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <CallDriverButton alert={alert} />
        <SosPlaceButton alert={alert} />
        {vehicleId && onAcknowledge && (
          <Button
            kind="secondary"
            size="small"
            icon={MapPin}
            label="Vehicle"
            onPress={() => go('LiveMap', { vehicleId })}
          />
        )}
        <Button
          kind="dark"
          size="small"
          label="Acknowledge"
          busy={acknowledge.isPending}
          onPress={onAcknowledge ?? (() => acknowledge.mutate({ params: { id }, body: {} }))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: 580,
    maxWidth: '100%',
    padding: gap.lg,
    borderRadius: corner.card,
    backgroundColor: tones.red.text,
    ...lift,
  },
});
