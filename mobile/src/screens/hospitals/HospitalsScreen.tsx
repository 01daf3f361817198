import { hospitalsApi, type Hospital } from '@ambufleet/core/api/hospitals';
import { formatRupees } from '@ambufleet/core/money';
import { nameKey } from '@ambufleet/core/nameKey';
import { formatPhone, hasPhonePart, readPhonePart } from '@ambufleet/core/phone';
import HospitalIcon from 'lucide-react-native/icons/hospital';
import { useState } from 'react';
import { partsOf } from '../../components/invoices/BalanceTiles';
import { QueryView } from '../../components/QueryView';
import { useEditor } from '../../components/records/useEditor';
import { ListFileButtons } from '../../components/tables/ListFileButtons';
import { useHospitals } from '../../data/queries/hospitals';
import { useBalances } from '../../data/queries/invoices';
import { go } from '../../navigation/go';
import { countOf } from '../../text/format';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { Table, type TableColumn } from '../../ui/Table';
import { HospitalDialog } from './HospitalDialog';

function matches({ name, otherNames, billingPhone }: Hospital, search: string): boolean {
  return (
    [name, ...otherNames].some((each) => nameKey(each).includes(nameKey(search))) ||
    hasPhonePart(billingPhone, readPhonePart(search))
  );
}

export function HospitalsScreen() {
  const hospitals = useHospitals();
  const balances = useBalances().data?.items;
  const editor = useEditor<Hospital>(hospitalsApi.create, 'Add hospital');
  const [search, setSearch] = useState('');
  const balanceOf = ({ id }: Hospital) => balances?.find(({ hospitalId }) => hospitalId === id);

  const columns: TableColumn<Hospital>[] = [
    { title: 'Hospital', flex: 2, cell: ({ name }) => name },
    {
      title: 'Billing phone',
      flex: 1.2,
      cell: ({ billingPhone }) => billingPhone && formatPhone(billingPhone),
    },
    { title: 'Credit', flex: 0.7, cell: ({ creditDays }) => countOf(creditDays, 'day') },
    ...(balances ? partsOf(balances) : []).map(({ key, label }) => ({
      title: label,
      align: 'right' as const,
      cell: (row: Hospital) => formatRupees(balanceOf(row)?.[key] ?? 0),
    })),
    {
      title: 'Status',
      corner: true,
      cell: ({ active }) => <Badge label={active ? 'Active' : 'Off'} tone={active ? 'green' : 'grey'} />,
    },
  ];

  return (
    <Screen title="Hospitals" actions={<ListFileButtons list="hospitals" />} mainAction={editor.add}>
      <QueryView query={hospitals}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState
              icon={HospitalIcon}
              title="No hospitals yet"
              message="An admin adds each hospital that books trips and is billed monthly."
            />
          ) : (
            <>
              <SearchBox label="Search hospitals" value={search} onChange={setSearch} />
              <Table
                label="Hospitals"
                columns={columns}
                rows={rows.filter((hospital) => matches(hospital, search))}
                keyOf={({ id }) => id}
                onPress={({ id }) => go('Hospital', { id })}
                empty={
                  <EmptyState icon={HospitalIcon} title="No hospital matches" message="Check the spelling." />
                }
              />
            </>
          )
        }
      </QueryView>
      {editor.dialog && <HospitalDialog {...editor.dialog} />}
    </Screen>
  );
}
