import { demandApi, MAX_IMPORT_BYTES, type ImportReport } from '@ambufleet/core/api/demand';
import { SECOND } from '@ambufleet/core/time';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { countOf } from '../../../format';
import { pickFile, type PickedFile } from '../../../platform/pickFile';
import { api } from '../../../queries/api';
import { refreshReads, useRead } from '../../../queries/hooks';
import { toast, toastError } from '../../../ui/toast';
import { percent } from '../wording';

const STAGE_NAMES = { reading: 'Reading rows', placing: 'Placing pickups', storing: 'Storing' };

export interface Sending {
  file: PickedFile;
  preview: boolean;
  dateOrder?: NonNullable<ImportReport['assumedDateOrder']>;
}

/** A file is sent twice: once to be previewed, and again to be stored. */
export function useHistoryImport() {
  const client = useQueryClient();
  const [previewed, setPreviewed] = useState<(Sending & { report: ImportReport }) | null>(null);
  const [sentShare, setSentShare] = useState(0);
  const sending = useMutation({
    async mutationFn({ file: { name, blob }, ...query }: Sending) {
      if (blob.size > MAX_IMPORT_BYTES)
        throw new Error('The file is larger than 100 MB. Split it, and import the parts one after another.');
      setSentShare(0);
      return api(demandApi.importHistory, {
        query: { ...query, name: name.slice(-200) },
        upload: { contentType: 'text/csv', data: blob },
        timeout: 0,
        onUploadProgress: ({ progress = 0 }) => setSentShare(progress),
      });
    },
    onSuccess(report, sent) {
      setPreviewed(sent.preview ? { ...sent, report } : null);
      if (sent.preview) return;
      toast(`Imported ${countOf(report.imported, 'pickup')}`);
      void refreshReads(client);
    },
  });
  const onServer = useRead(
    demandApi.importProgress,
    {},
    { enabled: sending.isPending, poll: SECOND / 2 },
  ).data;
  const progress =
    onServer?.stage && sentShare === 1
      ? `${STAGE_NAMES[onServer.stage]}: ${percent(onServer.share)}`
      : `Sending: ${percent(sentShare)}`;

  async function choose() {
    const file = await pickFile();
    if (!file) return;
    setPreviewed(null);
    sending.mutate({ file, preview: true });
  }

  return {
    previewed,
    progress: sending.isPending ? progress : null,
    failure: sending.error?.message,
    send: sending.mutate,
    chooseFile: () => choose().catch(toastError),
    discard: () => setPreviewed(null),
  };
}
