import { NumberField } from '../../ui/NumberField';
import { SelectField } from '../../ui/SelectField';
import { Column, Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { NeedsField } from '../bookings/NeedsField';
import { SEXES } from '../bookings/sexes';
import type { CorrectionForm, Part } from './values';

interface PatientRowsProps {
  form: CorrectionForm;
  /** What a changed field held before. */
  was: (part: Part) => string | undefined;
}

export function PatientRows({ form: { control }, was }: PatientRowsProps) {
  const bind = <Name extends Part>(name: Name) => ({ control, name, hint: was(name) });
  return (
    <>
      <Row align="flex-start">
        <Column grow>
          <TextField {...bind('patientName')} label="Patient name" maxLength={100} autoCapitalize="words" />
        </Column>
        <Column style={{ width: 96 }}>
          <NumberField {...bind('patientAge')} label="Age" inputMode="numeric" />
        </Column>
      </Row>
      <SelectField pills {...bind('patientSex')} label="Sex" options={SEXES} />
      <TextField {...bind('patientPhone')} label="Contact phone" inputMode="tel" />
      <TextField {...bind('condition')} label="Condition" maxLength={1000} />
      <NeedsField {...bind('needs')} label="Needs" foldedAs="Add needs" />
    </>
  );
}
