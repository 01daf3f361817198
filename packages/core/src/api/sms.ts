import { z } from 'zod';
import { ADMIN, endpoint } from './endpoint';

/** Each kind of message has its own wording, since Indian providers deliver only what is registered with them. */
export const SMS_KINDS = ['sign_in', 'unaccepted', 'family_link'] as const;
export type SmsKind = (typeof SMS_KINDS)[number];

export const SMS_KIND_NAMES: Record<SmsKind, string> = {
  sign_in: 'Sign-in code',
  unaccepted: 'Trip not accepted',
  family_link: 'Family’s link',
};

const kind = z.enum(SMS_KINDS);

const smsResult = z.object({
  sent: z.boolean(),
  /** What the gateway said, or why it could not be reached. Credentials and the message are masked. */
  detail: z.string(),
});
export type SmsResult = z.output<typeof smsResult>;

export const smsApi = {
  read: endpoint({
    method: 'GET',
    path: '/sms',
    summary: 'Whether an SMS gateway is set, and the wording of each kind of message',
    access: ADMIN,
    response: z.object({
      hasGateway: z.boolean(),
      messages: z.array(z.object({ kind, wording: z.string() })),
    }),
  }),
  test: endpoint({
    method: 'POST',
    path: '/sms/test',
    summary: "Send a sample message to the caller's own phone",
    access: ADMIN,
    body: z.object({ kind: kind.default('sign_in') }),
    response: smsResult,
  }),
};
