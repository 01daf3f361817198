import { alertName, alertsApi, type Alert } from '@ambufleet/core/api/alerts';
import { useWrite } from '../../data/queries/hooks';
import { countOf, dotted } from '../../text/format';
import { Chip } from '../../ui/Chip';
import { FormDialog } from '../../ui/FormDialog';
import { Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';
import { ALERT_GUIDES } from './guides';

interface AcknowledgeDialogProps {
  /** `outage` is every alert for a lost GPS signal. */
  alert: Alert | 'outage';
  onClose: () => void;
}

export function AcknowledgeDialog({ alert, onClose }: AcknowledgeDialogProps) {
  const form = useZodForm(alertsApi.acknowledge.body, { note: '' });
  const one = useWrite(alertsApi.acknowledge, { onSuccess: () => toast('Alert acknowledged') });
  const all = useWrite(alertsApi.acknowledgeAll, {
    onSuccess: ({ acknowledged }) => toast(`${countOf(acknowledged, 'alert')} acknowledged`),
  });
  const outage = alert === 'outage';
  const kind = outage ? 'stale_position' : alert.kind;

  return (
    <FormDialog
      title={outage ? 'Acknowledge all GPS alerts' : 'Acknowledge alert'}
      description={
        outage ? undefined : dotted(alertName(kind, alert.vehicleType), alert.regNumber, alert.bookingNumber)
      }
      form={form}
      saveLabel="Acknowledge"
      onSave={(body) =>
        outage
          ? all.mutateAsync({ body: { ...body, kind } })
          : one.mutateAsync({ params: { id: alert.id }, body })
      }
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
