import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { optional } from '@ambufleet/core/api/fields';
import { seriesApi } from '@ambufleet/core/api/series';
import { formatRupees } from '@ambufleet/core/money';
import { isPaused, reachOfPause, tripsToResume } from '@ambufleet/core/series';
import { istDay } from '@ambufleet/core/time';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { describeLeftAlone, describeTrips } from '../../../components/bookings/seriesWording';
import { useWrite } from '../../../data/queries/hooks';
import { useNow } from '../../../platform/clock';
import { countOf } from '../../../text/format';
import { DateTimeField } from '../../../ui/DateTimeField';
import { FormDialog } from '../../../ui/FormDialog';
import { Notice } from '../../../ui/Notice';
import { TextField } from '../../../ui/TextField';
import { useZodForm } from '../../../ui/useZodForm';
import type { BookingDialogProps } from '../dialogs/props';
import { tellOutcome } from './outcome';

type SeriesDialogProps = BookingDialogProps & { series: Booking[] };

const day = z.iso.date('must be a date');
const pausing = seriesApi.pause.body.pick({ note: true }).extend({ backOn: optional(day) });
const resuming = z.object({ backOn: day });

export function PauseDialog({ booking, series, onClose }: SeriesDialogProps) {
  const form = useZodForm(pausing, { backOn: '' });
  const { trips, leftAlone } = reachOfPause(
    series,
    booking,
    useWatch({ control: form.control, name: 'backOn' }),
  );
  const write = useWrite(seriesApi.pause);

  async function save({ note }: z.output<typeof pausing>) {
    if (trips.length === 0) throw new Error('There is no trip to pause before that day.');
    const tripIds = trips.map(({ id }) => id);
    const { items } = await write.mutateAsync({ params: { id: booking.id }, body: { tripIds, note } });
    tellOutcome(items, tripIds, 'paused', isPaused);
  }

  const advances = trips.reduce((sum, { paid }) => sum + paid, 0);
  const summary = trips.length > 0 ? `Pauses ${describeTrips(trips)}.` : 'No trip falls before that day.';
  return (
    <FormDialog
      title="Pause the series"
      description="From this trip on, nothing is due or can be assigned. A trip whose day passes while paused is cancelled."
      form={form}
      saveLabel={`Pause ${countOf(trips.length, 'trip')}`}
      onSave={save}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="backOn"
        mode="date"
        label="First day back (optional)"
        hint="Leave it blank until the patient is home, then resume."
      />
      <Notice message={`${summary} ${describeLeftAlone(leftAlone)}`.trim()} />
      {advances > 0 && (
        <Notice
          tone="amber"
          message={`${formatRupees(advances)} has been paid in advance. A trip that is missed owes its advance back.`}
        />
      )}
      <TextField control={form.control} name="note" label="Note (optional)" />
    </FormDialog>
  );
}

export function ResumeDialog({ booking, series, onClose }: SeriesDialogProps) {
  const now = useNow();
  const form = useZodForm(resuming, { backOn: istDay(now) });
  const trips = tripsToResume(series, useWatch({ control: form.control, name: 'backOn' }), now);
  const staying = series.filter(isPaused).length - trips.length;
  const write = useWrite(seriesApi.resume);

  async function save() {
    if (trips.length === 0) throw new Error('No paused trip falls on or after that day.');
    const tripIds = trips.map(({ id }) => id);
    const { items } = await write.mutateAsync({ params: { id: booking.id }, body: { tripIds } });
    tellOutcome(items, tripIds, 'resumed', ({ paused }) => !paused);
  }

  const summary =
    trips.length > 0 ? `Resumes ${describeTrips(trips)}.` : 'No paused trip falls on or after that day.';
  return (
    <FormDialog
      title="Resume the series"
      description="Each trip keeps its time, its fare and its code."
      form={form}
      saveLabel={`Resume ${countOf(trips.length, 'trip')}`}
      onSave={save}
      onClose={onClose}
    >
      <DateTimeField control={form.control} name="backOn" mode="date" label="First day back" />
      <Notice
        message={staying > 0 ? `${summary} Still paused: ${countOf(staying, 'earlier trip')}.` : summary}
      />
    </FormDialog>
  );
}
