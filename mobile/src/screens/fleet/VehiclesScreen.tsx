import { nameNeeds } from '@ambufleet/core/api/needs';
import {
  VEHICLE_STATES,
  VEHICLE_TYPE_NAMES,
  vehiclesApi,
  type FleetVehicle,
} from '@ambufleet/core/api/vehicles';
import { plateKey } from '@ambufleet/core/plate';
import Ambulance from 'lucide-react-native/icons/ambulance';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { useEditor } from '../../components/records/useEditor';
import { StatusBadge, STATUSES } from '../../components/StatusBadge';
import { ListFileButtons } from '../../components/tables/ListFileButtons';
import { ASSUMED_AT } from '../../components/tracking/assumed';
import { useFleet } from '../../data/queries/fleet';
import { go, useParams } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { dotted, formatAgo } from '../../text/format';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { Segments } from '../../ui/Segments';
import { Table, type TableColumn } from '../../ui/Table';
import { VehicleDialog } from './VehicleDialog';

function columnsAt(now: number): TableColumn<FleetVehicle>[] {
  return [
    { title: 'Registration', cell: (vehicle) => vehicle.regNumber },
    { title: 'Type', cell: (vehicle) => VEHICLE_TYPE_NAMES[vehicle.type] },
    { title: 'Carries', flex: 1.4, cell: (vehicle) => nameNeeds(vehicle.carries) || null },
    { title: 'State', corner: true, cell: (vehicle) => <StatusBadge status={vehicle.state} /> },
    {
      title: 'Driver',
      flex: 1.4,
      cell: (vehicle) => dotted(vehicle.driverName, vehicle.bookingNumber) || null,
    },
    {
      title: 'Last position',
      cell: ({ lastFixAt, source, assumed }) => {
        if (assumed) return ASSUMED_AT[assumed.basis];
        return lastFixAt ? dotted(formatAgo(lastFixAt, now), source) : 'None yet';
      },
    },
  ];
}

function matches({ regNumber, driverName }: FleetVehicle, search: string): boolean {
  return plateKey(`${regNumber} ${driverName ?? ''}`).includes(plateKey(search));
}

export function VehiclesScreen() {
  const fleet = useFleet();
  const now = useNow();
  const [{ state = '' }, setParams] = useParams('Vehicles');
  const [search, setSearch] = useState('');
  const editor = useEditor<FleetVehicle>(vehiclesApi.create, 'Add vehicle');
  const vehicles = useMemo(
    () => [...(fleet.data?.vehicles ?? [])].sort((a, b) => (a.regNumber < b.regNumber ? -1 : 1)),
    [fleet.data?.vehicles],
  );
  const inState = (wanted: string) => vehicles.filter((vehicle) => !wanted || vehicle.state === wanted);
  const states = [
    { value: '', label: 'All' },
    ...VEHICLE_STATES.map((value) => ({ value, label: STATUSES[value].label })),
  ];

  return (
    <Screen title="Vehicles" actions={<ListFileButtons list="vehicles" />} mainAction={editor.add}>
      <QueryView query={fleet}>
        {() =>
          vehicles.length === 0 ? (
            <EmptyState
              icon={Ambulance}
              title="No vehicles yet"
              message="An admin adds each ambulance with its registration and type."
            />
          ) : (
            <>
              <SearchBox label="Search by registration or driver" value={search} onChange={setSearch} />
              <Segments
                scroll
                label="State"
                value={state}
                options={states.map(({ value, label }) => ({
                  value,
                  label: `${label} ${inState(value).length}`,
                }))}
                onChange={(value) => setParams({ state: value || undefined })}
              />
              <Table
                label="Vehicles"
                columns={columnsAt(now)}
                rows={inState(state).filter((vehicle) => matches(vehicle, search))}
                keyOf={({ id }) => id}
                onPress={editor.edit ?? (({ id }) => go('LiveMap', { vehicleId: id }))}
                empty={
                  <EmptyState
                    icon={SearchX}
                    title="No vehicles match"
                    message="Try another state or search."
                  />
                }
              />
            </>
          )
        }
      </QueryView>
      {editor.dialog && <VehicleDialog {...editor.dialog} />}
    </Screen>
  );
}
