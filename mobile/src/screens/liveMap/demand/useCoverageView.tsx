import { FEWEST_PICKUPS_FOR_ADVICE } from '@ambufleet/core/api/demand';
import { COVERAGE_MINUTES, SILENT_AFTER_HOURS, type Coverage } from '@ambufleet/core/api/parking';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { callSign } from '@ambufleet/core/plate';
import { useMemo } from 'react';
import { QueryView } from '../../../components/QueryView';
import { useCoverage } from '../../../data/queries/parking';
import { countOf, percent } from '../../../text/format';
import { Fact } from '../../../ui/Fact';
import { Notice } from '../../../ui/Notice';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { withoutOutliers } from '../framing';
import { TypeChoice } from './choices';
import { Headline } from './Headline';
import type { DemandLayer, ViewInput } from './layer';
import { Legend } from './Legend';
import { MoveCard } from './MoveCard';
import { colorOn, GAP_SHADES, hexagon, scaleOf } from './scale';
import type { Controls } from './settings';
import { TooFew } from './TooFew';
import { BASIS_NOTES, movesNote } from './wording';

function CoveragePanel({ answer, ...controls }: Controls & { answer: Coverage }) {
  const { coverage, targetMinutes, freeVehicles, withoutPosition, byType, moves, basis, pickups } = answer;
  if (pickups < FEWEST_PICKUPS_FOR_ADVICE) return <TooFew pickups={pickups} />;
  const counted = freeVehicles - withoutPosition - answer.silent;
  const noMove = counted === 0 ? 'No vehicle is free to move.' : 'No move would clearly help just now.';
  return (
    <>
      <Headline
        figure={`${percent(coverage)} covered`}
        meaning={`The share of calls in the next ${COVERAGE_MINUTES} minutes that would be reached within ${targetMinutes} minutes, by ${countOf(counted, 'free vehicle')} and those about to finish.`}
      />
      {withoutPosition > 0 && (
        <Notice
          tone="amber"
          message={`${countOf(withoutPosition, 'free vehicle')} with no GPS position cannot be counted.`}
        />
      )}
      {answer.silent > 0 && (
        <Notice
          tone="amber"
          message={`${countOf(answer.silent, 'free vehicle')} silent for over ${SILENT_AFTER_HOURS} hours cannot be counted. Call the crew.`}
        />
      )}
      {answer.assumed > 0 && (
        <Notice
          tone="amber"
          message={`Includes ${countOf(answer.assumed, 'free vehicle')} assumed to be at the last drop or home stand.`}
        />
      )}
      {moves.length > 0 && <Text variant="strong">{movesNote(moves)}</Text>}
      {moves.map((move) => (
        <MoveCard key={move.id} move={move} onShow={() => controls.change({ focus: move.id })} />
      ))}
      {moves.length === 0 && (
        <Text variant="strong">{basis === 'measuring' ? 'Moves will follow in a moment.' : noMove}</Text>
      )}
      <TypeChoice {...controls} />
      <Column gap="sm">
        {byType.map((type) => (
          <Fact
            key={type.vehicleType}
            label={`${VEHICLE_TYPE_NAMES[type.vehicleType]}, ${type.freeVehicles} free`}
          >
            {percent(type.coverage)}
          </Fact>
        ))}
      </Column>
      <Text variant="caption">Orange hexagons are the gaps. {BASIS_NOTES[basis]}</Text>
    </>
  );
}

export function useCoverageView({ shown, ...controls }: ViewInput): DemandLayer {
  const { settings, change } = controls;
  const coverage = useCoverage({ vehicleType: settings.vehicleType }, shown);
  const { gaps, moves } = coverage.data ?? {};
  const { areas, scale } = useMemo(() => {
    const bands = scaleOf(gaps?.map(({ missed }) => missed * 100) ?? [], GAP_SHADES);
    return { scale: bands, areas: gaps?.map((gap) => hexagon(gap, colorOn(bands, gap.missed * 100))) };
  }, [gaps]);
  const marks = useMemo(
    () => ({
      lines: moves?.map(({ id, from, to }) => ({ id, kind: 'move' as const, points: [from, to] })),
      pins: moves?.map(({ id, to, regNumber }) => ({
        ...to,
        id,
        kind: 'post' as const,
        text: callSign(regNumber),
      })),
    }),
    [moves],
  );
  const focused = moves?.find(({ id }) => id === settings.focus);

  return {
    map: {
      areas,
      ...marks,
      camera: focused
        ? { key: focused.id, points: [focused.from, focused.to], maxZoom: 14 }
        : gaps && {
            key: 'gaps',
            points: [...withoutOutliers(gaps), ...(marks.lines ?? []).flatMap(({ points }) => points)],
            maxZoom: 13,
          },
      onPinPress: (focus) => change({ focus }),
    },
    legend: !!areas?.length && <Legend title="% of calls missed" scale={scale} />,
    panel: (
      <QueryView quiet query={coverage}>
        {(answer) => <CoveragePanel answer={answer} {...controls} />}
      </QueryView>
    ),
  };
}
