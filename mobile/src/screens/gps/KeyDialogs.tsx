import { gpsApi, gpsKeyInput } from '@ambufleet/core/api/gps';
import { useWrite } from '../../data/queries/hooks';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Dialog } from '../../ui/Dialog';
import { FormDialog } from '../../ui/FormDialog';
import { TextField } from '../../ui/TextField';
import { useZodForm } from '../../ui/useZodForm';
import { ConnectGuide } from './ConnectGuide';
import { Snippet } from './Snippet';

export function NameKeyDialog({ onMade, onClose }: { onMade: (key: string) => void; onClose: () => void }) {
  const form = useZodForm(gpsKeyInput, { name: '' });
  const create = useWrite(gpsApi.createKey, { onSuccess: ({ key }) => onMade(key) });
  return (
    <FormDialog
      title="Connect a feed"
      description="Each feed gets a key that can only send positions, and that you can revoke."
      form={form}
      saveLabel="Make key"
      onSave={(body) => create.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Such as Traccar, or Drivers' phones."
        autoFocus
      />
    </FormDialog>
  );
}

export function NewKeyDialog({ feedKey, onClose }: { feedKey: string; onClose: () => void }) {
  async function askToClose() {
    const isCopied = await confirm({
      title: 'Have you copied the key?',
      message: 'It cannot be shown again once this is closed.',
      action: 'Yes, close',
      cancel: 'Back to the key',
    });
    if (isCopied) onClose();
  }

  return (
    <Dialog
      title="Your new key"
      description="Copy it now. It is not shown again."
      width={720}
      onClose={askToClose}
      footer={<Button label="Done" onPress={onClose} style={{ flexGrow: 1 }} />}
    >
      <Snippet label="the key" text={feedKey} />
      <ConnectGuide feedKey={feedKey} />
    </Dialog>
  );
}
