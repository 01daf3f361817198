import { StyleSheet, View } from 'react-native';
import { corner, tones } from '../../theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Text } from '../../ui/Text';
import type { ImportActivity } from './useMapImport';

export function ImportProgressCard({ fileName, label, percent, cancel }: ImportActivity) {
  return (
    <Card
      title={`Importing ${fileName}`}
      action={cancel && <Button kind="quiet" size="small" label="Cancel" onPress={cancel} />}
    >
      <Fact label={label}>{`${percent}%`}</Fact>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption">
        {cancel
          ? 'Keep this page open until the file is sent.'
          : 'You can leave this page. Dispatch carries on, and the map goes into use by itself.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corner.pill, backgroundColor: tones.blue.wash, overflow: 'hidden' },
  bar: { flex: 1, backgroundColor: tones.blue.solid },
});
