import { planApi } from '@ambufleet/core/api/plan';
import { MINUTE } from '@ambufleet/core/time';
import { useEffect } from 'react';
import { useRead } from '../../data/queries/hooks';
import { useNow } from '../../platform/clock';
import { dotted, formatTime, formatWhen } from '../../text/format';
import { useT } from '../../text/i18n';
import { gap } from '../../theme';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

/** A look ahead, read seldom to spare the phone's data. Each trip still rings when it is dispatched. */
export function PlannedRuns({ activeTripId }: { activeTripId?: string }) {
  const t = useT();
  const now = useNow();
  const { data, refetch } = useRead(planApi.own, {}, { poll: MINUTE });
  useEffect(() => void refetch({ cancelRefetch: false }), [activeTripId, refetch]);
  if (!data?.items.length) return null;
  return (
    <Card flush title={t('planned.title')}>
      {data.items.map(({ start, leaveAt, from, to, regNumber }, index) => (
        <ListRow
          key={index}
          title={dotted(formatWhen(start, now), from && [from, to].filter(Boolean).join(' → '))}
          detail={dotted(t('planned.leaveBy', { time: formatTime(leaveAt) }), regNumber)}
        />
      ))}
      <Text variant="caption" style={{ padding: gap.lg, paddingTop: 0 }}>
        {t('planned.mayChange')}
      </Text>
    </Card>
  );
}
