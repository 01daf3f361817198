import { demandApi, type Area, type Heat } from '@ambufleet/core/api/demand';
import { decodePolyline } from '@ambufleet/core/polyline';
import { istDay, MINUTE, SECOND } from '@ambufleet/core/time';
import Flame from 'lucide-react-native/icons/flame';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useMemo, useState } from 'react';
import { countOf, formatDate } from '../../../format';
import { useRead } from '../../../queries/hooks';
import { serverNow } from '../../../session/clock';
import { Button } from '../../../ui/Button';
import { namedRanges } from '../../../ui/DateRangePicker';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/QueryView';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Legend } from '../Legend';
import { bandsOf, HEAT_OPACITY, hexagon, shadeOf } from '../scale';
import { IMPORT_ACTION, type DemandView, type ViewInput } from '../view';
import { clock } from '../wording';
import { AreaCard } from './AreaCard';
import { PastFilters, type PastFilter } from './PastFilters';
import { RhythmGrid } from './RhythmGrid';
import { TopAreas } from './TopAreas';

const HOUR_PLAYS_FOR = 0.8 * SECOND;

function busiestHour(rhythm: Heat['rhythm'] = []): number {
  const byHour = Array.from({ length: 24 }, (_, hour) =>
    rhythm.reduce((all, count, slot) => all + (slot % 24 === hour ? count : 0), 0),
  );
  return byHour.indexOf(Math.max(...byHour));
}

export function usePastView({ active, vehicleType, typeSelect, grid }: ViewInput): DemandView {
  const [filter, setFilter] = useState<PastFilter>(() => ({
    ...namedRanges(serverNow())['Last 30 days'],
    weekdays: [],
    hours: [],
  }));
  const [playedHour, setPlayedHour] = useState<number | null>(null);
  const [cell, setCell] = useState<string>();
  const [listed, setListed] = useState<Area>();
  const playing = playedHour !== null;
  const hours = playing ? [playedHour] : filter.hours;
  const query = { ...filter, vehicleType };

  const heat = useRead(
    demandApi.heat,
    { query: { ...query, ...grid, hours } },
    { enabled: active, keepPrevious: true, poll: MINUTE },
  );
  // The whole day is played on the scale of its busiest hour, so that quiet hours look quiet.
  const peakQuery = { ...query, ...grid, hours: [busiestHour(heat.data?.rhythm)] };
  const peak = useRead(demandApi.heat, { query: peakQuery }, { enabled: active && playing });
  const area = useRead(
    demandApi.area,
    { params: { cell: cell ?? '' }, query },
    { enabled: active && !!cell },
  );

  const isLoading = heat.isPlaceholderData;
  useEffect(() => {
    if (playedHour === null || isLoading || !active) return;
    const timer = setTimeout(() => setPlayedHour(playedHour < 23 ? playedHour + 1 : null), HOUR_PLAYS_FOR);
    return () => clearTimeout(timer);
  }, [playedHour, isLoading, active]);

  const cells = heat.data?.cells;
  const scaled = (playing && peak.data?.cells) || cells;
  const bands = useMemo(() => bandsOf(scaled?.map(({ count }) => count) ?? []), [scaled]);
  const areas = useMemo(
    () => cells?.map((each) => hexagon(each, shadeOf(bands, each.count), HEAT_OPACITY, each.id === cell)),
    [cells, bands, cell],
  );

  function change(fields: Partial<PastFilter>) {
    setPlayedHour(null);
    setFilter({ ...filter, ...fields });
  }

  function togglePlay() {
    if (playing) change({ hours });
    else setPlayedHour(0);
  }

  const view = heat.data?.view ?? [];
  const camera = listed
    ? { key: `area:${listed.id}`, points: decodePolyline(listed.outline ?? ''), maxZoom: 'current' as const }
    : { key: 'pickups', points: view, maxZoom: 13 };

  function content({ total, recorded }: Heat) {
    if (!recorded) {
      const message =
        'Every booking adds to this map. To start with years of trips, import them from a spreadsheet.';
      return <EmptyState icon={Flame} title="No pickups yet" message={message} action={IMPORT_ACTION} />;
    }
    const showAll = () => change({ from: istDay(recorded.from), to: istDay(recorded.to) });
    return (
      <>
        <Row>
          <Column grow gap="none">
            <Text variant="figure">{countOf(total, 'pickup')}</Text>
            <Text variant="caption">
              {playing
                ? `${clock(playedHour)}–${clock(playedHour + 1)} IST`
                : 'Tap a hexagon for its details'}
            </Text>
          </Column>
          <IconButton
            icon={playing ? Pause : Play}
            label={playing ? 'Pause' : 'Play through the day'}
            onPress={togglePlay}
          />
        </Row>
        {total === 0 && !playing && (
          <Notice
            message={`No pickups match. Records run from ${formatDate(recorded.from)} to ${formatDate(recorded.to)}.`}
            action={<Button kind="secondary" size="small" label="Show all dates" onPress={showAll} />}
          />
        )}
      </>
    );
  }

  function choose(chosen: Area) {
    setCell(chosen.id);
    setListed(chosen);
  }

  const rhythm = heat.data?.recorded && heat.data.rhythm;
  return {
    map: { areas, camera, onAreaPress: setCell },
    legend: (
      <Legend title={playing ? `Pickups at ${clock(playedHour)}` : 'Pickups a hexagon'} bands={bands} />
    ),
    // The details take the whole panel, so that they are in sight wherever it was scrolled to.
    panel: cell ? (
      <QueryView query={area}>
        {(data) => <AreaCard area={data} onClose={() => setCell(undefined)} />}
      </QueryView>
    ) : (
      <>
        <QueryView query={heat}>{content}</QueryView>
        {heat.data?.recorded !== null && (
          <PastFilters filter={filter} typeSelect={typeSelect} onChange={change} />
        )}
        {rhythm && (
          <RhythmGrid rhythm={rhythm} value={{ weekdays: filter.weekdays, hours }} onChange={change} />
        )}
        {hours.length + filter.weekdays.length > 0 && (
          <Button
            kind="secondary"
            size="small"
            label="Show the whole week"
            onPress={() => change({ weekdays: [], hours: [] })}
          />
        )}
        {rhythm && <TopAreas query={{ ...query, resolution: grid.resolution }} onChoose={choose} />}
        {rhythm && <Button kind="quiet" size="small" {...IMPORT_ACTION} />}
      </>
    ),
  };
}
