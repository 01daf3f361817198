import { extrasApi, type Extra } from '@ambufleet/core/api/extras';
import { fixedPricesApi, routeName, type FixedPrice } from '@ambufleet/core/api/fixedPrices';
import { VEHICLE_TYPE_NAMES } from '@ambufleet/core/api/vehicles';
import { formatRupees } from '@ambufleet/core/money';
import type { UseQueryResult } from '@tanstack/react-query';
import { QueryView } from '../../components/QueryView';
import { useEditor } from '../../components/records/useEditor';
import { useExtras, useFixedPrices } from '../../data/queries/prices';
import { formatExtraPrice } from '../../text/fare';
import { gap } from '../../theme';
import { Button } from '../../ui/Button';
import { Quiet } from '../../ui/Section';
import { Column, Row } from '../../ui/Stack';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { ExtraDialog } from './ExtraDialog';
import { FixedPriceDialog } from './FixedPriceDialog';

interface PriceTableProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  editor: ReturnType<typeof useEditor<Item>>;
  columns: TableColumn<Item>[];
  empty: string;
}

function PriceTable<Item extends { id: string }>({
  title,
  query,
  editor,
  columns,
  empty,
}: PriceTableProps<Item>) {
  return (
    <Column gap="sm" style={{ marginTop: gap.md }}>
      <Row justify="space-between">
        <Text variant="section">{title}</Text>
        {editor.add && <Button kind="secondary" size="small" {...editor.add} />}
      </Row>
      <QueryView quiet query={query}>
        {(rows) => (
          <Table
            label={title}
            columns={columns}
            rows={rows}
            keyOf={({ id }) => id}
            onPress={editor.edit}
            empty={<Quiet message={empty} />}
          />
        )}
      </QueryView>
    </Column>
  );
}

export function Extras() {
  const editor = useEditor<Extra>(extrasApi.create, 'Add extra');
  return (
    <>
      <PriceTable
        title="Extras"
        query={useExtras()}
        editor={editor}
        columns={[
          { title: 'Extra', cell: ({ name }) => name },
          { title: 'Price', align: 'right', corner: true, cell: formatExtraPrice },
        ]}
        empty="None yet. Oxygen, a freezer box or event standby can be charged by the trip, hour or km."
      />
      {editor.dialog && <ExtraDialog {...editor.dialog} />}
    </>
  );
}

export function FixedPrices() {
  const editor = useEditor<FixedPrice>(fixedPricesApi.create, 'Add fixed price');
  return (
    <>
      <PriceTable
        title="Fixed prices"
        query={useFixedPrices()}
        editor={editor}
        columns={[
          { title: 'Route', flex: 2, cell: routeName },
          { title: 'Vehicle type', cell: ({ vehicleType }) => VEHICLE_TYPE_NAMES[vehicleType] },
          {
            title: 'Within',
            cell: ({ origin, destination }) => `${origin.radiusKm} km and ${destination.radiusKm} km`,
          },
          { title: 'Price', align: 'right', corner: true, cell: ({ price }) => formatRupees(price) },
        ]}
        empty="None yet. A route with one price, such as Jaipur to Delhi, is offered whenever the stops match."
      />
      {editor.dialog && <FixedPriceDialog {...editor.dialog} />}
    </>
  );
}
