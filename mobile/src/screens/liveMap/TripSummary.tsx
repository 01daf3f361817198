import type { CurrentTrip, GeofenceState } from '@ambufleet/core/api/fleet';
import { awaitsDrop } from '@ambufleet/core/stops';
import { useState } from 'react';
import { AssignSheet } from '../../components/assign/AssignSheet';
import { isOverdue } from '../../components/bookings/standing';
import { StatusBadge } from '../../components/StatusBadge';
import { EtaLine } from '../../components/tracking/EtaLine';
import { LineKey } from '../../components/tracking/LineKey';
import { approachOf } from '../../components/tracking/tripDrawing';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { formatTime } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const GEOFENCE_NOTES: Partial<Record<GeofenceState, string>> = {
  waiting: 'Route alerts start once it reaches the route.',
  off: 'Route alerts are off: this trip has no road route.',
};

export function TripSummary({ trip }: { trip: CurrentTrip }) {
  const { bookingId, number, status, handover, stops, nextStop, eta, arrival, geofence } = trip;
  const now = useNow();
  const [changing, setChanging] = useState(false);
  const unanswered = isOverdue(trip.unansweredSince, now);

  return (
    <Card title={number} action={<StatusBadge status={status} />}>
      {unanswered && <Notice tone="amber" title="Call driver" message="The trip has not been accepted." />}
      {awaitsDrop(stops) && (
        <Notice
          tone={nextStop ? 'amber' : 'red'}
          title="No drop yet"
          message="Open the booking to set it. Route alerts start then."
        />
      )}
      {(handover || nextStop) && (
        <Column gap="xs">
          <Text variant="eyebrow">
            {handover
              ? 'Next: handover'
              : `Next: ${nextStop?.kind}, stop ${nextStop?.seq} of ${stops.length}`}
          </Text>
          <Text variant="strong">
            {handover
              ? (handover.place?.address ?? 'Position not known. Set it on the booking.')
              : nextStop?.address}
          </Text>
          {nextStop?.arrivedAt && !handover ? (
            <Text tone="green">{`Arrived ${formatTime(nextStop.arrivedAt)}`}</Text>
          ) : (
            <EtaLine eta={eta} />
          )}
          {arrival.eta?.minutes !== eta?.minutes && <EtaLine eta={arrival.eta} to={arrival.to} />}
        </Column>
      )}
      <LineKey
        kinds={[
          ...(approachOf(trip) ? (['approach'] as const) : []),
          ...(trip.routePolyline ? (['route'] as const) : []),
          'trail',
        ]}
      />
      {GEOFENCE_NOTES[geofence] && !awaitsDrop(stops) && (
        <Text variant="caption">{GEOFENCE_NOTES[geofence]}</Text>
      )}
      <Row wrap>
        <Button
          kind="secondary"
          size="small"
          label="Open booking"
          onPress={() => go('Booking', { id: bookingId })}
        />
        <Button kind="quiet" size="small" label="Change crew" onPress={() => setChanging(true)} />
      </Row>
      <AssignSheet bookingId={changing ? bookingId : null} onClose={() => setChanging(false)} />
    </Card>
  );
}
