import { useEffect, useState } from 'react';

const SETTLE_MS = 600;

/** False for a moment after `showing` changes, so that a double tap, or one already on its way, cannot press what comes next. */
export function useSettled(showing: string): boolean {
  const [settled, setSettled] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(showing), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [showing]);
  return settled === showing;
}
