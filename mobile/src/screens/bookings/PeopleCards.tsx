import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { nameNeeds } from '@ambufleet/core/api/needs';
import { isActive } from '@ambufleet/core/bookingStatus';
import { openHandover } from '@ambufleet/core/handover';
import { formatPhone } from '@ambufleet/core/phone';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share-2';
import { upgradeOf } from '../../components/bookings/wording';
import { publicAddressOf } from '../../components/familyLink/address';
import { useProfile } from '../../data/session/useProfile';
import { dotted, formatTime } from '../../text/format';
import { shareMessage } from '../../text/shareMessage';
import { callPhone } from '../../ui/callPhone';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { IconButton } from '../../ui/IconButton';
import { IconDisc } from '../../ui/IconDisc';
import { shareText } from '../../ui/shareText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

const SEX_NAMES = { male: 'Male', female: 'Female', other: 'Other', unknown: null };

export function CodeCard({ booking }: { booking: Booking }) {
  const { organisation } = useProfile();
  const { code } = booking;
  if (!code) return null;
  const message = shareMessage(organisation, [booking], publicAddressOf(organisation));
  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text variant="eyebrow">Patient code</Text>
          <Text variant="figure" selectable testID="patient-code" style={{ letterSpacing: 6 }}>
            {code}
          </Text>
          <Text variant="caption">The patient tells it to the driver at pickup.</Text>
        </Column>
        <IconButton
          icon={Share}
          label="Share the code"
          onPress={() => shareText(message).catch(toastError)}
        />
      </Row>
    </Card>
  );
}

export function PatientCard({ booking }: { booking: Booking }) {
  const { patientAge, patientSex, patientPhone, condition, referralSource } = booking;
  if (booking.anonymisedAt) return null;
  return (
    <Card
      title="Patient"
      action={
        patientPhone && (
          <IconButton
            icon={Phone}
            label="Call the patient’s contact"
            onPress={() => callPhone(patientPhone)}
          />
        )
      }
    >
      <Fact label="Age and sex">
        {dotted(patientAge !== null && `${patientAge} years`, SEX_NAMES[patientSex]) || 'Not known'}
      </Fact>
      <Fact label="Contact">{patientPhone ? formatPhone(patientPhone) : 'None'}</Fact>
      {booking.needs.length > 0 && <Fact label="Needs">{nameNeeds(booking.needs)}</Fact>}
      {!!booking.patientReference && <Fact label="Patient reference">{booking.patientReference}</Fact>}
      {referralSource !== null && <Fact label="Referred by">{referralSource}</Fact>}
      {condition !== null && (
        <Column gap="none">
          <Text tone="muted">Condition</Text>
          <Text selectable>{condition}</Text>
        </Column>
      )}
    </Card>
  );
}

export function CrewCard({ booking }: { booking: Booking }) {
  const { status, regNumber, driverName, driverPhone, acceptedAt, handover } = booking;
  if (!regNumber) return null;
  const upgrade = upgradeOf(booking);
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={Ambulance} tone={isActive(status) ? 'blue' : 'grey'} />
        <Column grow gap="none">
          <Text variant="cardTitle">{regNumber}</Text>
          <Text selectable>{dotted(driverName, driverPhone && formatPhone(driverPhone))}</Text>
          {upgrade && <Text variant="caption">{upgrade}</Text>}
          {(status === 'dispatched' || openHandover(booking)) && (
            <Text variant="caption">
              {acceptedAt ? `Accepted at ${formatTime(acceptedAt)}` : 'Not accepted yet'}
            </Text>
          )}
          {handover && (
            <Text variant="caption">
              {dotted(
                `Relief for ${handover.regNumber}`,
                handover.doneAt && `handed over ${formatTime(handover.doneAt)}`,
              )}
            </Text>
          )}
        </Column>
        {driverPhone && (
          <IconButton icon={Phone} label={`Call ${driverName}`} onPress={() => callPhone(driverPhone)} />
        )}
      </Row>
    </Card>
  );
}
