import type { FamilyView } from '@ambufleet/core/api/familyLink';
import { TOKEN_PARAMETER } from '@ambufleet/core/familyLink';
import type { Point } from '@ambufleet/core/geo';
import { SECOND } from '@ambufleet/core/time';

/** A call on a weak network can hang for minutes, and the page would pass old news for live. */
const GIVE_UP_AFTER = 15 * SECOND;

// A chat app may take the full stop after a link for part of it.
const token = new URLSearchParams(location.search).get(TOKEN_PARAMETER)?.match(/^\w+/)?.[0] ?? 'none';
export const linkUrl = `${location.origin}/track/${token}`;

/** Null once the link has ended. The app's own client would bring its schemas, which outweigh this page. */
async function call<Answer>(path: string, request?: RequestInit): Promise<Answer | null> {
  // Older phones lack AbortSignal.timeout.
  const patience = new AbortController();
  setTimeout(() => patience.abort(), GIVE_UP_AFTER);
  const response = await fetch(linkUrl + path, { ...request, signal: patience.signal });
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return (await response.json()) as Answer;
}

export const readView = () => call<FamilyView>('');

export const readRoad = () => call<{ polyline: string | null }>('/road');

export function postLocation(position: Point & { accuracy: number }): Promise<unknown> {
  const headers = { 'content-type': 'application/json' };
  return call('/location', { method: 'POST', headers, body: JSON.stringify(position) });
}
