import { Duplex } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';
import type { WorkerAnswer } from './database.worker';

/** What `pg` takes for a TCP socket: it carries PostgreSQL's wire protocol to the worker thread. */
export class WorkerSocket extends Duplex {
  private inIdleTransaction = false;
  private readonly idleTimer: NodeJS.Timeout;

  constructor(
    private readonly port: MessagePort,
    idleTransactionMs: number,
  ) {
    super({ allowHalfOpen: false });
    // There is one connection, so a transaction that waits for a query outside itself would wait for ever.
    this.idleTimer = setTimeout(() => {
      if (!this.inIdleTransaction) return;
      this.destroy(new Error('A transaction stood idle and was rolled back. Inside one, use only `tx`.'));
    }, idleTransactionMs).unref();
    port.on('message', ({ bytes, inTransaction }: WorkerAnswer) => {
      this.inIdleTransaction = inTransaction;
      if (inTransaction) this.idleTimer.refresh();
      this.push(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    });
    port.on('close', () => this.destroy());
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}

  ref() {
    this.port.ref();
  }

  unref() {
    this.port.unref();
  }

  override _read() {}

  override _writev(chunks: { chunk: Buffer }[], done: () => void) {
    // Posting a slice of Node's shared buffer would copy all of that buffer.
    const message = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
    this.inIdleTransaction = false;
    this.port.postMessage(message, [message.buffer]);
    done();
  }

  override _final(done: () => void) {
    done();
    this.destroy();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void) {
    clearTimeout(this.idleTimer);
    this.port.close();
    done(error);
  }
}
