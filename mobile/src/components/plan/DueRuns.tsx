import { planApi, type DueRun } from '@ambufleet/core/api/plan';
import { istDay } from '@ambufleet/core/time';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { POLL, useRead, useWrite } from '../../data/queries/hooks';
import { useMay } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { useNow } from '../../platform/clock';
import { countOf, dotted, formatTime, formatWhen } from '../../text/format';
import { gap, tones } from '../../theme';
import { Button } from '../../ui/Button';
import { cardFrame } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { TapGuard } from '../assign/TapGuard';
import { useUndoOffer } from '../assign/useUndoOffer';
import { nameRun } from './wording';

const FIRST_SHOWN = 2;

function DueRow({ run, takesTaps }: { run: DueRun; takesTaps: boolean }) {
  const { bookingId: id, number, vehicleId, regNumber, start, free, problems, explanations } = run;
  const now = useNow();
  const offerUndo = useUndoOffer();
  const write = useWrite(planApi.dispatch, { onSuccess: (sent) => offerUndo(sent), onError: toastError });
  const troubles = free || explanations.length > 0 ? explanations : ['The vehicle is not free yet'];
  return (
    <Row>
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={1}>
          {dotted(istDay(start) === istDay(now) ? formatTime(start) : formatWhen(start, now), nameRun(run))}
        </Text>
        <Text variant="caption">{dotted(regNumber, `leave by ${formatTime(run.leaveAt)}`)}</Text>
        {troubles.length > 0 && (
          <Text variant="caption" tone="red">
            {dotted(...troubles)}
          </Text>
        )}
      </Column>
      {free && !problems.includes('wrong_type') ? (
        <Button
          kind="dark"
          size="small"
          label="Dispatch"
          aria-label={`Dispatch ${regNumber} to ${number}`}
          busy={write.isPending}
          onPress={() => takesTaps && write.mutate({ params: { id }, body: { vehicleId, start } })}
        />
      ) : (
        <Button
          kind="secondary"
          size="small"
          label="Replan"
          aria-label={`Replan ${number}`}
          onPress={() => go('DayPlan', { date: istDay(start), run: id })}
        />
      )}
    </Row>
  );
}

/** Heads the desk's lists with the planned runs that must leave, each one tap from dispatch. `onPlan` leaves out the warning of later problems. */
export function DueRuns({ onPlan }: { onPlan?: boolean }) {
  const [showsAll, setShowsAll] = useState(false);
  const { items = [], troubled = [] } =
    useRead(planApi.due, {}, { poll: POLL, enabled: useMay()(planApi.due) }).data ?? {};
  const shown = showsAll ? items : items.slice(0, FIRST_SHOWN);
  const [next] = troubled;
  return (
    <>
      {items.length > 0 && (
        <Column gap="xs" style={styles.card}>
          <Row justify="space-between">
            <Text variant="eyebrow" tone="amber">{`Time to leave · ${items.length}`}</Text>
            {items.length > FIRST_SHOWN && (
              <Button
                kind="quiet"
                size="small"
                label={showsAll ? 'Show fewer' : 'Show all'}
                onPress={() => setShowsAll(!showsAll)}
              />
            )}
          </Row>
          <ScrollView nestedScrollEnabled style={styles.list}>
            <TapGuard
              label="Time to leave"
              arrangement={shown.map(({ bookingId, vehicleId, free }) => [bookingId, vehicleId, free]).join()}
            >
              {(takesTaps) =>
                shown.map((run) => <DueRow key={run.bookingId} run={run} takesTaps={takesTaps} />)
              }
            </TapGuard>
          </ScrollView>
        </Column>
      )}
      {next && !onPlan && (
        <Notice
          tone="amber"
          title={`${countOf(troubled.length, 'planned run has', 'planned runs have')} a problem`}
          message={`${next.number} at ${formatTime(next.start)}. ${next.explanations[0]}.`}
          action={
            <Button
              kind="secondary"
              size="small"
              label="Open the plan"
              onPress={() => go('DayPlan', { date: istDay(next.start) })}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...cardFrame, padding: gap.md, borderLeftWidth: 4, borderLeftColor: tones.amber.solid },
  list: { maxHeight: 240, flexGrow: 0 },
});
