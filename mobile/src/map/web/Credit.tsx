import { googleTilesApi } from '@ambufleet/core/api/googleTiles';
import { MAP_CREDIT } from '@ambufleet/core/api/maps';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRead } from '../../data/queries/hooks';
import { color, gap } from '../../theme';
import { Text } from '../../ui/Text';
import type { MapPadding, MapViewport } from '../types';
import type { BaseMap } from './useBaseMap';

interface Props {
  base: BaseMap;
  viewport: MapViewport;
  padding: Required<MapPadding>;
}

/** Rounded outwards to a tenth of a degree, so that a small pan asks Google nothing new. */
function coarse({ zoom, bounds }: MapViewport) {
  const up = (degrees: number, limit: number) => Math.min(limit, Math.ceil(degrees * 10) / 10);
  const { north, south, east, west } = bounds;
  return {
    zoom: Math.round(zoom),
    north: up(north, 89),
    south: -up(-south, 89),
    east: up(east, 179),
    west: -up(-west, 179),
  };
}

/** Routes come from OpenStreetMap whoever draws the ground, so it is always credited. */
export function Credit({ base, viewport, padding }: Props): ReactNode {
  const overGoogle = base.kind === 'google';
  const google = useRead(
    googleTilesApi.credit,
    { query: coarse(viewport) },
    { enabled: overGoogle, keepPrevious: true, staleTime: Infinity },
  );
  return (
    <Text style={[styles.credit, { right: padding.right, bottom: padding.bottom }]}>
      {overGoogle && <Text style={styles.google}>Google Maps </Text>}
      {overGoogle && google.data && `${google.data.copyright} · `}
      {MAP_CREDIT}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderTopLeftRadius: gap.xs,
    backgroundColor: 'rgba(255, 255, 255, 0.85)',
    color: color.muted,
    fontSize: 11,
    lineHeight: 17,
    pointerEvents: 'none',
  },
  google: { fontSize: 12, color: color.text },
});
