import { FEWEST_PICKUPS_FOR_ADVICE } from '@ambufleet/core/api/demand';
import { DAY_AND_NIGHT, type Layout, type Posts } from '@ambufleet/core/api/parking';
import { useMemo, useState } from 'react';
import { QueryView } from '../../../components/QueryView';
import { usePosts } from '../../../data/queries/parking';
import { useProfile } from '../../../data/session/useProfile';
import { countOf, percent } from '../../../text/format';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { optionsOf } from '../../../ui/option';
import { Segments } from '../../../ui/Segments';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import { useDebounced } from '../../../ui/useDebounced';
import { TypeChoice } from './choices';
import { Headline } from './Headline';
import type { DemandLayer, ViewInput } from './layer';
import { timeOfWeek, type TimeOfWeek } from './settings';
import { describeTimeOfWeek, TimeOfWeekChoices } from './TimeOfWeekChoices';
import { TooFew } from './TooFew';
import { VehicleCount, vehicleCountOf } from './VehicleCount';
import { BASIS_NOTES, points, tripsNote } from './wording';

const PART_NAMES = { all: 'All day', day: 'Day', night: 'Night' };
type Part = keyof typeof PART_NAMES;
/** A replay cannot tell shares apart that are closer than this. */
const CLEAR_DIFFERENCE = 0.005;

function postId(index: number): string {
  return `post:${index + 1}`;
}

function Summary({ layout: { coverage, items, oneMoreAdds }, times }: { layout: Layout; times: TimeOfWeek }) {
  const { targetMinutes } = useProfile().organisation;
  const when = describeTimeOfWeek(times);
  const calls = `next week’s calls${when && ` (${when})`}`;
  return (
    <Headline
      figure={percent(coverage)}
      meaning={`of ${calls} would be reached within ${targetMinutes} minutes from ${countOf(items.length, 'post')}. One more vehicle adds ${points(oneMoreAdds)}.`}
    />
  );
}

function standsNote(posts: Posts | undefined): string {
  if (!posts?.coverageAnywhere || posts.items.length === 0)
    return 'Saved places, pinned hospitals and home stands.';
  const cost = posts.coverageAnywhere - posts.coverage;
  if (cost < CLEAR_DIFFERENCE) return 'Costs nothing: your stands are as good as anywhere.';
  return `Costs ${points(cost)}: posts anywhere would reach ${percent(posts.coverageAnywhere)}.`;
}

/** Scheduled trips are planned for, not waited for, so posts go by immediate calls only. */
export function usePostsView({ shown, ...input }: ViewInput): DemandLayer {
  const { settings, change } = input;
  const { vehicleType, focus } = settings;
  const { organisation } = useProfile();
  const [times, setTimes] = useState<TimeOfWeek>({ weekdays: [], hours: [] });
  const [standsOnly = organisation.standsOnly, setStandsOnly] = useState<boolean>();
  const [chosenPart, setPart] = useState<Part>('all');
  const count = vehicleCountOf(input);
  const asked = { count: useDebounced(count), vehicleType, standsOnly, ...timeOfWeek(times) };
  const posts = usePosts({ ...asked, timing: 'immediate', tripMinutes: 'own', dayAndNight: true }, shown);

  const advice = posts.data && posts.data.pickups >= FEWEST_PICKUPS_FOR_ADVICE ? posts.data : undefined;
  const part = advice?.dayAndNight && chosenPart !== 'all' ? chosenPart : null;
  const layout = part ? advice?.dayAndNight?.[part] : advice;
  const pins = useMemo(
    () =>
      layout?.items.map((post, index) => ({
        ...post,
        id: postId(index),
        kind: 'post' as const,
        text: `${index + 1}${post.vehicles > 1 ? ` ×${post.vehicles}` : ''}`,
        selected: focus === postId(index),
      })),
    [layout, focus],
  );
  const focused = pins?.find(({ selected }) => selected);

  return {
    map: {
      pins,
      camera: focused
        ? { key: focused.id, points: [focused], maxZoom: 14 }
        : pins && { key: 'posts', points: pins, maxZoom: 13 },
      onPinPress: (id) => change({ focus: id }),
    },
    panel: (
      <>
        <QueryView quiet query={posts}>
          {({ pickups }) =>
            posts.isPlaceholderData ? (
              <Headline
                figure="…"
                meaning="Working out the posts. Those on the map and in the list are from before your change."
              />
            ) : !layout ? (
              <TooFew pickups={pickups} {...input} />
            ) : layout.items.length === 0 ? (
              <Notice
                tone="amber"
                message="There are no stands yet. Save a place, pin a hospital, or give a vehicle a home stand."
              />
            ) : (
              <Summary layout={layout} times={part ? { ...times, hours: DAY_AND_NIGHT[part] } : times} />
            )
          }
        </QueryView>
        <VehicleCount count={count} purpose="to park" onChange={(vehicleCount) => change({ vehicleCount })} />
        <Toggle
          label="Only at real stands"
          hint={standsNote(advice)}
          value={standsOnly}
          onChange={setStandsOnly}
        />
        <TimeOfWeekChoices settings={times} change={(changed) => setTimes({ ...times, ...changed })} />
        <TypeChoice {...input} />
        {advice?.dayAndNight && (
          <>
            <Notice message={`Changing posts at 07:00 and 19:00 gains ${points(advice.dayAndNight.gain)}.`} />
            <Segments
              label="Posts for"
              options={optionsOf(PART_NAMES)}
              value={chosenPart}
              onChange={setPart}
            />
          </>
        )}
        {!!layout?.items.length && (
          <Card flush role="group" aria-label="Standby posts">
            {layout.items.map(({ name, adds, vehicles }, index) => (
              <ListRow
                key={postId(index)}
                title={`${index + 1}. ${name}`}
                detail={vehicles > 1 ? `${vehicles} vehicles` : undefined}
                trailing={<Text variant="cardTitle">+{percent(adds)}</Text>}
                onPress={() => change({ focus: postId(index) })}
              />
            ))}
          </Card>
        )}
        {advice && (
          <Text variant="caption">
            {!advice.dayAndNight && times.hours.length === 0 && 'The same posts serve day and night. '}
            {tripsNote(advice)} {BASIS_NOTES[advice.basis]}
          </Text>
        )}
      </>
    ),
  };
}
