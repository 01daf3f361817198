import { hasToll } from '@ambufleet/core/api/routing';
import { formatRupees } from '@ambufleet/core/money';
import { StyleSheet } from 'react-native';
import { dotted } from '../../../text/format';
import { nameRoad } from '../../../text/road';
import { color, corner, gap, size } from '../../../theme';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import type { BookingFormState } from '../formSchema';
import type { Pricing } from '../usePricing';

export function RoadChoices({ form, pricing: { roads } }: { form: BookingFormState; pricing: Pricing }) {
  if (roads.length === 0) return null;
  return (
    <Row role="radiogroup" aria-label="Road" align="stretch">
      {roads.map((route) => (
        <Touchable
          key={nameRoad(route.road)}
          role="radio"
          aria-checked={route.isTaken}
          style={[styles.road, route.isTaken && styles.taken]}
          onPress={() => form.setValue('road', route.road ?? null)}
        >
          <Text variant="strong" numberOfLines={2}>
            {nameRoad(route.road)}
          </Text>
          <Text variant="caption">
            {dotted(
              `${route.routeKm} km`,
              route.fare > 0 && formatRupees(route.fare),
              hasToll(route) && 'toll',
            )}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  road: {
    flex: 1,
    minHeight: size.target,
    paddingVertical: gap.sm,
    paddingHorizontal: gap.md,
    borderColor: color.line,
    borderRadius: corner.card,
    borderWidth: 2,
  },
  taken: { borderColor: color.text },
});
