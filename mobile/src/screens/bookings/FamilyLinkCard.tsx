import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { familyLinkApi } from '@ambufleet/core/api/familyLink';
import { familyLinkOf } from '@ambufleet/core/familyLink';
import { publicAddressOf } from '../../components/familyLink/address';
import { LinkActions } from '../../components/familyLink/LinkActions';
import { useWrite } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';

export function FamilyLinkCard({ booking }: { booking: Booking }) {
  const { id, trackingToken, linkSms, patientPhone, droppedAt, cancelledAt } = booking;
  const { organisation } = useProfile();
  const text = useWrite(familyLinkApi.text, { onSuccess: () => toast('Link sent'), onError: toastError });
  const revoke = useWrite(familyLinkApi.revoke, { onError: toastError });
  const reissue = useWrite(familyLinkApi.reissue, { onError: toastError });
  if (droppedAt ?? cancelledAt) return null;
  const input = { params: { id } };

  async function askToRevoke() {
    const message = 'It stops working for everyone who has it. You can then make a new one.';
    if (await confirm({ title: 'Revoke the family’s link?', message, action: 'Revoke link' }))
      revoke.mutate(input);
  }

  return (
    <Card title="Family’s link">
      {trackingToken ? (
        <>
          <Text variant="caption" selectable numberOfLines={1}>
            {familyLinkOf(publicAddressOf(organisation), trackingToken)}
          </Text>
          <LinkActions
            token={trackingToken}
            sms={linkSms}
            phone={patientPhone}
            isTexting={text.isPending}
            onText={() => text.mutate(input)}
          >
            <Button size="small" kind="quiet" label="Revoke" busy={revoke.isPending} onPress={askToRevoke} />
          </LinkActions>
        </>
      ) : (
        <Row wrap justify="space-between">
          <Text tone="muted">It has been revoked.</Text>
          <Button
            size="small"
            kind="secondary"
            label="Make a new link"
            busy={reissue.isPending}
            onPress={() => reissue.mutate(input)}
          />
        </Row>
      )}
    </Card>
  );
}
