import { createRequire } from 'node:module';
import { bookingsApi } from '@ambufleet/core/api/bookings';
import { tripsApi } from '@ambufleet/core/api/trips';
import { MINUTE } from '@ambufleet/core/time';
import type { Page } from '@playwright/test';
import { createOperator, JAIPUR_STOPS } from '../backend/src/testing/operator';
import { passTime } from './harness/driver';
import { faultsOf, fill, press, settled, shown } from './harness/steps';
import { expect, test, useWorld } from './harness/test';

// Node takes the app's files for CommonJS.
const { hi } = createRequire(import.meta.url)('../mobile/src/text/languages/hi.ts');

const world = useWorld();
const SMALL_PHONE = { width: 360, height: 640 };

/** Names that stay in Latin letters, and those that the tests' operator has. */
const LATIN_NAMES = /Ambufleet|English|Test (Ambulance|driver)|\b(BLS|GPS|SMS|SOS|UPI|QR|ID|RJ|ZZ)\b/g;

/** All that shows is Hindi, and whole. Each screen's picture is left in test-results. */
async function expectWholeHindi(phone: Page, name: string): Promise<void> {
  await settled(phone);
  await phone.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const { words, cut } = await phone.evaluate(() => {
    const showing = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [aria-label]')].filter(
      (element) => element.checkVisibility({ visibilityProperty: true }),
    );
    const texts = showing.filter(({ dir }) => dir === 'auto');
    const isCut = (text: HTMLElement) =>
      text.scrollWidth > text.clientWidth + 1 ||
      (getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 1);
    return {
      words: showing.map((element) => element.ariaLabel ?? element.innerText).join('\n'),
      cut: texts.filter(isCut).map(({ innerText }) => innerText),
    };
  });
  const english = words.replace(LATIN_NAMES, '').match(/.*([a-z]{2}|\{\{).*/gi) ?? [];
  expect.soft([...english, ...cut, ...(await faultsOf(phone))], name).toEqual([]);
}

test('on a small phone set to Hindi, a driver signs in and does a whole trip', async ({ open }) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const [pickup, drop] = JAIPUR_STOPS;
  const phone = await open(null, '', {
    viewport: SMALL_PHONE,
    locale: 'hi-IN',
    permissions: ['geolocation'],
    geolocation: { latitude: pickup.lat, longitude: pickup.lon },
  });

  await press(phone, hi.signIn.sendCode);
  await expect(shown(phone, hi.signIn.phoneRule)).toBeVisible();
  await fill(phone, { [hi.signIn.phone]: '9000000000' });
  await press(phone, hi.signIn.sendCode);
  await expect(shown(phone, hi.refusal.unknown_number)).toBeVisible();
  await expectWholeHindi(phone, '01-sign-in');
  await fill(phone, { [hi.signIn.phone]: crew.driver.user.phone });
  await press(phone, hi.signIn.sendCode);
  await shown(phone, hi.signIn.enterCode).waitFor();
  await expectWholeHindi(phone, '02-sign-in-code');
  await fill(phone, { [hi.signIn.code]: /\d{6}/.exec(world().outbox.at(-1).text)[0] });
  await press(phone, hi.signIn.title);
  await shown(phone, hi.home.noTrip).waitFor();
  await expectWholeHindi(phone, '03-home');
  await press(phone, hi.sharing.agree);
  await shown(phone, hi.check.title).click();
  await expectWholeHindi(phone, '03-phone-check');
  await press(phone, hi.common.close);
  await press(phone, hi.sos.button);
  await expectWholeHindi(phone, '03-sos');
  await press(phone, hi.common.notNow);

  const booking = await operator.book({
    patientName: 'सुशीला देवी',
    patientAge: 71,
    priority: 'emergency',
    needs: ['oxygen'],
    patientSex: 'female',
    manualKm: 25,
    stops: [
      { ...pickup, address: 'चित्रकूट मार्ग' },
      { ...pickup, address: 'वैशाली नगर', boards: true },
      { ...drop, address: 'सवाई मानसिंह अस्पताल' },
    ],
  });
  await operator.drive(booking, crew, 'dispatched');
  await press(phone, hi.step.decline);
  await expectWholeHindi(phone, '04-decline');
  await press(phone, hi.common.close);
  await expectWholeHindi(phone, '05-new-trip');
  await press(phone, hi.step.accept);
  await press(phone, hi.step.arrive);
  await expectWholeHindi(phone, '06-pickup');
  await passTime(world(), phone, 3 * MINUTE);
  await press(phone, hi.step.depart);
  await press(phone, hi.step.arrive);

  await press(phone, hi.step.code);
  await fill(phone, { [hi.code.label]: booking.code === '0000' ? '1111' : '0000' });
  await press(phone, hi.code.confirm);
  await expect(shown(phone, 'कोड गलत है। बचे मौके: 4')).toBeVisible();
  await expectWholeHindi(phone, '07-wrong-code');
  await fill(phone, { [hi.code.label]: booking.code });
  await press(phone, hi.code.confirm);
  await press(phone, hi.cost.add);
  await expectWholeHindi(phone, '08-cost');
  await press(phone, hi.common.close);
  await press(phone, hi.step.drop);
  await expectWholeHindi(phone, '08-dropped');
  await press(phone, hi.ask.yesDropped);

  await expect(shown(phone, 'ऊपर के 15 किमी × ₹20')).toBeVisible();
  await expectWholeHindi(phone, '09-fare');
  await press(phone, hi.step.pay);
  await press(phone, hi.payment.save);
  await expect(shown(phone, hi.payment.methodRule)).toBeVisible();
  await expectWholeHindi(phone, '10-payment');
  await phone.getByRole('radio', { name: hi.method.cash }).click();
  await press(phone, hi.payment.save);
  await press(phone, hi.signature.take);
  await expectWholeHindi(phone, '11-signature');
  await press(phone, hi.common.close);
  await shown(phone, hi.receipt.print).waitFor();
  await expectWholeHindi(phone, '12-receipt');
  await press(phone, hi.step.complete);
  await shown(phone, hi.home.completed).scrollIntoViewIfNeeded();
  await expectWholeHindi(phone, '13-completed');
  const stored = await operator.dispatcher.api(bookingsApi.read, { params: { id: booking.id } });
  expect(stored).toMatchObject({ status: 'completed', balance: 0 });
});

test('a stored refusal follows the language chosen in Profile, and the desk stays English', async ({
  open,
}) => {
  const operator = await createOperator(world());
  const crew = await operator.addCrew();
  const booking = await operator.drive(await operator.book(), crew, 'dispatched');
  const phone = await open(crew.driver, '', { viewport: SMALL_PHONE });
  await phone.getByRole('button', { name: 'Decline' }).waitFor();
  await phone.context().setOffline(true);
  await press(phone, 'Decline');
  await press(phone, 'Too far away');
  await operator.dispatcher.api(tripsApi.transition, { params: { id: booking.id }, body: { to: 'pending' } });
  await phone.context().setOffline(false);
  await expect(shown(phone, 'This trip is not assigned to you any more.')).toBeVisible();

  await phone.getByRole('link', { name: 'Profile' }).click();
  await phone.getByRole('radio', { name: hi.language.name }).click();
  await expect(shown(phone, hi.profile.signOut)).toBeVisible();
  await phone.screenshot({ path: test.info().outputPath('14-profile.png') });
  await phone.getByRole('link', { name: hi.home.tab }).click();
  await phone.reload();
  await expect(shown(phone, hi.refusal.not_found_not_yours)).toBeVisible();
  await expect(phone.locator('html')).toHaveAttribute('lang', 'hi');
  await expectWholeHindi(phone, '15-refused');

  const desk = await open(operator.dispatcher, `bookings/${booking.id}`, { locale: 'hi-IN' });
  await expect(shown(desk, 'Pending')).toBeVisible();
  await expect(desk.getByText(/\p{Script=Devanagari}/u)).toHaveCount(0);
});
