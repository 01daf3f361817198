import type { Dashboard } from '@ambufleet/core/api/dashboard';
import { ACTIVE_STATUSES, DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { formatRupees } from '@ambufleet/core/money';
import { formatIst, MINUTE } from '@ambufleet/core/time';
import { BookingsPreview } from '../../components/bookings/BookingsPreview';
import { useNewBooking } from '../../components/bookings/newBooking';
import { NoBookings } from '../../components/bookings/NoBookings';
import { DueRuns } from '../../components/plan/DueRuns';
import { QueryView } from '../../components/QueryView';
import { STATUSES } from '../../components/StatusBadge';
import { useOpenAlerts } from '../../data/queries/alerts';
import { useDashboard } from '../../data/queries/dashboard';
import { useProfile } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { countOf, dotted } from '../../text/format';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { MetricTile } from '../../ui/MetricTile';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { AlertsPreview } from './AlertsPreview';
import { DeletionNotice } from './DeletionNotice';
import { SetupChecklist } from './SetupChecklist';

function Tiles({
  figures: { openTickets, waiting, revenueToday, collectedToday, owedByCallers, tripsOwing, vehicles },
}: {
  figures: Dashboard;
}) {
  const alerts = useOpenAlerts().data?.unacknowledged;
  const { isPhone, pageWidth } = useLayout();
  const fleetTile = (state: keyof Dashboard['vehicles'], detail: string) => (
    <MetricTile
      {...STATUSES[state]}
      value={vehicles[state]}
      detail={detail}
      onPress={() => go('Vehicles', { state })}
    />
  );
  return (
    // Two or four to a line, so that no line is left short.
    <Grid least={pageWidth / (isPhone ? 3 : 5)}>
      <MetricTile
        label="Open tickets"
        tone="amber"
        value={openTickets}
        detail={`${waiting} to assign`}
        onPress={() => go('Bookings', { status: 'open' })}
      />
      <MetricTile
        label="Today’s revenue"
        tone="green"
        value={formatRupees(revenueToday)}
        detail={`${formatRupees(collectedToday)} collected`}
        onPress={() => go('Bookings', { status: 'completedToday' })}
      />
      <MetricTile
        label="Owed by callers"
        tone={owedByCallers ? 'amber' : 'grey'}
        value={formatRupees(owedByCallers)}
        detail={`on ${countOf(tripsOwing, 'trip')}`}
        onPress={() => go('Bookings', { status: 'owing' })}
      />
      <MetricTile
        label="Alerts"
        tone={alerts ? 'red' : 'grey'}
        value={alerts ?? '–'}
        detail="to acknowledge"
        onPress={() => go('Alerts')}
      />
      {fleetTile('available', 'with a driver on duty')}
      {fleetTile(
        'on_trip',
        `of ${countOf(
          Object.values(vehicles).reduce((sum, count) => sum + count),
          'vehicle',
        )}`,
      )}
      {fleetTile('offline', 'no driver on duty')}
      {fleetTile('maintenance', 'off the road')}
    </Grid>
  );
}

export function DashboardScreen() {
  const { organisation, user } = useProfile();
  const dashboard = useDashboard();
  const now = useNow(MINUTE);
  const checklist = ({ setup }: Dashboard) => user.role === 'admin' && <SetupChecklist done={setup} />;
  return (
    <Screen
      dark
      title="Dashboard"
      eyebrow={dotted(organisation.city, formatIst(now, 'dddd D MMMM'))}
      mainAction={useNewBooking()}
    >
      <QueryView query={dashboard}>
        {(figures) => (
          <>
            <DueRuns />
            <Tiles figures={figures} />
            {figures.paymentsInReview > 0 && (
              <Notice
                tone="amber"
                title={`${countOf(figures.paymentsInReview, 'payment')} to review`}
                message="A driver took money that the trip could not accept."
                action={
                  <Button kind="secondary" size="small" label="Review" onPress={() => go('PaymentReview')} />
                }
              />
            )}
            {figures.refundsOwed > 0 && (
              <Notice
                tone="amber"
                title={`${formatRupees(figures.refundsOwed)} to refund`}
                message={`More was paid than is charged on ${countOf(figures.tripsOwedRefund, 'booking')}.`}
                action={
                  <Button
                    kind="secondary"
                    size="small"
                    label="See refunds"
                    onPress={() => go('Bookings', { status: 'refundOwed' })}
                  />
                }
              />
            )}
            <DeletionNotice />
            {figures.setup.booking ? (
              <>
                {checklist(figures)}
                <Grid least={300}>
                  <BookingsPreview
                    title="To assign"
                    view="pending"
                    filter={{
                      status: 'pending',
                      order: 'due',
                      wanted: true,
                      to: formatIst(now + DUE_AHEAD, 'YYYY-MM-DDTHH:mm'),
                    }}
                    none="Nobody is waiting for a vehicle."
                  />
                  <BookingsPreview
                    title="On the road"
                    view="open"
                    filter={{ status: ACTIVE_STATUSES }}
                    none="No trip is under way."
                  />
                  <AlertsPreview now={now} />
                </Grid>
              </>
            ) : (
              <Grid least={360}>
                <Card style={{ flexGrow: 1, justifyContent: 'center' }}>
                  <NoBookings />
                </Card>
                {checklist(figures)}
              </Grid>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
