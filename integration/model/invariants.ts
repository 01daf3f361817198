import { dashboardApi } from '@ambufleet/core/api/dashboard';
import { reportsApi } from '@ambufleet/core/api/reports';
import { advanceOn, isOwing, leftToCollect, refundOwed } from '@ambufleet/core/balance';
import { isActive, OPEN_STATUSES } from '@ambufleet/core/bookingStatus';
import { nextStep } from '@ambufleet/core/nextStep';
import { DAY, istDay, MINUTE, toIso } from '@ambufleet/core/time';
import { countWaitingMinutes, hasLeftWithoutCode, measureWait } from '@ambufleet/core/waiting';
import { expect } from 'vitest';
import { carriedOn } from '../../mobile/src/data/offline/localTrip';
import { selectSetbacks, selectUnsent } from '../../mobile/src/data/offline/slices';
import { registerAgrees, sum } from './register';
import { START } from './scene';

const isApplied = ({ state }) => state === 'applied';
const isInReview = ({ state }) => state === 'review';
const isBilled = ({ method }) => method === 'billed';
const isMoney = (payment) => !isBilled(payment);

/** Fare = collected + billed + written off + owed − owed back, by the payments themselves. */
function fareIsAccountedFor(scene, booking) {
  const { number, fareFinal, writtenOff, balance, status } = booking;
  const payments = scene.payments.filter(({ bookingId }) => bookingId === booking.id);
  const collected = sum(payments.filter(isApplied).filter(isMoney));
  const billed = sum(payments.filter(isApplied).filter(isBilled));
  // A likely duplicate is not more money from the payer.
  const inReview = sum(payments.filter(isInReview).filter(({ duplicateOf }) => !duplicateOf));
  expect(booking, number).toMatchObject({ paid: collected + billed, billed, inReview });
  expect(collected, `more refunded than taken on ${number}`).toBeGreaterThanOrEqual(0);
  if (fareFinal === null) {
    expect([billed, writtenOff, balance], `${number} with no final fare`).toEqual([0, 0, null]);
    if (status === 'cancelled') expect(collected, `an advance forgotten on ${number}`).toBe(0);
    return;
  }
  expect(collected + billed + writtenOff + balance, `the parts of ${number}`).toBe(fareFinal);
  expect(-balance, `what is owed back on ${number}`).toBeLessThanOrEqual(collected);
  expect(sum(booking.fareLines), `the lines of ${number}`).toBe(fareFinal);
  if (status === 'cancelled') expect(balance, `a debt on cancelled ${number}`).toBeLessThanOrEqual(0);
  else if (balance <= 0) expect(status, number).toBe('completed');
  if (!scene.facts.adjusted.has(booking.id))
    expect(
      booking.fareLines.map(({ kind }) => kind),
      number,
    ).not.toContain('adjustment');
}

/** Whatever anyone took is on the server once, or still on their phone. */
function noMoneyIsLost(scene, { id, number }) {
  const onPhones = (select) =>
    scene.crews
      .flatMap(({ phone }) => select(phone.state))
      .flatMap(({ bookingId, step }) =>
        bookingId === id && step.kind === 'pay' && isMoney(step) ? [step] : [],
      );
  const refused = (state) =>
    selectSetbacks(state).flatMap(({ outcome, action }) => (outcome === 'refused' ? [action] : []));
  const stored = sum(scene.payments.filter((row) => row.bookingId === id && isMoney(row) && !row.reversesId));
  const missing = scene.facts.tendered(id) - stored;
  expect(onPhones(refused), `money refused for ${number}`).toEqual([]);
  expect(missing, `money stored twice for ${number}`).toBeGreaterThanOrEqual(0);
  expect(missing, `money lost for ${number}`).toBeLessThanOrEqual(sum(onPhones(selectUnsent)));
}

/** A toll that was added is charged once, or its driver still has it or has been told. One taken off is not charged. */
function costsAreCharged(scene, { id, number, costs, fareLines, status }) {
  const onPhones = scene.crews
    .flatMap(({ phone: { state } }) => [
      ...selectUnsent(state),
      ...selectSetbacks(state).map(({ action }) => action),
    ])
    .map(({ step }) => step.cost?.id ?? step.costId);
  const settled = (ids) => ids.filter((costId) => !onPhones.includes(costId)).sort();
  const added = [...scene.facts.costs].flatMap(([costId, bookingId]) => (bookingId === id ? [costId] : []));
  expect(settled(costs.map((cost) => cost.id)), `the costs of ${number}`).toEqual(settled(added));
  if (fareLines.length === 0 || status === 'cancelled') return;
  const lines = fareLines.filter(({ kind }) => kind === 'toll' || kind === 'parking');
  expect(sum(lines), `the cost lines of ${number}`).toBe(sum(costs));
}

function pickupIsHonest({ facts }, booking) {
  const { id, number, stops, scheduledAt } = booking;
  if (booking.pickedUpAt) expect(facts.codeGiven, `the code of ${number}`).toContain(id);
  if (booking.droppedAt) expect(booking.waitingMinutes, number).toBe(countWaitingMinutes(stops, scheduledAt));
  for (const stop of stops.filter(({ meter }) => !meter?.confirmed)) {
    const most = Math.min(60, facts.longestWait(id, stop) / MINUTE);
    expect(
      measureWait(stop, scheduledAt).billed,
      `the wait at ${number}, stop ${stop.seq}`,
    ).toBeLessThanOrEqual(most);
  }
}

function asDriverSees(trip) {
  const { number, status, fareFinal, balance, codeAttempts, stops } = trip;
  const { kind, stop } = nextStep(trip);
  const places = stops.map(({ address, arrivedAt, leftAt }) => [address, arrivedAt, leftAt]);
  return {
    number,
    status,
    fareFinal,
    balance,
    costs: sum(trip.costs),
    toCollect: leftToCollect(trip),
    codeAttempts,
    places,
    next: [kind, stop?.seq],
  };
}

/** A phone with signal has sent all that it can, and shows what the server holds. `presses` tries its step. */
function phoneAgrees(scene, crew) {
  const theirs = scene.bookings.filter(({ driverId }) => driverId === crew.driver.user.id);
  const unsent = selectUnsent(crew.phone.state).map(({ bookingId }) => bookingId);
  const lackingCode = theirs.filter(hasLeftWithoutCode).map(({ id }) => id);
  expect(lackingCode, `what ${crew.name} has not sent`).toEqual(expect.arrayContaining(unsent));

  const shown = scene.shownTo(crew);
  const needsDriver = (trip) => isActive(trip.status) || trip.status === 'dropped' || isOwing(trip);
  const expected = theirs.filter((trip) => needsDriver(trip) || shown.some(({ id }) => id === trip.id));
  const seen = (trips) =>
    trips
      .filter(({ id }) => !unsent.includes(id))
      .map(asDriverSees)
      .toSorted((one, other) => one.number.localeCompare(other.number));
  expect(seen(shown), `the phone of ${crew.name}`).toEqual(seen(expected.map(carriedOn)));
}

async function reportsAddUp(scene) {
  const { bookings, payments, invoices, balances } = scene;
  const { api } = scene.operator.admin;
  const query = { from: toIso(START - 2 * DAY), to: toIso(START + 2 * DAY) };
  const report = async (name) => (await api(reportsApi[name], { query })).items;
  const [dashboard, revenue, owed, collections, outstanding, referrals, drivers, refunds, advances] =
    await Promise.all([
      api(dashboardApi.read),
      ...['revenue', 'owed', 'collections', 'outstanding', 'referrals', 'drivers', 'refunds', 'advances'].map(
        report,
      ),
    ]);
  const completed = bookings.filter(({ status }) => status === 'completed');
  const ended = bookings.filter(({ status }) => !OPEN_STATUSES.includes(status));
  const applied = payments.filter(isApplied);
  const owing = bookings.filter(isOwing);

  for (const row of revenue) {
    const isOfRow = ({ hospitalId }) => (hospitalId ?? 'direct') === row.key;
    expect(row, 'revenue').toMatchObject({
      trips: completed.filter(isOfRow).length,
      revenue: sum(ended.filter(isOfRow), 'fareFinal'),
    });
    expect(
      row.collected + row.billed + row.writtenOff + row.owed - row.refundsOwed,
      'the parts of revenue',
    ).toBe(row.revenue);
  }
  for (const rows of [revenue, referrals])
    expect(sum(rows, 'revenue'), 'revenue').toBe(sum(ended, 'fareFinal'));
  const owedBack = bookings.reduce((total, booking) => total + refundOwed(booking), 0);
  expect([sum(refunds, 'refundOwed'), sum(revenue, 'refundsOwed')], 'refunds owed').toEqual([
    owedBack,
    owedBack,
  ]);
  const partPaid = bookings.filter((booking) => booking.status === 'dropped' && !advanceOn(booking));
  expect(
    sum(revenue, 'collected') + sum(advances, 'advance') + sum(partPaid, 'paid') - sum(partPaid, 'billed'),
    "where callers' money stands",
  ).toBe(sum(applied.filter(isMoney)));
  expect(sum(drivers, 'trips'), 'scorecards').toBe(completed.length);
  expect(sum(owed, 'owed'), 'owed by callers').toBe(sum(owing, 'balance'));
  const fromHospitals = sum(invoices, 'paid') - sum(invoices, 'tds') - sum(invoices, 'writtenOff');
  expect(sum(collections, 'total'), 'collections').toBe(sum(applied.filter(isMoney)) + fromHospitals);
  expect(sum(outstanding, 'received'), 'received').toBe(fromHospitals);
  for (const figure of ['tds', 'writtenOff'])
    expect(sum(outstanding, figure), figure).toBe(sum(invoices, figure));
  expect(
    invoices.filter(({ due, writtenOff }) => due < 0 && writtenOff > 0),
    'credit made of a write-off',
  ).toEqual([]);
  await registerAgrees(scene, query, { revenue, owed, outstanding });
  expect(sum(collections, 'inReview'), 'in review').toBe(sum(payments.filter(isInReview)));

  for (const {
    hospital: { id },
  } of scene.hospitals) {
    const {
      outstanding: due = 0,
      inCredit = 0,
      notInvoiced = 0,
    } = balances.find((row) => row.hospitalId === id) ?? {};
    const billed = sum(
      bookings.filter(({ hospitalId }) => hospitalId === id),
      'billed',
    );
    const received = sum(
      invoices.filter(({ hospitalId }) => hospitalId === id),
      'paid',
    );
    expect(notInvoiced + due - inCredit + received, "a hospital's account").toBe(billed);
    expect(outstanding.find(({ key }) => key === id)?.outstanding ?? 0, 'outstanding').toBe(due);
  }

  const today = ended.filter(
    ({ completedAt, cancelledAt }) => istDay(completedAt ?? cancelledAt) === istDay(scene.now),
  );
  expect(dashboard, 'the dashboard').toMatchObject({
    openTickets: bookings.filter(({ status }) => OPEN_STATUSES.includes(status)).length,
    revenueToday: sum(today, 'fareFinal'),
    owedByCallers: sum(owing, 'balance'),
    refundsOwed: owedBack,
    paymentsInReview: payments.filter(isInReview).length,
    vehicles: { on_trip: bookings.filter(({ status }) => isActive(status)).length },
  });
}

/** All that the reports are made from. While it stands still, they are not read again. */
function books({ bookings, payments, invoices, now }) {
  const sums = bookings.map(({ status, fareFinal, balance }) => [status, fareFinal, balance]);
  return JSON.stringify([sums, payments, invoices, istDay(now)]);
}

export async function checkInvariants(scene) {
  await scene.catchUp();
  for (const booking of scene.bookings)
    for (const holds of [fareIsAccountedFor, noMoneyIsLost, costsAreCharged, pickupIsHonest])
      holds(scene, booking);
  for (const crew of scene.crews) if (!crew.phone.offline) phoneAgrees(scene, crew);
  if (books(scene) !== scene.reportedBooks) await reportsAddUp(scene);
  scene.reportedBooks = books(scene);
}
