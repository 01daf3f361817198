import type { BoardedSpot } from '@ambufleet/core/api/intake';
import { distanceKm } from '@ambufleet/core/geo';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { boxHolding, withWords } from '../../../components/place/chosenPlace';
import { formatDate } from '../../../text/format';
import { formatKm } from '../../../text/travel';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import type { FormStop } from '../values';
import type { Stops } from './useStops';

/** A pin this near the spot is at its door already. */
const AT_DOOR_KM = 0.05;
/** A pin this near the spot, or the earlier pin, may be another try at the same address. */
const SAME_ADDRESS_KM = 1;

function mayBeAt({ text, place }: FormStop, spot: BoardedSpot): boolean {
  if (!place) return text.trim() === '';
  return [spot, spot.bookedPin].some((point) => distanceKm(place, point) <= SAME_ADDRESS_KM);
}

/** Where the vehicle stood when this caller's patient last boarded. */
export function BoardedSpotOffer({ editor, stop }: { editor: Stops; stop: FormStop }) {
  const { key, place } = stop;
  const spots = editor.boardedSpots;
  const isTaken = place && !place.approximate && spots.some((each) => distanceKm(place, each) <= AT_DOOR_KM);
  const spot = !isTaken && spots.find((each) => mayBeAt(stop, each));
  if (!spot) return null;
  const where = place ? `${formatKm(distanceKm(place, spot))} from this pin` : `at ${spot.address}`;
  const take = () => {
    editor.setPlace(key, boxHolding(spot));
    editor.setDirections(key, withWords(stop.directions, spot.directions));
  };
  return (
    <Notice
      icon={MapPinCheck}
      message={`On ${formatDate(spot.boardedAt)} this caller's patient boarded ${where}.`}
      action={<Button size="small" kind="secondary" label="Use that spot" onPress={take} />}
    />
  );
}
