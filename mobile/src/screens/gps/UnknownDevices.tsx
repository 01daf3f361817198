import { gpsApi } from '@ambufleet/core/api/gps';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { POLL, useRead } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { countOf, dotted, formatAgo } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { AttachDialog } from './AttachDialog';

const SHOWN_AT_FIRST = 5;

/** Shows only while some device sends fixes that no vehicle claims. */
export function UnknownDevices() {
  const unknown = useRead(gpsApi.unknownDevices, {}, { poll: POLL });
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const [attaching, setAttaching] = useState<string | null>(null);
  if (!unknown.error && !unknown.data?.items.length && attaching === null) return null;

  return (
    <>
      <QueryView quiet query={unknown}>
        {({ items }) =>
          items.length > 0 && (
            <Card
              flush
              title="Unknown devices"
              action={
                !showsAll &&
                items.length > SHOWN_AT_FIRST && (
                  <Button
                    kind="quiet"
                    size="small"
                    label={`Show all ${items.length}`}
                    onPress={() => setShowsAll(true)}
                  />
                )
              }
            >
              {items
                .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
                .map(({ deviceId, fixes, lastSeenAt }) => (
                  <ListRow
                    key={deviceId}
                    icon={RadioTower}
                    tone="amber"
                    title={deviceId}
                    detail={dotted(
                      `${countOf(fixes, 'fix', 'fixes')} discarded`,
                      `last ${formatAgo(lastSeenAt, now)}`,
                    )}
                    trailing={
                      <Button
                        kind="secondary"
                        size="small"
                        label="Attach"
                        aria-label={`Attach ${deviceId}`}
                        onPress={() => setAttaching(deviceId)}
                      />
                    }
                  />
                ))}
            </Card>
          )
        }
      </QueryView>
      {attaching !== null && <AttachDialog deviceId={attaching} onClose={() => setAttaching(null)} />}
    </>
  );
}
