import type { Booking } from '@ambufleet/core/api/bookingRecord';
import {
  BRIEF_CANDIDATES,
  type Candidate,
  type candidatesApi,
  type Spare,
} from '@ambufleet/core/api/candidates';
import type { Answer } from '@ambufleet/core/api/endpoint';
import { nameNeeds } from '@ambufleet/core/api/needs';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import type { Point } from '@ambufleet/core/geo';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { useState } from 'react';
import { useCandidates } from '../../data/queries/fleet';
import { useUpsets } from '../../data/queries/plan';
import { useNow } from '../../platform/clock';
import { countOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CodeTriesNotice } from '../bookings/CodeTriesNotice';
import { upsetOf } from '../plan/wording';
import { QueryView } from '../QueryView';
import { CandidateRow } from './CandidateRow';
import { agreeToSend } from './cautions';
import { ComingFreeNotice } from './ComingFreeNotice';
import { NotOffered } from './NotOffered';
import { Spares } from './Spares';
import { TapGuard } from './TapGuard';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 20;

interface CandidatesProps {
  booking: Booking;
  /** Measures from here, in place of where the server has the patient. */
  near?: Point | null;
  /** The call that `onChoose` makes. */
  write: { isPending: boolean; error: Error | null; variables?: { body: { vehicleId?: string | null } } };
  onChoose: (candidate: Candidate) => void;
  onChooseSpare?: (spare: Spare, driverId: string | null) => void;
}

function offerOf({ type }: Candidate, { vehicleType }: Booking): string {
  return `Send ${type === 'ALS' ? 'an' : 'a'} ${VEHICLE_TYPE_NAMES[type]} at the ${VEHICLE_TYPE_NAMES[vehicleType]} fare`;
}

/** The vehicles that one tap sends. */
export function Candidates({ near, ...props }: CandidatesProps) {
  const { booking, write } = props;
  const [shown, setShown] = useState(FIRST_SHOWN);
  const candidates = useCandidates(booking.id, near, shown <= BRIEF_CANDIDATES);
  const upsets = useUpsets(booking.id);
  return (
    <Column>
      <CodeTriesNotice
        booking={booking}
        advice="It stays locked for the next driver. Re-issue it on the booking."
      />
      {booking.needs.length > 0 && <Text tone="muted">{`Needs: ${nameNeeds(booking.needs)}`}</Text>}
      {write.error && <Notice tone="red" title="Not assigned" message={write.error.message} />}
      <QueryView query={candidates}>
        {(offers) => {
          const { items, bigger, lesser, spares, quickestId, notOffered } = offers;
          const order = [...items.slice(0, shown), ...bigger, ...lesser, ...spares].map(
            ({ vehicleId }) => vehicleId,
          );
          // A notice above the list moves every row.
          const notices = [write.error?.message, candidates.isError];
          return (
            <>
              <TapGuard label="Vehicles to send" arrangement={[...order, quickestId, ...notices].join()}>
                {(takesTaps) => (
                  <Offers
                    {...props}
                    offers={offers}
                    upsets={upsets}
                    takesTaps={takesTaps}
                    shown={shown}
                    onMore={() => setShown(shown + MORE_SHOWN)}
                  />
                )}
              </TapGuard>
              {notOffered.length > 0 && (
                <NotOffered
                  vehicles={notOffered}
                  title={items.length > 0 ? 'Nearer, but not offered' : 'Not offered'}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Column>
  );
}

interface OffersProps extends CandidatesProps {
  offers: Answer<typeof candidatesApi.list>;
  upsets: ReturnType<typeof useUpsets>;
  takesTaps: boolean;
  shown: number;
  onMore: () => void;
}

/** Free vehicles in straight-line order, then those of a bigger type, and for a patient aboard those of a lesser one. */
function Offers({
  booking,
  offers,
  upsets,
  write,
  takesTaps,
  shown,
  onMore,
  onChoose,
  onChooseSpare,
}: OffersProps) {
  const { items, quickestId, comingFree, bigger, lesser, spares } = offers;
  const now = useNow();
  const wanted = booking.status === 'picked_up' ? 'suitable ' : `${VEHICLE_TYPE_NAMES[booking.vehicleType]} `;
  const listed = items.filter(
    ({ vehicleId }, index) => index < shown || [quickestId, booking.plannedVehicleId].includes(vehicleId),
  );
  const unlisted = items.length + offers.leftOut - listed.length;
  const furtherDown = items.slice(1).find(({ vehicleId }) => vehicleId === quickestId);
  const isReady = takesTaps && !write.isPending;

  async function choose(candidate: Candidate) {
    if (isReady && (await agreeToSend(candidate, now))) onChoose(candidate);
  }

  const rowOf = (candidate: Candidate) => (
    <CandidateRow
      key={candidate.vehicleId}
      candidate={candidate}
      now={now}
      pencilled={candidate.vehicleId === booking.plannedVehicleId}
      upset={upsetOf(upsets, candidate.vehicleId)}
      bookedType={booking.vehicleType}
      quickest={candidate.vehicleId === quickestId}
      busy={write.isPending && write.variables?.body.vehicleId === candidate.vehicleId}
      onPress={() => void choose(candidate)}
    />
  );

  return (
    <>
      {comingFree.map((vehicle) => (
        <ComingFreeNotice key={vehicle.vehicleId} vehicle={vehicle} />
      ))}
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
      {listed.length > 0 && (
        <Column gap="sm">
          {furtherDown && (
            <Text variant="caption">{`Nearest first, but ${furtherDown.regNumber} is the quickest by road.`}</Text>
          )}
          {listed.map(rowOf)}
        </Column>
      )}
      {unlisted > 0 && (
        <Button
          kind="quiet"
          size="small"
          label={`Show more (${countOf(unlisted, 'other')})`}
          onPress={onMore}
        />
      )}
      {bigger.map((candidate, index) => (
        <Column key={candidate.vehicleId} gap="sm">
          {candidate.type !== bigger[index - 1]?.type && (
            <Text variant="strong">{offerOf(candidate, booking)}</Text>
          )}
          {rowOf(candidate)}
        </Column>
      ))}
      {lesser.length > 0 && (
        <Column gap="sm">
          <Text variant="strong">A lesser type, if the patient cannot wait</Text>
          <Text variant="caption">{`Ask the crew first. The fare stays that of the ${VEHICLE_TYPE_NAMES[booking.vehicleType]} unless you adjust it.`}</Text>
          {lesser.map(rowOf)}
        </Column>
      )}
      {onChooseSpare && spares.length > 0 && (
        <Spares
          booking={booking}
          spares={spares}
          onChoose={(spare, driverId) => isReady && onChooseSpare(spare, driverId)}
        />
      )}
    </>
  );
}
