import { alertName, type Alert } from '@ambufleet/core/api/alerts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import { CallDriverButton } from '../../components/alerts/CallDriverButton';
import { ALERT_GUIDES, causeOf, needsCall, senderOf } from '../../components/alerts/guides';
import { SosPlaceButton } from '../../components/alerts/SosPlaceButton';
import { go } from '../../navigation/go';
import { dotted, formatAgo, formatTime, formatWhen } from '../../text/format';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface AlertCardProps {
  alert: Alert;
  now: number;
  onAcknowledge: () => void;
}

export function AlertCard({ alert, now, onAcknowledge }: AlertCardProps) {
  const {
    kind,
    vehicleId,
    regNumber,
    bookingId,
    bookingNumber,
    raisedAt,
    clearedAt,
    ackAt,
    ackByName,
    ackNote,
  } = alert;
  const name = alertName(kind, alert.vehicleType);
  return (
    <Card role="article" aria-label={`${name}, ${senderOf(alert) ?? bookingNumber}`} style={styles.card}>
      <Row gap="md" align="flex-start" style={styles.words}>
        <IconDisc icon={ALERT_GUIDES[kind].icon} tone={clearedAt ? 'grey' : 'red'} />
        <Column grow gap="xs">
          <Row wrap>
            <Text variant="cardTitle">{dotted(name, needsCall(kind) && alert.driverName)}</Text>
            {clearedAt ? (
              <Badge tone="green" label={`Cleared ${formatWhen(clearedAt, now).replace('Today ', '')}`} />
            ) : (
              <Badge tone="red" label="Ongoing" />
            )}
            {alert.onBoard && !clearedAt && <Badge tone="amber" label="Patient on board" />}
          </Row>
          <Text variant="caption">
            {dotted(formatWhen(raisedAt, now), formatAgo(raisedAt, now), causeOf(alert))}
          </Text>
          {ackAt && (
            <Text>{`Acknowledged by ${ackByName} at ${formatTime(ackAt)}${ackNote ? `: ${ackNote}` : ''}`}</Text>
          )}
          {alert.laterNotes.map(({ byName, at, note }, index) => (
            <Text key={index}>{`${byName} added at ${formatTime(at)}: ${note}`}</Text>
          ))}
        </Column>
      </Row>
      <Row wrap style={styles.actions}>
        <CallDriverButton alert={alert} />
        <SosPlaceButton alert={alert} />
        {vehicleId && regNumber && (
          <Button
            kind="secondary"
            size="small"
            icon={MapPin}
            label={regNumber}
            aria-label={`Show ${regNumber} on the map`}
            onPress={() => go('LiveMap', { vehicleId })}
          />
        )}
        {bookingId && bookingNumber && (
          <Button
            kind="secondary"
            size="small"
            icon={ClipboardList}
            label={bookingNumber}
            aria-label={`Open ${bookingNumber}`}
            onPress={() => go('Booking', { id: bookingId })}
          />
        )}
        {!ackAt && (
          <Button
            kind="dark"
            size="small"
            label="Acknowledge"
            style={styles.acknowledge}
            onPress={onAcknowledge}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1000, flexShrink: 1, flexBasis: 360 },
  actions: { flexGrow: 1, flexShrink: 1 },
  acknowledge: { flexGrow: 1 },
});
