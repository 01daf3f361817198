import { useContext, useEffect, useEffectEvent } from 'react';
import { PageContext } from '../navigation/pageContext';

function keysOf(event: KeyboardEvent): string {
  // With Alt held, a Mac reports another character, so the key's position is used.
  const key = event.altKey ? event.code.replace(/^(Key|Digit)/, '') : event.key;
  return `${event.ctrlKey || event.metaKey ? 'mod+' : ''}${event.altKey ? 'alt+' : ''}${key}`.toLowerCase();
}

function isBusyElsewhere({ target }: KeyboardEvent): boolean {
  const typing = target instanceof Element && target.matches('input, textarea, select');
  return typing || document.querySelector('[aria-modal="true"]') !== null;
}

export function useShortcut(keys: string, action: () => unknown, enabled = true): void {
  const { focused } = useContext(PageContext);
  const run = useEffectEvent(action);
  useEffect(() => {
    if (!enabled || !focused) return;
    function onKeyDown(event: KeyboardEvent) {
      if (keysOf(event) !== keys || (!/^(mod\+|alt\+|f\d)/.test(keys) && isBusyElsewhere(event))) return;
      event.preventDefault();
      event.stopPropagation();
      run();
    }
    // Text boxes stop key events from bubbling, so listen on the way down.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [keys, enabled, focused]);
}
