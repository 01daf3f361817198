import type { Alert } from '@ambufleet/core/api/alerts';
import { SECOND } from '@ambufleet/core/time';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AcknowledgeDialog } from '../../components/alerts/AcknowledgeDialog';
import { CallDriverButton } from '../../components/alerts/CallDriverButton';
import { SosPlaceButton } from '../../components/alerts/SosPlaceButton';
import { go } from '../../navigation/go';
import { playChime } from '../../platform/chime';
import { useNow } from '../../platform/clock';
import { dotted, formatAgo } from '../../text/format';
import { color, corner, gap, lift, tones } from '../../theme';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const SOUND_EVERY = 1.5 * SECOND;

/** Stays, and keeps sounding even where the chime is turned off, until someone at the desk acknowledges it. */
export function SosBanner({ alert, others }: { alert: Alert; others: number }) {
  const { driverName, vehicleId, regNumber, bookingNumber, raisedAt } = alert;
  const [acknowledging, setAcknowledging] = useState<Alert | null>(null);
  const now = useNow();

  useEffect(() => {
    if (acknowledging) return;
    void playChime();
    const timer = setInterval(() => void playChime(), SOUND_EVERY);
    return () => clearInterval(timer);
  }, [acknowledging]);

  if (acknowledging)
    return <AcknowledgeDialog alert={acknowledging} onClose={() => setAcknowledging(null)} />;
  return (
    <Column role="alert" gap="md" style={styles.banner}>
      <Row gap="md">
        <Siren size={32} color={color.onDark} />
        <Column grow gap="none">
          <Text variant="cardTitle" tone="onDark">{`SOS from ${driverName}`}</Text>
          <Text variant="caption" tone="onDark">
            {dotted(
              regNumber ?? 'Off duty',
              bookingNumber,
              formatAgo(raisedAt, now),
              others > 0 && `${others} more`,
            )}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <CallDriverButton alert={alert} />
        <SosPlaceButton alert={alert} />
        {vehicleId && (
          <Button
            kind="secondary"
            size="small"
            icon={MapPin}
            label="Vehicle"
            onPress={() => go('LiveMap', { vehicleId })}
          />
        )}
        <Button kind="dark" size="small" label="Acknowledge" onPress={() => setAcknowledging(alert)} />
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
