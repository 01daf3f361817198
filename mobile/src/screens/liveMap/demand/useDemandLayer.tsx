import { useEffect, useEffectEvent, useState } from 'react';
import { useProfile } from '../../../data/session/useProfile';
import type { MapViewport } from '../../../map/types';
import { useParams } from '../../../navigation/go';
import { optionsOf } from '../../../ui/option';
import { Segments } from '../../../ui/Segments';
import type { DemandLayer, ViewInput } from './layer';
import { drawingFor, firstSettings } from './opening';
import { VIEW_NAMES, type DemandSettings, type DemandView } from './settings';
import { useCoverageView } from './useCoverageView';
import { useForecastView } from './useForecastView';
import { usePastView } from './usePastView';
import { usePostsView } from './usePostsView';
import { useWhatIfView } from './whatIf/useWhatIfView';

const MS_AN_HOUR_PLAYED = 900;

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
          tight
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
