import type { FamilyView } from '@ambufleet/core/api/familyLink';
import { formatIst, MINUTE, toMillis, type Moment } from '@ambufleet/core/time';
import { WORDS, type Language, type Words } from './words';

/** How many of the four steps each stage has reached. */
const STEPS_REACHED = {
  ...{ unbooked: 0, cancelled: 0, finding: 1, its_time: 1, patient_ready: 1, resuming: 1 },
  ...{ coming: 2, here: 2, relief: 3, riding: 3, there: 4, over: 4 },
};

function stageOf({ status, number, waitsFor, arrival, isRelief }: FamilyView): keyof typeof STEPS_REACHED {
  if (number === null) return 'unbooked';
  if (status === 'cancelled') return status;
  if (status === 'pending') return waitsFor ?? 'finding';
  if (status === 'dropped' || status === 'completed') return 'over';
  if (isRelief) return 'relief';
  if (status === 'picked_up' || arrival?.to === 'drop') return arrival?.arrivedAt ? 'there' : 'riding';
  return arrival?.arrivedAt ? 'here' : 'coming';
}

function clockTime(moment: Moment): string {
  return formatIst(moment, 'h:mm a');
}

function spanOf(minutes: number, words: Words): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} ${words.hours}`, rest > 0 && `${rest} ${words.minutes}`]
    .filter(Boolean)
    .join(' ');
}

/** What the page says of a trip. `figure` is the one thing that it says large. */
export function storyOf(view: FamilyView, language: Language) {
  const [words, stage] = [WORDS[language], stageOf(view)];
  const [headline, detail] = words[stage];
  const story = { stage, headline, detail, figure: '', caution: '', stepsReached: STEPS_REACHED[stage] };
  if (view.scheduledAt) {
    const day = new Date(view.scheduledAt).toLocaleDateString(`${language}-IN`, {
      ...{ weekday: 'long', day: 'numeric', month: 'long' },
      timeZone: 'Asia/Kolkata',
    });
    return { ...story, figure: clockTime(view.scheduledAt), detail: day };
  }
  const eta = !view.arrival?.arrivedAt && stage !== 'relief' && view.arrival?.eta;
  if (!eta) return story;
  const minutes = Math.max(1, eta.minutes);
  const roughness = eta.source === 'estimate' ? words.estimate : '';
  return {
    ...story,
    figure: spanOf(minutes, words),
    detail: `${words.around(clockTime(toMillis(view.now) + minutes * MINUTE))} · ${eta.km} ${words.km}`,
    caution: eta.oldFixAt ? words.oldFix(clockTime(eta.oldFixAt)) : roughness,
  };
}
