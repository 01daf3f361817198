import type { DayPlan } from '@ambufleet/core/api/plan';
import { go } from '../../navigation/go';
import { countOf, dotted, formatTime } from '../../text/format';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { isTroubled } from './lanes';

const PROBLEMS_LISTED = 3;

interface PlanNoticesProps {
  plan: DayPlan;
  isAsking: boolean;
  onlyTroubled: boolean;
  onOnlyTroubled: (only: boolean) => void;
  onRepair: () => void;
}

export function PlanNotices({ plan, isAsking, onlyTroubled, onOnlyTroubled, onRepair }: PlanNoticesProps) {
  const troubled = plan.items.filter(isTroubled).sort((a, b) => a.start.localeCompare(b.start));
  if (troubled.length > 0) {
    const lines = troubled
      .slice(0, PROBLEMS_LISTED)
      .map((run) => `${formatTime(run.start)} ${run.number}: ${dotted(...run.explanations)}`);
    if (troubled.length > PROBLEMS_LISTED) lines.push(`and ${troubled.length - PROBLEMS_LISTED} more`);
    return (
      <Notice
        tone="red"
        title={`${countOf(troubled.length, 'run has', 'runs have')} a problem`}
        message={lines.join('\n')}
        action={
          <Row wrap>
            <Button
              kind="secondary"
              size="small"
              label={onlyTroubled ? 'All vehicles' : 'Only these vehicles'}
              onPress={() => onOnlyTroubled(!onlyTroubled)}
            />
            <Button kind="dark" size="small" label="Repair" busy={isAsking} onPress={onRepair} />
          </Row>
        }
      />
    );
  }
  if (isAsking) return <Notice message="Working it out…" />;
  if (plan.vehicles.some(({ shifts }) => shifts.length > 0)) return null;
  return (
    <Notice
      tone="amber"
      title="No vehicle has a shift on this day"
      message="A run needs a vehicle with a driver on shift."
      action={<Button kind="secondary" size="small" label="Open the roster" onPress={() => go('Roster')} />}
    />
  );
}
