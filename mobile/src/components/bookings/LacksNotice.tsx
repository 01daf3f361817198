import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { nameNeeds } from '@ambufleet/core/api/needs';
import { Notice } from '../../ui/Notice';

export function LacksNotice({ booking: { lacks, regNumber } }: { booking: Booking }) {
  if (lacks.length === 0) return null;
  return (
    <Notice
      tone="amber"
      title={`${regNumber} lacks: ${nameNeeds(lacks)}`}
      message="The patient needs this, and the vehicle is not listed as carrying it. Check with the crew."
    />
  );
}
