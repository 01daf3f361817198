import { FINEST_RESOLUTION } from '@ambufleet/core/api/demand';
import type { Point } from '@ambufleet/core/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import { useProfile } from '../../../data/session/useProfile';
import type { MapViewport } from '../../../map/types';
import { useParams } from '../../../navigation/go';
import { serverNow } from '../../../platform/clock';
import { namedRanges } from '../../../ui/DateRangePicker';
import { optionsOf } from '../../../ui/option';
import { Segments } from '../../../ui/Segments';
import type { DemandLayer, ViewInput } from './layer';
import { resolutionAt } from './scale';
import { VIEW_NAMES, type DemandSettings, type DemandView } from './settings';
import { useCoverageView } from './useCoverageView';
import { useForecastView } from './useForecastView';
import { usePastView } from './usePastView';
import { usePostsView } from './usePostsView';
import { useWhatIfView } from './whatIf/useWhatIfView';

const MS_AN_HOUR_PLAYED = 900;

function firstSettings(): DemandSettings {
  return {
    view: 'past',
    range: namedRanges(serverNow())['Last 30 days'],
    weekdays: [],
    hours: [],
    playing: false,
    forecast: { startsInHours: 0, hours: 4 },
  };
}

function drawingFor(viewport: MapViewport | null, city: Point | null): ViewInput['drawing'] {
  // The middle is coarse, so that a small pan asks for nothing new.
  const around = (lat: number, lon: number) => `${lat.toFixed(1)},${(((lon + 540) % 360) - 180).toFixed(1)}`;
  if (!viewport)
    return { resolution: FINEST_RESOLUTION, drawnAround: around(city?.lat ?? 0, city?.lon ?? 0) };
  const { north, south, east, west } = viewport.bounds;
  return {
    resolution: resolutionAt(viewport.zoom),
    drawnAround: around((north + south) / 2, (east + west) / 2),
  };
}

export function useDemandLayer({
  active,
  viewport,
  fleet,
}: {
  active: boolean;
  viewport: MapViewport | null;
  fleet: ViewInput['fleet'];
}): DemandLayer {
  const [settings, setSettings] = useState(firstSettings);
  const change = (changed: Partial<DemandSettings>) => setSettings((before) => ({ ...before, ...changed }));
  const { centre } = useProfile().organisation;
  const isPlaying = active && settings.playing && settings.view === 'past';

  const [{ from, to }, setParams] = useParams('Demand');
  const showDates = useEffectEvent(() => {
    setSettings({ ...firstSettings(), range: { from, to } });
    setParams({ from: undefined, to: undefined });
  });
  useEffect(() => {
    if (from && to) showDates();
  }, [from, to]);

  useEffect(() => {
    if (!isPlaying) return;
    const nextHour = (before: DemandSettings) => ({ ...before, hours: [((before.hours[0] ?? 0) + 1) % 24] });
    const timer = setInterval(() => setSettings(nextHour), MS_AN_HOUR_PLAYED);
    return () => clearInterval(timer);
  }, [isPlaying]);

  const drawing = drawingFor(viewport, centre);
  const inputFor = (view: DemandView): ViewInput => ({
    settings,
    change,
    drawing,
    fleet,
    shown: active && settings.view === view,
  });
  const views: Record<DemandView, DemandLayer> = {
    past: usePastView(inputFor('past')),
    forecast: useForecastView(inputFor('forecast')),
    coverage: useCoverageView(inputFor('coverage')),
    posts: usePostsView(inputFor('posts')),
    whatIf: useWhatIfView(inputFor('whatIf')),
  };
  const layer = views[settings.view];

  return {
    ...layer,
    panel: (
      <>
        <Segments
          label="Demand view"
          options={optionsOf(VIEW_NAMES)}
          value={settings.view}
          onChange={(view) => change({ view, playing: false, focus: undefined })}
        />
        {layer.panel}
      </>
    ),
  };
}
