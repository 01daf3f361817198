import { Platform, type ViewStyle } from 'react-native';

export const SHEET_STOP = { peek: 0, half: 1, full: 2 } as const;

/** A browser scrolls a merely hidden overflow to whatever takes the focus, which would carry the map away. */
export const CLIPPED = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as Pick<ViewStyle, 'overflow'>;

/** Enough for the counts. */
const PEEK_HEIGHT = 140;
/** The status capsule stays in view above a full sheet. */
const CAPSULE_ROOM = 68;

export function sheetHeights(screenHeight: number, topInset: number): [number, number, number] {
  const full = Math.max(PEEK_HEIGHT + 2, screenHeight - topInset - CAPSULE_ROOM);
  return [PEEK_HEIGHT, Math.min(full - 1, Math.max(PEEK_HEIGHT + 1, Math.round(screenHeight * 0.5))), full];
}
