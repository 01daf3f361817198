import { expect, type Page } from '@playwright/test';
import type { World } from '../../backend/src/testing/world';
import { fill, press, shown } from './steps';

/** From the incoming trip on the driver's home, through `earlierPickups`, to the boarding stop. */
export async function acceptAndArrive(phone: Page, earlierPickups = 0): Promise<void> {
  await press(phone, 'Accept');
  for (let stop = 0; stop < earlierPickups; stop++) await passPickup(phone);
  await press(phone, 'Arrived');
}

/** A pickup at which the patient does not board. */
export async function passPickup(phone: Page): Promise<void> {
  await press(phone, 'Arrived');
  await press(phone, 'Left');
}

/** Moves the server's clock on, and both of the phone's: its time of day and its uptime. */
export async function passTime(world: World, phone: Page, duration: number): Promise<void> {
  world.clock.advance(duration);
  await phone.evaluate((skipped) => {
    for (const clock of [Date, performance]) {
      const now = clock.now.bind(clock);
      clock.now = () => now() + skipped;
    }
  }, duration);
}

export async function enterCode(phone: Page, code: string): Promise<void> {
  await press(phone, 'Enter patient code');
  await fill(phone, { Code: code });
  await press(phone, 'Confirm pickup');
}

export async function dropPatient(phone: Page): Promise<void> {
  await press(phone, 'Dropped');
  await press(phone, 'Yes, dropped');
}

/** The whole balance, unless `rupees` is given. */
export async function recordPayment(phone: Page, method = 'Cash', rupees?: string): Promise<void> {
  await press(phone, 'Record payment');
  await phone.getByRole('radio', { name: method }).click();
  if (rupees) await fill(phone, { Amount: rupees });
  await press(phone, 'Save payment');
}

export async function completeTrip(phone: Page): Promise<void> {
  await press(phone, 'Complete trip');
  await expect(shown(phone, 'No trip assigned')).toBeVisible();
}

/** The page that was last sent to the print dialog. */
export function printed(page: Page) {
  return page.frameLocator('#printed-document').locator('body');
}
