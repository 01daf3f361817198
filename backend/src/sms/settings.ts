import { unescape } from 'node:querystring';
import type { SmsKind } from '@ambufleet/core/api/sms';
import { z } from 'zod';
import { OperatorError } from '../operatorError';
import { MESSAGES, placeholdersIn } from './messages';

/** How one kind of message is handed to the gateway. */
export interface GatewayCall {
  url: string;
  body?: string;
  isJson: boolean;
  headers: Headers;
  /** The provider's id for the registered wording. */
  template?: string;
  success?: RegExp;
  /** Why this call cannot carry this kind of message. */
  unfit?: string;
}

const KNOWN_PLACEHOLDERS = [
  ...['to', 'to91', 'to10', 'text', 'template'],
  ...Object.values(MESSAGES).flatMap(({ sample }) => Object.keys(sample)),
];

export function variableOf(kind: SmsKind, setting: string): string {
  return `AMBUFLEET_SMS_${kind.toUpperCase()}_${setting}`;
}

function refuseUnknown(variable: string, template: string, known: string[]): void {
  const unknown = placeholdersIn(template).find((name) => !known.includes(name));
  if (!unknown) return;
  const choices = known.map((name) => `{${name}}`).join(', ');
  throw new OperatorError(`${variable} has {${unknown}}, which is not one of ${choices}.`);
}

export function readWording(env: NodeJS.ProcessEnv, kind: SmsKind): string {
  const variable = variableOf(kind, 'TEXT');
  const wording = env[variable] || MESSAGES[kind].wording;
  const needed = Object.keys(MESSAGES[kind].sample);
  refuseUnknown(variable, wording, needed);
  const missing = needed.find((name) => !placeholdersIn(wording).includes(name));
  if (missing) throw new OperatorError(`${variable} must contain {${missing}}, in place of {#var#}.`);
  return wording;
}

function readHeaders(variable: string, json: string): Headers {
  if (json.includes('$(')) {
    throw new OperatorError(
      `${variable} has $(…), which only a shell runs. Put USER:PASSWORD@ in the gateway's address instead.`,
    );
  }
  try {
    return new Headers(z.record(z.string(), z.string()).parse(JSON.parse(json)));
  } catch {
    throw new OperatorError(`${variable} must be a JSON object, such as {"Authorization": "Bearer KEY"}.`);
  }
}

function readPattern(variable: string, pattern: string): RegExp {
  try {
    return new RegExp(pattern);
  } catch {
    throw new OperatorError(`${variable} must be a regular expression, such as "status": ?"success".`);
  }
}

/** A field that holds one registered wording's id, or that takes the message for a code. */
const SIGN_IN_FIELD = /\b(\w*(?:template|temp_?id|te_id)\w*(?="?\s*[=:]\s*"?\w)|otp(?="?\s*[=:]))/i;

/** Most gateways were set up for sign-in codes, and would send any other message as a garbled code. */
function whyUnfit(kind: SmsKind, recipe: string, isShared: boolean): string | undefined {
  if (kind === 'sign_in') return;
  const own = `Set ${variableOf(kind, 'URL')} or ${variableOf(kind, 'BODY')}.`;
  const carriers = ['text', 'template', ...Object.keys(MESSAGES[kind].sample)];
  const field = isShared && SIGN_IN_FIELD.exec(recipe)?.[1];
  if (field) return `The gateway's ${field} field is set for sign-in codes. ${own}`;
  if (isShared && !placeholdersIn(recipe).some((name) => carriers.includes(name)))
    return `The gateway's settings have no {text} for this message. ${own}`;
}

/** Null without a gateway. A kind's own variable wins over the one for all kinds. */
export function readGatewayCall(env: NodeJS.ProcessEnv, kind: SmsKind): GatewayCall | null {
  const setting = (name: string): [variable: string, value: string] => {
    const variable = env[variableOf(kind, name)] ? variableOf(kind, name) : `AMBUFLEET_SMS_${name}`;
    return [variable, env[variable] ?? ''];
  };
  const [urlVariable, address] = setting('URL');
  if (!address) return null;
  const [, scheme, credentials, rest] = /^(https?:\/\/)(?:([^/?#]*)@)?(.+)$/.exec(address) ?? [];
  if (!rest || !URL.canParse(address)) {
    throw new OperatorError(`${urlVariable} must be an http:// or https:// address.`);
  }
  for (const name of ['URL', 'BODY']) refuseUnknown(...setting(name), KNOWN_PLACEHOLDERS);

  const [, body] = setting('BODY');
  const isJson = /^\s*(\{\s*"|\[)/.test(body);
  const headers = setting('HEADERS')[1] ? readHeaders(...setting('HEADERS')) : new Headers();
  if (body && !headers.has('content-type')) {
    headers.set('content-type', isJson ? 'application/json' : 'application/x-www-form-urlencoded');
  }
  if (credentials)
    headers.set('authorization', `Basic ${Buffer.from(unescape(credentials)).toString('base64')}`);
  const isShared = !env[variableOf(kind, 'URL')] && !env[variableOf(kind, 'BODY')];
  return {
    ...{ url: scheme + rest, body: body || undefined, isJson, headers },
    template: env[variableOf(kind, 'TEMPLATE')] || undefined,
    success: setting('SUCCESS')[1] ? readPattern(...setting('SUCCESS')) : undefined,
    unfit: whyUnfit(kind, `${rest.replace(/^[^/?]*/, '')} ${body}`, isShared),
  };
}
