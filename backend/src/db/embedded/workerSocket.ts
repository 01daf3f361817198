import { Duplex } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';
import type { WorkerAnswer } from './database.worker';

/** What `pg` takes for a TCP socket: it carries PostgreSQL's wire protocol to the worker thread. */
export class WorkerSocket extends Duplex {
  state: 'idle' | 'running' | 'idle in transaction' = 'idle';
  /** When `state` was last set, by `performance.now()`. */
  since = performance.now();
  hasAnswered = false;

  constructor(private readonly port: MessagePort) {
    super({ allowHalfOpen: false });
    port.on('message', ({ bytes, inTransaction }: WorkerAnswer) => {
      this.hasAnswered = true;
      this.enter(inTransaction ? 'idle in transaction' : 'idle');
      this.push(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    });
  }

  private enter(state: WorkerSocket['state']) {
    this.state = state;
    this.since = performance.now();
  }

  connect() {
    if (!this.destroyed) process.nextTick(() => this.emit('connect'));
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
    this.enter('running');
    this.port.postMessage(message, [message.buffer]);
    done();
  }

  override _final(done: () => void) {
    done();
    this.destroy();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void) {
    this.enter('idle');
    this.port.close();
    done(error);
  }
}
