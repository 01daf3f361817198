import { planApi } from '@ambufleet/core/api/plan';
import { DUE_AHEAD } from '@ambufleet/core/bookingStatus';
import { formatIst, fromIst, istDay, MINUTE, toMillis } from '@ambufleet/core/time';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { DueRuns } from '../../components/plan/DueRuns';
import { QueryView } from '../../components/QueryView';
import { FAST_POLL, POLL, useRead } from '../../data/queries/hooks';
import { go, useParams } from '../../navigation/go';
import { serverNow, useNow } from '../../platform/clock';
import { countOf } from '../../text/format';
import { useLayout } from '../../theme/useLayout';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { toast, toastError } from '../../ui/toast';
import { useShortcut } from '../../ui/useShortcut';
import { Board } from './board/Board';
import { DayPicker } from './DayPicker';
import { describeRun, isTroubled, laneMatches, lanesOf, runMatches, type AnyRun } from './lanes';
import { PlanNotices } from './PlanNotices';
import { ProposalBar } from './ProposalBar';
import { RunDialog } from './RunDialog';
import { SuggestDialog } from './SuggestDialog';
import { Toolbar } from './Toolbar';
import { usePlanChanges } from './usePlanChanges';
import { useProposal, type ShownProposal } from './useProposal';
import { VehicleList } from './VehicleList';

/** A day with more runs than this is too much to send every two seconds. */
const LARGE_DAY = 300;
/** A phone on its side is wide enough for the timeline, but not tall enough. */
const LEAST_BOARD_HEIGHT = 500;

/** An emergency that is due needs a vehicle now, and not a pencil. */
function wantsSending({ priority, start, vehicleId }: AnyRun): boolean {
  return priority === 'emergency' && !vehicleId && toMillis(start) - serverNow() <= DUE_AHEAD;
}

export function DayPlanScreen() {
  const [params, setParams] = useParams('DayPlan');
  const today = istDay(useNow(MINUTE));
  const date = planApi.read.query.safeParse(params).data?.date ?? today;
  const query = useRead(
    planApi.read,
    { query: { date } },
    { poll: (day) => (day && day.items.length + day.unplanned.length > LARGE_DAY ? POLL : FAST_POLL) },
  );
  const { data: plan, refetch } = query;
  const reread = async () => (await refetch({ throwOnError: true })).data;
  const { store, undo, isPending } = usePlanChanges(date, reread);
  const { proposal, ask, discard, isAsking } = useProposal(date, plan, reread);
  const [isSuggesting, setSuggesting] = useState(false);
  const [search, setSearch] = useState('');
  const [onlyTroubled, setOnlyTroubled] = useState(false);
  const isLow = useWindowDimensions().height < LEAST_BOARD_HEIGHT;
  const View = useLayout().isPhone || isLow ? VehicleList : Board;

  const vehicles = plan?.vehicles;
  const { items, unplanned } = proposal ?? plan ?? {};
  if (onlyTroubled && !items?.some(isTroubled)) setOnlyTroubled(false);
  const allLanes = useMemo(() => (vehicles && items ? lanesOf({ vehicles, items }) : []), [vehicles, items]);
  const lanes = allLanes.filter(
    (lane) => (!search || laneMatches(lane, search)) && (!onlyTroubled || lane.runs.some(isTroubled)),
  );
  const tray = useMemo(
    () => unplanned?.filter((run) => !search || runMatches(run, search)) ?? [],
    [unplanned, search],
  );
  const proposed = useMemo(
    () => proposal && new Set(proposal.changes.map(({ bookingId }) => bookingId)),
    [proposal],
  );
  const opened =
    plan &&
    [...plan.items, ...plan.unplanned].find(
      ({ bookingId, status }) => bookingId === params.run && status === 'pending',
    );

  const open = useCallback(
    (run: AnyRun) => {
      if (proposed) toast(describeRun(run));
      else if (run.status === 'pending' && !wantsSending(run)) setParams({ run: run.bookingId });
      else go('Booking', { id: run.bookingId });
    },
    [proposed, setParams],
  );
  const move = useCallback(
    async ({ bookingId, number, vehicleId: from }: AnyRun, vehicleId: string | null) => {
      const [expectedVehicleId, to] = [from ?? null, vehicles?.find(({ id }) => id === vehicleId)];
      const message = to ? `${number} is pencilled on ${to.regNumber}` : `${number} is off the plan`;
      return expectedVehicleId === vehicleId || store([{ bookingId, vehicleId, expectedVehicleId }], message);
    },
    [store, vehicles],
  );

  async function accept({ changes, wish }: ShownProposal) {
    if (
      !(await store(
        changes,
        `${countOf(changes.length, 'run')} ${wish === 'repair' ? 'moved' : 'pencilled in'}`,
      ))
    )
      return;
    await refetch({ cancelRefetch: false });
    discard();
  }

  useShortcut('p', () => tray[0] && open(tray[0]), !proposal);
  useShortcut('alt+z', () => undo?.(), !proposal && !isPending);

  return (
    <Screen
      title="Day plan"
      eyebrow={formatIst(fromIst(date), 'dddd D MMMM')}
      width="full"
      scroll={false}
      actions={
        <DayPicker date={params.date ?? today} today={today} onChange={(day) => setParams({ date: day })} />
      }
      mainAction={
        plan?.unplanned.length && !proposal
          ? { label: 'Suggest a plan', icon: Sparkles, onPress: () => setSuggesting(true) }
          : undefined
      }
    >
      <QueryView query={query}>
        {(day) =>
          day.items.length + day.unplanned.length + day.whenReady === 0 ? (
            <EmptyState
              icon={ChartGantt}
              title="Nothing is booked for this day"
              message="Trips that are booked ahead wait here, to be pencilled onto vehicles."
              action={{ label: 'New booking', onPress: () => go('NewBooking') }}
            />
          ) : (
            <View
              key={date}
              date={date}
              lanes={lanes}
              tray={tray}
              proposed={proposed}
              onOpen={open}
              onMove={move}
              header={
                <Column gap="sm">
                  {!proposal && date === today && <DueRuns onPlan />}
                  <Toolbar
                    plan={day}
                    isProposing={!!proposal}
                    search={search}
                    onSearch={setSearch}
                    onUndo={undo}
                    busy={isPending}
                  />
                  {proposal ? (
                    <ProposalBar
                      proposal={proposal}
                      plan={day}
                      busy={isPending || isAsking}
                      onUse={() => void accept(proposal)}
                      onAskAgain={() => void ask(proposal.wish).catch(toastError)}
                      onDiscard={discard}
                    />
                  ) : (
                    <PlanNotices
                      plan={day}
                      isAsking={isAsking && !isSuggesting}
                      onlyTroubled={onlyTroubled}
                      onOnlyTroubled={setOnlyTroubled}
                      onRepair={() => void ask('repair').catch(toastError)}
                    />
                  )}
                </Column>
              }
            />
          )
        }
      </QueryView>
      {opened && <RunDialog run={opened} onMove={move} onClose={() => setParams({ run: undefined })} />}
      {isSuggesting && plan && <SuggestDialog plan={plan} onAsk={ask} onClose={() => setSuggesting(false)} />}
    </Screen>
  );
}
