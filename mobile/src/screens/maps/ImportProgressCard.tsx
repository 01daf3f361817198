import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import type { ImportActivity } from './useMapImport';

export function ImportProgressCard({ fileName, label, percent, cancel }: ImportActivity) {
  return (
    <Card
      title={`Importing ${fileName}`}
      action={cancel && <Button kind="quiet" size="small" label="Cancel" onPress={cancel} />}
    >
      <Fact label={label}>{`${percent}%`}</Fact>
      <ProgressBar label={label} share={percent / 100} />
      <Text variant="caption">
        {cancel
          ? 'Keep this page open until the file is sent.'
          : 'You can leave this page. Dispatch carries on, and the map goes into use by itself.'}
      </Text>
    </Card>
  );
}
