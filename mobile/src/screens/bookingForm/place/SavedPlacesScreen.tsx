import type { SavedPlace } from '@ambufleet/core/api/places';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { QueryView } from '../../../components/QueryView';
import { ListFileButtons } from '../../../components/tables/ListFileButtons';
import { useSavedPlaces } from '../../../data/queries/places';
import { dotted } from '../../../text/format';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { SavedPlaceDialog } from './SavedPlaceDialog';

export function SavedPlacesScreen() {
  const query = useSavedPlaces();
  const [open, setOpen] = useState<{ saved?: SavedPlace } | null>(null);
  return (
    <Screen
      title="Saved places"
      subtitle="Gates and landmarks that come first in a booking's search."
      actions={<ListFileButtons list="savedPlaces" />}
      mainAction={{ label: 'Add place', icon: Plus, onPress: () => setOpen({}) }}
    >
      <QueryView query={query}>
        {(places) =>
          places.length === 0 ? (
            <EmptyState
              icon={Star}
              title="No saved places yet"
              message="Add a hospital's emergency gate, or press the star beside a stop while booking."
            />
          ) : (
            <Card flush>
              {places.map((saved) => (
                <ListRow
                  key={saved.id}
                  icon={Star}
                  tone="amber"
                  title={saved.name}
                  detail={dotted(saved.approximate && 'Approximate', saved.area, saved.directions)}
                  onPress={() => setOpen({ saved })}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
      {open && <SavedPlaceDialog saved={open.saved} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
