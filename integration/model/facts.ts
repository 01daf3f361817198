/** What truly happened, noted as it is played and never read from the server. Each is by booking id. */
export class Facts {
  /** All the money that anyone said they had taken, less refunds. Billing a hospital takes none. */
  #tendered = new Map();
  /** From the first Arrived that anyone recorded at a stop to the last Left. */
  #waits = new Map();
  codeGiven = new Set();
  adjusted = new Set();
  /** The booking of each toll or parking that was added and not taken off, by its own id. */
  costs = new Map();

  tender(bookingId, { amount, method }) {
    if (method !== 'billed') this.#tendered.set(bookingId, this.tendered(bookingId) + amount);
  }

  tendered(bookingId) {
    return this.#tendered.get(bookingId) ?? 0;
  }

  mark(booking, kind, seq, now) {
    // A correction may renumber the stops.
    const key = `${booking.id} ${booking.stops[seq - 1]?.address}`;
    const wait = this.#waits.get(key);
    if (kind === 'arrive' && !wait) this.#waits.set(key, { from: now, to: now });
    if (kind === 'depart' && wait) wait.to = now;
  }

  giveCode(booking, now) {
    this.codeGiven.add(booking.id);
    this.mark(booking, 'depart', booking.stops.find(({ boards }) => boards).seq, now);
  }

  longestWait(bookingId, { address }) {
    const wait = this.#waits.get(`${bookingId} ${address}`);
    return wait ? wait.to - wait.from : 0;
  }
}
