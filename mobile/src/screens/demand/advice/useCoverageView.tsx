import { demandApi, type Coverage } from '@ambufleet/core/api/demand';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { SECOND } from '@ambufleet/core/time';
import { useMemo } from 'react';
import { countOf } from '../../../format';
import { useRead } from '../../../queries/hooks';
import { tones } from '../../../theme';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/QueryView';
import { Quiet } from '../../../ui/Section';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { hexagon } from '../scale';
import { isEnough, TooFew, type DemandView, type ViewInput } from '../view';
import { BASIS_NOTES, percent } from '../wording';
import { MoveCard } from './MoveCard';

function CoverageReport({
  coverage,
  targetMinutes,
  freeVehicles,
  withoutPosition,
  moves,
  byType,
  basis,
}: Coverage) {
  return (
    <>
      <Column gap="none">
        <Text variant="figure">{`${percent(coverage)} covered`}</Text>
        <Text variant="caption">{`Of expected calls, within ${targetMinutes} min, by ${countOf(freeVehicles, 'free vehicle')}`}</Text>
      </Column>
      {withoutPosition > 0 && (
        <Notice
          tone="amber"
          message={`Not counted: ${countOf(withoutPosition, 'free vehicle')} with no position.`}
        />
      )}
      {moves.map((move) => (
        <MoveCard key={move.id} move={move} />
      ))}
      {moves.length === 0 && basis !== 'measuring' && (
        <Quiet
          message={
            freeVehicles === 0 ? 'No vehicle is free to move.' : 'No move would clearly improve coverage.'
          }
        />
      )}
      {byType.length > 0 && (
        <Card title="By vehicle type">
          {byType.map((each) => (
            <Fact
              key={each.vehicleType}
              label={`${VEHICLE_TYPE_NAMES[each.vehicleType]}, ${each.freeVehicles} free`}
            >
              {percent(each.coverage)}
            </Fact>
          ))}
        </Card>
      )}
      <Text variant="caption">{BASIS_NOTES[basis]}</Text>
    </>
  );
}

export function useCoverageView({ active, vehicleType, typeSelect }: ViewInput): DemandView {
  const coverage = useRead(
    demandApi.coverage,
    { query: { vehicleType } },
    { enabled: active, keepPrevious: true, poll: 10 * SECOND },
  );
  const { gaps, moves } = coverage.data ?? {};
  const map = useMemo(
    () => ({
      areas: gaps?.map((gap) =>
        hexagon(gap, tones.red.solid, 0.12 + 0.4 * Math.sqrt(gap.missed / gaps[0]!.missed)),
      ),
      lines: moves?.map(({ id, from, to }) => ({ id, kind: 'move' as const, points: [from, to] })),
    }),
    [gaps, moves],
  );
  return {
    map,
    legend: !!gaps?.length && <Badge tone="red" label="Out of reach: darker misses more calls" />,
    panel: (
      <>
        <QueryView query={coverage}>
          {(data) => (isEnough(data) ? <CoverageReport {...data} /> : <TooFew pickups={data.pickups} />)}
        </QueryView>
        {typeSelect}
      </>
    ),
  };
}
