import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { startEngine } from './engine';

export type WorkerRequest = { connect: MessagePort } | 'close';
export interface WorkerAnswer {
  bytes: Uint8Array;
  inTransaction: boolean;
}

const engine = await startEngine(workerData as string, (reason) => {
  parentPort?.postMessage(reason);
  process.exit(1);
});

async function exchange(request: Uint8Array): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  await engine.execProtocolRawStream(request, {
    syncToFs: false,
    onRawData: (bytes) => parts.push(bytes.slice()),
  });
  return parts.length === 1 ? parts[0]! : Buffer.concat(parts);
}

let greeting: Uint8Array | undefined;

/** The engine has one session, so a new connection gets it as the last one should have left it. */
async function greet(startup: Uint8Array): Promise<Uint8Array> {
  if (engine.isInTransaction()) await engine.exec('rollback');
  await engine.exec('discard all');
  greeting ??= (await engine.execProtocolRaw(startup)).slice();
  return greeting;
}

let connection: MessagePort | undefined;

parentPort?.on('message', async (request: WorkerRequest) => {
  connection?.close();
  if (request === 'close') {
    await engine.close();
    process.exit(0);
  }
  const port = (connection = request.connect);
  port.on('message', async (message: Uint8Array) => {
    const bytes = await (message[0] === 0 ? greet(message) : exchange(message));
    port.postMessage({ bytes, inTransaction: engine.isInTransaction() } satisfies WorkerAnswer);
  });
});
