import { useCallback, useRef, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { DueRuns } from '../../components/plan/DueRuns';
import { QueryView } from '../../components/QueryView';
import { gap } from '../../theme';
import { SearchBox } from '../../ui/SearchBox';
import { Column } from '../../ui/Stack';
import { useShortcut } from '../../ui/useShortcut';
import { CountFilters } from './CountFilters';
import { entriesOf, FleetList, selectionOf, type Selection } from './FleetList';
import type { FleetFilter } from './fleetView';
import type { FleetScene } from './useFleetScene';
import type { ListPlace } from './useListPlace';

const NONE = [] as const;

interface OverviewProps {
  scene: FleetScene;
  filter: FleetFilter | undefined;
  search: string;
  placeRef: RefObject<ListPlace>;
  onFilter: (filter: FleetFilter | undefined) => void;
  onSearch: (text: string) => void;
  onSearchFocus: () => void;
  onSelect: (selection: Selection) => void;
}

/** Counts, search and the list. It needs no map. */
export function Overview({
  scene,
  filter,
  search,
  placeRef,
  onFilter,
  onSearch,
  onSearchFocus,
  onSelect,
}: OverviewProps) {
  const box = useRef<TextInput>(null);
  useShortcut('/', () => box.current?.focus());
  const waiting = filter === undefined || filter === 'waiting' ? scene.waiting : NONE;
  // Four digits may be a plate's, which is found with no server.
  const awaitsCallers =
    scene.called.isEnabled && !scene.called.data && scene.shown.length + waiting.length === 0;
  const showAll = useCallback(() => {
    onFilter(undefined);
    onSearch('');
  }, [onFilter, onSearch]);

  function openFirstMatch() {
    const first = entriesOf(scene.shown, waiting).find((entry) => typeof entry !== 'string');
    if (first) onSelect(selectionOf(first));
  }

  return (
    <QueryView quiet query={scene.fleet}>
      {({ backAt }) => (
        <>
          <Column style={styles.top}>
            <CountFilters counts={scene.counts} filter={filter} onChange={onFilter} />
            <SearchBox
              ref={box}
              label="Search plate, driver, booking or phone"
              value={search}
              onChange={onSearch}
              onFocus={onSearchFocus}
              onSubmitEditing={openFirstMatch}
            />
            <DueRuns />
          </Column>
          {awaitsCallers ? (
            <QueryView query={scene.called}>{() => null}</QueryView>
          ) : (
            <FleetList
              vehicles={scene.shown}
              waiting={waiting}
              backAt={backAt}
              now={scene.now}
              placeRef={placeRef}
              onShowAll={filter || search ? showAll : undefined}
              onSelect={onSelect}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: gap.lg, paddingBottom: gap.xs },
});
