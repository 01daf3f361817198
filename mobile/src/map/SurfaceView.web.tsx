import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { reloadIfReplaced } from '../platform/installedApp';
import { color } from '../theme';
import type { SurfaceProps } from './surface';
import type { MapViewport } from './types';
import { Credit } from './web/Credit';
import type { Engine } from './web/engine';
import { useBaseMap } from './web/useBaseMap';

export const CAN_DRAW = true;
export const FAILURE_CAUSE = 'It needs WebGL, and a connection the first time that it opens.';

const FILL_PARENT = { position: 'absolute', inset: 0, zIndex: 0 } as const;

// Screens are fetched in the background, so this has MapLibre ready before a map is asked for. A failure shows then.
import('./web/engine').catch(() => {});

/** Draws with MapLibre, which stays out of the first load. */
export function SurfaceView({ ref, ...props }: SurfaceProps): ReactNode {
  const { areas, strokes, marks, glideMs, padding } = props;
  const container = useRef<HTMLDivElement>(null);
  const [engine, setEngine] = useState<Engine | null>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const base = useBaseMap();

  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = {
      ...props,
      onViewportChange: (next) => {
        setViewport(next);
        props.onViewportChange(next);
      },
    };
  });

  const fail = useEffectEvent(() => props.onFailure());
  useEffect(() => {
    let started: Engine | undefined;
    let unmounted = false;
    import('./web/engine')
      .then(({ startEngine }) => {
        if (unmounted || !container.current) return;
        started = startEngine(container.current, () => latest.current, setEngine);
      })
      .catch((error: unknown) => {
        fail();
        return reloadIfReplaced(error);
      });
    return () => {
      unmounted = true;
      started?.stop();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    moveTo: (to, animated) => engine?.moveTo(to, animated),
    zoomBy: (levels) => engine?.zoomBy(levels),
  }));

  // The first viewport tells the parent that the camera can be moved, so it waits for the handle above.
  useEffect(() => engine?.reportViewport(), [engine]);
  useEffect(() => void (base && engine?.drawBase(base)), [engine, base]);
  useEffect(() => engine?.drawAreas(areas), [engine, areas]);
  useEffect(() => engine?.drawStrokes(strokes), [engine, strokes]);
  useEffect(() => engine?.drawMarks(marks, glideMs), [engine, marks, glideMs]);

  return (
    <>
      <div ref={container} style={FILL_PARENT} />
      {!engine && (
        <View style={styles.loading}>
          <ActivityIndicator color={color.muted} aria-label="Loading the map" />
        </View>
      )}
      {base && viewport && <Credit base={base} viewport={viewport} padding={padding} />}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
