import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { fleetApi } from '@ambufleet/core/api/fleet';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Phone from 'lucide-react-native/icons/phone';
import { ArrivalLine } from '../../components/bookings/ArrivalLine';
import { LacksNotice } from '../../components/bookings/LacksNotice';
import { upgradeOf } from '../../components/bookings/wording';
import { useMay } from '../../data/session/useProfile';
import { dotted } from '../../text/format';
import { Button } from '../../ui/Button';
import { callPhone } from '../../ui/callPhone';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { NearerNotice } from './NearerNotice';

/** The crew that has the trip, with what the caller will ask: how long. */
export function WhoWent({ booking, onChangeCrew }: { booking: Booking; onChangeCrew: () => void }) {
  const { status, vehicleType, regNumber, driverName, driverPhone, acceptedAt } = booking;
  const isOnItsWay = useMay()(fleetApi.card) && status === 'dispatched';
  return (
    <>
      <Notice
        tone="green"
        icon={Ambulance}
        title={`Assigned to ${dotted(regNumber, driverName)}`}
        message={dotted(
          upgradeOf(booking) ?? VEHICLE_TYPE_NAMES[vehicleType],
          status === 'dispatched' && (acceptedAt ? 'Accepted' : 'Not accepted yet'),
        )}
        action={
          isOnItsWay && (
            <Row wrap>
              {driverPhone && (
                <Button
                  size="small"
                  kind="secondary"
                  icon={Phone}
                  label="Call driver"
                  onPress={() => callPhone(driverPhone)}
                />
              )}
              <Button size="small" kind="secondary" label="Change crew" onPress={onChangeCrew} />
            </Row>
          )
        }
      />
      <ArrivalLine booking={booking} />
      <LacksNotice booking={booking} />
      {isOnItsWay && booking.priority === 'emergency' && <NearerNotice booking={booking} />}
    </>
  );
}
