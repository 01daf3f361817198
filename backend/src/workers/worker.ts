import { fork } from 'node:child_process';
import { setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';
import { createBirpc, type BirpcReturn } from 'birpc';
import { workerFile } from '../paths';

export interface ProcessOptions {
  args?: string[];
  env?: Record<string, string>;
  execArgv?: string[];
  /** Yields the processor to quotes and the API. */
  background?: boolean;
  /** A call that takes longer fails, and the process is killed. */
  timeoutMs?: number;
}

export interface RunningWorker<Methods extends object> {
  rpc: BirpcReturn<Methods, object>;
  stop(): Promise<void>;
}

export class WorkerStopped extends Error {}

const BACKGROUND_PRIORITY = 10;
const NO_TIMEOUT = -1;

/** Runs `NAME.worker.ts` in a thread, which can share memory. It may call back the methods of `callbacks`. */
export function startThread<Methods extends object>(
  name: string,
  callbacks = {},
  mostHeapMb?: number,
): RunningWorker<Methods> {
  const thread = new Worker(workerFile(name), { resourceLimits: { maxOldGenerationSizeMb: mostHeapMb } });
  const rpc = createBirpc<Methods, object>(callbacks, {
    post: (message) => thread.postMessage(message),
    on: (receive) => thread.on('message', receive),
    timeout: NO_TIMEOUT,
    // A callback's error fails the call from here, since it would lose its class on the way there and back.
    onFunctionError: (error): void => rpc.$close(error),
  });
  thread.on('error', (error) => rpc.$close(error));
  thread.on('exit', () => rpc.$close(new WorkerStopped(`The ${name} thread stopped.`)));
  return { rpc, stop: async () => void (await thread.terminate()) };
}

/** The same in a process, whose crash, native or for lack of memory, leaves the server running. */
export function startProcess<Methods extends object>(
  name: string,
  { args, env, execArgv, background, timeoutMs = NO_TIMEOUT }: ProcessOptions,
  callbacks = {},
): RunningWorker<Methods> {
  const child = fork(workerFile(name), args, {
    env: { ...process.env, ...env },
    execArgv,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  try {
    if (background && child.pid) setPriority(child.pid, BACKGROUND_PRIORITY);
  } catch {
    // The server itself already runs at a lower priority than that.
  }
  const rpc = createBirpc<Methods, object>(callbacks, {
    post: (message) => child.send(message),
    on: (receive) => child.on('message', receive),
    timeout: timeoutMs,
    onTimeoutError() {
      child.kill('SIGKILL');
      throw new Error(`The ${name} process did not answer in time.`);
    },
  });
  async function stop(): Promise<void> {
    rpc.$close(new WorkerStopped(`The ${name} process stopped.`));
    if (child.connected) child.disconnect();
  }
  child.on('exit', stop).on('error', stop);
  return { rpc, stop };
}
