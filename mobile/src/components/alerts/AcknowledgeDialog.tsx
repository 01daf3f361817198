import { alertName, alertsApi, type Alert } from '@ambufleet/core/api/alerts';
import { useWrite } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { countOf, dotted, formatTime } from '../../text/format';
import { Chip } from '../../ui/Chip';
import { FormDialog } from '../../ui/FormDialog';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';
import { ALERT_GUIDES, senderOf } from './guides';

interface AcknowledgeDialogProps {
  /** `outage` is every alert for a lost GPS signal. */
  alert: Alert | 'outage';
  onClose: () => void;
}

export function AcknowledgeDialog({ alert, onClose }: AcknowledgeDialogProps) {
  const form = useZodForm(alertsApi.acknowledge.body, { note: '' });
  const { user } = useProfile();
  const one = useWrite(alertsApi.acknowledge);
  const all = useWrite(alertsApi.acknowledgeAll);
  const outage = alert === 'outage';
  const kind = outage ? 'stale_position' : alert.kind;

  async function acknowledge(id: string, note?: string | null) {
    const { ackBy, ackByName, ackAt, ackNote } = await one.mutateAsync({ params: { id }, body: { note } });
    if (ackBy === user.id || !ackAt) return toast('Alert acknowledged');
    const theirs = `${ackByName} had acknowledged this at ${formatTime(ackAt)}${ackNote ? `: “${ackNote}”` : ''}.`;
    toast(note ? `${theirs} Your note was added.` : theirs, { trouble: true });
  }

  async function acknowledgeAll(note?: string | null) {
    const { acknowledged } = await all.mutateAsync({ body: { note, kind } });
    if (acknowledged === 0)
      throw new Error('Someone has acknowledged them all already, so nothing was stored.');
    toast(`${countOf(acknowledged, 'alert')} acknowledged`);
  }

  return (
    <FormDialog
      title={outage ? 'Acknowledge all GPS alerts' : 'Acknowledge alert'}
      description={
        outage ? undefined : dotted(alertName(kind, alert.vehicleType), senderOf(alert), alert.bookingNumber)
      }
      form={form}
      saveLabel="Acknowledge"
      onSave={({ note }) => (outage ? acknowledgeAll(note) : acknowledge(alert.id, note))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint="What you found or did"
        maxLength={500}
      />
      <Row wrap>
        {ALERT_GUIDES[kind].usualNotes.map((note) => (
          <Chip key={note} label={note} onPress={() => form.setValue('note', note, { shouldDirty: true })} />
        ))}
      </Row>
    </FormDialog>
  );
}
