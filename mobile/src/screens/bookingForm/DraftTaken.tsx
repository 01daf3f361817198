import AppWindow from 'lucide-react-native/icons/app-window';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function DraftTaken({ title, onReopen }: { title: string; onReopen: () => void }) {
  return (
    <Screen title={title} width="form">
      <EmptyState
        icon={AppWindow}
        title="This form is no longer open here"
        message="It was opened in another tab, with all that you typed, or it was left for 12 hours."
        action={{ label: 'Open the form here', kind: 'secondary', onPress: onReopen }}
      />
    </Screen>
  );
}
