import { bookingsApi } from '@ambufleet/core/api/bookings';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import { formatRupees } from '@ambufleet/core/money';
import { MINUTE } from '@ambufleet/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Users from 'lucide-react-native/icons/users';
import { BookingsPreview } from '../../components/bookings/BookingsPreview';
import { HospitalOffNotice } from '../../components/bookings/HospitalOffNotice';
import { useNewBooking } from '../../components/bookings/newBooking';
import { NoBookings } from '../../components/bookings/NoBookings';
import { QueryView } from '../../components/QueryView';
import { POLL, useRead } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { ListRow } from '../../ui/ListRow';
import { MetricTile } from '../../ui/MetricTile';
import { Screen } from '../../ui/Screen';
import { Arrivals } from './Arrivals';

function BalanceTiles() {
  const balances = useRead(invoicesApi.balances, {}, { poll: MINUTE });
  const openInvoices = () => go('Invoices');
  return (
    <QueryView quiet query={balances}>
      {({ items: [balance] }) =>
        balance && (
          <Grid least={150}>
            <MetricTile
              label="Outstanding"
              tone="blue"
              value={formatRupees(balance.outstanding)}
              onPress={openInvoices}
            />
            <MetricTile
              label="Overdue"
              tone={balance.overdue ? 'red' : 'grey'}
              value={formatRupees(balance.overdue)}
              onPress={openInvoices}
            />
            <MetricTile
              label="Not yet invoiced"
              value={formatRupees(balance.notInvoiced)}
              onPress={openInvoices}
            />
          </Grid>
        )
      }
    </QueryView>
  );
}

export function CoordinatorHomeScreen() {
  const { organisation, hospitalName } = useProfile();
  const latest = useRead(bookingsApi.list, { query: { limit: 1 } }, { poll: POLL });
  return (
    <Screen
      dark
      title={hospitalName ?? 'Your hospital'}
      eyebrow={organisation.name}
      mainAction={useNewBooking()}
    >
      <HospitalOffNotice />
      <Arrivals />
      <BalanceTiles />
      <QueryView query={latest}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <NoBookings />
            </Card>
          ) : (
            <Grid least={300}>
              <BookingsPreview
                title="Open bookings"
                view="open"
                filter={{ status: OPEN_STATUSES, order: 'due' }}
                none="No trip is waiting or under way."
              />
              <BookingsPreview
                title="Completed"
                view="completed"
                filter={{ status: 'completed' }}
                none="No trip has been completed yet."
              />
            </Grid>
          )
        }
      </QueryView>
      <Card flush>
        <ListRow
          icon={ReceiptIndianRupee}
          title="Invoices"
          detail="Monthly bills and what is left to pay"
          onPress={() => go('Invoices')}
        />
        <ListRow icon={Users} title="Staff" detail="Your hospital’s directory" onPress={() => go('Staff')} />
        <ListRow
          icon={CalendarDays}
          title="Roster"
          detail="Who is on duty this week"
          onPress={() => go('Roster')}
        />
      </Card>
    </Screen>
  );
}
