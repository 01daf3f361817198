import { estimateRoute } from './estimate';
import type { Maps } from './types';

export async function openMaps(_options: { dataDir: string }): Promise<Maps> {
  return {
    current: () => null,
    onChange: () => {},
    namedFeatures: async () => [],
    route: async (stops, citySpeedKmh) => estimateRoute(stops, citySpeedKmh, 'No map has been imported yet.'),
    matrix: async () => null,
    close: async () => {},
  };
}
