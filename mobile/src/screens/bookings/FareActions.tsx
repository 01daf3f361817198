import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { fareTermsApi } from '@ambufleet/core/api/fareTerms';
import { useState } from 'react';
import { useExtras } from '../../data/queries/prices';
import { useMay } from '../../data/session/useProfile';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { AgreeFareDialog } from './dialogs/AgreeFareDialog';
import { ExtrasDialog } from './dialogs/ExtrasDialog';

/** The desk's changes to what a trip is charged. */
export function FareActions({ booking }: { booking: Booking }) {
  return useMay()(fareTermsApi.agree) && booking.status !== 'cancelled' && <DeskActions booking={booking} />;
}

function DeskActions({ booking }: { booking: Booking }) {
  const { status, fareFinal, agreedFare, extras } = booking;
  const [open, setOpen] = useState<'agree' | 'extras' | null>(null);
  const hasExtras = extras.length + (useExtras().data?.length ?? 0) > 0;
  const buttons = [
    fareFinal === null &&
      ({ dialog: 'agree', label: agreedFare === null ? 'Agree a fare' : 'Change agreed fare' } as const),
    hasExtras && status !== 'pending' && ({ dialog: 'extras', label: 'Extras used' } as const),
  ].filter((button) => !!button);
  const dialog = { booking, onClose: () => setOpen(null) };
  return (
    <>
      {buttons.length > 0 && (
        <Row wrap>
          {buttons.map(({ dialog, label }) => (
            <Button
              key={dialog}
              kind="secondary"
              size="small"
              label={label}
              onPress={() => setOpen(dialog)}
            />
          ))}
        </Row>
      )}
      {open === 'agree' && <AgreeFareDialog {...dialog} />}
      {open === 'extras' && <ExtrasDialog {...dialog} />}
    </>
  );
}
