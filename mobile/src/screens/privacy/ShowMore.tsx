import type { Pages } from '../../data/queries/hooks';
import { Button } from '../../ui/Button';

export function ShowMore({ pages }: { pages: Pages<unknown> }) {
  if (!pages.hasNextPage) return null;
  return (
    <Button
      kind="quiet"
      size="small"
      label="Show more"
      busy={pages.isFetchingNextPage}
      onPress={() => pages.fetchNextPage()}
    />
  );
}
