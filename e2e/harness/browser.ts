import { authApi } from '@ambufleet/core/api/auth';
import type { ApiClient } from '@ambufleet/core/api/client';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findBrowser } from '../../scripts/browser.mjs';

export const launchOptions: LaunchOptions = {
  executablePath: findBrowser(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
    // WebGL in software, for the map.
    '--enable-unsafe-swiftshader',
  ],
};

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 768, height: 1024 };
export const DESKTOP = { width: 1440, height: 900 };

export interface Visitor {
  token: string;
  api: ApiClient;
}

/** What a browser holds once the visitor has signed in at `origin`. */
export async function signedInState(
  origin: string,
  { token, api }: Visitor,
): Promise<BrowserContextOptions['storageState']> {
  const localStorage = [
    { name: 'ambufleet.token', value: token },
    { name: 'ambufleet.profile', value: JSON.stringify(await api(authApi.readProfile)) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
