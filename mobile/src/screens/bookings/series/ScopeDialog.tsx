import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { reachOf, type Reach, type Scope } from '@ambufleet/core/series';
import { describeLeftAlone, describeTrips } from '../../../components/bookings/seriesWording';
import { QueryView } from '../../../components/QueryView';
import { useSeries } from '../../../data/queries/bookings';
import { Card } from '../../../ui/Card';
import { Dialog } from '../../../ui/Dialog';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import type { BookingDialogProps } from '../dialogs/props';

const SCOPE_NAMES: Record<Scope, string> = {
  this: 'This trip',
  withReturn: 'This trip and its return',
  rest: 'This and the rest',
};

interface ScopeDialogProps extends BookingDialogProps {
  title: string;
  onChoose: (scope: Scope, reach: Reach<Booking>) => void;
}

function Choices({
  booking,
  series,
  onChoose,
}: Pick<ScopeDialogProps, 'booking' | 'onChoose'> & { series: Booking[] }) {
  const all = (Object.keys(SCOPE_NAMES) as Scope[]).map((scope) => ({
    scope,
    ...reachOf(series, booking, scope),
  }));
  const offered = all.filter(({ trips }, index) => trips.length > (all[index - 1]?.trips.length ?? 0));
  const leftAlone = describeLeftAlone(reachOf(series, booking, 'rest').leftAlone);
  return (
    <>
      <Card flush>
        {offered.map(({ scope, ...reach }) => (
          <ListRow
            key={scope}
            title={SCOPE_NAMES[scope]}
            detail={describeTrips(reach.trips)}
            onPress={() => onChoose(scope, reach)}
          />
        ))}
      </Card>
      {leftAlone !== '' && <Notice message={leftAlone} />}
    </>
  );
}

/** Asks which trips of a series a change is for, and says how many each answer means. */
export function ScopeDialog({ title, booking, onChoose, onClose }: ScopeDialogProps) {
  return (
    <Dialog title={title} width={420} onClose={onClose}>
      <QueryView query={useSeries(booking.id)}>
        {({ items }) => <Choices booking={booking} series={items} onChoose={onChoose} />}
      </QueryView>
    </Dialog>
  );
}
