import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { useRecordStep } from '../../data/queries/driver';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useSettled } from './useSettled';

const REASONS = ['Vehicle problem', 'Too far away', 'Shift is ending', 'Another reason'];

export function DeclineDialog({ trip, onClose }: { trip: Booking; onClose: () => void }) {
  const record = useRecordStep();
  const settled = useSettled(trip.id);
  function decline(reason: string) {
    onClose();
    void record(trip, { kind: 'decline', reason });
  }
  return (
    <Dialog
      title="Why are you declining?"
      description="The trip goes back to the dispatcher."
      onClose={onClose}
    >
      {REASONS.map((reason) => (
        <Button
          key={reason}
          kind="secondary"
          label={reason}
          disabled={!settled}
          onPress={() => decline(reason)}
        />
      ))}
    </Dialog>
  );
}
