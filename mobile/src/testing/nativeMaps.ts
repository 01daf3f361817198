// react-native-maps, as Google Maps draws it on each platform.
import path from 'node:path';
import { Platform } from 'react-native';
import { fromCodegenSpec, fromViewManager, strictView } from './nativeSpecs';

const library = path.dirname(require.resolve('react-native-maps/package.json'));
const spec = (name) => fromCodegenSpec(path.join(library, 'src/specs', `NativeComponent${name}.ts`));
const onAndroid = Platform.OS === 'android';

export const animateToRegion = jest.fn();
export const animateMarkerToCoordinate = jest.fn();
export const PROVIDER_GOOGLE = 'google';

export default strictView('map', ['provider', ...spec(onAndroid ? 'MapView' : 'GoogleMapView')], {
  renamed: { customMapStyle: 'customMapStyleString', minZoomLevel: 'minZoom', maxZoomLevel: 'maxZoom' },
  methods: { animateToRegion },
});

export const Marker = strictView('marker', spec(onAndroid ? 'Marker' : 'GoogleMarker'), {
  renamed: { stopPropagation: 'onPress' },
  methods: { animateMarkerToCoordinate },
});

export const Polygon = strictView('polygon', spec('GooglePolygon'));

export const Polyline = strictView(
  'line',
  onAndroid
    ? spec('Polyline')
    : fromViewManager(path.join(library, 'ios/AirGoogleMaps/AIRGoogleMapPolylineManager.m')),
);
