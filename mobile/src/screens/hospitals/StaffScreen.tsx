import { useProfile } from '../../data/session/useProfile';
import { Screen } from '../../ui/Screen';
import { StaffList } from './StaffList';

export function StaffScreen() {
  return (
    <Screen title="Staff" subtitle={useProfile().hospitalName ?? undefined}>
      <StaffList />
    </Screen>
  );
}
