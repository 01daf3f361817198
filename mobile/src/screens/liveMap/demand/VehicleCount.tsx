import { MAX_POSTS } from '@ambufleet/core/api/parking';
import type { VehicleType } from '@ambufleet/core/api/vehicles';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { countOf } from '../../../text/format';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { ViewInput } from './layer';

/** What a new operator with no vehicles yet is shown. */
const SMALL_FLEET = 5;

/** The vehicles of a type, or else every ambulance. */
export function fleetOf(fleet: ViewInput['fleet'], vehicleType?: VehicleType): ViewInput['fleet'] {
  return fleet.filter(({ type }) => (vehicleType ? type === vehicleType : type !== 'mortuary'));
}

/** As the user set it, or else the size of the fleet. */
export function vehicleCountOf({ fleet, settings }: Pick<ViewInput, 'fleet' | 'settings'>): number {
  return (
    settings.vehicleCount ?? Math.min(MAX_POSTS, fleetOf(fleet, settings.vehicleType).length || SMALL_FLEET)
  );
}

interface VehicleCountProps {
  count: number;
  /** Follows "5 vehicles". */
  purpose: string;
  onChange: (count: number) => void;
}

export function VehicleCount({ count, purpose, onChange }: VehicleCountProps) {
  return (
    <Row justify="space-between">
      <Text variant="cardTitle">
        {countOf(count, 'vehicle')} {purpose}
      </Text>
      <Row>
        <IconButton
          icon={Minus}
          label="One vehicle fewer"
          disabled={count <= 1}
          onPress={() => onChange(count - 1)}
        />
        <IconButton
          icon={Plus}
          label="One vehicle more"
          disabled={count >= MAX_POSTS}
          onPress={() => onChange(count + 1)}
        />
      </Row>
    </Row>
  );
}
