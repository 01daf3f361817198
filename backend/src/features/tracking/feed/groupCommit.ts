import { Refusal } from '../../../http/refusals';

/** The embedded database does one thing at a time, so one write should not keep a dispatcher waiting. */
const MOST_GROUP_FIXES = 5000;
const MOST_GROUP_REQUESTS = 256;
/** A group with this many requests or fixes is worth a write without waiting for more. */
const FULL_REQUESTS = 96;
const FULL_FIXES = 500;
const MOST_WAITING_FIXES = 200_000;

interface Waiting<Delivery, Outcome> {
  delivery: Delivery;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

/**
 * Requests that arrive together share one write, and each is answered once it is on disk.
 *
 * Written back to back, a steady trickle of single fixes would keep the database busy all the time. So after a
 * write it rests until as many requests wait as were in flight: that is at once when senders wait for their
 * answers, and grows to `longestRest` when they do not.
 */
export class GroupCommit<Delivery extends { reports: unknown[] }, Outcome> {
  private readonly waiting: Waiting<Delivery, Outcome>[] = [];
  private waitingFixes = 0;
  private writing = false;
  private inFlightBefore = 0;
  private rest: NodeJS.Timeout | undefined;

  constructor(
    private readonly write: (deliveries: Delivery[]) => Promise<Outcome[]>,
    private readonly longestRest: (writeMs: number) => number,
  ) {}

  take(delivery: Delivery): Promise<Outcome> {
    if (this.waitingFixes > MOST_WAITING_FIXES)
      throw new Refusal(429, 'too_fast', 'Fixes are arriving faster than they can be stored.', {
        seconds: 1,
      });
    return new Promise((resolve, reject) => {
      this.waiting.push({ delivery, resolve, reject });
      this.waitingFixes += delivery.reports.length;
      this.writeIfDue();
    });
  }

  private writeIfDue(): void {
    if (this.writing || this.waiting.length === 0) return;
    const isFull =
      this.waiting.length >= Math.min(this.inFlightBefore, FULL_REQUESTS) || this.waitingFixes >= FULL_FIXES;
    if (isFull || !this.rest) void this.writeGroup();
  }

  private async writeGroup(): Promise<void> {
    this.writing = true;
    clearTimeout(this.rest);
    const group = this.nextGroup();
    const start = performance.now();
    try {
      const outcomes = await this.write(group.map(({ delivery }) => delivery));
      // Answering takes a while, so the next write sets off first.
      setImmediate(() => group.forEach(({ resolve }, index) => resolve(outcomes[index]!)));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    this.writing = false;
    this.inFlightBefore = group.length + this.waiting.length;
    this.rest = setTimeout(
      () => {
        this.rest = undefined;
        this.writeIfDue();
      },
      this.longestRest(performance.now() - start),
    );
    this.writeIfDue();
  }

  private nextGroup(): Waiting<Delivery, Outcome>[] {
    let fixes = 0;
    let count = 0;
    while (count < Math.min(this.waiting.length, MOST_GROUP_REQUESTS) && fixes < MOST_GROUP_FIXES)
      fixes += this.waiting[count++]!.delivery.reports.length;
    this.waitingFixes -= fixes;
    return this.waiting.splice(0, count);
  }
}
