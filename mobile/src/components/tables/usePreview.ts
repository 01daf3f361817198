import { useRef, useState } from 'react';

interface Outcome<File, Report> {
  of: File;
  report?: Report;
  error?: Error;
}

/** A chosen file and what the server makes of it. The last preview stays in view while a changed choice is read. */
export function usePreview<File extends { blob: Blob }, Report>(read: (file: File) => Promise<Report>) {
  const [file, setFile] = useState<File | null>(null);
  const [outcome, setOutcome] = useState<Outcome<File, Report> | null>(null);
  const queue = useRef({ wanted: file, last: Promise.resolve() });

  function choose(chosen: File | null): void {
    setFile(chosen);
    // One at a time, passing over any that a later choice has overtaken.
    const last = queue.current.last.then(async () => {
      if (!chosen || queue.current.wanted !== chosen) return;
      const answer = await read(chosen).then(
        (report) => ({ report }),
        (error: Error) => ({ error }),
      );
      setOutcome({ ...answer, of: chosen });
    });
    queue.current = { wanted: chosen, last };
  }

  const shown = file && outcome?.of.blob === file.blob ? outcome : null;
  return {
    file,
    choose,
    report: shown?.report,
    error: shown?.error,
    isReading: !!file && outcome?.of !== file,
  };
}
