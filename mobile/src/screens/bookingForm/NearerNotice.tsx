import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { nameNeeds } from '@ambufleet/core/api/needs';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { distanceKm } from '@ambufleet/core/geo';
import { useCandidates, useVehicleCard } from '../../data/queries/fleet';
import { dotted } from '../../text/format';
import { formatKm } from '../../text/travel';
import { Notice } from '../../ui/Notice';

/** Any less is not worth a change of crew. */
const NEARER_BY_KM = 2;

/** Names a free vehicle that is well nearer than the one on its way, so that none is passed over unseen. */
export function NearerNotice({ booking }: { booking: Booking }) {
  const { vehicle: sent, trip } = useVehicleCard(booking.vehicleId ?? undefined).data ?? {};
  const { items = [], bigger = [], target } = useCandidates(booking.id).data ?? {};
  if (!sent || !target) return null;
  const { assumed, lastLat: lat, lastLon: lon } = sent;
  const at = assumed ?? (lat !== null && lon !== null && { lat, lon });
  if (!at) return null;

  const sentKm = distanceKm(at, target);
  const [nearer] = [...items, ...bigger]
    .flatMap(({ distanceKm: km, ...vehicle }) => (km === null ? [] : { ...vehicle, km }))
    .filter(({ km }) => km <= sentKm - NEARER_BY_KM)
    // Nearer in a straight line may be further by road.
    .filter(({ etaMinutes }) => (etaMinutes ?? 0) < (trip?.eta?.minutes ?? Infinity))
    .sort((one, other) => one.km - other.km);
  if (!nearer) return null;
  const { regNumber, type, km, lacks, warnings } = nearer;
  return (
    <Notice
      tone="amber"
      title={`${regNumber} is free, and ${formatKm(sentKm - km)} nearer`}
      message={`${dotted(
        VEHICLE_TYPE_NAMES[type],
        lacks.length > 0 && `Lacks: ${nameNeeds(lacks)}`,
        warnings.includes('silent_phone') && 'Phone silent',
      )}. To send it instead, press Change crew.`}
    />
  );
}
