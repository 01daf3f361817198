/**
 * An answer that the caller is meant to read. Its message never holds patient data. The driver's app words it from
 * `code` and `details`, where a `reason` tells apart refusals that share a code.
 */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** `problem` continues a sentence that starts with the field's name. */
export function invalid(field: string, problem: string, details?: Record<string, unknown>): Refusal {
  return new Refusal(422, 'invalid', `${field} ${problem}`, { ...details, field });
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, 'forbidden', message);
}

/** `field` names the input that pointed at the missing record, if it was not the path. */
export function notFound(noun: string, field?: string): Refusal {
  const message = field ? `${field} was not found: there is no such ${noun}` : `There is no such ${noun}.`;
  return new Refusal(404, 'not_found', message, { field });
}

export function conflict(code: string, message: string, details?: Record<string, unknown>): Refusal {
  return new Refusal(409, code, message, details);
}

/** The one row of a look-up, or 404. */
export function found<Row>([row]: readonly Row[], noun: string, field?: string): Row {
  if (row === undefined) throw notFound(noun, field);
  return row;
}
