import { VEHICLE_TYPE_NAMES, VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { StyleSheet } from 'react-native';
import { TYPE_CODES } from '../../map/icons';
import { color, corner, gap, size, tones, type Tone } from '../../theme';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { FleetCounts, FleetFilter } from './fleetView';

interface Tile {
  filter: FleetFilter;
  label: string;
  /** Read out in place of an abbreviated label. */
  name?: string;
  tone: Tone;
  wide?: boolean;
}

const ROWS: Tile[][] = [
  [
    { filter: 'free', label: 'Free', tone: 'green' },
    ...VEHICLE_TYPES.map((type): Tile => ({
      filter: `free-${type}`,
      label: type === 'mortuary' ? VEHICLE_TYPE_NAMES[type] : `${TYPE_CODES[type]} free`,
      name: `${VEHICLE_TYPE_NAMES[type]} free`,
      tone: 'green',
    })),
  ],
  [
    { filter: 'waiting', label: 'Waiting', tone: 'amber' },
    { filter: 'on_trip', label: 'On trip', tone: 'blue' },
    { filter: 'alerts', label: 'Alerts', name: 'With alerts', tone: 'red' },
    { filter: 'stale', label: 'Stale', tone: 'grey' },
    { filter: 'offline', label: 'Offline', tone: 'grey' },
    { filter: 'maintenance', label: 'Maintenance', tone: 'grey', wide: true },
  ],
];

interface CountFiltersProps {
  counts: FleetCounts;
  filter: FleetFilter | undefined;
  onChange: (filter: FleetFilter | undefined) => void;
}

export function CountFilters({ counts, filter, onChange }: CountFiltersProps) {
  return (
    <Column gap="xs" role="group" aria-label="Show only">
      {ROWS.map((tiles, row) => (
        <Row key={row} gap="xs">
          {tiles.map((tile) => {
            const count = counts[tile.filter];
            const chosen = tile.filter === filter;
            const ground = chosen ? color.text : count > 0 ? tones[tile.tone].wash : color.fill;
            const ink = chosen ? 'onDark' : count > 0 ? tile.tone : 'muted';
            return (
              <Touchable
                key={tile.filter}
                role="checkbox"
                aria-checked={chosen}
                aria-label={`${count} ${tile.name ?? tile.label}`}
                activeColor={chosen ? color.nightRaised : color.line}
                style={[styles.tile, { backgroundColor: ground, flex: tile.wide ? 1.6 : 1 }]}
                onPress={() => onChange(chosen ? undefined : tile.filter)}
              >
                <Text tone={ink} style={styles.count}>
                  {count}
                </Text>
                <Text tone={ink} numberOfLines={1} style={styles.label}>
                  {tile.label}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.control,
    paddingVertical: gap.xs,
    borderRadius: corner.small,
  },
  count: { fontSize: 17, lineHeight: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
});
