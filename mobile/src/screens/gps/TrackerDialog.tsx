import { AC_SOURCES, acSetting, DISCARD_REASONS, gpsApi, type DeviceHealth } from '@ambufleet/core/api/gps';
import { useEdit } from '../../components/records/useEdit';
import { useWrite } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { countOf, dotted, formatAgo, formatWhen } from '../../text/format';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { FormDialog } from '../../ui/FormDialog';
import { ListRow } from '../../ui/ListRow';
import { SelectField } from '../../ui/SelectField';
import { SwitchField } from '../../ui/SwitchField';
import { useZodForm } from '../../ui/useZodForm';
import { nameAcSource } from './acWording';

const SOURCE_OPTIONS = AC_SOURCES.map((value) => ({ value, label: nameAcSource(value) }));

export function TrackerDialog({ tracker, onClose }: { tracker: DeviceHealth; onClose: () => void }) {
  const { vehicleId, regNumber, gpsDeviceId, lastFixAt, acSource, acInverted, discards } = tracker;
  const now = useNow();
  const form = useZodForm(acSetting, { acSource, acInverted });
  const save = useWrite(gpsApi.setAcSource);
  const edit = useEdit(tracker);
  return (
    <FormDialog
      title={regNumber}
      form={form}
      onSave={(values) => edit.save(values, (body) => save.mutateAsync({ params: { id: vehicleId }, body }))}
      onClose={onClose}
    >
      <Fact label="Device">{gpsDeviceId ?? 'None'}</Fact>
      <Fact label="Last fix">{lastFixAt ? formatWhen(lastFixAt, now) : 'None yet'}</Fact>
      {discards.length > 0 && (
        <Card flush title="Discarded fixes">
          {discards.map(({ reason, count, lastAt }) => (
            <ListRow
              key={reason}
              title={DISCARD_REASONS[reason]}
              detail={dotted(countOf(count, 'fix', 'fixes'), `last ${formatAgo(lastAt, now)}`)}
            />
          ))}
        </Card>
      )}
      <SelectField
        control={form.control}
        name="acSource"
        label="AC source"
        hint="The value that the tracker reports the AC in. Whoever fitted it knows which."
        options={SOURCE_OPTIONS}
      />
      <SwitchField
        control={form.control}
        name="acInverted"
        label="Inverted"
        hint="The value is 0 or false while the AC runs."
      />
    </FormDialog>
  );
}
