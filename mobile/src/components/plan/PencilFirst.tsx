import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { planApi } from '@ambufleet/core/api/plan';
import { DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { toMillis } from '@ambufleet/core/time';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { formatWhen, messageOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { toast } from '../../ui/toast';
import { PencilList } from './PencilList';

interface PencilFirstProps {
  booking: Booking;
  onPencilled: () => void;
  /** The vehicles to dispatch. */
  children: ReactNode;
}

/** For a booking that is not yet due, offers to pencil it, and puts dispatch behind a second choice. */
export function PencilFirst({ booking, onPencilled, children }: PencilFirstProps) {
  const { id, number, scheduledAt, plannedVehicleId } = booking;
  const now = useNow();
  const [isDispatching, setDispatching] = useState(false);
  // Settled on opening, so that a pencil never turns into a dispatch under the finger.
  const [isDue] = useState(booking.whenReady || toMillis(scheduledAt) - now <= DUE_AHEAD);
  const write = useWrite(planApi.pencil, {
    onSuccess({ plannedRegNumber }) {
      toast(plannedRegNumber ? `${number} is pencilled on ${plannedRegNumber}` : `${number} is off the plan`);
      onPencilled();
    },
  });
  const pencil = (vehicleId: string | null) =>
    write.mutate({ params: { id }, body: { vehicleId, expectedVehicleId: plannedVehicleId } });
  const title = `Not due yet · ${formatWhen(scheduledAt, now)}`;
  if (isDue) return children;
  if (isDispatching) {
    return (
      <Column>
        <Notice
          tone="amber"
          title={title}
          message="The vehicle is sent at once, and takes no other call until this trip is over."
          action={
            <Button
              kind="secondary"
              size="small"
              label="Pencil it instead"
              onPress={() => setDispatching(false)}
            />
          }
        />
        {children}
      </Column>
    );
  }
  return (
    <Column>
      <Notice
        title={title}
        message="Pencil it in, and the vehicle stays free until it is time to leave."
        action={
          <Button kind="secondary" size="small" label="Dispatch now" onPress={() => setDispatching(true)} />
        }
      />
      {write.error && <Notice tone="red" title="Not pencilled" message={messageOf(write.error)} />}
      <PencilList
        bookingId={id}
        currentId={plannedVehicleId}
        busyId={write.isPending ? write.variables.body.vehicleId : null}
        onChoose={({ vehicleId }) => pencil(vehicleId)}
      />
      {plannedVehicleId !== null && (
        <Button kind="danger" label="Take off the plan" onPress={() => pencil(null)} />
      )}
    </Column>
  );
}
