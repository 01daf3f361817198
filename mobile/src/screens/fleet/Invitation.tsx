import { reachOf } from '@ambufleet/core/familyLink';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform } from 'react-native';
import { publicAddressOf } from '../../components/familyLink/address';
import { useProfile } from '../../data/session/useProfile';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { QrCode } from '../../ui/QrCode';
import { shareText } from '../../ui/shareText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

/** The way to the app. The link is the same for everyone and lets nobody in: the sign-in code does that. */
export function Invitation({ phone }: { phone: string }) {
  const link = `${publicAddressOf(useProfile().organisation)}/app/`;
  const message = `Open ${link} on your phone, and sign in to Ambufleet with ${phone.trim() || 'your mobile number'}.`;
  return (
    <Column gap="sm">
      <Row gap="md">
        <QrCode size={132} text={link} label="QR code that opens the app" />
        <Column grow gap="xs">
          <Text variant="strong">Scan to open the app</Text>
          <Text variant="caption" selectable>
            {link}
          </Text>
          <Row>
            <Button
              kind="secondary"
              size="small"
              icon={Share2}
              label={Platform.OS === 'web' ? 'Copy link' : 'Share link'}
              onPress={() => shareText(message).catch(toastError)}
            />
          </Row>
        </Column>
      </Row>
      {reachOf(link) === 'this_computer' && (
        <Notice
          tone="amber"
          message="This address works only on this computer. Open the dashboard at the server’s https address to get a link for phones."
        />
      )}
    </Column>
  );
}
