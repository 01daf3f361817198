import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { SectionList } from 'react-native';
import { dotted } from '../../text/format';
import { gap } from '../../theme';
import { FAB_CLEARANCE } from '../../ui/Fab';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeOvernight, describeShifts, type AnyRun, type PlanViewProps } from './lanes';
import { RunCard } from './RunCard';

/** The plan at phone size: the tray, then each vehicle with its runs. */
export function VehicleList({ header, lanes, tray, proposed, onOpen }: PlanViewProps) {
  const waiting = {
    key: 'tray',
    title: `${proposed ? 'Left over' : 'To plan'} · ${tray.length}`,
    detail: proposed ? 'These would have no vehicle.' : 'Tap a run to pencil it in.',
    data: tray,
  };
  const busyFirst = [...lanes].sort((a, b) => Number(a.runs.length === 0) - Number(b.runs.length === 0));
  const vehicles = busyFirst.map((lane) => ({
    key: lane.id,
    title: dotted(lane.regNumber, VEHICLE_TYPE_NAMES[lane.type]),
    detail: dotted(
      lane.maintenance && 'In maintenance',
      describeOvernight(lane) || (lane.runs.length === 0 && 'No runs'),
      describeShifts(lane),
    ),
    data: lane.runs,
  }));
  return (
    <SectionList<AnyRun, typeof waiting>
      tabIndex={0}
      sections={tray.length > 0 ? [waiting, ...vehicles] : vehicles}
      keyExtractor={({ bookingId }) => bookingId}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: FAB_CLEARANCE }}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <Column gap="none" style={{ paddingTop: gap.lg, paddingBottom: gap.sm }}>
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {section.title}
          </Text>
          <Text variant="caption">{section.detail}</Text>
        </Column>
      )}
      renderItem={({ item }) => (
        <RunCard run={item} isProposed={!!item.vehicleId && proposed?.has(item.bookingId)} onOpen={onOpen} />
      )}
    />
  );
}
