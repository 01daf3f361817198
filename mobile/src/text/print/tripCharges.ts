import type { Booking } from '@ambufleet/core/api/bookingRecord';
import { fareSoFar } from '@ambufleet/core/balance';
import { amountRow } from './document';
import { html, type Html } from './html';

type Charged = Pick<Booking, 'fareLines' | 'fareFinal' | 'billed'>;

const ON_INVOICE = 'Charged on the hospital’s invoice';

const billTotal = ({ fareFinal, billed }: Charged) => (fareFinal ?? 0) - billed;
const lineRows = ({ fareLines }: Charged) => fareLines.map(({ label, amount }) => amountRow(label, amount));

export function wholeFare(trip: Booking): Html {
  const [fare, isFinal] = [fareSoFar(trip), trip.fareFinal !== null];
  return html`<h2>Fare</h2>
    <table>
      ${lineRows(trip)} ${fare !== null && amountRow(isFinal ? 'Total' : 'Total so far', fare, 'total')}
    </table>
    ${!isFinal && html`<p>${fare === null ? 'The fare is still to be confirmed.' : 'Any waiting, tolls and parking still to come are added at the drop.'}</p>`}`;
}

/** Without the hospital's share, so that no part of a trip stands on two bills. */
export function billedFare(trip: Charged): Html {
  return html`<h2>Fare</h2>
    <table>
      ${lineRows(trip)} ${trip.billed > 0 && amountRow(ON_INVOICE, -trip.billed)}
      ${amountRow('Total', billTotal(trip), 'total')}
    </table>`;
}

/** A bill's own lines and total never change, so these go below them. */
export function changesSinceIssue(issued: Charged, now: Charged): Html {
  const changes = new Map<string, number>();
  const add = (label: string, amount: number) => changes.set(label, (changes.get(label) ?? 0) + amount);
  for (const { label, amount } of issued.fareLines) add(label, -amount);
  for (const { label, amount } of now.fareLines) add(label, amount);
  add(ON_INVOICE, issued.billed - now.billed);
  const rows = [...changes].flatMap(([label, amount]) => (amount === 0 ? [] : amountRow(label, amount)));
  return html`${
    rows.length > 0 &&
    html`<h2>Changes since issue</h2>
      <table>
        ${rows} ${amountRow('Total now', billTotal(now), 'total')}
      </table>`
  }`;
}
