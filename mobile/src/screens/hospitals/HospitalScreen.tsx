import { hospitalsApi, type Hospital } from '@ambufleet/core/api/hospitals';
import { invoicesApi } from '@ambufleet/core/api/invoices';
import { formatPhone } from '@ambufleet/core/phone';
import HospitalIcon from 'lucide-react-native/icons/hospital';
import Pencil from 'lucide-react-native/icons/pencil';
import { Account } from '../../components/invoices/Account';
import { QueryView } from '../../components/QueryView';
import { useEditor } from '../../components/records/useEditor';
import { StaffRoster } from '../../components/roster/StaffRoster';
import { useHospitals } from '../../data/queries/hospitals';
import { useMay } from '../../data/session/useProfile';
import { go, useParams } from '../../navigation/go';
import { countOf, dotted } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { optionsOf } from '../../ui/option';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { HospitalDialog } from './HospitalDialog';
import { StaffList } from './StaffList';

const TAB_NAMES = { invoices: 'Invoices', staff: 'Staff', roster: 'Roster' };
const TABS = { invoices: Account, staff: StaffList, roster: StaffRoster };

function Details({ hospital, onEdit }: { hospital: Hospital; onEdit?: (hospital: Hospital) => void }) {
  return (
    <Card title="Details">
      <Fact label="Also called">{hospital.otherNames.join(', ') || '—'}</Fact>
      <Fact label="Pin">
        {dotted(hospital.place?.address ?? 'None yet', hospital.place?.approximate && 'approximate')}
      </Fact>
      <Fact label="Billing contact">{hospital.billingName ?? '—'}</Fact>
      <Fact label="Billing phone">{formatPhone(hospital.billingPhone ?? '—')}</Fact>
      <Fact label="Billing address">{hospital.billingAddress ?? '—'}</Fact>
      <Fact label="GSTIN">{hospital.gstin ?? '—'}</Fact>
      <Fact label="Credit">{countOf(hospital.creditDays, 'day')}</Fact>
      <Row wrap>
        {onEdit && (
          <Button kind="secondary" size="small" icon={Pencil} label="Edit" onPress={() => onEdit(hospital)} />
        )}
        <Button
          kind="secondary"
          size="small"
          label="See bookings"
          onPress={() => go('Bookings', { hospitalId: hospital.id })}
        />
      </Row>
    </Card>
  );
}

export function HospitalScreen() {
  const [{ id, tab: chosenTab }, setParams] = useParams('Hospital');
  const hospitals = useHospitals();
  const hospital = hospitals.data?.find((each) => each.id === id);
  const editor = useEditor<Hospital>(hospitalsApi.create, 'Add hospital');
  const keepsAccounts = useMay()(invoicesApi.list);
  const tab = chosenTab === 'staff' || chosenTab === 'roster' ? chosenTab : 'invoices';
  const Tab = TABS[tab];

  return (
    <Screen
      title={hospital?.name ?? 'Hospital'}
      subtitle={hospital?.active === false ? 'Switched off' : undefined}
    >
      <QueryView query={hospitals}>
        {() =>
          hospital ? (
            <>
              <Details hospital={hospital} onEdit={editor.edit} />
              {keepsAccounts ? (
                <>
                  <Row>
                    <Segments
                      label="Show"
                      options={optionsOf(TAB_NAMES)}
                      value={tab}
                      onChange={(next) => setParams({ tab: next })}
                    />
                  </Row>
                  <Tab hospitalId={id} />
                </>
              ) : (
                <>
                  <Text variant="section">Staff</Text>
                  <StaffList hospitalId={id} />
                </>
              )}
            </>
          ) : (
            <EmptyState
              icon={HospitalIcon}
              title="This hospital has been deleted"
              action={{ label: 'All hospitals', kind: 'secondary', onPress: () => go('Hospitals') }}
            />
          )
        }
      </QueryView>
      {editor.dialog && <HospitalDialog {...editor.dialog} />}
    </Screen>
  );
}
