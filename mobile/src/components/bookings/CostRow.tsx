import type { Cost } from '@ambufleet/core/api/costs';
import { formatRupees } from '@ambufleet/core/money';
import { MINUTE } from '@ambufleet/core/time';
import Trash from 'lucide-react-native/icons/trash-2';
import { useNow } from '../../platform/clock';
import { formatWhen } from '../../text/format';
import { t, useT } from '../../text/i18n';
import { confirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** `Toll ₹335` */
export function nameCost({ kind, amount }: Pick<Cost, 'kind' | 'amount'>): string {
  return `${t(`cost.${kind}`)} ${formatRupees(amount)}`;
}

export function CostRow({ cost, onRemove }: { cost: Cost; onRemove: false | (() => void) }) {
  const t = useT();
  const now = useNow(MINUTE);
  const name = nameCost(cost);
  const question = { title: t('cost.askRemove', { name }), action: t('cost.yesRemove') };
  return (
    <Row>
      <Column grow gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{formatWhen(cost.at, now)}</Text>
      </Column>
      {onRemove && (
        <IconButton
          icon={Trash}
          label={t('cost.remove', { name })}
          onPress={async () => (await confirm(question)) && onRemove()}
        />
      )}
    </Row>
  );
}
