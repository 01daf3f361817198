import { useCallback, useState } from 'react';

/** What the camera was last told to show. Nothing but the user's own acts changes it. */
export type Subject = 'fleet' | 'everything' | 'selection' | 'follow' | 'demand' | 'nothing';

interface Aim {
  subject: Subject;
  /** Differs each time, so that asking for the same subject again moves the view again. */
  key: string;
  aimAt: (subject: Subject) => void;
}

interface Cues {
  selectedId: string | undefined;
  /** Was chosen on the map, where it is already in view. */
  inView: boolean;
  demandKey: string | undefined;
}

/** Selections come from links and Back as well as from taps, so the aim follows the cues and not the events. */
export function useAim({ selectedId, inView, demandKey }: Cues): Aim {
  const [aim, setAim] = useState<{ subject: Subject; turn: number }>({
    subject: selectedId ? 'selection' : 'fleet',
    turn: 0,
  });
  const aimAt = useCallback((subject: Subject) => setAim(({ turn }) => ({ subject, turn: turn + 1 })), []);

  const [seen, setSeen] = useState({ selectedId, demandKey: undefined as string | undefined });
  if (seen.selectedId !== selectedId || seen.demandKey !== demandKey) {
    setSeen({ selectedId, demandKey });
    if (seen.selectedId !== selectedId) aimAt(selectedId && !inView ? 'selection' : 'nothing');
    else if (demandKey && !selectedId) aimAt('demand');
  }
  return { subject: aim.subject, key: String(aim.turn), aimAt };
}
