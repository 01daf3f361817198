import Play from 'lucide-react-native/icons/play';
import { goInstead } from '../../navigation/go';
import { toServerTime, useNow } from '../../platform/clock';
import { dotted, formatAgo } from '../../text/format';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Stack';
import { useShortcut } from '../../ui/useShortcut';
import { useHeldCalls, type DraftSlot } from './draft';
import type { KeptDraft } from './draftTypes';

function nameOf({ values: { patientName, patientPhone, stops } }: KeptDraft): string {
  const place = stops.find(({ text }) => text.trim())?.text.split(', ')[0];
  return patientName.trim() || patientPhone.trim() || place || 'Unnamed call';
}

/** Resuming one puts the call in hand on hold, since that has a draft of its own. */
export function HeldCalls({ slot }: { slot: DraftSlot }) {
  const now = useNow();
  const held = useHeldCalls(slot);
  const resume = (call?: KeptDraft) => goInstead('NewBooking', { draft: call?.id });
  useShortcut('alt+r', () => resume(held[0]), held.length > 0);
  if (held.length === 0) return null;
  return (
    <Field label="On hold">
      <Row wrap gap="xs">
        {held.map((call) => {
          const saved = call.base ? 'saved' : call.unanswered && 'perhaps saved';
          const label = dotted(nameOf(call), saved, formatAgo(toServerTime(call.savedAt), now));
          return (
            <Chip
              key={call.id}
              icon={Play}
              label={label}
              aria-label={`Resume ${label}`}
              onPress={() => resume(call)}
            />
          );
        })}
      </Row>
    </Field>
  );
}
