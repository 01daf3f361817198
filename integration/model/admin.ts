import { invoicesApi } from '@ambufleet/core/api/invoices';
import { rateCardsApi } from '@ambufleet/core/api/rateCards';
import { tripsApi } from '@ambufleet/core/api/trips';
import { isOwing } from '@ambufleet/core/balance';
import { DAY, formatIst, istDay } from '@ambufleet/core/time';
import { bookingsThat } from './desk';

const TDS_RATE = 0.02;
const reason = 'Agreed on the phone';

export const adminCommands = {
  'writes off': {
    weight: 3,
    on: bookingsThat(isOwing),
    play: (scene, { id, balance }) =>
      scene.admin(
        tripsApi.writeOff,
        { id },
        { amount: scene.pick([null, Math.min(balance, 10_000)]), reason },
      ),
  },
  'changes a rate card': {
    async play(scene) {
      const { id } = scene.pick((await scene.operator.admin.api(rateCardsApi.list)).items);
      await scene.admin(rateCardsApi.update, { id }, { waitingPerMin: scene.pick([0, 250, 1000]) });
    },
  },
  invoices: {
    weight: 24,
    on: (scene) =>
      scene.balances.filter(({ drafts }) => drafts[0]?.period <= formatIst(scene.now, 'YYYY-MM')),
    play: (scene, { hospitalId, drafts }) =>
      scene.admin(invoicesApi.issue, {}, { hospitalId, period: drafts[0].period }),
  },
  'is paid for an invoice': {
    weight: 12,
    on: (scene) => scene.invoices.filter(({ due }) => due > 0),
    play: (scene, { id, due }) =>
      scene.admin(
        invoicesApi.pay,
        { id },
        {
          amount: scene.pick([due, Math.min(due, 30_000)]),
          method: 'bank',
          receivedOn: istDay(scene.pick([scene.now, scene.now - DAY])),
        },
      ),
  },
  'is paid for an invoice, less TDS': {
    weight: 4,
    on: (scene) => scene.invoices.filter(({ due }) => due > 100),
    play(scene, { id, due }) {
      const tds = Math.round(due * TDS_RATE);
      const body = scene.pick([
        { amount: due - tds, method: 'bank', tds },
        { amount: tds, method: 'tds' },
      ]);
      return scene.admin(invoicesApi.pay, { id }, body);
    },
  },
  'writes off some of an invoice': {
    weight: 4,
    on: (scene) => scene.invoices.filter(({ due }) => due > 0),
    play: (scene, { id, due }) =>
      scene.admin(
        invoicesApi.pay,
        { id },
        { amount: scene.pick([due, Math.min(due, 12_345)]), method: 'write_off' },
      ),
  },
  'refunds an overpaid invoice': {
    weight: 24,
    on: (scene) => scene.invoices.filter(({ due }) => due < 0),
    play: (scene, { id, due }) => scene.admin(invoicesApi.refund, { id }, { amount: -due, method: 'bank' }),
  },
  "reverses an invoice's payment": {
    weight: 7,
    on: (scene) => scene.invoices.filter(({ paid }) => paid > 0),
    async play(scene, { id }) {
      const { payments } = await scene.operator.admin.api(invoicesApi.read, { params: { id } });
      const last = payments.findLast(
        ({ kind, reversed }) => ['payment', 'refund'].includes(kind) && !reversed,
      );
      if (last) await scene.admin(invoicesApi.reversePayment, { id, paymentId: last.id }, { reason });
    },
  },
};
