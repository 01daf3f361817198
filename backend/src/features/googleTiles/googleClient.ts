import { HOUR, SECOND } from '@ambufleet/core/time';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

export const GOOGLE_URL = 'https://tile.googleapis.com';
const MAX_ANSWER_BYTES = 4 * 1024 * 1024;
/** Region IN gives the borders and names that Indian law requires. */
const SESSION_OPTIONS = {
  mapType: 'roadmap',
  language: 'en-IN',
  region: 'IN',
  scale: 'scaleFactor2x',
  highDpi: true,
};

const session = z.object({ session: z.string(), expiry: z.coerce.number() });
const viewport = z.object({ copyright: z.string() });
const refusal = z.object({
  error: z.object({ message: z.string(), errors: z.array(z.object({ reason: z.string() })).default([]) }),
});

/** Safe to show and to log: unlike an axios error, it never holds the key. */
export class GoogleError extends Error {
  constructor(
    message: string,
    readonly reason?: string,
  ) {
    super(message);
    this.name = 'GoogleError';
  }
}

export interface GoogleTiles {
  /** Resolves if Google is serving tiles for the key. */
  check(): Promise<void>;
  tile(z: number, x: number, y: number, etag?: string): Promise<AxiosResponse<Buffer>>;
  copyright(view: Record<'zoom' | 'north' | 'south' | 'east' | 'west', number>): Promise<string>;
}

function readJson<Shape extends z.ZodType>(
  shape: Shape,
  body: Buffer | undefined,
): z.output<Shape> | undefined {
  try {
    return shape.parse(JSON.parse(String(body)));
  } catch {
    return undefined;
  }
}

/** Google's Map Tiles API. One session token serves every user, and is renewed before it expires. */
export function connectGoogleTiles(key: string, baseURL: string, now: () => number): GoogleTiles {
  const http = axios.create({
    baseURL,
    timeout: 8 * SECOND,
    responseType: 'arraybuffer',
    maxContentLength: MAX_ANSWER_BYTES,
    maxRedirects: 0,
    validateStatus: (status) => status === 200 || status === 304,
  });
  let current: Promise<z.output<typeof session>> | undefined;

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse<Buffer>> {
    try {
      return await http.request<Buffer>({ ...request, params: { ...request.params, key } });
    } catch (error) {
      const response = axios.isAxiosError<Buffer>(error) ? error.response : undefined;
      if (!response) throw new GoogleError('Google Maps cannot be reached.');
      const said = readJson(refusal, response.data)?.error;
      const why = said?.message.replaceAll(key, '…') ?? `status ${response.status}`;
      throw new GoogleError(`Google Maps refused: ${why}`, said?.errors[0]?.reason);
    }
  }

  async function fetchJson<Shape extends z.ZodType>(
    shape: Shape,
    answer: Promise<AxiosResponse<Buffer>>,
  ): Promise<z.output<Shape>> {
    const parsed = readJson(shape, (await answer).data);
    if (parsed === undefined) throw new GoogleError('Google Maps gave an answer that cannot be read.');
    return parsed;
  }

  /** Tiles are asked for many at a time, so they all wait on the same new session. */
  async function token(rejected?: string): Promise<string> {
    const held = current;
    const known = await held;
    if (known && known.session !== rejected && known.expiry * SECOND - now() > HOUR) return known.session;
    if (!current || current === held) {
      current = fetchJson(session, send({ method: 'POST', url: '/v1/createSession', data: SESSION_OPTIONS }));
      current.catch(() => (current = undefined));
    }
    return (await current).session;
  }

  async function inSession(request: AxiosRequestConfig): Promise<AxiosResponse<Buffer>> {
    const sendWith = (id: string): Promise<AxiosResponse<Buffer>> =>
      send({ ...request, params: { ...request.params, session: id } });
    const first = await token();
    try {
      return await sendWith(first);
    } catch (error) {
      if (error instanceof GoogleError && error.reason === 'expired') return sendWith(await token(first));
      throw error;
    }
  }

  return {
    // A session outlives its key or its quota, so only a tile proves them.
    check: async () => void (await inSession({ url: '/v1/2dtiles/0/0/0' })),
    tile: (z, x, y, etag) =>
      inSession({ url: `/v1/2dtiles/${z}/${x}/${y}`, headers: { 'If-None-Match': etag } }),
    copyright: async (params) =>
      (await fetchJson(viewport, inSession({ url: '/tile/v1/viewport', params }))).copyright,
  };
}
