import type { SmsKind, SmsResult } from '@ambufleet/core/api/sms';
import { SECOND } from '@ambufleet/core/time';
import { admitsFailure, excerptOf } from './answers';
import { fill, placeholdersIn } from './messages';
import { type GatewayCall, variableOf } from './settings';

const TIMEOUT = 8 * SECOND;
const MOST_BYTES_READ = 64 * 1024;

function escapeJson(value: string): string {
  return JSON.stringify(value).slice(1, -1);
}

async function readStart({ body }: Response): Promise<string> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length >= MOST_BYTES_READ) break;
  }
  return bytes.toString();
}

/** By its code, since an error's message may quote the address with its key. */
function whyUnreachable(error: Error): string {
  if (error.name === 'TimeoutError') return `The gateway did not answer in ${TIMEOUT / SECOND} seconds.`;
  const { code = error.name } = (error.cause ?? {}) as { code?: string };
  return `The gateway could not be reached (${code}).`;
}

/** `message` has `to`, `text` and the values in the text. Never rejects. */
export async function callGateway(
  call: GatewayCall,
  kind: SmsKind,
  message: Record<string, string> & { to: string },
): Promise<SmsResult> {
  const { url, body, isJson, headers, template, success, unfit } = call;
  if (unfit) return { sent: false, detail: unfit };
  const values = {
    ...message,
    ...{ to91: message.to.slice(-12), to10: message.to.slice(-10) },
    ...(template && { template }),
  };
  const lacking = placeholdersIn(`${url} ${body}`).find((name) => !(name in values));
  if (lacking) {
    const variable = variableOf(kind, lacking === 'template' ? 'TEMPLATE' : body ? 'BODY' : 'URL');
    return { sent: false, detail: `This message has no {${lacking}}. Set ${variable}.` };
  }
  try {
    const response = await fetch(fill(url, values, encodeURIComponent), {
      method: body ? 'POST' : 'GET',
      headers,
      body: body && fill(body, values, isJson ? escapeJson : encodeURIComponent),
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const answer = await readStart(response);
    const sent = response.ok && (success ? success.test(answer) : !admitsFailure(answer));
    const verdict = response.ok && !sent && success ? ', which does not match the success pattern' : '';
    const excerpt = excerptOf(answer, call, Object.values(values));
    return {
      sent,
      detail: `The gateway answered ${response.status}${verdict}${excerpt ? `: ${excerpt}` : '.'}`,
    };
  } catch (error) {
    return { sent: false, detail: whyUnreachable(error as Error) };
  }
}
