import { ROLES } from '@ambufleet/core/api/endpoint';
import { paymentsApi } from '@ambufleet/core/api/payments';
import { installTown } from '../backend/src/testing/maps';
import { createOperator } from '../backend/src/testing/operator';
import { faultsOf, menuLinks, settled } from './harness/steps';
import { DESKTOP, expect, PHONE, TABLET, test, useWorld } from './harness/test';

// Maps are drawn in software here, which can hold a busy machine up.
test.use({ actionTimeout: 60_000 });

const LONG_NAME = 'Venkatanarasimharajuvaripeta Subramaniam Krishnamurthy Iyer';

let town;
let visitors;
let pagesOutsideTheMenu;
const world = useWorld({ prepareDataDir: async (dataDir) => (town = await installTown(dataDir)) });

test.beforeAll(async () => {
  const operator = await createOperator(world(), town.name);
  const { hospital, coordinator } = await operator.addHospital(`${LONG_NAME} Memorial Hospital`);
  const crew = await operator.addCrew();
  await operator.addUser('driver', { name: LONG_NAME });
  const stop = (kind, { name, lat, lon }) => ({ kind, address: name, lat, lon });
  const stops = [
    stop('pickup', town.localities[0]),
    stop('pickup', town.localities[1]),
    stop('drop', town.hospitals[0]),
  ];
  const book = () => operator.book({ patientName: LONG_NAME, hospitalId: hospital.id, stops });

  const finished = await operator.drive(await book(), crew, 'dropped');
  await crew.driver.api(paymentsApi.create, {
    body: { bookingId: finished.id, amount: finished.fareFinal, method: 'billed' },
  });
  const active = await operator.drive(await book(), crew, 'dispatched');
  const pending = await book();

  const booker = [
    'bookings/new',
    `bookings/${pending.id}/edit`,
    `bookings/${active.id}`,
    `bookings/${finished.id}`,
  ];
  const desk = [...booker, 'payments/review', 'demand/history', `hospitals/${hospital.id}`];
  visitors = {
    admin: operator.admin,
    dispatcher: operator.dispatcher,
    driver: crew.driver,
    hospital: coordinator,
  };
  pagesOutsideTheMenu = {
    admin: [...desk, 'import'],
    dispatcher: desk,
    driver: [`trips/${active.id}`],
    hospital: booker,
  };
});

for (const role of ROLES) {
  // A dispatcher's screens are among the admin's, with fewer buttons.
  const viewports = role === 'dispatcher' ? [DESKTOP] : [PHONE, TABLET, DESKTOP];
  const widths = viewports.map(({ width }) => width).join(', ');
  test(`every screen of the ${role} loads, fits and passes axe at ${widths} px`, async ({ open }) => {
    test.slow();
    const page = await open(visitors[role]);
    const faults = [];
    async function inspect() {
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await settled(page);
        const failed = await page.getByRole('button', { name: 'Retry' }).count();
        const found = [...(await faultsOf(page)), ...(failed ? ['a read failed'] : [])];
        faults.push(
          ...found.map((fault) => `${new URL(page.url()).pathname} at ${viewport.width}: ${fault}`),
        );
      }
    }

    for (const link of await menuLinks(page)) {
      await link.click();
      await inspect();
    }
    for (const path of pagesOutsideTheMenu[role]) {
      await page.goto(path);
      await page.getByRole('main').waitFor();
      await inspect();
    }
    expect(faults).toEqual([]);
  });
}
