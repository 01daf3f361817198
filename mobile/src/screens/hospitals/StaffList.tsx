import { staffApi, staffInput, type StaffMember } from '@ambufleet/core/api/staff';
import { formatPhone } from '@ambufleet/core/phone';
import Users from 'lucide-react-native/icons/users';
import { QueryView } from '../../components/QueryView';
import { RecordDialog } from '../../components/records/RecordDialog';
import { useEditor, type EditorProps } from '../../components/records/useEditor';
import { useAll } from '../../data/queries/hooks';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { EmptyState } from '../../ui/EmptyState';
import { Table, type TableColumn } from '../../ui/Table';
import { TextField } from '../../ui/TextField';
import { useZodForm } from '../../ui/useZodForm';

const COLUMNS: TableColumn<StaffMember>[] = [
  { title: 'Name', cell: ({ name }) => name },
  { title: 'Position', cell: ({ position }) => position },
  { title: 'Phone', cell: ({ phone }) => phone && formatPhone(phone) },
];

function StaffDialog({ record, hospitalId, onClose }: EditorProps<StaffMember> & { hospitalId?: string }) {
  const form = useZodForm(staffInput, {
    hospitalId,
    name: '',
    ...record,
    phone: formatPhone(record?.phone ?? ''),
  });
  const { control } = form;
  return (
    <RecordDialog
      noun="staff member"
      description="This is a directory entry. It does not let them sign in."
      calls={staffApi}
      record={record}
      form={form}
      onClose={onClose}
      ifDeleted="They come off the directory. The duties that they have worked stay on the roster."
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField control={control} name="position" label="Position" />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" />
    </RecordDialog>
  );
}

/** A hospital's directory. A coordinator's is their own. */
export function StaffList({ hospitalId }: { hospitalId?: string }) {
  const staff = useAll(staffApi.list, { query: { hospitalId } });
  const editor = useEditor<StaffMember>(staffApi.create, 'Add staff member');
  const empty = (
    <EmptyState
      icon={Users}
      title="No staff yet"
      message={
        editor.add
          ? 'List the people whom crews and dispatchers deal with.'
          : 'An admin or the hospital’s coordinator lists them.'
      }
      action={editor.add}
    />
  );
  return (
    <>
      <QueryView query={staff}>
        {(rows) => (
          <>
            {rows.length > 0 && editor.add && (
              <Button kind="secondary" size="small" {...editor.add} style={{ alignSelf: 'flex-start' }} />
            )}
            <Table
              label="Staff"
              columns={COLUMNS}
              rows={rows}
              keyOf={({ id }) => id}
              onPress={editor.edit ?? (({ phone }) => phone && callPhone(phone))}
              empty={empty}
            />
          </>
        )}
      </QueryView>
      {editor.dialog && <StaffDialog {...editor.dialog} hospitalId={hospitalId} />}
    </>
  );
}
