import { createApiClient, createHttp } from '@ambufleet/core/api/client';
import { requiredText } from '@ambufleet/core/api/fields';
import { serverApi } from '@ambufleet/core/api/server';
import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { serverAddress, setServerAddress } from '../../data/session/serverAddress';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { TextField } from '../../ui/TextField';
import { submitWith, useZodForm } from '../../ui/useZodForm';
import { WelcomeFrame } from './WelcomeFrame';

/** People leave out the scheme, or paste the address of a page of the web app. */
const addressInput = z.object({
  address: requiredText(200)
    .overwrite((typed) =>
      (/^https?:\/\//i.test(typed) ? typed : `https://${typed}`).replace(/\b(\/app(\/.*)?|\/+)$/, ''),
    )
    .regex(/^https?:\/\/[^\s/]+(\/\S*)?$/i),
});

export function ServerAddressStep({ onDone }: { onDone: () => void }) {
  const t = useT();
  const client = useQueryClient();
  const current = serverAddress.get();
  const form = useZodForm(addressInput, { address: current ?? '' });
  const submit = submitWith(form, async ({ address }) => {
    const health = await createApiClient(createHttp(address))(serverApi.health);
    if (!serverApi.health.response.safeParse(health).success) throw new Error(t('server.notOurs'));
    setServerAddress(address);
    client.clear();
    onDone();
  });
  return (
    <WelcomeFrame title={t('server.title')} message={t('server.message')}>
      <Form form={form} submit={submit}>
        <TextField
          control={form.control}
          name="address"
          label={t('server.address')}
          rule={t('server.addressRule')}
          placeholder="dispatch.example.in"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Form>
      <Button label={t('server.connect')} busy={form.formState.isSubmitting} onPress={submit} />
      {current !== null && <Button label={t('server.keep')} kind="quiet" size="small" onPress={onDone} />}
    </WelcomeFrame>
  );
}
