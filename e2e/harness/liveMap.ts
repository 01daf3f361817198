import type { Page } from '@playwright/test';

export const marker = (page: Page, name: string) =>
  page.locator('.maplibregl-map').getByRole('button', { name });
export const row = (page: Page, title: string) => page.getByRole('button', { name: `${title} · ` });
