import type { Booking, Stop } from '@ambufleet/core/api/bookingRecord';
import type { CallerLocation } from '@ambufleet/core/api/callerLocation';
import { correctionsApi } from '@ambufleet/core/api/corrections';
import { familyLinkApi } from '@ambufleet/core/api/familyLink';
import type { FarePreview } from '@ambufleet/core/api/mishaps';
import { isRough } from '@ambufleet/core/familyLink';
import { distanceKm } from '@ambufleet/core/geo';
import { formatRupees } from '@ambufleet/core/money';
import { countReached } from '@ambufleet/core/stopIdentity';
import { useRead, useWrite } from '../../data/queries/hooks';
import { useMay } from '../../data/session/useProfile';
import { messageOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { shareText } from '../../ui/shareText';
import { toast, toastError } from '../../ui/toast';
import { NUDGE_KM } from '../place/chosenPlace';
import { isAt, pickupToLocate } from './pickup';
import { LocationTaken, SentLocation, useAddressOf } from './SentLocation';

interface OfferProps {
  booking: Booking;
  pickup: Stop;
  location: CallerLocation;
}

function describeFare({ fare, before, raisesAgreedFare }: FarePreview): string {
  const worded = (paise: number | null) => (paise === null ? 'pending' : formatRupees(paise));
  if (raisesAgreedFare)
    return `The agreed fare would rise from ${worded(before.fare)} to ${worded(fare)}, since only an admin can give more off.`;
  return fare === before.fare
    ? 'The fare would stay the same.'
    : `The fare would go from ${worded(before.fare)} to ${worded(fare)}.`;
}

function Offer({ booking, pickup, location }: OfferProps) {
  const params = { id: booking.id };
  const { lat, lon } = location;
  const isReached = countReached(booking) >= pickup.seq;
  // Close by, the address and road that the caller gave and a typed distance still hold.
  const isNudge = distanceKm(pickup, location) <= NUDGE_KM;
  const named = useAddressOf(location);
  const address = isNudge && !pickup.approximate ? pickup.address : named;
  const carriageway = isNudge ? pickup.carriageway : undefined;
  const moved = {
    stops: booking.stops.map((stop) =>
      stop === pickup ? { ...stop, address, lat, lon, carriageway, approximate: isRough(location) } : stop,
    ),
    manualKm: isNudge && booking.source === 'manual' ? booking.routeKm : undefined,
  };
  const { data: preview, error } = useRead(
    correctionsApi.preview,
    { params, body: moved },
    { enabled: !isReached },
  );
  const dismiss = useWrite(familyLinkApi.dismissLocation, { onError: toastError });
  const correct = useWrite(correctionsApi.correct, {
    onSuccess: ({ driverName }) => toast(`Pickup moved.${driverName ? ` ${driverName} has been told.` : ''}`),
    onError: toastError,
  });
  const body = {
    ...moved,
    version: booking.version,
    expectedFare: preview?.fare,
    reason: 'Location from the caller’s phone',
  };

  const outcome = preview ? describeFare(preview) : error ? messageOf(error) : 'Working out the fare…';
  const tooLate = 'The driver has marked Arrived, so the pickup cannot move. Call them, or pass the spot on.';
  return (
    <SentLocation location={location} pickup={pickup} note={isReached ? tooLate : outcome}>
      {isReached ? (
        <Button
          size="small"
          kind="dark"
          label="Share as a map link"
          onPress={() => shareText(`https://www.google.com/maps?q=${lat},${lon}`).catch(toastError)}
        />
      ) : (
        <Button
          size="small"
          kind="dark"
          label="Use as pickup"
          disabled={!preview}
          busy={correct.isPending}
          onPress={() => correct.mutate({ params, body })}
        />
      )}
      <Button
        size="small"
        kind="secondary"
        label="Ignore"
        busy={dismiss.isPending}
        onPress={() => dismiss.mutate({ params })}
      />
    </SentLocation>
  );
}

/** A location from the family's link, which one tap makes the pickup by way of a correction. */
export function CallerLocationNotice({ booking }: { booking: Booking }) {
  const [location, pickup] = [booking.callerLocation, pickupToLocate(booking)];
  const mayCorrect = useMay()(correctionsApi.correct);
  if (!mayCorrect || !location || !pickup) return null;
  if (isAt(location, pickup)) return <LocationTaken location={location} />;
  return <Offer booking={booking} pickup={pickup} location={location} />;
}
