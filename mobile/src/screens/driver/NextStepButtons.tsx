import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isIncoming, nextStep } from '@ambufleet/core/nextStep';
import { useState } from 'react';
import { nameBooking } from '../../components/bookings/wording';
import { useRecordStep } from '../../data/queries/driver';
import { go } from '../../navigation/go';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { DialogSubject } from '../../ui/dialogSubject';
import { Row } from '../../ui/Stack';
import { useSettled } from '../../ui/useSettled';
import { ArrivedButton } from './ArrivedButton';
import { CodeDialog } from './CodeDialog';
import { DeclineDialog } from './DeclineDialog';
import { AskDropButton } from './OpenDrop';
import { PaymentDialog } from './PaymentDialog';

export function NextStepButtons({ trip, onAccepted }: { trip: Booking; onAccepted?: () => void }) {
  const t = useT();
  const record = useRecordStep();
  const [dialog, setDialog] = useState<'decline' | 'code' | 'pay' | null>(null);
  const next = nextStep(trip);
  const settled = useSettled('stop' in next ? `${next.kind} ${next.stop?.seq}` : next.kind);
  const close = () => setDialog(null);

  async function advance() {
    switch (next.kind) {
      case 'accept':
        void record(trip, { kind: 'accept' });
        return onAccepted?.();
      case 'takeOver': {
        const question = { title: t('ask.onBoard'), action: t('ask.yesOnBoard') };
        return (await confirm(question)) && record(trip, { kind: 'takeOver' });
      }
      case 'depart':
        return record(trip, { kind: next.kind, seq: next.stop.seq });
      case 'drop': {
        const question = {
          title: t('ask.dropped'),
          message: next.stop.address,
          action: t('ask.yesDropped'),
        };
        return (await confirm(question)) && record(trip, { kind: 'drop' });
      }
      case 'code':
      case 'pay':
        return setDialog(next.kind);
      case 'complete':
        void record(trip, { kind: 'complete' });
        return go('DriverHome');
      case 'awaitFare':
        return go('DriverHome');
    }
  }

  return (
    <Row>
      {isIncoming(trip) && (
        <Button
          kind="secondary"
          size="large"
          label={t('step.decline')}
          onPress={() => setDialog('decline')}
        />
      )}
      {next.kind === 'arrive' ? (
        <ArrivedButton trip={trip} stop={next.stop} disabled={!settled} />
      ) : next.kind === 'askDrop' ? (
        <AskDropButton trip={trip} size="large" disabled={!settled} style={{ flex: 1 }} />
      ) : (
        <Button
          size="large"
          label={t(`step.${next.kind}`)}
          disabled={!settled}
          onPress={advance}
          style={{ flex: 1 }}
        />
      )}
      <DialogSubject value={nameBooking(trip)}>
        {dialog === 'decline' && <DeclineDialog trip={trip} onClose={close} />}
        {dialog === 'code' && next.kind === 'code' && <CodeDialog trip={trip} onClose={close} />}
        {dialog === 'pay' && next.kind === 'pay' && <PaymentDialog trip={trip} onClose={close} />}
      </DialogSubject>
    </Row>
  );
}
