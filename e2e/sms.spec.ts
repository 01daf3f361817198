import { smsFromEnvironment } from '../backend/src/sms/sms';
import { createOperator } from '../backend/src/testing/operator';
import { expectAccessible, press, shown } from './harness/steps';
import { expect, PHONE, test, useWorld } from './harness/test';

const results = [];
const sms = { ...smsFromEnvironment({}), kind: 'sms', deliver: async () => results.shift() };
const world = useWorld({ sms });

test('Send a test shows what the gateway said', async ({ open }) => {
  const { admin } = await createOperator(world());
  const page = await open(admin, 'settings', { viewport: PHONE });
  results.push(
    {
      sent: false,
      detail:
        'The gateway answered 200: {"type":"error","message":"Template_id_does_not_match_the_registered_content"}',
    },
    { sent: true, detail: 'The gateway answered 202: 0: Accepted for delivery' },
  );
  await press(page, 'Send a test: Sign-in code');
  await expect(page.getByRole('alert')).toContainText('Not sentThe gateway answered 200');
  await expectAccessible(page);
  await press(page, 'Send a test: Sign-in code');
  await expect(shown(page, /^Check that it arrives on/)).toBeVisible();
});
