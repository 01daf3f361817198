import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { planApi } from '@ambufleet/core/api/plan';
import { isActive } from '@ambufleet/core/bookingStatus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useUpsets } from '../../data/queries/plan';
import { useMay } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { upsetOf } from './wording';

export function PencilBadge({ booking: { arranged, plannedRegNumber: plate } }: { booking: Booking }) {
  if (!arranged)
    return plate ? <Badge tone="red" label={`Pencilled on ${plate}, which is off the road`} /> : null;
  return (
    <Badge tone="blue" icon={CalendarCheck} label={plate ? `Pencilled on ${plate}` : 'Vehicle arranged'} />
  );
}

/** Tells the desk which planned run a trip's vehicle will now be late for. */
export function UpsetNotice({ booking: { id, status, vehicleId, regNumber } }: { booking: Booking }) {
  const matters = useMay()(planApi.upsets) && isActive(status);
  const upset = upsetOf(useUpsets(id, matters), vehicleId);
  if (!matters || !upset) return null;
  return (
    <Notice
      tone="amber"
      title={`This trip upsets the plan for ${regNumber}`}
      message={`${upset}.`}
      action={<Button kind="secondary" size="small" label="Open the plan" onPress={() => go('DayPlan')} />}
    />
  );
}
