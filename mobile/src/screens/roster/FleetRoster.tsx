import type { Answer } from '@ambufleet/core/api/endpoint';
import { shiftsApi, type Shift } from '@ambufleet/core/api/shifts';
import { within } from '@ambufleet/core/intervals';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import type { ChosenCell } from '../../components/roster/entryEditing';
import { useWeek } from '../../components/roster/useWeek';
import { suggestedTimes } from '../../components/roster/week';
import { WeekGrid, type GridRow } from '../../components/roster/WeekGrid';
import { WeekPicker } from '../../components/roster/WeekPicker';
import { ListFileButtons } from '../../components/tables/ListFileButtons';
import { useFleet } from '../../data/queries/fleet';
import { useAll, useWrite } from '../../data/queries/hooks';
import { useDrivers } from '../../data/queries/users';
import { go, useParams } from '../../navigation/go';
import { serverNow, toServerTime } from '../../platform/clock';
import { countOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/option';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { Row } from '../../ui/Stack';
import { toast, toastError } from '../../ui/toast';
import { withGaps } from './gaps';
import { ShiftDialog } from './ShiftDialog';

const VIEWS = {
  driver: { heading: 'Driver', key: 'driverId', name: 'driverName', detail: 'regNumber' },
  vehicle: { heading: 'Vehicle', key: 'vehicleId', name: 'regNumber', detail: 'driverName' },
} as const;

function announceCopy({ copied, skipped, already }: Answer<typeof shiftsApi.copyWeek>): void {
  if (copied + skipped === 0) return toast('Last week has no shifts to copy');
  const overlaps = skipped > already ? `; ${skipped - already} would overlap` : '';
  const shifts = countOf(copied + already, 'shift');
  toast(`${already > 0 ? `This week has ${shifts} from last week` : `Copied ${shifts}`}${overlaps}`);
}

function asOptions(rows: readonly GridRow[] = []) {
  return rows.map(({ id, name }) => ({ value: id, label: name }));
}

export function FleetRoster() {
  const [params, setParams] = useParams('Roster');
  const by = params.by === 'vehicle' ? 'vehicle' : 'driver';
  const week = useWeek(params.day, (day) => setParams({ day }));
  const shifts = useAll(shiftsApi.list, { query: week.range });
  const entries = withGaps(shifts.data ?? [], toServerTime(shifts.dataUpdatedAt));
  const gaps = entries.filter(
    (entry) => entry.suspended && within(entry, { start: week.range.from, end: week.range.to }),
  );
  const everyDriver = useDrivers().data;
  const drivers = everyDriver?.filter(({ active }) => active);
  const vehicles = useFleet()
    .data?.vehicles.map(({ id, regNumber }) => ({ id, name: regNumber }))
    .sort((a, b) => a.name.localeCompare(b.name));
  const copy = useWrite(shiftsApi.copyWeek, { onSuccess: announceCopy, onError: toastError });
  const [editing, setEditing] = useState<ChosenCell<Shift> | null>(null);
  const add = (day: number, crew?: Partial<Shift>) =>
    setEditing({ values: { ...suggestedTimes(day, serverNow()), ...crew }, day, now: serverNow() });
  const { heading, key, name, detail } = VIEWS[by];

  if (entries.length === 0 && (everyDriver?.length === 0 || vehicles?.length === 0)) {
    const page = vehicles?.length === 0 ? 'Vehicles' : 'Drivers';
    return (
      <Screen title="Roster">
        <EmptyState
          icon={CalendarDays}
          title={`No ${page.toLowerCase()} yet`}
          message="A shift puts a driver in a vehicle, so it needs one of each."
          action={{ label: `Open ${page}`, onPress: () => go(page) }}
        />
      </Screen>
    );
  }

  const rows = by === 'driver' ? drivers : vehicles;
  return (
    <Screen
      title="Roster"
      actions={<ListFileButtons list="roster" />}
      mainAction={{ label: 'Add shift', icon: Plus, onPress: () => add(week.day) }}
    >
      <Row wrap justify="space-between" gap="md">
        <WeekPicker week={week} />
        <Row wrap style={{ flexShrink: 1 }}>
          <Segments
            label="Rows"
            options={optionsOf({ driver: 'By driver', vehicle: 'By vehicle' })}
            value={by}
            onChange={(view) => setParams({ by: view })}
          />
          <Button
            kind="secondary"
            size="small"
            label="Copy last week"
            busy={copy.isPending}
            onPress={() => copy.mutate({ body: { weekStart: week.range.from } })}
          />
        </Row>
      </Row>
      {gaps.length > 0 && (
        <Notice
          tone="amber"
          title={`${countOf(gaps.length, 'gap')} this week`}
          message="A driver who is switched off had these hours. Choose “Needs a relief” to give them to someone else."
        />
      )}
      <QueryView query={shifts}>
        {() =>
          rows ? (
            <WeekGrid
              week={week}
              heading={heading}
              noun="shift"
              rows={rows}
              entries={entries}
              rowOf={(shift) => ({ id: shift[key], name: shift[name] })}
              detailOf={(shift) => (shift.suspended ? 'Needs a relief' : shift[detail])}
              onEdit={(record, day) => setEditing({ record, values: record, day, now: serverNow() })}
              onAdd={(id, day) => add(day, { [key]: id })}
            />
          ) : (
            <Loading />
          )
        }
      </QueryView>
      {editing && (
        <ShiftDialog
          {...editing}
          drivers={asOptions(drivers)}
          vehicles={asOptions(vehicles)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
