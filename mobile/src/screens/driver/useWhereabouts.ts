import type { Point } from '@ambufleet/core/geo';
import { SECOND } from '@ambufleet/core/time';
import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { useEffect, useState } from 'react';

export interface Whereabouts {
  position: Point | null;
  refused: boolean;
}

const WATCH = { accuracy: Accuracy.Balanced, distanceInterval: 50, timeInterval: 10 * SECOND };

let watched: Point | null = null;

/** The position that `useWhereabouts` has on screen, if it has one. */
export function shownPosition(): Point | null {
  return watched;
}

/** Where the phone is, for the distance to the next stop. It is never sent: tracking is the vehicle's GPS. */
export function useWhereabouts(): Whereabouts {
  const [whereabouts, setWhereabouts] = useState<Whereabouts>({ position: null, refused: false });

  useEffect(() => {
    const watching = requestForegroundPermissionsAsync()
      .then(({ granted }) => {
        if (!granted) throw new Error('Location permission refused');
        return watchPositionAsync(WATCH, ({ coords }) =>
          setWhereabouts({ position: { lat: coords.latitude, lon: coords.longitude }, refused: false }),
        );
      })
      // Location switched off for the whole phone comes to the same as a refusal.
      .catch(() => setWhereabouts({ position: null, refused: true }));
    return () => void watching.then((subscription) => subscription?.remove());
  }, []);

  useEffect(() => {
    watched = whereabouts.position;
    return () => void (watched = null);
  }, [whereabouts]);

  return whereabouts;
}
