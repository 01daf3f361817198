import type { Heat } from '@ambufleet/core/api/demand';
import { istDay } from '@ambufleet/core/time';
import Upload from 'lucide-react-native/icons/upload';
import { useMemo } from 'react';
import { QueryView } from '../../../components/QueryView';
import { useArea, useHeat } from '../../../data/queries/demand';
import { go } from '../../../navigation/go';
import { countOf, formatDate } from '../../../text/format';
import { color } from '../../../theme';
import { Button } from '../../../ui/Button';
import { DateRangePicker } from '../../../ui/DateRangePicker';
import { Grid } from '../../../ui/Grid';
import { Notice } from '../../../ui/Notice';
import { AreaDetails } from './AreaDetails';
import { HospitalChoice, TimingChoice, TypeChoice } from './choices';
import { Headline } from './Headline';
import type { DemandLayer, ViewInput } from './layer';
import { Legend } from './Legend';
import { RhythmGrid } from './RhythmGrid';
import { colorOn, hexagon, scaleOf } from './scale';
import { pastFilter, type Controls } from './settings';
import { TooFew } from './TooFew';
import { TopAreas } from './TopAreas';

const AREA_ZOOM = 14;

function PastPanel({ heat, ...controls }: Controls & { heat: Heat }) {
  const { settings, change } = controls;
  const { recorded, total, rhythm } = heat;
  if (!recorded) return <TooFew pickups={0} />;
  const showAll = () => change({ range: { from: istDay(recorded.from), to: istDay(recorded.to) } });
  return (
    <>
      <Headline figure={countOf(total, 'pickup')} meaning="Tap a hexagon for its details." />
      {rhythm.every((calls) => calls === 0) && (
        <Notice
          message={`None match. Your pickups run from ${formatDate(recorded.from)} to ${formatDate(recorded.to)}.`}
          action={<Button kind="secondary" size="small" label="All dates" onPress={showAll} />}
        />
      )}
      <DateRangePicker value={settings.range} onChange={(range) => change({ range })} />
      <Grid least={150}>
        <TypeChoice {...controls} />
        <TimingChoice {...controls} />
        <HospitalChoice {...controls} />
      </Grid>
      <RhythmGrid rhythm={rhythm} {...controls} />
      {total > 0 && <TopAreas {...controls} />}
      <Button kind="secondary" icon={Upload} label="Import history" onPress={() => go('DemandHistory')} />
    </>
  );
}

export function usePastView({ shown, drawing, ...controls }: ViewInput): DemandLayer {
  const { settings, change } = controls;
  const heat = useHeat({ ...pastFilter(settings), ...drawing }, shown);
  const { data } = useArea(shown ? settings.cell : undefined, pastFilter(settings));
  const area = data?.id === settings.cell ? data : undefined;
  const cells = heat.data?.cells;
  const scale = useMemo(() => scaleOf(cells?.map(({ count }) => count) ?? []), [cells]);
  const areas = useMemo(() => {
    const shaded = cells?.map((cell) => hexagon(cell, colorOn(scale, cell.count))) ?? [];
    const chosen =
      area &&
      hexagon(area, color.surface, { id: 'chosen', opacity: 0, outline: color.text, outlineWidth: 3 });
    return chosen ? [...shaded, chosen] : shaded;
  }, [cells, scale, area]);
  const view = heat.data?.view ?? [];

  return {
    map: {
      areas,
      camera:
        area && settings.focus === area.id
          ? { key: area.id, points: [area], maxZoom: AREA_ZOOM }
          : view.length > 0 && !settings.focus
            ? { key: 'pickups', points: view }
            : undefined,
      onAreaPress: (id) => change({ cell: id === 'chosen' ? undefined : id }),
    },
    page: area?.id,
    legend: !!cells?.length && <Legend title="Pickups in a hexagon" scale={scale} />,
    panel: (
      <>
        {area && <AreaDetails area={area} onClose={() => change({ cell: undefined })} />}
        <QueryView quiet query={heat}>
          {(answer) => <PastPanel heat={answer} {...controls} />}
        </QueryView>
      </>
    ),
  };
}
