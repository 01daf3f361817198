import { CLOCK_TOLERANCE, type Report } from '../fix';
import type { Draft, EditedVehicle } from '../fleet/draft';
import { isImpossible } from './jump';

/** SOS: one alert a press, however wrong the message's time or position, and however often it is sent again. */
export function checkPanic(draft: Draft, edited: EditedVehicle, report: Report): void {
  const { fix: marker, memory } = edited.tracker;
  const { sos, signalsAt: at, lat, lon } = report;
  const last = memory.sos;
  // A press dated ahead must not mask those that follow it.
  if (last && (at === last.at || (at < last.at && last.at <= draft.now + CLOCK_TOLERANCE))) return;
  if (!sos) {
    // A heartbeat says nothing of the button.
    const isReset =
      report.attributes?.emergency !== undefined || (report.located && report.at > (last?.at ?? 0));
    if (last?.latched && isReset) memory.sos = { at: last.at };
    return;
  }
  memory.sos = { at, ...sos };
  // A tracker that nobody has reset can still be pressed again.
  if (sos.latched && last?.latched && (!sos.pressed || last.pressed)) return;
  const isPlaced = report.located && !report.vague && !(marker && isImpossible(marker, report));
  draft.raise(edited, 'sos', isPlaced ? { lat, lon } : undefined);
}
