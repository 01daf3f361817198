import { ApiError, createApiClient, createHttp } from '@ambufleet/core/api/client';

/** The session gives it the server's address and the token. */
export const http = createHttp('');

export const api = createApiClient(http);

/** No answer came, or only a proxy's. */
export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && [0, 502, 504].includes(error.status);
}

/** The server understood and said no, so asking again will not help. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500 && error.status !== 429;
}
