import { MAX_IMPORT_BYTES, type ImportReport } from '@ambufleet/core/api/historyImports';
import { istDay } from '@ambufleet/core/time';
import Upload from 'lucide-react-native/icons/upload';
import { ColumnChooser } from '../../components/tables/ColumnChooser';
import { useImportProgress } from '../../data/queries/demand';
import { go } from '../../navigation/go';
import { pickFile } from '../../platform/pickFile';
import { countOf, percent } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { ImportPreview } from './ImportPreview';
import { PastImports } from './PastImports';
import { useHistoryFile } from './useHistoryFile';

const STAGE_NAMES = { reading: 'Reading the rows', placing: 'Finding the places', storing: 'Storing' };
const TOO_LARGE = 'This file is over 100 MB. Split it, and import the parts one after another.';

function Outcome({ report: { imported, from, to } }: { report: ImportReport }) {
  const dates = from && to ? { from: istDay(from), to: istDay(to) } : {};
  return (
    <Notice
      tone={imported > 0 ? 'green' : 'blue'}
      message={
        imported > 0
          ? `Imported ${countOf(imported, 'pickup')}.`
          : 'Nothing was added: these pickups had been imported already.'
      }
      action={
        <Button
          kind="secondary"
          size="small"
          label="See the map"
          onPress={() => go('Demand', { ...dates, layer: 'demand' })}
        />
      }
    />
  );
}

export function HistoryScreen() {
  const { file, report, outline, fault, isReading, uploaded, store, choose, confirm } = useHistoryFile();
  const busy = isReading || store.isPending;
  const progress = useImportProgress(busy).data;
  const isAsking =
    (outline?.sheet === null && outline.sheets.length > 0) ||
    outline?.fields.some(({ undecided }) => undecided.length > 0);

  return (
    <Screen
      title="Import history"
      subtitle="Past trips give the demand map something to go on from the first day."
      footer={
        file && (
          <>
            {store.error && <Notice tone="red" message={store.error.message} />}
            <Row wrap>
              <Button
                label={report ? `Import ${countOf(report.imported, 'pickup')}` : 'Import'}
                disabled={isReading || !report?.imported}
                busy={store.isPending}
                onPress={confirm}
              />
              <Button kind="quiet" label="Cancel" disabled={store.isPending} onPress={() => choose(null)} />
              {busy && (
                <Text tone="muted" role="status">
                  {progress?.stage
                    ? `${STAGE_NAMES[progress.stage]}: ${percent(progress.share)}`
                    : `Uploading: ${percent(uploaded)}`}
                </Text>
              )}
            </Row>
          </>
        )
      }
    >
      <Card>
        <Text>
          Choose your register as an Excel (.xlsx) or CSV file. Each row needs a date and time, and either
          latitude and longitude, a place name or a PIN code. A vehicle type is optional. Other columns, such
          as patients’ names, are not stored.
        </Text>
        <Row>
          <Button
            kind={file ? 'secondary' : 'primary'}
            icon={Upload}
            label="Choose a file"
            disabled={store.isPending}
            onPress={() =>
              pickFile(MAX_IMPORT_BYTES, TOO_LARGE).then((picked) => picked && choose(picked), toastError)
            }
          />
        </Row>
      </Card>
      {store.data && <Outcome report={store.data} />}
      {file && fault && (
        <Notice
          tone={isAsking ? 'amber' : 'red'}
          message={fault}
          action={
            !outline && (
              <Button kind="secondary" size="small" label="Try again" onPress={() => choose({ ...file })} />
            )
          }
        />
      )}
      {file && outline && (
        <Card title={`Columns of ${file.name}`}>
          <ColumnChooser
            outline={outline}
            choices={file}
            showsAll={!report && !isAsking}
            onChange={(choices) => choose({ ...file, ...choices })}
          />
        </Card>
      )}
      {file && report && (
        <ImportPreview
          report={report}
          onDateOrder={(dateOrder) => choose({ ...file, dateOrder })}
          onPinned={() => choose({ ...file })}
        />
      )}
      <PastImports onUndone={() => choose(file && { ...file })} />
    </Screen>
  );
}
