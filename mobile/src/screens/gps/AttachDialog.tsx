import { gpsApi, type DeviceHealth } from '@ambufleet/core/api/gps';
import { vehiclesApi } from '@ambufleet/core/api/vehicles';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { useRead, useWrite } from '../../data/queries/hooks';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { SearchBox } from '../../ui/SearchBox';
import { Quiet } from '../../ui/Section';
import { toast, toastError } from '../../ui/toast';
import { useDebounced } from '../../ui/useDebounced';
import { TrackerBadge } from './TrackerBadge';

const VEHICLES_SHOWN = 20;

export function AttachDialog({ deviceId, onClose }: { deviceId: string; onClose: () => void }) {
  const [search, setSearch] = useState('');
  const query = { q: useDebounced(search), limit: VEHICLES_SHOWN };
  const vehicles = useRead(gpsApi.devices, { query }, { keepPrevious: true });
  const update = useWrite(vehiclesApi.update, {
    onSuccess({ regNumber }) {
      toast(`Attached to ${regNumber}`);
      onClose();
    },
    onError: toastError,
  });

  async function attach({ vehicleId, regNumber, gpsDeviceId }: DeviceHealth) {
    const question = {
      title: `Replace the tracker of ${regNumber}?`,
      message: `It now has ${gpsDeviceId}.`,
      action: 'Replace',
    };
    if (gpsDeviceId && !(await confirm(question))) return;
    update.mutate({ params: { id: vehicleId }, body: { gpsDeviceId: deviceId, expected: { gpsDeviceId } } });
  }

  return (
    <Dialog title="Attach to a vehicle" description={`Which vehicle carries ${deviceId}?`} onClose={onClose}>
      <SearchBox label="Search by registration" value={search} onChange={setSearch} />
      <QueryView query={vehicles}>
        {({ items }) =>
          items.length === 0 ? (
            <Quiet message={search ? 'No vehicle matches.' : 'Add the vehicle under Vehicles first.'} />
          ) : (
            <Card flush>
              {items.map((vehicle) => (
                <ListRow
                  key={vehicle.vehicleId}
                  title={vehicle.regNumber}
                  detail={vehicle.gpsDeviceId ?? undefined}
                  trailing={<TrackerBadge status={vehicle.status} />}
                  onPress={() => void attach(vehicle)}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
    </Dialog>
  );
}
