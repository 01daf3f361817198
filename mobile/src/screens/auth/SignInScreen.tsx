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
import { useT } from '../../text/i18n';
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
  const t = useT();
  const demo = useServerHealth().data?.demo;
  const expired = useSelector(lastSessionEnd.select) === 'expired';
  const form = useZodForm(authApi.requestCode.body, { phone: '' });
  const submit = submitWith(form, async ({ phone }) => onSent(await requestCode(phone)));
  return (
    <WelcomeFrame title={t('signIn.title')} message={demo ? t('demo.pickRole') : t('signIn.useInvited')}>
      {expired && <Notice tone="amber" message={t('signIn.expired')} />}
      {demo && <DemoRoles {...demo} />}
      <Form form={form} submit={submit}>
        <TextField
          control={form.control}
          name="phone"
          label={t('signIn.phone')}
          rule={t('signIn.phoneRule')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Form>
      <Button
        label={t('signIn.sendCode')}
        kind={demo ? 'secondary' : 'primary'}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
      {Platform.OS !== 'web' && (
        <Button label={t('signIn.changeServer')} kind="quiet" size="small" onPress={onChangeServer} />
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
  const t = useT();
  const form = useZodForm(authApi.verifyCode.body, { phone: sent.phone, code: '' });
  const submit = submitWith(form, async (body) =>
    startSession((await api(authApi.verifyCode, { body })).token),
  );

  async function resend() {
    onResent(await requestCode(sent.phone));
    form.reset();
    toast(t('signIn.requestedAgain'));
  }

  return (
    <WelcomeFrame
      title={t('signIn.enterCode')}
      message={t(`signIn.sentBy_${sent.sentBy}`, { phone: formatPhone(sent.phone) })}
    >
      <Form form={form} submit={submit}>
        <TextField
          control={form.control}
          name="code"
          label={t('signIn.code')}
          rule={t('signIn.codeRule')}
          hint={t('signIn.codeHint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={{ fontSize: 22, letterSpacing: 6 }}
        />
      </Form>
      <Button label={t('signIn.title')} busy={form.formState.isSubmitting} onPress={submit} />
      <Row wrap justify="center">
        <Button label={t('signIn.changeNumber')} kind="quiet" size="small" onPress={onBack} />
        <Button
          label={t('signIn.newCode')}
          kind="quiet"
          size="small"
          onPress={() => resend().catch(toastError)}
        />
      </Row>
    </WelcomeFrame>
  );
}
