import type { Booking } from '@ambufleet/core/api/bookingRecord';
import type { Candidate, PassedOver } from '@ambufleet/core/api/candidates';
import { nameNeeds } from '@ambufleet/core/api/needs';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { useState } from 'react';
import { useCandidates } from '../../data/queries/fleet';
import { useNow } from '../../platform/clock';
import { countOf, dotted } from '../../text/format';
import { formatKm } from '../../text/travel';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CodeTriesNotice } from '../bookings/CodeTriesNotice';
import { QueryView } from '../QueryView';
import { CandidateRow } from './CandidateRow';
import { agreeToSend } from './cautions';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 20;

interface CandidatesProps {
  booking: Booking;
  /** Measures from here, in place of where the server has the patient. */
  near?: Point | null;
  /** The call that `onChoose` makes. */
  write: { isPending: boolean; error: Error | null; variables?: { body: { vehicleId?: string | null } } };
  onChoose: (candidate: Candidate) => void;
}

function offerOf({ type }: Candidate, { vehicleType }: Booking): string {
  return `Send ${type === 'ALS' ? 'an' : 'a'} ${VEHICLE_TYPE_NAMES[type]} at the ${VEHICLE_TYPE_NAMES[vehicleType]} fare`;
}

/** Free vehicles in straight-line order, then those of a bigger type, and for a patient aboard those of a lesser one. */
export function Candidates({ booking, near, write, onChoose }: CandidatesProps) {
  const candidates = useCandidates(booking.id, near);
  const now = useNow();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const wanted = booking.status === 'picked_up' ? 'suitable ' : `${VEHICLE_TYPE_NAMES[booking.vehicleType]} `;

  async function choose(candidate: Candidate) {
    if (!write.isPending && (await agreeToSend(candidate, now))) onChoose(candidate);
  }

  const rowOf = (candidate: Candidate, isFirstChoice: boolean) => (
    <CandidateRow
      key={candidate.vehicleId}
      candidate={candidate}
      now={now}
      bookedType={booking.vehicleType}
      nearest={isFirstChoice}
      busy={write.isPending && write.variables?.body.vehicleId === candidate.vehicleId}
      onPress={() => void choose(candidate)}
    />
  );

  return (
    <Column>
      <CodeTriesNotice
        booking={booking}
        advice="It stays locked for the next driver. Re-issue it on the booking."
      />
      {booking.needs.length > 0 && <Text tone="muted">{`Needs: ${nameNeeds(booking.needs)}`}</Text>}
      {write.error && <Notice tone="red" title="Not assigned" message={write.error.message} />}
      <QueryView query={candidates}>
        {({ items, bigger, lesser, notOffered }) => (
          <>
            {items.length === 0 && bigger.length + lesser.length > 0 && (
              <Notice tone="amber" message={`No ${wanted}vehicle is free.`} />
            )}
            {items.length + bigger.length + lesser.length === 0 && (
              <EmptyState
                icon={Ambulance}
                tone="amber"
                title={`No ${wanted}vehicle is free`}
                message="A vehicle is offered when it has no trip and its driver is on shift. This list updates by itself."
              />
            )}
            <Column gap="sm">
              {items.slice(0, shown).map((candidate, index) => rowOf(candidate, index === 0))}
            </Column>
            {items.length > shown && (
              <Button
                kind="quiet"
                size="small"
                label={`Show more (${countOf(items.length - shown, 'other')})`}
                onPress={() => setShown(shown + MORE_SHOWN)}
              />
            )}
            {bigger.map((candidate, index) => (
              <Column key={candidate.vehicleId} gap="sm">
                {candidate.type !== bigger[index - 1]?.type && (
                  <Text variant="strong">{offerOf(candidate, booking)}</Text>
                )}
                {rowOf(candidate, items.length === 0 && index === 0)}
              </Column>
            ))}
            {lesser.length > 0 && (
              <Column gap="sm">
                <Text variant="strong">A lesser type, if the patient cannot wait</Text>
                <Text variant="caption">{`Ask the crew first. The fare stays that of the ${VEHICLE_TYPE_NAMES[booking.vehicleType]} unless you adjust it.`}</Text>
                {lesser.map((candidate) => rowOf(candidate, false))}
              </Column>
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
      {vehicles.map(({ vehicleId, regNumber, distanceKm, assumed, explanation }) => (
        <Column key={vehicleId} gap="none">
          <Text>{dotted(regNumber, distanceKm !== null && formatKm(distanceKm), assumed && 'assumed')}</Text>
          <Text variant="caption">{explanation}</Text>
        </Column>
      ))}
    </Column>
  );
}
