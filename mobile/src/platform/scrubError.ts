import { ApiError } from '@ambufleet/core/api/client';

const BUILT_IN_KINDS = [TypeError, RangeError, ReferenceError, SyntaxError, URIError];
const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/;

/** A message can quote a name, a phone or an address, so only the error's kind and its frames leave the device. */
export function scrubError(thrown: unknown): Error {
  const kind =
    thrown instanceof ApiError
      ? `ApiError ${thrown.status}`
      : (BUILT_IN_KINDS.find((builtIn) => thrown instanceof builtIn)?.name ?? 'Error');
  const stack = thrown instanceof Error ? (thrown.stack ?? '').replace(thrown.message, '') : '';
  const frames = stack.split('\n').filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(kind), { stack: [kind, ...frames].join('\n') });
}
