import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { isOwing } from '@ambufleet/core/balance';
import { formatRupees } from '@ambufleet/core/money';
import { waitsToConfirm } from '@ambufleet/core/waiting';
import FileClock from 'lucide-react-native/icons/file-clock';
import Signature from 'lucide-react-native/icons/signature';
import { useEffect, useState } from 'react';
import { nameBooking } from '../../components/bookings/wording';
import { ReceiptButton } from '../../components/ReceiptButton';
import { selectUnsent } from '../../data/offline/slices';
import { useDevice, useReceipt, useRecordStep, useSync } from '../../data/queries/driver';
import { useProfile } from '../../data/session/useProfile';
import { printDocument } from '../../platform/print';
import { dotted } from '../../text/format';
import { useT } from '../../text/i18n';
import { acknowledgementDocument } from '../../text/print/receipt';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DialogSubject } from '../../ui/dialogSubject';
import { Fact } from '../../ui/Fact';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { CallOfficeButton } from './CallOfficeButton';
import { describeFareLine } from './fareLines';
import { SignatureDialog } from './SignatureDialog';

function FareCard({ trip }: { trip: Booking }) {
  const t = useT();
  // With money already paid, the whole fare beside the balance would be asked for by mistake.
  const [folded, setFolded] = useState(trip.paid > 0 && isOwing(trip));
  if (trip.fareFinal === null || trip.balance === null) {
    return (
      <Notice
        tone="amber"
        title={t('fare.pending')}
        message={t('fare.pendingNote')}
        action={<CallOfficeButton />}
      />
    );
  }
  // A trip that the first release saved on the phone lacks it.
  const billed = trip.billed || 0;
  return (
    <Card>
      <Text variant="eyebrow">{trip.balance > 0 ? t('fare.toCollect') : t('fare.nothingLeft')}</Text>
      <Text variant="figure">{trip.balance > 0 ? formatRupees(trip.balance) : t('fare.settled')}</Text>
      {trip.balance < 0 && <Text>{t('fare.officeRefunds', { amount: formatRupees(-trip.balance) })}</Text>}
      {folded ? (
        <Button kind="secondary" size="small" label={t('fare.showLines')} onPress={() => setFolded(false)} />
      ) : (
        <>
          {trip.fareLines.map((line, index) => (
            <Fact key={index} label={describeFareLine(line)}>
              {formatRupees(line.amount)}
            </Fact>
          ))}
          <Fact strong label={t('fare.total')}>
            {formatRupees(trip.fareFinal)}
          </Fact>
          {trip.paid > billed && <Fact label={t('fare.paid')}>{formatRupees(trip.paid - billed)}</Fact>}
          {billed > 0 && <Fact label={t('fare.billed')}>{formatRupees(billed)}</Fact>}
          {trip.writtenOff > 0 && <Fact label={t('fare.writtenOff')}>{formatRupees(trip.writtenOff)}</Fact>}
        </>
      )}
    </Card>
  );
}

/** After the drop: the fare, the payments, the receipt and the signature. */
export function Settlement({ trip }: { trip: Booking }) {
  const t = useT();
  const { organisation } = useProfile();
  const record = useRecordStep();
  const offline = !!useSync().error;
  const [signing, setSigning] = useState(false);
  const [justSigned, setJustSigned] = useState<string | null>(null);

  const steps = useDevice(selectUnsent).flatMap(({ bookingId, step }) =>
    bookingId === trip.id ? [step] : [],
  );
  const allSent = steps.length === 0;
  const { data: receipt, refetch } = useReceipt(trip.id, allSent);
  // The desk has recorded or reversed a payment.
  const outdated = allSent && !!receipt && receipt.booking.paid !== trip.paid;
  useEffect(() => {
    if (outdated) void refetch();
  }, [outdated, trip.paid, refetch]);
  const unsentPayments = steps.filter((step) => step.kind === 'pay');
  const signature =
    justSigned ?? steps.find((step) => step.kind === 'sign')?.path ?? receipt?.signature ?? null;

  function sign(path: string) {
    setJustSigned(path);
    void record(trip, { kind: 'sign', path });
  }

  const acknowledge = () =>
    printDocument(acknowledgementDocument(organisation, trip, unsentPayments, signature)).catch(toastError);

  return (
    <DialogSubject value={nameBooking(trip)}>
      <FareCard trip={trip} />
      {waitsToConfirm(trip).some(({ recorded, billed }) => recorded > billed) && (
        <Notice message={t('fare.waitingUnconfirmed')} />
      )}
      {trip.paid > 0 && (
        <Card title={t('receipt.title')}>
          {receipt?.payments.map((payment) => (
            <Fact
              key={payment.id}
              label={dotted(
                payment.receiptNumber,
                payment.kind !== 'fare' && t(`fare.${payment.kind}`),
                t(`method.${payment.method}`),
                payment.reference,
              )}
            >
              {formatRupees(payment.amount)}
            </Fact>
          ))}
          {offline || steps.some(({ kind }) => kind === 'pay' || kind === 'sign') ? (
            <>
              <Text tone="muted">{t('receipt.needsConnection')}</Text>
              <Button kind="dark" icon={FileClock} label={t('receipt.provisional')} onPress={acknowledge} />
            </>
          ) : (
            <ReceiptButton kind="dark" bookingId={trip.id} />
          )}
        </Card>
      )}
      {signature && <Badge tone="green" icon={Signature} label={t('signature.signed')} />}
      {!signature && !trip.erasureRequestedAt && (
        <Button
          kind="secondary"
          icon={Signature}
          label={t('signature.take')}
          onPress={() => setSigning(true)}
        />
      )}
      {signing && <SignatureDialog onSign={sign} onClose={() => setSigning(false)} />}
    </DialogSubject>
  );
}
