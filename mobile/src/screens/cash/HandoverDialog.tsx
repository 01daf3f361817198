import { cashApi, cashHandoverInput, type CashInHand } from '@ambufleet/core/api/cash';
import { ApiError } from '@ambufleet/core/api/client';
import { accountedFor, CASH_LINE_NAMES, type CashLine } from '@ambufleet/core/cash';
import { formatRupees } from '@ambufleet/core/money';
import { useWatch } from 'react-hook-form';
import { useRead, useWrite } from '../../data/queries/hooks';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Fact } from '../../ui/Fact';
import { FormDialog } from '../../ui/FormDialog';
import { Grid } from '../../ui/Grid';
import { Notice } from '../../ui/Notice';
import { RupeeField } from '../../ui/RupeeField';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useSettled } from '../../ui/useSettled';
import { useZodForm } from '../../ui/useZodForm';

function agreeToOverdraw(left: number): Promise<boolean> {
  return confirm({
    title: `Record ${formatRupees(-left)} more than they hold?`,
    message:
      'That is right if they spent their own money, or their phone has cash still to send. Otherwise enter it as a surplus.',
    action: 'Record it',
  });
}

export function HandoverDialog({ cash, onClose }: { cash: CashInHand; onClose: () => void }) {
  const { driverId, driverName, inHand, inReview, lastHandover } = cash;
  const form = useZodForm(cashHandoverInput, {
    driverId,
    expected: { inHand, lastHandoverId: lastHandover?.id ?? null },
  });
  const { control } = form;
  const handOver = useWrite(cashApi.handOver, {
    onSuccess: () => toast('Handover recorded'),
    // The refusal names the newer figure, so the next save is made knowingly.
    onError(error) {
      const current = error instanceof ApiError && error.problem.current;
      if (current) form.setValue('expected', cashHandoverInput.shape.expected.parse(current));
    },
  });
  const settled = useSettled(handOver.status);
  const tripCosts =
    useRead(cashApi.tripCosts, { params: { id: driverId } }, { staleTime: 0 }).data?.items ?? [];
  const tripTolls = tripCosts.reduce((sum, { amount }) => sum + amount, 0);
  const values = useWatch({ control });
  const held = values.expected?.inHand ?? inHand;
  const left = held - accountedFor(values);
  const difference = left > 0 ? 'shortfall' : 'surplus';

  const field = (line: CashLine) => (
    <RupeeField control={control} name={line} label={CASH_LINE_NAMES[line]} />
  );
  const addTo = (line: CashLine, amount: number) =>
    form.setValue(line, (values[line] || 0) + amount, { shouldDirty: true });

  return (
    <FormDialog
      title="Cash handover"
      description={driverName}
      saveLabel="Record handover"
      form={form}
      onSave={async (body) => {
        // The second half of a double click has not read the refusal.
        if (handOver.error && !settled) throw handOver.error;
        return (left >= 0 || (await agreeToOverdraw(left))) && handOver.mutateAsync({ body });
      }}
      onClose={onClose}
      extraAction={
        <Column style={{ width: '100%' }}>
          <Fact strong label="Stays with the driver">
            {formatRupees(left)}
          </Fact>
        </Column>
      }
    >
      <Column gap="none">
        <Fact strong label="Cash in hand">
          {formatRupees(held)}
        </Fact>
        {inReview > 0 && <Text variant="caption">{`${formatRupees(inReview)} of it is in review.`}</Text>}
      </Column>
      {field('amount')}
      <Grid least={140}>
        {field('diesel')}
        {field('tolls')}
      </Grid>
      {tripTolls > 0 && !values.tolls && (
        <Notice
          title={`${formatRupees(tripTolls)} of tolls and parking`}
          message={`On ${tripCosts.map(({ bookingNumber }) => bookingNumber).join(', ')}`}
          action={
            <Button
              kind="secondary"
              size="small"
              label="Paid in cash"
              onPress={() => addTo('tolls', tripTolls)}
            />
          }
        />
      )}
      <Grid least={140}>
        {field('shortfall')}
        {field('surplus')}
      </Grid>
      {left !== 0 && left !== held && (
        <Button
          kind="secondary"
          size="small"
          label={`Enter ${formatRupees(Math.abs(left))} as a ${difference}`}
          onPress={() => addTo(difference, Math.abs(left))}
        />
      )}
      <Grid least={140}>
        {field('given')}
        <TextField control={control} name="note" label="Note" />
      </Grid>
    </FormDialog>
  );
}
