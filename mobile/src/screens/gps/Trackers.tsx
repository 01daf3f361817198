import { DISCARD_REASONS, gpsApi, type DeviceHealth } from '@ambufleet/core/api/gps';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { POLL, usePages, useRead } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { formatAgo } from '../../text/format';
import { Grid } from '../../ui/Grid';
import { MetricTile } from '../../ui/MetricTile';
import { SearchBox } from '../../ui/SearchBox';
import { Quiet } from '../../ui/Section';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { useDebounced } from '../../ui/useDebounced';
import { describeAc } from './acWording';
import { AttachDialog } from './AttachDialog';
import { TRACKER_STATUSES, TrackerBadge } from './TrackerBadge';
import { TrackerDialog } from './TrackerDialog';

function describeDiscards({ discards: [latest, ...others] }: DeviceHealth): string | null {
  if (!latest) return null;
  const more = others.reduce((sum, { count }) => sum + count, 0);
  const summary = `${latest.count.toLocaleString('en-IN')} × ${DISCARD_REASONS[latest.reason]}`;
  return more > 0 ? `${summary}, and ${more.toLocaleString('en-IN')} more` : summary;
}

function columnsAt(now: number): TableColumn<DeviceHealth>[] {
  return [
    { title: 'Vehicle', cell: ({ regNumber }) => regNumber },
    { title: 'Status', corner: true, cell: ({ status }) => <TrackerBadge status={status} /> },
    { title: 'Device', flex: 1.2, cell: ({ gpsDeviceId }) => gpsDeviceId },
    { title: 'Last fix', flex: 0.8, cell: ({ lastFixAt }) => lastFixAt && formatAgo(lastFixAt, now) },
    { title: 'AC', cell: (tracker) => (tracker.gpsDeviceId ? describeAc(tracker) : null) },
    { title: 'Discarded', flex: 2, cell: describeDiscards },
  ];
}

export function TrackerCounts() {
  const { data } = useRead(gpsApi.devices, { query: { limit: 1 } }, { poll: POLL });
  return (
    <Grid least={150}>
      {Object.entries(TRACKER_STATUSES).map(([status, look]) => (
        <MetricTile
          key={status}
          {...look}
          value={data?.counts[status as DeviceHealth['status']].toLocaleString('en-IN') ?? '—'}
        />
      ))}
    </Grid>
  );
}

export function Trackers() {
  const [search, setSearch] = useState('');
  const trackers = usePages(gpsApi.devices, { query: { q: useDebounced(search) } }, { poll: POLL });
  const [opened, setOpened] = useState<DeviceHealth | null>(null);
  const [moving, setMoving] = useState<DeviceHealth | null>(null);
  const now = useNow();
  const latest = trackers.data?.find(({ vehicleId }) => vehicleId === opened?.vehicleId);
  return (
    <>
      <Text variant="section">Trackers</Text>
      <SearchBox label="Search by registration or device" value={search} onChange={setSearch} />
      <QueryView quiet query={trackers}>
        {(rows) => (
          <Table
            label="Trackers"
            columns={columnsAt(now)}
            rows={rows}
            pages={trackers}
            keyOf={({ vehicleId }) => vehicleId}
            onPress={setOpened}
            empty={
              <Quiet
                message={
                  search ? 'No vehicle matches.' : 'Add your vehicles under Vehicles, and they show here.'
                }
              />
            }
          />
        )}
      </QueryView>
      {opened && (
        <TrackerDialog
          tracker={latest ?? opened}
          onMove={() => {
            setMoving(latest ?? opened);
            setOpened(null);
          }}
          onClose={() => setOpened(null)}
        />
      )}
      {moving?.gpsDeviceId && (
        <AttachDialog
          deviceId={moving.gpsDeviceId}
          fromId={moving.vehicleId}
          onClose={() => setMoving(null)}
        />
      )}
    </>
  );
}
