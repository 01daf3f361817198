import { ADMIN } from '@ambufleet/core/api/endpoint';
import type { ScreenEntry } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface Routes {
    ListImport: object;
  }
}

export const listImportScreens: ScreenEntry[] = [
  {
    name: 'ListImport',
    path: 'import',
    title: 'Import lists',
    roles: ADMIN,
    load: async () => (await import('./ListImportScreen')).ListImportScreen,
  },
];
