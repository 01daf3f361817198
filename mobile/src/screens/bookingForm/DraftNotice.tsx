import FilePen from 'lucide-react-native/icons/file-pen';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useShortcut } from '../../ui/useShortcut';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }) {
  useShortcut('alt+x', onDiscard);
  return (
    <Notice
      icon={FilePen}
      message="Your unsaved draft is back."
      action={
        <Button
          size="small"
          kind="secondary"
          label="Discard"
          aria-label="Discard draft"
          onPress={onDiscard}
        />
      }
    />
  );
}
