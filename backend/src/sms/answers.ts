import { unescape } from 'node:querystring';
import type { GatewayCall } from './settings';

const LONGEST_EXCERPT = 200;
const SHORTEST_SECRET = 4;
const FAILURE = /^\W*(err|errors?|fail(ed|ure)?|invalid|rejected|denied|unauthori[sz]ed)\b/i;

function isFailureField(name: string, value: unknown): boolean {
  if (/^errors?$/i.test(name)) {
    if (typeof value === 'object') return Object.keys(value ?? {}).length > 0;
    return !/^(0*|false|null|none|no errors?|ok|success)$/i.test(String(value));
  }
  if (/^(response|result|data)$/i.test(name) && typeof value === 'object') return hasFailureField(value);
  if (!/^(status|state|type|result|response|return|success|ok)$/i.test(name)) return false;
  return value === false || FAILURE.test(String(value));
}

function hasFailureField(json: unknown): boolean {
  return Object.entries(json ?? {}).some(([name, value]) => isFailureField(name, value));
}

/** Many gateways answer 200 whatever happened, and say in the body that they refused. */
export function admitsFailure(body: string): boolean {
  try {
    const json: unknown = JSON.parse(body);
    return typeof json === 'string' ? FAILURE.test(json) : [json].flat().some(hasFailureField);
  } catch {
    return FAILURE.test(body);
  }
}

/** Any fixed value in the settings may be a credential. */
function fixedValuesOf({ url, body = '', isJson, headers }: GatewayCall): string[] {
  const { pathname, search } = new URL(url);
  const authorization = headers.get('authorization') ?? '';
  const login = /^Basic /.test(authorization) ? Buffer.from(authorization.slice(6), 'base64').toString() : '';
  return [
    ...pathname.split('/').filter((part) => /\d/.test(part)),
    ...new URLSearchParams(search).values(),
    ...(isJson
      ? Array.from(body.matchAll(/:\s*"([^"]+)"/g), ([, value]) => value!)
      : new URLSearchParams(body).values()),
    ...Array.from(headers.values(), (value) => value.split(' ').at(-1)!),
    ...login.split(':'),
  ];
}

/** The start of an answer, fit for a log: gateways echo the number, the message and even the key. */
export function excerptOf(answer: string, call: GatewayCall, values: string[]): string {
  const hidden = [...values, ...fixedValuesOf(call)]
    .filter((value) => value.length >= SHORTEST_SECRET)
    .sort((a, b) => b.length - a.length);
  return hidden
    .reduce((text, value) => text.replaceAll(value, '•••'), unescape(answer).replaceAll('\\/', '/'))
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, LONGEST_EXCERPT);
}
