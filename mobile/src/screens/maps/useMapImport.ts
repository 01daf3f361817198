import {
  IMPORT_STEP_LABELS,
  mapsApi,
  MAX_MAP_UPLOAD_BYTES,
  TOO_LARGE_TO_UPLOAD,
  type MapStatus,
} from '@ambufleet/core/api/maps';
import { SECOND } from '@ambufleet/core/time';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { api } from '../../data/api';
import { POLL, readKey, refreshReads, useRead } from '../../data/queries/hooks';
import { type PickedFile, pickFile } from '../../platform/pickFile';
import { messageOf } from '../../text/format';
import { toast } from '../../ui/toast';

export interface ImportActivity {
  fileName: string;
  label: string;
  percent: number;
  /** Only while the file is still being sent. */
  cancel?: () => void;
}

interface MapImport {
  status: UseQueryResult<MapStatus>;
  activity: ImportActivity | null;
  failure: string | null;
  chooseFile: () => Promise<void>;
  /** A chosen file that waits for the owner's yes. */
  offer: { file: PickedFile; onImport: (otherCities: string[]) => Promise<void>; onClose: () => void } | null;
}

/** Sending a file, and then following the server's import of it. */
export function useMapImport(): MapImport {
  const client = useQueryClient();
  const status = useRead(mapsApi.status, {}, { poll: (data) => (data?.importing ? SECOND / 2 : POLL) });
  const [sending, setSending] = useState<ImportActivity | null>(null);
  const [chosen, setChosen] = useState<PickedFile | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { map, importing, importError } = status.data ?? {};

  const importedAt = status.data && (map?.importedAt ?? 'never');
  const seenImportedAt = useRef(importedAt);
  useEffect(() => {
    if (seenImportedAt.current && seenImportedAt.current !== importedAt) {
      toast('The new map is in use.');
      void refreshReads(client);
    }
    seenImportedAt.current = importedAt;
  }, [client, importedAt]);

  async function chooseFile(): Promise<void> {
    await pickFile(MAX_MAP_UPLOAD_BYTES, TOO_LARGE_TO_UPLOAD).then(setChosen, (error: unknown) =>
      setRefusal(messageOf(error)),
    );
  }

  async function send(file: PickedFile, otherCities: string[]): Promise<void> {
    const stop = new AbortController();
    setChosen(null);
    try {
      const show = (percent: number) =>
        setSending({ fileName: file.name, label: 'Sending the file', percent, cancel: () => stop.abort() });
      setRefusal(null);
      show(0);
      const started = await api(mapsApi.upload, {
        query: { fileName: file.name, city: otherCities },
        upload: { contentType: 'application/octet-stream', data: file.blob },
        timeout: 0,
        signal: stop.signal,
        onUploadProgress: ({ progress = 0 }) => show(Math.round(100 * progress)),
      });
      client.setQueryData(readKey(mapsApi.status, {}), started);
    } catch (error) {
      if (!stop.signal.aborted) setRefusal(messageOf(error));
    }
    setSending(null);
  }

  const activity =
    sending ?? (importing ? { ...importing, label: IMPORT_STEP_LABELS[importing.step] } : null);
  const offer = chosen && {
    file: chosen,
    onImport: (otherCities: string[]) => send(chosen, otherCities),
    onClose: () => setChosen(null),
  };
  return { offer, status, activity, failure: activity ? null : (refusal ?? importError ?? null), chooseFile };
}
