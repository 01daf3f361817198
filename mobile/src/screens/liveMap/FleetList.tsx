import type { WaitingBooking } from '@ambufleet/core/api/fleet';
import { vehiclesApi, type FleetVehicle } from '@ambufleet/core/api/vehicles';
import { FlashList } from '@shopify/flash-list';
import Ambulance from 'lucide-react-native/icons/ambulance';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useContext, useMemo, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { useMay } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { gap } from '../../theme';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { useDebounced } from '../../ui/useDebounced';
import { exceptionsFirst, needsAttention } from './fleetView';
import { PanelScroller } from './Panel';
import { VehicleRow, WaitingRow } from './rows';
import { useListPlace, type ListPlace } from './useListPlace';

export type Selection = { vehicleId: string } | { bookingId: string };

/** A string is a heading. */
type Entry = string | FleetVehicle | WaitingBooking;

function section(title: string, entries: readonly Entry[]): readonly Entry[] {
  return entries.length === 0 ? entries : [`${title} · ${entries.length}`, ...entries];
}

function isEmergency(entry: FleetVehicle | WaitingBooking): boolean {
  return ('regNumber' in entry ? entry.bookingPriority : entry.priority) === 'emergency';
}

export function entriesOf(vehicles: readonly FleetVehicle[], waiting: readonly WaitingBooking[]): Entry[] {
  const ordered = exceptionsFirst(vehicles.filter((vehicle) => !isEmergency(vehicle)));
  const troubled = ordered.findLastIndex(needsAttention) + 1;
  return [
    ...section('Emergencies', [...waiting, ...vehicles].filter(isEmergency)),
    ...section('Needs attention', ordered.slice(0, troubled)),
    ...section(
      'Waiting for a vehicle',
      waiting.filter((booking) => !isEmergency(booking)),
    ),
    ...section('Vehicles', ordered.slice(troubled)),
  ];
}

export function selectionOf(entry: FleetVehicle | WaitingBooking): Selection {
  return 'regNumber' in entry ? { vehicleId: entry.id } : { bookingId: entry.id };
}

const keyOf = (entry: Entry) => (typeof entry === 'string' ? entry : entry.id);
const kindOf = (entry: Entry) =>
  typeof entry === 'string' ? 'heading' : 'regNumber' in entry ? 'vehicle' : 'booking';
/** A new exception at the top must come into view. */
const FROM_THE_TOP = { disabled: true };

interface FleetListProps {
  vehicles: readonly FleetVehicle[];
  waiting: readonly WaitingBooking[];
  backAt: Record<string, string>;
  now: number;
  /** Outlives the list, which a card replaces. */
  placeRef: RefObject<ListPlace>;
  /** Given while a filter or a search is on. */
  onShowAll: (() => void) | undefined;
  onSelect: (selection: Selection) => void;
}

export function FleetList({ vehicles, ...props }: FleetListProps) {
  // A refresh reaches the list after the map, in a task of its own. Not with useDeferredValue: FlashList changes its own
  // state while rendering, so an interrupted render leaves it with rows that the data does not have.
  const listed = useDebounced(vehicles, 0);
  return <Rows {...props} vehicles={listed} />;
}

const Rows = memo(function Rows({
  vehicles,
  waiting,
  backAt,
  now,
  placeRef,
  onShowAll,
  onSelect,
}: FleetListProps) {
  const entries = useMemo(() => entriesOf(vehicles, waiting), [vehicles, waiting]);
  const keepingPlace = useListPlace(placeRef, entries, keyOf);
  const Scroller = useContext(PanelScroller);
  const mayAdd = useMay()(vehiclesApi.create);

  if (entries.length === 0) {
    return onShowAll ? (
      <EmptyState
        icon={SearchX}
        title="Nothing matches"
        message="A caller is found by their whole phone number."
        action={{ label: 'Show everything', kind: 'secondary', onPress: onShowAll }}
      />
    ) : (
      <EmptyState
        icon={Ambulance}
        title="No vehicles yet"
        message={
          mayAdd
            ? 'Add a vehicle with its GPS device, and it appears here.'
            : 'They appear here once your admin adds them.'
        }
        action={mayAdd ? { label: 'Add a vehicle', onPress: () => go('Vehicles') } : undefined}
      />
    );
  }
  return (
    <FlashList
      {...keepingPlace}
      data={entries}
      extraData={now}
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={Scroller}
      renderItem={({ item }: { item: Entry | undefined }) => {
        // FlashList can ask for a row just after the data has lost it.
        if (item === undefined) return null;
        if (typeof item === 'string') {
          return (
            <Text variant="eyebrow" style={styles.heading}>
              {item}
            </Text>
          );
        }
        const onPress = () => onSelect(selectionOf(item));
        return 'regNumber' in item ? (
          <VehicleRow vehicle={item} backAt={backAt[item.id]} now={now} onPress={onPress} />
        ) : (
          <WaitingRow booking={item} now={now} onPress={onPress} />
        );
      }}
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: gap.lg, paddingTop: gap.md, paddingBottom: gap.xs },
});
