import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { World } from '../../backend/src/testing/world';

export function press(within: Page | Locator, name: string | RegExp): Promise<void> {
  return within.getByRole('button', { name, exact: true }).click();
}

/** Types into text boxes and picks from drop-downs, by label. */
export async function fill(within: Page | Locator, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    const control = within.getByLabel(label, { exact: true }).filter({ visible: true });
    const isSelect = await control.evaluate((element) => element.tagName === 'SELECT');
    await (isSelect ? control.selectOption({ label: value }) : control.fill(value));
  }
}

/** Fills the open dialog, saves it, and waits for it to close. */
export async function saveDialog(
  page: Page,
  button: string,
  values: Record<string, string> = {},
): Promise<void> {
  const dialog = page.getByRole('dialog');
  await fill(dialog, values);
  await press(dialog, button);
  await expect(dialog).toHaveCount(0);
}

/** Pages behind the one in front are still in the document, so this finds only text that shows. */
export function shown(within: Page | Locator, text: string | RegExp): Locator {
  return within.getByText(text).filter({ visible: true }).first();
}

/** Chooses one of an open booking's actions, which may be under More. */
export async function actOnBooking(page: Page, action: string): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).waitFor();
  if ((await page.getByRole('button', { name: action, exact: true }).count()) === 0)
    await press(page, 'More actions');
  await press(page, action);
}

/** Opens a page from the rail, the tabs or the More sheet. */
export async function openFromMenu(page: Page, label: string): Promise<void> {
  const menu = page.getByRole('navigation', { name: 'Menu' });
  const link = page.getByRole('link', { name: new RegExp(`^${label}\\b`) });
  await menu.waitFor();
  if ((await link.count()) === 0) await press(menu, 'More');
  await link.click();
}

/** Signs in as a person does, with the code from the SMS outbox. */
export async function signInByCode(page: Page, world: World, phone: string): Promise<void> {
  await fill(page, { 'Mobile number': phone });
  await press(page, 'Send code');
  await page.getByRole('heading', { name: 'Enter your code' }).waitFor();
  await fill(page, { Code: /\d{6}/.exec(world.outbox.at(-1)?.text ?? '')?.[0] ?? '' });
  await press(page, 'Sign in');
}

/** Serious faults that axe finds, and anything that runs off the side of the window. */
export async function faultsOf(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [node] }) => `${id}: ${node?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
  const clipped = await page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll<HTMLElement>('[dir="auto"], button, input, select')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .filter(
        (element) =>
          element.checkVisibility() && !element.closest('.maplibregl-map') && !scrollsSideways(element),
      )
      .map((element) => `runs off the side: ${element.ariaLabel ?? element.innerText}`);
  });
  return [...serious, ...clipped];
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await faultsOf(page)).toEqual([]);
}

/** The rail's entries, on a wide window. */
export async function menuLinks(page: Page): Promise<Locator[]> {
  const menu = page.getByRole('navigation', { name: 'Menu' });
  await menu.waitFor();
  return menu.getByRole('link').all();
}

/** Waits for the next paint, and then until nothing on the page is loading. */
export async function settled(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((painted) => requestAnimationFrame(() => setTimeout(painted))));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}
