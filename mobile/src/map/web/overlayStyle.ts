import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { color } from '../../theme';
import { GROUND } from '../palette';
import { STROKE_STYLES } from '../strokes';

export const AREA_LAYER = 'area';

const EMPTY: SourceSpecification = { type: 'geojson', data: { type: 'FeatureCollection', features: [] } };

function strokeLayers(): LayerSpecification[] {
  return Object.entries(STROKE_STYLES).flatMap(([kind, { color: ink, width, dashed }]) => {
    const layer = (id: string, paint: object): LayerSpecification => ({
      id,
      type: 'line',
      source: 'strokes',
      filter: ['==', ['get', 'kind'], kind],
      layout: { 'line-join': 'round', 'line-cap': dashed ? 'butt' : 'round' },
      paint,
    });
    const line = layer(kind, {
      'line-color': ink,
      'line-width': width,
      ...(dashed && { 'line-dasharray': [2, 1.5] }),
    });
    const rim = layer(`${kind}-rim`, { 'line-color': color.surface, 'line-width': width + 3 });
    return kind === 'tether' ? [line] : [rim, line];
  });
}

/** With no `glyphs`, MapLibre letters the map in the device's own fonts. */
export function overlayStyle(): StyleSpecification {
  return {
    version: 8,
    sources: { areas: EMPTY, strokes: EMPTY },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': GROUND.land } },
      {
        id: AREA_LAYER,
        type: 'fill',
        source: 'areas',
        paint: { 'fill-color': ['get', 'fill'], 'fill-opacity': ['get', 'opacity'], 'fill-antialias': false },
      },
      {
        id: 'area-outline',
        type: 'line',
        source: 'areas',
        filter: ['has', 'outline'],
        layout: { 'line-join': 'round', 'line-sort-key': ['coalesce', ['get', 'outlineWidth'], 1] },
        paint: { 'line-color': ['get', 'outline'], 'line-width': ['coalesce', ['get', 'outlineWidth'], 1] },
      },
      ...strokeLayers(),
      {
        id: 'tether-spot',
        type: 'circle',
        source: 'strokes',
        filter: ['==', ['get', 'kind'], 'tether'],
        paint: { 'circle-radius': 3, 'circle-color': STROKE_STYLES.tether.color },
      },
    ],
  };
}
