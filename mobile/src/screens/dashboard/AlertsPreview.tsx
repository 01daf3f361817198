import { alertName } from '@ambufleet/core/api/alerts';
import { dotted, formatAgo } from '../../format';
import { go } from '../../navigation/go';
import { useOpenAlerts } from '../../queries/alerts';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Quiet, Section } from '../../ui/Section';
import { ALERT_GUIDES } from '../alerts/guides';

export function AlertsPreview({ now }: { now: number }) {
  const openAlerts = () => go('Alerts');
  return (
    <Section title="Alerts" onSeeAll={openAlerts}>
      <QueryView quiet query={useOpenAlerts()}>
        {({ items }) =>
          items.length === 0 ? (
            <Quiet message="Nothing needs your attention." />
          ) : (
            <Card flush>
              {items.slice(0, 6).map((alert) => (
                <ListRow
                  key={alert.id}
                  icon={ALERT_GUIDES[alert.kind].icon}
                  tone={alert.clearedAt ? 'grey' : 'red'}
                  title={alertName(alert.kind, alert.vehicleType)}
                  detail={dotted(
                    alert.regNumber,
                    formatAgo(alert.raisedAt, now),
                    alert.clearedAt && 'cleared',
                  )}
                  onPress={openAlerts}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
