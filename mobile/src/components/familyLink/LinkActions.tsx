import type { LinkFields } from '@ambufleet/core/api/callerLocation';
import { familyLinkOf } from '@ambufleet/core/familyLink';
import { isMobile } from '@ambufleet/core/phone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useProfile } from '../../data/session/useProfile';
import { tellLink } from '../../text/shareMessage';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { shareText } from '../../ui/shareText';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { publicAddressOf } from './address';
import { ReachNotice } from './ReachNotice';

interface LinkActionsProps {
  token: string;
  sms: LinkFields['linkSms'] | undefined;
  phone: string | null;
  isTexting: boolean;
  onText: (mobile: string) => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** The ways to get a link to the caller. */
export function LinkActions({ token, sms, phone, isTexting, onText, children }: LinkActionsProps) {
  const { organisation } = useProfile();
  const message = `${organisation.name}\n${tellLink(familyLinkOf(publicAddressOf(organisation), token))}`;
  const mobile = phone !== null && isMobile(phone) ? phone : null;
  return (
    <>
      <ReachNotice />
      {sms === 'sent' && (
        <Text variant="caption" tone="green">
          Sent by SMS.
        </Text>
      )}
      {sms === 'failed' && (
        <Notice tone="amber" message="The SMS was not sent. Try again, or share the link." />
      )}
      <Row wrap>
        {mobile !== null && organisation.textsLinks && (
          <Button
            size="small"
            kind={sms === 'sent' ? 'secondary' : 'dark'}
            label={sms ? 'Text again' : 'Text link'}
            busy={isTexting}
            onPress={() => onText(mobile)}
          />
        )}
        <Button
          size="small"
          kind="secondary"
          label={Platform.OS === 'web' ? 'Copy link' : 'Share link'}
          onPress={() => shareText(message).catch(toastError)}
        />
        {children}
      </Row>
    </>
  );
}
