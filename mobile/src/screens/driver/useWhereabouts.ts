import type { Point } from '@ambufleet/core/geo';
import { MINUTE } from '@ambufleet/core/time';
import { useSelector } from 'react-redux';
import { access, isUsable, lastPosition } from '../../data/duty/sharing';
import { serverNow } from '../../platform/clock';

/** Where the phone is, unless that is old news. */
export function shownPosition(): Point | null {
  const position = lastPosition.get();
  return position && serverNow() - position.at < MINUTE ? { lat: position.lat, lon: position.lon } : null;
}

/** For the distance to the next stop. Location that is switched off, or not agreed to, comes to the same as a refusal. */
export function useWhereabouts(): { position: Point | null; refused: boolean } {
  useSelector(lastPosition.select);
  const found = useSelector(access.select);
  return { position: shownPosition(), refused: found !== null && !isUsable(found) };
}
