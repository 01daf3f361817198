import { nameNeeds } from '@ambufleet/core/api/needs';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { useState } from 'react';
import { journeyOf } from '../../components/bookings/wording';
import { PencilList } from '../../components/plan/PencilList';
import { hoursOf, nameRun } from '../../components/plan/wording';
import { go } from '../../navigation/go';
import { dotted } from '../../text/format';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import type { AnyRun } from './lanes';

interface RunDialogProps {
  run: AnyRun;
  /** Whether it was stored. */
  onMove: (run: AnyRun, vehicleId: string | null) => Promise<boolean>;
  onClose: () => void;
}

export function RunDialog({ run, onMove, onClose }: RunDialogProps) {
  const { bookingId: id, vehicleId = null } = run;
  const [busyId, setBusyId] = useState<string | null>(null);

  async function move(to: string | null) {
    setBusyId(to);
    if (await onMove(run, to)) onClose();
    setBusyId(null);
  }

  function openBooking() {
    onClose();
    go('Booking', { id });
  }

  return (
    <Dialog
      title={nameRun(run)}
      description={`${dotted(hoursOf(run), VEHICLE_TYPE_NAMES[run.vehicleType], nameNeeds(run.needs))}\n${journeyOf(run)}`}
      onClose={onClose}
      footer={
        <>
          {vehicleId !== null && (
            <Button kind="danger" size="small" label="Take off the plan" onPress={() => move(null)} />
          )}
          <Button kind="secondary" size="small" label="Open booking" onPress={openBooking} />
        </>
      }
    >
      <PencilList
        bookingId={id}
        currentId={vehicleId}
        busyId={busyId}
        onChoose={(option) => void move(option.vehicleId)}
      />
    </Dialog>
  );
}
