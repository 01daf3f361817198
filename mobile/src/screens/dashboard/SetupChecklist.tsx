import type { Dashboard } from '@ambufleet/core/api/dashboard';
import Ambulance from 'lucide-react-native/icons/ambulance';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import IdCard from 'lucide-react-native/icons/id-card';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Route from 'lucide-react-native/icons/route';
import Upload from 'lucide-react-native/icons/upload';
import { go } from '../../navigation/go';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const STEPS = [
  {
    key: 'map',
    page: 'MapData',
    icon: Route,
    title: 'Import your city’s map',
    detail: 'For road distances, fares and street search.',
  },
  {
    key: 'rateCard',
    page: 'RateCards',
    icon: IndianRupee,
    title: 'Add a rate card',
    detail: 'Fares are quoted from it.',
  },
  {
    key: 'vehicle',
    page: 'Vehicles',
    icon: Ambulance,
    title: 'Add a vehicle',
    detail: 'Its registration and type.',
  },
  {
    key: 'driver',
    page: 'Drivers',
    icon: IdCard,
    title: 'Invite a driver',
    detail: 'They sign in with their mobile number.',
  },
  {
    key: 'shift',
    page: 'Roster',
    icon: CalendarDays,
    title: 'Put a driver on a shift',
    detail: 'A vehicle can be assigned only during a shift.',
  },
  {
    key: 'booking',
    page: 'NewBooking',
    icon: ClipboardList,
    title: 'Take the first booking',
    detail: 'See its fare, then assign it with one tap.',
  },
] as const;

/** Shown until every step is done. */
export function SetupChecklist({ done }: { done: Dashboard['setup'] }) {
  const left = STEPS.filter(({ key }) => !done[key]);
  if (left.length === 0) return null;
  // An operator already at work needs only what is missing.
  const steps = done.booking ? left : STEPS;
  return (
    <Card
      flush
      title="Finish setting up"
      action={<Text variant="caption">{`${STEPS.length - left.length} of ${STEPS.length} done`}</Text>}
    >
      {!done.shift && (
        <ListRow
          icon={Upload}
          title="Have it all in Excel?"
          detail="Import vehicles, drivers, rates and the roster in one go."
          onPress={() => go('ListImport')}
        />
      )}
      {steps.map(({ key, page, ...step }) =>
        done[key] ? (
          <ListRow key={key} title={step.title} detail="Done" icon={Check} tone="green" />
        ) : (
          <ListRow key={key} {...step} onPress={() => go(page)} />
        ),
      )}
    </Card>
  );
}
