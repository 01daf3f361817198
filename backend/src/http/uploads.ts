import type { IncomingMessage } from 'node:http';
import { SECOND } from '@ambufleet/core/time';

const UPLOAD_SILENCE_MS = 30 * SECOND;

/** Runs `receive`, and hangs up on a sender that falls silent, so that it cannot keep its place for ever. */
export async function unlessStalled<T>(
  body: IncomingMessage,
  receive: () => Promise<T>,
  silenceMs = UPLOAD_SILENCE_MS,
): Promise<T> {
  const { socket } = body;
  const usual = socket.timeout ?? 0;
  socket.setTimeout(silenceMs);
  try {
    return await receive();
  } finally {
    socket.setTimeout(usual);
  }
}
