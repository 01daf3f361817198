import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { COST_KINDS, costInput, MAX_COST, MAX_COSTS, type Cost } from '@ambufleet/core/api/costs';
import { formatRupees } from '@ambufleet/core/money';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { CostRow } from '../../components/bookings/CostRow';
import { nameBooking } from '../../components/bookings/wording';
import { costsOf } from '../../data/offline/localTrip';
import { useRecordStep } from '../../data/queries/driver';
import { useProfile } from '../../data/session/useProfile';
import { useT } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DialogSubject } from '../../ui/dialogSubject';
import { FormDialog } from '../../ui/FormDialog';
import { RupeeField } from '../../ui/RupeeField';
import { SelectField } from '../../ui/SelectField';
import { useZodForm } from '../../ui/useZodForm';

function CostDialog({ trip, onClose }: { trip: Booking; onClose: () => void }) {
  const t = useT();
  const record = useRecordStep();
  const form = useZodForm(costInput, { kind: 'toll' });
  return (
    <FormDialog
      title={t('cost.add')}
      description={t('cost.addNote')}
      form={form}
      saveLabel={t('cost.save')}
      onClose={onClose}
      onSave={(cost) => record(trip, { kind: 'addCost', cost: { ...cost, id: randomUUID() } })}
    >
      <SelectField
        pills
        control={form.control}
        name="kind"
        label={t('cost.kind')}
        options={COST_KINDS.map((value) => ({ value, label: t(`cost.${value}`) }))}
      />
      <RupeeField
        autoFocus
        control={form.control}
        name="amount"
        label={t('payment.amount')}
        rule={t('cost.amountRule', { most: formatRupees(MAX_COST) })}
      />
    </FormDialog>
  );
}

/** What the crew paid on the way. It needs no signal, and can still be added after the drop. */
export function Costs({ trip }: { trip: Booking }) {
  const t = useT();
  const record = useRecordStep();
  const { user } = useProfile();
  const [adding, setAdding] = useState(false);
  const costs = costsOf(trip);
  // Once a hospital has been billed, or the rest written off, the office corrects the fare.
  const mayRemove = ({ addedBy }: Cost) => addedBy === user.id && !trip.billed && !trip.writtenOff;
  const add = costs.length < MAX_COSTS && (
    <Button kind="secondary" icon={Plus} label={t('cost.add')} onPress={() => setAdding(true)} />
  );
  return (
    <DialogSubject value={nameBooking(trip)}>
      {costs.length === 0 ? (
        add
      ) : (
        <Card title={t('cost.title')}>
          {costs.map((cost) => (
            <CostRow
              key={cost.id}
              cost={cost}
              onRemove={mayRemove(cost) && (() => void record(trip, { kind: 'removeCost', costId: cost.id }))}
            />
          ))}
          {add}
        </Card>
      )}
      {adding && <CostDialog trip={trip} onClose={() => setAdding(false)} />}
    </DialogSubject>
  );
}
