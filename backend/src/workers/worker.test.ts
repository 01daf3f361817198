import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { workerFile } from '../paths';
import { makeTempDir, removeDir } from '../testing/database';
import { openService } from './service';
import { startThread } from './worker';

vi.mock('../paths', async (original) => ({ ...(await original()), workerFile: vi.fn() }));

const WORKER = `
  import { serve } from './serve';
  const caller = serve({
    pid: () => process.pid,
    fail() { throw new Error('No such road.'); },
    hang: () => new Promise(() => {}),
    dieIf: (pid) => (pid === process.pid ? process.kill(pid, 'SIGKILL') : process.pid),
    ask: () => caller.answer(),
  });`;

let folder: string;
beforeAll(async () => {
  folder = await makeTempDir();
  const stdin = { contents: WORKER, resolveDir: fileURLToPath(new URL('.', import.meta.url)) };
  await build({ stdin, bundle: true, platform: 'node', outfile: `${folder}/worker.cjs` });
  vi.mocked(workerFile).mockReturnValue(`${folder}/worker.cjs`);
});
afterAll(() => removeDir(folder));

const isGone = (pid: number) => vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), 20_000);

test('a service outlives an error, repeats a call that it died under, and ends when closed', async () => {
  const service = openService('test', { timeoutMs: 60_000 });
  const first = await service.call('pid');
  await expect(service.call('fail')).rejects.toThrow('No such road.');
  expect(await service.call('pid')).toBe(first);
  const second = await service.call('dieIf', first);
  expect(second).not.toBe(first);

  const underWay = service.call('pid');
  await service.close();
  expect(await underWay).toBe(second);
  await expect(service.call('pid')).rejects.toThrow('closed');
  await isGone(second);
});

test('a service stops when idle unless kept, and a call that hangs fails', async () => {
  const idle = openService('test', { timeoutMs: 60_000, idleMs: 1 });
  await isGone(await idle.call('pid'));
  await isGone(await idle.call('pid'));
  idle.keepFor(60_000);
  idle.keepFor(1);
  const kept = await idle.call('pid');
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect(await idle.call('pid')).toBe(kept);
  await idle.close();
  await expect(openService('test', { timeoutMs: 50 }).call('hang')).rejects.toThrow('did not answer in time');
});

test('a callback’s own error fails the call to a thread', async () => {
  const refusal = new (class Refusal extends Error {})();
  const { rpc, stop } = startThread('test', { answer: () => Promise.reject(refusal) });
  await expect(rpc.ask().finally(stop)).rejects.toBe(refusal);
});
