import { shiftInput, shiftsApi, type Shift } from '@ambufleet/core/api/shifts';
import { within, type Interval } from '@ambufleet/core/intervals';
import { toIso } from '@ambufleet/core/time';
import { useState } from 'react';
import type { Deletion } from '../../components/records/DeleteButton';
import { RecordDialog } from '../../components/records/RecordDialog';
import { deletionsOf, reachOfEdit, type ChosenCell } from '../../components/roster/entryEditing';
import { hoursOf, isLong, suggestedTimes } from '../../components/roster/week';
import { DateTimeField } from '../../ui/DateTimeField';
import { optionsOf, type Option } from '../../ui/option';
import { Segments } from '../../ui/Segments';
import { SelectField } from '../../ui/SelectField';
import { Toggle } from '../../ui/Toggle';
import { useZodForm } from '../../ui/useZodForm';
import { PatternDialog } from './PatternDialog';

interface ShiftDialogProps extends ChosenCell<Shift> {
  drivers: Option[];
  vehicles: Option[];
  onClose: () => void;
}

/** A relief gets a shift of their own, so that the suspended one is there for its driver to come back to. */
function reliefFor(gap: Shift, day: number, now: number): Partial<Shift> {
  const ahead = within(gap, { start: toIso(now) }) ?? gap;
  const { start, end } = (isLong(gap) && within(ahead, hoursOf(day))) || ahead;
  return { vehicleId: gap.vehicleId, start, end };
}

function withFollowing(deletion: Deletion): Deletion {
  return {
    ...deletion,
    query: { ...deletion.query, following: true },
    label: 'Delete',
    title: 'Delete this shift and the rest?',
    message: `${deletion.message} So does every later shift of its pattern.`,
    action: 'Delete shifts',
  };
}

export function ShiftDialog({ record, values, day, now, drivers, vehicles, onClose }: ShiftDialogProps) {
  const gap = record?.suspended ? record : undefined;
  const form = useZodForm(shiftInput, gap ? reliefFor(gap, day, now) : values);
  const { control } = form;
  const [repeated, setRepeated] = useState<(Partial<Shift> & Interval) | null>(null);
  const [following, setFollowing] = useState(false);
  const opened = { ...suggestedTimes(day, now), ...values };

  function repeat(): void {
    const typed = form.getValues();
    const { start, end } = shiftInput.pick({ start: true, end: true }).safeParse(typed).data ?? opened;
    setRepeated({ ...typed, start, end });
  }

  function addOnlyOne(crew: Pick<Shift, 'driverId' | 'vehicleId'>): void {
    for (const field of ['driverId', 'vehicleId'] as const)
      form.setValue(field, crew[field], { shouldDirty: true });
    setRepeated(null);
  }

  if (repeated)
    return (
      <PatternDialog {...{ opened, drivers, vehicles, onClose }} first={repeated} onSingle={addOnlyOne} />
    );

  const hasFollowing = !!record?.patternId && !gap && record.end > toIso(now);
  const deletions = record ? deletionsOf('shift', record, day, now) : [];
  return (
    <RecordDialog
      noun="shift"
      description={
        gap
          ? `${gap.driverName} is not driving for now, so ${gap.regNumber} needs a relief for these hours.`
          : record && reachOfEdit('shift', record, now)
      }
      calls={shiftsApi}
      record={gap ? undefined : record}
      form={form}
      onClose={onClose}
      query={{ following }}
      ifDeleted={following ? deletions.slice(-1).map(withFollowing) : deletions}
    >
      {hasFollowing && (
        <Segments
          label="Change"
          options={optionsOf({ one: 'Only this day', rest: 'This day and the rest' })}
          value={following ? 'rest' : 'one'}
          onChange={(reach) => setFollowing(reach === 'rest')}
        />
      )}
      <SelectField control={control} name="driverId" label="Driver" options={drivers} />
      <SelectField control={control} name="vehicleId" label="Vehicle" options={vehicles} />
      <DateTimeField control={control} name="start" label="Start" />
      <DateTimeField control={control} name="end" label="End" hint="A night shift ends on the next day." />
      {!record && <Toggle label="Repeat on other days" value={false} onChange={repeat} />}
    </RecordDialog>
  );
}
