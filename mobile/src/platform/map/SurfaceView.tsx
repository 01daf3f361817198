import type { Point } from '@ambufleet/core/geo';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Polygon, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { BitmapMarker, fromLatLng, toLatLng } from './phone/BitmapMarker';
import { useBitmaps } from './phone/useBitmaps';
import { TILE_SIZE } from './projection';
import { STROKE_ORDER, STROKE_STYLES } from './strokes';
import { CAMERA_MS, MAX_ZOOM, MIN_ZOOM, type SurfaceProps, type Vantage } from './surface';

const inExpoGoOnIos = Platform.OS === 'ios' && Constants.executionEnvironment === ExecutionEnvironment.StoreClient;

const QUIET_STYLE = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.attraction', stylers: [{ visibility: 'off' }] },
  { featureType: 'administrative.country', elementType: 'geometry', stylers: [{ visibility: 'off' }] },
];
const DASHES = [10, 8];

function withOpacity(hex: string, opacity: number): string {
  return hex + Math.round(opacity * 255).toString(16).padStart(2, '0');
}

/** Draws with Google Maps on Android and iOS. */
export function SurfaceView({ ref, ...props }: SurfaceProps): ReactNode {
  const { start, width, padding, areas, strokes, marks, onAreaPress } = props;
  const map = useRef<MapView>(null);
  const zoom = useRef(start.zoom);
  const { bitmapOf, darkroom } = useBitmaps(marks);

  useImperativeHandle(ref, () => ({
    moveTo: (to, animated) => {
      if (animated) map.current?.animateCamera(toCamera(to), { duration: CAMERA_MS });
      else map.current?.setCamera(toCamera(to));
    },
    zoomBy: (levels) => map.current?.animateCamera({ zoom: zoom.current + levels }, { duration: CAMERA_MS / 2 }),
  }));

  /** Google leaves the padding out of a region. */
  const degreesAtZoomZero = (360 * (width - padding.left - padding.right)) / TILE_SIZE;

  function report({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    zoom.current = Math.log2(degreesAtZoomZero / longitudeDelta);
    props.onViewportChange({
      zoom: zoom.current,
      bounds: {
        west: longitude - longitudeDelta / 2,
        east: longitude + longitudeDelta / 2,
        south: latitude - latitudeDelta / 2,
        north: latitude + latitudeDelta / 2,
      },
    });
  }

  const startDelta = degreesAtZoomZero / 2 ** start.zoom;
  const startRegion = { ...toLatLng(start), latitudeDelta: startDelta, longitudeDelta: startDelta };

  const polygons = useMemo(
    () =>
      areas.map(({ id, ring, fill, opacity, outline, outlineWidth = 1 }) => (
        <Polygon
          key={id}
          coordinates={ring.map(toLatLng)}
          fillColor={withOpacity(fill, opacity)}
          strokeColor={outline ?? 'transparent'}
          strokeWidth={outline ? outlineWidth : 0}
          tappable={onAreaPress !== undefined}
          onPress={() => onAreaPress?.(id)}
        />
      )),
    [areas, onAreaPress],
  );
  const polylines = useMemo(
    () =>
      strokes.map(({ id, kind, points }) => (
        <Polyline
          key={id}
          coordinates={points.map(toLatLng)}
          strokeColor={STROKE_STYLES[kind].color}
          strokeWidth={STROKE_STYLES[kind].width}
          lineDashPattern={STROKE_STYLES[kind].dashed ? DASHES : undefined}
          zIndex={1 + STROKE_ORDER.indexOf(kind)}
        />
      )),
    [strokes],
  );

  return (
    <>
      {darkroom}
      <MapView
        ref={map}
        accessibilityLabel={props.label}
        style={StyleSheet.absoluteFill}
        provider={inExpoGoOnIos ? undefined : PROVIDER_GOOGLE}
        customMapStyle={QUIET_STYLE}
        userInterfaceStyle="light"
        initialRegion={startRegion}
        mapPadding={padding}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => report(startRegion)}
        onRegionChangeComplete={report}
        onPanDrag={props.onPan}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') props.onPress?.(fromLatLng(nativeEvent.coordinate));
        }}
      >
        {polygons}
        {polylines}
        {marks.map((mark) => (
          <BitmapMarker
            key={mark.key}
            mark={mark}
            bitmapOf={bitmapOf}
            glideMs={props.glideMs}
            onPress={() => props.onMarkPress(mark)}
            onMove={(to: Point) => props.onMarkMove(mark, to)}
          />
        ))}
      </MapView>
    </>
  );
}

function toCamera(vantage: Vantage): { center: ReturnType<typeof toLatLng>; zoom: number } {
  return { center: toLatLng(vantage), zoom: vantage.zoom };
}
