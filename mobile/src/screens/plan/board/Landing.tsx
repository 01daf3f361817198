import type { PlanOption } from '@ambufleet/core/api/plan';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../../../text/format';
import { formatKm } from '../../../text/travel';
import { corner, size, tones } from '../../../theme';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/Stack';
import type { AnyRun } from '../lanes';
import { BAR_TOP, type Scale } from './scale';

/** Where the dragged run would land, and what would be wrong with that. */
export function Landing({ run, option, scale }: { run: AnyRun; option: PlanOption; scale: Scale }) {
  const { explanations, type, emptyKm } = option;
  const isBigger = type !== run.vehicleType;
  const tone = explanations.length > 0 ? 'red' : isBigger ? 'amber' : 'green';
  const { left, width } = scale.span(run.start, run.end);
  const fit = dotted(
    isBigger ? 'Fits, but a bigger type' : 'Fits',
    emptyKm > 0 && `${formatKm(emptyKm)} empty`,
  );
  return (
    <Row gap="xs" style={[styles.landing, { left }]}>
      <View style={[styles.outline, { width, borderColor: tones[tone].solid }]} />
      <Badge tone={tone} label={dotted(...explanations) || fit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  landing: { position: 'absolute', top: BAR_TOP, zIndex: 2, pointerEvents: 'none' },
  outline: { height: size.target, borderWidth: 2, borderStyle: 'dashed', borderRadius: corner.small },
});
