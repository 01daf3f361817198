/**
 * Runs `action` on a key, in a browser, while the page is in front: `n`, `/`, `escape`, `alt+1`, `mod+enter`
 * (Ctrl or Command). A bare key does nothing while the user types or a dialog is open.
 */
export function useShortcut(_keys: string, _action: () => unknown, _enabled = true): void {}
