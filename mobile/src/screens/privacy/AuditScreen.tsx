import { AUDIT_ACTIONS, auditApi, type TrailEntry } from '@ambufleet/core/api/audit';
import { describeChange } from '@ambufleet/core/fieldChanges';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { usePages, useRead } from '../../data/queries/hooks';
import { go, useParams } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { describeAudit } from '../../text/auditWording';
import { formatDate, formatWhen } from '../../text/format';
import { DateRangePicker } from '../../ui/DateRangePicker';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { Select } from '../../ui/Select';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useDebounced } from '../../ui/useDebounced';

const ACTION_OPTIONS = AUDIT_ACTIONS.map((action) => ({
  value: action,
  label: describeAudit({ action, from: null, to: null }),
})).sort((a, b) => a.label.localeCompare(b.label));

function subjectCell({ bookingId, subject }: TrailEntry) {
  if (!bookingId) return subject;
  return (
    <Touchable
      role="link"
      onPress={() => go('Booking', { id: bookingId })}
      style={{ minHeight: 44, justifyContent: 'center' }}
    >
      <Text variant="strong" tone="blue">
        {subject}
      </Text>
    </Touchable>
  );
}

/** The note has a personal field's values, until they are erased and only its name is left. */
function detailsOf({ changes, note }: TrailEntry): string | null {
  const lines = changes.filter(({ to }) => to !== undefined || !note).map(describeChange);
  return [note, ...lines].filter(Boolean).join('\n') || null;
}

export function AuditScreen() {
  const [{ from, to, actorId, action }, setParams] = useParams('Audit');
  const [search, setSearch] = useState('');
  const bookingNumber = useDebounced(search.trim()) || undefined;
  const entries = usePages(auditApi.list, { query: { from, to, actorId, action, bookingNumber } });
  const people = useRead(auditApi.people, {}).data?.items ?? [];
  const now = useNow();

  const columns: TableColumn<TrailEntry>[] = [
    { title: 'What', flex: 2, cell: describeAudit },
    { title: 'On', flex: 1.2, corner: true, cell: subjectCell },
    { title: 'By', flex: 1.2, cell: ({ actorName }) => actorName },
    { title: 'When', cell: ({ at }) => formatWhen(at, now) },
    { title: 'Details', flex: 2, cell: detailsOf },
  ];

  return (
    <Screen title="Audit trail" subtitle="Nobody can change or delete an entry.">
      <Grid least={160}>
        <SearchBox label="Booking number" value={search} onChange={setSearch} maxLength={20} />
        <Select
          label="Action"
          value={action ?? ''}
          options={[{ value: '', label: 'Any action' }, ...ACTION_OPTIONS]}
          onChange={(value) => setParams({ action: value || undefined })}
        />
        <Select
          label="Person"
          value={actorId ?? ''}
          options={[
            { value: '', label: 'Anyone' },
            ...people.map(({ id, name, deletedAt }) => ({
              value: id,
              label: deletedAt ? `${name} (deleted ${formatDate(deletedAt)})` : name,
            })),
          ]}
          onChange={(value) => setParams({ actorId: value || undefined })}
        />
        <DateRangePicker optional value={{ from, to }} onChange={setParams} />
      </Grid>
      <QueryView query={entries}>
        {(rows) => (
          <Table
            label="Audit trail"
            columns={columns}
            rows={rows}
            pages={entries}
            keyOf={({ id }) => id}
            empty={<EmptyState icon={ScrollText} title="No entries match" message="Loosen a filter." />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
