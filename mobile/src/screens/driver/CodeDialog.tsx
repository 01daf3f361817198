import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { isUnreachable } from '../../data/api';
import { useCourier, useRecordStep, useSync } from '../../data/queries/driver';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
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
    'Only the server can check it. Find signal, or call your dispatcher to enter it and then carry on.',
};

export function CodeDialog({ trip, onClose }: { trip: Booking; onClose: () => void }) {
  const courier = useCourier();
  const { error, refetch } = useSync();
  const record = useRecordStep();
  const [unanswered, setUnanswered] = useState(false);
  const form = useZodForm(codeInput, { code: '' });
  const { isSubmitting } = useFormState({ control: form.control });
  const triesLeft = CODE_TRIES - trip.codeAttempts;
  const offline = unanswered || !!error;
  const obstacle = offline ? OFFLINE : triesLeft <= 0 && LOCKED;
  const boarding = trip.stops.find(({ boards, leftAt }) => boards && !leftAt);

  function carryOn(seq: number) {
    void record(trip, { kind: 'depart', seq });
    onClose();
  }

  const submit = submitWith(form, async ({ code }) => {
    try {
      await courier.verifyCode(trip, code);
      onClose();
    } catch (failure) {
      if (!isUnreachable(failure)) throw failure;
      setUnanswered(true);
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
        offline && boarding ? (
          <Button
            size="large"
            label="Dispatcher entered it: carry on"
            onPress={() => carryOn(boarding.seq)}
            style={{ flex: 1 }}
          />
        ) : obstacle ? undefined : (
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
        <>
          <Notice tone={obstacle === LOCKED ? 'red' : 'amber'} {...obstacle} />
          <Row wrap>
            <CallOfficeButton />
            {!error && unanswered && (
              <Button kind="secondary" label="Try again" onPress={() => setUnanswered(false)} />
            )}
          </Row>
        </>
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
