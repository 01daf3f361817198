import { View } from 'react-native';
import { STROKE_STYLES } from '../../map/strokes';
import type { MapLine } from '../../map/types';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const NAMES = {
  route: 'Planned',
  approach: 'Road ahead',
  trail: 'Travelled',
  gap: 'No GPS',
  offRoute: 'Off route',
};

export function LineKey({ kinds }: { kinds: readonly (keyof typeof NAMES & MapLine['kind'])[] }) {
  return (
    <Row wrap gap="md">
      {kinds.map((kind) => {
        const { color, width, dashed } = STROKE_STYLES[kind];
        return (
          <Row key={kind} gap="xs">
            {(dashed ? [6, 6] : [16]).map((length, dash) => (
              <View key={dash} style={{ width: length, height: width, backgroundColor: color }} />
            ))}
            <Text variant="caption">{NAMES[kind]}</Text>
          </Row>
        );
      })}
    </Row>
  );
}
