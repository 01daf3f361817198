import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { correctionsApi, type Correction } from '@ambufleet/core/api/corrections';
import { isActive } from '@ambufleet/core/bookingStatus';
import { formatRupees } from '@ambufleet/core/money';
import { isBoundForDrop } from '@ambufleet/core/nextStop';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { POLL, useRead, useWrite } from '../../data/queries/hooks';
import { useHospitalOptions } from '../../data/queries/hospitals';
import { messageOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { FormDialog } from '../../ui/FormDialog';
import { Notice } from '../../ui/Notice';
import { NumberField } from '../../ui/NumberField';
import { SelectField } from '../../ui/SelectField';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';
import { FareChange } from '../bookings/FareChange';
import { PatientRows } from './PatientRows';
import { StopRows } from './StopRows';
import {
  correctionForm,
  correctionOf,
  PARTS,
  partsChanged,
  textOf,
  valuesOf,
  type Part,
  type Values,
} from './values';

interface CorrectionDialogProps {
  /** As it now stands; it may change while the dialog is open. */
  booking: Booking;
  /** Changes to start with. */
  proposed?: Correction;
  onStored?: (booking: Booking) => void;
  onClose: () => void;
}

function describeBilling({ billed, fareFinal }: Booking): string {
  const moves = billed > 0 ? `The ${formatRupees(billed)} billed moves with it. ` : '';
  const fare = fareFinal === null ? '' : 'The final fare stands; adjust it if other rates apply. ';
  return `${moves}${fare}Only the coordinators of the hospital chosen will see this booking.`;
}

export function CorrectionDialog({ booking, proposed, onStored, onClose }: CorrectionDialogProps) {
  const params = { id: booking.id };
  const [seen, setSeen] = useState(booking);
  const form = useZodForm(correctionForm, valuesOf(booking, proposed));
  const { control } = form;
  const values = useWatch({ control }) as Values;
  const hospitals = useHospitalOptions(booking.hospitalId);
  const write = useWrite(correctionsApi.correct);

  const changes = correctionOf(seen, values);
  const mine = partsChanged(valuesOf(seen), values);
  const theirs = write.isPending || write.isSuccess ? [] : partsChanged(valuesOf(seen), valuesOf(booking));
  const clashes = theirs.filter(
    (part) => mine.includes(part) && partsChanged(values, valuesOf(booking)).includes(part),
  );
  const isOnTheWay = booking.status === 'pending' || isActive(booking.status);

  const { stops, hospitalId, manualKm } = changes;
  const isPlaced = !mine.includes('stops') || !!stops;
  const reprices = isOnTheWay && isPlaced && (!!stops || !!manualKm || hospitalId !== undefined);
  const { data: preview, error } = useRead(
    correctionsApi.preview,
    // Words move no pin, and need no new fare with every key.
    { params, body: { stops: stops?.map((stop) => ({ ...stop, directions: null })), hospitalId, manualKm } },
    { enabled: reprices, poll: POLL },
  );

  function catchUp(kept: Part[]): void {
    const keptValues = Object.fromEntries(kept.map((part) => [part, values[part]]));
    form.reset(
      { ...valuesOf(booking), ...keptValues, manualKm: values.manualKm, reason: values.reason },
      { keepDefaultValues: true },
    );
    setSeen(booking);
  }

  async function save({ reason }: { reason?: string | null }) {
    if (theirs.length > 0)
      throw new Error('Someone else has changed this booking. Look at their changes first.');
    if (Object.keys(changes).length === 0) throw new Error('Nothing has been changed.');
    if (reprices && !preview) throw error ?? new Error('The new fare is on its way. Check it, then save.');
    const body = {
      ...changes,
      reason,
      version: booking.version,
      expectedFare: reprices ? preview?.fare : undefined,
    };
    const stored = await write.mutateAsync({ params, body });
    toast(`${stored.number} corrected`);
    onStored?.(stored);
  }

  const choice = (label: string, kept: Part[]) => (
    <Button size="small" kind="secondary" label={label} onPress={() => catchUp(kept)} />
  );
  const conflict = theirs.length > 0 && (
    <Column style={{ width: '100%' }}>
      <Notice
        tone="amber"
        title="Someone else has changed this booking"
        message={theirs.map((part) => `${PARTS[part][0]}: ${textOf(part, booking)}`).join('\n')}
        action={
          <Row wrap>
            {choice(
              'Take their changes',
              mine.filter((part) => !clashes.includes(part)),
            )}
            {clashes.length > 0 && choice('Keep mine', mine)}
          </Row>
        }
      />
    </Column>
  );
  // The button is always in view, as the fare above it may not be.
  const newFare = reprices && preview && preview.fare !== preview.before.fare ? preview.fare : undefined;
  const saveAt = typeof newFare === 'number' ? `Save at ${formatRupees(newFare)}` : 'Save with fare pending';
  const was = (part: Part) => (mine.includes(part) ? `Was: ${textOf(part, seen)}` : undefined);
  return (
    <FormDialog
      title="Correct details"
      description={isActive(booking.status) ? `${booking.driverName} is told of the change.` : undefined}
      form={form}
      saveLabel={newFare === undefined ? 'Save correction' : saveAt}
      extraAction={conflict}
      onSave={save}
      onClose={onClose}
    >
      <PatientRows form={form} was={was} />
      <SelectField
        control={control}
        name="hospitalId"
        label="Hospital to bill"
        none="None: the patient pays"
        options={hospitals}
        hint={mine.includes('hospitalId') ? `${was('hospitalId')}. ${describeBilling(booking)}` : undefined}
      />
      {!!(values.hospitalId || seen.patientReference || values.patientReference) && (
        <TextField
          control={control}
          name="patientReference"
          label="Patient reference"
          maxLength={50}
          hint={was('patientReference') ?? 'The hospital’s UHID or IP number.'}
        />
      )}
      {isOnTheWay && <StopRows form={form} booking={booking} />}
      {isOnTheWay && mine.includes('stops') && <Text variant="caption">{was('stops')}</Text>}
      {isOnTheWay && (
        <NumberField
          control={control}
          name="manualKm"
          label="Distance (optional)"
          unit="km"
          hint="Of the whole trip. Left blank, it is measured by road if a stop moves."
        />
      )}
      {reprices && preview && (
        <FareChange
          preview={preview}
          note={stops && isBoundForDrop(booking) ? 'To bill a detour already driven, use Change drop.' : null}
        />
      )}
      {reprices && !preview && !error && <Text tone="muted">Working out the new fare…</Text>}
      {reprices && !preview && error && <Notice tone="red" title="No new fare" message={messageOf(error)} />}
      <TextField control={control} name="reason" label="Reason (optional)" />
    </FormDialog>
  );
}
