import { alertName, type Alert, type AlertKind } from '@ambufleet/core/api/alerts';
import { useState } from 'react';
import { useAlerts } from '../../data/queries/alerts';
import { useNow } from '../../platform/clock';
import { formatAgo, formatTime } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { AcknowledgeDialog } from './AcknowledgeDialog';
import { CallDriverButton } from './CallDriverButton';
import { ALERT_GUIDES, causeOf } from './guides';

/** Cleared alerts fill up to this many places. Ongoing ones are all shown. */
const MOST_SHOWN = 3;

interface OpenAlertsProps {
  of: { vehicleId: string } | { bookingId: string };
  /** Kinds that the page already explains. */
  except?: readonly AlertKind[];
}

function describe(alert: Alert): string {
  const { clearedAt, ackAt, ackByName, ackNote } = alert;
  if (clearedAt) return `Cleared ${formatTime(clearedAt)}`;
  if (!ackAt) return causeOf(alert);
  return `Still ongoing. Acknowledged by ${ackByName} at ${formatTime(ackAt)}${ackNote ? `: ${ackNote}` : '.'}`;
}

/** The alerts that are ongoing or unacknowledged, to deal with on the spot. Give it a `key` for each subject. */
export function OpenAlerts({ of, except }: OpenAlertsProps) {
  const alerts = useAlerts({ ...of, open: true, order: 'harm' }).data ?? [];
  const now = useNow();
  const [acknowledging, setAcknowledging] = useState<Alert | null>(null);
  return (
    <>
      {alerts
        .filter(({ kind, clearedAt }, index) => !except?.includes(kind) && (!clearedAt || index < MOST_SHOWN))
        .map((alert) => (
          <Notice
            key={alert.id}
            tone={alert.clearedAt ? 'grey' : alert.ackAt ? 'amber' : 'red'}
            icon={ALERT_GUIDES[alert.kind].icon}
            title={`${alertName(alert.kind, alert.vehicleType)}, ${formatAgo(alert.raisedAt, now)}`}
            message={describe(alert)}
            action={
              !alert.ackAt && (
                <Row wrap>
                  <CallDriverButton alert={alert} />
                  <Button
                    kind="secondary"
                    size="small"
                    label="Acknowledge"
                    onPress={() => setAcknowledging(alert)}
                  />
                </Row>
              )
            }
          />
        ))}
      {acknowledging && <AcknowledgeDialog alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </>
  );
}
