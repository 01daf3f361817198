import { expect, type Page } from '@playwright/test';
import type { Town } from '../../backend/src/demo/town/town';
import { placeBox, savedBooking, type SavedBooking } from './bookingForm';

/** Counts, in the page itself, every click and every key that is not text typed into a box. */
async function counted(
  page: Page,
  journey: () => Promise<void>,
  isFormOpen = false,
): Promise<SavedBooking & { actions: number }> {
  await (
    isFormOpen ? placeBox(page, 'Phone') : page.getByRole('button', { name: 'New booking' }).first()
  ).waitFor();
  const tally = await page.evaluateHandle(() => {
    const counts = { actions: 0 };
    for (const type of ['keydown', 'pointerdown']) {
      addEventListener(
        type,
        (event) => {
          const isText = event instanceof KeyboardEvent && event.key.length === 1;
          if (!isText || !(event.target instanceof HTMLInputElement)) counts.actions++;
        },
        true,
      );
    }
    return counts;
  });
  if (!isFormOpen) await page.keyboard.press('n');
  await expect(placeBox(page, 'Phone')).toBeFocused();
  await journey();
  await page.keyboard.press('Control+Enter');
  return { ...(await savedBooking(page)), actions: await tally.evaluate(({ actions }) => actions) };
}

/** From the list of bookings to the patient code, never waiting for a search. Ctrl counts as a key. */
export function bookNewCaller(page: Page, phone: string, { localities, hospitals }: Town) {
  return counted(page, async () => {
    for (const text of [phone, localities[0]!.name, hospitals[0]!.name, 'Kamla Devi', '72']) {
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    }
    await page.keyboard.type('Chest pain');
  });
}

export function bookRepeatCaller(page: Page, phone: string) {
  return counted(page, async () => {
    await page.keyboard.type(phone);
    await page.getByRole('option', { name: /Kamla Devi/ }).waitFor();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
  });
}

/** From an empty form to a dispatched vehicle, with only a locality and the caller's words. */
export function sendToEmergency(page: Page, phone: string, { localities }: Town) {
  async function journey() {
    await page.keyboard.press('F2');
    for (const text of [phone, localities[0]!.name]) {
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    }
    await page.keyboard.type('Highway, just past the toll plaza');
  }
  return counted(page, journey, true);
}
