import { authApi } from '@ambufleet/core/api/auth';
import type { Answer } from '@ambufleet/core/api/endpoint';
import { formatPhone } from '@ambufleet/core/phone';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { api } from '../../data/api';
import { useServerHealth } from '../../data/queries/server';
import { serverAddress } from '../../data/session/serverAddress';
import { lastSessionEnd, startSession } from '../../data/session/session';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { toast, toastError } from '../../ui/toast';
import { submitWith, useZodForm } from '../../ui/useZodForm';
import { DemoRoles } from './DemoRoles';
import { ServerAddressStep } from './ServerAddressStep';
import { WelcomeFrame } from './WelcomeFrame';

type SentCode = Answer<typeof authApi.requestCode> & { phone: string };

const WHERE_THE_CODE_IS: Record<SentCode['sentBy'], (phone: string) => string> = {
  sms: (phone) => `We sent a six-digit code by SMS to ${phone}.`,
  console: (phone) =>
    `This server sends no SMS. The code for ${phone} is on the server’s console, or your admin can issue one.`,
  admin: (phone) => `Use the code that your admin issued for ${phone}.`,
};

async function requestCode(phone: string): Promise<SentCode> {
  return { phone, ...(await api(authApi.requestCode, { body: { phone } })) };
}

export function SignInScreen() {
  const address = useSelector(serverAddress.select);
  const [changingServer, setChangingServer] = useState(false);
  const [sent, setSent] = useState<SentCode | null>(null);
  if (!address || changingServer) return <ServerAddressStep onDone={() => setChangingServer(false)} />;
  if (sent) return <CodeStep sent={sent} onResent={setSent} onBack={() => setSent(null)} />;
  return <PhoneStep onSent={setSent} onChangeServer={() => setChangingServer(true)} />;
}

function PhoneStep({
  onSent,
  onChangeServer,
}: {
  onSent: (sent: SentCode) => void;
  onChangeServer: () => void;
}) {
  const demo = useServerHealth().data?.demo;
  const expired = useSelector(lastSessionEnd.select) === 'expired';
  const form = useZodForm(authApi.requestCode.body, { phone: '' });
  const submit = submitWith(form, async ({ phone }) => onSent(await requestCode(phone)));
  return (
    <WelcomeFrame
      title="Sign in"
      message={demo ? 'Pick a role to look around.' : 'Use the mobile number that your admin invited.'}
    >
      {expired && <Notice tone="amber" message="Your session has ended. Sign in again." />}
      {demo && <DemoRoles {...demo} />}
      <Form form={form} submit={submit}>
        <TextField
          control={form.control}
          name="phone"
          label="Mobile number"
          inputMode="tel"
          autoComplete="tel"
        />
      </Form>
      <Button
        label="Send code"
        kind={demo ? 'secondary' : 'primary'}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
      {Platform.OS !== 'web' && (
        <Button label="Change server" kind="quiet" size="small" onPress={onChangeServer} />
      )}
    </WelcomeFrame>
  );
}

function CodeStep({
  sent,
  onResent,
  onBack,
}: {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onBack: () => void;
}) {
  const form = useZodForm(authApi.verifyCode.body, { phone: sent.phone, code: '' });
  const submit = submitWith(form, async (body) =>
    startSession((await api(authApi.verifyCode, { body })).token),
  );

  async function resend() {
    onResent(await requestCode(sent.phone));
    form.reset();
    toast('Code requested again');
  }

  return (
    <WelcomeFrame title="Enter your code" message={WHERE_THE_CODE_IS[sent.sentBy](formatPhone(sent.phone))}>
      <Form form={form} submit={submit}>
        <TextField
          control={form.control}
          name="code"
          label="Code"
          hint="It works once, for five minutes."
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={{ fontSize: 22, letterSpacing: 6 }}
        />
      </Form>
      <Button label="Sign in" busy={form.formState.isSubmitting} onPress={submit} />
      <Row wrap justify="center">
        <Button label="Change number" kind="quiet" size="small" onPress={onBack} />
        <Button label="Get a new code" kind="quiet" size="small" onPress={() => resend().catch(toastError)} />
      </Row>
    </WelcomeFrame>
  );
}
