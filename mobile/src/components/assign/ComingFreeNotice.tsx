import type { ComingFree } from '@ambufleet/core/api/candidates';
import Clock from 'lucide-react-native/icons/clock';
import { formatEta } from '../../text/travel';
import { Notice } from '../../ui/Notice';

/** It has no button, since a vehicle takes a trip only once it is free. */
export function ComingFreeNotice({ vehicle }: { vehicle: ComingFree }) {
  const { regNumber, bookingNumber, freeInMinutes, etaMinutes } = vehicle;
  return (
    <Notice
      tone="blue"
      icon={Clock}
      title={`${regNumber} could be there in ${formatEta(etaMinutes)}`}
      message={`It finishes ${bookingNumber} in about ${formatEta(freeInMinutes)}, and can be assigned then.`}
    />
  );
}
