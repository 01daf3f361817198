import type { Point } from '@ambufleet/core/geo';
import type { Feature } from 'geojson';
import { getVersion, Map as MapLibre, prewarm, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { authHeaders } from '../../data/session/session';
import {
  CAMERA_MS,
  MAX_ZOOM,
  MIN_ZOOM,
  type Mark,
  type Stroke,
  type SurfaceHandle,
  type SurfaceProps,
} from '../surface';
import type { MapArea } from '../types';
import { baseStyle } from './baseStyle';
import './marks.css';
import { MarkerLayer } from './MarkerLayer';
import { AREA_LAYER, overlayStyle } from './overlayStyle';
import { onSingleClick } from './singleClick';
import type { BaseMap } from './useBaseMap';

/** MapLibre's world is 512 points wide at zoom 0; ours is 256. */
const ZOOM_SHIFT = 1;

setWorkerUrl(`${__DEV__ ? '' : process.env.EXPO_BASE_URL}/maplibre-gl-worker.mjs?v=${getVersion()}`);
// Started now and kept, since after an upgrade the server would hand this code another version's worker.
prewarm();

export interface Engine extends SurfaceHandle {
  drawBase: (base: BaseMap) => void;
  drawAreas: (areas: readonly MapArea[]) => void;
  drawStrokes: (strokes: readonly Stroke[]) => void;
  drawMarks: (marks: readonly Mark[], glideMs: number) => void;
  reportViewport: () => void;
  stop: () => void;
}

function toPosition({ lat, lon }: Point): [number, number] {
  return [lon, lat];
}

/** Throws where there is no WebGL. */
export function startEngine(
  container: HTMLElement,
  props: () => Omit<SurfaceProps, 'ref'>,
  onReady: (engine: Engine) => void,
): Engine {
  const { start, label } = props();
  const map = new MapLibre({
    container,
    style: overlayStyle(),
    center: toPosition(start),
    zoom: start.zoom - ZOOM_SHIFT,
    minZoom: MIN_ZOOM - ZOOM_SHIFT,
    maxZoom: MAX_ZOOM - ZOOM_SHIFT,
    attributionControl: false,
    renderWorldCopies: false,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    locale: { 'Map.Title': label },
    transformRequest: (url) => ({ url, headers: authHeaders() }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  const markers = new MarkerLayer(map, props);
  let baseLayerIds: string[] = [];

  function setFeatures(source: string, features: Feature[]): void {
    void map.getSource<GeoJSONSource>(source)?.setData({ type: 'FeatureCollection', features });
  }

  const engine: Engine = {
    moveTo({ zoom, ...centre }, animated) {
      const { top, right, bottom, left } = props().padding;
      map.easeTo({
        center: toPosition(centre),
        zoom: zoom - ZOOM_SHIFT,
        offset: [(left - right) / 2, (top - bottom) / 2],
        duration: animated ? CAMERA_MS : 0,
      });
    },
    zoomBy: (levels) => map.zoomTo(map.getZoom() + levels, { duration: CAMERA_MS / 2 }),
    drawBase(base) {
      const { source, ground, names } = baseStyle(base);
      for (const id of baseLayerIds) map.removeLayer(id);
      if (map.getSource('base')) map.removeSource('base');
      map.addSource('base', source);
      for (const layer of ground) map.addLayer(layer, AREA_LAYER);
      for (const layer of names) map.addLayer(layer);
      baseLayerIds = [...ground, ...names].map(({ id }) => id);
    },
    drawAreas: (areas) =>
      setFeatures(
        'areas',
        areas.map(({ ring, ...properties }) => ({
          type: 'Feature',
          properties,
          geometry: { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)].map(toPosition)] },
        })),
      ),
    drawStrokes: (strokes) =>
      setFeatures(
        'strokes',
        strokes.map(({ kind, points }) => ({
          type: 'Feature',
          properties: { kind },
          geometry: { type: 'LineString', coordinates: points.map(toPosition) },
        })),
      ),
    drawMarks: (marks, glideMs) => markers.draw(marks, glideMs),
    reportViewport() {
      const [[west, south], [east, north]] = map.getBounds().toArray();
      props().onViewportChange({ zoom: map.getZoom() + ZOOM_SHIFT, bounds: { west, south, east, north } });
    },
    stop: () => map.remove(),
  };

  map.once('style.load', () => {
    map.on('moveend', engine.reportViewport);
    onReady(engine);
  });
  map.on('dragstart', () => props().onPan?.());
  onSingleClick(map, ({ point, lngLat }) => {
    const { onAreaPress, onPress } = props();
    const [area] = onAreaPress ? map.queryRenderedFeatures(point, { layers: [AREA_LAYER] }) : [];
    if (area) onAreaPress?.(String(area.properties.id));
    else onPress?.({ lat: lngLat.lat, lon: lngLat.lng });
  });
  // A tile that cannot be fetched leaves plain ground. The screens say when the server is out of reach.
  map.on('error', (event) => {
    if (!('tile' in event)) console.error(event.error);
  });
  return engine;
}
