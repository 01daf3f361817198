import { ApiError } from '@ambufleet/core/api/client';
import { historyImportsApi } from '@ambufleet/core/api/historyImports';
import { tableOutline, type DateOrder, type TableChoices } from '@ambufleet/core/api/tables';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { usePreview } from '../../components/tables/usePreview';
import { api } from '../../data/api';
import { useWrite } from '../../data/queries/hooks';
import type { PickedFile } from '../../platform/pickFile';

interface HistoryFile extends PickedFile, TableChoices {
  dateOrder?: DateOrder;
}

export function useHistoryFile() {
  const [uploaded, setUploaded] = useState(0);
  const callFor = ({ name, blob, ...choices }: HistoryFile, preview: boolean) => ({
    query: { ...choices, name: name.slice(0, 200), preview },
    upload: { contentType: 'application/octet-stream', data: blob },
    timeout: 0,
    onUploadProgress: (event: { progress?: number }) => setUploaded(event.progress ?? 0),
  });
  const { file, choose, report, error, isReading } = usePreview((chosen: HistoryFile) =>
    api(historyImportsApi.create, callFor(chosen, true)),
  );
  const store = useWrite(historyImportsApi.create, { onSuccess: () => choose(null) });

  return {
    ...{ file, report, isReading, uploaded, store },
    fault: error?.message,
    outline: error instanceof ApiError ? tableOutline.safeParse(error.problem.table).data : report?.table,
    choose(chosen: HistoryFile | null): void {
      store.reset();
      choose(chosen);
    },
    // Sending a file twice adds nothing, and another file of the same name must not pass for a repeat.
    confirm: () => file && store.mutate({ ...callFor(file, false), idempotencyKey: randomUUID() }),
  };
}
