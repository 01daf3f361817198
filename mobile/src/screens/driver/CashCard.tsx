import { CASH_LINES } from '@ambufleet/core/cash';
import { formatRupees } from '@ambufleet/core/money';
import { useCashInHand } from '../../data/queries/driver';
import { useNow } from '../../platform/clock';
import { formatWhen } from '../../text/format';
import { useT } from '../../text/i18n';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function CashCard() {
  const t = useT();
  const now = useNow();
  const cash = useCashInHand();
  if (!cash) return null;
  const { inHand, lastHandover } = cash;
  return (
    <Card
      role="group"
      aria-label={t('cash.title')}
      title={t('cash.title')}
      action={<Text variant="figure">{formatRupees(inHand)}</Text>}
    >
      {inHand < 0 && <Text tone="muted">{t('cash.owedToYou')}</Text>}
      {(['unsent', 'inReview', 'shortThisMonth'] as const).map(
        (part) =>
          cash[part] > 0 && (
            <Text key={part} tone="muted">
              {t(`cash.${part}`, { amount: formatRupees(cash[part]) })}
            </Text>
          ),
      )}
      {lastHandover && (
        <Column gap="xs">
          <Text variant="strong">{t('cash.last', { when: formatWhen(lastHandover.recordedAt, now) })}</Text>
          {CASH_LINES.filter((line) => lastHandover[line] > 0).map((line) => (
            <Fact key={line} label={t(`cash.${line}`)}>
              {formatRupees(lastHandover[line])}
            </Fact>
          ))}
        </Column>
      )}
    </Card>
  );
}
