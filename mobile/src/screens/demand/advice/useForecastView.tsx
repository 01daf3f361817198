import { demandApi } from '@ambufleet/core/api/demand';
import { HOUR, IST_OFFSET, toIso } from '@ambufleet/core/time';
import { useMemo, useState } from 'react';
import { formatWhen } from '../../../format';
import { Select } from '../../../platform/Select';
import { useRead } from '../../../queries/hooks';
import { serverNow } from '../../../session/clock';
import { Fact } from '../../../ui/Fact';
import { Grid } from '../../../ui/Grid';
import { QueryView } from '../../../ui/QueryView';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Legend } from '../Legend';
import { bandsOf, HEAT_OPACITY, hexagon, shadeOf } from '../scale';
import { isEnough, TooFew, type DemandView, type ViewInput } from '../view';
import { amount } from '../wording';

const LENGTHS = [1, 2, 4, 8, 12, 24, 168].map((hours) => ({
  value: String(hours),
  label: hours === 168 ? 'For a week' : hours === 1 ? 'For 1 hour' : `For ${hours} hours`,
}));
/** Cells below this part of the average are a haze, and are not drawn. */
const FAINTEST = 0.15;

export function useForecastView({ active, vehicleType, typeSelect, grid }: ViewInput): DemandView {
  const [hoursAhead, setHoursAhead] = useState('0');
  const [length, setLength] = useState('4');
  const [cell, setCell] = useState<string>();
  const now = serverNow();
  const thisHour = now - ((now + IST_OFFSET) % HOUR);
  const from = thisHour + Number(hoursAhead) * HOUR;
  const period = { from: toIso(from), to: toIso(from + Number(length) * HOUR) };
  const forecast = useRead(
    demandApi.forecast,
    { query: { ...period, ...grid, vehicleType } },
    { enabled: active, keepPrevious: true },
  );

  const { data } = forecast;
  const { bands, areas } = useMemo(() => {
    const cells =
      data && isEnough(data)
        ? data.cells.filter(({ expected }) => expected >= (FAINTEST * data.total) / data.cells.length)
        : [];
    const bands = bandsOf(cells.map(({ expected }) => Number(expected.toPrecision(1))));
    return {
      bands,
      areas: cells.map((each) =>
        hexagon(each, shadeOf(bands, each.expected), HEAT_OPACITY, each.id === cell),
      ),
    };
  }, [data, cell]);
  const chosen = data?.cells.find(({ id }) => id === cell);
  const starts = Array.from({ length: active ? 72 : 0 }, (_, hours) => ({
    value: String(hours),
    label: formatWhen(thisHour + hours * HOUR, now),
  }));

  return {
    map: { areas, onAreaPress: setCell },
    legend: <Legend title="Expected pickups" bands={bands} />,
    panel: (
      <>
        <QueryView query={forecast}>
          {({ total, pickups }) =>
            isEnough({ pickups }) ? (
              <Column gap="xs">
                <Text variant="figure">{`${amount(total)} pickups expected`}</Text>
                {chosen ? (
                  <Fact label="In the chosen hexagon">{amount(chosen.expected)}</Fact>
                ) : (
                  <Text variant="caption">From your recent volume, weekly rhythm and map of calls</Text>
                )}
              </Column>
            ) : (
              <TooFew pickups={pickups} />
            )
          }
        </QueryView>
        <Grid least={150}>
          <Select label="Starting" options={starts} value={hoursAhead} onChange={setHoursAhead} />
          <Select label="Length" options={LENGTHS} value={length} onChange={setLength} />
          {typeSelect}
        </Grid>
      </>
    ),
  };
}
