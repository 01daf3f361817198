import { demandApi } from '@ambufleet/core/api/demand';
import { MAX_PAGE_SIZE } from '@ambufleet/core/api/fields';
import Download from 'lucide-react-native/icons/download';
import { QueryView } from '../../../components/QueryView';
import { api } from '../../../data/api';
import { useTopAreas } from '../../../data/queries/demand';
import { saveFile } from '../../../platform/saveFile';
import { dotted } from '../../../text/format';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { toastError } from '../../../ui/toast';
import { pastFilter, type Controls } from './settings';
import { areasCsv, changeOf, peakHours } from './wording';

export function TopAreas({ settings, change }: Controls) {
  const query = pastFilter(settings);
  const areas = useTopAreas(query);

  async function exportAreas() {
    const { items } = await api(demandApi.areas, { query: { ...query, limit: MAX_PAGE_SIZE } });
    await saveFile('top-areas.csv', areasCsv(items));
  }

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="cardTitle">Top areas</Text>
        <Button
          kind="quiet"
          size="small"
          icon={Download}
          label="Export CSV"
          onPress={() => exportAreas().catch(toastError)}
        />
      </Row>
      <QueryView quiet query={areas}>
        {({ items }) => (
          <Card flush role="group" aria-label="Top areas">
            {items.map((area) => (
              <ListRow
                key={area.id}
                title={area.name}
                detail={dotted(`Peak ${peakHours(area)}`, changeOf(area))}
                trailing={<Text variant="cardTitle">{area.count.toLocaleString('en-IN')}</Text>}
                onPress={() => change({ cell: area.id, focus: area.id })}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Column>
  );
}
