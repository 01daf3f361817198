import { expect, type Locator, type Page } from '@playwright/test';
import { press } from './steps';

export function placeBox(page: Page, label: string): Locator {
  return page.getByRole('combobox', { name: label, exact: true });
}

/** Types a name, or `LAT, LON`, and takes the first result. */
export async function choosePlace(page: Page, label: string, text: string): Promise<void> {
  const box = placeBox(page, label);
  await box.fill(text);
  await box.press('Enter');
  await expect(page.getByRole('textbox', { name: `Directions for ${label}`, exact: true })).toBeVisible();
  await expect(box).toHaveAttribute('aria-expanded', 'false');
}

/** The pickups, then the drop. */
export async function chooseStops(page: Page, stops: readonly string[]): Promise<void> {
  for (let added = 2; added < stops.length; added++) await press(page, 'Add pickup');
  for (const [index, text] of stops.entries()) {
    const pickup = stops.length > 2 ? `Pickup ${index + 1}` : 'Pickup';
    await choosePlace(page, index === stops.length - 1 ? 'Drop' : pickup, text);
  }
}

export interface SavedBooking {
  id: string;
  code: string;
}

/** Reads the "Booking saved" page, once it shows. */
export async function savedBooking(page: Page): Promise<SavedBooking> {
  const code = await page.getByTestId('patient-code').filter({ visible: true }).innerText();
  await page.waitForURL(/\/saved$/);
  return { id: page.url().split('/').at(-2) ?? '', code };
}

/** One click, once the map listens. A repeated click would meet the pin that the first had dropped. */
export async function tapMap(page: Page, position?: { x: number; y: number }): Promise<void> {
  const canvas = page.locator('.maplibregl-canvas').filter({ visible: true });
  await canvas.waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading the map' })).toHaveCount(0);
  await canvas.click({ position });
}
