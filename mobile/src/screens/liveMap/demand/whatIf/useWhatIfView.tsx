import { MAX_WEEKS_REPLAYED, type Parking } from '@ambufleet/core/api/parking';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { useMemo, useState } from 'react';
import { useReplays } from '../../../../data/queries/parking';
import { useProfile } from '../../../../data/session/useProfile';
import { dotted, messageOf } from '../../../../text/format';
import { Button } from '../../../../ui/Button';
import { Grid } from '../../../../ui/Grid';
import { Notice } from '../../../../ui/Notice';
import { optionsOf } from '../../../../ui/option';
import { ProgressBar } from '../../../../ui/ProgressBar';
import { Select } from '../../../../ui/Select';
import { Column, Row } from '../../../../ui/Stack';
import { Text } from '../../../../ui/Text';
import { Toggle } from '../../../../ui/Toggle';
import { withoutOutliers } from '../../framing';
import { TypeChoice } from '../choices';
import type { DemandLayer, ViewInput } from '../layer';
import { Legend } from '../Legend';
import { fleetOf, VehicleCount, vehicleCountOf } from '../VehicleCount';
import { addedPosts, haveSameCalls, PARKING_NAMES, sizesAround, whoGains } from './comparison';
import { Findings } from './Findings';

const WEEKS = [1, 2, 4, 8, MAX_WEEKS_REPLAYED];
const TARGETS = [5, 8, 10, 12, 15, 20, 30];

const weeksName = (weeks: number): string => (weeks === 1 ? 'Last week' : `Last ${weeks} weeks`);

function numbered(values: number[], labelOf: (value: number) => string) {
  return [...new Set(values)]
    .sort((a, b) => a - b)
    .map((value) => ({ value: String(value), label: labelOf(value) }));
}

function useQuestion(input: ViewInput) {
  const { vehicleType } = input.settings;
  const usualTarget = useProfile().organisation.targetMinutes;
  const hasHomes = fleetOf(input.fleet, vehicleType).some(({ homeStand }) => homeStand);
  const [parking = hasHomes ? 'home' : 'best', setParking] = useState<Parking>();
  const [targetMinutes = usualTarget, setTarget] = useState<number>();
  const [weeks, setWeeks] = useState(4);
  const vehicles = vehicleCountOf(input);
  return {
    vehicles,
    question: { parking, targetMinutes, weeks, vehicleType },
    fields: (
      <>
        <Text tone="muted">Replay your own calls to see what one more ambulance buys, and where.</Text>
        <VehicleCount
          count={vehicles}
          purpose="on duty"
          onChange={(vehicleCount) => input.change({ vehicleCount })}
        />
        <Select
          label="Where they wait"
          options={optionsOf(PARKING_NAMES)}
          value={parking}
          onChange={setParking}
        />
        {parking === 'moves' && (
          <Text variant="caption">
            With thousands of calls this can take a minute or two. Fewer weeks are quicker.
          </Text>
        )}
        <Grid least={150}>
          <Select
            label="Calls to replay"
            options={numbered(WEEKS, weeksName)}
            value={String(weeks)}
            onChange={(value) => setWeeks(Number(value))}
          />
          <Select
            label="Response target"
            options={numbered([...TARGETS, usualTarget], (minutes) => `Within ${minutes} min`)}
            value={String(targetMinutes)}
            onChange={(value) => setTarget(Number(value))}
          />
        </Grid>
        <TypeChoice {...input} />
      </>
    ),
  };
}

export function useWhatIfView(input: ViewInput): DemandLayer {
  const { vehicles, question, fields } = useQuestion(input);
  const { run, earlier, start, cancel } = useReplays();
  const [isAsking, setAsking] = useState(true);
  const [chosenSize, setChosenSize] = useState<number>();
  const [againstEarlier, setAgainstEarlier] = useState(false);

  const [asked, next] = run?.results ?? [];
  const chosen = run?.results.find((result) => result.vehicles === chosenSize) ?? next ?? asked;
  const bySize = (results: typeof earlier) =>
    [...results].sort((one, other) => one.vehicles - other.vehicles);
  const before = bySize(earlier.filter((result) => chosen && haveSameCalls(result, chosen)));
  const twin = before.find((result) => result.vehicles === chosen?.vehicles);
  const base = (againstEarlier && twin) || asked;

  const drawn = useMemo(() => {
    if (!base || !chosen) return undefined;
    const added = addedPosts(base, chosen);
    const pins = chosen.posts.map((post, index) => ({
      ...post,
      id: `post:${index}`,
      kind: 'post' as const,
      text: added.includes(post) ? 'Add' : `×${post.vehicles}`,
      selected: added.includes(post),
    }));
    const { cells, ...gains } = whoGains(base, chosen);
    const key = `whatIf ${chosen.vehicles} ${chosen.emptyKm}`;
    return { ...gains, pins, camera: { key, points: [...withoutOutliers(cells), ...pins], maxZoom: 13 } };
  }, [base, chosen]);

  function replay(): void {
    setAsking(false);
    setChosenSize(undefined);
    start(question, sizesAround(vehicles));
  }

  const showsForm = !run || isAsking || (!run.isRunning && !chosen);
  return {
    page: showsForm ? undefined : 'findings',
    map: {
      areas: drawn?.areas,
      pins: drawn?.pins,
      camera: drawn?.camera.points.length ? drawn.camera : undefined,
    },
    legend: drawn?.scale && <Legend title="More calls in time" scale={drawn.scale} />,
    panel: (
      <>
        {!!run?.error && <Notice tone="red" message={messageOf(run.error)} />}
        {showsForm ? (
          <>
            {fields}
            <Button label="Replay" onPress={replay} />
          </>
        ) : (
          <>
            <Row gap="md">
              <Column grow gap="xs">
                <Text variant="strong">
                  {run.isRunning
                    ? `${run.isMeasuring ? 'Measuring roads for' : 'Replaying'} fleet ${run.results.length + 1} of ${run.sizes.length}…`
                    : dotted(
                        PARKING_NAMES[run.question.parking],
                        run.question.vehicleType && VEHICLE_TYPE_NAMES[run.question.vehicleType],
                      )}
                </Text>
                {run.isRunning && (
                  <ProgressBar label="Replay" share={(run.results.length + 0.5) / run.sizes.length} />
                )}
              </Column>
              <Button
                kind="secondary"
                size="small"
                label={run.isRunning ? 'Cancel' : 'Change'}
                onPress={run.isRunning ? cancel : () => setAsking(true)}
              />
            </Row>
            {twin && (
              <Toggle
                label="Compare with the replay before"
                value={againstEarlier}
                onChange={setAgainstEarlier}
              />
            )}
            {chosen && base && (
              <Findings
                results={bySize(run.results)}
                before={before}
                chosen={chosen}
                base={base}
                onChoose={setChosenSize}
              />
            )}
          </>
        )}
      </>
    ),
  };
}
