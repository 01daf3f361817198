import { gpsApi, type GpsKey } from '@ambufleet/core/api/gps';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { POLL, useRead } from '../../data/queries/hooks';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { ConnectGuide } from './ConnectGuide';
import { NameKeyDialog, NewKeyDialog } from './KeyDialogs';
import { KeysCard } from './KeysCard';
import { TrackerCounts, Trackers } from './Trackers';
import { UnknownDevices } from './UnknownDevices';

const PARTS = [
  { value: 'devices', label: 'Devices' },
  { value: 'setUp', label: 'Keys and set-up' },
] as const;
type Part = (typeof PARTS)[number]['value'];

function SetUp({ keys }: { keys: GpsKey[] }) {
  return (
    <>
      {keys.length > 0 ? (
        <KeysCard keys={keys} />
      ) : (
        <Notice
          title="No feed is connected"
          message="Choose “Connect a feed” to make a key. Until then, no vehicle moves on the map."
        />
      )}
      <Card title="How to connect">
        <ConnectGuide />
      </Card>
    </>
  );
}

export function GpsScreen() {
  const keys = useRead(gpsApi.keys, {}, { poll: POLL });
  const [chosen, setChosen] = useState<Part | null>(null);
  const [isNaming, setIsNaming] = useState(false);
  const [newKey, setNewKey] = useState<string | null>(null);
  const part = chosen ?? (keys.data?.items.length ? 'devices' : 'setUp');

  return (
    <Screen
      title="GPS feeds"
      mainAction={{ label: 'Connect a feed', icon: Plus, onPress: () => setIsNaming(true) }}
    >
      <QueryView query={keys}>
        {({ items }) => (
          <>
            <Segments label="Show" options={PARTS} value={part} onChange={setChosen} />
            {part === 'setUp' ? (
              <SetUp keys={items} />
            ) : (
              <>
                <TrackerCounts />
                <UnknownDevices />
                <Trackers />
              </>
            )}
          </>
        )}
      </QueryView>
      {isNaming && <NameKeyDialog onMade={setNewKey} onClose={() => setIsNaming(false)} />}
      {!isNaming && newKey !== null && <NewKeyDialog feedKey={newKey} onClose={() => setNewKey(null)} />}
    </Screen>
  );
}
