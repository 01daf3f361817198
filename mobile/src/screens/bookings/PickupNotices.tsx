import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { hasLeftWithoutCode, UNCONFIRMED_MINUTES, waitsToConfirm, type Wait } from '@ambufleet/core/waiting';
import { useState } from 'react';
import { nameStop } from '../../components/bookings/wording';
import { useMay } from '../../data/session/useProfile';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { WaitingDialog } from './dialogs/WaitingDialog';

function whyUnconfirmed({ recorded, vouched, billed }: Wait): string {
  if (recorded < billed)
    return 'Times or GPS positions that came after the fare was fixed show a shorter wait.';
  if (billed !== Math.min(vouched, UNCONFIRMED_MINUTES))
    return 'The driver’s times or GPS positions came after the fare was fixed.';
  return vouched > billed
    ? 'Over an hour is billed only once you confirm it.'
    : 'The phone was asleep or restarted, or its clock was changed, so it could not time the rest.';
}

/** What only the desk can settle about a pickup. */
export function PickupNotices({ booking, onStandIn }: { booking: Booking; onStandIn: () => void }) {
  const [confirming, setConfirming] = useState<Stop | null>(null);
  if (!useMay()(tripsApi.confirmWaiting)) return null;
  return (
    <>
      {hasLeftWithoutCode(booking) && (
        <Notice
          tone="red"
          title="The driver left without the code"
          message="Their drop and any payment wait on their phone until you record the patient as picked up."
          action={<Button size="small" label="Record pickup" onPress={onStandIn} />}
        />
      )}
      {waitsToConfirm(booking).map(({ stop, ...wait }) => (
        <Notice
          key={stop.seq}
          tone="amber"
          title={`${nameStop(booking, stop)}: ${wait.recorded} min of waiting, ${wait.billed} billed`}
          message={whyUnconfirmed(wait)}
          action={
            <Button
              size="small"
              kind="secondary"
              label="Confirm waiting"
              onPress={() => setConfirming(stop)}
            />
          }
        />
      ))}
      {confirming && (
        <WaitingDialog booking={booking} stop={confirming} onClose={() => setConfirming(null)} />
      )}
    </>
  );
}
