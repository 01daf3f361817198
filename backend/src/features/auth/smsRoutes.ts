import { SMS_KINDS, smsApi } from '@ambufleet/core/api/sms';
import { MINUTE } from '@ambufleet/core/time';
import { rateLimit } from '../../http/guard';
import type { Host } from '../../http/host';
import { MESSAGES } from '../../sms/messages';
import { sendSms } from '../../sms/sms';
import { readProfile } from './profile';

/** Each one costs whoever runs the server money. */
const TESTS_PER_ORGANISATION = 10;

export function attachSmsRoutes(host: Host): void {
  const { db, sms } = host.context;

  host.route(smsApi.read, async () => ({
    hasGateway: sms.kind === 'sms',
    messages: SMS_KINDS.map((kind) => ({ kind, wording: sms.wording(kind) })),
  }));

  host.route(
    smsApi.test,
    async ({ actor, body: { kind } }) => {
      const { user } = await readProfile(db, actor.id);
      // Only an erased user has no phone, and they have no session.
      return sendSms(host.context, user.phone!, kind, MESSAGES[kind].sample);
    },
    {
      onRequest: rateLimit(
        host.app,
        TESTS_PER_ORGANISATION,
        15 * MINUTE,
        ({ session }) => session?.orgId ?? '',
      ),
    },
  );
}
