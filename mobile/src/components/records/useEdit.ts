import { ApiError } from '@ambufleet/core/api/client';
import { useState } from 'react';

type Fields = Record<string, unknown>;

function startEdit(record: object | undefined) {
  const seen: Fields = { ...record };
  // A save whose answer was lost may have been stored, so a field that is then put back must be sent too.
  const unsettled = new Set<string>();

  /** For a form that stays open: it now shows these stored values. */
  function see(stored: unknown): void {
    Object.assign(seen, stored);
  }

  /** Sends only the fields that the user changed, each with the value that they saw. */
  async function save<Values extends Fields, Answer>(
    values: Values,
    send: (body: Partial<Values> & { expected: Partial<Values> }) => Promise<Answer>,
  ): Promise<Answer> {
    for (const [field, value] of Object.entries(values))
      if (value !== undefined && JSON.stringify(value) !== JSON.stringify(seen[field])) unsettled.add(field);
    const pick = (from: Fields) =>
      Object.fromEntries([...unsettled].map((field) => [field, from[field]])) as Partial<Values>;
    try {
      const answer = await send({ ...pick(values), expected: pick(seen) });
      unsettled.clear();
      return answer;
    } catch (error) {
      if (!(error instanceof ApiError) || !error.problem.current) throw error;
      // The message names the newer values, so the next save replaces them knowingly.
      see(error.problem.current);
      throw new Error(`${error.message} Save again to use yours instead.`, { cause: error });
    }
  }

  return { see, save };
}

/** Keeps a form from overwriting a change that its user has not seen. `record` is what the form opened with. */
export function useEdit(record: object | undefined) {
  return useState(() => startEdit(record))[0];
}
