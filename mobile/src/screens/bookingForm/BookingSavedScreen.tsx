import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { candidatesApi } from '@ambufleet/core/api/candidates';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { takesAdvance } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { isMeasured } from '@ambufleet/core/priceTerms';
import { awaitsDrop } from '@ambufleet/core/stops';
import { isUrgent } from '@ambufleet/core/urgency';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AssignSheet } from '../../components/assign/AssignSheet';
import { CandidateList } from '../../components/assign/CandidateList';
import { EmergencyBadge } from '../../components/bookings/EmergencyBadge';
import { AdvanceDialog } from '../../components/bookings/paymentDialogs';
import { nameBooking } from '../../components/bookings/wording';
import { publicAddressOf } from '../../components/familyLink/address';
import { CallerLocationNotice } from '../../components/familyLink/CallerLocationNotice';
import { ReachNotice } from '../../components/familyLink/ReachNotice';
import { PencilBadge, UpsetNotice } from '../../components/plan/PlanNotes';
import { QueryView } from '../../components/QueryView';
import { ReceiptButton } from '../../components/ReceiptButton';
import { StatusBadge } from '../../components/StatusBadge';
import { useBooking, useSeries } from '../../data/queries/bookings';
import { useMay, useProfile } from '../../data/session/useProfile';
import { goInstead, useParams } from '../../navigation/go';
import { dotted } from '../../text/format';
import { formatTripTime, shareMessage } from '../../text/shareMessage';
import { color, corner, gap } from '../../theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DialogSubject } from '../../ui/dialogSubject';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { shareText } from '../../ui/shareText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useShortcut } from '../../ui/useShortcut';
import { ShortcutHints } from './ShortcutHints';
import { WhoWent } from './WhoWent';

const SHARE =
  Platform.OS === 'web' ? { label: 'Copy message', icon: Copy } : { label: 'Share message', icon: Share2 };

function CodePanel({ booking }: { booking: Booking }) {
  const { code, number, patientName, vehicleType, fareQuoted, routeKm, stops, scheduledAt, createdAt } =
    booking;
  return (
    <Column align="center" gap="sm" style={styles.panel}>
      {code !== undefined && (
        <>
          <Text variant="eyebrow" tone="mutedOnDark">
            Patient code
          </Text>
          <Text
            selectable
            tone="onDark"
            testID="patient-code"
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          >
            {code}
          </Text>
        </>
      )}
      <Row wrap justify="center">
        <Text variant="cardTitle" tone="onDark">
          {dotted(number, fareQuoted === null ? 'Fare pending' : formatRupees(fareQuoted))}
        </Text>
        <EmergencyBadge booking={booking} />
        <StatusBadge status={booking.status} />
      </Row>
      <Text tone="mutedOnDark" align="center">
        {dotted(
          patientName,
          VEHICLE_TYPE_NAMES[vehicleType],
          isMeasured(booking) && `${routeKm} km`,
          scheduledAt > createdAt && formatTripTime(booking),
        )}
        {'\n'}
        {stops.map(({ address }) => address.split(', ')[0]).join(' → ')}
        {awaitsDrop(stops) && ' → drop to come'}
      </Text>
    </Column>
  );
}

function Saved({ booking, trips }: { booking: Booking; trips: Booking[] }) {
  const { id, status, regNumber } = booking;
  const { organisation } = useProfile();
  const [isAssigning, setAssigning] = useState(false);
  const canAssign =
    useMay()(candidatesApi.list) && status === 'pending' && !booking.paused && !booking.whenReady;
  const [isTakingAdvance, setTakingAdvance] = useState(false);
  const canTakeAdvance = useMay()(paymentsApi.create) && takesAdvance(booking);
  const isStranded = canAssign && isUrgent(booking);
  const message = shareMessage(organisation, trips, publicAddressOf(organisation));

  const assign = () => setAssigning(true);
  const takeAdvance = () => setTakingAdvance(true);
  const share = () => shareText(message);
  const bookReturn = () => goInstead('NewBooking', { returnOf: id });
  const bookAnother = () => goInstead('NewBooking');
  useShortcut('a', assign, canAssign);
  useShortcut('p', takeAdvance, canTakeAdvance);
  useShortcut('c', share);
  useShortcut('r', bookReturn);
  useShortcut('n', bookAnother);

  return (
    <>
      {regNumber !== null && status !== 'cancelled' && <WhoWent booking={booking} onChangeCrew={assign} />}
      {isStranded && (
        <>
          <Notice
            tone="red"
            title="No vehicle has been sent"
            message="The emergency is saved, and is first in every list."
          />
          <CandidateList booking={booking} />
        </>
      )}
      <CallerLocationNotice booking={booking} />
      <PencilBadge booking={booking} />
      <UpsetNotice booking={booking} />
      <CodePanel booking={booking} />
      {canAssign && !isStranded && <Button size="large" icon={Ambulance} label="Assign" onPress={assign} />}
      {(canTakeAdvance || booking.paid > 0) && (
        <Row wrap>
          {canTakeAdvance && (
            <Button
              kind="secondary"
              style={styles.grow}
              icon={Wallet}
              label="Take advance"
              onPress={takeAdvance}
            />
          )}
          {booking.paid > 0 && <ReceiptButton bookingId={id} style={styles.grow} />}
        </Row>
      )}
      <Card title="Message for the caller">
        <Text selectable>{message}</Text>
        <Button kind={canAssign ? 'secondary' : 'dark'} {...SHARE} onPress={share} />
        {status !== 'cancelled' && <ReachNotice />}
      </Card>
      <Row wrap>
        <Button
          size="small"
          kind="secondary"
          style={styles.grow}
          icon={Plus}
          label="New booking"
          onPress={bookAnother}
        />
        <Button
          size="small"
          kind="secondary"
          style={styles.grow}
          icon={Undo2}
          label="Return trip"
          onPress={bookReturn}
        />
        <Button
          size="small"
          kind="secondary"
          style={styles.grow}
          label="Open booking"
          onPress={() => goInstead('Booking', { id })}
        />
      </Row>
      <ShortcutHints
        hints={{
          ...(canAssign && { A: 'assign' }),
          ...(canTakeAdvance && { P: 'advance' }),
          C: 'copy message',
          R: 'return trip',
          N: 'new booking',
        }}
      />
      {isTakingAdvance && (
        <DialogSubject value={nameBooking(booking)}>
          <AdvanceDialog booking={booking} onClose={() => setTakingAdvance(false)} />
        </DialogSubject>
      )}
      <AssignSheet bookingId={isAssigning ? id : null} onClose={() => setAssigning(false)} />
    </>
  );
}

export function BookingSavedScreen() {
  const [{ id }] = useParams('BookingSaved');
  const query = useBooking(id);
  const series = useSeries(query.data?.seriesId ? id : null);
  const isCancelled = query.data?.status === 'cancelled' && !query.data.seriesId;
  return (
    <Screen title={isCancelled ? 'Booking cancelled' : 'Booking saved'} width="form">
      <QueryView query={query}>
        {(booking) =>
          booking.seriesId ? (
            <QueryView query={series}>{({ items }) => <Saved booking={booking} trips={items} />}</QueryView>
          ) : (
            <Saved booking={booking} trips={[booking]} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { padding: gap.xl, backgroundColor: color.night, borderRadius: corner.sheet },
  // The padding balances the spacing that follows the last digit.
  code: { fontSize: 72, lineHeight: 80, fontWeight: '700', letterSpacing: 14, paddingLeft: 14 },
  grow: { flexGrow: 1 },
});
