import { demandApi, type HistoryImport } from '@ambufleet/core/api/demand';
import Flame from 'lucide-react-native/icons/flame';
import Upload from 'lucide-react-native/icons/upload';
import { countOf, dotted, formatDate } from '../../../format';
import { go } from '../../../navigation/go';
import { useRead, useWrite } from '../../../queries/hooks';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { confirm } from '../../../ui/confirm';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { Quiet } from '../../../ui/Section';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { toast, toastError } from '../../../ui/toast';
import { Preview } from './Preview';
import { useHistoryImport } from './useHistoryImport';

function ImportedFile({ id, name, rows, from, to }: HistoryImport) {
  const undo = useWrite(demandApi.undoImport, {
    onSuccess: () => toast('Import undone'),
    onError: toastError,
  });
  async function askToUndo() {
    const message = 'Its pickups leave the heatmap and the forecast. Bookings and other imports stay.';
    if (await confirm({ title: `Undo ${name}?`, message, action: 'Undo import' }))
      undo.mutate({ params: { id } });
  }
  return (
    <ListRow
      title={name}
      detail={dotted(countOf(rows, 'row'), `${formatDate(from)} to ${formatDate(to)}`)}
      trailing={
        <Button
          kind="secondary"
          size="small"
          label="Undo"
          aria-label={`Undo ${name}`}
          busy={undo.isPending}
          onPress={askToUndo}
        />
      }
    />
  );
}

export function HistoryScreen() {
  const imports = useRead(demandApi.imports, {});
  const { previewed, progress, failure, send, chooseFile, discard } = useHistoryImport();
  return (
    <Screen title="Demand" subtitle="Where and when calls come, and where to park for them">
      <Card flush>
        <ListRow
          icon={Flame}
          tone="blue"
          title="Open the heatmap"
          detail="Pickups, forecast, coverage and standby posts, on the live map"
          onPress={() => go('LiveMap', { layer: 'demand' })}
        />
      </Card>
      {failure !== undefined && <Notice tone="red" title="Nothing was imported" message={failure} />}
      {progress ? (
        <Notice
          icon={Upload}
          title={progress}
          message="Keep this page open. Dispatch carries on meanwhile."
        />
      ) : previewed ? (
        <Preview {...previewed} onSend={send} onDiscard={discard} />
      ) : (
        <Card title="Import past trips">
          <Text tone="muted">
            Save your spreadsheet as CSV. Each row needs a time, and either latitude and longitude, a locality
            or a PIN code; a vehicle type is optional. Up to 1,000,000 rows or 100 MB. You see a preview
            before anything is stored, and other columns, such as patients&apos; names, are never kept.
          </Text>
          <Row>
            <Button icon={Upload} label="Choose a CSV file" onPress={chooseFile} />
          </Row>
        </Card>
      )}
      <QueryView query={imports}>
        {({ items }) =>
          items.length === 0 ? (
            <Quiet message="No history has been imported yet." />
          ) : (
            <Card flush title="Imported files">
              {items.map((file) => (
                <ImportedFile key={file.id} {...file} />
              ))}
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
