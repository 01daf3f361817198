import { organisationApi, setupInput } from '@ambufleet/core/api/organisation';
import { useWrite } from '../../data/queries/hooks';
import { signOut } from '../../data/session/session';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Form } from '../../ui/Form';
import { TextField } from '../../ui/TextField';
import { submitWith, useZodForm } from '../../ui/useZodForm';
import { WelcomeFrame } from './WelcomeFrame';

/** The write refreshes the profile, which then has an organisation and opens the dashboard. */
export function SetupScreen() {
  const setUp = useWrite(organisationApi.setUp);
  const form = useZodForm(setupInput, { name: '', city: '', phone: '', ownerName: '' });
  const submit = submitWith(form, (body) => setUp.mutateAsync({ body }));
  const { control } = form;
  return (
    <WelcomeFrame
      englishOnly
      title="Set up your organisation"
      message="You can change these later in Settings."
    >
      <Form form={form} submit={submit}>
        <TextField
          control={control}
          name="name"
          label="Organisation name"
          hint="Printed on receipts and invoices."
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="city"
          label="City"
          hint="Maps and address search start here."
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="phone"
          label="Desk’s phone number"
          hint="Drivers call it with one tap. It can be added later."
          inputMode="tel"
        />
        <TextField
          control={control}
          name="ownerName"
          label="Your name"
          hint="Shown in the audit trail."
          autoComplete="name"
          autoCapitalize="words"
        />
        <Fact label="Currency">Indian rupee (₹)</Fact>
      </Form>
      <Button label="Create organisation" busy={setUp.isPending || setUp.isSuccess} onPress={submit} />
      <Button label="Sign out" kind="quiet" size="small" onPress={signOut} />
    </WelcomeFrame>
  );
}
