import type { EarlierPatient } from '@ambufleet/core/api/intake';
import { normalisePhone } from '@ambufleet/core/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useEarlierPatients } from '../../data/queries/intake';
import { countOf, dotted } from '../../text/format';
import { KEEPS_KEYBOARD } from '../../ui/browserProps';
import { Card } from '../../ui/Card';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useChoiceList } from '../../ui/useChoiceList';
import type { BookingFormState } from './formSchema';

interface CallerFieldProps {
  form: BookingFormState;
  autoFocus: boolean;
  /** Left out where the patient is already known. */
  onPatient?: (patient: EarlierPatient) => void;
  onDone: () => void;
}

function describeTrip({ stops }: EarlierPatient): string {
  return stops.map(({ address }) => address.split(', ')[0]).join(' → ');
}

/** The phone number, with the patients who were booked from it before. */
export function CallerField({ form: { control }, autoFocus, onPatient, onDone }: CallerFieldProps) {
  const phone = normalisePhone(useWatch({ control, name: 'patientPhone' }));
  const [takenFor, setTakenFor] = useState<string | null>(null);
  const patients = useEarlierPatients(onPatient && phone !== takenFor ? phone : null);
  const list = useChoiceList('Earlier patients', patients.length, phone ?? '', -1);

  function take(patient: EarlierPatient | undefined): void {
    if (!patient) return onDone();
    setTakenFor(phone);
    onPatient?.(patient);
  }

  return (
    <Column gap="xs">
      <TextField
        control={control}
        name="patientPhone"
        label="Phone"
        placeholder="The caller's number"
        inputMode="tel"
        maxLength={40}
        autoFocus={autoFocus}
        onKeyPress={list.onKeyPress}
        onSubmitEditing={() => take(patients[list.active])}
        {...KEEPS_KEYBOARD}
        {...list.boxProps}
      />
      {patients.length > 0 && (
        <>
          <Text variant="caption">Booked before from this number. Choose one to fill the form.</Text>
          <Card flush {...list.listProps}>
            {patients.map((patient, index) => (
              <ChoiceRow
                key={patient.bookingId}
                icon={UserRound}
                tone="blue"
                title={dotted(patient.patientName ?? 'Name unknown', patient.patientAge?.toString())}
                detail={describeTrip(patient)}
                trailing={<Text variant="caption">{countOf(patient.trips, 'trip')}</Text>}
                highlighted={index === list.active}
                onPress={() => take(patient)}
                {...list.choiceProps(index)}
              />
            ))}
          </Card>
        </>
      )}
    </Column>
  );
}
