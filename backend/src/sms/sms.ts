import { SMS_KINDS, type SmsKind, type SmsResult } from '@ambufleet/core/api/sms';
import type { FastifyBaseLogger } from 'fastify';
import { OperatorError } from '../operatorError';
import { callGateway } from './gateway';
import { fill, type ValuesOf } from './messages';
import { readGatewayCall, readWording, variableOf } from './settings';

/** The way that messages leave the server. Send them with `sendSms`. */
export interface Sms {
  kind: 'sms' | 'console';
  wording(kind: SmsKind): string;
  deliver(kind: SmsKind, message: { to: string; text: string }): Promise<SmsResult>;
}

/** The operator's HTTP gateway, or with none the server's console. A bad setting throws here, at the start. */
export function smsFromEnvironment(env: NodeJS.ProcessEnv = process.env): Sms {
  const wordings = new Map(SMS_KINDS.map((kind) => [kind, readWording(env, kind)]));
  const calls = new Map(SMS_KINDS.map((kind) => [kind, readGatewayCall(env, kind)]));
  const lone = !env.AMBUFLEET_SMS_URL && SMS_KINDS.find((kind) => calls.get(kind));
  if (lone) throw new OperatorError(`${variableOf(lone, 'URL')} is set, so AMBUFLEET_SMS_URL must be too.`);
  return {
    kind: env.AMBUFLEET_SMS_URL ? 'sms' : 'console',
    wording: (kind) => wordings.get(kind)!,
    async deliver(kind, message) {
      const call = calls.get(kind);
      if (call) return callGateway(call, kind, message);
      console.log(`SMS to ${message.to}: ${message.text}`);
      return { sent: true, detail: "No gateway is set, so it was printed on the server's console." };
    },
  };
}

/** Sends one message in its kind's wording. A failure is logged with its cause, and returned. */
export async function sendSms<Kind extends SmsKind>(
  { sms, log }: { sms: Sms; log: FastifyBaseLogger },
  to: string,
  kind: Kind,
  values: ValuesOf<Kind>,
): Promise<SmsResult> {
  const result = await sms.deliver(kind, { ...values, to, text: fill(sms.wording(kind), values) });
  if (!result.sent) log.error({ kind }, `An SMS was not sent. ${result.detail}`);
  return result;
}
