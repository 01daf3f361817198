import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import {
  ANONYMISE_BATCH,
  privacyApi,
  type PatientRequestOutcome,
  type RemainingBooking,
} from '@ambufleet/core/api/privacy';
import { OPEN_STATUSES, STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import { formatPhone } from '@ambufleet/core/phone';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { usePages, useWrite } from '../../data/queries/hooks';
import { countOf, dotted, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SearchBox } from '../../ui/SearchBox';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { useDebounced } from '../../ui/useDebounced';
import { confirmAnonymising } from './confirmAnonymising';
import { ShowMore } from './ShowMore';

const MOST_NAMED = 5;

function nameSome(bookings: readonly Pick<RemainingBooking, 'number'>[]): string {
  const named = bookings
    .slice(0, MOST_NAMED)
    .map(({ number }) => number)
    .join(', ');
  return bookings.length > MOST_NAMED ? `${named} and ${bookings.length - MOST_NAMED} more` : named;
}

function Outcome({ outcome: { logged, anonymised, owed, samePhone } }: { outcome: PatientRequestOutcome }) {
  const remaining =
    owed.length > 0
      ? `\nStill owed, and erased once ended and any refund is recorded: ${nameSome(owed)}.`
      : '';
  return (
    <>
      <Notice
        tone={logged > 0 ? 'green' : 'amber'}
        title={logged > 0 ? 'Request logged' : 'Already requested or anonymised'}
        message={`${countOf(anonymised, 'booking')} anonymised${logged > 0 ? '' : ' now'}.${remaining}`}
      />
      {samePhone.length > 0 && (
        <Notice
          tone="amber"
          title="Same phone, not erased"
          message={`${nameSome(samePhone)}. Search for the phone, and pick any that are this patient’s.`}
        />
      )}
    </>
  );
}

/** A family may share a phone, so the admin picks which bookings are this patient's. */
function Matches({
  bookings,
  onLogged,
}: {
  bookings: readonly Booking[];
  onLogged: (outcome: PatientRequestOutcome) => void;
}) {
  const [pickedIds, setPickedIds] = useState<readonly string[]>([]);
  const request = useWrite(privacyApi.patientRequest, { onSuccess: onLogged, onError: toastError });
  const picked = bookings.filter(({ id }) => pickedIds.includes(id));
  if (bookings.length === 0)
    return <Text tone="muted">No booking matches, apart from any already requested.</Text>;

  async function askToLog() {
    const open = picked.filter(({ status }) => OPEN_STATUSES.some((other) => other === status));
    const later =
      open.length > 0
        ? `Not ended yet: ${nameSome(open)}. Each goes ahead, and is anonymised when it ends.`
        : undefined;
    // Part of a phone or a name also finds strangers.
    const phones = new Set(picked.flatMap(({ patientPhone }) => patientPhone ?? [])).size;
    const mixed = phones > 1 && `They have ${phones} different phones, so check that all are one patient’s.`;
    if (await confirmAnonymising(picked.length, [mixed, later].filter(Boolean).join(' ') || undefined))
      request.mutate({ body: { bookingIds: picked.map(({ id }) => id) } });
  }

  return (
    <>
      {bookings.map(({ id, number, status, patientName, patientPhone, scheduledAt }) => (
        <Toggle
          key={id}
          label={dotted(number, patientName)}
          hint={dotted(
            STATUS_NAMES[status],
            formatDate(scheduledAt),
            patientPhone && formatPhone(patientPhone),
          )}
          value={pickedIds.includes(id)}
          disabled={picked.length === ANONYMISE_BATCH && !pickedIds.includes(id)}
          onChange={(on) => setPickedIds(on ? [...pickedIds, id] : pickedIds.filter((other) => other !== id))}
        />
      ))}
      <Row wrap>
        <Button
          kind="danger"
          size="small"
          label="Log and anonymise"
          disabled={picked.length === 0}
          busy={request.isPending}
          onPress={askToLog}
        />
        <Button
          kind="quiet"
          size="small"
          label={bookings.length > ANONYMISE_BATCH ? `Pick the first ${ANONYMISE_BATCH}` : 'Pick all'}
          onPress={() => setPickedIds(bookings.slice(0, ANONYMISE_BATCH).map(({ id }) => id))}
        />
      </Row>
    </>
  );
}

export function PatientRequest() {
  const [search, setSearch] = useState('');
  const [outcome, setOutcome] = useState<PatientRequestOutcome | null>(null);
  const q = useDebounced(search.trim());
  const matches = usePages(bookingsApi.list, { query: { q, limit: ANONYMISE_BATCH } }, { enabled: q !== '' });
  return (
    <Card title="A patient’s own request">
      <Text tone="muted">
        Pick their bookings. Finished ones are anonymised now, and the rest when they end. The request goes in
        the audit trail.
      </Text>
      <SearchBox
        label="Patient’s phone or name"
        value={search}
        maxLength={100}
        onChange={(text) => {
          setSearch(text);
          setOutcome(null);
        }}
      />
      {outcome && <Outcome outcome={outcome} />}
      {q !== '' && (
        <>
          <QueryView quiet query={matches}>
            {(items) => (
              <Matches
                bookings={items.filter(
                  ({ anonymisedAt, erasureRequestedAt }) => !anonymisedAt && !erasureRequestedAt,
                )}
                onLogged={setOutcome}
              />
            )}
          </QueryView>
          <ShowMore pages={matches} />
        </>
      )}
    </Card>
  );
}
