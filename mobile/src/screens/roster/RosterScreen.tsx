import { useProfile } from '../../session/useProfile';
import { Screen } from '../../ui/Screen';
import { FleetRoster } from './FleetRoster';
import { StaffRoster } from './StaffRoster';

export function RosterScreen() {
  const { user, hospitalName } = useProfile();
  if (user.role !== 'hospital') return <FleetRoster />;
  return (
    <Screen title="Roster" subtitle={hospitalName ?? undefined}>
      <StaffRoster />
    </Screen>
  );
}
