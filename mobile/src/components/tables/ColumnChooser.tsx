import { NO_COLUMN, type TableChoices, type TableOutline } from '@ambufleet/core/api/tables';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Grid } from '../../ui/Grid';
import { Select } from '../../ui/Select';
import { Row } from '../../ui/Stack';

interface ColumnChooserProps {
  outline: TableOutline;
  choices: TableChoices;
  onChange: (choices: TableChoices) => void;
  /** Also lists the fields that no column was found for. */
  showsAll?: boolean;
}

/** Which sheet and columns of a spreadsheet were read, each open to change. */
export function ColumnChooser({ outline, choices, onChange, showsAll }: ColumnChooserProps) {
  const [isExpanded, setExpanded] = useState(false);
  const { columns: chosen = [], sheet = outline.sheet } = choices;
  const choiceFor = (field: string) => chosen.find((choice) => choice.startsWith(`${field}:`));
  const fields = outline.fields.filter(
    ({ field, letter, undecided }) =>
      showsAll || isExpanded || letter || undecided.length > 0 || choiceFor(field),
  );
  const options = [
    ...outline.columns.map(({ letter, heading }) => ({
      value: letter,
      label: `${heading || 'No heading'} (${letter})`,
    })),
    { value: NO_COLUMN, label: 'None' },
  ];

  function choose(field: string, letter: string): void {
    // A column serves one field, so the latest choice takes it.
    const others = chosen.filter(
      (choice) => choice !== choiceFor(field) && (letter === NO_COLUMN || !choice.endsWith(`:${letter}`)),
    );
    onChange({ sheet: choices.sheet, columns: [...others, `${field}:${letter}`] });
  }

  return (
    <>
      <Grid least={150}>
        {outline.sheets.length > 1 && (
          <Field label="Sheet">
            <Select
              label="Sheet"
              options={outline.sheets.map((name) => ({ value: name, label: name }))}
              value={sheet ?? ''}
              onChange={(name) => onChange({ sheet: name, columns: undefined })}
            />
          </Field>
        )}
        {fields.map(({ field, label, letter, undecided }) => {
          const choice = choiceFor(field)?.split(':')[1];
          const rivals = options.filter(({ value }) => !choice && undecided.includes(value));
          const question =
            rivals.length > 0 ? `Choose ${rivals.map((rival) => rival.label).join(' or ')}.` : undefined;
          return (
            <Field key={field} label={label} error={question}>
              <Select
                label={label}
                options={options}
                value={choice ?? (question ? '' : (letter ?? NO_COLUMN))}
                invalid={!!question}
                onChange={(value) => choose(field, value)}
              />
            </Field>
          );
        })}
      </Grid>
      {fields.length < outline.fields.length && (
        <Row>
          <Button
            kind="secondary"
            size="small"
            label="Use another column"
            onPress={() => setExpanded(true)}
          />
        </Row>
      )}
    </>
  );
}
