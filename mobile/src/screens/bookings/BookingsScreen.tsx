import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BookingItem } from '../../components/bookings/BookingItem';
import { openBooking, useNewBooking } from '../../components/bookings/newBooking';
import { NoBookings } from '../../components/bookings/NoBookings';
import { PagedList } from '../../components/PagedList';
import { DueRuns } from '../../components/plan/DueRuns';
import { useBookings } from '../../data/queries/bookings';
import { useParams } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { gap } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { useDebounced } from '../../ui/useDebounced';
import { BookingDetail } from './BookingDetail';
import { BookingFilters, filterOf } from './BookingFilters';
import { useSelection } from './useSelection';

const LIST_WIDTH = 380;
const NO_FILTER = { status: undefined, hospitalId: undefined, from: undefined, to: undefined };

export function BookingsScreen() {
  const [params, setParams] = useParams('Bookings');
  const [search, setSearch] = useState('');
  const now = useNow();
  const filter = filterOf(params, useDebounced(search.trim()), now);
  const bookings = useBookings(filter);
  const split = useLayout().pageWidth >= 900;
  const select = useCallback((id?: string) => setParams({ selected: id }), [setParams]);

  useSelection(split, filter, bookings, params.selected, select);
  const selected = useDeferredValue(params.selected);

  function clearFilters() {
    setSearch('');
    setParams(NO_FILTER);
  }

  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title="No bookings match"
      action={{ label: 'Clear filters', kind: 'secondary', onPress: clearFilters }}
    />
  ) : (
    <NoBookings />
  );
  const beside = split && selected !== undefined;

  return (
    <Screen title="Bookings" scroll={false} mainAction={useNewBooking()}>
      <BookingFilters params={params} onChange={setParams} search={search} onSearch={setSearch} />
      <Row grow gap="xl" align="stretch">
        <Column style={beside || (split && bookings.data?.length) ? styles.list : styles.alone}>
          <DueRuns />
          <PagedList
            query={bookings}
            empty={empty}
            renderItem={(booking) => (
              <BookingItem
                booking={booking}
                now={now}
                selected={split && booking.id === params.selected}
                onPress={split ? select : openBooking}
              />
            )}
          />
        </Column>
        {beside && (
          <ScrollView
            key={selected}
            role="region"
            aria-label="Selected booking"
            keyboardShouldPersistTaps="handled"
            style={styles.alone}
            contentContainerStyle={styles.detail}
          >
            <BookingDetail id={selected} beside />
          </ScrollView>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { width: LIST_WIDTH },
  alone: { flex: 1 },
  detail: { gap: gap.lg, paddingBottom: gap.xxl },
});
