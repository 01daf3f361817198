import { organisationApi, settingsInput, type Organisation } from '@ambufleet/core/api/organisation';
import { formatPhone } from '@ambufleet/core/phone';
import { useEffect } from 'react';
import { ReachNotice } from '../../components/familyLink/ReachNotice';
import { useEdit } from '../../components/records/useEdit';
import { useWrite } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Form, Refusal } from '../../ui/Form';
import { NumberField } from '../../ui/NumberField';
import { Screen } from '../../ui/Screen';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { submitWith, useZodForm } from '../../ui/useZodForm';
import { SmsCard } from './SmsCard';

function asTyped(organisation: Organisation) {
  return { ...organisation, phone: formatPhone(organisation.phone ?? '') };
}

export function SettingsScreen() {
  const { organisation } = useProfile();
  const update = useWrite(organisationApi.update);
  const form = useZodForm(settingsInput, asTyped(organisation));
  const edit = useEdit(organisation);
  // Fields that the user has not typed in follow the server.
  useEffect(() => {
    const untouched = Object.entries(organisation).filter(
      ([field]) => !form.getFieldState(field as never).isDirty,
    );
    edit.see(Object.fromEntries(untouched));
    form.reset(asTyped(organisation), { keepDirtyValues: true, keepErrors: true });
  }, [edit, form, organisation]);
  const { control, formState } = form;
  const submit = submitWith(form, async (values) => {
    const saved = await edit.save(values, (body) => update.mutateAsync({ body }));
    edit.see(saved);
    form.reset(asTyped(saved));
    toast('Settings saved');
  });

  return (
    <Screen
      title="Settings"
      width="form"
      footer={
        <>
          <Refusal form={form} />
          {formState.isDirty && !formState.errors.root && (
            <Text variant="caption" align="center">
              Your changes are not saved yet.
            </Text>
          )}
          <Button label="Save settings" busy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Form scrolls form={form} submit={submit}>
        <Card title="Organisation">
          <TextField control={control} name="name" label="Name" />
          <TextField control={control} name="city" label="City" hint="Maps and address search start here." />
        </Card>
        <Card title="Receipts and invoices">
          <Text variant="caption">Those already issued keep the name and details that they had.</Text>
          <TextField control={control} name="address" label="Address (optional)" multiline />
          <TextField
            control={control}
            name="phone"
            label="Phone (optional)"
            hint="The desk’s number, which drivers and families call with one tap."
            inputMode="tel"
          />
          <TextField
            control={control}
            name="gstin"
            label="GSTIN (optional)"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="upiId"
            label="UPI ID (optional)"
            hint="Drivers show it as a QR code with the amount."
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
        <Card title="Dispatch">
          <NumberField
            control={control}
            name="citySpeedKmh"
            label="Usual speed in traffic"
            unit="km/h"
            hint="Arrival times are worked out from it."
          />
          <NumberField
            control={control}
            name="targetMinutes"
            label="Response target"
            unit="minutes"
            hint="The demand map shows where no vehicle can arrive this soon."
          />
          <SwitchField
            control={control}
            name="standsOnly"
            label="Wait only at real stands"
            hint="Posts and moves keep to saved places, pinned hospitals and home stands. Park, under Demand, shows what that costs."
          />
          <SwitchField
            control={control}
            name="autoStandby"
            label="Tell a freed vehicle where to wait"
            hint="After a drop, its suggested move goes straight to the driver. The desk can recall it."
          />
        </Card>
        <Card title="Day plan">
          <NumberField
            control={control}
            name="pickupMinutes"
            label="Time at each pickup"
            unit="minutes"
            hint="A run takes its road time, and its time at the stops."
          />
          <NumberField control={control} name="dropMinutes" label="Time at the drop" unit="minutes" />
          <SwitchField
            control={control}
            name="autoDispatch"
            label="Dispatch planned runs automatically"
            hint="When it is time to leave, if the vehicle is free. Otherwise the run waits for the desk."
          />
        </Card>
        <Card title="Family’s link">
          <TextField
            control={control}
            name="publicAddress"
            label="Public address (optional)"
            placeholder="https://dispatch.example.org"
            hint="Where any phone reaches this server. Left blank, links use the address that the desk has open."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <ReachNotice />
          <SwitchField
            control={control}
            name="textsLinks"
            label="Text the link to callers"
            hint="One SMS a trip, once it is due. It needs an SMS gateway."
          />
        </Card>
        <Card title="Fares">
          <NumberField
            control={control}
            name="maxDiscountPercent"
            label="A dispatcher’s discount limit"
            unit="%"
            placeholder="No limit"
            hint="The most that they may take off a fare, by agreeing it, adjusting it or typing a shorter distance. Admins have no limit."
          />
        </Card>
        <Card title="Privacy">
          <NumberField
            control={control}
            name="retentionYears"
            label="Keep patient data for"
            unit="years"
            hint="Older bookings can be anonymised under Privacy."
          />
        </Card>
      </Form>
      <SmsCard />
    </Screen>
  );
}
