import type { ImportProgress } from '@ambufleet/core/api/maps';

/** In order, each with its step and its percentage of the time, for a file kept whole and one that is trimmed. */
const STAGES = [
  { name: 'surveying', step: 'reading', whole: 0, trimmed: 12 },
  { name: 'linking', step: 'reading', whole: 0, trimmed: 31 },
  { name: 'copying', step: 'reading', whole: 10, trimmed: 17 },
  { name: 'collecting', step: 'drawing', whole: 15, trimmed: 4 },
  { name: 'drawing', step: 'drawing', whole: 15, trimmed: 11 },
  { name: 'routing', step: 'routing', whole: 59, trimmed: 24 },
  { name: 'finishing', step: 'finishing', whole: 1, trimmed: 1 },
] as const;

export type Report = (stage: (typeof STAGES)[number]['name'], fraction: number) => void;

/** Turns how far each stage has got into one percentage that only rises. */
export function createProgress(isTrimmed: boolean, onProgress?: (progress: ImportProgress) => void): Report {
  const shares = STAGES.map(({ whole, trimmed }): number => (isTrimmed ? trimmed : whole));
  let reported = -1;
  return (stage, fraction) => {
    const index = STAGES.findIndex(({ name }) => name === stage);
    const before = shares.slice(0, index).reduce((sum, share) => sum + share, 0);
    const percent = Math.floor(before + fraction * shares[index]!);
    if (percent <= reported) return;
    reported = percent;
    onProgress?.({ step: STAGES[index]!.step, percent });
  };
}
