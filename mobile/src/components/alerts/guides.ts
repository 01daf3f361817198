import type { Alert, AlertKind } from '@ambufleet/core/api/alerts';
import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hospital from 'lucide-react-native/icons/hospital';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import RouteOff from 'lucide-react-native/icons/route-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Siren from 'lucide-react-native/icons/siren';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { dotted } from '../../text/format';

interface AlertGuide {
  icon: LucideIcon;
  cause: string;
  usualNotes: string[];
}

export const ALERT_GUIDES: Record<AlertKind, AlertGuide> = {
  route_deviation: {
    icon: RouteOff,
    cause: 'Over 500 m from the planned route for three fixes.',
    usualNotes: ['Avoiding traffic', 'Road closed', 'Called the driver'],
  },
  ac_off: {
    icon: ThermometerSun,
    cause: 'Off for over five minutes since pickup.',
    usualNotes: ['Called the driver', 'Asked for by the family', 'Unit is faulty'],
  },
  stale_position: {
    icon: SatelliteDish,
    cause: 'No position for five minutes.',
    usualNotes: ['Parked', 'No network there', 'Tracker is down'],
  },
  code_locked: {
    icon: Lock,
    cause: 'Five wrong codes. Open the booking to issue a new one.',
    usualNotes: ['New code issued', 'Called the patient'],
  },
  code_missing: {
    icon: KeyRound,
    cause: 'The driver left with the patient, and nobody has entered the code. Open the booking to enter it.',
    usualNotes: ['Code entered', 'Called the driver'],
  },
  waiting_to_confirm: {
    icon: Hourglass,
    cause: 'A wait is billed for less, or more, than was recorded. Open the booking to confirm it.',
    usualNotes: ['Confirmed', 'Not to be billed'],
  },
  drop_needed: {
    icon: Hospital,
    cause: 'The driver has asked where to take the patient. Open the booking to set the drop.',
    usualNotes: ['Called the driver', 'Asking the hospital'],
  },
  relief_declined: {
    icon: PhoneMissed,
    cause: 'The patient is still waiting. Open the booking and change the crew.',
    usualNotes: ['Sent another vehicle', 'Called the driver'],
  },
  earlier_drop: {
    icon: Hospital,
    cause: 'The driver had not seen the change of drop. The trip is billed to where it ended.',
    usualNotes: ['Told the hospital', 'Booked a transfer'],
  },
  unaccepted: {
    icon: PhoneMissed,
    cause: 'No answer for a minute. Call the driver, or send another vehicle.',
    usualNotes: ['Called the driver', 'Sent another vehicle'],
  },
  running_late: {
    icon: ClockAlert,
    cause: 'The vehicle cannot reach the pickup in time. Call the driver, or send a nearer one.',
    usualNotes: ['Told the caller', 'Called the driver', 'Finding a vehicle'],
  },
  sos: {
    icon: Siren,
    cause: 'Someone in the crew asked for help. Call the driver now.',
    usualNotes: ['Driver is safe', 'Help is on its way', 'Pressed by mistake'],
  },
};

export function causeOf({ kind, vehicleId, deviceId }: Alert): string {
  if (deviceId) return `Tracker ${deviceId} is not attached to a vehicle. Find out who has it.`;
  return kind === 'running_late' && !vehicleId
    ? 'An emergency has had no vehicle for two minutes. Assign one now.'
    : ALERT_GUIDES[kind].cause;
}

/** The vehicle, or else the driver or tracker, that an alert came from. */
export function senderOf({ regNumber, driverName, deviceId }: Alert): string | null {
  return regNumber ?? driverName ?? (deviceId ? `Tracker ${deviceId}` : null);
}

/** Whom an alert is about, in a few words. */
export function subjectOf(alert: Alert): string {
  const { bookingNumber, onBoard } = alert;
  return dotted(senderOf(alert) ?? 'Emergency with no vehicle', bookingNumber, onBoard && 'Patient on board');
}

/** Whether the first thing to do about it is to ring the driver. */
export function needsCall(kind: AlertKind): boolean {
  return kind === 'sos' || kind === 'unaccepted' || kind === 'running_late';
}
