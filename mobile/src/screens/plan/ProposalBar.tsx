import type { DayPlan } from '@ambufleet/core/api/plan';
import { VEHICLE_TYPE_NAMES, VEHICLE_TYPES } from '@ambufleet/core/api/vehicles';
import { countOf, dotted, formatTime } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { isTroubled, summarise } from './lanes';
import type { ShownProposal } from './useProposal';

const MOVES_LISTED = 4;

function describeRepair({ changes, items }: ShownProposal, plan: DayPlan): string {
  const plateOf = (vehicleId?: string | null) =>
    plan.vehicles.find(({ id }) => id === vehicleId)?.regNumber ?? 'no vehicle';
  const moves = changes.slice(0, MOVES_LISTED).map(({ bookingId, vehicleId, expectedVehicleId }) => {
    const run = plan.items.find((item) => item.bookingId === bookingId);
    return (
      run && `${formatTime(run.start)} ${run.number}: ${plateOf(expectedVehicleId)} → ${plateOf(vehicleId)}`
    );
  });
  const late = items.filter(isTroubled).length;
  return [
    ...moves,
    changes.length > MOVES_LISTED && `and ${changes.length - MOVES_LISTED} more`,
    late > 0 && `${countOf(late, 'run stays', 'runs stay')} late: no vehicle of that type can be on time.`,
  ]
    .filter(Boolean)
    .join('\n');
}

function describeSuggestion(proposal: ShownProposal): string {
  const { keepFree } = proposal;
  const free = VEHICLE_TYPES.filter((type) => keepFree[type]).map(
    (type) => `${keepFree[type]} ${VEHICLE_TYPE_NAMES[type]}`,
  );
  return dotted(summarise(proposal), free.length > 0 && `keeps ${free.join(', ')} free`);
}

interface ProposalBarProps {
  proposal: ShownProposal;
  plan: DayPlan;
  busy: boolean;
  onUse: () => void;
  onAskAgain: () => void;
  onDiscard: () => void;
}

export function ProposalBar({ proposal, plan, busy, onUse, onAskAgain, onDiscard }: ProposalBarProps) {
  const { wish, changes, isStale } = proposal;
  const [name, deed] = wish === 'repair' ? ['repair', 'moves'] : ['plan', 'adds'];
  const title =
    changes.length > 0
      ? `This ${name} ${deed} ${countOf(changes.length, 'run')}. Nothing is stored yet.`
      : 'There is nothing to change';
  const message = wish === 'repair' ? describeRepair(proposal, plan) : describeSuggestion(proposal);
  return (
    <Notice
      tone={isStale || changes.length === 0 ? 'amber' : 'green'}
      title={isStale ? 'The day has changed since this was worked out' : title}
      message={message}
      action={
        <Row wrap>
          <Button kind="secondary" size="small" label="Discard" onPress={onDiscard} />
          {isStale && <Button size="small" label="Work it out again" busy={busy} onPress={onAskAgain} />}
          {!isStale && changes.length > 0 && (
            <Button size="small" label={`Use this ${name}`} busy={busy} onPress={onUse} />
          )}
        </Row>
      }
    />
  );
}
