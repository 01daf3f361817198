import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { ANONYMISE_BATCH, privacyApi } from '@ambufleet/core/api/privacy';
import { formatPhone } from '@ambufleet/core/phone';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { useRead, useWrite } from '../../data/queries/hooks';
import { countOf, dotted, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SearchBox } from '../../ui/SearchBox';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { useDebounced } from '../../ui/useDebounced';
import { confirmAnonymising } from './confirmAnonymising';

/** A family may share a phone, so the admin picks which bookings are this patient's. */
function Matches({ bookings }: { bookings: readonly Booking[] }) {
  const [picked, setPicked] = useState<readonly string[]>([]);
  const bookingIds = bookings.map(({ id }) => id).filter((id) => picked.includes(id));
  const request = useWrite(privacyApi.patientRequest, {
    onSuccess: ({ anonymised }) => toast(`Request logged, and ${countOf(anonymised, 'booking')} anonymised`),
    onError: toastError,
  });
  if (bookings.length === 0) return <Text tone="muted">No finished booking matches.</Text>;

  return (
    <>
      {bookings.map(({ id, number, patientName, patientPhone, scheduledAt }) => (
        <Toggle
          key={id}
          label={dotted(number, patientName)}
          hint={dotted(formatDate(scheduledAt), patientPhone && formatPhone(patientPhone))}
          value={picked.includes(id)}
          onChange={(on) => setPicked(on ? [...picked, id] : picked.filter((other) => other !== id))}
        />
      ))}
      <Row wrap>
        <Button
          kind="danger"
          size="small"
          label="Log and anonymise"
          disabled={bookingIds.length === 0}
          busy={request.isPending}
          onPress={async () =>
            (await confirmAnonymising(bookingIds.length)) && request.mutate({ body: { bookingIds } })
          }
        />
        <Button
          kind="quiet"
          size="small"
          label="Pick all"
          onPress={() => setPicked(bookings.map(({ id }) => id))}
        />
      </Row>
    </>
  );
}

export function PatientRequest() {
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const query = { q, status: ['completed', 'cancelled'] as const, limit: ANONYMISE_BATCH };
  const matches = useRead(bookingsApi.list, { query }, { enabled: q !== '' });
  return (
    <Card title="A patient’s own request">
      <Text tone="muted">
        Find their finished bookings, and anonymise them now. The request goes in the audit trail.
      </Text>
      <SearchBox label="Patient’s phone or name" value={search} onChange={setSearch} maxLength={100} />
      {q !== '' && (
        <QueryView quiet query={matches}>
          {({ items }) => <Matches bookings={items.filter(({ anonymisedAt }) => !anonymisedAt)} />}
        </QueryView>
      )}
    </Card>
  );
}
