import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { correction, correctionsApi, type Correction } from '@ambufleet/core/api/corrections';
import { isActive, STATUS_NAMES } from '@ambufleet/core/bookingStatus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { nameBooking } from '../../../components/bookings/wording';
import { CorrectionDialog } from '../../../components/correction/CorrectionDialog';
import { useMay } from '../../../data/session/useProfile';
import { countOf } from '../../../text/format';
import type { Tone } from '../../../theme';
import { Button } from '../../../ui/Button';
import { DialogSubject } from '../../../ui/dialogSubject';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { Stored } from '../draftTypes';
import type { BookingDraft } from '../useBookingForm';
import { valuesOf, type FormValues } from '../values';
import { changedFields } from './changedFields';
import { changesBetween, compareEdits, partOf } from './changes';
import type { Side } from './threeWay';
import { isAsStored, reshapesRepeat, type Saving } from './useSaving';

interface Standing {
  tone: Tone;
  title: string;
  message: string;
  lines?: string[];
  /** Buttons, by label. */
  choices?: Record<string, () => void>;
}

interface Situation {
  draft: BookingDraft;
  saving: Saving;
  base: Stored;
  booking: Booking;
  mine: FormValues;
  /** What the form holds that is not stored. */
  unsaved: string[];
  isNew: boolean;
  /** Given where some of the unsaved changes could be stored as a correction. */
  correct?: () => void;
}

function noLongerPending({ draft, saving, booking, unsaved, isNew, correct }: Situation): Standing {
  const lost = unsaved.length > 0;
  const crew = isActive(booking.status) ? `${booking.regNumber} with ${booking.driverName} has it. ` : '';
  return {
    tone: 'amber',
    title: `${booking.number} ${isNew ? 'was saved, and ' : ''}is now ${STATUS_NAMES[booking.status]}`,
    message: `${crew}Only a Pending booking can be edited${lost ? ', so these changes are not stored:' : '.'}`,
    lines: unsaved,
    choices: {
      ...(correct && { 'Store as a correction': correct }),
      [lost ? 'Go on without them' : 'Go on']: () => saving.leaveFor(booking, false),
      ...(isNew &&
        booking.status === 'cancelled' && {
          'Book it afresh': () => draft.rebase(undefined, draft.form.getValues()),
        }),
    },
  };
}

function editedElsewhere({ draft, base, booking, mine, isNew }: Situation): Standing {
  const theirs = valuesOf(booking);
  const { lines, clashes, merge } = compareEdits(base.values, mine, theirs);
  // A long one must not push the others out of sight.
  lines.sort((a, b) => a.length - b.length);
  const take = (onClash: Side) => () =>
    draft.rebase({ ...base, version: booking.version, values: theirs }, merge(onClash));
  const harmless = lines.length > 0 ? 'Your own changes will be kept.' : 'Nothing in this form is affected.';
  return {
    tone: 'amber',
    title: isNew
      ? `${booking.number} was saved, and someone else has changed it`
      : 'Someone else has changed this booking',
    message: clashes.length > 0 ? `You both changed: ${clashes.join(', ')}.` : harmless,
    lines,
    choices:
      clashes.length > 0
        ? { 'Take theirs': take('theirs'), 'Keep mine': take('mine') }
        : { 'Take their changes': take('theirs') },
  };
}

function ownSave({ draft, saving, base, booking, mine, unsaved }: Situation): Standing {
  const { series } = saving;
  const title = series
    ? `Saved as ${countOf(series.length, 'trip')}, from ${booking.number}`
    : `Saved as ${booking.number}`;
  if (reshapesRepeat(base.values, mine)) {
    return {
      tone: 'amber',
      title,
      message: `Your change of days or times is not stored. To make it, cancel ${series ? 'these trips' : 'this trip'} and book again.`,
      choices: {
        'Keep the saved times': () => draft.rebase(base, { ...mine, ...partOf('when', base.values) }),
      },
    };
  }
  if (unsaved.length === 0) return { tone: 'green', title, message: 'Everything in this form is stored.' };
  const passedOver = (series ?? []).filter((trip) => !isAsStored(base, trip));
  const why = ({ status }: Booking) => (status === 'pending' ? 'was edited' : `is ${STATUS_NAMES[status]}`);
  return {
    tone: 'amber',
    title,
    message: 'These changes are not stored until you save again:',
    lines: [...passedOver.map((trip) => `${trip.number} ${why(trip)}, and will not get them.`), ...unsaved],
    choices: passedOver.length > 0 ? { 'Go on without them': () => saving.leaveFor(booking, false) } : {},
  };
}

function standingOf(situation: Situation): Standing | null {
  const { base, booking } = situation;
  if (base.values.when === 'repeat') return ownSave(situation);
  if (booking.status !== 'pending') return noLongerPending(situation);
  if (booking.version > base.version) return editedElsewhere(situation);
  return base.isOwnSave ? ownSave(situation) : null;
}

/** Five lines and a half, to show that more scroll, so that the buttons stay in reach on a phone. */
const LINES_HEIGHT = 110;

interface SavingNoticeProps {
  draft: BookingDraft;
  saving: Saving;
  isNew: boolean;
}

/** Where the form stands against the booking that it edits or has stored. */
export function SavingNotice({ draft, saving, isNew }: SavingNoticeProps) {
  const mine = useWatch({ control: draft.form.control }) as FormValues;
  const [{ base, unanswered }, { booking }] = [draft.notes, saving];
  const mayCorrect = useMay()(correctionsApi.correct);
  const [proposed, propose] = useState<Correction | null>(null);
  if (!base || !booking || unanswered || saving.isSending) return null;
  const unsaved = changesBetween(base.values, mine);
  const isCorrectable =
    mayCorrect && booking.status !== 'pending' && booking.status !== 'cancelled' && !booking.anonymisedAt;
  const correctable = (isCorrectable && correction.safeParse(changedFields(base.values, mine)).data) || {};
  const correct = Object.keys(correctable).length > 0 ? () => propose(correctable) : undefined;
  const standing = standingOf({ draft, saving, base, booking, mine, unsaved, isNew, correct });
  if (!standing) return null;

  /** What a correction cannot carry, such as the vehicle type, stays listed as not stored. */
  const storedAsCorrection = (stored: Booking) => {
    const rest = Object.keys(changedFields(base.values, mine)).filter(
      (field) => !(field in correction.shape),
    );
    if (rest.length === 0) return saving.leaveFor(stored, true);
    const values = valuesOf(stored);
    const kept = Object.entries(mine).filter(([field]) => !(field in correction.shape));
    draft.rebase({ ...base, version: stored.version, values }, { ...values, ...Object.fromEntries(kept) });
  };
  const { lines = [], choices = {}, ...heading } = standing;
  const buttons = Object.entries(choices).map(([label, onPress]) => (
    <Button key={label} size="small" kind="secondary" label={label} onPress={onPress} />
  ));
  return (
    <Notice
      {...heading}
      action={
        lines.length + buttons.length > 0 && (
          <Column gap="sm" style={{ width: '100%' }}>
            {lines.length > 0 && (
              <ScrollView persistentScrollbar tabIndex={0} style={{ maxHeight: LINES_HEIGHT }}>
                <Text selectable>{lines.join('\n')}</Text>
              </ScrollView>
            )}
            {buttons.length > 0 && <Row wrap>{buttons}</Row>}
            {proposed && (
              <DialogSubject value={nameBooking(booking)}>
                <CorrectionDialog
                  booking={booking}
                  proposed={proposed}
                  onStored={storedAsCorrection}
                  onClose={() => propose(null)}
                />
              </DialogSubject>
            )}
          </Column>
        )
      }
    />
  );
}
