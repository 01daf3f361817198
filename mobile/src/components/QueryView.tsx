import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, type ReactNode } from 'react';
import { isRefusal, isUnreachable } from '../data/api';
import { PageContext } from '../navigation/pageContext';
import { toServerTime } from '../platform/clock';
import { formatTime, messageOf } from '../text/format';
import { useT } from '../text/i18n';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loading';
import { Notice } from '../ui/Notice';
import { OverDialogs } from '../ui/overDialogs';

/** The part of a react-query result that the states need. */
export interface Reading<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => unknown;
}

/** Says that the data on screen is old. Nothing shows while reads succeed. */
export function OfflineNotice({ query }: { query: Reading<unknown> }) {
  const t = useT();
  const { focused } = useContext(PageContext);
  if (!query.error || !query.dataUpdatedAt) return null;
  const cause = isUnreachable(query.error) ? 'trouble.offlineSince' : 'trouble.staleSince';
  const notice = (
    <Notice
      tone="amber"
      icon={WifiOff}
      message={t(cause, { time: formatTime(toServerTime(query.dataUpdatedAt)) })}
    />
  );
  return (
    <>
      {notice}
      {focused && <OverDialogs lane="offline">{notice}</OverDialogs>}
    </>
  );
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const t = useT();
  const offline = isUnreachable(error);
  return (
    <EmptyState
      icon={offline ? WifiOff : TriangleAlert}
      tone={offline ? 'amber' : 'red'}
      title={offline ? t('trouble.offline') : t('trouble.notLoaded')}
      message={messageOf(error)}
      action={{ label: t('trouble.retry'), kind: 'secondary', onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Reading<Data>;
  /** Leaves out the offline notice, where the screen already has one. */
  quiet?: boolean;
  children: (data: Data) => ReactNode;
}

/** Loading, then the data or an error with Retry. When a later read fails, the last data stays. */
export function QueryView<Data>({ query, quiet, children }: QueryViewProps<Data>) {
  const { data, error } = query;
  if (error && (data === undefined || isRefusal(error)))
    return <ErrorState error={error} onRetry={query.refetch} />;
  if (data === undefined) return <Loading />;
  return (
    <>
      {!quiet && <OfflineNotice query={query} />}
      {children(data)}
    </>
  );
}
