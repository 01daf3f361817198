import { MAX_IMPORT_BYTES, historyImportsApi } from '@ambufleet/core/api/historyImports';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useImportProgress } from '../../data/queries/demand';
import { useWrite } from '../../data/queries/hooks';
import { go } from '../../navigation/go';
import { pickFile, type PickedFile } from '../../platform/pickFile';
import { countOf, percent } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { ImportPreview, type DateOrder } from './ImportPreview';
import { PastImports } from './PastImports';

const STAGE_NAMES = { reading: 'Reading the rows', placing: 'Finding the places', storing: 'Storing' };
const TOO_LARGE = 'This file is over 100 MB. Split it, and import the parts one after another.';

interface Chosen extends PickedFile {
  dateOrder?: DateOrder;
}

export function HistoryScreen() {
  const [file, setFile] = useState<Chosen | null>(null);
  const [uploaded, setUploaded] = useState(0);
  const preview = useWrite(historyImportsApi.create);
  const store = useWrite(historyImportsApi.create, { onSuccess: () => setFile(null) });
  const busy = preview.isPending || store.isPending;
  const progress = useImportProgress(busy).data;

  const callFor = ({ name, blob, dateOrder }: Chosen, isPreview: boolean) => ({
    query: { name: name.slice(0, 200), dateOrder, preview: isPreview },
    upload: { contentType: 'text/csv', data: blob },
    timeout: 0,
    onUploadProgress: (event: { progress?: number }) => setUploaded(event.progress ?? 0),
  });

  function choose(chosen: Chosen | null) {
    if (!chosen) return;
    setFile(chosen);
    store.reset();
    preview.reset();
    preview.mutate(callFor(chosen, true));
  }

  const fault = (preview.error ?? store.error)?.message;
  const report = file && preview.data;
  return (
    <Screen
      title="Import history"
      subtitle="Past trips give the demand map something to go on from the first day."
      footer={
        report && (
          <Row>
            <Button
              label={`Import ${countOf(report.imported, 'pickup')}`}
              disabled={report.imported === 0}
              busy={store.isPending}
              onPress={() => store.mutate(callFor(file, false))}
            />
            <Button kind="quiet" label="Cancel" disabled={busy} onPress={() => setFile(null)} />
          </Row>
        )
      }
    >
      <Card>
        <Text>
          Save your spreadsheet as CSV. Each row needs a date and time, and either latitude and longitude, a
          locality or a PIN code. A vehicle type is optional. Other columns, such as names, are not stored.
        </Text>
        <Row>
          <Button
            kind={report ? 'secondary' : 'primary'}
            icon={Upload}
            label="Choose a CSV file"
            busy={busy}
            onPress={() => pickFile(MAX_IMPORT_BYTES, TOO_LARGE).then(choose, toastError)}
          />
        </Row>
      </Card>
      {busy && (
        <Notice
          message={
            progress?.stage
              ? `${STAGE_NAMES[progress.stage]}: ${percent(progress.share)}`
              : `Uploading: ${percent(uploaded)}`
          }
        />
      )}
      {fault && <Notice tone="red" message={fault} />}
      {store.data && (
        <Notice
          tone="green"
          message={`Imported ${countOf(store.data.imported, 'pickup')}.`}
          action={
            <Button
              kind="secondary"
              size="small"
              label="See the map"
              onPress={() => go('LiveMap', { layer: 'demand' })}
            />
          }
        />
      )}
      {report && (
        <ImportPreview
          name={file.name}
          report={report}
          onDateOrder={(dateOrder) => choose({ ...file, dateOrder })}
        />
      )}
      <PastImports />
    </Screen>
  );
}
