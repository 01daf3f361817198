import type { Point } from '@ambufleet/core/geo';
import { useMemo, useState } from 'react';
import { MapCanvas } from '../../map/MapCanvas';
import { corner } from '../../theme';
import { unnamedPin, type ChosenPlace } from './chosenPlace';

interface PinMapProps {
  place: (Point & { address: string }) | null | undefined;
  onMove: (place: ChosenPlace) => void;
}

/** A dialog's small map. Moving the pin to the very gate keeps the address that was searched for. */
export function PinMap({ place, onMove }: PinMapProps) {
  const [pinnedAddress, setPinnedAddress] = useState<string>();
  const stops = useMemo(
    () => (place ? [{ ...place, id: 'place', kind: 'pickup' as const, number: 1, name: place.address }] : []),
    [place],
  );

  function pin(point: Point): void {
    const moved = { ...unnamedPin(point), ...(place && { address: place.address }) };
    setPinnedAddress(moved.address);
    onMove(moved);
  }

  return (
    <MapCanvas
      label="Position of the place"
      style={{ flex: 0, flexBasis: 200, borderRadius: corner.card }}
      stops={stops}
      camera={{
        key: place?.address ?? '',
        points: place?.address === pinnedAddress ? [] : stops,
        maxZoom: 16,
      }}
      onPress={pin}
      onStopMove={(_, point) => pin(point)}
    />
  );
}
