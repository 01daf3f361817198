import { Platform, type TextInput } from 'react-native';

/** Roles, relations and key handlers that a browser knows, and React Native neither types nor accepts. */
export function inBrowser(props: object): object {
  return Platform.OS === 'web' ? props : {};
}

/** A browser would scroll the box to the middle, and the stops just chosen out of sight. */
export function focusGently(box: TextInput | null): void {
  if (Platform.OS !== 'web') return box?.focus();
  const element = box as unknown as HTMLElement | null;
  element?.focus({ preventScroll: true });
  requestAnimationFrame(() => element?.parentElement?.scrollIntoView({ block: 'nearest' }));
}

export interface KeyPress {
  nativeEvent: { key: string; altKey?: boolean };
  preventDefault(): void;
}

/** 1 for Down, -1 for Up and 0 for any other key. */
export function arrowStep({ nativeEvent: { key } }: KeyPress): number {
  return Number(key === 'ArrowDown') - Number(key === 'ArrowUp');
}

/** Enter goes on to the next box, and a phone's keyboard stays up. */
export const KEEPS_KEYBOARD = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;
