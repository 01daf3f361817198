import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { useRecordStep } from '../../data/queries/driver';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useSettled } from '../../ui/useSettled';

const REASONS = ['vehicle', 'far', 'shift', 'other'] as const;

export function DeclineDialog({ trip, onClose }: { trip: Booking; onClose: () => void }) {
  const t = useT();
  const record = useRecordStep();
  const settled = useSettled(trip.id);
  function decline(reason: string) {
    onClose();
    void record(trip, { kind: 'decline', reason });
  }
  return (
    <Dialog title={t('decline.title')} description={t('decline.note')} onClose={onClose}>
      {REASONS.map((reason) => (
        <Button
          key={reason}
          kind="secondary"
          label={t(`decline.${reason}`)}
          disabled={!settled}
          // The desk reads it.
          onPress={() => decline(t(`decline.${reason}`, { lng: 'en' }))}
        />
      ))}
    </Dialog>
  );
}
