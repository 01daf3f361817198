import { SECOND } from '@ambufleet/core/time';
import { z } from 'zod';
import type { Services } from '../../http/host';
import { OperatorError } from '../../operatorError';

const GATEWAY_TIMEOUT = 8 * SECOND;

type Values = Record<'to' | 'text', string>;

function fill(template: string, values: Values, escape: (value: string) => string): string {
  return template.replace(/\{(to|text)\}/g, (_, name: keyof Values) => escape(values[name]));
}

function escapeJson(value: string): string {
  return JSON.stringify(value).slice(1, -1);
}

function readHeaders(json = '{}'): Headers {
  try {
    return new Headers(z.record(z.string(), z.string()).parse(JSON.parse(json)));
  } catch {
    throw new OperatorError(
      'AMBUFLEET_SMS_HEADERS must be a JSON object, such as {"Authorization": "Basic ..."}',
    );
  }
}

/** The operator's HTTP gateway, or with none the server's console. */
export function smsFromEnvironment(env: NodeJS.ProcessEnv = process.env): Services['sms'] {
  const { AMBUFLEET_SMS_URL: url, AMBUFLEET_SMS_BODY: body } = env;
  if (!url) {
    return { kind: 'console', send: (to, text) => Promise.resolve(console.log(`SMS to ${to}: ${text}`)) };
  }
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    throw new OperatorError('AMBUFLEET_SMS_URL must be an http:// or https:// address');
  }

  const headers = readHeaders(env.AMBUFLEET_SMS_HEADERS);
  const isJson = /^\s*(\{\s*"|\[)/.test(body ?? '');
  if (body && !headers.has('content-type')) {
    headers.set('content-type', isJson ? 'application/json' : 'application/x-www-form-urlencoded');
  }
  return {
    kind: 'sms',
    async send(to, text) {
      const response = await fetch(fill(url, { to, text }, encodeURIComponent), {
        method: body ? 'POST' : 'GET',
        headers,
        body: body ? fill(body, { to, text }, isJson ? escapeJson : encodeURIComponent) : undefined,
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
