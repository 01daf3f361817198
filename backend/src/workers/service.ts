import type { BirpcReturnBuiltin } from 'birpc';
import { startProcess, WorkerStopped, type ProcessOptions, type RunningWorker } from './worker';

export interface Service<Methods extends object> {
  /** Calls store nothing, so one that the process died under is made once more. */
  call: BirpcReturnBuiltin<Methods>['$call'];
  /** Raises the time for which it stays unused. */
  keepFor(ms: number): void;
  /** Lets the calls under way finish first. */
  close(): Promise<void>;
}

/** Left to itself, Linux's allocator keeps large freed blocks, and a process stays at the size of its busiest hour. */
const RETURN_FREED_MEMORY = {
  MALLOC_MMAP_THRESHOLD_: String(1024 ** 2),
  MALLOC_TRIM_THRESHOLD_: String(8 * 1024 ** 2),
};

/** A process that starts when first needed, again after it dies or hangs, and stops after `idleMs` unused. */
export function openService<Methods extends object>(
  name: string,
  { idleMs, ...options }: ProcessOptions & { timeoutMs: number; idleMs?: number },
): Service<Methods> {
  const unfinished = new Set<Promise<unknown>>();
  let worker: RunningWorker<Methods> | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  const send: Service<Methods>['call'] = (...request) => {
    if (!worker || worker.rpc.$closed)
      worker = startProcess(name, {
        ...options,
        env: { ...RETURN_FREED_MEMORY, ...options.env },
        execArgv: ['--max-semi-space-size=4', ...(options.execArgv ?? [])],
      });
    return worker.rpc.$call(...request);
  };

  return {
    call(...request) {
      if (isClosed) return Promise.reject(new Error(`The ${name} process is closed.`));
      clearTimeout(idleTimer);
      const answer = send(...request).catch((error: unknown) => {
        if (error instanceof WorkerStopped) return send(...request);
        throw error;
      });
      unfinished.add(answer);
      return answer.finally(() => {
        unfinished.delete(answer);
        if (idleMs && unfinished.size === 0) idleTimer = setTimeout(() => worker?.stop(), idleMs).unref();
      });
    },
    keepFor(ms) {
      idleMs &&= Math.max(idleMs, ms);
    },
    async close() {
      isClosed = true;
      await Promise.allSettled(unfinished);
      await worker?.stop();
    },
  };
}
