import { cashApi, type CashInHand } from '@ambufleet/core/api/cash';
import { formatRupees } from '@ambufleet/core/money';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { POLL, useRead } from '../../data/queries/hooks';
import { useParams } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { formatWhen } from '../../text/format';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { optionsOf } from '../../ui/option';
import { Screen } from '../../ui/Screen';
import { Segments } from '../../ui/Segments';
import { Select } from '../../ui/Select';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { HandoverDialog } from './HandoverDialog';
import { Handovers } from './Handovers';

const TAB_NAMES = { inHand: 'In hand', handovers: 'Handovers' };

const ifAny = (amount: number) => (amount ? formatRupees(amount) : null);

export function CashScreen() {
  const [{ tab, driverId }, setParams] = useParams('Cash');
  const cash = useRead(cashApi.list, {}, { poll: POLL });
  const [handing, setHanding] = useState<CashInHand | null>(null);
  const now = useNow();
  const drivers = cash.data?.items ?? [];
  const total = drivers.reduce((sum, { inHand }) => sum + Math.max(0, inHand), 0);

  const columns: TableColumn<CashInHand>[] = [
    { title: 'Driver', flex: 2, cell: ({ driverName }) => driverName },
    {
      title: 'Last handover',
      cell: ({ lastHandover }) => lastHandover && formatWhen(lastHandover.recordedAt, now),
    },
    { title: 'Short this month', align: 'right', cell: ({ shortThisMonth }) => ifAny(shortThisMonth) },
    {
      title: 'Cash in hand',
      align: 'right',
      corner: true,
      cell: ({ inHand }) => <Text variant="cardTitle">{formatRupees(inHand)}</Text>,
    },
    { title: 'Of it, in review', align: 'right', cell: ({ inReview }) => ifAny(inReview) },
  ];
  const choices = drivers
    .map((each) => ({ value: each.driverId, label: each.driverName }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <Screen
      title="Cash"
      subtitle={
        drivers.length > 0
          ? `Drivers hold ${formatRupees(total)}. Choose one to record a handover.`
          : undefined
      }
    >
      <Grid least={240}>
        <Segments
          label="Show"
          options={optionsOf(TAB_NAMES)}
          value={tab === 'handovers' ? tab : 'inHand'}
          onChange={(next) => setParams({ tab: next })}
        />
        <Select
          label="Driver"
          value={driverId ?? ''}
          options={[{ value: '', label: 'Every driver' }, ...choices]}
          onChange={(value) => setParams({ driverId: value || undefined })}
        />
      </Grid>
      {tab === 'handovers' ? (
        <Handovers driverId={driverId} />
      ) : (
        <QueryView query={cash}>
          {({ items }) => (
            <Table
              label="Cash in hand"
              columns={columns}
              rows={items.filter((each) => !driverId || each.driverId === driverId)}
              keyOf={(each) => each.driverId}
              onPress={setHanding}
              empty={
                <EmptyState
                  icon={Wallet}
                  title="No driver to show"
                  message="An admin invites them under Drivers. The cash that they take then shows here."
                />
              }
            />
          )}
        </QueryView>
      )}
      {handing && <HandoverDialog cash={handing} onClose={() => setHanding(null)} />}
    </Screen>
  );
}
