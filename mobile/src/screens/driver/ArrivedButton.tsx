import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import { distanceKm, roundKm } from '@ambufleet/core/geo';
import { isFarFrom } from '@ambufleet/core/waiting';
import { useRecordStep } from '../../data/queries/driver';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { shownPosition } from './useWhereabouts';

/** Arrived starts the meter, so far from the stop it asks first. */
export function ArrivedButton({ trip, stop, disabled }: { trip: Booking; stop: Stop; disabled: boolean }) {
  const t = useT();
  const record = useRecordStep();

  async function arrive() {
    const position = shownPosition();
    const farKm = position && isFarFrom(stop, position) ? roundKm(distanceKm(position, stop)) : undefined;
    const question = farKm && {
      title: t('ask.farAway', { km: farKm }),
      message: t('ask.farAwayNote'),
      action: t('ask.yesArrived'),
    };
    if (!question || (await confirm(question))) await record(trip, { kind: 'arrive', seq: stop.seq, farKm });
  }

  return (
    <Button size="large" label={t('step.arrive')} disabled={disabled} onPress={arrive} style={{ flex: 1 }} />
  );
}
