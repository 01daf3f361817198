import { mapsApi } from '@ambufleet/core/api/maps';
import { describePlan } from '@ambufleet/core/importPlan';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { api } from '../../data/api';
import { useRead } from '../../data/queries/hooks';
import type { PickedFile } from '../../platform/pickFile';
import { messageOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Fact } from '../../ui/Fact';
import { Field } from '../../ui/Field';
import { Input } from '../../ui/Input';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface ImportDialogProps {
  file: PickedFile;
  replaces: boolean;
  /** Those that the map in use has in detail, besides the organisation's own. */
  earlierCities: string[];
  onImport: (otherCities: string[]) => unknown;
  onClose: () => void;
}

const CITY_LABEL = 'Another city that you serve';

/** What a chosen file will keep and take, before any of it is sent. */
export function ImportDialog({ file, replaces, earlierCities, onImport, onClose }: ImportDialogProps) {
  const [cities, setCities] = useState(earlierCities);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const bytes = file.blob.size;
  const plan = useRead(mapsApi.plan, { query: { bytes, city: cities } }, { keepPrevious: true });

  /** Null if the typed town is not known. */
  async function addTyped(): Promise<string[] | null> {
    if (typed.trim() === '') return cities;
    const city = [...new Set([...cities, typed.trim()])];
    try {
      await api(mapsApi.plan, { query: { bytes, city } });
    } catch (error) {
      setProblem(messageOf(error));
      return null;
    }
    setCities(city);
    setTyped('');
    return city;
  }

  async function start(): Promise<void> {
    const chosen = await addTyped();
    if (chosen) onImport(chosen);
  }

  return (
    <Dialog
      title={replaces ? `Replace the map with ${file.name}?` : `Import ${file.name}?`}
      description={
        replaces
          ? 'The new file must cover your whole area, since the two are not merged. Existing bookings keep their fares.'
          : undefined
      }
      onClose={onClose}
      footer={
        <>
          <Button kind="secondary" label="Not now" onPress={onClose} style={{ flexGrow: 1 }} />
          <Button
            label={replaces ? 'Replace' : 'Import'}
            disabled={!plan.data || plan.data.refusal !== null}
            onPress={start}
            style={{ flexGrow: 1 }}
          />
        </>
      }
    >
      <QueryView query={plan}>
        {(expected) => {
          const { kept, needs } = describePlan(expected);
          return (
            <Column gap="lg">
              {expected.refusal && (
                <Notice tone="red" title="This map will not fit" message={expected.refusal} />
              )}
              <Column gap="sm">
                {needs.map(([label, amount]) => (
                  <Fact key={label} label={label}>
                    {amount}
                  </Fact>
                ))}
              </Column>
              <Column gap="none">
                <Text variant="strong">What is kept</Text>
                <Text tone="muted">{kept}</Text>
              </Column>
            </Column>
          );
        }}
      </QueryView>
      {!plan.isPending && !plan.data?.isWhole && (
        <Column gap="sm">
          <Field label={CITY_LABEL} error={problem}>
            <Row>
              <Input
                aria-label={CITY_LABEL}
                value={typed}
                invalid={!!problem}
                frameStyle={{ flex: 1 }}
                onChangeText={(text) => {
                  setTyped(text);
                  setProblem(undefined);
                }}
                onSubmitEditing={() => void addTyped()}
              />
              <Button kind="secondary" label="Add" onPress={addTyped} />
            </Row>
          </Field>
          <Row wrap>
            {cities.map((city) => (
              <Chip
                key={city}
                icon={X}
                label={city}
                aria-label={`Remove ${city}`}
                onPress={() => setCities(cities.filter((other) => other !== city))}
              />
            ))}
          </Row>
        </Column>
      )}
    </Dialog>
  );
}
