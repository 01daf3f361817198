import { alertName } from '@ambufleet/core/api/alerts';
import { ALERT_GUIDES, subjectOf } from '../../components/alerts/guides';
import { QueryView } from '../../components/QueryView';
import { useOpenAlerts } from '../../data/queries/alerts';
import { go } from '../../navigation/go';
import { dotted, formatAgo } from '../../text/format';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Quiet, Section } from '../../ui/Section';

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
                    subjectOf(alert),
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
