import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { QueryView } from '../components/QueryView';
import { PageContext } from '../navigation/pageContext';
import type { ScreenEntry } from '../navigation/routes';
import { reloadIfReplaced } from '../platform/installedApp';
import { CrashBoundary } from '../ui/CrashBoundary';

/** A screen's code is read like data, so a failed download gets Retry. Suspense would add 300 ms to each opening. */
export function screenCode({ name, load }: ScreenEntry) {
  return { queryKey: ['screen', name], queryFn: load, staleTime: Infinity, gcTime: Infinity };
}

export function Page({ screen }: { screen: ScreenEntry }) {
  const focused = useIsFocused();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === screen.name);
  const page = useMemo(() => ({ focused, pushed: !screen.menu }), [focused, screen]);
  const code = useQuery(screenCode(screen));
  useEffect(() => void (focused && reloadIfReplaced(code.error)), [focused, code.error]);
  if (screen.menu && !chosen && !screen.menu.keepMounted) return null;
  return (
    <PageContext value={page}>
      {/* In a browser, a page that is only covered would still take the keyboard's focus. */}
      <View style={{ flex: 1, visibility: screen.menu && !chosen ? 'hidden' : undefined }}>
        <QueryView query={code}>
          {(Content) => (
            <CrashBoundary>
              <Content />
            </CrashBoundary>
          )}
        </QueryView>
      </View>
    </PageContext>
  );
}
