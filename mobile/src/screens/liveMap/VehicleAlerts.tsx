import { alertName, type Alert } from '@ambufleet/core/api/alerts';
import { useState } from 'react';
import { AcknowledgeDialog } from '../../components/alerts/AcknowledgeDialog';
import { CallDriverButton } from '../../components/alerts/CallDriverButton';
import { ALERT_GUIDES } from '../../components/alerts/guides';
import { useAlerts } from '../../data/queries/alerts';
import { useNow } from '../../platform/clock';
import { formatAgo, formatTime } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';

const MOST_SHOWN = 3;

/** A vehicle's unacknowledged alerts, to deal with while looking at it. */
export function VehicleAlerts({ vehicleId }: { vehicleId: string }) {
  const alerts = useAlerts({ vehicleId, acknowledged: false }).data;
  const now = useNow();
  const [acknowledging, setAcknowledging] = useState<Alert | null>(null);
  return (
    <>
      {alerts?.slice(0, MOST_SHOWN).map((alert) => (
        <Notice
          key={alert.id}
          tone={alert.clearedAt ? 'grey' : 'red'}
          icon={ALERT_GUIDES[alert.kind].icon}
          title={`${alertName(alert.kind, alert.vehicleType)}, ${formatAgo(alert.raisedAt, now)}`}
          message={
            alert.clearedAt ? `Cleared ${formatTime(alert.clearedAt)}` : ALERT_GUIDES[alert.kind].cause
          }
          action={
            <Row wrap>
              <CallDriverButton alert={alert} />
              <Button
                kind="secondary"
                size="small"
                label="Acknowledge"
                onPress={() => setAcknowledging(alert)}
              />
            </Row>
          }
        />
      ))}
      {acknowledging && <AcknowledgeDialog alert={acknowledging} onClose={() => setAcknowledging(null)} />}
    </>
  );
}
