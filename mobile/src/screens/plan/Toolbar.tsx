import type { DayPlan } from '@ambufleet/core/api/plan';
import Printer from 'lucide-react-native/icons/printer';
import Undo from 'lucide-react-native/icons/undo-2';
import { useProfile } from '../../data/session/useProfile';
import { serverNow } from '../../platform/clock';
import { printDocument } from '../../platform/print';
import { countOf } from '../../text/format';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SearchBox } from '../../ui/SearchBox';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { summarise } from './lanes';
import { runSheet } from './runSheet';

interface ToolbarProps {
  plan: DayPlan;
  isProposing: boolean;
  search: string;
  busy: boolean;
  onSearch: (text: string) => void;
  onUndo?: () => void;
}

export function Toolbar({ plan, isProposing, search, busy, onSearch, onUndo }: ToolbarProps) {
  const { organisation } = useProfile();
  const print = () => printDocument(runSheet(organisation, plan, serverNow())).catch(toastError);
  return (
    <Row wrap>
      <Column gap="none" style={{ flexGrow: 10, flexShrink: 1, flexBasis: 280 }}>
        <Text variant="strong">{`${isProposing ? 'Now: ' : ''}${summarise(plan)}`}</Text>
        {plan.whenReady > 0 && (
          <Text variant="caption">{`Leave room for ${countOf(plan.whenReady, 'return')} with no time until the patient is ready.`}</Text>
        )}
      </Column>
      <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 380 }}>
        {onUndo && !isProposing && (
          <Button kind="secondary" size="small" icon={Undo} label="Undo" busy={busy} onPress={onUndo} />
        )}
        <SearchBox label="Search the plan" value={search} onChange={onSearch} frameStyle={{ flex: 1 }} />
        {!isProposing && <IconButton icon={Printer} label="Print the run sheet" onPress={print} />}
      </Row>
    </Row>
  );
}
