import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Candidate, PassedOver } from '@ambufleet/core/api/candidates';
import { tripsApi } from '@ambufleet/core/api/trips';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { useState } from 'react';
import { useCandidates } from '../../data/queries/fleet';
import { useWrite } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { countOf, dotted } from '../../text/format';
import { formatKm } from '../../text/travel';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Field } from '../../ui/Field';
import { Input } from '../../ui/Input';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { QueryView } from '../QueryView';
import { CandidateRow } from './CandidateRow';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 20;

interface CandidateListProps {
  /** Pending to assign it; Dispatched or Picked Up to change its crew. */
  booking: Pick<Booking, 'id' | 'number' | 'status' | 'vehicleType'>;
  onAssigned: (booking: Booking) => void;
}

/** Free vehicles in straight-line order. One tap assigns. */
export function CandidateList({ booking, onAssigned }: CandidateListProps) {
  const candidates = useCandidates(booking.id);
  const now = useNow();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [reason, setReason] = useState('');
  const [reasonMissing, setReasonMissing] = useState(false);
  const changing = booking.status !== 'pending';

  function onSuccess(assigned: Booking) {
    toast(`${assigned.regNumber} is dispatched to ${assigned.number}`);
    onAssigned(assigned);
  }
  const assign = useWrite(tripsApi.transition, { onSuccess });
  const changeCrew = useWrite(tripsApi.changeCrew, { onSuccess });
  const write = changing ? changeCrew : assign;

  function choose({ vehicleId, driverId }: Candidate) {
    if (write.isPending) return;
    const params = { id: booking.id };
    if (!changing) assign.mutate({ params, body: { to: 'dispatched', vehicleId, driverId } });
    else if (reason.trim() === '') setReasonMissing(true);
    else changeCrew.mutate({ params, body: { vehicleId, driverId, reason } });
  }

  return (
    <Column>
      {changing && (
        <Field
          label="Reason for the change"
          error={reasonMissing && reason.trim() === '' ? 'is required' : undefined}
        >
          <Input
            aria-label="Reason for the change"
            placeholder="Breakdown, no answer…"
            maxLength={500}
            value={reason}
            onChangeText={setReason}
          />
        </Field>
      )}
      {write.error && <Notice tone="red" title="Not assigned" message={write.error.message} />}
      <QueryView query={candidates}>
        {({ items, notOffered }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon={Ambulance}
                tone="amber"
                title={`No ${VEHICLE_TYPE_NAMES[booking.vehicleType]} vehicle is free`}
                message="A vehicle is offered when it has no trip and its driver is on shift. This list updates by itself."
              />
            )}
            <Column gap="sm">
              {items.slice(0, shown).map((candidate, index) => (
                <CandidateRow
                  key={candidate.vehicleId}
                  candidate={candidate}
                  now={now}
                  nearest={index === 0}
                  busy={write.isPending && write.variables.body.vehicleId === candidate.vehicleId}
                  onPress={() => choose(candidate)}
                />
              ))}
            </Column>
            {items.length > shown && (
              <Button
                kind="quiet"
                size="small"
                label={`Show more (${countOf(items.length - shown, 'other')})`}
                onPress={() => setShown(shown + MORE_SHOWN)}
              />
            )}
            {notOffered.length > 0 && (
              <NotOffered
                vehicles={notOffered}
                title={items.length > 0 ? 'Nearer, but not offered' : 'Not offered'}
              />
            )}
          </>
        )}
      </QueryView>
    </Column>
  );
}

function NotOffered({ vehicles, title }: { vehicles: PassedOver[]; title: string }) {
  return (
    <Column gap="sm">
      <Text variant="eyebrow">{title}</Text>
      {vehicles.map(({ vehicleId, regNumber, distanceKm, explanation }) => (
        <Column key={vehicleId} gap="none">
          <Text>{dotted(regNumber, distanceKm !== null && formatKm(distanceKm))}</Text>
          <Text variant="caption">{explanation}</Text>
        </Column>
      ))}
    </Column>
  );
}
