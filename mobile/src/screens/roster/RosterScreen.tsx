import { StaffRoster } from '../../components/roster/StaffRoster';
import { useProfile } from '../../data/session/useProfile';
import { Screen } from '../../ui/Screen';
import { FleetRoster } from './FleetRoster';

export function RosterScreen() {
  const { user, hospitalName } = useProfile();
  if (user.role !== 'hospital') return <FleetRoster />;
  return (
    <Screen title="Roster" subtitle={hospitalName ?? undefined}>
      <StaffRoster />
    </Screen>
  );
}
