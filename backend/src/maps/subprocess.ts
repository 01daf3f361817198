import { type ChildProcess, fork } from 'node:child_process';
import { setPriority } from 'node:os';
import { workerFile } from '../paths';

interface Request<Input> {
  id: number;
  input: Input;
}
type Reply<Output> = { id: number; output: Output } | { id: number; error: string };

interface SubprocessOptions {
  args: string[];
  timeoutMs: number;
  env?: Record<string, string>;
  /** Yields the processor to quotes and the API. */
  background?: boolean;
  /** Gives the memory back after this long with nothing to do. */
  idleMs?: number;
}

const BACKGROUND_PRIORITY = 10;

class SubprocessExited extends Error {}

/** Calls into a `NAME.worker.ts` process, which starts when first needed and again after it dies or hangs. */
export class Subprocess<Input, Output> {
  private running: {
    child: ChildProcess;
    waiting: Map<number, (reply: Reply<Output> | null) => void>;
  } | null = null;
  private readonly unfinished = new Set<Promise<unknown>>();
  private idleTimer: NodeJS.Timeout | undefined;
  private nextId = 0;
  private closed = false;

  constructor(
    private readonly name: string,
    private readonly options: SubprocessOptions,
  ) {}

  /** Calls store nothing, so one that the process died under is made once more. */
  async call(input: Input): Promise<Output> {
    if (this.closed) throw new Error(`The ${this.name} process is closed.`);
    clearTimeout(this.idleTimer);
    const answer = this.send(input).catch((error: unknown) => {
      if (error instanceof SubprocessExited) return this.send(input);
      throw error;
    });
    this.unfinished.add(answer);
    try {
      return await answer;
    } finally {
      this.unfinished.delete(answer);
      const { idleMs } = this.options;
      if (idleMs && this.unfinished.size === 0)
        this.idleTimer = setTimeout(() => this.stop(), idleMs).unref();
    }
  }

  /** Lets the calls under way finish first. */
  async close(): Promise<void> {
    this.closed = true;
    await Promise.allSettled(this.unfinished);
    this.stop();
  }

  private stop(): void {
    clearTimeout(this.idleTimer);
    this.running?.child.kill('SIGKILL');
    this.running = null;
  }

  private send(input: Input): Promise<Output> {
    const { child, waiting } = (this.running ??= this.start());
    const id = this.nextId++;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new Error(`The ${this.name} process did not answer in time.`));
        child.kill('SIGKILL');
      }, this.options.timeoutMs);
      waiting.set(id, (reply) => {
        clearTimeout(timer);
        waiting.delete(id);
        if (!reply) reject(new SubprocessExited(`The ${this.name} process stopped.`));
        else if ('error' in reply) reject(new Error(reply.error));
        else resolve(reply.output);
      });
      child.send({ id, input } satisfies Request<Input>);
    });
  }

  private start(): NonNullable<typeof this.running> {
    const { args, env, background } = this.options;
    const child = fork(workerFile(this.name), args, {
      env: { ...process.env, ...env },
      execArgv: ['--max-semi-space-size=4'],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    if (background) lowerPriority(child);
    const waiting = new Map<number, (reply: Reply<Output> | null) => void>();
    const onGone = () => {
      if (this.running?.child === child) this.running = null;
      child.kill('SIGKILL');
      for (const settle of waiting.values()) settle(null);
    };
    child.on('message', (reply: Reply<Output>) => waiting.get(reply.id)?.(reply));
    child.on('exit', onGone).on('error', onGone);
    return { child, waiting };
  }
}

export function lowerPriority(child: ChildProcess): void {
  try {
    if (child.pid) setPriority(child.pid, BACKGROUND_PRIORITY);
  } catch {
    // The server itself already runs at a lower priority than that.
  }
}

/** The other side of `Subprocess`. */
export function answerCalls<Input, Output>(handle: (input: Input) => Output | Promise<Output>): void {
  const reply = (message: Reply<Output>) => process.connected && process.send?.(message);
  process.on('message', async ({ id, input }: Request<Input>) => {
    try {
      reply({ id, output: await handle(input) });
    } catch (error) {
      reply({ id, error: error instanceof Error ? error.message : String(error) });
    }
  });
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
}
