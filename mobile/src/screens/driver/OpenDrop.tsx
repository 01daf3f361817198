import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { selectUnsent } from '../../data/offline/slices';
import { useDevice, useRecordStep } from '../../data/queries/driver';
import { formatTime } from '../../text/format';
import { useT } from '../../text/i18n';
import { Button, type ButtonProps } from '../../ui/Button';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function useIsAskUnsent({ id }: Booking): boolean {
  return useDevice(selectUnsent).some(({ bookingId, step }) => bookingId === id && step.kind === 'askDrop');
}

/** Stands where the drop would, until the desk sets it. An ask still on the phone is never shown as heard. */
export function OpenDrop({ trip, prominent }: { trip: Booking; prominent?: boolean }) {
  const t = useT();
  const isUnsent = useIsAskUnsent(trip);
  const asked = trip.dropAskedAt && t('emergency.asked', { time: formatTime(trip.dropAskedAt) });
  return (
    <Column gap="xs">
      <Text variant="eyebrow">{t('stop.drop')}</Text>
      <Text variant={prominent ? 'section' : 'strong'}>{t('emergency.noDrop')}</Text>
      <Text role="status" tone={isUnsent ? 'amber' : 'muted'}>
        {isUnsent ? t('emergency.askUnsent') : (asked ?? t('emergency.noDropNote'))}
      </Text>
    </Column>
  );
}

export function AskDropButton({ trip, disabled, ...look }: { trip: Booking } & Partial<ButtonProps>) {
  const t = useT();
  const record = useRecordStep();
  const isUnsent = useIsAskUnsent(trip);
  return (
    <Button
      {...look}
      {...(trip.dropAskedAt && { kind: 'secondary' })}
      label={t(trip.dropAskedAt ? 'emergency.askAgain' : 'step.askDrop')}
      disabled={disabled || isUnsent}
      onPress={() => record(trip, { kind: 'askDrop' })}
    />
  );
}
