import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { RoutingUnavailable } from '../maps/types';
import { databaseRefusal, rootFault } from './databaseFaults';
import { notFound, Refusal } from './refusals';

/** An error for the log: where it came from but not its message, which may quote SQL parameters. */
export function describeForLog(error: Error): { type: string; message: string; stack: string } {
  const { code, constraint } = rootFault(error);
  const frames = error.stack?.split(error.message || '\n').at(-1) ?? '';
  return {
    type: error.constructor.name,
    message: [code, constraint].filter(Boolean).join(' '),
    stack: frames.replace(/^(?!\s+at ).*\n?/gm, ''),
  };
}

function validationRefusal(issue: FastifySchemaValidationError, part = 'body'): Refusal {
  if (part === 'params') return notFound('record');
  const field = issue.instancePath.slice(1).replaceAll('/', '.');
  const problem = (issue.message ?? 'is not valid')
    .replace(/^Invalid input: expected \w+, received undefined$/, 'is required')
    .replace(/^Invalid input: expected (\w+), received \w+$/, 'must be of type $1')
    .replace(/^(Invalid|Too)/, 'is not valid: $1');
  return new Refusal(400, 'invalid', `${field || `The ${part}`} ${problem}`, field ? { field } : {});
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof RoutingUnavailable) {
    return new Refusal(503, 'routing_unavailable', 'Road routing is not answering. Try again in a moment.');
  }
  if (error.validation?.[0]) return validationRefusal(error.validation[0], error.validationContext);
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', `The body may be at most ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', error.message);
  }
  return databaseRefusal(error);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } =
    toRefusal(error, request) ?? new Refusal(500, 'internal', 'Something went wrong on the server.');
  // A stopping server waits only for callers who are still there, and closes what the others' calls were using.
  const wasCutShort = reply.raw.destroyed && !request.server.server.listening;
  if (status >= 500 && !wasCutShort)
    request.log.error({ err: error, route: request.routeOptions.url }, message);
  void reply
    .code(status)
    .type('application/json')
    .send(JSON.stringify({ ...details, code, message }));
}
