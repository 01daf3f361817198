import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isUrgent } from '@ambufleet/core/urgency';
import Siren from 'lucide-react-native/icons/siren';
import { StyleSheet } from 'react-native';
import { useT } from '../../text/i18n';
import { color, corner, gap, tones } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Large and solid, to be read in sunlight from arm's length. */
export function EmergencyBanner({ trip }: { trip: Booking }) {
  const t = useT();
  if (!isUrgent(trip)) return null;
  return (
    <Row role="alert" justify="center" gap="md" style={styles.banner}>
      <Siren size={28} color={color.onDark} />
      <Text variant="section" tone="onDark">
        {t('emergency.title')}
      </Text>
    </Row>
  );
}

export function PatientNeeds({ trip: { needs, lacks } }: { trip: Booking }) {
  const t = useT();
  if (needs.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="eyebrow">{t('emergency.needs')}</Text>
      <Row wrap gap="xs">
        {needs.map((need) => (
          <Badge key={need} tone={lacks.includes(need) ? 'amber' : 'blue'} label={t(`need.${need}`)} />
        ))}
      </Row>
      {lacks.length > 0 && (
        <Notice
          tone="amber"
          message={t('emergency.lacks', { needs: lacks.map((need) => t(`need.${need}`)).join(', ') })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: gap.md, borderRadius: corner.card, backgroundColor: tones.red.solid },
});
