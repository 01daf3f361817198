import { useCallback, useState } from 'react';

/** What the camera was last told to show. Nothing but the user's own acts changes it. */
export type CameraTarget = 'fleet' | 'everything' | 'selection' | 'follow' | 'demand' | 'nothing';

interface Aim {
  target: CameraTarget;
  /** Differs each time, so that asking for the same target again moves the view again. */
  key: string;
  aimAt: (target: CameraTarget) => void;
}

interface Cues {
  selectedId: string | undefined;
  /** Was chosen on the map, where it is already in view. */
  inView: boolean;
  demandKey: string | undefined;
}

/** Selections come from links and Back as well as from taps, so the aim follows the cues and not the events. */
export function useCameraTarget({ selectedId, inView, demandKey }: Cues): Aim {
  const [aim, setAim] = useState<{ target: CameraTarget; turn: number }>({
    target: selectedId ? 'selection' : 'fleet',
    turn: 0,
  });
  const aimAt = useCallback((target: CameraTarget) => setAim(({ turn }) => ({ target, turn: turn + 1 })), []);

  const [seen, setSeen] = useState({ selectedId, demandKey: undefined as string | undefined });
  if (seen.selectedId !== selectedId || seen.demandKey !== demandKey) {
    setSeen({ selectedId, demandKey });
    if (seen.selectedId !== selectedId) aimAt(selectedId && !inView ? 'selection' : 'nothing');
    else if (demandKey && !selectedId) aimAt('demand');
  }
  return { target: aim.target, key: String(aim.turn), aimAt };
}
