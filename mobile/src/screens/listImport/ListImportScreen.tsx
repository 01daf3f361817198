import { listsApi, type ListChoices } from '@ambufleet/core/api/lists';
import { usePreview } from '../../components/tables/usePreview';
import { api } from '../../data/api';
import { useWrite } from '../../data/queries/hooks';
import { goBack } from '../../navigation/go';
import type { PickedFile } from '../../platform/pickFile';
import { countOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FileSource } from './FileSource';
import { ImportProgress } from './ImportProgress';
import { SheetCard } from './SheetCard';
import { countWith, tally } from './tally';

type ListFile = PickedFile & ListChoices;

function callFor({ blob, sheets, columns }: ListFile, preview: boolean) {
  return {
    query: { sheets, columns, preview },
    upload: { contentType: 'application/octet-stream', data: blob },
    timeout: 0,
  };
}

export function ListImportScreen() {
  const preview = usePreview((chosen: ListFile) => api(listsApi.import, callFor(chosen, true)));
  const store = useWrite(listsApi.import);
  const { file, isReading, error } = preview;
  const { sheets = [] } = store.data ?? preview.report ?? {};
  const rows = sheets.flatMap((sheet) => sheet.rows);
  const wanted = countWith(rows, 'added', 'changed');
  const unsettled = sheets.find(({ fault }) => fault);

  function choose(chosen: ListFile | null): void {
    if (store.isPending) return;
    store.reset();
    preview.choose(chosen);
  }

  const footer = store.data ? (
    <Notice
      tone={countWith(rows, 'refused') > 0 ? 'amber' : 'green'}
      message={`Imported: ${tally(rows, true)}.`}
      action={<Button kind="secondary" size="small" label="Done" onPress={goBack} />}
    />
  ) : (
    file && (
      <>
        {store.error && (
          <Notice tone="red" message={`${store.error.message} Importing again adds nothing twice.`} />
        )}
        {isReading && <ImportProgress doing="Checking the rows" />}
        {store.isPending && <ImportProgress doing="Importing" />}
        <Row wrap>
          <Button
            label={wanted > 0 ? `Import ${countOf(wanted, 'row')}` : 'Import'}
            disabled={isReading || !!unsettled || wanted === 0}
            busy={store.isPending}
            onPress={() => store.mutate(callFor(file, false))}
          />
          <Button kind="quiet" label="Cancel" disabled={store.isPending} onPress={() => choose(null)} />
          <Text tone="muted" role="status">
            {!isReading &&
              !error &&
              (unsettled
                ? unsettled.name && `Settle the sheet “${unsettled.name}”, or leave it out.`
                : tally(rows, false))}
          </Text>
        </Row>
      </>
    )
  );

  return (
    <Screen
      title="Import lists"
      subtitle="Vehicles, people, hospitals, rate cards, saved places and the roster."
      footer={footer}
    >
      <FileSource disabled={store.isPending} onChoose={choose} />
      {file && error && (
        <Notice
          tone="red"
          message={error.message}
          action={
            <Button kind="secondary" size="small" label="Try again" onPress={() => choose({ ...file })} />
          }
        />
      )}
      {file &&
        sheets.map((sheet, index) => (
          <SheetCard
            key={sheet.name}
            title={sheet.name ?? file.name}
            sheet={sheet}
            number={index + 1}
            choices={store.data ? undefined : file}
            onChange={(choices) => choose({ ...file, ...choices })}
          />
        ))}
    </Screen>
  );
}
