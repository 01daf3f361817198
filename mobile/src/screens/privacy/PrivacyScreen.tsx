import { Screen } from '../../ui/Screen';
import { DeletionRequests } from './DeletionRequests';
import { PatientRequest } from './PatientRequest';
import { RetentionCard } from './RetentionCard';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy" width="form">
      <DeletionRequests />
      <RetentionCard />
      <PatientRequest />
    </Screen>
  );
}
