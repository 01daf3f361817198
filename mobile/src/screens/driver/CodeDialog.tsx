import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { useFormState } from 'react-hook-form';
import { useCourier, useSync } from '../../data/queries/driver';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { submitWith, useZodForm } from '../../ui/useZodForm';
import { CallOfficeButton } from './CallOfficeButton';

const codeInput = tripsApi.verifyCode.body.pick({ code: true });
const LOCKED = {
  title: 'Code entry is locked',
  message: `After ${CODE_TRIES} wrong tries your dispatcher was alerted, and can give the patient a new code.`,
};
const OFFLINE = {
  title: 'The code needs a connection',
  message:
    'Only the server can check it, so it cannot be saved for later. Find signal, or ask your dispatcher to enter it.',
};

export function CodeDialog({ trip, onClose }: { trip: Booking; onClose: () => void }) {
  const courier = useCourier();
  const { error, refetch } = useSync();
  const form = useZodForm(codeInput, { code: '' });
  const { isSubmitting } = useFormState({ control: form.control });
  const triesLeft = CODE_TRIES - trip.codeAttempts;
  const obstacle = triesLeft <= 0 ? LOCKED : error && OFFLINE;

  const submit = submitWith(form, async ({ code }) => {
    try {
      await courier.verifyCode(trip, code);
      onClose();
    } finally {
      // An emptied box keeps a second tap from spending another try on the same code.
      form.setValue('code', '');
      void refetch();
    }
  });

  return (
    <Dialog
      title="Patient code"
      description="Ask the patient for their 4 digits."
      onClose={onClose}
      footer={
        obstacle ? (
          <CallOfficeButton />
        ) : (
          <Button
            size="large"
            label="Confirm pickup"
            busy={isSubmitting}
            onPress={submit}
            style={{ flex: 1 }}
          />
        )
      }
    >
      {obstacle ? (
        <Notice tone={obstacle === LOCKED ? 'red' : 'amber'} {...obstacle} />
      ) : (
        <Form form={form} submit={submit}>
          <TextField
            control={form.control}
            name="code"
            label="Code"
            hint={`Tries left: ${triesLeft}`}
            inputMode="numeric"
            autoFocus
            style={{ minHeight: 64, fontSize: 28, letterSpacing: 12, textAlign: 'center' }}
          />
        </Form>
      )}
    </Dialog>
  );
}
