import { ADMIN } from '@ambufleet/core/api/endpoint';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    Audit: { from?: string; to?: string; actorId?: string; action?: string };
    Privacy: object;
  }
}

export const privacyScreens: ScreenEntry[] = [
  {
    name: 'Audit',
    path: 'audit',
    title: 'Audit trail',
    roles: ADMIN,
    load: async () => (await import('./AuditScreen')).AuditScreen,
    menu: { icon: ScrollText, rank: 330, group: 'Organisation' },
  },
  {
    name: 'Privacy',
    path: 'privacy',
    title: 'Privacy',
    roles: ADMIN,
    load: async () => (await import('./PrivacyScreen')).PrivacyScreen,
    menu: { icon: ShieldCheck, rank: 340, group: 'Organisation' },
  },
];
