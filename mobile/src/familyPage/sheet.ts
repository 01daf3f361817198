import type { FamilyView } from '@ambufleet/core/api/familyLink';
import {
  Ambulance,
  Check,
  createElement,
  LocateFixed,
  MapPin,
  Phone,
  Scan,
  Unlink,
  X,
  type IconNode,
} from 'lucide';
import type { LocationState } from './locate';
import { storyOf } from './story';
import { WORDS, type Language, type Words } from './words';

export interface PageState {
  language: Language;
  /** Undefined until the first answer, and null once the link has ended. */
  view?: FamilyView | null;
  isOffline: boolean;
  location: LocationState;
}

export function part(id: string): HTMLElement {
  return document.getElementById(id)!;
}

/** Hides a part that has nothing to say. Unchanged text is left alone, or a screen reader would repeat it. */
export function say(id: string, text: string | false | null | undefined): void {
  const holder = part(id).querySelector('span') ?? part(id);
  part(id).hidden = !text;
  if (holder.textContent !== (text || '')) holder.textContent = text || '';
}

function icon(shape: IconNode): SVGElement {
  return createElement(shape, { 'aria-hidden': 'true' });
}

export function addIcons(): void {
  const icons = { callDriver: Phone, callOffice: Phone, sendLocation: LocateFixed, recentre: Scan };
  for (const [id, shape] of Object.entries(icons)) part(id).prepend(icon(shape));
}

export function otherThan(language: Language): Language {
  return language === 'en' ? 'hi' : 'en';
}

const EMBLEMS: Partial<Record<string, [IconNode, mood?: 'done' | 'closed']>> = {
  unbooked: [MapPin],
  over: [Check, 'done'],
  cancelled: [X, 'closed'],
  ended: [Unlink, 'closed'],
};

/** It stands where the map will be, or would have been. */
function drawEmblem(stage = ''): void {
  const [shape, mood = ''] = EMBLEMS[stage] ?? [Ambulance];
  part('emblem').dataset.mood = mood;
  part('emblem').replaceChildren(icon(shape));
}

function drawSteps(words: Words, reached = 0): void {
  const steps = words.steps.map((textContent, index) => {
    const className = index < reached ? 'reached' : '';
    const step = Object.assign(document.createElement('li'), { textContent, className });
    if (index === reached - 1) step.setAttribute('aria-current', 'step');
    return step;
  });
  part('steps').hidden = reached === 0;
  part('steps').replaceChildren(...steps);
}

function drawCall(id: string, label: string, phone: string | null | undefined): void {
  say(id, phone && label);
  part(id).setAttribute('href', `tel:${phone ?? ''}`);
}

function drawLocating(words: Words, state: LocationState): void {
  const wasSent = state === 'sent' || state === 'rough';
  say('sendLocation', state !== 'insecure' && (wasSent ? words.sendAgain : words.sendLocation));
  part('sendLocation').classList.toggle('primary', state !== 'sent');
  say('locationNote', words.location[state]);
  part('locationNote').classList.toggle('notice', state !== 'idle');
  part('locationNote').classList.toggle('sent', state === 'sent');
}

export function drawSheet({ language, view, isOffline, location }: PageState): void {
  const words = WORDS[language];
  const story = view ? storyOf(view, language) : undefined;
  const waiting = isOffline ? words.unreachable : [words.loading];
  const [headline, detail] = view === null ? words.ended : waiting;

  document.documentElement.lang = language;
  document.title = [story?.figure, view?.operator.name ?? headline].filter(Boolean).join(' · ');
  say('language', WORDS[otherThan(language)].language);
  part('language').lang = otherThan(language);
  part('recentre').setAttribute('aria-label', words.recentre);
  say('operator', view?.operator.name);
  const isDoubtful = isOffline || !!view?.arrival?.eta?.oldFixAt;
  part('operator').classList.toggle('live', !isDoubtful);
  part('figure').classList.toggle('doubtful', isDoubtful);
  drawEmblem(view === null ? 'ended' : story?.stage);

  say('offline', view && isOffline && words.offline);
  say('headline', story?.headline ?? headline);
  say('figure', story?.figure);
  say('detail', story?.detail ?? detail);
  say('caution', story?.caution);
  drawSteps(words, story?.stepsReached);

  part('crew').hidden = !view?.vehicle;
  say('plate', view?.vehicle?.regNumber);
  say('driver', view?.driver && words.driver(view.driver.firstName));
  drawCall('callDriver', words.callDriver, view?.driver?.phone);
  part('locating').hidden = !view?.takesLocation;
  drawLocating(words, location);
  drawCall('callOffice', words.callOffice, view?.operator.phone);
  say('number', view?.number && words.number(view.number));
}
