import type { Role } from '@ambufleet/core/api/endpoint';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

/**
 * Each area's `screens.ts` adds its routes and their params here. Params live in the URL, so they are strings
 * and never hold patient data.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Routes {}

export type RouteName = keyof Routes;

export interface MenuEntry {
  icon: LucideIcon;
  /** Lowest first. A role's first entry is its home, and its first four are a phone's tabs. */
  rank: number;
  group: 'Dispatch' | 'Business' | 'Fleet' | 'Organisation' | 'Account';
  /** The screen's title, unless given. */
  label?: string;
  /** Draws a `CountBubble`. */
  Badge?: ComponentType;
  /** Stays mounted behind other menu pages, for a screen that is slow to start. */
  keepMounted?: boolean;
}

export interface ScreenEntry {
  name: RouteName;
  /** Under `/app/`. Params that it does not name go in the query string. */
  path: string;
  title: string;
  roles: readonly Role[];
  load: () => Promise<ComponentType>;
  /** The params that open a card on a menu page. Back closes the card before it leaves the page. */
  cardParams?: readonly string[];
  /** Without it, the screen opens over the current page, with Back. */
  menu?: MenuEntry;
}
