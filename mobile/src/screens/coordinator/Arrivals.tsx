import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { ACTIVE_STATUSES } from '@ambufleet/core/bookingStatus';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { StyleSheet } from 'react-native';
import { ArrivalLine } from '../../components/bookings/ArrivalLine';
import { openBooking } from '../../components/bookings/newBooking';
import { journeyOf, patientOf } from '../../components/bookings/wording';
import { useArrivals } from '../../data/queries/arrivals';
import { POLL, useAll } from '../../data/queries/hooks';
import { dotted } from '../../text/format';
import { gap } from '../../theme';
import { cardFrame } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { IconDisc } from '../../ui/IconDisc';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** The hospital's trips under way, soonest first. */
export function Arrivals() {
  const trips = useAll(bookingsApi.list, { query: { status: ACTIVE_STATUSES } }, { poll: POLL }).data ?? [];
  const arrivalOf = useArrivals(trips);
  if (trips.length === 0) return null;
  const minutesTo = (trip: Booking) => arrivalOf(trip)?.eta?.minutes ?? Number.MAX_SAFE_INTEGER;
  const soonestFirst = [...trips].sort((a, b) => minutesTo(a) - minutesTo(b));
  return (
    <Column gap="sm" role="region" aria-label="Arrivals">
      <Text variant="section">Arrivals</Text>
      <Grid least={300}>
        {soonestFirst.map((trip) => (
          <Touchable key={trip.id} style={styles.trip} onPress={() => openBooking(trip.id)}>
            <IconDisc icon={Ambulance} tone={arrivalOf(trip)?.arrivedAt ? 'green' : 'blue'} />
            <Column grow gap="none">
              <ArrivalLine booking={trip} />
              <Text variant="strong">{dotted(patientOf(trip), trip.regNumber)}</Text>
              <Text variant="caption" numberOfLines={1}>
                {journeyOf(trip)}
              </Text>
            </Column>
          </Touchable>
        ))}
      </Grid>
    </Column>
  );
}

const styles = StyleSheet.create({
  trip: {
    ...cardFrame,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    padding: gap.md,
  },
});
