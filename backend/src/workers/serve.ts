import { parentPort } from 'node:worker_threads';
import { createBirpc, type BirpcReturn } from 'birpc';

/**
 * The worker's side: answers calls to `methods`, and gives the callbacks of whoever started it. A thrown error
 * arrives without its class, so return a refusal as a value.
 */
export function serve<Callbacks extends object>(methods: object): BirpcReturn<Callbacks, object> {
  process.on('disconnect', () => {
    // After the other exit listeners. An ordinary exit would wait for native threads.
    process.on('exit', () => process.kill(process.pid, 'SIGKILL'));
    process.exit();
  });
  return createBirpc<Callbacks, object>(methods, {
    post: (message) =>
      parentPort ? parentPort.postMessage(message) : process.connected && process.send?.(message),
    on: (receive) => (parentPort ?? process).on('message', receive),
    timeout: -1,
  });
}
