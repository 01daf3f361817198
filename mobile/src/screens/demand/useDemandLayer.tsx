import type { VehicleType } from '@ambufleet/core/api/vehicles';
import { useState } from 'react';
import type { MapViewport } from '../../platform/map/types';
import { Segments } from '../../ui/Segments';
import { useCoverageView } from './advice/useCoverageView';
import { useForecastView } from './advice/useForecastView';
import { usePostsView } from './advice/usePostsView';
import { usePastView } from './past/usePastView';
import { resolutionAt } from './scale';
import { FilterSelect, TYPE_OPTIONS, type DemandView, type ViewInput } from './view';

const VIEWS = [
  { value: 'past', label: 'Past' },
  { value: 'forecast', label: 'Forecast' },
  { value: 'coverage', label: 'Coverage' },
  { value: 'posts', label: 'Posts' },
] as const;
type ViewName = (typeof VIEWS)[number]['value'];

/** The centre moves in coarse steps, so that an ordinary pan asks for nothing. */
function gridOf(viewport: MapViewport | null): ViewInput['grid'] {
  if (!viewport) return { resolution: 8, drawnAround: '0,0' };
  const { south, north, west, east } = viewport.bounds;
  const step = (degrees: number, limit: number) =>
    Math.max(-limit, Math.min(limit, Math.round(degrees * 5) / 5));
  return {
    resolution: resolutionAt(viewport.zoom),
    drawnAround: `${step((south + north) / 2, 90)},${step((west + east) / 2, 180)}`,
  };
}

export function useDemandLayer({
  active,
  viewport,
}: {
  active: boolean;
  viewport: MapViewport | null;
}): DemandView {
  const [shown, setShown] = useState<ViewName>('past');
  const [vehicleType, setVehicleType] = useState<VehicleType>();
  const typeSelect = (
    <FilterSelect
      label="Vehicle type"
      all="All vehicles"
      options={TYPE_OPTIONS}
      value={vehicleType}
      onChange={setVehicleType}
    />
  );
  const inputOf = (view: ViewName): ViewInput => ({
    active: active && shown === view,
    vehicleType,
    typeSelect,
    grid: gridOf(viewport),
  });
  const view = {
    past: usePastView(inputOf('past')),
    forecast: useForecastView(inputOf('forecast')),
    coverage: useCoverageView(inputOf('coverage')),
    posts: usePostsView(inputOf('posts')),
  }[shown];

  return {
    ...view,
    panel: (
      <>
        <Segments scroll label="Demand view" options={VIEWS} value={shown} onChange={setShown} />
        {view.panel}
      </>
    ),
  };
}
