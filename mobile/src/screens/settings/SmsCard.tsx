import { SMS_KIND_NAMES, smsApi, type SmsKind } from '@ambufleet/core/api/sms';
import { formatPhone } from '@ambufleet/core/phone';
import { QueryView } from '../../components/QueryView';
import { useRead, useWrite } from '../../data/queries/hooks';
import { useProfile } from '../../data/session/useProfile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

function Message({ kind, wording }: { kind: SmsKind; wording: string }) {
  const phone = formatPhone(useProfile().user.phone ?? '');
  const test = useWrite(smsApi.test, { onError: toastError });
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="strong">{SMS_KIND_NAMES[kind]}</Text>
        <Button
          kind="secondary"
          size="small"
          label="Send a test"
          aria-label={`Send a test: ${SMS_KIND_NAMES[kind]}`}
          busy={test.isPending}
          onPress={() => test.mutate({ body: { kind } })}
        />
      </Row>
      <Text selectable>{wording}</Text>
      {test.data && (
        <Notice
          tone={test.data.sent ? 'green' : 'red'}
          title={test.data.sent ? `Check that it arrives on ${phone}` : 'Not sent'}
          message={test.data.detail}
        />
      )}
    </Column>
  );
}

export function SmsCard() {
  const sms = useRead(smsApi.read, {});
  return (
    <Card title="SMS">
      <QueryView query={sms}>
        {({ hasGateway, messages }) =>
          hasGateway ? (
            <>
              {messages.map((message) => (
                <Message key={message.kind} {...message} />
              ))}
              <Text variant="caption">
                A test goes to your own phone. The gateway and the wording are set on the server.
              </Text>
            </>
          ) : (
            <Text>
              No SMS gateway is set on the server, so sign-in codes are printed on its console. You can also
              issue one under Users.
            </Text>
          )
        }
      </QueryView>
    </Card>
  );
}
