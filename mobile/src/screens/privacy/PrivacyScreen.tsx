import { Screen } from '../../ui/Screen';
import { DeletedUsers } from './DeletedUsers';
import { DeletionRequests } from './DeletionRequests';
import { OwedErasures } from './OwedErasures';
import { PatientRequest } from './PatientRequest';
import { RetentionCard } from './RetentionCard';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy" width="form">
      <DeletionRequests />
      <PatientRequest />
      <OwedErasures />
      <RetentionCard />
      <DeletedUsers />
    </Screen>
  );
}
