import type { Problem } from './api/fields';
import { EDITABLE_FIELDS, fieldLabel } from './fieldChanges';

/** Inputs that no record's form edits, and whose own name does not read as words. */
const LABELS: Record<string, string> = {
  at: 'The time',
  from: 'The start',
  to: 'The end',
  until: 'The last day',
  period: 'The month',
  scheduledAt: 'The pickup time',
  returnAt: 'The return time',
  turnedAt: 'The turning point',
  manualKm: 'The distance',
  fareFinal: 'The final fare',
  collectedBy: 'The person who took it',
  duplicateOf: 'The payment that it duplicates',
  q: 'The search',
};

function spelledOut(name: string): string {
  const words = name.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** `stops.1.lat` is `Latitude (stop 2)`. */
export function inputLabel(path: string): string {
  const name = path.split('.').findLast((part) => !/^\d+$/.test(part)) ?? path;
  const label = LABELS[name] ?? (EDITABLE_FIELDS.includes(name) ? fieldLabel(name) : spelledOut(name));
  const stop = /\bstops\.(\d+)\./.exec(path)?.[1];
  return stop ? `${label} (stop ${Number(stop) + 1})` : label;
}

/** What a refusal says of its field, such as `is required`. Null if it is a sentence of its own. */
export function saidOfField({ field, message }: Problem): string | null {
  return field && message.startsWith(`${field} `) ? message.slice(field.length + 1) : null;
}

/** The server starts a refusal with the JSON field, for programs. People get its label instead. */
export function inPlainWords(problem: Problem, labelOf = inputLabel): string {
  const said = saidOfField(problem);
  return problem.field && said ? `${labelOf(problem.field)} ${said.replace(/\.?$/, '.')}` : problem.message;
}
