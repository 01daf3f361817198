import { mishapsApi } from '@ambufleet/core/api/mishaps';
import type { Vehicle } from '@ambufleet/core/api/vehicles';
import Wrench from 'lucide-react-native/icons/wrench';
import { useWrite } from '../../data/queries/hooks';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { toast, toastError } from '../../ui/toast';

export function MaintenanceButton({ vehicle: { id, regNumber, maintenance } }: { vehicle: Vehicle }) {
  const write = useWrite(mishapsApi.setMaintenance, {
    onSuccess: (vehicle) => toast(`${regNumber} is ${vehicle.maintenance ? 'off' : 'back on'} the road`),
    onError: toastError,
  });

  async function toggle() {
    const question = {
      title: `Take ${regNumber} off the road?`,
      message: 'It gets no calls until it is put back.',
      action: 'Take it off',
    };
    if (maintenance || (await confirm(question)))
      write.mutate({ params: { id }, body: { maintenance: !maintenance } });
  }

  return (
    <Button
      kind="secondary"
      size="small"
      icon={Wrench}
      label={maintenance ? 'Put back on the road' : 'Take off the road'}
      busy={write.isPending}
      onPress={toggle}
    />
  );
}
