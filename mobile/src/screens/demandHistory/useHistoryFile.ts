import { historyImportsApi, type ImportReport } from '@ambufleet/core/api/historyImports';
import type { DateOrder, TableChoices, TableOutline } from '@ambufleet/core/api/tables';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { outlineOf } from '../../components/tables/outlineOf';
import { api } from '../../data/api';
import { useWrite } from '../../data/queries/hooks';
import type { PickedFile } from '../../platform/pickFile';

export interface HistoryFile extends PickedFile, TableChoices {
  dateOrder?: DateOrder;
}

interface Preview {
  of: HistoryFile;
  report?: ImportReport;
  outline?: TableOutline;
  fault?: string;
}

/** The chosen file, its preview and its import. The last preview stays in view while the next is made. */
export function useHistoryFile() {
  const [file, setFile] = useState<HistoryFile | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [uploaded, setUploaded] = useState(0);
  const queue = useRef({ wanted: file, last: Promise.resolve() });
  const store = useWrite(historyImportsApi.create, { onSuccess: () => setFile(null) });

  const callFor = ({ name, blob, ...choices }: HistoryFile, isPreview: boolean) => ({
    query: { ...choices, name: name.slice(0, 200), preview: isPreview },
    upload: { contentType: 'application/octet-stream', data: blob },
    timeout: 0,
    onUploadProgress: (event: { progress?: number }) => setUploaded(event.progress ?? 0),
  });

  function choose(chosen: HistoryFile | null): void {
    setFile(chosen);
    store.reset();
    // One at a time, passing over any that a later choice has overtaken.
    const last = queue.current.last.then(async () => {
      if (!chosen || queue.current.wanted !== chosen) return;
      const outcome = await api(historyImportsApi.create, callFor(chosen, true)).then(
        (report) => ({ report, outline: report.table }),
        (error: Error) => ({ fault: error.message, outline: outlineOf(error) }),
      );
      setPreview({ ...outcome, of: chosen });
    });
    queue.current = { wanted: chosen, last };
  }

  return {
    file,
    preview: file && preview?.of.blob === file.blob ? preview : null,
    isReading: !!file && preview?.of !== file,
    uploaded,
    store,
    choose,
    // Sending a file twice adds nothing, and another file of the same name must not pass for a repeat.
    confirm: () => file && store.mutate({ ...callFor(file, false), idempotencyKey: randomUUID() }),
  };
}
