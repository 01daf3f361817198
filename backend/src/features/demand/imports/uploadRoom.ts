import type { IncomingMessage } from 'node:http';
import { MAX_IMPORT_BYTES } from '@ambufleet/core/api/historyImports';
import { Refusal } from '../../../http/refusals';
import { unlessStalled } from '../../../http/uploads';

const MOST_FOR_AN_ORGANISATION = 2;
/** Counted as they arrive, so an upload that stalls takes no room from others for what it has yet to send. */
const MOST_BYTES_HELD = 4 * MAX_IMPORT_BYTES;

interface Upload {
  orgId: string;
  received: number;
}

const tooLarge = () =>
  new Refusal(
    413,
    'too_large',
    'The file is larger than 100 MB. Split it, and import the parts one after another.',
  );
const noRoom = () => new Refusal(429, 'too_fast', 'Other files are being imported. Try again in a minute.');

/** The files that are arriving or waiting for their turn. They may name patients, so they never touch the disk. */
export class UploadRoom {
  private readonly uploads = new Set<Upload>();

  /** Gathers the body in memory that the reading thread shares, and holds it while `use` runs. */
  async hold<T>(orgId: string, request: IncomingMessage, use: (bytes: Uint8Array) => Promise<T>): Promise<T> {
    const theirs = [...this.uploads].filter((other) => other.orgId === orgId);
    if (theirs.length >= MOST_FOR_AN_ORGANISATION) throw noRoom();
    const upload = { orgId, received: 0 };
    this.uploads.add(upload);
    try {
      return await use(await unlessStalled(request, () => this.receive(request, upload)));
    } finally {
      this.uploads.delete(upload);
    }
  }

  private get bytesHeld(): number {
    return [...this.uploads].reduce((sum, { received }) => sum + received, 0);
  }

  private async receive(request: IncomingMessage, upload: Upload): Promise<Uint8Array> {
    const size = Number(request.headers['content-length'] ?? MAX_IMPORT_BYTES);
    if (size > MAX_IMPORT_BYTES) throw tooLarge();
    const bytes = new Uint8Array(new SharedArrayBuffer(size));
    try {
      for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
        if (upload.received + chunk.length > size) throw tooLarge();
        if (this.bytesHeld + chunk.length > MOST_BYTES_HELD) throw noRoom();
        bytes.set(chunk, upload.received);
        upload.received += chunk.length;
      }
    } catch (error) {
      request.resume();
      throw error instanceof Refusal
        ? error
        : new Refusal(400, 'cut_off', 'The upload was cut off, so nothing was imported.');
    }
    return bytes.subarray(0, upload.received);
  }
}
