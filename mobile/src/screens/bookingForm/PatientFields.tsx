import { useRef, type Ref, type RefObject } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { SEXES } from '../../components/bookings/sexes';
import { useHospitalOptions } from '../../data/queries/hospitals';
import { useProfile } from '../../data/session/useProfile';
import { focusGently, KEEPS_KEYBOARD } from '../../ui/browserProps';
import { Field } from '../../ui/Field';
import { NumberField } from '../../ui/NumberField';
import { SelectField } from '../../ui/SelectField';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { BookingFormState } from './formSchema';

interface PatientFieldsProps {
  form: BookingFormState;
  nameBox: Ref<TextInput>;
  ageBox: RefObject<TextInput | null>;
}

export function PatientFields({ form: { control }, nameBox, ageBox }: PatientFieldsProps) {
  // The form's own `setFocus` waits for a timer, and a quick typist's next keys would land in the old box.
  const conditionBox = useRef<TextInput>(null);
  return (
    <>
      <Row align="flex-start">
        <Column grow>
          <TextField
            control={control}
            ref={nameBox}
            name="patientName"
            maxLength={100}
            label="Patient name"
            placeholder="Blank if unknown"
            autoCapitalize="words"
            autoCorrect={false}
            onSubmitEditing={() => ageBox.current?.focus()}
            {...KEEPS_KEYBOARD}
          />
        </Column>
        <Column style={{ width: 96 }}>
          <NumberField
            control={control}
            ref={ageBox}
            name="patientAge"
            label="Age"
            inputMode="numeric"
            onSubmitEditing={() => focusGently(conditionBox.current)}
            {...KEEPS_KEYBOARD}
          />
        </Column>
      </Row>
      <SelectField pills control={control} name="patientSex" label="Sex" options={SEXES} />
      <TextField
        control={control}
        ref={conditionBox}
        maxLength={1000}
        name="condition"
        label="Condition"
        placeholder="What the crew should know"
        enterKeyHint="done"
      />
    </>
  );
}

/** Who is billed and who referred. A coordinator's hospital is fixed. */
export function AccountFields({ form: { control } }: { form: BookingFormState }) {
  const isCoordinator = useProfile().user.role === 'hospital';
  const [hospitalId, reference] = useWatch({ control, name: ['hospitalId', 'patientReference'] });
  const hospitals = useHospitalOptions(hospitalId);
  return (
    <>
      {isCoordinator ? (
        <Field label="Hospital">
          <Text>{hospitals.find(({ value }) => value === hospitalId)?.label ?? 'Your hospital'}</Text>
        </Field>
      ) : (
        <SelectField
          control={control}
          name="hospitalId"
          label="Hospital"
          hint="Its rate card applies, and the trip can be billed to it."
          none="None: the patient pays"
          options={hospitals}
        />
      )}
      {!!(hospitalId || reference) && (
        <TextField
          control={control}
          name="patientReference"
          maxLength={50}
          label="Patient reference"
          placeholder="Optional"
          hint="The hospital’s UHID or IP number. It goes on the invoice."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <TextField
        control={control}
        name="referralSource"
        maxLength={100}
        label="Referral source"
        placeholder="Optional"
      />
    </>
  );
}
