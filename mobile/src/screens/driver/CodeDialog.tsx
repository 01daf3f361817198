import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { tripsApi } from '@ambufleet/core/api/trips';
import { CODE_TRIES } from '@ambufleet/core/bookingStatus';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { isUnreachable } from '../../data/api';
import { useSyncEngine, useRecordStep, useSync } from '../../data/queries/driver';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { submitWith, useZodForm } from '../../ui/useZodForm';
import { CallOfficeButton } from './CallOfficeButton';

const codeInput = tripsApi.verifyCode.body.pick({ code: true });

export function CodeDialog({ trip, onClose }: { trip: Booking; onClose: () => void }) {
  const t = useT();
  const syncEngine = useSyncEngine();
  const { error, refetch } = useSync();
  const record = useRecordStep();
  const [unanswered, setUnanswered] = useState(false);
  const form = useZodForm(codeInput, { code: '' });
  const { isSubmitting } = useFormState({ control: form.control });
  const triesLeft = CODE_TRIES - trip.codeAttempts;
  const offline = unanswered || !!error;
  const locked = triesLeft <= 0 && {
    title: t('code.entryLocked'),
    message: t('code.entryLockedNote', { tries: CODE_TRIES }),
  };
  const obstacle = offline ? { title: t('code.offline'), message: t('code.offlineNote') } : locked;
  const boarding = trip.stops.find(({ boards, leftAt }) => boards && !leftAt);

  function carryOn(seq: number) {
    void record(trip, { kind: 'depart', seq });
    onClose();
  }

  const submit = submitWith(form, async ({ code }) => {
    try {
      await syncEngine.verifyCode(trip, code);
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
      title={t('code.title')}
      description={t('code.askPatient')}
      onClose={onClose}
      footer={
        offline && boarding ? (
          <Button
            size="large"
            label={t('code.carryOn')}
            onPress={() => carryOn(boarding.seq)}
            style={{ flex: 1 }}
          />
        ) : obstacle ? undefined : (
          <Button
            size="large"
            label={t('code.confirm')}
            busy={isSubmitting}
            onPress={submit}
            style={{ flex: 1 }}
          />
        )
      }
    >
      {obstacle ? (
        <>
          <Notice tone={offline ? 'amber' : 'red'} {...obstacle} />
          <Row wrap>
            <CallOfficeButton />
            {!error && unanswered && (
              <Button kind="secondary" label={t('common.tryAgain')} onPress={() => setUnanswered(false)} />
            )}
          </Row>
        </>
      ) : (
        <Form form={form} submit={submit}>
          <TextField
            control={form.control}
            name="code"
            label={t('code.label')}
            rule={t('code.rule')}
            hint={t('code.triesLeft', { tries: triesLeft })}
            inputMode="numeric"
            autoFocus
            style={{ minHeight: 64, fontSize: 28, letterSpacing: 12, textAlign: 'center' }}
          />
        </Form>
      )}
    </Dialog>
  );
}
