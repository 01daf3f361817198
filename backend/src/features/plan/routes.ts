import { MOST_RUNS_SUGGESTED, planApi } from '@ambufleet/core/api/plan';
import { istDay, SECOND } from '@ambufleet/core/time';
import type { Feature } from '../../http/host';
import { Refusal } from '../../http/refusals';
import { onBooking, readBookingRecord, wrongStatus, type Caller } from '../bookings/lockedBooking';
import { bookingRenderer } from '../bookings/view';
import { dispatchDue } from './autoDispatch';
import { readDay, runOf } from './day';
import { dispatchAsPlanned, readDue } from './due';
import { advisedKeepFree, usualKeepFree, type ExpectPickups } from './keepFree';
import { optionsFor, upsetsBy } from './options';
import { readOwnRuns } from './ownRuns';
import { pencil } from './pencil';
import { propose } from './proposal';
import { keepLate, repair } from './repair';
import { walk } from './rules';
import { openSolver } from './solver/service';
import { suggest } from './suggest';
import { presentDay } from './view';

/** Three ids and their names. */
const BYTES_A_CHANGE = 200;

export const planRoutes =
  (expectPickups: ExpectPickups): Feature =>
  (host) => {
    const { context } = host;
    const solver = openSolver();
    host.app.addHook('onClose', () => solver.close());
    host.every(10 * SECOND, 'dispatch planned runs', () => dispatchDue(context));
    const dayOf = ({ actor, now }: Caller, date = istDay(now)) => readDay(context, actor.orgId, date);

    host.route(planApi.read, async (call) => presentDay(await dayOf(call, call.query.date)));
    host.route(planApi.due, ({ actor }) => readDue(context, actor.orgId));
    host.route(planApi.own, (call) => readOwnRuns(context, call));
    host.route(planApi.keepFree, async (call) => {
      const day = await dayOf(call, call.query.date);
      const keepFree = await usualKeepFree(context, day, expectPickups);
      return { keepFree, advised: advisedKeepFree(day, keepFree) };
    });

    host.route(planApi.options, async (call) => {
      const booking = await readBookingRecord(context.db, call.actor, call.params.id);
      if (booking.status !== 'pending') throw wrongStatus(booking, 'planned');
      const day = await dayOf(call, istDay(booking.scheduledAt));
      return { items: await optionsFor(day, runOf(day, booking)) };
    });

    host.route(planApi.upsets, async (call) => {
      const booking = await readBookingRecord(context.db, call.actor, call.params.id);
      if (booking.droppedAt || booking.cancelledAt) return { items: [] };
      const day = await dayOf(call);
      return { items: await upsetsBy(day, runOf(day, booking)) };
    });

    host.write(
      planApi.pencil,
      (call, commit) =>
        commit((tx) =>
          pencil(tx, call, [{ ...call.body, bookingId: call.params.id }]).then(() => call.params.id),
        ),
      bookingRenderer(context),
    );

    host.write(
      planApi.dispatch,
      onBooking(context, (booking, { body }) => dispatchAsPlanned(booking, body)),
      bookingRenderer(context),
    );

    host.write(
      planApi.change,
      (call, commit) => commit((tx) => pencil(tx, call, call.body.changes).then(() => call.actor.orgId)),
      async () => ({ ok: true as const }),
      { bodyLimit: MOST_RUNS_SUGGESTED * BYTES_A_CHANGE },
    );

    host.route(planApi.suggest, async (call) => {
      const { date, upgrade } = call.body;
      const day = await dayOf(call, date);
      if (day.tray.length > MOST_RUNS_SUGGESTED)
        throw new Refusal(
          413,
          'too_large',
          `A plan can be suggested for at most ${MOST_RUNS_SUGGESTED} runs, and this day has ${day.tray.length} to plan.`,
        );
      const keepFree = call.body.keepFree ?? (await usualKeepFree(context, day, expectPickups));
      const lanes = await solver.use(day, (solve) => suggest(day, { keepFree, upgrade }, solve));
      return propose(day, lanes, day.tray, keepFree);
    });

    host.route(planApi.repair, async (call) => {
      const day = await dayOf(call, call.body.date);
      const steps = await day.roads.reckon((drive) => day.lanes.flatMap((lane) => walk(lane, drive)));
      const mended = await solver.use(day, (solve) => repair(day, steps, solve));
      const lanes = await day.roads.reckon((drive) => keepLate(day.lanes, mended, drive));
      return propose(
        day,
        lanes,
        steps.map(({ run }) => run),
        {},
      );
    });
  };
