import { useContext, useEffect, useEffectEvent } from 'react';
import { PageContext } from '../navigation/pageContext';

/** Of the open dialogs, the topmost last. */
const guards = new Set<() => void>();

// The navigator can hold back only a page that is being removed, which a menu page never is. So this listens first.
addEventListener('popstate', (event) => {
  const stay = [...guards].at(-1);
  if (!stay) return;
  event.stopImmediatePropagation();
  stay();
});

export function useBackGuard(enabled: boolean, onBack: () => unknown): void {
  const { focused } = useContext(PageContext);
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled || !focused) return;
    const here: unknown = history.state;
    const address = location.href;
    const stay = () => {
      history.pushState(here, '', address);
      back();
    };
    const ask = (event: Event) => event.preventDefault();
    guards.add(stay);
    addEventListener('beforeunload', ask);
    return () => {
      guards.delete(stay);
      removeEventListener('beforeunload', ask);
    };
  }, [enabled, focused]);
}
