import { FEWEST_PICKUPS_FOR_ADVICE } from '@ambufleet/core/api/demand';
import { HOUR, IST_OFFSET, MINUTE, toIso } from '@ambufleet/core/time';
import { useMemo } from 'react';
import { QueryView } from '../../../components/QueryView';
import { useForecast } from '../../../data/queries/demand';
import { useNow } from '../../../platform/clock';
import { countOf, formatWhen } from '../../../text/format';
import { Grid } from '../../../ui/Grid';
import { Select } from '../../../ui/Select';
import { Text } from '../../../ui/Text';
import { TimingChoice, TypeChoice } from './choices';
import { Headline } from './Headline';
import type { DemandLayer, ViewInput } from './layer';
import { Legend } from './Legend';
import { colorOn, hexagon, scaleOf } from './scale';
import { TooFew } from './TooFew';

const LENGTHS = [1, 2, 4, 8, 12, 24, 72, 168].map((hours) => ({
  value: String(hours),
  label: `For ${hours > 24 ? countOf(hours / 24, 'day') : countOf(hours, 'hour')}`,
}));
const STARTS_WITHIN_HOURS = 72;
/** Cells that expect less than this share of the busiest are left undrawn. */
const FAINTEST = 0.02;

function rounded(pickups: number): number {
  return Number(pickups.toFixed(pickups < 10 ? 1 : 0));
}

export function useForecastView({ shown, drawing, ...controls }: ViewInput): DemandLayer {
  const {
    settings: { forecast: period, vehicleType, timing },
    change,
  } = controls;
  const now = useNow(MINUTE);
  const thisHour = now - ((now + IST_OFFSET) % HOUR);
  const startOf = (hoursAhead: number) =>
    hoursAhead === 0 ? now - (now % MINUTE) : thisHour + hoursAhead * HOUR;
  const from = startOf(period.startsInHours);
  const to = from + period.hours * HOUR;
  const forecast = useForecast({ from: toIso(from), to: toIso(to), vehicleType, timing, ...drawing }, shown);

  const all = forecast.data?.cells;
  const { areas, scale } = useMemo(() => {
    const most = Math.max(0, ...(all ?? []).map(({ expected }) => expected));
    const cells = all?.filter(({ expected }) => expected >= most * FAINTEST) ?? [];
    const bands = scaleOf(cells.map(({ expected }) => expected));
    return { scale: bands, areas: cells.map((cell) => hexagon(cell, colorOn(bands, cell.expected))) };
  }, [all]);

  const starts = Array.from({ length: shown ? STARTS_WITHIN_HOURS : 0 }, (_, ahead) => ({
    value: String(ahead),
    label: ahead === 0 ? 'From now' : formatWhen(startOf(ahead), now),
  }));

  return {
    map: { areas },
    legend: areas.length > 0 && <Legend title="Expected in a hexagon" scale={scale} />,
    panel: (
      <>
        <QueryView quiet query={forecast}>
          {({ total, pickups }) =>
            pickups < FEWEST_PICKUPS_FOR_ADVICE ? (
              <TooFew pickups={pickups} {...controls} />
            ) : (
              <Headline
                figure={`About ${countOf(rounded(total), 'pickup')}`}
                meaning={`expected, ${formatWhen(from, now)} to ${formatWhen(to, now)}`}
              />
            )
          }
        </QueryView>
        <Grid least={150}>
          <Select
            label="Start"
            options={starts}
            value={String(period.startsInHours)}
            onChange={(ahead) => change({ forecast: { ...period, startsInHours: Number(ahead) } })}
          />
          <Select
            label="Length"
            options={LENGTHS}
            value={String(period.hours)}
            onChange={(hours) => change({ forecast: { ...period, hours: Number(hours) } })}
          />
          <TypeChoice {...controls} />
          <TimingChoice {...controls} />
        </Grid>
        <Text variant="caption">
          From where your calls have come, and how they rise and fall through the week.
        </Text>
      </>
    ),
  };
}
