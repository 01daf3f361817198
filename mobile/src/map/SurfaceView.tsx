import type { Point } from '@ambufleet/core/geo';
import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Polygon, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { BitmapMarker, fromLatLng, toLatLng } from './phone/BitmapMarker';
import { hasGoogle } from './phone/provider';
import { useBitmaps } from './phone/useBitmaps';
import { TILE_SIZE } from './projection';
import { STROKE_ORDER, STROKE_STYLES } from './strokes';
import { CAMERA_MS, MAX_ZOOM, MIN_ZOOM, type SurfaceProps, type CameraPosition } from './surface';

/** Without a key iOS falls back to Apple's map, while Android would crash. */
export const CAN_DRAW = hasGoogle || Platform.OS === 'ios';
export const FAILURE_CAUSE = 'This app was built without a Google Maps key.';

const QUIET_STYLE = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.attraction', stylers: [{ visibility: 'off' }] },
  { featureType: 'administrative.country', elementType: 'geometry', stylers: [{ visibility: 'off' }] },
];
const DASHES = [10, 8];

function withOpacity(hex: string, opacity: number): string {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Draws with Google Maps on Android and iOS. */
export function SurfaceView({ ref, ...props }: SurfaceProps): ReactNode {
  const { start, width, padding, areas, strokes, marks, onAreaPress } = props;
  const map = useRef<MapView>(null);
  const rest = useRef(start);
  const { bitmapOf, offscreen } = useBitmaps(marks);

  useImperativeHandle(ref, () => ({
    moveTo: (to, animated) => map.current?.animateToRegion(regionAround(to), animated ? CAMERA_MS : 1),
    zoomBy: (levels) =>
      map.current?.animateToRegion(
        regionAround({ ...rest.current, zoom: rest.current.zoom + levels }),
        CAMERA_MS / 2,
      ),
  }));

  /** Google leaves the padding out of a region. */
  const degreesAtZoomZero = (360 * (width - padding.left - padding.right)) / TILE_SIZE;

  /** A region is fitted whole, so a flat one sets the zoom by its width alone. */
  function regionAround(position: CameraPosition, flatness = 10): Region {
    const longitudeDelta = degreesAtZoomZero / 2 ** position.zoom;
    return { ...toLatLng(position), longitudeDelta, latitudeDelta: longitudeDelta / flatness };
  }

  function report({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    rest.current = { lat: latitude, lon: longitude, zoom: Math.log2(degreesAtZoomZero / longitudeDelta) };
    props.onViewportChange({
      zoom: rest.current.zoom,
      bounds: {
        west: longitude - longitudeDelta / 2,
        east: longitude + longitudeDelta / 2,
        south: latitude - latitudeDelta / 2,
        north: latitude + latitudeDelta / 2,
      },
    });
  }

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
      {offscreen}
      <MapView
        ref={map}
        accessibilityLabel={props.label}
        style={StyleSheet.absoluteFill}
        provider={hasGoogle ? PROVIDER_GOOGLE : undefined}
        customMapStyle={QUIET_STYLE}
        userInterfaceStyle="light"
        initialRegion={regionAround(start)}
        mapPadding={padding}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        {...(Platform.OS === 'android' && { toolbarEnabled: false, moveOnMarkerPress: false })}
        onMapReady={() => report(regionAround(start, 0.5))}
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
