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

interface AttachDialogProps {
  deviceId: string;
  /** The vehicle that has the device now, to move it from. */
  fromId?: string;
  onClose: () => void;
}

export function AttachDialog({ deviceId, fromId, onClose }: AttachDialogProps) {
  const [search, setSearch] = useState('');
  const query = { q: useDebounced(search), limit: VEHICLES_SHOWN };
  const vehicles = useRead(gpsApi.devices, { query }, { keepPrevious: true });
  const update = useWrite(vehiclesApi.update);
  const move = useWrite(gpsApi.moveTracker);

  async function attach({ vehicleId, regNumber, gpsDeviceId }: DeviceHealth) {
    const question = {
      title: `Replace the tracker of ${regNumber}?`,
      message: `It now has ${gpsDeviceId}.`,
      action: 'Replace',
    };
    if (gpsDeviceId && !(await confirm(question))) return;
    if (fromId)
      await move.mutateAsync({
        params: { id: fromId },
        body: { deviceId, vehicleId, replaces: gpsDeviceId },
      });
    else
      await update.mutateAsync({
        params: { id: vehicleId },
        body: { gpsDeviceId: deviceId, expected: { gpsDeviceId } },
      });
    toast(`${fromId ? 'Moved' : 'Attached'} to ${regNumber}`);
    onClose();
  }

  return (
    <Dialog
      title={fromId ? 'Move to another vehicle' : 'Attach to a vehicle'}
      description={`Which vehicle carries ${deviceId}?`}
      onClose={onClose}
    >
      <SearchBox label="Search by registration" value={search} onChange={setSearch} />
      <QueryView query={vehicles}>
        {({ items }) =>
          items.every(({ vehicleId }) => vehicleId === fromId) ? (
            <Quiet message={search ? 'No vehicle matches.' : 'Add the vehicle under Vehicles first.'} />
          ) : (
            <Card flush>
              {items
                .filter(({ vehicleId }) => vehicleId !== fromId)
                .map((vehicle) => (
                  <ListRow
                    key={vehicle.vehicleId}
                    title={vehicle.regNumber}
                    detail={vehicle.gpsDeviceId ?? undefined}
                    trailing={<TrackerBadge status={vehicle.status} />}
                    onPress={() => attach(vehicle).catch(toastError)}
                  />
                ))}
            </Card>
          )
        }
      </QueryView>
    </Dialog>
  );
}
