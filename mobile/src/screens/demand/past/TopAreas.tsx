import { demandApi, type Area } from '@ambufleet/core/api/demand';
import type { Sent } from '@ambufleet/core/api/endpoint';
import { toCsv } from '@ambufleet/core/csv';
import Download from 'lucide-react-native/icons/download';
import { countOf, dotted } from '../../../format';
import { saveTextFile } from '../../../platform/saveTextFile';
import { api } from '../../../queries/api';
import { useRead } from '../../../queries/hooks';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { QueryView } from '../../../ui/QueryView';
import { toastError } from '../../../ui/toast';
import { changeOf, peakOf } from '../wording';

export type AreasQuery = NonNullable<Sent<typeof demandApi.areas>['query']>;

const EXPORTED_AREAS = 200;

async function exportAreas(query: AreasQuery): Promise<void> {
  const { items } = await api(demandApi.areas, { query: { ...query, limit: EXPORTED_AREAS } });
  const header = [
    'Area',
    'Latitude',
    'Longitude',
    'Pickups',
    'Period before',
    'Peak hours',
    'Median minutes',
    '90th percentile minutes',
    'Unserved',
  ];
  const rows = items.map((area) => [
    area.name,
    area.lat,
    area.lon,
    area.count,
    area.countBefore,
    peakOf(area),
    area.medianMinutes,
    area.p90Minutes,
    area.unserved,
  ]);
  await saveTextFile('top-areas.csv', toCsv([header, ...rows]));
}

export function TopAreas({ query, onChoose }: { query: AreasQuery; onChoose: (area: Area) => void }) {
  const areas = useRead(demandApi.areas, { query }, { keepPrevious: true });
  const onExport = () => exportAreas(query).catch(toastError);
  return (
    <QueryView quiet query={areas}>
      {({ items }) => (
        <Card
          flush
          title="Top areas"
          action={
            <Button kind="secondary" size="small" icon={Download} label="Export CSV" onPress={onExport} />
          }
        >
          {items.map((area, index) => (
            <ListRow
              key={area.id}
              title={`${index + 1}. ${area.name}`}
              detail={dotted(
                countOf(area.count, 'pickup'),
                changeOf(area),
                area.unserved > 0 && `${area.unserved} unserved`,
              )}
              onPress={() => onChoose(area)}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}
