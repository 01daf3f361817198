import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueryView } from '../../components/QueryView';
import { EndpointDialog } from '../../components/records/EndpointDialog';
import { useBookingAudit } from '../../data/queries/bookings';
import { useMay } from '../../data/session/useProfile';
import { describeAudit } from '../../text/auditWording';
import { dotted, formatWhen } from '../../text/format';
import { color, gap } from '../../theme';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export function AuditCard({ booking, now }: { booking: Booking; now: number }) {
  const trail = useBookingAudit(booking.id);
  const mayNote = useMay()(bookingsApi.addNote) && !booking.anonymisedAt;
  const [noting, setNoting] = useState(false);
  return (
    <Card
      title="Audit trail"
      action={
        mayNote && <Button kind="secondary" size="small" label="Add note" onPress={() => setNoting(true)} />
      }
    >
      <QueryView quiet query={trail}>
        {({ items }) => (
          <Column role="list" aria-label="Audit trail">
            {items.map((entry) => (
              <Column key={entry.id} role="listitem" gap="none" style={styles.entry}>
                <Text variant="strong">{describeAudit(entry)}</Text>
                {!!entry.note && <Text selectable>{entry.note}</Text>}
                <Text variant="caption">{dotted(entry.actorName, formatWhen(entry.at, now))}</Text>
              </Column>
            ))}
          </Column>
        )}
      </QueryView>
      {noting && (
        <EndpointDialog
          endpoint={bookingsApi.addNote}
          id={booking.id}
          defaults={{ note: '' }}
          title="Add a note"
          description="It joins the audit trail, and cannot be edited."
          saveLabel="Add note"
          done="Note added"
          onClose={() => setNoting(false)}
        >
          {(control) => <TextField control={control} name="note" label="Note" multiline autoFocus />}
        </EndpointDialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: gap.md, borderLeftColor: color.line, borderLeftWidth: 2 },
});
