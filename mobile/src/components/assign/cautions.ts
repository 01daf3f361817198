import type { Candidate, CandidateWarning } from '@ambufleet/core/api/candidates';
import { dotted, formatAgo, formatTime } from '../../text/format';
import { formatKm } from '../../text/travel';
import { confirm } from '../../ui/confirm';
import { ASSUMED_AT } from '../tracking/assumed';
import { formatBack } from '../tracking/returning';

function warningText(warning: CandidateWarning, candidate: Candidate, now: number): string {
  const { lastFixAt, shiftEnd, assumed, phoneHeardAt } = candidate;
  if (warning === 'shift_ending') return `Shift ends ${formatTime(shiftEnd)}`;
  if (warning === 'silent_phone') return `Phone silent, last heard ${formatAgo(phoneHeardAt ?? now, now)}`;
  if (assumed) return ASSUMED_AT[assumed];
  return lastFixAt ? `Last fix ${formatAgo(lastFixAt, now)}` : 'No GPS position';
}

/** What a dispatcher should know before sending this vehicle. */
export function cautionsOf(candidate: Candidate, now: number): string[] {
  const { warnings, phoneHeardAt, phoneApartKm, backAt } = candidate;
  return [
    ...(backAt ? [dotted('Returning', formatBack(backAt, now))] : []),
    ...warnings.map((warning) => warningText(warning, candidate, now)),
    ...(phoneHeardAt ? [] : ['Phone not heard yet']),
    ...(phoneApartKm === null ? [] : [`Phone ${formatKm(phoneApartKm)} from vehicle`]),
  ];
}

/** Null where a caution says it. */
export function lastHeard({ warnings, phoneHeardAt }: Candidate, now: number): string | null {
  return phoneHeardAt && !warnings.includes('silent_phone')
    ? `Phone heard ${formatAgo(phoneHeardAt, now)}`
    : null;
}

/** A phone that was reporting and has stopped will not ring, so that one case costs a second tap. */
export async function agreeToSend(
  { warnings, driverName, phoneHeardAt }: Candidate,
  now: number,
): Promise<boolean> {
  if (!phoneHeardAt || !warnings.includes('silent_phone')) return true;
  return confirm({
    title: `${driverName}’s phone is silent`,
    message: `It was last heard ${formatAgo(phoneHeardAt, now)}, so it may not ring. If you send this vehicle, call the driver too.`,
    action: 'Send anyway',
    cancel: 'Choose another',
  });
}
