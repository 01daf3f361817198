import type { FastifyBaseLogger } from 'fastify';

export interface Jobs {
  add(intervalMs: number, name: string, job: () => Promise<void>): void;
  start(): void;
  /** Runs every job now and waits for it, for a clock that has jumped. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

interface Job {
  intervalMs: number;
  name: string;
  run: () => Promise<void>;
  running?: Promise<void>;
  timer?: NodeJS.Timeout;
}

export function createJobs(log: FastifyBaseLogger): Jobs {
  const jobs: Job[] = [];

  function runUnlessRunning(job: Job): Promise<void> {
    job.running ??= job
      .run()
      .catch((error: unknown) =>
        log.error({ err: error }, `The job "${job.name}" failed and will run again.`),
      )
      .finally(() => (job.running = undefined));
    return job.running;
  }

  return {
    add: (intervalMs, name, run) => jobs.push({ intervalMs, name, run }),
    start() {
      for (const job of jobs)
        job.timer = setInterval(() => void runUnlessRunning(job), job.intervalMs).unref();
    },
    async runAll() {
      for (const job of jobs) {
        await job.running;
        await job.run();
      }
    },
    async stop() {
      for (const job of jobs) clearInterval(job.timer);
      for (const job of jobs) await job.running;
    },
  };
}
