import { cashApi, type CashHandover } from '@ambufleet/core/api/cash';
import { describeCashLines } from '@ambufleet/core/cash';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { EndpointDialog } from '../../components/records/EndpointDialog';
import { POLL, usePages } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { formatWhen } from '../../text/format';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Table, type TableColumn } from '../../ui/Table';
import { TextField } from '../../ui/TextField';

export function Handovers({ driverId }: { driverId?: string }) {
  const handovers = usePages(cashApi.handovers, { query: { driverId } }, { poll: POLL });
  const [undoing, setUndoing] = useState<CashHandover | null>(null);
  const now = useNow();
  const columns: TableColumn<CashHandover>[] = [
    { title: 'Driver', flex: 1.3, cell: ({ driverName }) => driverName },
    { title: 'When', cell: ({ recordedAt }) => formatWhen(recordedAt, now) },
    { title: 'Amounts', flex: 2, cell: (handover) => describeCashLines(handover, '\n') },
    { title: 'Recorded by', flex: 1.2, cell: ({ recordedByName }) => recordedByName },
    { title: 'Note', flex: 1.2, cell: ({ note }) => note },
    {
      title: 'Correct',
      corner: true,
      align: 'right',
      cell: (handover) =>
        handover.undoneAt ? (
          <Badge label="Undone" />
        ) : (
          <Button kind="secondary" size="small" label="Undo" onPress={() => setUndoing(handover)} />
        ),
    },
  ];
  return (
    <>
      <QueryView query={handovers}>
        {(rows) => (
          <Table
            label="Handovers"
            columns={columns}
            rows={rows}
            pages={handovers}
            keyOf={({ id }) => id}
            empty={
              <EmptyState
                icon={Wallet}
                title="No handovers yet"
                message="Choose a driver under In hand to record one."
              />
            }
          />
        )}
      </QueryView>
      {undoing && (
        <EndpointDialog
          endpoint={cashApi.undo}
          id={undoing.id}
          defaults={{ reason: '' }}
          title="Undo this handover?"
          description={`${undoing.driverName}: ${describeCashLines(undoing)}. It stays in the list, and no longer counts.`}
          saveLabel="Undo handover"
          done="Handover undone"
          onClose={() => setUndoing(null)}
        >
          {(control) => <TextField control={control} name="reason" label="Reason" />}
        </EndpointDialog>
      )}
    </>
  );
}
