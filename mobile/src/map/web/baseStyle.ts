import type { RoadClass } from '@ambufleet/core/api/maps';
import { BASE_MAP, GOOGLE_TILES } from '@ambufleet/core/baseMap';
import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
  SourceSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { GROUND } from '../palette';
import type { BaseMap } from './useBaseMap';

interface BaseStyle {
  source: SourceSpecification;
  /** Drawn under areas and lines. */
  ground: LayerSpecification[];
  /** Drawn over them. */
  names: LayerSpecification[];
}

/** MapLibre takes the weight from the first name, and the face from the first that the device has. */
const FACES = ['Segoe UI', 'Roboto', 'Helvetica', 'Arial'];
const REGULAR = ['Map Regular', ...FACES];
const BOLD = ['Map SemiBold', ...FACES];

/** Widths in points at zooms 8, 11, 14 and 18, least important road first. */
const ROAD_WIDTHS: Record<RoadClass, [number, number, number, number]> = {
  service: [0, 0, 1, 8],
  minor: [0, 0.1, 2.4, 18],
  tertiary: [0, 1, 4.5, 24],
  secondary: [0.4, 1.6, 5.5, 28],
  primary: [0.7, 2.2, 6.5, 32],
  trunk: [1, 2.6, 7, 34],
  motorway: [1.2, 3, 7.5, 36],
};
const ROAD_ZOOMS = [8, 11, 14, 18];
const CLASS: Expression = ['get', 'class'];
const RANK: Expression = ['get', 'rank'];

function isOneOf(...classes: string[]): Expression {
  return ['in', CLASS, ['literal', classes]];
}

function roadWidth(edge: number): Expression {
  const stops = ROAD_ZOOMS.flatMap((zoom, step) => [
    zoom,
    [
      'match',
      CLASS,
      ...Object.entries(ROAD_WIDTHS).flatMap(([name, widths]) => [
        name,
        (widths[step] ?? 0) + edge * Math.min(1, widths[step] ?? 0),
      ]),
      0,
    ],
  ]);
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops] as Expression;
}

function roads(id: string, edge: number, street: string, highway: string): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'base',
    'source-layer': 'road',
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': ['index-of', CLASS, ['literal', Object.keys(ROAD_WIDTHS)]],
    },
    paint: {
      'line-color': ['case', isOneOf('motorway', 'trunk'), highway, street],
      'line-width': roadWidth(edge),
    },
  };
}

type NameOptions = Pick<SymbolLayerSpecification, 'filter' | 'minzoom' | 'maxzoom' | 'layout'>;

function names(
  id: string,
  sourceLayer: string,
  ink: string,
  { layout, ...when }: NameOptions,
): LayerSpecification {
  return {
    id,
    type: 'symbol',
    source: 'base',
    'source-layer': sourceLayer,
    ...when,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': REGULAR,
      'text-size': 11,
      'text-max-width': 8,
      ...layout,
    },
    paint: { 'text-color': ink, 'text-halo-color': 'rgba(255, 255, 255, 0.9)', 'text-halo-width': 1.4 },
  };
}

const GROUND_LAYERS: LayerSpecification[] = [
  {
    id: 'land',
    type: 'fill',
    source: 'base',
    'source-layer': 'land',
    layout: { 'fill-sort-key': ['match', CLASS, 'built', 0, 1] },
    paint: {
      'fill-color': [
        'match',
        CLASS,
        'park',
        GROUND.park,
        'wood',
        GROUND.wood,
        'campus',
        GROUND.campus,
        'hospital',
        GROUND.hospital,
        'airport',
        GROUND.airport,
        GROUND.built,
      ],
    },
  },
  {
    id: 'waterway',
    type: 'line',
    source: 'base',
    'source-layer': 'waterway',
    paint: {
      'line-color': GROUND.water,
      'line-width': ['interpolate', ['linear'], ['zoom'], 9, 0.8, 16, ['match', CLASS, 'river', 7, 2]],
    },
  },
  {
    id: 'water',
    type: 'fill',
    source: 'base',
    'source-layer': 'water',
    paint: { 'fill-color': GROUND.water },
  },
  roads('road-edge', 1.4, GROUND.streetEdge, GROUND.highwayEdge),
  roads('road', 0, GROUND.street, GROUND.highway),
  {
    id: 'rail',
    type: 'line',
    source: 'base',
    'source-layer': 'rail',
    paint: { 'line-color': GROUND.rail, 'line-width': 1.1, 'line-dasharray': [5, 2] },
  },
];

const TOWN_LETTERING: NameOptions['layout'] = {
  'text-font': BOLD,
  'text-size': [
    'interpolate',
    ['linear'],
    ['zoom'],
    4,
    ['match', RANK, 1, 12, 10.5],
    11,
    ['match', RANK, 1, 19, 2, 16, 13],
  ],
  'symbol-sort-key': RANK,
  'text-padding': 10,
};

/** Later layers win when names collide. */
const NAME_LAYERS: LayerSpecification[] = [
  names('one-way', 'road', GROUND.rail, {
    minzoom: 15,
    filter: ['==', ['get', 'oneway'], true],
    layout: {
      'text-field': '→',
      'symbol-placement': 'line',
      'text-keep-upright': false,
      'symbol-spacing': 160,
    },
  }),
  names('street-name', 'road', GROUND.roadName, {
    minzoom: 14.5,
    filter: isOneOf('minor', 'service'),
    layout: { 'symbol-placement': 'line' },
  }),
  names('road-name', 'road', GROUND.roadName, {
    minzoom: 12,
    filter: ['!', isOneOf('minor', 'service')],
    layout: { 'symbol-placement': 'line', 'symbol-spacing': 400 },
  }),
  names('water-name', 'water', GROUND.waterName, { minzoom: 12 }),
  names('hospital-name', 'hospital', GROUND.hospitalName, {
    minzoom: 12,
    filter: ['>=', ['zoom'], ['match', RANK, 1, 12, 14]],
    layout: {
      'text-field': [
        'format',
        '+\n',
        { 'font-scale': 1.6, 'text-font': ['literal', BOLD] },
        ['get', 'name'],
        {},
      ],
      'text-anchor': 'top',
      'text-offset': [0, -0.9],
      'text-line-height': 1.1,
      'text-padding': 8,
      'symbol-sort-key': RANK,
    },
  }),
  names('locality-name', 'place', GROUND.locality, {
    filter: ['!', isOneOf('city', 'town')],
    layout: {
      'text-font': BOLD,
      'text-size': ['interpolate', ['linear'], ['zoom'], 10, 10.5, 15, ['match', CLASS, 'suburb', 14, 12]],
      'text-padding': 14,
      'symbol-sort-key': RANK,
    },
  }),
  names('town-name', 'town', GROUND.town, { layout: TOWN_LETTERING }),
  names('city-name', 'place', GROUND.town, {
    maxzoom: 13,
    filter: isOneOf('city', 'town'),
    layout: TOWN_LETTERING,
  }),
];

export function baseStyle({ kind, serverUrl, version }: BaseMap): BaseStyle {
  if (kind === 'google') {
    return {
      source: {
        type: 'raster',
        tiles: [serverUrl + GOOGLE_TILES.path],
        tileSize: 256,
        maxzoom: GOOGLE_TILES.maxZoom,
      },
      ground: [{ id: 'google', type: 'raster', source: 'base' }],
      names: [],
    };
  }
  const tiles = [`${serverUrl}${BASE_MAP.path}?v=${version}`];
  return {
    source: { type: 'vector', tiles, minzoom: BASE_MAP.minZoom, maxzoom: BASE_MAP.maxZoom },
    ground: GROUND_LAYERS,
    names: NAME_LAYERS,
  };
}
