import type { FreeVehicles } from '@ambufleet/core/api/intake';
import { VEHICLE_TYPE_NAMES, VEHICLE_TYPES, type VehicleType } from '@ambufleet/core/api/vehicles';
import { formatRupees } from '@ambufleet/core/money';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Ambulance from 'lucide-react-native/icons/ambulance';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFreeVehicles } from '../../data/queries/intake';
import { formatRange } from '../../text/fare';
import { dotted } from '../../text/format';
import { formatKm } from '../../text/travel';
import { color, corner, gap } from '../../theme';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useShortcut } from '../../ui/useShortcut';
import type { BookingFormState } from './formSchema';
import type { Pricing } from './usePricing';
import { positionsOf } from './values';

const LOOKS = {
  BLS: { icon: Ambulance, purpose: 'Basic life support' },
  ALS: { icon: HeartPulse, purpose: 'Advanced life support' },
  PTS: { icon: Accessibility, purpose: 'Not an emergency' },
  mortuary: { icon: Snowflake, purpose: 'For the deceased' },
};

interface TileProps {
  type: VehicleType;
  chosen: boolean;
  pricing: Pricing;
  free?: FreeVehicles;
  onChoose: () => void;
}

function Tile({ type, chosen, pricing: { quote, fareFor, isUpdating }, free, onChoose }: TileProps) {
  const { icon: Icon, purpose } = LOOKS[type];
  const fare = fareFor(type);
  useShortcut(`alt+${VEHICLE_TYPES.indexOf(type) + 1}`, onChoose);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      activeColor={chosen ? color.brandWash : color.fill}
      style={[styles.tile, chosen && styles.chosen]}
      onPress={onChoose}
    >
      <Row gap="xs">
        <Icon size={18} color={chosen ? color.brandPressed : color.text} />
        <Text variant="strong" numberOfLines={1}>
          {VEHICLE_TYPE_NAMES[type]}
        </Text>
      </Row>
      {typeof fare === 'number' ? (
        <Text variant="cardTitle" tone={isUpdating ? 'muted' : 'plain'}>
          {formatRupees(fare)}
        </Text>
      ) : (
        <Text variant="caption" style={styles.purpose}>
          {fare ? formatRange(fare) : quote ? 'No fare' : purpose}
        </Text>
      )}
      {free && (
        <Text variant="caption" tone={free.count > 0 ? 'green' : 'amber'}>
          {free.count === 0
            ? 'None free now'
            : dotted(
                `${free.count} free`,
                free.nearest &&
                  `${formatKm(free.nearest.distanceKm)} away${free.nearest.assumed ? ' (assumed)' : ''}`,
              )}
        </Text>
      )}
    </Touchable>
  );
}

export function VehicleTiles({ form: { control }, pricing }: { form: BookingFormState; pricing: Pricing }) {
  const { field } = useController({ control, name: 'vehicleType' });
  const stops = useWatch({ control, name: 'stops' });
  const free = useFreeVehicles(positionsOf(stops.slice(0, -1))[0] ?? null);
  return (
    <Field label="Vehicle type">
      <Row wrap align="stretch" role="radiogroup" aria-label="Vehicle type">
        {VEHICLE_TYPES.map((type) => (
          <Tile
            key={type}
            type={type}
            chosen={type === field.value}
            pricing={pricing}
            free={free?.find((vehicles) => vehicles.type === type)}
            onChoose={() => {
              field.onChange(type);
              field.onBlur();
            }}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    borderColor: color.line,
    borderRadius: corner.card,
    borderWidth: 2,
  },
  chosen: { borderColor: color.brand, backgroundColor: color.brandWash },
  purpose: { lineHeight: 22 },
});
