import { cardName, rateCardsApi, type RateCard } from '@ambufleet/core/api/rateCards';
import { VEHICLE_TYPE_NAMES, VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { describeNight } from '@ambufleet/core/fieldParts';
import { formatRupees } from '@ambufleet/core/money';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { QueryView } from '../../components/QueryView';
import { useEditor } from '../../components/records/useEditor';
import { ListFileButtons } from '../../components/tables/ListFileButtons';
import { useHospitals } from '../../data/queries/hospitals';
import { useRateCards } from '../../data/queries/rateCards';
import { dotted } from '../../text/format';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Table, type TableColumn } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { Extras, FixedPrices } from './OtherPrices';
import { RateCardDialog } from './RateCardDialog';

function rulesOf({ returnPercent, night, freeWaitingMinutes }: RateCard): string | null {
  const rules = dotted(
    !!returnPercent && `Return ${returnPercent}%`,
    night && `Night ${describeNight(night)}`,
    !!freeWaitingMinutes && `${freeWaitingMinutes} min free`,
  );
  return rules || null;
}

export function RateCardsScreen() {
  const cards = useRateCards();
  const hospitals = useHospitals().data;
  const editor = useEditor<RateCard>(rateCardsApi.create, 'Add rate card');
  const hospitalOf = (card: RateCard) =>
    card.hospitalId ? (hospitals?.find(({ id }) => id === card.hospitalId)?.name ?? 'One hospital') : '';
  const inOrder = (a: RateCard, b: RateCard) =>
    hospitalOf(a).localeCompare(hospitalOf(b)) ||
    VEHICLE_TYPES.indexOf(a.vehicleType) - VEHICLE_TYPES.indexOf(b.vehicleType);
  const rivalsOf = (card: Pick<Partial<RateCard>, 'id' | 'vehicleType' | 'hospitalId'>) =>
    cards.data?.filter(
      ({ id, vehicleType, hospitalId }) =>
        id !== card.id && vehicleType === card.vehicleType && hospitalId === (card.hospitalId ?? null),
    ) ?? [];

  const columns: TableColumn<RateCard>[] = [
    { title: 'Vehicle type', flex: 1.3, cell: (card) => VEHICLE_TYPE_NAMES[card.vehicleType] },
    {
      title: 'Name',
      flex: 1.8,
      cell: (card) => `${cardName(card)}${card.isDefault && rivalsOf(card).length > 0 ? ' (default)' : ''}`,
    },
    { title: 'Applies to', flex: 1.6, cell: (card) => hospitalOf(card) || 'Everyone' },
    { title: 'Rules', flex: 2.6, cell: rulesOf },
    { title: 'Base fare', align: 'right', cell: (card) => formatRupees(card.baseFare) },
    { title: 'Includes', align: 'right', cell: (card) => `${card.includedKm} km` },
    { title: 'Per km', align: 'right', cell: (card) => formatRupees(card.perKm) },
    { title: 'Waiting', align: 'right', cell: (card) => `${formatRupees(card.waitingPerMin)} / min` },
  ];

  return (
    <Screen
      title="Rate cards"
      subtitle="A hospital’s own default wins over the one for everyone."
      actions={<ListFileButtons list="rateCards" />}
      mainAction={editor.add}
    >
      <QueryView query={cards}>
        {(rows) => {
          const unpriced = VEHICLE_TYPES.filter(
            (type) => !rows.some((card) => card.vehicleType === type && !card.hospitalId),
          );
          if (rows.length === 0)
            return (
              <EmptyState
                icon={IndianRupee}
                title="No rate cards yet"
                message="An admin adds one for each vehicle type. Until then, bookings save as “fare pending”."
              />
            );
          return (
            <>
              <Table
                label="Rate cards"
                columns={columns}
                rows={[...rows].sort(inOrder)}
                keyOf={({ id }) => id}
                onPress={editor.edit}
              />
              {unpriced.length > 0 && (
                <Text variant="caption">
                  No card for everyone: {unpriced.map((type) => VEHICLE_TYPE_NAMES[type]).join(', ')}. Such
                  bookings save as “fare pending”.
                </Text>
              )}
            </>
          );
        }}
      </QueryView>
      <Extras />
      <FixedPrices />
      {editor.dialog && <RateCardDialog {...editor.dialog} rivalsOf={rivalsOf} />}
    </Screen>
  );
}
