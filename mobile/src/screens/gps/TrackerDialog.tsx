import { AC_SOURCES, acSetting, DISCARD_REASONS, gpsApi, type DeviceHealth } from '@ambufleet/core/api/gps';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { StyleSheet } from 'react-native';
import { useEdit } from '../../components/records/useEdit';
import { useWrite } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { countOf, dotted, formatAgo, formatWhen } from '../../text/format';
import { color, corner, gap } from '../../theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Fact } from '../../ui/Fact';
import { FormDialog } from '../../ui/FormDialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SelectField } from '../../ui/SelectField';
import { Row } from '../../ui/Stack';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';
import { nameAcSource } from './acWording';

const SOURCE_OPTIONS = AC_SOURCES.map((value) => ({ value, label: nameAcSource(value) }));

interface TrackerDialogProps {
  tracker: DeviceHealth;
  onMove: () => void;
  onClose: () => void;
}

export function TrackerDialog({ tracker, onMove, onClose }: TrackerDialogProps) {
  const { vehicleId, regNumber, gpsDeviceId, lastFixAt, acSource, acInverted, discards } = tracker;
  const now = useNow();
  const form = useZodForm(acSetting, { acSource, acInverted });
  const save = useWrite(gpsApi.setAcSource);
  const edit = useEdit(tracker);
  const detach = useWrite(vehiclesApi.update, {
    onSuccess() {
      toast(`Detached from ${regNumber}`);
      onClose();
    },
    onError: toastError,
  });

  async function askToDetach() {
    const message = `The position that it gave is forgotten. ${regNumber} then shows on the map only by its driver’s phone.`;
    if (await confirm({ title: `Detach ${gpsDeviceId}?`, message, action: 'Detach' }))
      detach.mutate({ params: { id: vehicleId }, body: { gpsDeviceId: null, expected: { gpsDeviceId } } });
  }

  return (
    <FormDialog
      title={regNumber}
      form={form}
      onSave={(values) => edit.save(values, (body) => save.mutateAsync({ params: { id: vehicleId }, body }))}
      onClose={onClose}
    >
      <Fact label="Device">{gpsDeviceId ?? 'None'}</Fact>
      <Fact label="Last fix">{lastFixAt ? formatWhen(lastFixAt, now) : 'None yet'}</Fact>
      {tracker.sleepsWhenParked && <Fact label="When parked">It sleeps, which raises no alert</Fact>}
      {gpsDeviceId && (
        <Row wrap>
          <Button kind="secondary" size="small" label="Move" onPress={onMove} />
          <Button kind="danger" size="small" label="Detach" busy={detach.isPending} onPress={askToDetach} />
        </Row>
      )}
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
      {tracker.attributes.length > 0 && (
        <Card title="Last received">
          <Row wrap>
            {tracker.attributes.map(([name, value], index) => (
              <Text
                key={index}
                variant="caption"
                tone="plain"
                style={styles.attribute}
              >{`${name}: ${value}`}</Text>
            ))}
          </Row>
        </Card>
      )}
      {tracker.acSourceMissing && (
        <Notice
          tone="amber"
          title={`${nameAcSource(acSource)} has never been received`}
          message="So no AC alert can be raised. Switch the AC on and off, see which value changes, and choose it below."
        />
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

const styles = StyleSheet.create({
  attribute: {
    maxWidth: '100%',
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xs,
    borderRadius: corner.small,
    backgroundColor: color.fill,
  },
});
