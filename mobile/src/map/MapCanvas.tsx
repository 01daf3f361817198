import type { Point } from '@ambufleet/core/geo';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useProfile } from '../data/session/useProfile';
import { EmptyState } from '../ui/EmptyState';
import { GROUND } from './palette';
import { frame } from './projection';
import { arrowheads, layOutMarks, FAN_ZOOM, stopMark, type MarkLimits } from './scene';
import type { Mark, SurfaceHandle } from './surface';
import { CAN_DRAW, FAILURE_CAUSE, SurfaceView } from './SurfaceView';
import type { MapCamera, MapProps, MapViewport } from './types';

/** On a phone every mark is a native view, or two with a heading. */
export const MARK_LIMITS: MarkLimits =
  Platform.OS === 'web' ? { vehicles: 160, pins: 80 } : { vehicles: 60, pins: 30 };

const INDIA = { lat: 22.5, lon: 79, zoom: 4.5 };
const CITY_ZOOM = 12;
const STREET_ZOOM = 15;
/** Keeps marks at the edge of a fitted view whole. */
const FRAME_MARGIN = 44;
const NONE = [] as const;

/** The app's one map. It decides what is drawn where; the platform's surface only draws. */
export function MapCanvas({ ref, ...props }: MapProps): ReactNode {
  const { camera, areas = NONE, lines = NONE, stops = NONE, pins = NONE, selectedVehicleId } = props;
  // Clustering thousands gets a task of its own, after the screen that passed them in has been drawn.
  const vehicles = useDeferredValue(props.vehicles ?? NONE);
  const { top = 0, right = 0, bottom = 0, left = 0 } = props.padding ?? {};
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const { centre } = useProfile().organisation;
  const surface = useRef<SurfaceHandle>(null);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [failed, setFailed] = useState(!CAN_DRAW);

  useImperativeHandle(ref, () => ({ zoomBy: (levels) => surface.current?.zoomBy(levels) }), []);

  function bringIntoView(points: readonly Point[], maxZoom: MapCamera['maxZoom'], animated: boolean): void {
    if (!size || !viewport) return;
    const width = size.width - left - right - 2 * FRAME_MARGIN;
    const height = size.height - top - bottom - 2 * FRAME_MARGIN;
    const closest = maxZoom === 'current' ? viewport.zoom : (maxZoom ?? STREET_ZOOM);
    surface.current?.moveTo(frame(points, width, height, closest), animated);
  }

  const reportFailure = useEffectEvent(() => props.onFailure?.());
  useEffect(() => {
    if (failed) reportFailure();
  }, [failed]);

  const obeyedKey = useRef<string>(undefined);
  const cameraKey = viewport && camera?.points.length ? camera.key : undefined;
  const obeyCamera = useEffectEvent(() => {
    if (!camera || camera.key === obeyedKey.current) return;
    bringIntoView(
      camera.narrow?.(camera.points) ?? camera.points,
      camera.maxZoom,
      obeyedKey.current !== undefined,
    );
    obeyedKey.current = camera.key;
  });
  useEffect(() => {
    if (cameraKey !== undefined) obeyCamera();
  }, [cameraKey]);

  const draggable = props.onStopMove !== undefined;
  const stopMarks = useMemo(() => stops.map((stop) => stopMark(stop, draggable)), [stops, draggable]);
  const placed = useMemo(
    () =>
      viewport && layOutMarks({ vehicles, selectedVehicleId, pins, stops: stopMarks }, viewport, MARK_LIMITS),
    [vehicles, selectedVehicleId, pins, stopMarks, viewport],
  );
  const marks = useMemo(() => [...arrowheads(lines), ...(placed?.marks ?? NONE)], [lines, placed]);
  const tethers = placed?.tethers.length ? placed.tethers : null;
  const strokes = useMemo(() => (tethers ? [...lines, ...tethers] : lines), [lines, tethers]);

  function pressMark({ target }: Mark): void {
    if (target?.kind === 'cluster') {
      props.onPan?.();
      bringIntoView(target.members(), Math.max(FAN_ZOOM, viewport?.zoom ?? 0) + 1, true);
    } else if (target) {
      const handlers = { vehicle: props.onVehiclePress, pin: props.onPinPress, stop: props.onStopPress };
      handlers[target.kind]?.(target.id);
    }
  }

  return (
    <View
      style={[styles.canvas, props.style]}
      // A screen that is covered by another measures nothing, and keeps its map.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout)}
    >
      {failed ? (
        <View
          style={[
            styles.failure,
            { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          <EmptyState
            icon={MapPinOff}
            title="The map cannot be drawn here"
            message={`${FAILURE_CAUSE} Everything else still works.`}
          />
        </View>
      ) : (
        size && (
          <SurfaceView
            ref={surface}
            label={props.label}
            start={centre ? { ...centre, zoom: CITY_ZOOM } : INDIA}
            width={size.width}
            padding={padding}
            areas={areas}
            strokes={strokes}
            marks={marks}
            glideMs={props.glideMs ?? 0}
            onPress={props.onPress}
            onAreaPress={props.onAreaPress}
            onMarkPress={pressMark}
            onMarkMove={({ target }, to) => target?.kind === 'stop' && props.onStopMove?.(target.id, to)}
            onPan={props.onPan}
            onViewportChange={(next) => {
              setViewport(next);
              props.onViewportChange?.(next);
            }}
            onFailure={() => setFailed(true)}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: GROUND.land },
  failure: { flex: 1, justifyContent: 'center' },
});
