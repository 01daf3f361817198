import { FEWEST_PICKUPS_FOR_ADVICE, MAX_POSTS, type Posts } from '@ambufleet/core/api/demand';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { QueryView } from '../../../components/QueryView';
import { usePosts } from '../../../data/queries/demand';
import { useProfile } from '../../../data/session/useProfile';
import { countOf, percent } from '../../../text/format';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useDebounced } from '../../../ui/useDebounced';
import { TypeChoice } from './choices';
import { Headline } from './Headline';
import type { DemandLayer, ViewInput } from './layer';
import { timeOfWeek, type Controls } from './settings';
import { TimeOfWeekChoices } from './TimeOfWeekChoices';
import { TooFew } from './TooFew';
import { BASIS_NOTES } from './wording';

function postId(index: number): string {
  return `post:${index + 1}`;
}

function Summary({ posts: { pickups, coverage, items, oneMoreAdds } }: { posts: Posts }) {
  const { targetMinutes } = useProfile().organisation;
  if (pickups < FEWEST_PICKUPS_FOR_ADVICE) return <TooFew pickups={pickups} />;
  const reach = `of next week’s calls are within ${targetMinutes} minutes of ${countOf(items.length, 'post')}.`;
  return (
    <Headline
      figure={percent(coverage)}
      meaning={`${reach} One more vehicle adds ${percent(oneMoreAdds)}.`}
    />
  );
}

function VehicleCount({ settings: { postCount }, change }: Controls) {
  return (
    <Row justify="space-between">
      <Text variant="cardTitle">{countOf(postCount, 'vehicle')} to park</Text>
      <Row>
        <IconButton
          icon={Minus}
          label="One vehicle fewer"
          disabled={postCount <= 1}
          onPress={() => change({ postCount: postCount - 1 })}
        />
        <IconButton
          icon={Plus}
          label="One vehicle more"
          disabled={postCount >= MAX_POSTS}
          onPress={() => change({ postCount: postCount + 1 })}
        />
      </Row>
    </Row>
  );
}

/** Scheduled trips are planned for, not waited for, so posts go by immediate calls only. */
export function usePostsView({ shown, ...controls }: ViewInput): DemandLayer {
  const { settings, change } = controls;
  const { vehicleType, focus } = settings;
  const count = useDebounced(settings.postCount);
  const posts = usePosts({ count, vehicleType, timing: 'immediate', ...timeOfWeek(settings) }, shown);
  const advice = posts.data && posts.data.pickups >= FEWEST_PICKUPS_FOR_ADVICE ? posts.data : undefined;
  const pins = useMemo(
    () =>
      advice?.items.map((post, index) => ({
        ...post,
        id: postId(index),
        kind: 'post' as const,
        text: String(index + 1),
        selected: focus === postId(index),
      })),
    [advice, focus],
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
          {(answer) => <Summary posts={answer} />}
        </QueryView>
        <VehicleCount {...controls} />
        {advice && (
          <Card flush role="group" aria-label="Standby posts">
            {advice.items.map(({ name, adds }, index) => (
              <ListRow
                key={postId(index)}
                title={`${index + 1}. ${name}`}
                trailing={<Text variant="cardTitle">+{percent(adds)}</Text>}
                onPress={() => change({ focus: postId(index) })}
              />
            ))}
          </Card>
        )}
        <TimeOfWeekChoices {...controls} />
        <TypeChoice {...controls} />
        {advice && <Text variant="caption">{BASIS_NOTES[advice.basis]}</Text>}
      </>
    ),
  };
}
