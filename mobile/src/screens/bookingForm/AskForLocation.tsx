import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { earlyLinksApi, familyLinkApi } from '@ambufleet/core/api/familyLink';
import { isRough } from '@ambufleet/core/familyLink';
import { normalisePhone } from '@ambufleet/core/phone';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { LinkActions } from '../../components/familyLink/LinkActions';
import { isAt } from '../../components/familyLink/pickup';
import { LocationTaken, SentLocation } from '../../components/familyLink/SentLocation';
import { isRefusal } from '../../data/api';
import { FAST_POLL, useRead, useWrite } from '../../data/queries/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import type { BookingFormState } from './formSchema';
import type { Stops } from './stops/useStops';
import { boardingStop } from './values';

interface AskForLocationProps {
  form: BookingFormState;
  editor: Stops;
  /** Once the form has a booking, the link is that booking's. */
  booking: Booking | undefined;
}

/** For the caller who cannot say where they are: a link to send them, and what comes back through it. */
export function AskForLocation({ form, editor, booking }: AskForLocationProps) {
  const [linkId, typedPhone] = useWatch({ control: form.control, name: ['linkId', 'patientPhone'] });
  const [isAskingAgain, setAskingAgain] = useState(false);
  const params = { id: booking?.id ?? linkId ?? '' };
  const early = useRead(earlyLinksApi.read, { params }, { enabled: !!linkId && !booking, poll: FAST_POLL });
  const create = useWrite(earlyLinksApi.create, {
    onSuccess: ({ id }) => form.setValue('linkId', id),
    onError: toastError,
  });
  const textEarly = useWrite(earlyLinksApi.text, { onError: toastError });
  const textBooked = useWrite(familyLinkApi.text, { onError: toastError });

  const link = booking ?? (isRefusal(early.error) ? undefined : early.data);
  const [location, pickup] = [link?.callerLocation, boardingStop(editor.stops)];
  if (booking && !booking.trackingToken) return null;

  const forget = !booking && (
    <Button size="small" kind="quiet" label="Forget link" onPress={() => form.setValue('linkId', null)} />
  );
  if (location && pickup) {
    if (isAt(location, pickup.place)) return <LocationTaken location={location} />;
    return (
      <SentLocation location={location} pickup={pickup.place}>
        <Button
          size="small"
          kind="dark"
          label="Use as pickup"
          onPress={() => editor.pinFromAfar(pickup.key, location, isRough(location))}
        />
        {forget}
      </SentLocation>
    );
  }

  if (!link?.trackingToken || (booking && !isAskingAgain)) {
    return (
      <Row>
        <Button
          size="small"
          kind="secondary"
          icon={LocateFixed}
          label="Ask for the caller’s location"
          busy={create.isPending || early.isLoading}
          onPress={() => (booking ? setAskingAgain(true) : create.mutate({}))}
        />
      </Row>
    );
  }
  return (
    <Card title="Waiting for the caller’s location">
      <Text tone="muted">
        Send them this link, and ask them to tap “Send my location”. It will follow their ambulance too.
      </Text>
      <LinkActions
        token={link.trackingToken}
        sms={link.linkSms}
        phone={booking ? booking.patientPhone : normalisePhone(typedPhone)}
        isTexting={textEarly.isPending || textBooked.isPending}
        onText={(phone) =>
          booking ? textBooked.mutate({ params }) : textEarly.mutate({ params, body: { phone } })
        }
      >
        {forget}
      </LinkActions>
    </Card>
  );
}
