import { listsApi } from '@ambufleet/core/api/lists';
import { SECOND } from '@ambufleet/core/time';
import { useRead } from '../../data/queries/hooks';
import { percent } from '../../text/format';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

export function ImportProgress({ doing }: { doing: string }) {
  const share = useRead(listsApi.progress, {}, { poll: SECOND / 2, gcTime: 0 }).data?.share ?? 0;
  return (
    <>
      <Text tone="muted" role="status">
        {share > 0 ? `${doing}: ${percent(share)}` : `${doing}…`}
      </Text>
      <ProgressBar label={doing} share={share} />
    </>
  );
}
