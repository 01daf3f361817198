import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { useState } from 'react';
import { ArrivalLine } from '../../components/bookings/ArrivalLine';
import { EmergencyBadge } from '../../components/bookings/EmergencyBadge';
import { ErasureNotice } from '../../components/bookings/ErasureNotice';
import { tripTimeOf } from '../../components/bookings/seriesWording';
import { nameBooking, patientOf } from '../../components/bookings/wording';
import { CallerLocationNotice } from '../../components/familyLink/CallerLocationNotice';
import { PencilBadge, UpsetNotice } from '../../components/plan/PlanNotes';
import { QueryView } from '../../components/QueryView';
import { StatusBadge } from '../../components/StatusBadge';
import { useBooking } from '../../data/queries/bookings';
import { useNow } from '../../platform/clock';
import { dotted } from '../../text/format';
import { DialogSubject } from '../../ui/dialogSubject';
import { Grid } from '../../ui/Grid';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ActionBar } from './ActionBar';
import { ActionDialog } from './ActionDialog';
import type { Action } from './actions';
import { AuditCard } from './AuditCard';
import { BookingAlerts } from './BookingAlerts';
import { FamilyLinkCard } from './FamilyLinkCard';
import { FareCard } from './FareCard';
import { CodeCard, CrewCard, PatientCard } from './PeopleCards';
import { PickupNotices } from './PickupNotices';
import { SeriesCard } from './series/SeriesCard';
import { StopsCard } from './StopsCard';
import { Timeline } from './Timeline';

/** `beside` is for a place next to the list, which has the offline notice and no booking number in its title. */
export function BookingDetail({ id, beside }: { id: string; beside?: boolean }) {
  return (
    <QueryView quiet={beside} query={useBooking(id)}>
      {(booking) => <Detail booking={booking} numbered={beside} />}
    </QueryView>
  );
}

function Detail({ booking, numbered }: { booking: Booking; numbered?: boolean }) {
  const now = useNow();
  const [action, setAction] = useState<Action | null>(null);
  return (
    <DialogSubject value={nameBooking(booking)}>
      <Column gap="none">
        <Row justify="space-between">
          <Column grow>
            <Text variant="section">{patientOf(booking)}</Text>
          </Column>
          <Column gap="xs" align="flex-end">
            <StatusBadge status={booking.status} />
            <EmergencyBadge booking={booking} />
          </Column>
        </Row>
        <Text tone="muted">
          {dotted(
            numbered && booking.number,
            VEHICLE_TYPE_NAMES[booking.vehicleType],
            tripTimeOf(booking, now),
            booking.hospitalName,
          )}
        </Text>
      </Column>
      <ArrivalLine booking={booking} />
      <CallerLocationNotice booking={booking} />
      <PencilBadge booking={booking} />
      <UpsetNotice booking={booking} />
      <BookingAlerts bookingId={booking.id} />
      <PickupNotices booking={booking} onStandIn={() => setAction('standIn')} />
      <ErasureNotice booking={booking} />
      <ActionBar booking={booking} onOpen={setAction} />
      {booking.seriesId !== null && <SeriesCard booking={booking} now={now} />}
      <Timeline booking={booking} />
      <Grid least={320}>
        <Column>
          <CodeCard booking={booking} />
          <StopsCard booking={booking} />
          <PatientCard booking={booking} />
        </Column>
        <Column>
          <CrewCard booking={booking} />
          <FamilyLinkCard booking={booking} />
          <FareCard booking={booking} now={now} />
          <AuditCard booking={booking} now={now} />
        </Column>
      </Grid>
      {action && <ActionDialog action={action} booking={booking} onClose={() => setAction(null)} />}
    </DialogSubject>
  );
}
