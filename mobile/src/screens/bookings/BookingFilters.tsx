import { BOOKING_STATUSES, OPEN_STATUSES, STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import { DAY, istDay } from '@ambufleet/core/time';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import type { BookingFilter } from '../../data/queries/bookings';
import { useHospitals } from '../../data/queries/hospitals';
import { useProfile } from '../../data/session/useProfile';
import type { Routes } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';
import { DateRangePicker } from '../../ui/DateRangePicker';
import { IconButton } from '../../ui/IconButton';
import { SearchBox } from '../../ui/SearchBox';
import { Segments } from '../../ui/Segments';
import { Select } from '../../ui/Select';
import { Column, Row } from '../../ui/Stack';
import { useShortcut } from '../../ui/useShortcut';

type Params = Routes['Bookings'];

const VIEWS = [
  { value: '', label: 'All' },
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'open', label: 'Open' },
  { value: 'owing', label: 'Money owed' },
  { value: 'refundOwed', label: 'To refund' },
  ...BOOKING_STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] })),
  { value: 'completedToday', label: 'Completed today' },
];

/** These take the place of a range of dates. */
function isDay(view?: string): boolean {
  return view === 'today' || view === 'tomorrow';
}

export function filterOf(
  { status: view, hospitalId, from, to }: Params,
  search: string,
  now: number,
): BookingFilter {
  const shared = { hospitalId, from, to, q: search || undefined };
  if (isDay(view)) {
    const day = istDay(view === 'today' ? now : now + DAY);
    return {
      ...shared,
      from: day,
      to: day,
      order: 'due',
      status: BOOKING_STATUSES.filter((status) => status !== 'cancelled'),
    };
  }
  if (view === 'open') return { ...shared, status: OPEN_STATUSES };
  if (view === 'owing') return { ...shared, owing: true };
  if (view === 'refundOwed') return { ...shared, refundOwed: true };
  if (view === 'completedToday') return { ...shared, completedFrom: istDay(now) };
  const status = BOOKING_STATUSES.find((known) => known === view);
  return { ...shared, status, order: status === 'pending' ? 'due' : undefined };
}

interface BookingFiltersProps {
  params: Params;
  onChange: (change: Params) => void;
  /** Kept out of the URL, since it may be a patient's name. */
  search: string;
  onSearch: (text: string) => void;
}

export function BookingFilters({
  params: { status = '', hospitalId = '', from, to },
  onChange,
  search,
  onSearch,
}: BookingFiltersProps) {
  const { isPhone } = useLayout();
  const hospitals = useHospitals().data ?? [];
  const choosesHospital = useProfile().user.role !== 'hospital' && hospitals.length > 0;
  const [unfolded, setUnfolded] = useState(false);
  const narrowed = !!(hospitalId || from || to);
  const searchBox = useRef<TextInput>(null);
  useShortcut('/', () => searchBox.current?.focus());

  const pickers = (
    <>
      {choosesHospital && (
        <View style={!isPhone && { width: 200 }}>
          <Select
            label="Hospital"
            value={hospitalId}
            options={[
              { value: '', label: 'Any hospital' },
              ...hospitals.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            onChange={(id) => onChange({ hospitalId: id || undefined })}
          />
        </View>
      )}
      <View style={!isPhone && { minWidth: 170 }}>
        <DateRangePicker
          optional
          value={{ from, to }}
          onChange={(range) => onChange(isDay(status) ? { ...range, status: undefined } : range)}
        />
      </View>
    </>
  );

  return (
    <Column gap="sm">
      <Row align={isPhone ? 'center' : 'flex-start'}>
        <SearchBox
          ref={searchBox}
          label="Search name, number or phone"
          value={search}
          onChange={onSearch}
          frameStyle={{ flex: 1 }}
        />
        {isPhone ? (
          <IconButton
            icon={SlidersHorizontal}
            label="Filters"
            kind={narrowed ? 'dark' : 'filled'}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        ) : (
          pickers
        )}
      </Row>
      {isPhone && unfolded && pickers}
      <Segments
        scroll
        label="Status"
        options={VIEWS}
        value={status}
        onChange={(view) =>
          onChange({ status: view || undefined, ...(isDay(view) && { from: undefined, to: undefined }) })
        }
      />
    </Column>
  );
}
