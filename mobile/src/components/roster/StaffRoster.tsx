import {
  staffApi,
  staffDutiesApi,
  staffDutyInput,
  type StaffDuty,
  type StaffMember,
} from '@ambufleet/core/api/staff';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useAll } from '../../data/queries/hooks';
import { serverNow } from '../../platform/clock';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { EmptyState } from '../../ui/EmptyState';
import { SelectField } from '../../ui/SelectField';
import { Row } from '../../ui/Stack';
import { useZodForm } from '../../ui/useZodForm';
import { QueryView } from '../QueryView';
import { RecordDialog } from '../records/RecordDialog';
import { deletionsOf, reachOfEdit, type ChosenCell } from './entryEditing';
import { useWeek } from './useWeek';
import { suggestedTimes } from './week';
import { WeekGrid } from './WeekGrid';
import { WeekPicker } from './WeekPicker';

interface DutyDialogProps extends ChosenCell<StaffDuty> {
  staff: StaffMember[];
  onClose: () => void;
}

function DutyDialog({ record, values, day, now, staff, onClose }: DutyDialogProps) {
  const form = useZodForm(staffDutyInput, values);
  const { control } = form;
  return (
    <RecordDialog
      noun="duty"
      description={record && reachOfEdit('duty', record, now)}
      calls={staffDutiesApi}
      record={record}
      form={form}
      onClose={onClose}
      ifDeleted={record ? deletionsOf('duty', record, day, now) : []}
    >
      <SelectField
        control={control}
        name="staffId"
        label="Staff member"
        options={staff.map((member) => ({ value: member.id, label: member.name }))}
      />
      <DateTimeField control={control} name="start" label="Start" />
      <DateTimeField control={control} name="end" label="End" hint="A night duty ends on the next day." />
    </RecordDialog>
  );
}

/** A hospital's duty roster. A coordinator's is their own. */
export function StaffRoster({ hospitalId }: { hospitalId?: string }) {
  const [chosenDay, setChosenDay] = useState<string>();
  const week = useWeek(chosenDay, setChosenDay);
  const staff = useAll(staffApi.list, { query: { hospitalId } });
  const duties = useAll(staffDutiesApi.list, { query: { hospitalId, ...week.range } });
  const [editing, setEditing] = useState<ChosenCell<StaffDuty> | null>(null);
  const add = (staffId: string | undefined, day: number) =>
    setEditing({ values: { staffId, ...suggestedTimes(day, serverNow()) }, day, now: serverNow() });

  return (
    <QueryView query={staff}>
      {(members) =>
        members.length === 0 && !duties.data?.length ? (
          <EmptyState
            icon={CalendarDays}
            title="Nobody to roster yet"
            message="Add people under Staff, then give them duties here."
          />
        ) : (
          <>
            <Row wrap justify="space-between" gap="md">
              <WeekPicker week={week} />
              <Button
                kind="secondary"
                size="small"
                icon={Plus}
                label="Add duty"
                onPress={() => add(undefined, week.day)}
              />
            </Row>
            <QueryView quiet query={duties}>
              {(entries) => (
                <WeekGrid
                  week={week}
                  heading="Staff member"
                  noun="duty"
                  rows={members}
                  entries={entries}
                  rowOf={({ staffId, staffName }) => ({ id: staffId, name: staffName })}
                  onEdit={(record, day) => setEditing({ record, values: record, day, now: serverNow() })}
                  onAdd={add}
                />
              )}
            </QueryView>
            {editing && <DutyDialog {...editing} staff={members} onClose={() => setEditing(null)} />}
          </>
        )
      }
    </QueryView>
  );
}
