import { usersApi, type User } from '@ambufleet/core/api/users';
import { formatPhone } from '@ambufleet/core/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { useEditor } from '../../components/records/useEditor';
import { ListFileButtons } from '../../components/tables/ListFileButtons';
import { usePages } from '../../data/queries/hooks';
import { useHospitals } from '../../data/queries/hospitals';
import { ROLE_NAMES } from '../../data/session/useProfile';
import { dotted } from '../../text/format';
import { Badge } from '../../ui/Badge';
import { callPhone } from '../../ui/callPhone';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { Table, type TableColumn } from '../../ui/Table';
import { useDebounced } from '../../ui/useDebounced';
import { UserDialog } from './UserDialog';

function Standing({ user }: { user: User }) {
  if (user.deletionRequestedAt && user.phone) return <Badge tone="amber" label="Asked for deletion" />;
  return user.active ? <Badge tone="green" label="Active" /> : <Badge label="Deactivated" />;
}

function PeopleScreen({ driversOnly = false }) {
  const noun = driversOnly ? 'driver' : 'user';
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const people = usePages(usersApi.list, {
    query: { role: driversOnly ? 'driver' : undefined, q: q || undefined },
  });
  const hospitals = useHospitals().data;
  const editor = useEditor<User>(usersApi.create, `Invite ${noun}`);

  const role: TableColumn<User> = {
    title: 'Role',
    flex: 1.4,
    cell: (user) => dotted(ROLE_NAMES[user.role], hospitals?.find(({ id }) => id === user.hospitalId)?.name),
  };
  const columns: TableColumn<User>[] = [
    { title: 'Name', cell: (user) => user.name },
    { title: 'Mobile', cell: (user) => user.phone && formatPhone(user.phone) },
    ...(driversOnly ? [] : [role]),
    { title: 'Status', corner: true, cell: (user) => <Standing user={user} /> },
  ];
  const title = driversOnly ? 'Drivers' : 'Users';

  return (
    <Screen
      title={title}
      subtitle={editor.edit ? undefined : 'Choose a driver to call them.'}
      actions={<ListFileButtons list="people" />}
      mainAction={editor.add}
    >
      <SearchBox label="Search by name or mobile" value={search} onChange={setSearch} />
      <QueryView query={people}>
        {(rows) => (
          <Table
            label={title}
            columns={columns}
            rows={rows}
            pages={people}
            keyOf={({ id }) => id}
            onPress={editor.edit ?? (({ phone }) => phone && callPhone(phone))}
            empty={
              q ? (
                <EmptyState icon={SearchX} title="Nobody matches" message="Try part of the name or number." />
              ) : (
                <EmptyState
                  icon={Users}
                  title={`No ${noun}s yet`}
                  message="An admin invites each one by mobile number."
                />
              )
            }
          />
        )}
      </QueryView>
      {editor.dialog && <UserDialog {...editor.dialog} noun={noun} />}
    </Screen>
  );
}

export function UsersScreen() {
  return <PeopleScreen />;
}

export function DriversScreen() {
  return <PeopleScreen driversOnly />;
}
