import { useEffect } from 'react';
import { Alert, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { storeValue } from '../platform/store';
import { t } from '../text/i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that says yes. */
  action: string;
  cancel?: string;
}

const asked = storeValue<(Question & { resolve: (agreed: boolean) => void }) | null>('question', null);

/** Phones use the system's alert, which can open over a sheet. Browsers get a dialog of ours. */
export function confirm({ cancel = t('common.notNow'), ...question }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    if (Platform.OS === 'web') {
      asked.get()?.resolve(false);
      asked.set({ ...question, cancel, resolve });
      return;
    }
    Alert.alert(question.title, question.message, [
      { text: cancel, style: 'cancel', onPress: () => resolve(false) },
      { text: question.action, onPress: () => resolve(true) },
    ]);
  });
}

export function ConfirmHost() {
  const question = useSelector(asked.select);
  // A question may name a patient, so it does not outlive the session that asked it.
  useEffect(() => () => asked.set(null), []);
  if (!question) return null;
  const answer = (agreed: boolean) => () => {
    asked.set(null);
    question.resolve(agreed);
  };
  return (
    <Dialog
      title={question.title}
      description={question.message}
      width={420}
      onClose={answer(false)}
      footer={
        <>
          <Button
            kind="secondary"
            label={question.cancel ?? ''}
            onPress={answer(false)}
            style={{ flexGrow: 1 }}
          />
          <Button label={question.action} onPress={answer(true)} style={{ flexGrow: 1 }} />
        </>
      }
    />
  );
}
