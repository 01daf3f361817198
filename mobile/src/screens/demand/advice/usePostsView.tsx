import { demandApi } from '@ambufleet/core/api/demand';
import { SECOND } from '@ambufleet/core/time';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { countOf } from '../../../format';
import { useRead } from '../../../queries/hooks';
import { Select } from '../../../platform/Select';
import { useProfile } from '../../../session/useProfile';
import { Card } from '../../../ui/Card';
import { Grid } from '../../../ui/Grid';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { QueryView } from '../../../ui/QueryView';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useDebounced } from '../../../ui/useDebounced';
import { FilterSelect, isEnough, TooFew, type DemandView, type ViewInput } from '../view';
import { BASIS_NOTES, percent, points } from '../wording';

const DAYS = [
  { value: 'mon-fri', label: 'Weekdays' },
  { value: 'sat-sun', label: 'Weekends' },
];
const HOURS = [
  { value: '6-11', label: 'Morning, 6–12' },
  { value: '12-17', label: 'Afternoon, 12–18' },
  { value: '18-21', label: 'Evening, 18–22' },
  { value: '22-5', label: 'Night, 22–6' },
];
const MOST_POSTS = 50;

export function usePostsView({ active, vehicleType, typeSelect }: ViewInput): DemandView {
  const { targetMinutes } = useProfile().organisation;
  const [count, setCount] = useState(5);
  const [weekdays, setWeekdays] = useState<string>();
  const [hours, setHours] = useState<string>();
  const [minutes, setMinutes] = useState(String(targetMinutes));
  const query = {
    count: useDebounced(count, 250),
    weekdays,
    hours,
    vehicleType,
    withinMinutes: Number(minutes),
    timing: 'immediate' as const,
  };
  const posts = useRead(
    demandApi.posts,
    { query },
    { enabled: active, keepPrevious: true, poll: (data) => (data?.basis === 'measuring' ? 5 * SECOND : 0) },
  );
  const { data } = posts;
  const pins = useMemo(
    () =>
      (data && isEnough(data) ? data.items : []).map(({ lat, lon, name }, index) => ({
        ...{ lat, lon, name },
        id: `post:${index}`,
        kind: 'post' as const,
        text: String(index + 1),
      })),
    [data],
  );
  const targets = [...new Set([5, 8, 10, 15, 20, 30, targetMinutes])].sort((one, other) => one - other);

  return {
    map: { pins, camera: { key: 'posts', points: pins, maxZoom: 12 } },
    panel: (
      <>
        <Row>
          <Column grow>
            <Text variant="cardTitle">{`Where to park ${countOf(count, 'vehicle')}`}</Text>
          </Column>
          <IconButton
            icon={Minus}
            label="One vehicle fewer"
            disabled={count <= 1}
            onPress={() => setCount(count - 1)}
          />
          <IconButton
            icon={Plus}
            label="One more vehicle"
            disabled={count >= MOST_POSTS}
            onPress={() => setCount(count + 1)}
          />
        </Row>
        <Grid least={150}>
          <FilterSelect label="Days" all="Every day" options={DAYS} value={weekdays} onChange={setWeekdays} />
          <FilterSelect label="Hours" all="All day" options={HOURS} value={hours} onChange={setHours} />
          {typeSelect}
          <Select
            label="Reach within"
            options={targets.map((value) => ({ value: String(value), label: `Within ${value} min` }))}
            value={minutes}
            onChange={setMinutes}
          />
        </Grid>
        <QueryView query={posts}>
          {({ items, coverage, oneMoreAdds, basis, pickups }) =>
            isEnough({ pickups }) ? (
              <Column gap="lg" aria-busy={posts.isPlaceholderData}>
                <Column gap="none">
                  <Text variant="figure">{`${percent(coverage)} covered`}</Text>
                  <Text variant="caption">
                    {posts.isPlaceholderData
                      ? 'Working out the new posts…'
                      : `One more ambulance adds ${points(oneMoreAdds).slice(1)}`}
                  </Text>
                </Column>
                <Card flush>
                  {items.map(({ name, adds }, index) => (
                    <ListRow
                      key={index}
                      title={`${index + 1}. ${name}`}
                      trailing={<Text variant="strong">{points(adds)}</Text>}
                    />
                  ))}
                </Card>
                <Text variant="caption">{BASIS_NOTES[basis]}</Text>
              </Column>
            ) : (
              <TooFew pickups={pickups} />
            )
          }
        </QueryView>
      </>
    ),
  };
}
