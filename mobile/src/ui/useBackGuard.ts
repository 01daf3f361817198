/**
 * While `enabled`, a browser's Back calls `onBack` and stays on the page, and closing the tab asks first. A phone
 * needs none, since its Back goes to the open dialog.
 */
export function useBackGuard(_enabled: boolean, _onBack: () => unknown): void {}
