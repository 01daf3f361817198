import { candidatesApi } from '@ambufleet/core/api/candidates';
import type { EarlierPatient, LikelyDuplicate } from '@ambufleet/core/api/intake';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { NeedsField } from '../../components/bookings/NeedsField';
import { useMay } from '../../data/session/useProfile';
import { color, corner, gap, lift } from '../../theme';
import { useLayout } from '../../theme/useLayout';
import { focusGently } from '../../ui/browserProps';
import { FaultsContext, useFaults } from '../../ui/faults';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { useShortcut } from '../../ui/useShortcut';
import { submitWith } from '../../ui/useZodForm';
import { AskForLocation } from './AskForLocation';
import { CallerField } from './CallerField';
import { DuplicateWarnings } from './DuplicateWarnings';
import { EmergencySwitch } from './EmergencySwitch';
import { FareCard } from './FareCard';
import { AccountFields, PatientFields } from './PatientFields';
import { SavedPlaceDialog } from './place/SavedPlaceDialog';
import { PriceOptions } from './price/PriceOptions';
import { RoadChoices } from './price/RoadChoices';
import { SaveBar } from './SaveBar';
import { labelOf } from './saving/changes';
import { SavingNotice } from './saving/SavingNotice';
import type { Saving } from './saving/useSaving';
import { ShortcutHints } from './ShortcutHints';
import { StopList } from './stops/StopList';
import { TripMap } from './stops/TripMap';
import { useStops } from './stops/useStops';
import type { BookingDraft } from './useBookingForm';
import { usePricing } from './usePricing';
import { stopsToSave, type FormValues } from './values';
import { VehicleTiles } from './VehicleTiles';
import { WhenFields } from './WhenFields';

interface BookingFormProps {
  title: string;
  draft: BookingDraft;
  saving: Saving;
  /** It began as a new booking, though it may have been stored since. */
  isNew: boolean;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Scrolls with the form, above its first field. */
  above?: ReactNode;
  /** Stays in view above the form. */
  notices?: ReactNode;
  onPatient?: (patient: EarlierPatient) => void;
}

const FORM_WIDTH = 500;
const FARE_WIDTH = 340;
const FARE_HEIGHT = 250;
const HINTS = {
  Enter: 'next',
  F2: 'emergency',
  'Alt+P': 'pickup',
  'Alt+1–4': 'type',
  'Ctrl+Enter': 'save',
};

/** One page, in the order of a call: who is calling, from where to where, in what, for whom and when. */
export function BookingForm({
  title,
  draft,
  saving,
  isNew,
  actions,
  above,
  notices,
  onPatient,
}: BookingFormProps) {
  const [{ form }, { booking }] = [draft, saving];
  const [when, priority] = useWatch({ control: form.control, name: ['when', 'priority'] });
  const [isRepeat, isEmergency] = [when === 'repeat', priority === 'emergency'];
  const maySend = useMay()(candidatesApi.list) && isEmergency && when === 'now' && !draft.notes.base;
  const { pageWidth, gutter, isPhone } = useLayout();
  const hasSideMap = pageWidth >= FORM_WIDTH + 280;
  const hasFareOnMap = pageWidth >= FORM_WIDTH + FARE_WIDTH + 180;
  const editor = useStops(form);
  const pricing = usePricing(form, booking, !!draft.notes.base);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const nameBox = useRef<TextInput>(null);
  const ageBox = useRef<TextInput>(null);
  const isSaving = useRef(false);
  const { faults, revealFirst } = useFaults(scroller, content, showUnseenFault);

  const errorOf = (name: string) => form.getFieldState(name as keyof FormValues).error;

  async function save(sendNearest: boolean): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    await editor.settled();
    await submitWith(form, (submission) => saving.save({ ...submission, sendNearest }))().finally(
      () => (isSaving.current = false),
    );
    showCause();
  }

  /** A refused save always has its cause in view: beside its field, or else above the Save button. */
  function showCause(): void {
    const unplaced = stopsToSave(form.getValues()).find(({ place }) => !place);
    // A wrong phone number is focused by the form itself.
    if (unplaced && !errorOf('patientPhone')) editor.focus(unplaced.key);
    else if (errorOf('patientAge') && !errorOf('patientPhone')) ageBox.current?.focus();
    revealFirst();
  }

  function showUnseenFault(): void {
    const unseen = Object.keys(form.getValues()).find(errorOf);
    if (unseen) form.setError('root', { message: `${labelOf(unseen)}: ${errorOf(unseen)?.message}` });
  }
  useShortcut('mod+enter', () => save(maySend), !editor.starred);

  function reveal(row: View): void {
    if (!isPhone || !content.current) return;
    row.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }

  /** A phone shows the route and the fare instead, which its keyboard would hide. */
  function goToPatient(): void {
    if (isPhone) Keyboard.dismiss();
    else focusGently(nameBox.current);
  }

  function goToStops(): void {
    const next = editor.stops.find(({ place }) => !place);
    if (next) editor.focus(next.key);
    else goToPatient();
  }

  /** A tap on the map is for the stop in hand, and there is none once the user is elsewhere. */
  const leaveStops = () => editor.aim(null);

  /** While a save is unanswered, the duplicate may be this very booking. */
  const duplicates = (reason: LikelyDuplicate['reason']) =>
    !saving.isInDoubt && <DuplicateWarnings form={form} reason={reason} exceptId={booking?.id} />;

  const fareCard = <FareCard form={form} pricing={pricing} />;
  return (
    <View style={styles.page}>
      <View style={hasSideMap ? styles.besideMap : styles.fill}>
        <Screen
          title={title}
          actions={actions}
          width="form"
          scroll={false}
          footer={
            <>
              <SaveBar
                form={form}
                pricing={pricing}
                fareBefore={booking?.fareQuoted}
                label={isNew ? `Save ${isRepeat ? 'bookings' : 'booking'}` : 'Save changes'}
                isInDoubt={saving.isInDoubt}
                onSave={() => save(false)}
                onSend={maySend ? () => save(true) : undefined}
              />
              <ShortcutHints
                hints={{
                  ...HINTS,
                  ...(maySend && { 'Ctrl+Enter': 'save and send' }),
                  ...(isNew && { 'Alt+H': 'hold' }),
                }}
              />
            </>
          }
        >
          {notices}
          <SavingNotice draft={draft} saving={saving} isNew={isNew} />
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            style={{ marginHorizontal: -gutter }}
          >
            <FaultsContext value={faults}>
              <View ref={content} collapsable={false} style={[styles.fields, { paddingHorizontal: gutter }]}>
                {above}
                <Column gap="md" onFocus={leaveStops}>
                  <EmergencySwitch form={form} />
                  <CallerField
                    form={form}
                    autoFocus={isNew && !draft.isRestored}
                    onPatient={onPatient}
                    onDone={goToStops}
                  />
                </Column>
                {duplicates('same_phone')}
                <StopList
                  isEmergency={isEmergency}
                  editor={editor}
                  pricing={pricing}
                  reveal={reveal}
                  onDone={goToPatient}
                />
                {!saving.isInDoubt && <AskForLocation form={form} editor={editor} booking={booking} />}
                {duplicates('nearby_pickup')}
                {!hasSideMap && (
                  <View style={styles.preview}>
                    <TripMap editor={editor} pricing={pricing} />
                  </View>
                )}
                <Column gap="lg" onFocus={leaveStops}>
                  <RoadChoices form={form} pricing={pricing} />
                  <VehicleTiles form={form} pricing={pricing} />
                  {!hasFareOnMap && fareCard}
                  <PriceOptions form={form} pricing={pricing} />
                  <PatientFields form={form} nameBox={nameBox} ageBox={ageBox} />
                  <NeedsField
                    control={form.control}
                    name="needs"
                    label="Needs"
                    foldedAs="Add needs: oxygen, ventilator…"
                  />
                  {!(isEmergency && when === 'now') && (
                    <WhenFields form={form} mayRepeat={!booking && !isEmergency} />
                  )}
                  <AccountFields form={form} />
                </Column>
              </View>
            </FaultsContext>
          </ScrollView>
        </Screen>
      </View>
      {editor.starred && <SavedPlaceDialog start={editor.starred} onClose={() => editor.star(null)} />}
      {hasSideMap && (
        <View style={styles.fill}>
          <TripMap
            editor={editor}
            pricing={pricing}
            padding={hasFareOnMap ? { top: FARE_HEIGHT } : undefined}
          />
          {hasFareOnMap && (
            <View style={styles.fareOnMap} onFocus={leaveStops}>
              {fareCard}
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  besideMap: { width: FORM_WIDTH, borderRightColor: color.line, borderRightWidth: 1 },
  fields: { gap: gap.lg, paddingBottom: gap.xl },
  preview: { height: 304, overflow: 'hidden', borderRadius: corner.card },
  fareOnMap: {
    position: 'absolute',
    left: gap.lg,
    top: gap.lg,
    width: FARE_WIDTH,
    borderRadius: corner.card,
    ...lift,
  },
});
