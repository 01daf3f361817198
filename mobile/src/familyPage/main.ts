import { SECOND } from '@ambufleet/core/time';
import { GROUND } from '../map/palette';
import { color, corner, lift, size, tones } from '../theme';
import { readView } from './link';
import { sendLocation } from './locate';
import { addIcons, drawSheet, otherThan, part, type PageState } from './sheet';
import type { Language } from './words';

const POLL = 5 * SECOND;
const LANGUAGE_PARAMETER = 'lang';

function applyTheme(): void {
  const set = (prefix: string, values: object, unit = '') => {
    for (const [name, value] of Object.entries(values))
      document.documentElement.style.setProperty(`--${prefix}${name}`, `${value}${unit}`);
  };
  set('', { ...color, ...lift, land: GROUND.land });
  set('corner-', corner, 'px');
  set('size-', size, 'px');
  for (const [tone, shades] of Object.entries(tones)) set(`${tone}-`, shades);
}

const address = new URL(location.href);

function firstLanguage(): Language {
  return /^hi\b/.test(address.searchParams.get(LANGUAGE_PARAMETER) ?? navigator.language) ? 'hi' : 'en';
}

const state: PageState = {
  language: firstLanguage(),
  isOffline: false,
  location: isSecureContext ? 'idle' : 'insecure',
};
let mapDrawer: Promise<((state: PageState) => void) | null> | undefined;

function update(change: Partial<PageState>): void {
  drawSheet(Object.assign(state, change));
  const { view } = state;
  // Without WebGL, or the data to fetch a map, the words still say everything.
  if (view?.pickup ?? view?.drop ?? view?.vehicle)
    mapDrawer ??= import('./tripMap').then(({ startTripMap }) => startTripMap()).catch(() => null);
  void mapDrawer?.then((draw) => draw?.(state));
}

let nextPoll: ReturnType<typeof setTimeout> | undefined;
let isPolling = false;

async function poll(): Promise<void> {
  if (isPolling || state.view === null || (document.hidden && state.view)) return;
  clearTimeout(nextPoll);
  isPolling = true;
  const news = await readView().then(
    (view) => ({ view, isOffline: false }),
    () => ({ isOffline: true }),
  );
  isPolling = false;
  nextPoll = setTimeout(poll, POLL);
  update(news);
}

part('language').addEventListener('click', () => {
  update({ language: otherThan(state.language) });
  // In the address, the choice survives a reload and goes along when the page is shared.
  address.searchParams.set(LANGUAGE_PARAMETER, state.language);
  history.replaceState(null, '', address);
});
part('sendLocation').addEventListener('click', () => {
  if (state.location !== 'searching') sendLocation((location) => update({ location }));
});
document.addEventListener('visibilitychange', poll);
addEventListener('online', poll);

void poll();
applyTheme();
addIcons();
update({});
