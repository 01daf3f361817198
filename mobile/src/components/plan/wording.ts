import type { Answer } from '@ambufleet/core/api/endpoint';
import type { planApi, PlanRun } from '@ambufleet/core/api/plan';
import { dotted, formatTime } from '../../text/format';

export function nameRun({ number, patientName }: PlanRun): string {
  return dotted(number, patientName);
}

export function hoursOf({ start, end }: { start: string; end: string }): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** `Makes B-000123 (09:30) 25 min late, and 1 more` */
export function upsetOf(
  upsets: Answer<typeof planApi.upsets>['items'],
  vehicleId: string | null,
): string | null {
  const [first, ...more] = upsets.filter((upset) => upset.vehicleId === vehicleId);
  if (!first) return null;
  const rest = more.length > 0 ? `, and ${more.length} more` : '';
  return `Makes ${first.number} (${formatTime(first.start)}) ${first.lateMinutes} min late${rest}`;
}
