import { StatusBar } from 'expo-status-bar';
import { useCallback, useContext, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { POLL } from '../../data/queries/hooks';
import { MapCanvas } from '../../map/MapCanvas';
import { GROUND } from '../../map/palette';
import type { MapCamera, MapHandle, MapViewport } from '../../map/types';
import { useParams } from '../../navigation/go';
import { PageContext } from '../../navigation/pageContext';
import { gap, size } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { BookingDetails } from './BookingDetails';
import { useDemandLayer } from './demand/useDemandLayer';
import type { Selection } from './FleetList';
import { readFilter, type FleetFilter } from './fleetView';
import { withoutOutliers } from './framing';
import { MapOverlay } from './MapOverlay';
import { Overview } from './Overview';
import { DetailPage, PANEL_REACH, SidePanel } from './Panel';
import { PhoneSheet } from './PhoneSheet';
import { CLIPPED, SHEET_STOP, sheetHeights } from './sheetStops';
import { useCameraTarget, type CameraTarget } from './useCameraTarget';
import { useFleetScene, type FleetScene } from './useFleetScene';
import type { ListPlace } from './useListPlace';
import { VehicleDetails } from './VehicleDetails';

const NO_SELECTION = { vehicleId: undefined, bookingId: undefined };

function cameraFor(target: CameraTarget, key: string, scene: FleetScene): MapCamera | undefined {
  const { marker } = scene;
  if (target === 'follow')
    return marker && { key: `${key}:${marker.lat},${marker.lon}`, points: [marker], maxZoom: 'current' };
  if (target === 'selection') return { key, points: scene.selectionPoints() };
  if (target !== 'fleet' && target !== 'everything') return undefined;
  const points = scene.loaded ? [...scene.vehicles, ...scene.pins] : [];
  return { key, points, narrow: target === 'fleet' ? withoutOutliers : undefined, maxZoom: 14 };
}

/** The menu's Demand page is the same map, opened with that layer on. */
export function DemandMapScreen() {
  return <LiveMapScreen usualLayer="demand" />;
}

export function LiveMapScreen({ usualLayer = 'fleet' }: { usualLayer?: 'fleet' | 'demand' }) {
  const [{ vehicleId, layer = usualLayer, show, ...params }, setParams] = useParams('LiveMap');
  const bookingId = vehicleId ? undefined : params.bookingId;
  const selectedId = vehicleId ?? bookingId;
  const filter = readFilter(show);
  const demandShown = layer === 'demand';
  const { isPhone } = useLayout();
  const { focused } = useContext(PageContext);
  const insets = useSafeAreaInsets();
  const map = useRef<MapHandle>(null);

  const [search, setSearch] = useState('');
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [mapFailed, setMapFailed] = useState(false);
  const [tappedId, setTappedId] = useState<string>();
  const listPlace = useRef<ListPlace>(null);
  const page = selectedId ?? (demandShown ? 'demand' : 'overview');
  // A search or a filter narrows the map only while its control is there to say so.
  const narrowing = page === 'overview' ? { filter, search } : { filter: undefined, search: '' };
  const scene = useFleetScene({ ...narrowing, vehicleId, bookingId });
  const demand = useDemandLayer({ active: demandShown, viewport, fleet: scene.fleet.data?.vehicles ?? [] });
  const overlay = demandShown ? demand.map : undefined;

  const [height, setHeight] = useState(0);
  const heights = useMemo(() => sheetHeights(height, insets.top), [height, insets.top]);
  const restingStop = mapFailed
    ? SHEET_STOP.full
    : page === 'overview' && !search
      ? SHEET_STOP.peek
      : SHEET_STOP.half;
  const [sheet, setSheet] = useState<{ page: string; stop: number | null }>({ page, stop: null });
  if (sheet.page !== page) setSheet({ page, stop: null });
  const [listStop, setListStop] = useState<number | null>(null);
  const stop = (page === 'overview' ? listStop : sheet.stop) ?? restingStop;
  const moveSheet = (to: number) =>
    page === 'overview' ? setListStop(to) : setSheet((before) => ({ ...before, stop: to }));
  const clear = {
    top: insets.top,
    left: isPhone ? 0 : PANEL_REACH,
    bottom: isPhone ? heights[stop === SHEET_STOP.peek ? SHEET_STOP.peek : SHEET_STOP.half] : 0,
  };

  // On a phone the rising sheet may cover what was tapped.
  const { target, key, aimAt } = useCameraTarget({
    selectedId,
    inView: !isPhone && tappedId === selectedId,
    demandKey: overlay?.camera?.key,
  });
  const camera = target === 'demand' ? overlay?.camera : cameraFor(target, key, scene);
  const lines = useMemo(
    () => [...scene.drawing.lines, ...(overlay?.lines ?? [])],
    [scene.drawing.lines, overlay?.lines],
  );
  const pins = useMemo(() => [...scene.pins, ...(overlay?.pins ?? [])], [scene.pins, overlay?.pins]);

  const select = useCallback(
    (selection: Selection | null, onMap?: string) => {
      Keyboard.dismiss();
      setTappedId(onMap);
      setParams({ ...NO_SELECTION, ...selection });
    },
    [setParams],
  );
  const setFilter = useCallback((to: FleetFilter | undefined) => setParams({ show: to }), [setParams]);
  const close = () => select(null);
  const toggleDemand = () => setParams({ ...NO_SELECTION, layer: demandShown ? 'fleet' : 'demand' });

  function pressGround() {
    setListStop(null);
    close();
  }

  function pressPin(id: string) {
    if (scene.pins.some((pin) => pin.id === id)) return select({ bookingId: id }, id);
    close();
    overlay?.onPinPress?.(id);
  }

  function pressArea(id: string) {
    close();
    overlay?.onAreaPress?.(id);
  }

  const content = vehicleId ? (
    <VehicleDetails
      key={vehicleId}
      vehicle={scene.selected}
      card={scene.card}
      backAt={scene.fleet.data?.backAt[vehicleId]}
      following={target === 'follow'}
      onFollow={scene.marker && !mapFailed ? (on) => aimAt(on ? 'follow' : 'nothing') : undefined}
      onClose={close}
    />
  ) : bookingId ? (
    <BookingDetails
      key={bookingId}
      query={scene.booking}
      now={scene.now}
      onVehicle={(id) => select({ vehicleId: id })}
      onReopen={() => select({ bookingId })}
      onClose={close}
    />
  ) : demandShown ? (
    <DetailPage key={demand.page} title="Demand" closeLabel="Close demand" onClose={toggleDemand}>
      {demand.panel}
    </DetailPage>
  ) : (
    <Overview
      scene={scene}
      filter={filter}
      search={search}
      placeRef={listPlace}
      onFilter={setFilter}
      onSearch={setSearch}
      onSearchFocus={() => moveSheet(SHEET_STOP.full)}
      onSelect={select}
    />
  );

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {focused && <StatusBar style="dark" />}
      {/* Starting the map holds up every frame for a while, so the list is drawn first. */}
      {scene.fleet.isFetched && (
        <MapCanvas
          ref={map}
          label="Live map of the fleet"
          camera={camera}
          padding={{ ...clear, top: clear.top + size.target + gap.md }}
          vehicles={scene.vehicles}
          selectedVehicleId={vehicleId}
          glideMs={POLL}
          stops={scene.drawing.stops}
          areas={overlay?.areas}
          lines={lines}
          pins={pins}
          onVehiclePress={(id) => select({ vehicleId: id }, id)}
          onPinPress={pressPin}
          onAreaPress={overlay && pressArea}
          onPress={pressGround}
          onPan={() => target !== 'nothing' && aimAt('nothing')}
          onViewportChange={setViewport}
          onFailure={() => setMapFailed(true)}
        />
      )}
      <MapOverlay
        scene={scene}
        clear={clear}
        legend={demandShown && demand.legend}
        demandShown={demandShown}
        onToggleDemand={toggleDemand}
        view={
          mapFailed
            ? undefined
            : { zoomBy: (levels) => map.current?.zoomBy(levels), showAll: () => aimAt('everything') }
        }
      />
      {isPhone ? (
        height > 0 && (
          <PhoneSheet heights={heights} stop={stop} onStop={moveSheet}>
            {content}
          </PhoneSheet>
        )
      ) : (
        <SidePanel>{content}</SidePanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A double-click on a row would otherwise select all of the card that it opens.
  screen: { flex: 1, backgroundColor: GROUND.land, userSelect: 'none', ...CLIPPED },
});
